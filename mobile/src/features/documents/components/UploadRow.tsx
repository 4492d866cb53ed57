import type { ReactNode } from 'react';

import { getUserMessage, isRetryable } from '@/api/errors';
import { FieldMessage } from '@/components/form/Field';
import { Column } from '@/components/layout/Stack';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';

import { Thumbnail } from './Thumbnail';
import type { Upload } from '../hooks/useUploads';

interface UploadRowProps {
  upload: Upload;
  onRetry: (upload: Upload) => void;
  onRemove: (id: string) => void;
}

export function UploadRow({ upload, onRetry, onRemove }: UploadRowProps): ReactNode {
  const { id, file, progress, error } = upload;
  return (
    <ListRow
      leading={<Thumbnail />}
      title={file.name}
      action={
        <>
          {isRetryable(error) && (
            <TextButton label="Retry" accessibilityLabel={`Retry ${file.name}`} onPress={() => onRetry(upload)} />
          )}
          <IconButton icon="close" label={`Remove ${file.name}`} onPress={() => onRemove(id)} />
        </>
      }
    >
      {error ? (
        <FieldMessage error={getUserMessage(error)} />
      ) : (
        <Column gap="sm">
          <Text variant="caption" color="secondaryText">{`Uploading · ${Math.round(progress * 100)}%`}</Text>
          <ProgressBar label={`Uploading ${file.name}`} fraction={progress} />
        </Column>
      )}
    </ListRow>
  );
}
