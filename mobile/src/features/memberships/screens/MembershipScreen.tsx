import type { ReactNode } from 'react';

import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header, HeaderSummary } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/config/routes';
import { MessageButton } from '@/features/messages/components/MessageButton';
import { useMembership } from '@/features/workspace/hooks/useMemberships';
import { ORGANIZATION_TYPES } from '@/features/workspace/organizationTypes';

import { InvitationDetails } from '../components/InvitationDetails';
import { SharingSettings } from '../components/SharingSettings';

export function MembershipScreen({ route }: ScreenProps<'Membership'>): ReactNode {
  return (
    <LoadedContent query={useMembership(route.params.memberId)} fallbackHeader={<Header title="Organization" />}>
      {(membership) => (
        <Screen
          header={
            <Header
              actions={
                membership.status === 'active' &&
                membership.role === 'member' && <MessageButton memberId={membership.id} />
              }
            >
              <HeaderSummary
                eyebrow={ORGANIZATION_TYPES[membership.organization.type].label}
                title={membership.organization.name}
              />
            </Header>
          }
        >
          {membership.status === 'invited' ? (
            <InvitationDetails membership={membership} />
          ) : (
            <SharingSettings membership={membership} />
          )}
        </Screen>
      )}
    </LoadedContent>
  );
}
