import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { z } from 'zod';

import type { CorrectionInput } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { useToast } from '@/components/feedback/ToastProvider';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { useZodForm } from '@/components/form/useZodForm';
import type { ScreenProps } from '@/config/routes';

import { useRequestCorrection } from '../hooks/usePunches';
import { useCorrectPunch } from '../hooks/useTimesheets';

const correctionSchema = z.object({
  punchId: z.string().optional(),
  inDate: z.string(),
  inTime: z.string(),
  outDate: z.string(),
  outTime: z.string(),
  reason: z.string().trim().min(1, 'Say why the times need to change.'),
});

interface CorrectionFormProps {
  title: string;
  explanation: string;
  submitLabel: string;
  successMessage: string;
  initialValues: CorrectionInput;
  onSave: (input: CorrectionInput) => Promise<unknown>;
}

export function RequestCorrectionScreen({ route: { params } }: ScreenProps<'RequestCorrection'>): ReactNode {
  return (
    <CorrectionForm
      title={params.initialValues.punchId ? 'Request a correction' : 'Report a missed punch'}
      explanation="Your timesheet changes once an admin accepts this."
      submitLabel="Send request"
      successMessage="Request sent"
      initialValues={params.initialValues}
      onSave={useRequestCorrection(params.shiftId)}
    />
  );
}

export function CorrectPunchScreen({ route: { params } }: ScreenProps<'CorrectPunch'>): ReactNode {
  const { punchId } = params.initialValues;
  return (
    <CorrectionForm
      title={punchId ? 'Correct punch' : 'Add a missed punch'}
      explanation={
        punchId
          ? 'The original times are kept, and the punch needs approval again.'
          : 'The new punch needs approval like any other.'
      }
      submitLabel="Save correction"
      successMessage="Correction saved"
      initialValues={params.initialValues}
      onSave={useCorrectPunch(params.shiftId)}
    />
  );
}

function CorrectionForm({
  explanation,
  successMessage,
  initialValues,
  onSave,
  ...text
}: CorrectionFormProps): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const form = useZodForm(correctionSchema, initialValues);

  async function saveCorrection(values: CorrectionInput): Promise<void> {
    await onSave(values);
    showToast(successMessage);
    navigation.goBack();
  }

  return (
    <FormScreen {...text} form={form} onSubmit={saveCorrection}>
      <Banner tone="primary" icon="information-circle" message={`Use the facility’s local time. ${explanation}`} />
      <FieldRow>
        <DateField form={form} name="inDate" label="Clock-in date" />
        <TimeField form={form} name="inTime" label="Clock-in time" />
      </FieldRow>
      <FieldRow>
        <DateField form={form} name="outDate" label="Clock-out date" />
        <TimeField form={form} name="outTime" label="Clock-out time" />
      </FieldRow>
      <TextField
        form={form}
        name="reason"
        label="Reason"
        hint="Leave out patient details."
        kind="paragraph"
        maxLength={500}
      />
    </FormScreen>
  );
}
