import { type ReactNode, useState } from 'react';

import { Sheet } from '@/components/feedback/Sheet';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/contexts/RuntimeContext';
import type { PickerOptions } from '@/services/datePicker';

interface DatePickerOptions extends PickerOptions {
  title: string;
  onSelect: (value: Date) => void;
}

/** Opens the platform's date or time picker. Render `sheet`, which holds the picker on iOS. */
export function useDatePicker({ title, mode, value, onSelect }: DatePickerOptions): {
  open: () => void;
  sheet: ReactNode;
} {
  const { datePicker } = useServices();
  const [draft, setDraft] = useState<Date | null>(null);
  if (datePicker.presentation === 'dialog') {
    return { open: () => datePicker.openDialog({ mode, value }, onSelect), sheet: null };
  }
  return {
    open: () => setDraft(value),
    sheet: draft && (
      <Sheet title={title} canSwipeToClose={false} onClose={() => setDraft(null)}>
        <datePicker.Picker mode={mode} value={draft} onChange={setDraft} />
        <Button
          label="Done"
          onPress={() => {
            setDraft(null);
            onSelect(draft);
          }}
        />
      </Sheet>
    ),
  };
}
