import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Membership } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';

import { useMemberships } from '../hooks/useMemberships';

/** A banner for each open invitation, including those sent before the account existed. */
export function InvitationBanners({ invitations }: { invitations: Membership[] }): ReactNode {
  const navigation = useNavigation();
  return invitations.map(({ id, organization }) => (
    <Banner
      key={id}
      tone="primary"
      icon="mail-unread"
      message={`${organization.name} invited you to join.`}
      action={{
        label: 'View',
        accessibilityLabel: `View invitation from ${organization.name}`,
        onPress: () => navigation.navigate('Membership', { memberId: id }),
      }}
    />
  ));
}

export function useInvitations(): Membership[] {
  return useMemberships().data?.filter(({ status }) => status === 'invited') ?? [];
}
