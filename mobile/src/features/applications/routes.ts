import type { FeatureRoutes } from '@/config/routes';

import { ApplicationFormScreen } from './screens/ApplicationFormScreen';
import { ApplicationsScreen } from './screens/ApplicationsScreen';

declare global {
  interface RouteParams {
    Applications: undefined;
    ApplicationForm: { documentId: string };
  }
}

export const applicationRoutes: FeatureRoutes = {
  lists: { Applications: ApplicationsScreen },
  forms: { ApplicationForm: ApplicationFormScreen },
};
