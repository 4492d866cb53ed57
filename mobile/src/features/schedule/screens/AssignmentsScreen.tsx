import { type ReactNode, useState } from 'react';

import { EmptyState, NoResults } from '@/components/feedback/EmptyState';
import { PendingContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { HeaderButton } from '@/components/ui/IconButton';
import { SearchBar } from '@/components/ui/SearchBar';
import type { ScreenProps } from '@/config/routes';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { useToday } from '@/hooks/useToday';
import { groupBy } from '@/utils/aggregates';
import { matchesSearch } from '@/utils/text';

import { AssignmentRow } from '../components/AssignmentRow';
import { useAssignments, useAssignmentTerms } from '../hooks/useAssignments';

const SCOPE_OPTIONS = [
  { value: false, label: 'Current and upcoming' },
  { value: true, label: 'Past' },
];

export function AssignmentsScreen({ navigation }: ScreenProps<'Assignments'>): ReactNode {
  const today = useToday();
  const terms = useAssignmentTerms();
  const organization = useOrganization();
  const [hasEnded, setHasEnded] = useState(false);
  const [searchText, setSearchText] = useState('');
  const query = useAssignments({ hasEnded });
  const assignments = query.data ?? [];
  const matches = assignments.filter(({ memberName, facilityName, label }) =>
    matchesSearch(searchText, [memberName, facilityName, label]),
  );
  const startedTitle = hasEnded ? 'Ended' : 'Now';
  const groups = groupBy(matches, ({ startsOn }) => (startsOn > today ? 'Upcoming' : startedTitle)).map(
    ([title, items]) => ({ header: { title, summary: items.length }, items }),
  );
  const addAction = { label: `New ${terms.noun}`, onPress: (): void => navigation.navigate('AssignmentForm', {}) };

  function renderEmptyState(): ReactNode {
    if (!query.data) return <PendingContent query={query} />;
    if (assignments.length > 0) return <NoResults onClear={() => setSearchText('')} />;
    if (hasEnded)
      return <EmptyState icon="time" title={`No past ${terms.noun}s`} message="They move here after their last day." />;
    return (
      <EmptyState
        icon="business"
        title={`No current ${terms.noun}s`}
        message="Place someone at a facility for a range of dates. We check their credentials through the last day."
        action={{ ...addAction, icon: 'add' }}
      />
    );
  }

  return (
    <Screen
      header={
        <Header
          eyebrow={organization.name}
          title={`${terms.title}s`}
          actions={
            organization.type === 'program' && (
              <HeaderButton
                icon="calendar-outline"
                label="Shift schedule"
                onPress={() => navigation.navigate('Scheduler')}
              />
            )
          }
        >
          {assignments.length > 0 && (
            <SearchBar label="Search people and facilities" value={searchText} onChange={setSearchText} />
          )}
        </Header>
      }
    >
      <GroupedList
        hasFloatingButton
        onRefresh={query.refetch}
        header={<ChipGroup options={SCOPE_OPTIONS} selectedValues={[hasEnded]} onPress={setHasEnded} />}
        groups={groups}
        renderRow={(assignment) => (
          <AssignmentRow
            showsMember
            assignment={assignment}
            onPress={() =>
              navigation.navigate('AssignmentDetail', { assignmentId: assignment.id, memberId: assignment.memberId })
            }
          />
        )}
        emptyState={renderEmptyState()}
      />
      {assignments.length > 0 && <FloatingButton {...addAction} />}
    </Screen>
  );
}
