import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { MemberCompliance } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import type { ButtonProps } from '@/components/ui/Button';

/** Says why a member's credentials are absent, with the admin's next step. */
export function NoSharedCredentials({ compliance }: { compliance: MemberCompliance }): ReactNode {
  const { id: memberId, status, isClinical, shareConsent } = compliance.member;
  const navigation = useNavigation();
  const hasChecklist = compliance.checklists.length > 0;
  const messageAction: ButtonProps = {
    label: 'Send a message',
    variant: 'secondary',
    onPress: () => navigation.navigate('Conversation', { memberId }),
  };

  if (status === 'invited') {
    const message =
      isClinical && !hasChecklist
        ? 'You can assign a checklist now, so it’s ready when they join.'
        : 'They join by signing in to Capnora with this address.';
    return <EmptyState tone="neutral" icon="mail" title="Waiting for their answer" message={message} />;
  }
  if (status === 'removed') {
    const message = 'Your own files and the activity log are still here.';
    return <EmptyState tone="neutral" icon="exit" title="Sharing has ended" message={message} />;
  }
  if (!isClinical) {
    const message = 'Admins count toward compliance only if they share a wallet.';
    return <EmptyState tone="neutral" icon="key" title="No credentials needed" message={message} />;
  }
  if (!shareConsent) {
    const message = 'Their credentials appear here when they turn sharing on.';
    return (
      <EmptyState tone="neutral" icon="lock-closed" title="Not sharing" message={message} action={messageAction} />
    );
  }
  const message = hasChecklist ? 'Their checklist tells them what to share.' : 'A checklist tells them what you need.';
  const checklistAction: ButtonProps = {
    label: 'Assign a checklist',
    variant: 'secondary',
    onPress: () => navigation.navigate('AssignChecklist', { memberId }),
  };
  const action = hasChecklist ? messageAction : checklistAction;
  return <EmptyState tone="neutral" icon="wallet" title="Nothing shared yet" message={message} action={action} />;
}
