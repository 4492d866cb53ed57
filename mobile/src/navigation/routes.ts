import type { FeatureRoutes, ScreenMap } from '@/config/routes';
import { accountRoutes } from '@/features/account/routes';
import { documentRoutes } from '@/features/documents/routes';
import { moreRoutes } from '@/features/more/routes';
import { packetRoutes } from '@/features/packets/routes';
import { walletRoutes } from '@/features/wallet/routes';

const featureRoutes: FeatureRoutes[] = [accountRoutes, documentRoutes, moreRoutes, packetRoutes, walletRoutes];

export function collectScreens(kind: keyof FeatureRoutes): ScreenMap {
  return featureRoutes.reduce<ScreenMap>((screens, routes) => ({ ...screens, ...routes[kind] }), {});
}
