import { type ReactNode, useContext, useState } from 'react';
import { type FieldValues, type Path, useController } from 'react-hook-form';
import { type TextInputProps, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextInput } from '@/components/ui/TextInput';

import { Field, type FieldProps, useInputBoxStyle } from './Field';
import { SubmitContext } from './SubmitContext';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill behavior of each kind of text. */
const INPUT_KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  paragraph: { multiline: true, returnKeyType: 'default', submitBehavior: 'newline' },
  identifier: { autoCapitalize: 'characters', autoCorrect: false },
  verbatim: VERBATIM,
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  emailList: { ...VERBATIM, inputMode: 'email', multiline: true, returnKeyType: 'default', submitBehavior: 'newline' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Pick<TextInputProps, 'placeholder' | 'maxLength' | 'autoFocus' | 'autoComplete'> {
  kind?: keyof typeof INPUT_KINDS;
  /** The field that the keyboard's Next key moves to. */
  nextField?: Path<Values>;
  /** The keyboard's Go key submits the form. */
  submitsForm?: boolean;
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { form, name, label, hint, warning, kind = 'text', nextField, submitsForm, ...inputProps } = props;
  const {
    field: { ref: registerInput, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const submitForm = useContext(SubmitContext);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';
  const finalKeyType = submitsForm ? 'go' : 'done';

  return (
    <Field label={label} hint={hint} warning={warning} error={fieldState.error?.message}>
      <View style={useInputBoxStyle({ isInvalid: fieldState.invalid, isFocused })}>
        <TextInput
          ref={registerInput}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          secureTextEntry={isSecret && !isRevealed}
          returnKeyType={nextField ? 'next' : finalKeyType}
          submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={() => {
            if (nextField) form.setFocus(nextField);
            if (submitsForm) submitForm?.();
          }}
          {...INPUT_KINDS[kind]}
          {...inputProps}
        />
        {isSecret && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}
