import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { createStyles, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { type Tone, toneColors } from './tones';

export interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  leading?: ReactNode;
  trailing?: ReactNode;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'inverse',
  icon,
  leading,
  trailing,
  action,
  style,
}: BannerProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  const { background, content } = toneColors[tone];
  return (
    <View
      style={[
        styles.banner,
        isLargeText && styles.wrapping,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && !isLargeText && <Icon icon={icon} size={18} color={content} />}
      {leading}
      <Text variant="small" color={content} style={styles.message}>
        {message}
      </Text>
      {trailing}
      {action && (
        <PressableScale
          onPress={() => action.onPress()}
          style={[styles.action, isLargeText && styles.wrappedAction]}
        >
          <Text variant="label" color={content} align="right">
            {action.label}
          </Text>
        </PressableScale>
      )}
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.md,
  },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  wrappedAction: {
    width: '100%',
    maxWidth: '100%',
    alignItems: 'flex-start',
    paddingBottom: spacing.sm,
  },
}));
