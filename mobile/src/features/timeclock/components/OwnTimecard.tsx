import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Shift, Timecard, TimePunch } from '@/api/schema.gen';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';

import { PunchCard, RequestCard } from './TimeCards';
import { buildCorrectionValues } from '../punchRules';

/** A member's punches on one shift, with the ways to ask for a correction. */
export function OwnTimecard({ shift, timecard }: { shift: Shift; timecard: Timecard }): ReactNode {
  const navigation = useNavigation();

  function openRequestForm(punch?: TimePunch): void {
    navigation.navigate('RequestCorrection', { shiftId: shift.id, initialValues: buildCorrectionValues(shift, punch) });
  }

  return (
    <>
      <SectionHeader title="Your time" />
      {timecard.punches.map((punch) => (
        <PunchCard key={punch.id} punch={punch}>
          <Button
            isFlexible
            isCompact
            variant="secondary"
            label="Request a correction"
            onPress={() => openRequestForm(punch)}
          />
        </PunchCard>
      ))}
      {timecard.requests.map(
        (request) => request.state !== 'accepted' && <RequestCard key={request.id} request={request} />,
      )}
      <RowGroup>
        <ListRow
          icon="stopwatch"
          title="Report a missed punch"
          subtitle="An admin adds the time"
          onPress={openRequestForm}
        />
      </RowGroup>
    </>
  );
}
