import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { nativeDatePicker } from '@/services/datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that the library's picker received. */
function openPicker(onSelect: (value: Date) => void) {
  const options = { mode: 'date', value: new Date(2027, 0, 1) } as const;
  if (nativeDatePicker.presentation === 'dialog') {
    nativeDatePicker.openDialog(options, onSelect);
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  }
  render(<nativeDatePicker.Picker {...options} onChange={onSelect} />);
  return jest.mocked(DateTimePicker).mock.lastCall?.[0];
}

it('is a dialog on Android and inline on iOS', () => {
  expect(nativeDatePicker.presentation).toBe(Platform.select({ android: 'dialog', ios: 'inline' }));
});

it('reports the selected date', () => {
  const onSelect = jest.fn();
  const selected = new Date(2027, 2, 15);

  openPicker(onSelect)?.onValueChange?.({ nativeEvent: { timestamp: selected.getTime(), utcOffset: 0 } }, selected);

  expect(onSelect).toHaveBeenCalledWith(selected);
});
