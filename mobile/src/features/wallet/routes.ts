import type { FeatureRoutes } from '@/config/routes';

import type { CredentialPrefill } from './credentialForm';
import { CredentialDetailScreen } from './screens/CredentialDetailScreen';
import { AddCredentialScreen, EditCredentialScreen, RenewCredentialScreen } from './screens/CredentialFormScreens';
import { EarlierVersionsScreen } from './screens/EarlierVersionsScreen';
import { WalletScreen } from './screens/WalletScreen';

declare global {
  interface RouteParams {
    Wallet: undefined;
    CredentialDetail: { credentialId: string };
    EarlierVersions: { credentialId: string };
    /** A caller that needs to find the new credential afterwards chooses its id. */
    AddCredential: { prefill?: CredentialPrefill; credentialId?: string; isSuggested?: boolean } | undefined;
    EditCredential: { credentialId: string };
    RenewCredential: { credentialId: string };
  }
}

export const walletRoutes: FeatureRoutes = {
  lists: { Wallet: WalletScreen },
  details: { CredentialDetail: CredentialDetailScreen, EarlierVersions: EarlierVersionsScreen },
  forms: {
    AddCredential: AddCredentialScreen,
    EditCredential: EditCredentialScreen,
    RenewCredential: RenewCredentialScreen,
  },
  links: { CredentialDetail: 'credentials/:credentialId' },
};
