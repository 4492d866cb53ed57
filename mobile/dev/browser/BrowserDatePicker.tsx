import type { InlinePickerProps } from '@/services/datePicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDatePicker({ mode, value, onChange }: InlinePickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      onChange={({ target }) => target.value && onChange(parse(target.value, INPUT_FORMATS[mode], value))}
      style={{ padding: 14, border: '1px solid gray', borderRadius: 14, font: '17px Inter_400Regular' }}
    />
  );
}
