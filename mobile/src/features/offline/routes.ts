import type { FeatureRoutes } from '@/config/routes';

import { SyncScreen } from './screens/SyncScreen';

declare global {
  interface RouteParams {
    Sync: undefined;
  }
}

export const offlineRoutes: FeatureRoutes = { details: { Sync: SyncScreen } };
