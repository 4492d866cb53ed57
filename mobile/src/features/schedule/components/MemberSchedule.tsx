import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Member } from '@/api/schema.gen';
import { PendingContent } from '@/components/feedback/LoadedContent';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useHasTimesheets } from '@/features/timeclock/hooks/useTimesheets';
import { useToday } from '@/hooks/useToday';
import { combineLoadables } from '@/utils/loadable';
import { addCalendarDays, DAYS_PER_WEEK } from '@/utils/periods';

import { AssignmentRow } from './AssignmentRow';
import { RowSection } from './RowSection';
import { ShiftRow } from './ShiftRow';
import { useAssignments, useAssignmentTerms } from '../hooks/useAssignments';
import { useShifts } from '../hooks/useShifts';

/** A member's next shifts and their assignments, for the member's detail screen. */
export function MemberSchedule({ member: { id: memberId, name, status } }: { member: Member }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const terms = useAssignmentTerms();
  const hasTimesheets = useHasTimesheets();
  const query = combineLoadables(
    useShifts({ from: today, to: addCalendarDays(today, DAYS_PER_WEEK - 1), memberId }),
    useAssignments({ memberId }),
  );
  if (!query.data)
    return (
      <ScrollBody>
        <PendingContent query={query} />
      </ScrollBody>
    );
  const [shifts, assignments] = query.data;
  const isActive = status === 'active';

  return (
    <ScrollBody onRefresh={query.refetch}>
      <RowSection
        title="Next 7 days"
        action={{ label: 'All shifts', onPress: () => navigation.navigate('WeekShifts', { title: name, memberId }) }}
      >
        {shifts.map((shift) => (
          <ShiftRow
            key={shift.id}
            shift={shift}
            onPress={() => navigation.navigate('ManagedShift', { shiftId: shift.id })}
          />
        ))}
        {shifts.length === 0 && <ListRow icon="cafe" tone="neutral" title="Nothing scheduled" />}
        {isActive && (
          <ListRow icon="add" title="New shift" onPress={() => navigation.navigate('ShiftForm', { memberId })} />
        )}
      </RowSection>
      {(isActive || assignments.length > 0) && (
        <RowSection title={`${terms.title}s`}>
          {assignments.map((assignment) => (
            <AssignmentRow
              key={assignment.id}
              assignment={assignment}
              onPress={() => navigation.navigate('AssignmentDetail', { assignmentId: assignment.id, memberId })}
            />
          ))}
          {isActive && (
            <ListRow
              icon="add"
              title={`New ${terms.noun}`}
              onPress={() => navigation.navigate('AssignmentForm', { memberId })}
            />
          )}
        </RowSection>
      )}
      {hasTimesheets && (
        <RowGroup>
          <ListRow
            icon="stopwatch"
            title="Timesheet"
            subtitle="Hours, corrections and approval"
            onPress={() => navigation.navigate('MemberTimesheet', { memberId })}
          />
        </RowGroup>
      )}
    </ScrollBody>
  );
}
