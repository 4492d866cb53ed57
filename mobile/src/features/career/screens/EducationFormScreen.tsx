import type { ReactNode } from 'react';
import { z } from 'zod';

import type { Education } from '@/api/schema.gen';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/Field';
import { RecordFormScreen } from '@/components/form/RecordFormScreen';
import { RecordLoader } from '@/components/form/RecordLoader';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import type { ScreenProps } from '@/config/routes';

import { educationResource, useEducation } from '../hooks/useCareer';
import { periodSchema } from '../periodSchema';

const schema = periodSchema.safeExtend({
  degree: z.string().trim().min(1, 'Enter the degree or program.'),
  institution: z.string().trim().min(1, 'Enter the school.'),
});

export function EducationFormScreen({ route }: ScreenProps<'EducationForm'>): ReactNode {
  return (
    <RecordLoader title="Edit education" query={useEducation()} recordId={route.params?.entryId}>
      {(record) => <EducationForm record={record} />}
    </RecordLoader>
  );
}

function EducationForm({ record }: { record?: Education }): ReactNode {
  const { degree = '', institution = '', start = '', end = '', notes = '' } = record ?? {};
  const form = useZodForm(schema, { degree, institution, start, end, notes });
  return (
    <RecordFormScreen
      noun="Education"
      resource={educationResource}
      record={record}
      form={form}
      toRecordValues={(values) => ({ ...values, end: values.end || undefined, notes: values.notes || undefined })}
      deletionMessage="It will be removed from your resume and from packets."
    >
      <TextField
        form={form}
        name="degree"
        kind="name"
        label="Degree or program"
        placeholder="Such as DNP, Nurse Anesthesia"
        maxLength={200}
        nextField="institution"
      />
      <TextField form={form} name="institution" kind="name" label="School" maxLength={200} />
      <FieldRow>
        <DateField form={form} name="start" label="Started" />
        <DateField form={form} name="end" label="Graduation" hint="Actual or expected." isOptional />
      </FieldRow>
      <TextField
        form={form}
        name="notes"
        kind="paragraph"
        label="Honors and projects"
        hint="Each line becomes a bullet on your resume."
        maxLength={1000}
      />
    </RecordFormScreen>
  );
}
