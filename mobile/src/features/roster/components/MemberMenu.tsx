import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Member } from '@/api/schema.gen';
import { HeaderMenu } from '@/components/feedback/ActionSheet';
import { useToast } from '@/components/feedback/ToastProvider';
import { useInviteMembers } from '@/features/organization/hooks/useMembers';
import { useAction } from '@/hooks/useAction';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useCopyText } from '@/hooks/useCopyText';

import { useMemberOperations } from '../hooks/useMemberOperations';

export function MemberMenu({ member }: { member: Member }): ReactNode {
  const { name, email, status, isOwner } = member;
  const navigation = useNavigation();
  const showToast = useToast();
  const copyText = useCopyText();
  const inviteMembers = useInviteMembers();
  const { changeRole, removeMember, resendInvitation } = useMemberOperations(member);
  const isAdmin = member.role === 'admin';
  const canChange = status === 'active' && !isOwner;
  const removeAndLeave = (): Promise<void> => removeMember().then(() => navigation.goBack());

  const invitation = useAction(async () => {
    await (status === 'invited' ? resendInvitation() : inviteMembers({ emails: [email] }));
    showToast('Invitation sent');
  });
  const promotion = useConfirmedAction(
    {
      title: `Make ${name} an admin?`,
      message: 'They will see everything that members share, and can invite and remove people.',
      confirmLabel: 'Make admin',
      isDestructive: false,
      successMessage: 'Admin added',
    },
    () => changeRole('admin'),
  );
  const demotion = useConfirmedAction(
    {
      title: 'Remove admin access?',
      message: `${name} stays a member, and no longer sees anyone else’s records.`,
      confirmLabel: 'Remove access',
      successMessage: 'Admin access removed',
    },
    () => changeRole('member'),
  );
  const cancellation = useConfirmedAction(
    {
      title: 'Cancel this invitation?',
      message: member.joinedAt
        ? 'They stay a former member, and you keep your records about them.'
        : 'What you assigned or uploaded for this invitation is deleted with it.',
      confirmLabel: 'Cancel invitation',
      cancelLabel: 'Keep it',
      successMessage: 'Invitation canceled',
    },
    removeAndLeave,
  );
  const removal = useConfirmedAction(
    {
      title: `Remove ${name}?`,
      message:
        'You lose access to their credentials, and packet links you made stop working. Signed forms and your own files stay.',
      confirmLabel: 'Remove',
      successMessage: 'Member removed',
    },
    removeAndLeave,
  );

  // A deleted account leaves no address and nothing to act on.
  if (email === '') return null;
  return (
    <HeaderMenu
      title={name}
      actions={[
        { icon: 'copy', title: 'Copy email', subtitle: email, onPress: () => copyText('Email', email) },
        status !== 'active' && {
          icon: 'mail',
          title: status === 'invited' ? 'Resend invitation' : 'Invite again',
          onPress: invitation.run,
        },
        status === 'invited' && {
          icon: 'close-circle',
          tone: 'danger',
          title: 'Cancel invitation',
          onPress: cancellation.run,
        },
        canChange && !isAdmin && { icon: 'key', title: 'Make admin', onPress: promotion.run },
        canChange && isAdmin && { icon: 'key', title: 'Remove admin access', onPress: demotion.run },
        canChange && { icon: 'person-remove', tone: 'danger', title: 'Remove from organization', onPress: removal.run },
      ]}
    />
  );
}
