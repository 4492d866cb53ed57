import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Shift, Timecard, TimePunch } from '@/api/schema.gen';
import { useToast } from '@/components/feedback/ToastProvider';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAction } from '@/hooks/useAction';

import { PunchCard } from './PunchCard';
import { RequestReview } from './RequestReview';
import { buildCorrectionDraft } from '../correctionForm';
import { useApprovePunch } from '../hooks/useTimesheets';

/** The punches and pending requests of one shift, with an admin's actions. */
export function ManagedTimecard({ shift, timecard }: { shift: Shift; timecard: Timecard }): ReactNode {
  const navigation = useNavigation();

  function openCorrectionForm(punch?: TimePunch): void {
    navigation.navigate('CorrectPunch', buildCorrectionDraft(shift, timecard, punch));
  }

  return (
    <>
      <SectionHeader title="Recorded time" />
      {timecard.requests.map(
        (request) =>
          request.state === 'pending' && (
            <RequestReview key={request.id} request={request} punches={timecard.punches} />
          ),
      )}
      {timecard.punches.map((punch) => (
        <PunchCard key={punch.id} punch={punch}>
          <Button isFlexible isCompact variant="secondary" label="Correct" onPress={() => openCorrectionForm(punch)} />
          {punch.outAt !== undefined && !punch.approved && !punch.hasPendingRequest && <ApproveButton punch={punch} />}
        </PunchCard>
      ))}
      <RowGroup>
        <ListRow
          icon="stopwatch"
          title="Add a missed punch"
          subtitle="For work done off the clock"
          onPress={() => openCorrectionForm()}
        />
      </RowGroup>
    </>
  );
}

function ApproveButton({ punch }: { punch: TimePunch }): ReactNode {
  const approvePunch = useApprovePunch(punch);
  const showToast = useToast();
  const approval = useAction(async () => {
    await approvePunch();
    showToast('Punch approved');
  });
  return <Button isFlexible isCompact label="Approve" isLoading={approval.isRunning} onPress={approval.run} />;
}
