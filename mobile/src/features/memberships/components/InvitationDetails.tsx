import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Membership } from '@/api/schema.gen';
import { Footer } from '@/components/layout/Footer';
import { Introduction } from '@/components/layout/Introduction';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useMembershipChanges } from '@/features/organization/hooks/useOrganizationOperations';
import { useOpenDashboard } from '@/features/workspace/hooks/useOpenDashboard';
import { useAction } from '@/hooks/useAction';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

export function InvitationDetails({ membership: { id, role, organization } }: { membership: Membership }): ReactNode {
  const navigation = useNavigation();
  const openDashboard = useOpenDashboard();
  const { acceptInvitation, endMembership } = useMembershipChanges();
  const acceptance = useAction(async () => {
    await acceptInvitation(id);
    if (role === 'admin') openDashboard(organization.id);
    else navigation.navigate('ChooseSharedCredentials', { memberId: id });
  });
  const refusal = useConfirmedAction(
    {
      title: 'Decline this invitation?',
      message: `${organization.name} would have to invite you again.`,
      confirmLabel: 'Decline',
      successMessage: 'Invitation declined',
    },
    () => endMembership(id).then(() => navigation.goBack()),
  );

  return (
    <>
      <ScrollBody>
        <Introduction
          title="You’re invited"
          message={
            role === 'admin'
              ? 'Join as an admin to manage its team and review credentials.'
              : 'Join to see what it requires, and stop emailing copies.'
          }
        />
        <RowGroup>
          <ListRow
            icon="lock-closed"
            title="You choose what it sees"
            subtitle="Joining shows only your name, email and profession."
          />
          <ListRow
            icon="eye"
            title="You see who looks"
            subtitle="Every document an admin opens is in your access history."
          />
          <ListRow
            icon="wallet"
            title="Your wallet stays yours"
            subtitle="Stop sharing or leave at any time, and keep everything."
          />
        </RowGroup>
      </ScrollBody>
      <Footer>
        <Button isFlexible label="Decline" variant="secondary" onPress={refusal.run} />
        <Button isFlexible label="Accept" isLoading={acceptance.isRunning} onPress={acceptance.run} />
      </Footer>
    </>
  );
}
