import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { spacing } from '../../theme';
import { IconButton } from '../Button';
import { Row } from '../Layout';
import { Field, type FieldProps, useInputStyle } from './Field';

const PLAIN = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

const INPUT_KINDS = {
  text: {},
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  paragraph: { multiline: true },
  message: { enterKeyHint: 'send', submitBehavior: 'submit', blurOnSubmit: false },
  integer: { inputMode: 'numeric' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  email: { ...PLAIN, inputMode: 'email', autoComplete: 'email' },
  password: { ...PLAIN, autoComplete: 'current-password' },
  newPassword: { ...PLAIN, autoComplete: 'new-password' },
  verificationCode: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  inviteCode: { ...PLAIN, autoCapitalize: 'characters', autoComplete: 'off' },
  /** Keyboard suggestions would hint at the answer. */
  testAnswer: { ...PLAIN, autoComplete: 'off', submitBehavior: 'submit', blurOnSubmit: false },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps
  extends FieldProps, Pick<TextInputProps, 'value' | 'onChangeText' | 'onBlur' | 'autoFocus'> {
  kind?: keyof typeof INPUT_KINDS;
  onSubmit?: () => void;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, kind = 'text', onSubmit, ...inputProps }: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';
  return (
    <Field label={label} hint={hint} error={error}>
      <Row gap="tiny">
        <TextInput
          {...INPUT_KINDS[kind]}
          {...inputProps}
          aria-label={label}
          secureTextEntry={isPassword && !isRevealed}
          onSubmitEditing={() => onSubmit?.()}
          style={[useInputStyle(error), styles.input, kind === 'paragraph' && styles.paragraph]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            color="action"
            label={t(isRevealed ? 'common.hideTyping' : 'common.showTyping')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0 },
  paragraph: { minHeight: 132, paddingVertical: spacing.medium, textAlignVertical: 'top' },
});
