import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Footer } from '@/components/layout/Footer';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import type { ScreenProps } from '@/config/routes';
import { useServices } from '@/contexts/RuntimeContext';
import { UploadList } from '@/features/documents/components/UploadList';
import { useUploads } from '@/features/documents/hooks/useUploads';
import { useCertificateDrafts } from '@/features/wallet/hooks/useCertificateDrafts';
import { useCredentials } from '@/features/wallet/hooks/useCredentials';
import { useAction } from '@/hooks/useAction';

import { DraftRow } from '../components/DraftRow';

export function CertificateDraftsScreen({ navigation, route }: ScreenProps<'CertificateDrafts'>): ReactNode {
  const { filePicker } = useServices();
  const uploader = useUploads();
  const [documentIds, setDocumentIds] = useState(route.params?.documentIds ?? []);
  const drafts = useCertificateDrafts(documentIds);
  const attachedIds = new Set(useCredentials().data?.flatMap(({ fileIds }) => fileIds));
  const openDrafts = drafts.filter(({ id }) => !attachedIds.has(id));
  const isEmpty = drafts.length + uploader.uploads.length === 0;
  const picking = useAction(async () => {
    const addedIds = uploader.startUploads(await filePicker.pickFiles(['application/pdf']));
    setDocumentIds((currentIds) => [...currentIds, ...addedIds]);
  });

  return (
    <Screen header={<Header title="Read certificates" />}>
      <GroupedList
        header={uploader.uploads.length > 0 && <UploadList uploader={uploader} />}
        groups={[
          { header: { title: 'Drafts to confirm', summary: openDrafts.length }, items: openDrafts },
          { header: { title: 'Added to your wallet' }, items: drafts.filter(({ id }) => attachedIds.has(id)) },
        ]}
        renderRow={(draft) => (
          <DraftRow
            draft={draft}
            isAdded={attachedIds.has(draft.id)}
            onReview={() =>
              navigation.push('AddCredential', {
                prefill: { ...draft.suggestion.data, fileIds: [draft.id] },
                isSuggested: true,
              })
            }
          />
        )}
        emptyState={
          isEmpty && (
            <EmptyState
              icon="sparkles"
              title="Let your PDFs do the typing"
              message="Pick your licenses and cards. We suggest the title, number and dates, and you confirm each one."
              action={{ label: 'Choose PDFs', icon: 'documents', onPress: picking.run }}
            />
          )
        }
      />
      {!isEmpty && (
        <Footer>
          <Button isFlexible label="More PDFs" icon="add" variant="secondary" onPress={picking.run} />
          <Button
            isFlexible
            label="Done"
            variant={openDrafts.length > 0 ? 'secondary' : 'primary'}
            onPress={() => navigation.goBack()}
          />
        </Footer>
      )}
    </Screen>
  );
}
