import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { createStyles } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

export interface ListRowProps extends Pick<
  PressableScaleProps,
  'role' | 'aria-checked' | 'aria-label' | 'accessibilityHint'
> {
  title: string;
  /** A monospace line of facts. */
  caption?: string;
  /** A sentence of explanation. */
  description?: string;
  icon?: IconComponent;
  /** A thumbnail or an avatar. */
  leading?: ReactNode;
  /** A short text at the end. With large text it moves under the other lines. */
  value?: ReactNode;
  /** Part of the row's press area, so it must not be a control. */
  trailing?: ReactNode;
  /** A control of its own beside the row, such as a Follow button. */
  action?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

/** Has no horizontal padding: its list or `Card` supplies that. */
export function ListRow({
  title,
  caption,
  description,
  icon,
  leading,
  value,
  trailing,
  action,
  hasChevron = false,
  isDestructive = false,
  isDisabled = false,
  onPress,
  style,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const enabledColor = isDestructive ? 'danger' : 'text';
  const titleColor = isDisabled ? 'textSecondary' : enabledColor;
  const content = (
    <>
      {icon && !isLargeText && (
        <View style={[styles.iconTile, isDestructive && styles.destructiveIconTile]}>
          <Icon icon={icon} color={titleColor} />
        </View>
      )}
      {leading}
      <View style={styles.texts}>
        <Text variant="subheading" color={titleColor} numberOfLines={isLargeText ? 4 : 2}>
          {title}
        </Text>
        {Boolean(caption) && <Text variant="caption">{caption}</Text>}
        {Boolean(description) && (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        )}
        {isLargeText && value}
      </View>
      {!isLargeText && value}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  );
  return (
    <View style={[styles.row, style]}>
      {onPress ? (
        <PressableScale
          {...accessibilityProps}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </PressableScale>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 7,
  },
  iconTile: { padding: 9, borderRadius: radii.sm, backgroundColor: colors.surfaceMuted },
  destructiveIconTile: { backgroundColor: colors.dangerSoft },
  texts: { flex: 1, gap: 2 },
}));
