import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { type ControlSize, FONT_FAMILY, SPACING, TARGET_SIZE, TEXT_SIZE } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { useInputBoxStyles } from './field-frame';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  size?: ControlSize;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A bordered text input without a visible label. Forms use `TextField`. */
export function Input({
  size = 'regular',
  isInvalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const boxStyles = useInputBoxStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[boxStyles.box, isFocused && boxStyles.focused, isInvalid && boxStyles.invalid]}>
      {leading}
      <TextInput
        returnKeyType={props.multiline ? 'default' : 'done'}
        {...props}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondaryText}
        style={[styles.input, styles[size], props.multiline && styles.multiline, { color: colors.text }]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // The surrounding box draws the focus outline.
  input: {
    flex: 1,
    minWidth: TARGET_SIZE.regular,
    paddingLeft: 0,
    paddingRight: SPACING.md,
    fontFamily: FONT_FAMILY.regular,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  regular: { minHeight: TARGET_SIZE.regular, fontSize: TEXT_SIZE.md.fontSize },
  large: { minWidth: TARGET_SIZE.large, minHeight: TARGET_SIZE.large, fontSize: TEXT_SIZE.lg.fontSize },
  multiline: { minHeight: 96, paddingTop: SPACING.md, paddingBottom: SPACING.md, textAlignVertical: 'top' },
});
