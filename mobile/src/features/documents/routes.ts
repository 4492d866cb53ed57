import type { Document } from '@/api/schema.gen';
import type { FeatureRoutes } from '@/config/routes';

import { DocumentFormScreen } from './screens/DocumentFormScreen';
import { DocumentPreviewScreen } from './screens/DocumentPreviewScreen';
import { DocumentsScreen } from './screens/DocumentsScreen';
import { SharedDocumentScreen } from './screens/SharedDocumentScreen';

declare global {
  interface RouteParams {
    Documents: undefined;
    DocumentPreview: { documentId: string };
    DocumentForm: { documentId: string };
    SharedDocument: { document: Document; collectionPath: string };
  }
}

export const documentRoutes: FeatureRoutes = {
  lists: { Documents: DocumentsScreen },
  details: { DocumentPreview: DocumentPreviewScreen, SharedDocument: SharedDocumentScreen },
  forms: { DocumentForm: DocumentFormScreen },
};
