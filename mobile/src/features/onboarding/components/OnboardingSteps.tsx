import { Fragment, type ReactNode } from 'react';

import type { BlockedOnboardingStep, OnboardingDetail, RequirementStatus } from '@/api/schema.gen';
import { Card, RowGroup } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RequestRow } from '@/features/requests/components/RequestRow';
import { spacing } from '@/theme/metrics';

import { OnboardingProgress } from './OnboardingProgress';
import { StageTimeline } from './StageTimeline';
import { getItemGroup, getRequestGroup, STEP_GROUPS } from '../onboardingRules';

interface OnboardingStepsProps {
  detail: OnboardingDetail;
  /** The checklist's items as the user's side sees them. */
  items: RequirementStatus[];
  renderItem: (item: RequirementStatus) => ReactNode;
  renderBlockedStep: (step: BlockedOnboardingStep) => ReactNode;
  notice?: ReactNode;
}

/** The stage and one checklist of credentials and forms, grouped by whose turn it is. */
export function OnboardingSteps({
  detail: { onboarding, requests, blockedSteps },
  items,
  renderItem,
  renderBlockedStep,
  notice,
}: OnboardingStepsProps): ReactNode {
  const steps = [
    ...items.map((item) => ({ id: item.itemId, group: getItemGroup(item), row: renderItem(item) })),
    ...requests.map((request) => ({
      id: request.id,
      group: getRequestGroup(request),
      row: <RequestRow request={request} />,
    })),
    ...blockedSteps.map((step) => ({ id: step.id, group: 'On hold' as const, row: renderBlockedStep(step) })),
  ];
  return (
    <>
      <Card style={{ gap: spacing.sm }}>
        <StageTimeline stage={onboarding.stage} />
        <OnboardingProgress onboarding={onboarding} />
      </Card>
      {notice}
      {STEP_GROUPS.map((title) => {
        const groupSteps = steps.filter(({ group }) => group === title);
        return (
          <Fragment key={title}>
            {groupSteps.length > 0 && <SectionHeader title={title} summary={groupSteps.length} />}
            <RowGroup>
              {groupSteps.map(({ id, row }) => (
                <Fragment key={id}>{row}</Fragment>
              ))}
            </RowGroup>
          </Fragment>
        );
      })}
    </>
  );
}
