import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useToastClearance } from '../../hooks/useToastClearance';
import { createStyles, spacing } from '../../theme';

const HEADER_MAX_FONT_SCALE = 1.3;

interface CameraLayoutProps {
  title: string;
  caption?: string;
  onClose(): void;
  headerAction?: ReactNode;
  /** Fills the rounded viewfinder. */
  children: ReactNode;
  footer: ReactNode;
}

/** The frame of every camera step. Render it inside `<ThemeProvider scheme="dark">`. */
export function CameraLayout(props: CameraLayoutProps) {
  const { title, caption, onClose, headerAction, children, footer } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, spacing.md);
  const handleFooterLayout = useToastClearance(paddingBottom);
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>
      <View style={styles.header}>
        <IconButton icon={X} label={t('actions.close')} variant="onDark" onPress={onClose} />
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          >
            {title}
          </Text>
          {caption !== undefined && (
            <Text
              variant="caption"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            >
              {caption}
            </Text>
          )}
        </View>
        <View style={styles.headerAction}>{headerAction}</View>
      </View>
      <View style={styles.viewfinder}>{children}</View>
      <View onLayout={handleFooterLayout} style={styles.footer}>
        {footer}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.cameraBackground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  headerAction: { width: sizes.touchTarget },
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  footer: {
    minHeight: '18%',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
}));
