import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { formatNumber, formatSignedNumber } from '../lib/format';
import { createStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface PointsBadgeProps {
  points: number;
  /** Shows an award ("+20") instead of a total ("1,240"). */
  isSigned?: boolean;
  size?: 'regular' | 'small';
  style?: StyleProp<ViewStyle>;
}

export function PointsBadge({ points, isSigned, size = 'regular', style }: PointsBadgeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('points', { count: points })}
      style={[styles.badge, styles[size], style]}
    >
      <Icon icon={Star} size={size === 'small' ? 13 : 15} color="rewardText" strokeWidth={2.2} />
      <Text
        variant={size === 'small' ? 'tag' : 'label'}
        color="rewardText"
        maxFontSizeMultiplier={1.5}
      >
        {isSigned ? formatSignedNumber(points) : formatNumber(points)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.rewardSoft,
  },
  regular: { minHeight: 34, paddingHorizontal: spacing.md },
  small: { minHeight: 26, paddingHorizontal: 10 },
}));
