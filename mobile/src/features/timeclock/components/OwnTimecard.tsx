import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Shift, Timecard, TimePunch } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';

import { PunchCard } from './PunchCard';
import { RequestCard } from './RequestCard';
import { buildCorrectionDraft } from '../correctionForm';

/** A member's punches on one shift, with the ways to ask for a correction. */
export function OwnTimecard({ shift, timecard }: { shift: Shift; timecard: Timecard }): ReactNode {
  const navigation = useNavigation();
  const { punches, requests } = timecard;
  // A request fixes the clock-out time, so one sent while still working would drop the later hours.
  const isStillWorking = shift.attendance === 'clocked_in' || shift.attendance === 'late';

  function openRequestForm(punch?: TimePunch): void {
    navigation.navigate('RequestCorrection', buildCorrectionDraft(shift, timecard, punch));
  }

  return (
    <>
      <SectionHeader title="Your time" />
      {punches.map((punch) => (
        <PunchCard key={punch.id} punch={punch}>
          {punch.outAt !== undefined && (
            <Button
              isFlexible
              isCompact
              variant="secondary"
              label={punch.hasPendingRequest ? 'Replace your request' : 'Request a correction'}
              onPress={() => openRequestForm(punch)}
            />
          )}
        </PunchCard>
      ))}
      {requests.map(
        (request) =>
          request.state !== 'accepted' && <RequestCard key={request.id} request={request} punches={punches} />,
      )}
      {isStillWorking ? (
        <Banner
          tone="neutral"
          icon="information-circle"
          title="Started before you clocked in?"
          message="Request a correction here after you clock out."
        />
      ) : (
        <RowGroup>
          <ListRow
            icon="stopwatch"
            title="Report a missed punch"
            subtitle={
              requests.some(({ state, punchId }) => state === 'pending' && !punchId)
                ? 'Replaces the one that you sent'
                : 'An admin adds the time'
            }
            onPress={() => openRequestForm()}
          />
        </RowGroup>
      )}
    </>
  );
}
