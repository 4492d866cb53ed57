import type { ReactNode } from 'react';

import type { Document, ProcessingState } from '@/api/schema.gen';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import type { StatusPillProps } from '@/components/ui/StatusPill';
import { SubtitlePill } from '@/components/ui/SubtitlePill';
import { useSyncPill } from '@/sync/useSyncPill';

import { describeDocument } from '../documentRules';
import { Thumbnail } from './Thumbnail';

export const PROCESSING_PILLS: Record<Exclude<ProcessingState, 'ready'>, StatusPillProps> = {
  pending: { label: 'Preparing', icon: 'hourglass', tone: 'primary' },
  password_protected: { label: 'Locked', icon: 'lock-closed', tone: 'warning' },
  unsupported: { label: 'No preview', icon: 'alert-circle', tone: 'warning' },
  failed: { label: 'Can’t open', icon: 'alert-circle', tone: 'danger' },
};

interface DocumentRowProps extends Partial<ListRowProps> {
  document: Document;
  /** The route under which the caller may read the document. */
  collectionPath?: string;
}

export function DocumentRow({ document, collectionPath = '/files', ...rowProps }: DocumentRowProps): ReactNode {
  const state = document.processingState;
  const pill = useSyncPill(document.id) ?? (state === 'ready' ? undefined : PROCESSING_PILLS[state]);
  return (
    <ListRow
      leading={<Thumbnail path={state === 'ready' ? `${collectionPath}/${document.id}/thumbnail` : undefined} />}
      title={document.name}
      subtitle={describeDocument(document)}
      {...rowProps}
    >
      {pill && <SubtitlePill {...pill} />}
      {rowProps.children}
    </ListRow>
  );
}
