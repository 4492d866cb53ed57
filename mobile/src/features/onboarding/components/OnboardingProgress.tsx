import type { ReactNode } from 'react';

import type { Onboarding } from '@/api/schema.gen';
import { Column, Row } from '@/components/layout/Stack';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { OVERDUE_PILL } from '@/features/requests/requestRules';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/metrics';
import { formatMonthAndDay } from '@/utils/dates';

import { describeProgress, isOverdue } from '../onboardingRules';

export function OnboardingProgress({ onboarding }: { onboarding: Onboarding }): ReactNode {
  const { stage, stepCount, completedStepCount, dueOn } = onboarding;
  const isLate = isOverdue(onboarding, useToday());
  const isComplete = stage === 'complete';
  return (
    <Column style={{ gap: 6, paddingTop: spacing.sm }}>
      <ProgressBar
        label="Onboarding progress"
        fraction={isComplete ? 1 : completedStepCount / Math.max(stepCount, 1)}
        color={isComplete ? 'success' : 'primary'}
      />
      <Row gap="xs" canWrap style={{ justifyContent: 'space-between' }}>
        <Text variant="chip" color="secondaryText">
          {describeProgress(onboarding)}
        </Text>
        {isLate && <StatusPill {...OVERDUE_PILL} />}
        {dueOn !== undefined && !isLate && !isComplete && (
          <Text variant="chip" color="secondaryText">{`Due ${formatMonthAndDay(dueOn)}`}</Text>
        )}
      </Row>
    </Column>
  );
}
