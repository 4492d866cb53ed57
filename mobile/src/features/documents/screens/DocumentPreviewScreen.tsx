import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Document } from '@/api/schema.gen';
import { HeaderMenu } from '@/components/feedback/ActionSheet';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Footer } from '@/components/layout/Footer';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import type { ScreenProps } from '@/config/routes';
import { useDisclosure } from '@/hooks/useDisclosure';
import { findLoadedRecord } from '@/utils/loadable';

import { DocumentPages } from '../components/DocumentPages';
import { UnlockSheet } from '../components/UnlockSheet';
import { describeDocument, trimExtension } from '../documentRules';
import { useDocumentActions } from '../hooks/useDocumentActions';
import { useDocuments } from '../hooks/useDocuments';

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
  const { id, name, processingState, processingMessage } = document;
  const { download, deletion } = useDocumentActions(document);
  const unlockSheet = useDisclosure();
  const menu = <DocumentMenu document={document} onDelete={deletion.run} />;

  return (
    <Screen header={<Header eyebrow={describeDocument(document)} title={name} actions={menu} />}>
      <DocumentPages
        document={document}
        documentPath={`/files/${id}`}
        fallbackMessage={processingMessage}
        fallbackAction={
          processingState === 'password_protected'
            ? { label: 'Enter password', icon: 'key', onPress: unlockSheet.open }
            : undefined
        }
      />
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
      {unlockSheet.isOpen && <UnlockSheet documentId={id} onClose={unlockSheet.close} />}
    </Screen>
  );
}

function DocumentMenu({
  document: { id, name, mimeType },
  onDelete,
}: {
  document: Document;
  onDelete: () => void;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <HeaderMenu
      title={name}
      actions={[
        {
          icon: 'pricetag',
          title: 'Rename or tag',
          onPress: () => navigation.navigate('DocumentForm', { documentId: id }),
        },
        {
          icon: 'wallet',
          title: 'Add as a credential',
          onPress: () => navigation.navigate('AddCredential', { prefill: { fileIds: [id] } }),
        },
        {
          icon: 'folder-open',
          title: 'Send in a packet',
          onPress: () => navigation.navigate('AddPacket', { name: trimExtension(name), documentIds: [id] }),
        },
        mimeType === 'application/pdf' && {
          icon: 'create',
          title: 'Fill in as an application',
          onPress: () => navigation.navigate('ApplicationForm', { documentId: id }),
        },
        { icon: 'trash', tone: 'danger', title: 'Delete', onPress: onDelete },
      ]}
    />
  );
}
