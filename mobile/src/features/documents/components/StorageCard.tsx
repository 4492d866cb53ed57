import type { ReactNode } from 'react';

import type { Document } from '@/api/schema.gen';
import { Row } from '@/components/layout/Stack';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatFileSize } from '@/utils/text';

import { QUOTA_BYTES } from '../documentRules';

export function StorageCard({ documents }: { documents: Document[] }): ReactNode {
  const usedBytes = documents.reduce((total, document) => total + document.sizeBytes, 0);
  return (
    <Card>
      <Row canWrap style={{ justifyContent: 'space-between' }}>
        <Text variant="strong">Storage</Text>
        <Text
          variant="caption"
          color="secondaryText"
        >{`${formatFileSize(usedBytes)} of ${formatFileSize(QUOTA_BYTES)} used`}</Text>
      </Row>
      <ProgressBar label="Storage used" fraction={usedBytes / QUOTA_BYTES} />
    </Card>
  );
}
