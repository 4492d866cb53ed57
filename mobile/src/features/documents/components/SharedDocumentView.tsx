import type { ReactNode } from 'react';

import { Footer } from '@/components/layout/Footer';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';

import { DocumentPages } from './DocumentPages';
import { useSharedDownload } from '../hooks/useSharedDownload';

const UNUSABLE_MESSAGE = 'This file can’t be shown. Ask whoever added it for another copy.';

/** The pages of a document that the user does not own, above a Download button. */
export function SharedDocumentView({ document, collectionPath }: RouteParams['SharedDocument']): ReactNode {
  const documentPath = `${collectionPath}/${document.id}`;
  const download = useAction(useSharedDownload(documentPath, document.name));
  return (
    <>
      <DocumentPages
        document={document}
        documentPath={documentPath}
        fallbackMessage={document.processingState === 'pending' ? undefined : UNUSABLE_MESSAGE}
      />
      <Footer>
        <Button
          isFlexible
          label="Download"
          icon="download-outline"
          variant="secondary"
          isLoading={download.isRunning}
          onPress={download.run}
        />
      </Footer>
    </>
  );
}
