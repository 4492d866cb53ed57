import type { FeatureRoutes } from '@/config/routes';

import { InboxScreen } from './screens/InboxScreen';

declare global {
  interface RouteParams {
    Inbox: undefined;
  }
}

export const inboxRoutes: FeatureRoutes = { lists: { Inbox: InboxScreen }, links: { Inbox: 'inbox' } };
