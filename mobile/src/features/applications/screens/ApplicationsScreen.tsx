import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { PendingContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ScreenProps } from '@/config/routes';
import { useServices } from '@/contexts/RuntimeContext';
import { Thumbnail } from '@/features/documents/components/Thumbnail';
import { UploadList } from '@/features/documents/components/UploadList';
import { useUploads } from '@/features/documents/hooks/useUploads';
import { useAction } from '@/hooks/useAction';
import { formatDate } from '@/utils/dates';

import { useRecentApplications } from '../hooks/useApplications';

export function ApplicationsScreen({ navigation }: ScreenProps<'Applications'>): ReactNode {
  const { filePicker } = useServices();
  const recent = useRecentApplications();
  const uploader = useUploads();
  const picking = useAction(async () => {
    uploader.uploads.forEach(({ id }) => uploader.cancelUpload(id));
    const [documentId] = uploader.startUploads((await filePicker.pickFiles(['application/pdf'])).slice(0, 1));
    const acceptedIds = await uploader.waitForUploads();
    if (documentId && acceptedIds.includes(documentId)) navigation.navigate('ApplicationForm', { documentId });
  });

  return (
    <Screen header={<Header title="Applications" />}>
      <ScrollBody onRefresh={recent.refetch}>
        <EmptyState
          icon="create"
          title="Fill a facility’s form"
          message="Upload their fillable PDF. We fill in what your wallet and career already know."
          action={{ label: 'Choose a PDF', icon: 'document', isLoading: picking.isRunning, onPress: picking.run }}
        />
        <UploadList uploader={uploader} />
        {recent.data?.length !== 0 && <SectionHeader title="Remembered forms" />}
        {!recent.data && <PendingContent query={recent} />}
        <RowGroup>
          {recent.data?.map(({ id, name, updatedAt }) => (
            <ListRow
              key={id}
              leading={<Thumbnail path={`/files/${id}/thumbnail`} />}
              title={name}
              subtitle={`Answered ${formatDate(updatedAt)}`}
              onPress={() => navigation.navigate('ApplicationForm', { documentId: id })}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
