import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../theme';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { FieldLabel } from './FieldLabel';
import { IconButton } from './IconButton';
import { InlineError } from './InlineError';
import { Text } from './Text';

export interface TextFieldProps extends Omit<BareTextInputProps, 'style' | 'secureTextEntry'> {
  label: string;
  value: string;
  error?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  /** Fixed text before the value, such as "@". */
  prefix?: string;
  /** Shows a counter. Longer text is left for validation, so that a paste is never cut. */
  characterLimit?: number;
  isPassword?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  prefix,
  characterLimit,
  isPassword = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = [...inputProps.value].length;
  return (
    <View style={styles.field}>
      <FieldLabel
        label={label}
        detail={characterLimit ? `${characterCount}/${characterLimit}` : undefined}
      />
      <View
        style={[
          styles.frame,
          isPassword && styles.frameWithButton,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {prefix !== undefined && (
          <Text aria-hidden variant="subheading" color="textSecondary">
            {prefix}
          </Text>
        )}
        <BareTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          secureTextEntry={isPassword && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputProps.multiline && styles.multiline}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'actions.hidePassword' : 'actions.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <InlineError message={error} />
      {!error && hint !== undefined && (
        <Text variant="small" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  frameWithButton: { paddingRight: spacing.xs },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
}));
