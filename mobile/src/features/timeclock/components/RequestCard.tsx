import type { ReactNode } from 'react';

import type { CorrectionRequest, TimePunch } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { Card, RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import type { StatusPillProps } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { formatDay, formatDuration, formatTimeRange, getLocalDate } from '@/utils/localTime';

import { CardHeading } from './CardHeading';
import { describePunchTimes, REQUESTED_PILL } from '../punchRules';

const DECLINED_PILL: StatusPillProps = { label: 'Declined', icon: 'close-circle', tone: 'danger' };

export interface RequestCardProps {
  request: CorrectionRequest;
  /** Includes the punch that the request would change, if it names one. */
  punches: TimePunch[];
  children?: ReactNode;
}

/** A correction request that is pending or was declined. */
export function RequestCard({ request, punches, children }: RequestCardProps): ReactNode {
  const punch = punches.find(({ id }) => id === request.punchId);
  return (
    <Card>
      <CardHeading
        title={request.punchId ? 'Correction' : 'Missed punch'}
        subtitle={formatDay(getLocalDate(request.inAt))}
        pill={request.state === 'declined' ? DECLINED_PILL : REQUESTED_PILL}
      />
      <RowGroup isInset>
        {punch && <DetailRow label="Recorded" value={describePunchTimes(punch)} />}
        <DetailRow label="Asked for" value={formatTimeRange(request.inAt, request.outAt, request)} />
        <DetailRow label="Length" value={formatDuration(request.minuteCount)} />
      </RowGroup>
      <Text color="secondaryText">“{request.reason}”</Text>
      {request.decisionNote ? (
        <Banner tone="neutral" icon="chatbubble" title="Admin’s answer:" message={request.decisionNote} />
      ) : null}
      {children}
    </Card>
  );
}
