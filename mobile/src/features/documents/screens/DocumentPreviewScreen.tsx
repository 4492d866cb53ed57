import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Document } from '@/api/schema.gen';
import { HeaderMenu } from '@/components/feedback/ActionSheet';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { useToast } from '@/components/feedback/ToastProvider';
import { Footer } from '@/components/layout/Footer';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { PageViewer } from '@/components/viewer/PageViewer';
import type { ScreenProps } from '@/config/routes';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { findLoadedRecord } from '@/utils/loadable';

import { PROCESSING_PILLS } from '../components/DocumentRow';
import { UnlockSheet } from '../components/UnlockSheet';
import { describeDeletion, describeDocument } from '../documentRules';
import { useDocumentOperations, useDocuments } from '../hooks/useDocuments';

export function DocumentPreviewScreen({ route }: ScreenProps<'DocumentPreview'>): ReactNode {
  return (
    <LoadedContent
      query={findLoadedRecord(useDocuments(), route.params.documentId)}
      fallbackHeader={<Header title="Document" />}
    >
      {(document) => <DocumentPreview document={document} />}
    </LoadedContent>
  );
}

function DocumentPreview({ document }: { document: Document }): ReactNode {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const unlockSheet = useDisclosure();
  const { shareOriginal, listReferences, deleteDocument } = useDocumentOperations(document);
  const download = useAction(shareOriginal);
  const deletion = useAction(async () => {
    const message = describeDeletion(await listReferences());
    if (!(await confirm({ title: `Delete ${document.name}?`, message, confirmLabel: 'Delete', isDestructive: true })))
      return;
    await deleteDocument();
    navigation.goBack();
    showToast('Document deleted');
  });
  const state = document.processingState;

  return (
    <Screen
      header={
        <Header
          eyebrow={describeDocument(document)}
          title={document.name}
          actions={
            <HeaderMenu
              title={document.name}
              actions={[
                {
                  icon: 'pricetag',
                  title: 'Rename or tag',
                  onPress: () => navigation.navigate('DocumentForm', { documentId: document.id }),
                },
                { icon: 'trash', tone: 'danger', title: 'Delete', onPress: deletion.run },
              ]}
            />
          }
        />
      }
    >
      {state === 'ready' ? (
        <PageViewer basePath={`/files/${document.id}`} pageCount={document.pageCount} />
      ) : (
        <ScrollBody>
          <EmptyState
            icon={PROCESSING_PILLS[state].icon}
            tone={PROCESSING_PILLS[state].tone}
            title={PROCESSING_PILLS[state].label}
            message={document.processingMessage ?? 'The preview will appear in a moment.'}
            action={
              state === 'password_protected'
                ? { label: 'Enter password', icon: 'key', onPress: unlockSheet.open }
                : undefined
            }
          />
        </ScrollBody>
      )}
      <Footer>
        <Button
          isFlexible
          label="Download original"
          icon="download-outline"
          variant="secondary"
          isLoading={download.isRunning}
          onPress={download.run}
        />
      </Footer>
      {unlockSheet.isOpen && <UnlockSheet document={document} onClose={unlockSheet.close} />}
    </Screen>
  );
}
