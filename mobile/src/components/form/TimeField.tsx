import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { formatTimeOfDay, parseTimeOfDay, toTimeOfDay } from '@/utils/localTime';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { useDatePicker } from './useDatePicker';

/** The value is a TimeOfDay. */
export function TimeField<Values extends FieldValues>({ form, name, ...fieldText }: FieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const picker = useDatePicker({
    title: fieldText.label,
    mode: 'time',
    value: parseTimeOfDay(field.value),
    onSelect: (value) => field.onChange(toTimeOfDay(value)),
  });

  return (
    <>
      <PickerField
        {...fieldText}
        displayValue={formatTimeOfDay(field.value)}
        icon="time-outline"
        error={fieldState.error?.message}
        onPress={picker.open}
      />
      {picker.sheet}
    </>
  );
}
