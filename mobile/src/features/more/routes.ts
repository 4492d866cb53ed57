import type { FeatureRoutes } from '@/config/routes';

import { MoreScreen } from './screens/MoreScreen';

declare global {
  interface RouteParams {
    More: undefined;
  }
}

export const moreRoutes: FeatureRoutes = { lists: { More: MoreScreen } };
