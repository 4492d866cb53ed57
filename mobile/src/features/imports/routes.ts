import type { FeatureRoutes } from '@/config/routes';

import type { ImportTarget } from './importRules';
import { CertificateDraftsScreen } from './screens/CertificateDraftsScreen';
import { CredentialOffersScreen } from './screens/CredentialOffersScreen';
import { ImportColumnsScreen } from './screens/ImportColumnsScreen';
import { ImportFileScreen } from './screens/ImportFileScreen';
import { ImportPreviewScreen } from './screens/ImportPreviewScreen';
import { ImportScreen } from './screens/ImportScreen';

declare global {
  interface RouteParams {
    Import: undefined;
    ImportFile: ImportTarget;
    ImportPreview: { importId: string };
    ImportColumns: { importId: string };
    CertificateDrafts: { documentIds: string[] } | undefined;
    CredentialOffers: { memberId: string };
  }
}

export const importRoutes: FeatureRoutes = {
  lists: { Import: ImportScreen },
  details: {
    ImportFile: ImportFileScreen,
    ImportPreview: ImportPreviewScreen,
    CertificateDrafts: CertificateDraftsScreen,
    CredentialOffers: CredentialOffersScreen,
  },
  forms: { ImportColumns: ImportColumnsScreen },
};
