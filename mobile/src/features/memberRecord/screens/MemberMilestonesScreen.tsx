import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { ListRow } from '@/components/ui/ListRow';
import type { ScreenProps } from '@/config/routes';
import { OverduePill } from '@/features/progress/components/OverduePill';
import { describeMilestone, groupMilestones, isOverdue } from '@/features/progress/milestoneRules';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { useToday } from '@/hooks/useToday';

import { useMemberMilestones } from '../hooks/useMemberRecord';

export function MemberMilestonesScreen({ navigation, route }: ScreenProps<'MemberMilestones'>): ReactNode {
  const { member } = route.params;
  const query = useMemberMilestones(member);
  const today = useToday();
  const isProgram = useOrganization().type === 'program';

  return (
    <Screen header={<Header eyebrow={member.name} title="Milestones" />}>
      <LoadedContent query={query}>
        {(milestones) => (
          <GroupedList
            hasFloatingButton={isProgram}
            onRefresh={query.refetch}
            groups={groupMilestones(milestones)}
            renderRow={(milestone) => (
              <ListRow
                icon={milestone.doneOn ? 'checkmark-circle' : 'flag'}
                tone={milestone.doneOn ? 'success' : 'primary'}
                title={milestone.title}
                subtitle={describeMilestone(milestone, today)}
                trailing={isOverdue(milestone, today) && <OverduePill />}
              />
            )}
            emptyState={
              <EmptyState
                icon="flag"
                title="No milestones yet"
                message={`They appear here when ${member.name} adds one or a program assigns one.`}
              />
            }
          />
        )}
      </LoadedContent>
      {isProgram && query.data && (
        <FloatingButton
          label="Assign a milestone"
          onPress={() => navigation.navigate('AssignMilestone', { memberId: member.id })}
        />
      )}
    </Screen>
  );
}
