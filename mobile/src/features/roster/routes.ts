import type { MemberRole } from '@/api/schema.gen';
import type { FeatureRoutes } from '@/config/routes';
import { scopeToOrganization } from '@/features/workspace/scopeToOrganization';

import type { RosterFilter } from './rosterRules';
import { AssignChecklistScreen } from './screens/AssignChecklistScreen';
import { InviteMembersScreen } from './screens/InviteMembersScreen';
import { MemberDetailScreen } from './screens/MemberDetailScreen';
import { MemberPacketsScreen } from './screens/MemberPacketsScreen';
import { type PeopleGroup, PeopleScreen } from './screens/PeopleScreen';
import { ReviewQueueScreen } from './screens/ReviewQueueScreen';
import { RosterScreen } from './screens/RosterScreen';
import { SharedCredentialScreen } from './screens/SharedCredentialScreen';

declare global {
  interface RouteParams {
    Roster: (Pick<RosterFilter, 'complianceState' | 'facilityId'> & { organizationId?: string }) | undefined;
    People: { group: PeopleGroup };
    MemberPackets: undefined;
    MemberDetail: { memberId: string; organizationId?: string };
    SharedCredential: { memberId: string; credentialId: string };
    ReviewQueue: undefined;
    InviteMembers: { role?: MemberRole; planId?: string } | undefined;
    /** `sourceId` preselects a facility or a requirement set. */
    AssignChecklist: { memberId: string; sourceId?: string } | undefined;
  }
}

export const rosterRoutes: FeatureRoutes = {
  lists: scopeToOrganization({ Roster: RosterScreen, People: PeopleScreen, MemberPackets: MemberPacketsScreen }),
  details: scopeToOrganization({
    MemberDetail: MemberDetailScreen,
    SharedCredential: SharedCredentialScreen,
    ReviewQueue: ReviewQueueScreen,
  }),
  forms: scopeToOrganization({ InviteMembers: InviteMembersScreen, AssignChecklist: AssignChecklistScreen }),
  links: {
    Roster: 'organizations/:organizationId/roster',
    MemberDetail: 'organizations/:organizationId/members/:memberId',
  },
};
