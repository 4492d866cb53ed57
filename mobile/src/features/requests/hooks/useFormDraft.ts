import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { FormSubmission } from '@/api/schema.gen';
import { useZodForm } from '@/components/form/useZodForm';
import { useCurrentUser } from '@/contexts/UserContext';
import { buildAnswerSchema, buildInitialAnswers, type FormAnswers } from '@/features/forms/answerRules';
import { useSyncEngine } from '@/sync/SyncProvider';

interface FormDraft {
  form: UseFormReturn<FormAnswers>;
  /** False after the device failed to read or write the draft. */
  isDraftSaved: boolean;
}

/** Returns a form that resumes where the user left it, also after a restart of the app. */
export function useFormDraft({ id, form: { fields } }: FormSubmission): FormDraft {
  const { draftStore } = useSyncEngine();
  const form = useZodForm(buildAnswerSchema(fields), buildInitialAnswers(fields, useCurrentUser()));
  const [isDraftSaved, setIsDraftSaved] = useState(true);

  useEffect(() => {
    const recordFailure = (): void => setIsDraftSaved(false);
    draftStore
      .readDraft<FormAnswers>(id)
      .then((draft) => draft && form.reset(draft, { keepDefaultValues: true }), recordFailure);
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => void draftStore.saveDraft(id, values).then(() => setIsDraftSaved(true), recordFailure),
    });
  }, [draftStore, form, id]);

  return { form, isDraftSaved };
}
