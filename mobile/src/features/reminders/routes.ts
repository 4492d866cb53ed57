import type { FeatureRoutes } from '@/config/routes';

import { ReminderSettingsScreen } from './screens/ReminderSettingsScreen';

declare global {
  interface RouteParams {
    ReminderSettings: undefined;
  }
}

export const reminderRoutes: FeatureRoutes = { details: { ReminderSettings: ReminderSettingsScreen } };
