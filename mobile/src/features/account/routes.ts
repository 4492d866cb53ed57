import type { FeatureRoutes } from '@/config/routes';

import { ProfileScreen } from './screens/ProfileScreen';

declare global {
  interface RouteParams {
    ProfileSetup: undefined;
    Profile: undefined;
  }
}

export const accountRoutes: FeatureRoutes = { forms: { Profile: ProfileScreen } };
