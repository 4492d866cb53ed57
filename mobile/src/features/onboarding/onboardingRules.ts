import type { MemberRequest, Onboarding, OnboardingPlan, OnboardingStage, RequirementStatus } from '@/api/schema.gen';
import type { Option } from '@/components/form/OptionSheet';
import type { StatusPillProps } from '@/components/ui/StatusPill';
import type { CalendarDate } from '@/utils/dates';
import { formatCount, joinDetails } from '@/utils/text';

/** In the order that a member passes through them. */
export const STAGE_PILLS: Record<OnboardingStage, StatusPillProps> = {
  invited: { label: 'Invited', icon: 'mail', tone: 'neutral' },
  in_progress: { label: 'In progress', icon: 'hourglass', tone: 'primary' },
  in_review: { label: 'In review', icon: 'eye', tone: 'warning' },
  complete: { label: 'Complete', icon: 'checkmark-circle', tone: 'success' },
};

/** The stage that waits on admins comes first. */
const PIPELINE_ORDER: OnboardingStage[] = ['in_review', 'in_progress', 'invited', 'complete'];

export function describeProgress({
  stepCount,
  completedStepCount,
  submittedStepCount,
  blockedStepCount,
}: Onboarding): string {
  return joinDetails(
    `${completedStepCount} of ${stepCount} done`,
    submittedStepCount > 0 && `${submittedStepCount} in review`,
    blockedStepCount > 0 && `${blockedStepCount} on hold`,
  );
}

/** A member who waits only for reviews is not late. */
export function isOverdue({ stage, dueOn }: Onboarding, today: CalendarDate): boolean {
  return (stage === 'invited' || stage === 'in_progress') && dueOn !== undefined && dueOn < today;
}

/** Leaves out the stages that no one is in. */
export function groupByStage(onboardings: Onboarding[]): { stage: OnboardingStage; items: Onboarding[] }[] {
  return PIPELINE_ORDER.map((stage) => ({
    stage,
    items: onboardings.filter((onboarding) => onboarding.stage === stage),
  })).filter(({ items }) => items.length > 0);
}

export function describePlan({ requirementSetId, templateIds }: OnboardingPlan): string {
  return (
    joinDetails(
      requirementSetId && 'Credential checklist',
      templateIds.length > 0 && formatCount(templateIds.length, 'form'),
    ) || 'Empty'
  );
}

export function toPlanOption(plan: OnboardingPlan): Option {
  return { value: plan.id, label: plan.name, description: describePlan(plan) };
}

export const STEP_GROUPS = ['To do', 'On hold', 'Waiting for review', 'Done'] as const;

type StepGroup = (typeof STEP_GROUPS)[number];

export function getItemGroup({ isMet, state }: RequirementStatus): StepGroup {
  if (isMet) return 'Done';
  return state === 'submitted' ? 'Waiting for review' : 'To do';
}

export function getRequestGroup({ state }: MemberRequest): StepGroup {
  return state === 'open' ? 'To do' : 'Done';
}
