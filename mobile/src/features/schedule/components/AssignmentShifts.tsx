import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { FacilityAssignment } from '@/api/schema.gen';
import { PendingContent } from '@/components/feedback/LoadedContent';
import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/hooks/useToday';
import { formatDay } from '@/utils/localTime';

import { RowSection } from './RowSection';
import { ShiftRow } from './ShiftRow';
import { useShifts } from '../hooks/useShifts';
import { describeShiftTotal } from '../shiftRules';

const MAX_SHOWN_COUNT = 3;

/** The member's next shifts at the assignment's facility within its dates, or else their last ones. */
export function AssignmentShifts({ assignment }: { assignment: FacilityAssignment }): ReactNode {
  const { memberId, memberName, facilityId, startsOn, endsOn } = assignment;
  const navigation = useNavigation();
  const today = useToday();
  const query = useShifts({ from: startsOn, to: endsOn, memberId, facilityId });
  if (!query.data) return <PendingContent query={query} />;

  const remaining = query.data.filter(({ state }) => state !== 'done');
  const shown = remaining.length > 0 ? remaining.slice(0, MAX_SHOWN_COUNT) : query.data.slice(-MAX_SHOWN_COUNT);
  const [firstShown] = shown;
  if (!firstShown) {
    return (
      <RowSection title="Shifts">
        <ListRow icon="cafe" tone="neutral" title="Nothing scheduled" />
        {endsOn >= today && (
          <ListRow
            icon="add"
            title="Create weekly shifts"
            onPress={() => navigation.navigate('AssignmentForm', { assignment, generatesShifts: true })}
          />
        )}
      </RowSection>
    );
  }
  return (
    <RowSection
      title={describeShiftTotal(query.data)}
      action={{
        label: 'See all',
        onPress: () =>
          navigation.navigate('WeekShifts', { title: memberName, memberId, facilityId, date: firstShown.date }),
      }}
    >
      {shown.map((shift) => (
        <ShiftRow
          key={shift.id}
          shift={shift}
          title={formatDay(shift.date)}
          onPress={() => navigation.navigate('ManagedShift', { shiftId: shift.id })}
        />
      ))}
    </RowSection>
  );
}
