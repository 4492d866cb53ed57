import type { ReactNode } from 'react';

import type { Document } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ScrollBody } from '@/components/layout/ScrollBody';
import type { ButtonProps } from '@/components/ui/Button';
import { PageViewer } from '@/components/viewer/PageViewer';

import { PROCESSING_PILLS } from './DocumentRow';

interface DocumentPagesProps {
  document: Document;
  documentPath: string;
  /** Says why there are no pages. The default suits a document that is being processed. */
  fallbackMessage: string | undefined;
  fallbackAction?: ButtonProps;
}

/** The pages of a ready document, or else its processing state. */
export function DocumentPages({
  document: { processingState, pageCount },
  documentPath,
  fallbackMessage = 'The preview will appear in a moment.',
  fallbackAction,
}: DocumentPagesProps): ReactNode {
  if (processingState === 'ready') return <PageViewer basePath={documentPath} pageCount={pageCount} />;
  const { icon, tone, label } = PROCESSING_PILLS[processingState];
  return (
    <ScrollBody>
      <EmptyState icon={icon} tone={tone} title={label} message={fallbackMessage} action={fallbackAction} />
    </ScrollBody>
  );
}
