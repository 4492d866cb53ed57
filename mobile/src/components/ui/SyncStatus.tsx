import type { ReactNode } from 'react';

import { Row } from '@/components/layout/Stack';
import { useSyncPill } from '@/sync/useSyncPill';
import { spacing } from '@/theme/metrics';

import { StatusPill } from './StatusPill';

/** A line under a row's text, shown while the record has a change that the server lacks. */
export function SyncStatus({ recordId }: { recordId: string }): ReactNode {
  const pill = useSyncPill(recordId);
  return (
    pill && (
      <Row style={{ marginTop: spacing.xs }}>
        <StatusPill {...pill} />
      </Row>
    )
  );
}
