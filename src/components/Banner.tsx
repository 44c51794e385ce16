import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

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
  const { colors } = useTheme();
  const { background, content } = toneColors[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} size={18} color={content} />}
      {leading}
      <Text variant="small" color={content} style={styles.message}>
        {message}
      </Text>
      {trailing}
      {action && (
        <PressableScale onPress={() => action.onPress()} style={styles.action}>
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
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
}));
