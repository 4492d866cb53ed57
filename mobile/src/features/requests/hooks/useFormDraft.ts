import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { FormSubmission } from '@/api/schema.gen';
import { useZodForm } from '@/components/form/useZodForm';
import { useCurrentUser } from '@/contexts/UserContext';
import { buildAnswerSchema, buildInitialAnswers, type FormAnswers } from '@/features/forms/answerRules';

const DRAFTS_KEY = 'formDrafts';

interface FormDraft {
  form: UseFormReturn<FormAnswers>;
  discardDraft: () => void;
}

/**
 * Returns a form that resumes where the user left it. A draft is personal data, so it lives in the query cache,
 * which holds it only in memory and is cleared when the session ends.
 */
export function useFormDraft({ id, form: { fields } }: FormSubmission): FormDraft {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const [initialAnswers] = useState(
    () => queryClient.getQueryData<FormAnswers>([DRAFTS_KEY, id]) ?? buildInitialAnswers(fields, user),
  );
  const form = useZodForm(buildAnswerSchema(fields), initialAnswers);

  useEffect(() => {
    queryClient.setQueryDefaults([DRAFTS_KEY], { gcTime: Infinity });
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => void queryClient.setQueryData([DRAFTS_KEY, id], values),
    });
  }, [form, id, queryClient]);

  return { form, discardDraft: () => queryClient.removeQueries({ queryKey: [DRAFTS_KEY, id] }) };
}
