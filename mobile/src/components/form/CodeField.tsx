import { type ReactNode, useContext, useRef } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import OtpInput from 'react-native-otp-textinput';

import { radii, spacing } from '@/theme/metrics';
import { fonts } from '@/theme/typography';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { Field, type FieldProps } from './Field';
import { SubmitContext } from './SubmitContext';

export const CODE_LENGTH = 6;

/** Six digit cells that accept a pasted code and submit the form when full. */
export function CodeField<Values extends FieldValues>({ form, name, ...fieldText }: FieldProps<Values>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control: form.control, name });
  const submitForm = useContext(SubmitContext);
  const input = useRef<OtpInput>(null);

  function updateCode(text: string): void {
    const code = keepDigits(text);
    const isNew = code !== form.getValues(name);
    field.onChange(code);
    if (isNew && code.length === CODE_LENGTH) submitForm?.();
  }

  /** Spreads several characters typed or pasted into one cell over all cells. */
  function distributeText(cellText: string): void {
    if (cellText.length === 1 && keepDigits(cellText) === cellText) return;
    const code: string =
      cellText.length >= CODE_LENGTH ? keepDigits(cellText).slice(-CODE_LENGTH) : form.getValues(name);
    input.current?.setValue(code.slice(0, CODE_LENGTH));
  }

  return (
    <Field {...fieldText} error={fieldState.error?.message}>
      <OtpInput
        ref={input}
        autoFocus
        aria-label="Code digit"
        inputCount={CODE_LENGTH}
        maxLength={CODE_LENGTH + 1}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        handleTextChange={updateCode}
        handleCellTextChange={distributeText}
        // The library ignores text with a space, such as a pasted "482 913".
        onChange={({ nativeEvent: { text } }) => {
          if (/\s/.test(text)) distributeText(text);
        }}
        // Replaces the library's key handler, which throws on Backspace after an unfilled cell.
        onKeyPress={({ nativeEvent }) => {
          const cells = input.current?.state;
          const isCellEmpty = cells !== undefined && !cells.otpText[cells.focusedInput];
          if (nativeEvent.key === 'Backspace' && isCellEmpty) input.current?.setValue(field.value.slice(0, -1));
        }}
        tintColor={colors.primary}
        offTintColor={colors.inputBorder}
        containerStyle={styles.cells}
        textInputStyle={styles.cell}
      />
    </Field>
  );
}

function keepDigits(text: string): string {
  return text.replace(/\D/g, '');
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    width: 0,
    height: 60,
    margin: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.semibold,
    fontWeight: 'normal',
  },
}));
