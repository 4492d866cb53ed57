import type { ReactNode } from 'react';
import { z } from 'zod';

import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';

import { useUnlockDocument } from '../hooks/useDocuments';

const schema = z.object({ password: z.string().min(1, 'Enter the PDF’s password.') });

export function UnlockSheet({ documentId, onClose }: { documentId: string; onClose: () => void }): ReactNode {
  const form = useZodForm(schema, { password: '' });
  const unlockDocument = useUnlockDocument(documentId);
  return (
    <FormSheet
      title="Unlock this PDF"
      subtitle="We don’t keep the password."
      form={form}
      submitLabel="Unlock"
      onSubmit={({ password }) => unlockDocument(password).then(onClose)}
      onClose={onClose}
    >
      <TextField form={form} name="password" kind="password" autoComplete="off" label="PDF password" submitsForm />
    </FormSheet>
  );
}
