import type { FeatureRoutes } from '@/config/routes';
import { scopeToOrganization } from '@/features/workspace/scopeToOrganization';

import { ActivityScreen } from './screens/ActivityScreen';
import { ExpirationsScreen } from './screens/ExpirationsScreen';
import { ReportsScreen } from './screens/ReportsScreen';

declare global {
  interface RouteParams {
    Reports: undefined;
    Activity: undefined;
    Expirations: { organizationId?: string } | undefined;
  }
}

export const reportRoutes: FeatureRoutes = {
  lists: scopeToOrganization({ Reports: ReportsScreen, Activity: ActivityScreen, Expirations: ExpirationsScreen }),
  links: { Expirations: 'organizations/:organizationId/expirations' },
};
