import type { ReactNode } from 'react';

import type { Packet, PacketContents } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Footer } from '@/components/layout/Footer';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { HeaderButton } from '@/components/ui/IconButton';
import { PageViewer } from '@/components/viewer/PageViewer';
import type { ScreenProps } from '@/config/routes';
import { useServices } from '@/contexts/RuntimeContext';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useRecordId } from '@/hooks/useRecordId';
import { combineLoadables } from '@/utils/loadable';

import { PasswordExportSheet } from '../components/PasswordExportSheet';
import { useDownloadPacket, usePacket, usePacketContents } from '../hooks/usePackets';

export function PacketPreviewScreen({ route }: ScreenProps<'PacketPreview'>): ReactNode {
  const { packetId } = route.params;
  return (
    <LoadedContent
      query={combineLoadables(usePacket(packetId), usePacketContents(packetId))}
      fallbackHeader={<Header title="Packet PDF" />}
    >
      {([packet, contents]) => <PacketPreview packet={packet} contents={contents} />}
    </LoadedContent>
  );
}

function PacketPreview({ packet, contents }: { packet: Packet; contents: PacketContents }): ReactNode {
  const { printing, sharing } = useServices();
  const downloadPacket = useDownloadPacket(packet);
  const passwordSheet = useDisclosure();
  // The pages follow the wallet, so every visit renders them again.
  const visitId = useRecordId();
  const sharePdf = async (password?: string): Promise<void> => sharing.shareFile(await downloadPacket(password));
  const share = useAction(sharePdf);
  const print = useAction(async () => printing.printFile(await downloadPacket()));

  return (
    <Screen
      header={
        <Header
          title={packet.name}
          actions={
            <HeaderButton icon="lock-closed-outline" label="Export with a password" onPress={passwordSheet.open} />
          }
        />
      }
    >
      {contents.hasPendingFiles ? (
        <ScrollBody>
          <EmptyState icon="hourglass" title="Preparing your files" message="The PDF will appear in a moment." />
        </ScrollBody>
      ) : (
        <PageViewer basePath={`/packets/${packet.id}`} pageCount={contents.pageCount} version={visitId} />
      )}
      <Footer>
        <Button
          isFlexible
          label="Print"
          icon="print-outline"
          variant="secondary"
          isLoading={print.isRunning}
          onPress={print.run}
        />
        <Button isFlexible label="Share PDF" icon="share-outline" isLoading={share.isRunning} onPress={share.run} />
      </Footer>
      {passwordSheet.isOpen && <PasswordExportSheet onExport={sharePdf} onClose={passwordSheet.close} />}
    </Screen>
  );
}
