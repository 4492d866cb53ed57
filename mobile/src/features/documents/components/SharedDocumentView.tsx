import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Footer } from '@/components/layout/Footer';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { PageViewer } from '@/components/viewer/PageViewer';
import { useAction } from '@/hooks/useAction';

import { PROCESSING_PILLS } from './DocumentRow';
import { useSharedDownload } from '../hooks/useSharedDownload';

/** The pages of a document that the user does not own, above a Download button. */
export function SharedDocumentView({ document, collectionPath }: RouteParams['SharedDocument']): ReactNode {
  const documentPath = `${collectionPath}/${document.id}`;
  const download = useAction(useSharedDownload(documentPath, document.name));
  const state = document.processingState;
  return (
    <>
      {state === 'ready' ? (
        <PageViewer basePath={documentPath} pageCount={document.pageCount} />
      ) : (
        <ScrollBody>
          <EmptyState
            {...PROCESSING_PILLS[state]}
            title={PROCESSING_PILLS[state].label}
            message={
              state === 'pending'
                ? 'The preview will appear in a moment.'
                : 'This file can’t be shown. Ask whoever added it for another copy.'
            }
          />
        </ScrollBody>
      )}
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
