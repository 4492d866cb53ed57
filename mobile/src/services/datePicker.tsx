import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/theme/useTheme';

/** `value` carries the date or the time of day in the device's time zone. */
export interface PickerOptions {
  mode: 'date' | 'time';
  value: Date;
}

export interface InlinePickerProps extends PickerOptions {
  onChange: (value: Date) => void;
}

/** Android opens a system dialog. iOS has a view that the app places in a sheet. */
export type DatePicker =
  | { presentation: 'dialog'; openDialog: (options: PickerOptions, onSelect: (value: Date) => void) => void }
  | { presentation: 'inline'; Picker: ComponentType<InlinePickerProps> };

function openAndroidDialog({ mode, value }: PickerOptions, onSelect: (value: Date) => void): void {
  DateTimePickerAndroid.open({ mode, value, onValueChange: (_event, selected) => onSelect(selected) });
}

function IosPicker({ mode, value, onChange }: InlinePickerProps): ReactNode {
  const { isDark } = useTheme();
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display="spinner"
      themeVariant={isDark ? 'dark' : 'light'}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, selected) => onChange(selected)}
    />
  );
}

export const nativeDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog: openAndroidDialog }
    : { presentation: 'inline', Picker: IosPicker };
