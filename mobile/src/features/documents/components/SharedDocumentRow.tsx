import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Document } from '@/api/schema.gen';

import { DocumentRow } from './DocumentRow';

interface SharedDocumentRowProps {
  document: Document;
  /** The route under which the caller may read the document. */
  collectionPath: string;
}

/** A document that reaches the user through another record, such as a message. It opens once it has been processed. */
export function SharedDocumentRow({ document, collectionPath }: SharedDocumentRowProps): ReactNode {
  const navigation = useNavigation();
  const openDocument = (): void => navigation.navigate('SharedDocument', { document, collectionPath });
  return (
    <DocumentRow
      document={document}
      collectionPath={collectionPath}
      onPress={document.processingState === 'pending' ? undefined : openDocument}
    />
  );
}
