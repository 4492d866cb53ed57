import type { ReactNode } from 'react';
import { z } from 'zod';

import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';

const schema = z.object({
  // PDF readers disagree on how to encode other characters.
  password: z.string().regex(/^[!-~]{6,64}$/, 'Use 6 to 64 letters, digits or symbols, without spaces or accents.'),
});

interface PasswordExportSheetProps {
  onExport: (password: string) => Promise<void>;
  onClose: () => void;
}

export function PasswordExportSheet({ onExport, onClose }: PasswordExportSheetProps): ReactNode {
  const form = useZodForm(schema, { password: '' });
  return (
    <FormSheet
      title="Export with a password"
      subtitle="Send the password separately."
      form={form}
      submitLabel="Export PDF"
      onSubmit={({ password }) => onExport(password).then(onClose)}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="password"
        kind="verbatim"
        label="PDF password"
        hint="At least 6 characters."
        submitsForm
      />
    </FormSheet>
  );
}
