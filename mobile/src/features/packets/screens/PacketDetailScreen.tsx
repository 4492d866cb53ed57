import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { Packet } from '@/api/schema.gen';
import { HeaderMenu } from '@/components/feedback/ActionSheet';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Footer } from '@/components/layout/Footer';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { ScreenProps } from '@/config/routes';
import { useAction } from '@/hooks/useAction';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatCount, joinDetails } from '@/utils/text';

import { CreateLinkSheet } from '../components/CreateLinkSheet';
import { IncludedItems } from '../components/IncludedItems';
import { LinkReadySheet, type ReadyLink } from '../components/LinkReadySheet';
import { RequirementProgress } from '../components/RequirementProgress';
import { SharedItems } from '../components/SharedItems';
import { ShareLinkList } from '../components/ShareLinkList';
import { useDeleteMemberPacket } from '../hooks/useFilledPackets';
import { useDeletePacket, usePacket, usePacketContents } from '../hooks/usePackets';
import { useShareLinks } from '../hooks/useShareLinks';
import { useWaitForItems } from '../hooks/useWaitForItems';
import { countItems } from '../packetRules';

export function PacketDetailScreen({ route }: ScreenProps<'PacketDetail'>): ReactNode {
  const query = usePacket(route.params.packetId);
  return (
    <LoadedContent query={query} fallbackHeader={<Header title="Packet" />}>
      {(packet) => <PacketDetail packet={packet} onRefresh={query.refetch} />}
    </LoadedContent>
  );
}

function PacketDetail({ packet, onRefresh }: { packet: Packet; onRefresh: () => Promise<unknown> }): ReactNode {
  const navigation = useNavigation();
  const contents = usePacketContents(packet.id);
  const links = useShareLinks(packet.id);
  const linkSheet = useDisclosure();
  const [readyLink, setReadyLink] = useState<ReadyLink | null>(null);
  const waitForItems = useWaitForItems();
  const generation = useAction(async () => {
    await waitForItems(packet);
    navigation.navigate('PacketPreview', { packetId: packet.id });
  });
  const summary = joinDetails(
    formatCount(countItems(packet), 'item'),
    contents.data?.hasPendingFiles === false && formatCount(contents.data.pageCount, 'page'),
  );

  return (
    <Screen
      header={
        <Header
          eyebrow={packet.organizationName && `Built by ${packet.organizationName}`}
          title={packet.name}
          actions={<PacketMenu packet={packet} />}
        />
      }
    >
      <ScrollBody onRefresh={() => Promise.all([onRefresh(), contents.refetch(), links.refetch()])}>
        {packet.requirementSetId ? (
          <RequirementProgress packet={packet} />
        ) : (
          <RowGroup>
            <ListRow icon="sparkles" title={summary} subtitle="Stays current as you renew" />
          </RowGroup>
        )}
        {packet.organizationName ? (
          <SharedItems contents={contents} />
        ) : (
          <IncludedItems packet={packet} contents={contents.data} />
        )}
        <ShareLinkList links={links} />
      </ScrollBody>
      <Footer>
        <Button
          isFlexible
          label="Generate PDF"
          icon="document-text"
          variant="secondary"
          isLoading={generation.isRunning}
          onPress={generation.run}
        />
        <Button isFlexible label="Create link" icon="link" onPress={linkSheet.open} />
      </Footer>
      {linkSheet.isOpen && <CreateLinkSheet packetId={packet.id} onCreated={setReadyLink} onClose={linkSheet.close} />}
      {readyLink && <LinkReadySheet link={readyLink} contentsSummary={summary} onClose={() => setReadyLink(null)} />}
    </Screen>
  );
}

function PacketMenu({ packet }: { packet: Packet }): ReactNode {
  const navigation = useNavigation();
  const deletePacket = useDeletePacket();
  const deleteAsAdmin = useDeleteMemberPacket(packet);
  const deletion = useConfirmedAction(
    {
      title: `Delete ${packet.name}?`,
      message: 'Its links stop working and their history is lost. The credentials and documents stay.',
      confirmLabel: 'Delete',
      successMessage: 'Packet deleted',
    },
    () => (deleteAsAdmin ? deleteAsAdmin() : deletePacket(packet.id)).then(() => navigation.goBack()),
  );

  return (
    <HeaderMenu
      title={packet.name}
      actions={[
        packet.organizationName === undefined && {
          icon: 'create',
          title: 'Rename or edit',
          onPress: () => navigation.navigate('EditPacket', { packetId: packet.id }),
        },
        { icon: 'trash', tone: 'danger', title: 'Delete', onPress: deletion.run },
      ]}
    />
  );
}
