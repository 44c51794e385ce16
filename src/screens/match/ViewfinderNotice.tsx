import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { Icon, type IconComponent } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme';

const COMPACT_WINDOW_HEIGHT = 700;

export function useIsCompactWindow(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}

interface ViewfinderNoticeProps {
  icon: IconComponent;
  iconRotationDegrees?: number;
  title: string;
  titleVariant?: 'title' | 'hero';
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'variant'>;
  /** Drawn above the icon. It scrolls with the text, so large type never runs under it. */
  header?: ReactNode;
}

/** Dims the viewfinder and says why no photo can be taken. */
export function ViewfinderNotice({
  icon,
  iconRotationDegrees = 0,
  title,
  titleVariant = 'title',
  message,
  action,
  header,
}: ViewfinderNoticeProps) {
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  return (
    <ScrollView style={[StyleSheet.absoluteFill, styles.scrim]} contentContainerStyle={styles.page}>
      {header}
      <View style={[styles.content, !isCompact && styles.spaciousContent]}>
        <View style={[styles.ring, isCompact && styles.compactRing]}>
          <View style={{ transform: [{ rotate: `${iconRotationDegrees}deg` }] }}>
            <Icon icon={icon} size={isCompact ? 26 : 44} color="onPhoto" />
          </View>
        </View>
        <Text role="heading" variant={titleVariant} color="onPhoto" align="center">
          {title}
        </Text>
        <Text color="onPhoto" align="center">
          {message}
        </Text>
        {action && <Button size="small" {...action} style={styles.action} />}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  scrim: { backgroundColor: colors.photoScrim },
  page: { flexGrow: 1, padding: spacing.lg },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  spaciousContent: { gap: spacing.sm, paddingBottom: spacing.xxl },
  ring: {
    width: 108,
    height: 108,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
  },
  compactRing: { width: 56, height: 56 },
  action: { marginTop: spacing.sm },
}));
