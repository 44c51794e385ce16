import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { Icon, type IconComponent } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { createStyles } from '../../theme';

interface ViewfinderNoticeProps {
  icon: IconComponent;
  /** Turns the ring into a north-up compass, with `icon` as its needle. */
  bearingDegrees?: number;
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
  bearingDegrees,
  title,
  titleVariant = 'title',
  message,
  action,
  header,
}: ViewfinderNoticeProps) {
  const { t } = useTranslation('match');
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  return (
    <ScrollView style={[StyleSheet.absoluteFill, styles.scrim]} contentContainerStyle={styles.page}>
      {header}
      <View style={[styles.content, !isCompact && styles.spaciousContent]}>
        <View style={[styles.ring, isCompact && styles.compactRing]}>
          <View style={{ transform: [{ rotate: `${bearingDegrees ?? 0}deg` }] }}>
            <Icon icon={icon} size={isCompact ? 26 : 44} color="onPhoto" />
          </View>
          {bearingDegrees !== undefined && (
            <View aria-hidden style={styles.northMark}>
              <Text variant="tag" color="onInverse" allowFontScaling={false}>
                {t('northInitial')}
              </Text>
            </View>
          )}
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
  page: { flexGrow: 1, padding: spacing.lg, paddingBottom: spacing.sm },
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
  northMark: {
    position: 'absolute',
    top: -10,
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inverse,
  },
  action: { marginTop: spacing.sm },
}));
