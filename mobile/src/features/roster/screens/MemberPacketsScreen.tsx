import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import type { ScreenProps } from '@/config/routes';
import { describeViews } from '@/features/packets/packetRules';
import { formatDate } from '@/utils/dates';
import { formatCount, joinDetails } from '@/utils/text';

import { useMemberPackets } from '../hooks/useRoster';

export function MemberPacketsScreen({ navigation }: ScreenProps<'MemberPackets'>): ReactNode {
  return (
    <Screen header={<Header eyebrow="Built for your members" title="Packets" />}>
      <PagedList
        query={useMemberPackets()}
        getGroupTitle={({ packet }) => formatDate(packet.createdAt)}
        renderRow={({ memberName, packet }) => (
          <ListRow
            leading={<Avatar name={memberName} />}
            title={memberName}
            subtitle={joinDetails(packet.name, packet.viewCount > 0 && describeViews(packet.viewCount))}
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
            message="Open a member and choose Build packet. It fills itself from what they share."
            action={{ label: 'Open the roster', onPress: () => navigation.navigate('Roster') }}
          />
        }
      />
    </Screen>
  );
}
