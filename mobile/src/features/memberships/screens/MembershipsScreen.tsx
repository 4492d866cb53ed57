import type { ReactNode } from 'react';

import type { Membership } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { ScreenProps } from '@/config/routes';
import { useCurrentUser } from '@/contexts/UserContext';
import { useMemberships } from '@/features/workspace/hooks/useMemberships';
import { ORGANIZATION_TYPES } from '@/features/workspace/organizationTypes';
import { formatCount, joinDetails } from '@/utils/text';

export function MembershipsScreen({ navigation }: ScreenProps<'Memberships'>): ReactNode {
  const query = useMemberships();
  const { email } = useCurrentUser();
  return (
    <Screen header={<Header title="Organizations" />}>
      <LoadedContent query={query}>
        {(memberships) => (
          <GroupedList
            onRefresh={query.refetch}
            groups={[
              { header: { title: 'Invitations' }, items: memberships.filter(({ status }) => status === 'invited') },
              { header: { title: 'You belong to' }, items: memberships.filter(({ status }) => status === 'active') },
            ]}
            renderRow={(membership) => (
              <ListRow
                icon={ORGANIZATION_TYPES[membership.organization.type].icon}
                title={membership.organization.name}
                subtitle={describeMembership(membership)}
                onPress={() => navigation.navigate('Membership', { memberId: membership.id })}
              />
            )}
            emptyState={
              <EmptyState
                icon="business"
                title="No organizations yet"
                message={`When a group, agency or program invites ${email}, it will appear here.`}
              />
            }
            footer={
              <RowGroup>
                <ListRow
                  icon="add"
                  title="Set up an organization"
                  subtitle="Manage a team’s credentials"
                  onPress={() => navigation.navigate('AddOrganization')}
                />
              </RowGroup>
            }
          />
        )}
      </LoadedContent>
    </Screen>
  );
}

function describeMembership({ status, role, shareConsent, credentialIds }: Membership): string {
  if (status === 'invited') return 'Waiting for your answer';
  return joinDetails(
    role === 'admin' && 'Admin',
    shareConsent ? `Sees ${formatCount(credentialIds.length, 'credential')}` : 'Sharing is off',
  );
}
