import type { FeatureRoutes } from '@/config/routes';

import { AccessHistoryScreen } from './screens/AccessHistoryScreen';
import { ChooseSharedCredentialsScreen } from './screens/ChooseSharedCredentialsScreen';
import { MembershipScreen } from './screens/MembershipScreen';
import { MembershipsScreen } from './screens/MembershipsScreen';
import { RequirementsScreen } from './screens/RequirementsScreen';

declare global {
  interface RouteParams {
    Memberships: undefined;
    Membership: { memberId: string };
    /** `suggestedIds` are credentials to preselect for the member to confirm. */
    ChooseSharedCredentials: { memberId: string; suggestedIds?: string[] };
    AccessHistory: { memberId: string };
    Requirements: undefined;
  }
}

export const membershipRoutes: FeatureRoutes = {
  lists: { Memberships: MembershipsScreen, Requirements: RequirementsScreen },
  details: { Membership: MembershipScreen, AccessHistory: AccessHistoryScreen },
  forms: { ChooseSharedCredentials: ChooseSharedCredentialsScreen },
  links: { Memberships: 'memberships', Membership: 'memberships/:memberId', Requirements: 'requirements' },
};
