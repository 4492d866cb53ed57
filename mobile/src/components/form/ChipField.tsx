import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { ChipGroup, type ChipGroupProps } from '@/components/ui/ChipGroup';

import { Field, type FieldProps } from './Field';

type ChipFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Pick<ChipGroupProps<string | number>, 'options' | 'isScrollable'>;

/** One choice among a few short options. */
export function ChipField<Values extends FieldValues>({
  form,
  name,
  options,
  isScrollable,
  ...fieldText
}: ChipFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field {...fieldText} error={fieldState.error?.message}>
      <ChipGroup
        options={options}
        isScrollable={isScrollable}
        selectedValues={[field.value]}
        onPress={field.onChange}
      />
    </Field>
  );
}
