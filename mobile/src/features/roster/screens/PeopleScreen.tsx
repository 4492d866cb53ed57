import { type ReactNode, useState } from 'react';

import type { MembershipStatus } from '@/api/schema.gen';
import { EmptyState, NoResults } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { ChipBar } from '@/components/layout/ChipBar';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { SearchBar } from '@/components/ui/SearchBar';
import type { ScreenProps } from '@/config/routes';
import { MemberRow } from '@/features/organization/components/MemberRow';
import { useMembers } from '@/features/organization/hooks/useMembers';
import { searchMembers } from '@/features/organization/memberRules';
import { toOptions } from '@/utils/collections';

export type PeopleGroup = 'invited' | 'admins' | 'former';

const GROUP_LABELS: Record<PeopleGroup, string> = { invited: 'Invited', admins: 'Admins', former: 'Former members' };
const GROUP_STATUSES: Record<PeopleGroup, MembershipStatus> = {
  invited: 'invited',
  admins: 'active',
  former: 'removed',
};

/** The people whom the roster leaves out. */
export function PeopleScreen({ navigation, route }: ScreenProps<'People'>): ReactNode {
  const [group, setGroup] = useState(route.params.group);
  const [searchText, setSearchText] = useState('');
  const query = useMembers(GROUP_STATUSES[group]);
  const members = (query.data ?? []).filter(({ role }) => group !== 'admins' || role === 'admin');
  const emptyText =
    group === 'invited'
      ? { title: 'No open invitations', message: 'People stay here until they accept or decline.' }
      : { title: 'Nobody has left', message: 'Your own files about former members stay available here.' };

  return (
    <Screen
      header={
        <Header title="People">
          <SearchBar label="Search people" value={searchText} onChange={setSearchText} />
        </Header>
      }
    >
      <ChipBar options={toOptions(GROUP_LABELS)} selectedValue={group} onSelect={setGroup} />
      <LoadedContent query={query}>
        {() => (
          <GroupedList
            hasFloatingButton
            onRefresh={query.refetch}
            groups={[{ items: searchMembers(members, searchText) }]}
            renderRow={(member) => (
              <MemberRow member={member} onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })} />
            )}
            emptyState={
              members.length > 0 ? (
                <NoResults onClear={() => setSearchText('')} />
              ) : (
                <EmptyState icon="people" {...emptyText} />
              )
            }
          />
        )}
      </LoadedContent>
      <FloatingButton
        label="Invite people"
        onPress={() => navigation.navigate('InviteMembers', { role: group === 'admins' ? 'admin' : 'member' })}
      />
    </Screen>
  );
}
