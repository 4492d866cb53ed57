import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { useDisclosure } from '@/hooks/useDisclosure';

import type { FieldProps } from './Field';
import { type Option, OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option[];
  placeholder?: string;
  /** Offers the search text itself as a value. */
  allowsCustomValue?: boolean;
  /** Runs after the user chooses, for filling in other fields. */
  onSelect?: (value: string) => void;
}

export function SelectField<Values extends FieldValues>(props: SelectFieldProps<Values>): ReactNode {
  const { form, name, options, allowsCustomValue, onSelect, ...fieldText } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const sheet = useDisclosure();
  const selectedLabel = options.find((option) => option.value === field.value)?.label;

  return (
    <>
      <PickerField
        {...fieldText}
        displayValue={allowsCustomValue ? field.value : selectedLabel}
        icon="chevron-down"
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={fieldText.label}
          options={options}
          selectedValue={field.value}
          allowsCustomValue={allowsCustomValue}
          onClose={sheet.close}
          onSelect={(value) => {
            field.onChange(value);
            onSelect?.(value);
          }}
        />
      )}
    </>
  );
}
