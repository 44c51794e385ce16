import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles, useTheme } from '../theme';

export interface BareTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a frame. Its parent draws the border and the focus state. */
export function BareTextInput({ style, ...props }: BareTextInputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles(({ colors, fonts, sizes, spacing }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
