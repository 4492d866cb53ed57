import type { FeatureRoutes } from '@/config/routes';
import { scopeToOrganization } from '@/features/workspace/scopeToOrganization';

import { MemberOnboardingScreen } from './screens/MemberOnboardingScreen';
import { OnboardingScreen } from './screens/OnboardingScreen';
import { PipelineScreen } from './screens/PipelineScreen';
import { PlanFormScreen } from './screens/PlanFormScreen';
import { PlansScreen } from './screens/PlansScreen';
import { StartOnboardingScreen } from './screens/StartOnboardingScreen';

declare global {
  interface RouteParams {
    Onboarding: { onboardingId: string };
    MemberOnboarding: { onboardingId: string };
    OnboardingPipeline: undefined;
    OnboardingPlans: undefined;
    OnboardingPlanForm: { planId: string } | undefined;
    StartOnboarding: { memberIds?: string[]; planId?: string } | undefined;
  }
}

export const onboardingRoutes: FeatureRoutes = {
  lists: scopeToOrganization({ OnboardingPipeline: PipelineScreen, OnboardingPlans: PlansScreen }),
  details: { Onboarding: OnboardingScreen, ...scopeToOrganization({ MemberOnboarding: MemberOnboardingScreen }) },
  forms: scopeToOrganization({ OnboardingPlanForm: PlanFormScreen, StartOnboarding: StartOnboardingScreen }),
  links: {
    Onboarding: 'onboardings/:onboardingId',
    MemberOnboarding: 'organizations/:organizationId/onboardings/:onboardingId',
  },
};
