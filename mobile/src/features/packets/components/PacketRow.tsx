import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Packet } from '@/api/schema.gen';
import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import { SubtitlePill } from '@/components/ui/SubtitlePill';
import { STATUS_PILLS } from '@/features/wallet/presentation';
import { formatCount, joinDetails } from '@/utils/text';

import { countItems, describeViews } from '../packetRules';

interface PacketRowProps {
  packet: Packet;
  /** The ids of all the user's expired credentials. */
  expiredIds: ReadonlySet<string>;
}

export function PacketRow({ packet, expiredIds }: PacketRowProps): ReactNode {
  const navigation = useNavigation();
  const { id, name, organizationName, credentialIds, viewCount, activeLinkCount } = packet;
  const expiredCount = credentialIds.filter((credentialId) => expiredIds.has(credentialId)).length;
  return (
    <ListRow
      icon="folder-open"
      title={name}
      subtitle={joinDetails(
        organizationName && `By ${organizationName}`,
        formatCount(countItems(packet), 'item'),
        viewCount > 0 && describeViews(viewCount),
      )}
      trailing={
        activeLinkCount > 0 ? (
          <StatusPill icon="link" tone="primary" label={formatCount(activeLinkCount, 'link')} />
        ) : undefined
      }
      onPress={() => navigation.navigate('PacketDetail', { packetId: id })}
    >
      {expiredCount > 0 && <SubtitlePill {...STATUS_PILLS.expired} label={formatCount(expiredCount, 'expired item')} />}
    </ListRow>
  );
}
