import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { type ColorName, createStyles, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const VARIANT_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  outline: { background: 'surface', content: 'text' },
  soft: { background: 'primarySoft', content: 'primaryText' },
  text: { background: 'transparent', content: 'primaryText' },
  danger: { background: 'danger', content: 'onDanger' },
  dangerSoft: { background: 'dangerSoft', content: 'danger' },
  floating: { background: 'surface', content: 'primaryText' },
  onDark: { background: 'photoControl', content: 'onPhoto' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

/** Larger labels in a pinned footer would leave a small phone no room for its content. */
const MAX_FONT_SCALE = 1.75;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, when the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  const contentColor = isDisabled ? 'textSecondary' : content;
  const backgroundColor = colors[isDisabled && variant !== 'text' ? 'surfaceMuted' : background];
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        size === 'small' && styles.small,
        variant === 'outline' && styles.outline,
        variant === 'floating' && styles.floating,
        { backgroundColor },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isLoading && !isLargeText && icon && <Icon icon={icon} size={18} color={contentColor} />}
      <Text
        variant={size === 'small' ? 'label' : 'subheading'}
        color={contentColor}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  button: {
    maxWidth: '100%',
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  outline: { borderWidth: 1, borderColor: colors.border },
  floating: { boxShadow: shadows.floating },
  label: { flexShrink: 1 },
}));
