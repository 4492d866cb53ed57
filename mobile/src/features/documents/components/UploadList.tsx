import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';

import { UploadRow } from './UploadRow';
import type { Uploader } from '../hooks/useUploads';

/** The uploads that are in progress or have failed. */
export function UploadList({ uploader }: { uploader: Uploader }): ReactNode {
  return (
    <RowGroup>
      {uploader.uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} onRetry={uploader.retryUpload} onRemove={uploader.cancelUpload} />
      ))}
    </RowGroup>
  );
}
