import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PendingContent } from '@/components/feedback/LoadedContent';
import { RowGroup } from '@/components/ui/Card';
import { selectByIds } from '@/utils/collections';

import { DocumentRow } from './DocumentRow';
import { useDocuments } from '../hooks/useDocuments';

/** The user's documents with the given ids. Each opens its preview. */
export function AttachmentList({ documentIds }: { documentIds: string[] }): ReactNode {
  const navigation = useNavigation();
  const documents = useDocuments();
  if (documentIds.length === 0) return null;
  if (!documents.data) return <PendingContent query={documents} />;
  return (
    <RowGroup>
      {selectByIds(documents.data, documentIds).map((document) => (
        <DocumentRow
          key={document.id}
          document={document}
          onPress={() => navigation.navigate('DocumentPreview', { documentId: document.id })}
        />
      ))}
    </RowGroup>
  );
}
