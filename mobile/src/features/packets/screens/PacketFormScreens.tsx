import type { ReactNode } from 'react';

import { LoadedContent } from '@/components/feedback/LoadedContent';
import { useToast } from '@/components/feedback/ToastProvider';
import { Header } from '@/components/layout/Header';
import type { ScreenProps } from '@/config/routes';
import { useRecordId } from '@/hooks/useRecordId';

import { PacketForm } from '../components/PacketForm';
import { usePacket, useSavePacket } from '../hooks/usePackets';

export function AddPacketScreen({ navigation, route }: ScreenProps<'AddPacket'>): ReactNode {
  const id = useRecordId();
  const savePacket = useSavePacket();
  return (
    <PacketForm
      title="New packet"
      initialValues={route.params}
      onSubmit={async (values) => {
        await savePacket({ id, values });
        navigation.replace('PacketDetail', { packetId: id });
      }}
    />
  );
}

export function EditPacketScreen({ navigation, route }: ScreenProps<'EditPacket'>): ReactNode {
  const title = 'Edit packet';
  const savePacket = useSavePacket();
  const showToast = useToast();
  return (
    <LoadedContent query={usePacket(route.params.packetId)} fallbackHeader={<Header isModal title={title} />}>
      {(packet) => (
        <PacketForm
          title={title}
          initialValues={packet}
          onSubmit={async (values) => {
            await savePacket({ id: packet.id, values, baseUpdatedAt: packet.updatedAt });
            showToast('Packet saved');
            navigation.goBack();
          }}
        />
      )}
    </LoadedContent>
  );
}
