import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createStyles } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

export const STOP_DISC_SIZE = 26;

interface StopMarkerProps {
  /** Counted from 1. */
  number: number;
  title: string;
  isMatched: boolean;
  isHighlighted: boolean;
  /** For screen readers. The marker's own `onPress` receives touches. */
  onActivate?(): void;
}

export function StopMarker({
  number,
  title,
  isMatched,
  isHighlighted,
  onActivate,
}: StopMarkerProps) {
  const styles = useStyles();
  const { t } = useTranslation('map');
  return (
    <View
      accessible
      role={onActivate ? 'button' : 'img'}
      aria-label={t(isMatched ? 'matchedStop' : 'stop', { number, title })}
      onAccessibilityTap={onActivate}
      style={styles.frame}
    >
      {isHighlighted && <View style={[StyleSheet.absoluteFill, styles.halo]} />}
      <View style={[styles.disc, isMatched && styles.matchedDisc]}>
        {isMatched ? (
          <Icon icon={Check} size={14} strokeWidth={3} color="onPrimary" />
        ) : (
          <Text variant="tag" color="primaryText" allowFontScaling={false}>
            {number}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes }) => ({
  frame: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { borderRadius: radii.pill, backgroundColor: colors.primary, opacity: 0.22 },
  disc: {
    width: STOP_DISC_SIZE,
    height: STOP_DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  matchedDisc: { borderColor: colors.surface, backgroundColor: colors.primary },
}));
