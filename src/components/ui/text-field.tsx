import type { ReactElement } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { FieldFrame, type FieldFrameProps } from './field-frame';
import { Input, type InputProps } from './input';
import { Text } from './text';

type TextFieldKind =
  | 'text'
  | 'name'
  | 'note'
  | 'money'
  | 'decimal'
  | 'integer'
  | 'phone'
  | 'email'
  | 'address'
  | 'url'
  | 'code'
  | 'password';

export interface TextFieldProps extends FieldFrameProps, Omit<InputProps, 'isInvalid'> {
  /** Selects the keyboard, capitalization and autofill hint. */
  kind?: TextFieldKind;
}

const KIND_PROPS: Record<TextFieldKind, InputProps> = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  note: { autoCapitalize: 'sentences', multiline: true },
  money: { inputMode: 'decimal', selectTextOnFocus: true, leading: <Text color="secondaryText">$</Text> },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  address: { autoComplete: 'street-address', autoCapitalize: 'words', autoCorrect: false },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoComplete: 'off', autoCorrect: false },
  password: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false },
};

const NEXT_KEY_PROPS: InputProps = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** With `returnKeyType="next"`, the return key moves to the following field. */
export function TextField({
  label,
  hint,
  error,
  fill,
  kind = 'text',
  ...props
}: TextFieldProps): ReactElement {
  return (
    <FieldFrame label={label} hint={hint} error={error} fill={fill}>
      <Input
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        {...KIND_PROPS[kind]}
        {...(props.returnKeyType === 'next' && NEXT_KEY_PROPS)}
        {...props}
      />
    </FieldFrame>
  );
}
