import type { FeatureRoutes } from '@/config/routes';

import { AppLockScreen } from './screens/AppLockScreen';

declare global {
  interface RouteParams {
    AppLock: undefined;
  }
}

export const appLockRoutes: FeatureRoutes = { details: { AppLock: AppLockScreen } };
