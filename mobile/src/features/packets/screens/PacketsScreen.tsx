import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { HeaderStats } from '@/components/layout/HeaderStats';
import { Screen } from '@/components/layout/Screen';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import type { ScreenProps } from '@/config/routes';
import { formatCount, joinDetails } from '@/utils/text';

import { useNewPacket } from '../hooks/useNewPacket';
import { usePackets } from '../hooks/usePackets';
import { countItems, describeViews } from '../packetRules';

export function PacketsScreen({ navigation }: ScreenProps<'Packets'>): ReactNode {
  const query = usePackets();
  const packets = query.data ?? [];
  const newPacket = useNewPacket();
  const stats = [
    { label: 'Packets', value: packets.length },
    { label: 'Active links', value: packets.reduce((total, packet) => total + packet.activeLinkCount, 0) },
    { label: 'Times opened', value: packets.reduce((total, packet) => total + packet.viewCount, 0) },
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
              { header: { title: 'Ready to send' }, items: packets.filter((packet) => packet.activeLinkCount === 0) },
            ]}
            renderRow={(packet) => (
              <ListRow
                icon="folder-open"
                title={packet.name}
                subtitle={joinDetails(
                  packet.organizationName && `By ${packet.organizationName}`,
                  formatCount(countItems(packet), 'item'),
                  packet.viewCount > 0 && describeViews(packet.viewCount),
                )}
                trailing={
                  packet.activeLinkCount > 0 ? (
                    <StatusPill icon="link" tone="primary" label={formatCount(packet.activeLinkCount, 'link')} />
                  ) : undefined
                }
                onPress={() => navigation.navigate('PacketDetail', { packetId: packet.id })}
              />
            )}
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
