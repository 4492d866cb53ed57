import type { ReactNode } from 'react';

import { Column, Row } from '@/components/layout/Stack';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { IMAGE_CACHE_LIMIT_BYTES, type ImageCacheState } from '@/sync/storage/ImageCache';
import { formatFileSize } from '@/utils/text';

const STATUS_MESSAGES: Record<ImageCacheState['status'], string> = {
  complete:
    'The files on your current credentials open without signal. They’re encrypted, and erased when you sign out.',
  downloading: 'Saving the files on your current credentials to this phone…',
  interrupted: 'Some files aren’t on this phone yet. They’ll download at the next sync.',
  limitReached: 'The limit is reached, so some files open only online. Archive credentials you no longer need.',
  storageFailed: 'This phone is out of space, so some files open only online.',
};

export function OfflineStorageCard({ status, usedBytes }: ImageCacheState): ReactNode {
  return (
    <Card>
      <Row>
        <IconTile icon="phone-portrait" />
        <Column gap="none" isFlexible>
          <Text variant="strong">Files on this phone</Text>
          <Text variant="caption" color="secondaryText">
            {`${formatFileSize(usedBytes)} of ${formatFileSize(IMAGE_CACHE_LIMIT_BYTES)} used`}
          </Text>
        </Column>
      </Row>
      <ProgressBar label="Offline storage used" fraction={usedBytes / IMAGE_CACHE_LIMIT_BYTES} />
      <Text variant="caption" color="secondaryText">
        {STATUS_MESSAGES[status]}
      </Text>
    </Card>
  );
}
