import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { MediaImage } from '../../../components/MediaImage';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import { useFormatDistance } from '../../../hooks/useFormatDistance';
import { createStyles } from '../../../theme';

interface StopCardProps {
  stop: { title: string; coverPath: string | null };
  /** Counted from 1. Null for an unavailable stop. */
  number: number | null;
  /** The distance from the previous stop. Undefined at the start. */
  legM: number | undefined;
  onPress(): void;
  accessibilityHint?: string;
  /** Controls of their own, before and after the pressable area. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function StopCard({
  stop,
  number,
  legM,
  onPress,
  accessibilityHint,
  leading,
  trailing,
}: StopCardProps) {
  const { t } = useTranslation('adventure');
  const styles = useStyles();
  const formatDistance = useFormatDistance();
  const legCaption = legM === undefined ? t('route.start') : formatDistance(legM);
  const caption = number === null ? t('route.unavailable').toLowerCase() : legCaption;
  const label = number === null ? stop.title : t('route.stopLabel', { number, title: stop.title });
  return (
    <Card style={[styles.card, !leading && styles.withoutLeading]}>
      {leading}
      <PressableScale
        aria-label={`${label}, ${caption}`}
        accessibilityHint={accessibilityHint}
        onPress={() => onPress()}
        style={styles.content}
      >
        <View>
          <MediaImage path={stop.coverPath} size="pin" style={styles.thumbnail} />
          {number !== null && (
            <View style={styles.badge}>
              <Text variant="tag" color="onPrimary" allowFontScaling={false}>
                {number}
              </Text>
            </View>
          )}
        </View>
        <View style={styles.texts}>
          <Text
            variant="bodyStrong"
            color={number === null ? 'textSecondary' : 'text'}
            numberOfLines={2}
          >
            {stop.title}
          </Text>
          <Text variant="caption">{caption}</Text>
        </View>
      </PressableScale>
      {trailing}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.xs },
  withoutLeading: { paddingLeft: 14 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 9,
  },
  thumbnail: { width: 48, height: 48, borderRadius: radii.sm },
  badge: {
    position: 'absolute',
    top: -6,
    left: -7,
    minWidth: 23,
    height: 23,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  texts: { flex: 1, gap: 1 },
}));
