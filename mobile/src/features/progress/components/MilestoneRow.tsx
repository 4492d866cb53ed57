import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Milestone } from '@/api/schema.gen';
import { Column, Row } from '@/components/layout/Stack';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SyncStatus } from '@/components/ui/SyncStatus';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/contexts/RuntimeContext';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { useSaveRecord } from '@/sync/useSaveRecord';

import { milestoneResource } from '../hooks/useMilestones';
import { describeMilestone, isOverdue } from '../milestoneRules';
import { OverduePill } from './OverduePill';

/** The checkbox marks the milestone as done today. The rest of the row opens it. */
export function MilestoneRow({ milestone }: { milestone: Milestone }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { haptics } = useServices();
  const saveRecord = useSaveRecord(milestoneResource);
  const { id, title, dueOn, updatedAt } = milestone;
  const isDone = milestone.doneOn !== undefined;
  const toggleDone = useAction(() => {
    haptics.playTap();
    return saveRecord({ id, values: { title, dueOn, doneOn: isDone ? undefined : today }, baseUpdatedAt: updatedAt });
  });

  return (
    <Row gap="sm">
      <Touchable
        role="checkbox"
        aria-label={title}
        aria-checked={isDone}
        onPress={toggleDone.run}
        style={{ alignItems: 'center' }}
      >
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          color={isDone ? 'success' : 'inputBorder'}
          size={30}
        />
      </Touchable>
      <Column isFlexible>
        <ListRow
          title={title}
          subtitle={describeMilestone(milestone, today)}
          trailing={isOverdue(milestone, today) ? <OverduePill /> : undefined}
          onPress={() => navigation.navigate('MilestoneForm', { milestoneId: id })}
        >
          {milestone.assignedBy ? (
            <Text variant="caption" color="primary" numberOfLines={1}>{`From ${milestone.assignedBy}`}</Text>
          ) : null}
          <SyncStatus recordId={id} />
        </ListRow>
      </Column>
    </Row>
  );
}
