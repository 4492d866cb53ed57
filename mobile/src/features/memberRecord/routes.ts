import type { Member } from '@/api/schema.gen';
import type { FeatureRoutes } from '@/config/routes';
import { scopeToOrganization } from '@/features/workspace/scopeToOrganization';

import { AssignMilestoneScreen } from './screens/AssignMilestoneScreen';
import { MemberCaseTotalsScreen } from './screens/MemberCaseTotalsScreen';
import { MemberMilestonesScreen } from './screens/MemberMilestonesScreen';
import { MemberResumeScreen } from './screens/MemberResumeScreen';

declare global {
  interface RouteParams {
    MemberResume: { member: Member };
    MemberCaseTotals: { member: Member };
    MemberMilestones: { member: Member };
    AssignMilestone: { memberId: string } | undefined;
  }
}

export const memberRecordRoutes: FeatureRoutes = {
  details: scopeToOrganization({
    MemberResume: MemberResumeScreen,
    MemberCaseTotals: MemberCaseTotalsScreen,
    MemberMilestones: MemberMilestonesScreen,
  }),
  forms: scopeToOrganization({ AssignMilestone: AssignMilestoneScreen }),
};
