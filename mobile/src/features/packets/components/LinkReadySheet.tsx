import type { ReactNode } from 'react';

import type { CreatedShareLink } from '@/api/schema.gen';
import { Sheet } from '@/components/feedback/Sheet';
import { Row } from '@/components/layout/Stack';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconTile } from '@/components/ui/IconTile';
import { QrCode } from '@/components/ui/QrCode';
import { useServices } from '@/contexts/RuntimeContext';
import { useAction } from '@/hooks/useAction';
import { useCopyText } from '@/hooks/useCopyText';
import { formatDate } from '@/utils/dates';

export interface ReadyLink extends CreatedShareLink {
  passcode: string | undefined;
}

interface LinkReadySheetProps {
  link: ReadyLink;
  contentsSummary: string;
  onClose: () => void;
}

export function LinkReadySheet({ link, contentsSummary, onClose }: LinkReadySheetProps): ReactNode {
  const { sharing } = useServices();
  const copyText = useCopyText();
  const share = useAction(() => sharing.shareText(link.url));

  return (
    <Sheet
      leading={<IconTile icon="checkmark" tone="success" />}
      title="Your link is ready"
      subtitle={
        link.passcode ? 'It’s shown only once. Send the passcode separately.' : 'It’s shown only once, so send it now.'
      }
      onClose={onClose}
    >
      <QrCode value={link.url} label="QR code of the link" />
      <RowGroup isInset>
        <DetailRow label="Expires" value={formatDate(link.expiresAt)} />
        <DetailRow label="Passcode" value={link.passcode ?? 'None'} isCopyable={link.passcode !== undefined} />
        <DetailRow label="Contains" value={contentsSummary} />
      </RowGroup>
      <Row canWrap>
        <Button
          isFlexible
          label="Copy link"
          icon="copy-outline"
          variant="secondary"
          onPress={() => copyText('Link', link.url)}
        />
        <Button isFlexible label="Share" icon="share-outline" onPress={share.run} />
      </Row>
    </Sheet>
  );
}
