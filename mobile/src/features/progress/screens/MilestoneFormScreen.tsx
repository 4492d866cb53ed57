import type { ReactNode } from 'react';

import type { Milestone } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/Field';
import { RecordFormScreen } from '@/components/form/RecordFormScreen';
import { RecordLoader } from '@/components/form/RecordLoader';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import type { ScreenProps } from '@/config/routes';
import { useToday } from '@/hooks/useToday';
import { buildPastDateSchema } from '@/utils/dateSchemas';

import { milestoneResource, useMilestones } from '../hooks/useMilestones';
import { milestoneSchema } from '../milestoneRules';

export function MilestoneFormScreen({ route }: ScreenProps<'MilestoneForm'>): ReactNode {
  return (
    <RecordLoader title="Edit milestone" query={useMilestones()} recordId={route.params?.milestoneId}>
      {(record) => <MilestoneForm record={record} />}
    </RecordLoader>
  );
}

function MilestoneForm({ record }: { record?: Milestone }): ReactNode {
  const { title = '', dueOn = '', doneOn = '' } = record ?? {};
  const form = useZodForm(milestoneSchema.extend({ doneOn: buildPastDateSchema(useToday()) }), {
    title,
    dueOn,
    doneOn,
  });
  return (
    <RecordFormScreen
      noun="Milestone"
      resource={milestoneResource}
      record={record}
      form={form}
      toRecordValues={(values) => ({
        title: values.title,
        dueOn: values.dueOn || undefined,
        doneOn: values.doneOn || undefined,
      })}
      deletionMessage={`“${title}” and its dates will be removed.`}
    >
      {record?.assignedBy ? (
        <Banner tone="primary" icon="school" message={`Assigned by ${record.assignedBy}.`} />
      ) : null}
      <TextField
        form={form}
        name="title"
        label="Milestone"
        placeholder="An exam, rotation or deadline"
        maxLength={200}
      />
      <FieldRow>
        <DateField form={form} name="dueOn" label="Due" isOptional />
        <DateField form={form} name="doneOn" label="Completed" isOptional />
      </FieldRow>
    </RecordFormScreen>
  );
}
