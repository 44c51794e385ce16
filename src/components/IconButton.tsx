import type { StyleProp, ViewStyle } from 'react-native';

import { type ColorName, createStyles, sizes, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { PressableScale } from './PressableScale';

const VARIANT_COLORS = {
  surface: { background: 'surface', content: 'text' },
  plain: { background: 'transparent', content: 'textSecondary' },
  primary: { background: 'primary', content: 'onPrimary' },
  onDark: { background: 'photoControl', content: 'onPhoto' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

interface IconButtonProps {
  icon: IconComponent;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: number;
  /** Makes the button a toggle, drawn in the primary colour while it is on. */
  isChecked?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = sizes.touchTarget,
  isChecked,
  isDisabled = false,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[isChecked ? 'primary' : variant];
  return (
    <PressableScale
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        (variant === 'surface' || variant === 'primary') && styles.raised,
        { width: size, height: size, backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon
        icon={icon}
        size={size > sizes.control ? 26 : sizes.icon}
        color={isDisabled ? 'borderStrong' : content}
      />
    </PressableScale>
  );
}

const useStyles = createStyles(({ radii, shadows }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  raised: { boxShadow: shadows.control },
}));
