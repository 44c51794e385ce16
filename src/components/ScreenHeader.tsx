import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '../theme';
import { Headline } from './Headline';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  /** One line that repeats a heading which scrolls away. Screen readers skip it. */
  compactTitle?: string;
  caption?: string;
  /** `none` on a tab, `close` on an editor. */
  backButton?: 'back' | 'close' | 'none';
  /** Defaults to `navigation.goBack()`. */
  onBack?(): void;
  /** Buttons or a badge at the end. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ScreenHeader({
  title,
  compactTitle,
  caption,
  backButton = 'back',
  onBack,
  trailing,
  style,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, style]}>
      {backButton !== 'none' && (
        <IconButton
          icon={backButton === 'close' ? X : ArrowLeft}
          label={t(`actions.${backButton}`)}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <View style={styles.texts}>
        {title !== undefined && <Headline numberOfLines={2}>{title}</Headline>}
        {compactTitle !== undefined && (
          <Text aria-hidden variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {compactTitle}
          </Text>
        )}
        {caption !== undefined && (
          <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {caption}
          </Text>
        )}
      </View>
      {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
