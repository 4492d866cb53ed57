import type { FeatureRoutes } from '@/config/routes';
import { scopeToOrganization } from '@/features/workspace/scopeToOrganization';

import { DashboardScreen } from './screens/DashboardScreen';

declare global {
  interface RouteParams {
    Dashboard: undefined;
  }
}

export const dashboardRoutes: FeatureRoutes = { lists: scopeToOrganization({ Dashboard: DashboardScreen }) };
