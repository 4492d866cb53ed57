import type { FeatureRoutes } from '@/config/routes';

import type { PacketFormValues } from './components/PacketForm';
import { PacketDetailScreen } from './screens/PacketDetailScreen';
import { AddPacketScreen, EditPacketScreen } from './screens/PacketFormScreens';
import { PacketPreviewScreen } from './screens/PacketPreviewScreen';
import { PacketsScreen } from './screens/PacketsScreen';
import { ShareLinkScreen } from './screens/ShareLinkScreen';

declare global {
  interface RouteParams {
    Packets: undefined;
    PacketDetail: { packetId: string };
    PacketPreview: { packetId: string };
    ShareLink: { packetId: string; linkId: string };
    AddPacket: Partial<PacketFormValues> | undefined;
    EditPacket: { packetId: string };
  }
}

export const packetRoutes: FeatureRoutes = {
  lists: { Packets: PacketsScreen },
  details: { PacketDetail: PacketDetailScreen, PacketPreview: PacketPreviewScreen, ShareLink: ShareLinkScreen },
  forms: { AddPacket: AddPacketScreen, EditPacket: EditPacketScreen },
  links: { PacketDetail: 'packets/:packetId' },
};
