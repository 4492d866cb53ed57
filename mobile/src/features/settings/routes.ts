import type { FeatureRoutes } from '@/config/routes';

import { ChangeEmailScreen } from './screens/ChangeEmailScreen';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { ConfirmEmailScreen } from './screens/ConfirmEmailScreen';
import { DataExportScreen } from './screens/DataExportScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { DevicesScreen } from './screens/DevicesScreen';
import { SettingsScreen } from './screens/SettingsScreen';

declare global {
  interface RouteParams {
    Settings: undefined;
    ChangeEmail: undefined;
    ConfirmEmail: { newEmail: string; challengeId: string };
    ChangePassword: undefined;
    Devices: undefined;
    DataExport: undefined;
    DeleteAccount: undefined;
  }
}

export const settingsRoutes: FeatureRoutes = {
  lists: { Settings: SettingsScreen },
  details: {
    ChangeEmail: ChangeEmailScreen,
    ConfirmEmail: ConfirmEmailScreen,
    ChangePassword: ChangePasswordScreen,
    Devices: DevicesScreen,
    DataExport: DataExportScreen,
    DeleteAccount: DeleteAccountScreen,
  },
  links: { Settings: 'settings' },
};
