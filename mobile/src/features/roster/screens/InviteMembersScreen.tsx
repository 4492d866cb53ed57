import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { MemberRole } from '@/api/schema.gen';
import { useToast } from '@/components/feedback/ToastProvider';
import { ChipField } from '@/components/form/ChipField';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import type { ScreenProps } from '@/config/routes';
import { useOnboardingPlans } from '@/features/onboarding/hooks/useOnboardingPlans';
import { useStartOnboardings } from '@/features/onboarding/hooks/useOnboardings';
import { toPlanOption } from '@/features/onboarding/onboardingRules';
import { useInviteMembers } from '@/features/organization/hooks/useMembers';
import { useRequirementSources } from '@/features/organization/hooks/useRequirementSources';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { toOptions } from '@/utils/collections';
import { formatCount, joinDetails } from '@/utils/text';

import { parseEmailList } from '../emailList';
import { useChecklistOperations } from '../hooks/useMemberOperations';

const MAX_EMAIL_COUNT = 500;

const schema = z.object({
  emails: z.string().superRefine((text, context) => {
    const { emails, invalidEntries } = parseEmailList(text);
    if (invalidEntries.length > 0) context.addIssue(`Check ${invalidEntries.slice(0, 3).join(', ')}.`);
    else if (emails.length === 0) context.addIssue('Enter at least one email address.');
    else if (emails.length > MAX_EMAIL_COUNT) context.addIssue(`Invite up to ${MAX_EMAIL_COUNT} people at a time.`);
  }),
  role: z.custom<MemberRole>(),
  sourceId: z.string(),
  planId: z.string(),
  dueOn: z.string(),
});

export function InviteMembersScreen({ navigation, route }: ScreenProps<'InviteMembers'>): ReactNode {
  const showToast = useToast();
  const memberLabel = useOrganization().type === 'program' ? 'Trainees' : 'Clinicians';
  const inviteMembers = useInviteMembers();
  const { assignChecklist } = useChecklistOperations();
  const sources = useRequirementSources().data ?? [];
  const startOnboardings = useStartOnboardings();
  const plans = useOnboardingPlans().data ?? [];
  const form = useZodForm(schema, {
    emails: '',
    role: route.params?.role ?? 'member',
    sourceId: '',
    planId: route.params?.planId ?? '',
    dueOn: '',
  });
  const [emailText, role, planId] = useWatch({ control: form.control, name: ['emails', 'role', 'planId'] });
  const hasPlan = role === 'member' && planId !== '';
  // A plan brings its own checklist.
  const offersChecklist = role === 'member' && !hasPlan && sources.length > 0;
  const { emails } = parseEmailList(emailText);

  async function sendInvitations({ sourceId, dueOn }: z.infer<typeof schema>): Promise<void> {
    const { memberIds, invitedCount } = await inviteMembers({ emails, role });
    const checklist = sources.find(({ value }) => value === sourceId);
    if (checklist && offersChecklist) await assignChecklist({ ...checklist.source, memberIds });
    if (hasPlan) await startOnboardings({ planId, memberIds, dueOn: dueOn || undefined });
    const skippedCount = memberIds.length - invitedCount;
    showToast(
      joinDetails(
        `${formatCount(invitedCount, 'invitation')} sent`,
        skippedCount > 0 && `${skippedCount} already invited or joined`,
      ),
    );
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Invite people"
      form={form}
      submitLabel={emails.length > 1 ? `Send ${emails.length} invitations` : 'Send invitation'}
      onSubmit={sendInvitations}
    >
      <TextField
        form={form}
        name="emails"
        kind="emailList"
        label="Email addresses"
        placeholder="name@example.com"
        hint="Paste a list or a spreadsheet column."
      />
      <ChipField
        form={form}
        name="role"
        label="Invite as"
        options={toOptions<MemberRole>({ member: memberLabel, admin: 'Admins' })}
        hint={
          role === 'admin'
            ? 'Admins see everything that members share.'
            : 'They choose what to share after they accept.'
        }
      />
      {role === 'member' && plans.length > 0 && (
        <SelectField
          form={form}
          name="planId"
          label="Onboarding plan (optional)"
          options={[{ value: '', label: 'None' }, ...plans.map(toPlanOption)]}
        />
      )}
      {hasPlan && <DateField form={form} name="dueOn" label="Due date (optional)" isOptional />}
      {offersChecklist && (
        <SelectField
          form={form}
          name="sourceId"
          label="Checklist (optional)"
          hint="Shows them what to share as soon as they join."
          options={[{ value: '', label: 'None' }, ...sources]}
        />
      )}
    </FormScreen>
  );
}
