import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { Sheet } from '@/components/feedback/Sheet';
import { Column, Row } from '@/components/layout/Stack';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { QueuedWrite, WriteState } from '@/sync/queue/queuedWrite';
import { SYNC_PILLS } from '@/sync/useSyncPill';
import { spacing } from '@/theme/metrics';
import { formatDateTime } from '@/utils/dates';

import { useDifferences, useWriteActions } from '../hooks/useSync';
import { describeOperation } from '../presentation';

const RESEND_LABELS: Record<WriteState, string> = {
  pending: 'Retry',
  failed: 'Retry',
  overwritten: 'Reapply this edit',
  orphaned: 'Add again as new',
};

export function WriteSheet({ write, onClose }: { write: QueuedWrite; onClose: () => void }): ReactNode {
  const { resend, discard } = useWriteActions(write, onClose);
  const differences = useDifferences(write);
  const operation = describeOperation(write);
  const { tone, icon } = SYNC_PILLS[write.state];
  return (
    <Sheet
      title={write.title}
      subtitle={`${operation.label} ${formatDateTime(write.editedAt)}`}
      leading={<IconTile icon={operation.icon} tone={tone} />}
      onClose={onClose}
    >
      <Banner
        tone={tone}
        icon={icon}
        message={write.message ?? 'Saved on this phone. It syncs by itself, after any file it needs.'}
      />
      <RowGroup isInset>
        {differences.map(({ label, queuedText, currentText }) => (
          <Column key={label} gap="xs" style={{ paddingVertical: spacing.md }}>
            <Text variant="strong">{label}</Text>
            <Row style={{ alignItems: 'flex-start' }}>
              <FieldVersion label="Saved now" text={currentText} />
              <FieldVersion label="This edit" text={queuedText} />
            </Row>
          </Column>
        ))}
      </RowGroup>
      <Button label={RESEND_LABELS[write.state]} isLoading={resend.isRunning} onPress={resend.run} />
      <Button label="Discard" variant="danger" onPress={discard.run} />
    </Sheet>
  );
}

function FieldVersion({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Column accessible gap="none" isFlexible>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text>{text}</Text>
    </Column>
  );
}
