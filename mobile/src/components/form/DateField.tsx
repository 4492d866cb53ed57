import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/ui/TextButton';
import { useToday } from '@/hooks/useToday';
import { type CalendarDate, formatDate, parseCalendarDate, toCalendarDate } from '@/utils/dates';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { useDatePicker } from './useDatePicker';

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Offers Clear once a date is set. */
  isOptional?: boolean;
  /** Where the picker starts while the field is empty. The default is today. */
  initialDate?: CalendarDate;
}

/** The value is a CalendarDate, or an empty string. */
export function DateField<Values extends FieldValues>({
  form,
  name,
  isOptional,
  initialDate,
  ...fieldText
}: DateFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const today = useToday();
  const picker = useDatePicker({
    title: fieldText.label,
    mode: 'date',
    value: parseCalendarDate(field.value || initialDate || today),
    onSelect: (value) => field.onChange(toCalendarDate(value)),
  });

  return (
    <View>
      <PickerField
        {...fieldText}
        displayValue={field.value && formatDate(field.value)}
        icon="calendar-outline"
        error={fieldState.error?.message}
        onPress={picker.open}
      />
      {isOptional && field.value !== '' && (
        <View style={styles.clearButton}>
          <TextButton
            label="Clear"
            accessibilityLabel={`Clear ${fieldText.label}`}
            onPress={() => field.onChange('')}
          />
        </View>
      )}
      {picker.sheet}
    </View>
  );
}

const styles = StyleSheet.create({ clearButton: { position: 'absolute', top: -11, right: 0 } });
