import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Packet, PacketContents } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { PendingContent } from '@/components/feedback/LoadedContent';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { DocumentRow } from '@/features/documents/components/DocumentRow';
import { useDocuments } from '@/features/documents/hooks/useDocuments';
import { CredentialRow } from '@/features/wallet/components/CredentialRow';
import { useCredentials } from '@/features/wallet/hooks/useCredentials';
import { useToday } from '@/hooks/useToday';
import { selectByIds } from '@/utils/collections';
import { formatDate } from '@/utils/dates';
import { combineLoadables } from '@/utils/loadable';
import { formatCount, joinDetails } from '@/utils/text';

import { countItems, listPacketWarnings } from '../packetRules';
import { PACKET_SECTIONS } from '../packetSections';

export function IncludedItems({
  packet,
  contents,
}: {
  packet: Packet;
  contents: PacketContents | undefined;
}): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const query = combineLoadables(useCredentials(), useDocuments());
  if (!query.data) return <PendingContent query={query} />;

  const [allCredentials, allDocuments] = query.data;
  const credentials = selectByIds(allCredentials, packet.credentialIds);
  const openBuilder = (): void => navigation.navigate('EditPacket', { packetId: packet.id });

  function describePages(itemId: string): string | undefined {
    const item = contents?.items.find(({ id }) => id === itemId);
    return item && (item.pageCount > 0 ? formatCount(item.pageCount, 'page') : 'No file');
  }

  return (
    <>
      {listPacketWarnings(credentials, packet.documentIds, allDocuments).map((warning) => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
      <SectionHeader title="Included" action={{ label: 'Add or remove', onPress: openBuilder }} />
      <RowGroup>
        {PACKET_SECTIONS.filter(({ value }) => packet.sections?.includes(value)).map(({ label, icon, screen }) => (
          <ListRow
            key={label}
            icon={icon}
            title={label}
            subtitle="On the opening pages"
            onPress={() => navigation.navigate(screen)}
          />
        ))}
        {credentials.map((credential) => (
          <CredentialRow
            key={credential.id}
            credential={credential}
            today={today}
            subtitle={joinDetails(
              describePages(credential.id),
              credential.expiresOn && formatDate(credential.expiresOn),
            )}
            onPress={() => navigation.navigate('CredentialDetail', { credentialId: credential.id })}
          />
        ))}
        {selectByIds(allDocuments, packet.documentIds).map((document) => (
          <DocumentRow
            key={document.id}
            document={document}
            onPress={() => navigation.navigate('DocumentPreview', { documentId: document.id })}
          />
        ))}
        {countItems(packet) === 0 && (
          <ListRow
            icon="add"
            tone="neutral"
            title="This packet is empty"
            subtitle="Choose what to include"
            onPress={openBuilder}
          />
        )}
      </RowGroup>
    </>
  );
}
