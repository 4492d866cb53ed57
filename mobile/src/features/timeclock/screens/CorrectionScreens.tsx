import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { CorrectionInput } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { useToast } from '@/components/feedback/ToastProvider';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { useZodForm } from '@/components/form/useZodForm';
import type { ScreenProps } from '@/config/routes';
import { formatTimeZone } from '@/config/timeZones';
import { formatTimeOfDay } from '@/utils/localTime';

import { type CorrectionDraft, correctionSchema, isRepeatedTime } from '../correctionForm';
import { useRequestCorrection } from '../hooks/usePunches';
import { useCorrectPunch } from '../hooks/useTimesheets';

interface CorrectionFormProps {
  title: string;
  explanation: string;
  submitLabel: string;
  successMessage: string;
  draft: CorrectionDraft;
  onSave: (input: CorrectionInput) => Promise<unknown>;
}

export function RequestCorrectionScreen({ route: { params } }: ScreenProps<'RequestCorrection'>): ReactNode {
  return (
    <CorrectionForm
      title={params.initialValues.punchId ? 'Request a correction' : 'Report a missed punch'}
      explanation="Your timesheet changes once an admin accepts this."
      submitLabel="Send request"
      successMessage="Request sent"
      draft={params}
      onSave={useRequestCorrection(params.shiftId)}
    />
  );
}

export function CorrectPunchScreen({ route: { params } }: ScreenProps<'CorrectPunch'>): ReactNode {
  return (
    <CorrectionForm
      title={params.initialValues.punchId ? 'Correct punch' : 'Add a missed punch'}
      explanation={describeEffect(params)}
      submitLabel="Save correction"
      successMessage="Correction saved"
      draft={params}
      onSave={useCorrectPunch(params.shiftId)}
    />
  );
}

function describeEffect({ initialValues, isPunchOpen }: CorrectionDraft): string {
  if (!initialValues.punchId) return 'The new punch needs approval like any other.';
  if (isPunchOpen) return 'This person is still on the clock, and saving clocks them out.';
  return 'The original times stay on record, and the punch needs approval again. To void it, make both dates and times the same.';
}

function CorrectionForm({
  explanation,
  successMessage,
  draft: { initialValues, timeZone, repeatedHourStartsAt },
  onSave,
  ...text
}: CorrectionFormProps): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const form = useZodForm(correctionSchema, initialValues);
  const [inDate, inTime, outDate, outTime] = useWatch({
    control: form.control,
    name: ['inDate', 'inTime', 'outDate', 'outTime'],
  });

  async function saveCorrection(values: CorrectionInput): Promise<void> {
    await onSave(values);
    showToast(successMessage);
    navigation.goBack();
  }

  return (
    <FormScreen {...text} form={form} onSubmit={saveCorrection}>
      <Banner
        tone="primary"
        icon="information-circle"
        title={`Use ${formatTimeZone(timeZone)}.`}
        message={explanation}
      />
      <FieldRow>
        <DateField form={form} name="inDate" label="Clock-in date" />
        <TimeField form={form} name="inTime" label="Clock-in time" />
      </FieldRow>
      {isRepeatedTime(inDate, inTime, repeatedHourStartsAt) && (
        <SwitchField
          form={form}
          name="isInAfterClockChange"
          label="In after the clocks went back"
          hint={`${formatTimeOfDay(inTime)} happened twice that night.`}
        />
      )}
      <FieldRow>
        <DateField form={form} name="outDate" label="Clock-out date" />
        <TimeField form={form} name="outTime" label="Clock-out time" />
      </FieldRow>
      {isRepeatedTime(outDate, outTime, repeatedHourStartsAt) && (
        <SwitchField
          form={form}
          name="isOutAfterClockChange"
          label="Out after the clocks went back"
          hint={`${formatTimeOfDay(outTime)} happened twice that night.`}
        />
      )}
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
