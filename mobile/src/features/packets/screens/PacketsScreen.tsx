import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { HeaderStats } from '@/components/layout/HeaderStats';
import { Screen } from '@/components/layout/Screen';
import { FloatingButton } from '@/components/ui/FloatingButton';
import type { ScreenProps } from '@/config/routes';
import { useCredentials } from '@/features/wallet/hooks/useCredentials';

import { PacketRow } from '../components/PacketRow';
import { useNewPacket } from '../hooks/useNewPacket';
import { usePackets } from '../hooks/usePackets';

export function PacketsScreen({ navigation }: ScreenProps<'Packets'>): ReactNode {
  const query = usePackets();
  const packets = query.data ?? [];
  const newPacket = useNewPacket();
  const { data: credentials = [] } = useCredentials();
  const expiredIds = new Set(credentials.filter(({ status }) => status === 'expired').map(({ id }) => id));
  const stats = [
    { label: 'Packets', singularLabel: 'Packet', value: packets.length },
    {
      label: 'Active links',
      singularLabel: 'Active link',
      value: packets.reduce((total, packet) => total + packet.activeLinkCount, 0),
    },
    { label: 'Views', singularLabel: 'View', value: packets.reduce((total, packet) => total + packet.viewCount, 0) },
  ];

  return (
    <Screen
      header={
        <Header eyebrow="Ready when they ask" title="Packets">
          {packets.length > 0 && <HeaderStats stats={stats} />}
        </Header>
      }
    >
      <LoadedContent query={query}>
        {() => (
          <GroupedList
            hasFloatingButton
            onRefresh={query.refetch}
            groups={[
              { header: { title: 'Shared now' }, items: packets.filter((packet) => packet.activeLinkCount > 0) },
              { header: { title: 'No active link' }, items: packets.filter((packet) => packet.activeLinkCount === 0) },
            ]}
            renderRow={(packet) => <PacketRow packet={packet} expiredIds={expiredIds} />}
            emptyState={
              <EmptyState
                icon="folder-open"
                title="No packets yet"
                message="Pick the credentials a facility asks for, and send them as one PDF or one link."
                action={{ label: 'Build your first packet', icon: 'add', onPress: newPacket.start }}
              />
            }
          />
        )}
      </LoadedContent>
      {packets.length > 0 && <FloatingButton label="New packet" onPress={newPacket.start} />}
      {newPacket.sheet}
    </Screen>
  );
}
