import type { ReactNode } from 'react';
import { z } from 'zod';

import type { WorkHistory } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/Field';
import { RecordFormScreen } from '@/components/form/RecordFormScreen';
import { RecordLoader } from '@/components/form/RecordLoader';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import type { ScreenProps } from '@/config/routes';

import { useWorkHistory, workHistoryResource } from '../hooks/useCareer';
import { periodSchema } from '../periodSchema';
import type { Period } from '../timeline';

const positionSchema = periodSchema.safeExtend({
  title: z.string().trim().min(1, 'Enter your title.'),
  employer: z.string().trim().min(1, 'Enter the employer.'),
});
const breakSchema = periodSchema.safeExtend({
  title: z.string().trim().min(1, 'Enter a reason.'),
  employer: z.string(),
});

export function WorkHistoryFormScreen({ route }: ScreenProps<'WorkHistoryForm'>): ReactNode {
  return (
    <RecordLoader title="Edit position" query={useWorkHistory()} recordId={route.params?.entryId}>
      {(record) => <WorkHistoryForm record={record} gap={route.params?.gap} />}
    </RecordLoader>
  );
}

function WorkHistoryForm({ record, gap }: { record?: WorkHistory; gap?: Period }): ReactNode {
  const initialValues: Partial<WorkHistory> = record ?? { ...gap, isBreak: gap !== undefined };
  const { title = '', employer = '', start = '', end = '', notes = '', isBreak = false } = initialValues;
  const form = useZodForm(isBreak ? breakSchema : positionSchema, { title, employer, start, end, notes });

  return (
    <RecordFormScreen
      noun={isBreak ? 'Explanation' : 'Position'}
      title={isBreak ? 'Explain a gap' : undefined}
      resource={workHistoryResource}
      record={record}
      form={form}
      toRecordValues={(values) => ({
        ...values,
        employer: values.employer || undefined,
        end: values.end || undefined,
        notes: values.notes || undefined,
        isBreak,
      })}
      deletionMessage={
        isBreak ? 'These dates will show as a gap again.' : 'It will be removed from your resume and from packets.'
      }
    >
      {isBreak ? (
        <>
          <Banner
            tone="primary"
            icon="information-circle"
            message="This reason appears in packets with your work history, and to organizations that can see your resume in Capnora. It’s left off your resume PDF."
          />
          <TextField
            form={form}
            name="title"
            label="Reason"
            placeholder="Such as relocation or family leave"
            maxLength={200}
          />
        </>
      ) : (
        <>
          <TextField
            form={form}
            name="title"
            kind="name"
            label="Title"
            placeholder="Such as Staff CRNA"
            maxLength={200}
            nextField="employer"
          />
          <TextField form={form} name="employer" kind="name" label="Employer" maxLength={200} />
        </>
      )}
      <FieldRow>
        <DateField form={form} name="start" label="Started" />
        <DateField form={form} name="end" label="Ended" hint="Empty if ongoing." isOptional />
      </FieldRow>
      {!isBreak && (
        <TextField
          form={form}
          name="notes"
          kind="paragraph"
          label="Highlights"
          hint="Each line becomes a bullet on your resume."
          maxLength={1000}
        />
      )}
    </RecordFormScreen>
  );
}
