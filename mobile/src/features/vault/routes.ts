import type { FeatureRoutes } from '@/config/routes';
import { scopeToOrganization } from '@/features/workspace/scopeToOrganization';

import { VaultFileScreen } from './screens/VaultFileScreen';
import { VaultScreen } from './screens/VaultScreen';

declare global {
  interface RouteParams {
    Vault: undefined;
    VaultFile: { fileId: string };
  }
}

export const vaultRoutes: FeatureRoutes = {
  lists: scopeToOrganization({ Vault: VaultScreen }),
  details: scopeToOrganization({ VaultFile: VaultFileScreen }),
};
