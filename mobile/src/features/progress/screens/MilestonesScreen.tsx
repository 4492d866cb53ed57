import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { FloatingButton } from '@/components/ui/FloatingButton';
import type { ScreenProps } from '@/config/routes';

import { MilestoneRow } from '../components/MilestoneRow';
import { useMilestones } from '../hooks/useMilestones';
import { groupMilestones } from '../milestoneRules';

export function MilestonesScreen({ navigation }: ScreenProps<'Milestones'>): ReactNode {
  const query = useMilestones();
  const addMilestone = (): void => navigation.navigate('MilestoneForm');
  return (
    <Screen header={<Header title="Milestones" />}>
      <LoadedContent query={query}>
        {(milestones) => (
          <>
            <GroupedList
              hasFloatingButton
              onRefresh={query.refetch}
              groups={groupMilestones(milestones)}
              renderRow={(milestone) => <MilestoneRow milestone={milestone} />}
              emptyState={
                <EmptyState
                  icon="flag"
                  title="No milestones yet"
                  message="Add exams, rotations and project deadlines, and check them off as you go."
                  action={{ label: 'Add a milestone', icon: 'add', onPress: addMilestone }}
                />
              }
            />
            {milestones.length > 0 && <FloatingButton label="Add a milestone" onPress={addMilestone} />}
          </>
        )}
      </LoadedContent>
    </Screen>
  );
}
