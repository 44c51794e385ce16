import { View } from 'react-native';

import { createStyles } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: IconComponent;
  /** `radio` for one choice of several, `checkbox` for an independent toggle. */
  role?: 'radio' | 'checkbox';
  /** `raised` on the background or the map, `outline` on a surface. */
  variant?: 'raised' | 'outline';
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'radio',
  variant = 'raised',
}: ChipProps) {
  const styles = useStyles();
  const contentColor = isSelected ? 'onInverse' : 'text';
  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, styles[variant], isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={15} color={contentColor} />}
        <Text variant="label" color={contentColor} style={styles.label}>
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, fonts, radii, shadows, sizes, spacing }) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  raised: { borderColor: colors.surface, boxShadow: shadows.card },
  outline: { borderColor: colors.border },
  selected: { borderColor: colors.inverse, backgroundColor: colors.inverse },
  label: { fontFamily: fonts.medium },
}));
