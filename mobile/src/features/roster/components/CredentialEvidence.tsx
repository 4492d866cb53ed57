import type { ReactNode } from 'react';

import type { SharedCredential } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Card, RowGroup } from '@/components/ui/Card';
import { PageViewer } from '@/components/viewer/PageViewer';
import { VaultRow } from '@/features/vault/components/VaultRow';
import { useVaultPath } from '@/features/vault/hooks/useVault';
import { CredentialFacts } from '@/features/wallet/components/CredentialFacts';

const PREVIEW_HEIGHT = 320;

/** A shared credential's document beside its values, so that a reviewer can compare them. */
export function CredentialEvidence({ credential }: { credential: SharedCredential }): ReactNode {
  const { documents, reviewState, reviewerNote, selectedForTitles, versionNumber, status } = credential;
  const vaultPath = useVaultPath();
  const preview = documents.find(({ processingState }) => processingState === 'ready');
  return (
    <ScrollBody>
      {reviewState === 'rejected' && <Banner tone="danger" title="Sent back." message={reviewerNote ?? ''} />}
      {status === 'expired' && <Banner tone="danger" message="This credential has expired." />}
      {reviewState === 'submitted' && versionNumber > 1 && (
        <Banner tone="primary" icon="refresh" message="This is a renewal." />
      )}
      {selectedForTitles.length > 0 && (
        <Banner
          tone="warning"
          icon="hand-left"
          title={`Offered as ${selectedForTitles.join(', ')}.`}
          message="An approval accepts it for that too."
        />
      )}
      {documents.length === 0 && (
        <EmptyState
          icon="document-attach"
          tone="warning"
          title="No file attached"
          message="There’s no document to check these details against."
        />
      )}
      {preview && (
        <Card style={{ height: PREVIEW_HEIGHT, padding: 0, gap: 0, overflow: 'hidden' }}>
          <PageViewer basePath={`${vaultPath}/${preview.id}`} pageCount={preview.pageCount} />
        </Card>
      )}
      <CredentialFacts credential={credential} />
      <RowGroup>
        {documents.map((document) => (
          <VaultRow key={document.id} entry={{ document }} />
        ))}
      </RowGroup>
    </ScrollBody>
  );
}
