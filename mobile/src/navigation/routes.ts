import type { FeatureRoutes, LinkMap, ScreenMap } from '@/config/routes';
import { accountRoutes } from '@/features/account/routes';
import { documentRoutes } from '@/features/documents/routes';
import { moreRoutes } from '@/features/more/routes';
import { offlineRoutes } from '@/features/offline/routes';
import { packetRoutes } from '@/features/packets/routes';
import { walletRoutes } from '@/features/wallet/routes';

const featureRoutes: FeatureRoutes[] = [
  accountRoutes,
  documentRoutes,
  moreRoutes,
  offlineRoutes,
  packetRoutes,
  walletRoutes,
];

export const featureLinks = featureRoutes.reduce<LinkMap>((links, routes) => ({ ...links, ...routes.links }), {});

export function collectScreens(kind: 'lists' | 'details' | 'forms'): ScreenMap {
  return featureRoutes.reduce<ScreenMap>((screens, routes) => ({ ...screens, ...routes[kind] }), {});
}
