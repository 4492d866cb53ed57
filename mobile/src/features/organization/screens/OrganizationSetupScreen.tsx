import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import type { Membership } from '@/api/schema.gen';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Introduction } from '@/components/layout/Introduction';
import { HeaderButton } from '@/components/ui/IconButton';
import { TextButton } from '@/components/ui/TextButton';
import { useUpdateProfile } from '@/features/account/hooks/useProfile';
import { useSignOut } from '@/features/auth/hooks/useSignOut';
import { useMemberships } from '@/features/workspace/hooks/useMemberships';
import { useRecordId } from '@/hooks/useRecordId';

import { OrganizationFields } from '../components/OrganizationFields';
import { type OrganizationValues, useOrganizationForm } from '../hooks/useOrganizationForm';
import { useMembershipChanges, useOrganizationOperations } from '../hooks/useOrganizationOperations';

const joinSchema = z.object({ name: z.string().trim().min(1, 'Enter your name.') });

/** The first screen of an admin account. The app opens once the account has a name. */
export function OrganizationSetupScreen(): ReactNode {
  const { data: memberships } = useMemberships();
  const [isInvitationSkipped, setIsInvitationSkipped] = useState(false);
  const signOut = useSignOut();
  const headerActions = <HeaderButton icon="log-out-outline" label="Sign out" onPress={signOut.run} />;
  const invitation = memberships?.find(({ role, isOwner }) => role === 'admin' && !isOwner);
  return invitation && !isInvitationSkipped ? (
    <JoinForm invitation={invitation} headerActions={headerActions} onSkip={() => setIsInvitationSkipped(true)} />
  ) : (
    <CreationForm headerActions={headerActions} />
  );
}

function CreationForm({ headerActions }: { headerActions: ReactNode }): ReactNode {
  const form = useOrganizationForm();
  const { saveOrganization } = useOrganizationOperations(useRecordId());
  const updateProfile = useUpdateProfile();

  async function finishSetup({ adminName, ...input }: OrganizationValues): Promise<void> {
    await saveOrganization(input);
    await updateProfile({ name: adminName, timeZone: input.timeZone });
  }

  return (
    <FormScreen
      isStep
      title="Your organization"
      form={form}
      submitLabel="Open my dashboard"
      headerActions={headerActions}
      onSubmit={finishSetup}
    >
      <TextField
        form={form}
        name="adminName"
        kind="name"
        label="Your name"
        autoComplete="name"
        maxLength={200}
        nextField="name"
      />
      <OrganizationFields form={form} />
    </FormScreen>
  );
}

function JoinForm({
  invitation,
  headerActions,
  onSkip,
}: {
  invitation: Membership;
  headerActions: ReactNode;
  onSkip: () => void;
}): ReactNode {
  const form = useZodForm(joinSchema, { name: '' });
  const { acceptInvitation } = useMembershipChanges();
  const updateProfile = useUpdateProfile();

  async function joinOrganization({ name }: z.infer<typeof joinSchema>): Promise<void> {
    await acceptInvitation(invitation.id);
    await updateProfile({ name, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone });
  }

  return (
    <FormScreen
      isStep
      title="You’re invited"
      form={form}
      submitLabel="Accept and join"
      headerActions={headerActions}
      onSubmit={joinOrganization}
    >
      <Introduction
        title={invitation.organization.name}
        message="Join as an admin to manage its team and review credentials."
      />
      <TextField
        form={form}
        name="name"
        kind="name"
        label="Your name"
        autoComplete="name"
        maxLength={200}
        submitsForm
      />
      <TextButton label="Set up a different organization" onPress={onSkip} />
    </FormScreen>
  );
}
