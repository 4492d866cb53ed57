import type { ReactNode } from 'react';

import type { TimePunch } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { Row } from '@/components/layout/Stack';
import { Card } from '@/components/ui/Card';
import { formatDuration } from '@/utils/localTime';

import { CardHeading } from './CardHeading';
import { describeOriginalTimes, describePunchTimes, getPunchPill } from '../punchRules';

/** `children` are the punch's Buttons. */
export function PunchCard({ punch, children }: { punch: TimePunch; children: ReactNode }): ReactNode {
  return (
    <Card>
      <CardHeading
        title={describePunchTimes(punch)}
        subtitle={punch.outAt ? formatDuration(punch.minuteCount) : 'Not clocked out yet'}
        pill={getPunchPill(punch)}
      />
      <OverlongBanner punch={punch} />
      {punch.correctionReason ? (
        <Banner
          tone="neutral"
          icon="create"
          title={`${describeOriginalTimes(punch)}.`}
          message={punch.correctionReason}
        />
      ) : null}
      {children ? <Row canWrap>{children}</Row> : null}
    </Card>
  );
}

export function OverlongBanner({ punch: { isOverlong, approved, isWithinShift } }: { punch: TimePunch }): ReactNode {
  if (!isOverlong || approved) return null;
  return (
    <Banner
      tone={isWithinShift ? 'neutral' : 'danger'}
      icon="flag"
      title="Over 16 hours."
      message={
        isWithinShift
          ? 'It’s inside the scheduled shift.'
          : 'It runs outside the scheduled shift, so it needs a closer look.'
      }
    />
  );
}
