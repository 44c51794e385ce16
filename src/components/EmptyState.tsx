import Camera from 'lucide-react-native/icons/camera';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, useTheme } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { type Tone, toneColors } from './tones';

interface IllustrationProps {
  icon?: IconComponent;
  /** The icons of the two empty slots behind the main one. */
  sideIcons?: [IconComponent, IconComponent];
  tone?: Tone;
}

export function Illustration({
  icon = Camera,
  sideIcons = [Trees, Utensils],
  tone = 'primary',
}: IllustrationProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, content } = toneColors[tone];
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.slot, styles.leftSlot]}>
        <Icon icon={sideIcons[0]} color="textSecondary" />
      </View>
      <View style={[styles.slot, styles.rightSlot]}>
        <Icon icon={sideIcons[1]} color="textSecondary" />
      </View>
      <View style={[styles.mainSlot, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} size={28} color={content} />
      </View>
    </View>
  );
}

export interface EmptyStateProps extends IllustrationProps {
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'variant' | 'isLoading'>;
  style?: StyleProp<ViewStyle>;
}

/** Centres itself in the space that its parent has left. */
export function EmptyState({ title, message, action, style, ...illustration }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      <Illustration {...illustration} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.gutter,
  },
  message: { maxWidth: 320 },
  action: { width: '100%', maxWidth: 320, marginTop: spacing.sm },
  illustration: { width: 176, height: 96, alignSelf: 'center', alignItems: 'center' },
  slot: {
    position: 'absolute',
    top: 10,
    width: 68,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
  },
  leftSlot: { left: 0, paddingRight: spacing.sm, transform: [{ rotate: '-10deg' }] },
  rightSlot: { right: 0, paddingLeft: spacing.sm, transform: [{ rotate: '10deg' }] },
  mainSlot: {
    width: 76,
    height: 86,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.surface,
    borderRadius: 18,
    boxShadow: shadows.control,
  },
}));
