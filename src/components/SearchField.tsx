import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '../theme';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** The largest text that fits the field's height, which the map's overlays rely on. */
const MAX_FONT_SCALE = 2;

interface SearchFieldProps extends Omit<BareTextInputProps, 'style'> {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  /** `floating` lies over the map. */
  variant?: 'outline' | 'floating';
  /** Shown at the end while the field is empty. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ variant = 'outline', trailing, style, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles[variant], style]}>
      <Icon icon={Search} color={variant === 'floating' ? 'text' : 'textSecondary'} />
      <BareTextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...props}
        style={styles.input}
      />
      {props.value === '' ? (
        trailing
      ) : (
        <IconButton
          variant="plain"
          icon={X}
          label={t('actions.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  input: { paddingVertical: 0 },
  outline: { borderColor: colors.border },
  floating: { borderColor: colors.surface, boxShadow: shadows.floating },
}));
