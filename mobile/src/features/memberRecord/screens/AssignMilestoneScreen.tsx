import type { ReactNode } from 'react';
import { z } from 'zod';

import { useToast } from '@/components/feedback/ToastProvider';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import type { ScreenProps } from '@/config/routes';
import { MemberSelectionForm } from '@/features/organization/components/MemberSelectionForm';
import { milestoneSchema } from '@/features/progress/milestoneRules';
import { useRecordId } from '@/hooks/useRecordId';
import { formatCount } from '@/utils/text';

import { useAssignMilestone } from '../hooks/useMemberRecord';

const schema = milestoneSchema.extend({ memberIds: z.array(z.string()).min(1, 'Choose at least one trainee.') });

export function AssignMilestoneScreen({ navigation, route }: ScreenProps<'AssignMilestone'>): ReactNode {
  const id = useRecordId();
  const showToast = useToast();
  const assignMilestone = useAssignMilestone();
  const form = useZodForm(schema, { title: '', dueOn: '', memberIds: route.params ? [route.params.memberId] : [] });

  async function submitAssignment(values: z.infer<typeof schema>): Promise<void> {
    await assignMilestone({ ...values, id, dueOn: values.dueOn || undefined });
    showToast(`Assigned to ${formatCount(values.memberIds.length, 'trainee')}`);
    navigation.goBack();
  }

  return (
    <MemberSelectionForm
      title="Assign a milestone"
      form={form}
      submitLabel="Assign"
      onSubmit={submitAssignment}
      name="memberIds"
    >
      <TextField
        form={form}
        name="title"
        label="Milestone"
        placeholder="An exam, rotation or deadline"
        maxLength={200}
      />
      <DateField form={form} name="dueOn" label="Due date (optional)" isOptional />
    </MemberSelectionForm>
  );
}
