import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Footer } from '@/components/layout/Footer';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import { isPending, type QueuedWrite } from '@/sync/queue/queuedWrite';
import { useQueuedWrites } from '@/sync/useQueuedWrites';
import { SYNC_PILLS } from '@/sync/useSyncPill';
import { formatMonthAndDay } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import { OfflineStorageCard } from '../components/OfflineStorageCard';
import { WriteSheet } from '../components/WriteSheet';
import { useManualSync, useStorageStatus } from '../hooks/useSync';
import { describeOperation } from '../presentation';

export function SyncScreen(): ReactNode {
  const writes = useQueuedWrites();
  const { images, hasUnsavedRecords, unreadableCount } = useStorageStatus();
  const manualSync = useManualSync();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedWrite = writes.find(({ id }) => id === selectedId);
  const groups = [
    { title: 'Needs your review', items: writes.filter((write) => !isPending(write)) },
    { title: 'Waiting to sync', items: writes.filter(isPending) },
  ].map(({ title, items }) => ({ header: { title, summary: items.length }, items }));

  return (
    <Screen header={<Header title="Sync" />}>
      <GroupedList
        groups={groups}
        onRefresh={manualSync.run}
        renderRow={(write) => <WriteRow write={write} onPress={() => setSelectedId(write.id)} />}
        header={
          (hasUnsavedRecords || unreadableCount > 0) && (
            <>
              {hasUnsavedRecords && (
                <Banner
                  tone="danger"
                  message="This phone couldn’t save your latest records for offline use. Free up some space, then sync."
                />
              )}
              {unreadableCount > 0 && (
                <Banner
                  tone="danger"
                  message={`This version of Capnora can’t read ${formatCount(unreadableCount, 'saved change')}. Try updating the app.`}
                />
              )}
            </>
          )
        }
        emptyState={
          <EmptyState
            icon="cloud-done"
            tone="success"
            title="Nothing waiting to sync"
            message="Changes you make without signal wait here, then sync by themselves."
          />
        }
        footer={<OfflineStorageCard {...images} />}
      />
      <Footer>
        <Button isFlexible label="Sync now" icon="sync" isLoading={manualSync.isRunning} onPress={manualSync.run} />
      </Footer>
      {selectedWrite && <WriteSheet write={selectedWrite} onClose={() => setSelectedId(null)} />}
    </Screen>
  );
}

function WriteRow({ write, onPress }: { write: QueuedWrite; onPress: () => void }): ReactNode {
  const { label, icon } = describeOperation(write);
  const pill = SYNC_PILLS[write.state];
  return (
    <ListRow
      icon={icon}
      tone={pill.tone}
      title={write.title}
      subtitle={`${label} ${formatMonthAndDay(write.editedAt)}`}
      trailing={isPending(write) ? undefined : <StatusPill {...pill} />}
      onPress={onPress}
    />
  );
}
