import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { getUserMessage, HttpError, isRetryable } from '@/api/errors';
import { useReportError } from '@/hooks/useReportError';

const INVALID_FIELDS_MESSAGE = 'Check the highlighted fields.';

export interface SubmissionOptions<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submitLabel: string;
  /** Saves, and then leaves the form. A rejection is shown, and the input is kept. */
  onSubmit: (values: Values) => Promise<unknown>;
}

interface Submission {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  /** submitLabel, or "Retry" after a failure that a retry could fix. */
  buttonLabel: string;
  /** Explains a failure that belongs to no field. */
  errorMessage: string | undefined;
  /** Points to invalid fields, for a form that is long enough to scroll them out of view. */
  validationMessage: string | undefined;
}

export function useSubmission<Values extends FieldValues>({
  form,
  submitLabel,
  onSubmit,
}: SubmissionOptions<Values>): Submission {
  const [failure, setFailure] = useState<unknown>();
  const reportError = useReportError();
  const isLocked = useRef(false);
  const { isSubmitting, errors } = form.formState;

  function showFailure(error: unknown): void {
    reportError(error);
    const fieldErrors = Object.entries(error instanceof HttpError ? error.fieldErrors : {});
    const knownFieldErrors = fieldErrors.filter(([name]) => name in form.getValues());
    knownFieldErrors.forEach(([name, message]) => form.setError(name as Path<Values>, { message }));
    if (knownFieldErrors.length === 0) setFailure(error);
    AccessibilityInfo.announceForAccessibility(getUserMessage(error));
  }

  async function submit(): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setFailure(undefined);
    await form.handleSubmit(
      (values) => onSubmit(values).catch(showFailure),
      () => AccessibilityInfo.announceForAccessibility(INVALID_FIELDS_MESSAGE),
    )();
    isLocked.current = false;
  }

  return {
    submit,
    isSubmitting,
    buttonLabel: isRetryable(failure) ? 'Retry' : submitLabel,
    errorMessage: failure ? getUserMessage(failure) : undefined,
    validationMessage: Object.keys(errors).length > 0 ? INVALID_FIELDS_MESSAGE : undefined,
  };
}
