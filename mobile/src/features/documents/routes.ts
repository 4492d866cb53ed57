import type { FeatureRoutes } from '@/config/routes';

import { DocumentFormScreen } from './screens/DocumentFormScreen';
import { DocumentPreviewScreen } from './screens/DocumentPreviewScreen';
import { DocumentsScreen } from './screens/DocumentsScreen';

declare global {
  interface RouteParams {
    Documents: undefined;
    DocumentPreview: { documentId: string };
    DocumentForm: { documentId: string };
  }
}

export const documentRoutes: FeatureRoutes = {
  lists: { Documents: DocumentsScreen },
  details: { DocumentPreview: DocumentPreviewScreen },
  forms: { DocumentForm: DocumentFormScreen },
};
