import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Milestone } from '@/api/schema.gen';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useToday } from '@/hooks/useToday';

import { sortByDueDate } from '../milestoneRules';
import { MilestoneRow } from './MilestoneRow';

const SHOWN_MILESTONE_COUNT = 3;

export function UpcomingMilestones({ milestones }: { milestones: Milestone[] }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const upcoming = sortByDueDate(milestones.filter(({ doneOn }) => !doneOn)).slice(0, SHOWN_MILESTONE_COUNT);
  // A milestone that was just checked stays in view, so that a wrong tap can be undone.
  const shownMilestones = sortByDueDate([...upcoming, ...milestones.filter(({ doneOn }) => doneOn === today)]);
  const listAction = {
    label: 'See all',
    accessibilityLabel: 'See all milestones',
    onPress: () => navigation.navigate('Milestones'),
  };

  return (
    <>
      <SectionHeader title="Next milestones" action={milestones.length > 0 ? listAction : undefined} />
      <RowGroup>
        {shownMilestones.map((milestone) => (
          <MilestoneRow key={milestone.id} milestone={milestone} />
        ))}
        <ListRow
          icon="add"
          title="Add a milestone"
          subtitle={milestones.length === 0 ? 'Exams, rotations and project deadlines' : undefined}
          onPress={() => navigation.navigate('MilestoneForm')}
        />
      </RowGroup>
    </>
  );
}
