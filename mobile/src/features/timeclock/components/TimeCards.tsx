import type { ReactNode } from 'react';

import type { CorrectionRequest, TimePunch } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { Column, Row } from '@/components/layout/Stack';
import { Card } from '@/components/ui/Card';
import { StatusPill, type StatusPillProps } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { formatMonthAndDay } from '@/utils/dates';
import { formatDuration, formatTimeRange, getLocalDate } from '@/utils/localTime';
import { joinDetails } from '@/utils/text';

import {
  describeOriginalTimes,
  describeOverlongPunch,
  describePunchTimes,
  getPunchPill,
  REQUESTED_PILL,
} from '../punchRules';

const DECLINED_PILL: StatusPillProps = { label: 'Declined', icon: 'close-circle', tone: 'danger' };

export function CardHeading({
  title,
  subtitle,
  pill,
}: {
  title: string;
  subtitle: string;
  pill?: StatusPillProps;
}): ReactNode {
  return (
    <Row gap="sm">
      <Column gap="none" isFlexible>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {subtitle}
        </Text>
      </Column>
      {pill && <StatusPill {...pill} />}
    </Row>
  );
}

export function OverlongBanner({ punch }: { punch: TimePunch }): ReactNode {
  if (!punch.isOverlong || punch.approved) return null;
  return (
    <Banner
      tone={punch.isWithinShift ? 'neutral' : 'danger'}
      icon="flag"
      title="Over 16 hours."
      message={describeOverlongPunch(punch)}
    />
  );
}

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
      <Row canWrap>{children}</Row>
    </Card>
  );
}

/** A correction request that is pending or was declined. */
export function RequestCard({ request, children }: { request: CorrectionRequest; children?: ReactNode }): ReactNode {
  return (
    <Card>
      <CardHeading
        title={joinDetails(
          request.punchId ? 'Correction' : 'Missed punch',
          formatMonthAndDay(getLocalDate(request.inAt)),
        )}
        subtitle={`${formatTimeRange(request.inAt, request.outAt)}\n${formatDuration(request.minuteCount)}`}
        pill={request.state === 'declined' ? DECLINED_PILL : REQUESTED_PILL}
      />
      <Text color="secondaryText">“{request.reason}”</Text>
      {request.decisionNote ? (
        <Banner tone="neutral" icon="chatbubble" title="Admin’s answer:" message={request.decisionNote} />
      ) : null}
      {children}
    </Card>
  );
}
