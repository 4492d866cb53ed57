import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { VaultEntry } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Footer } from '@/components/layout/Footer';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { HeaderButton } from '@/components/ui/IconButton';
import { PageViewer } from '@/components/viewer/PageViewer';
import type { ScreenProps } from '@/config/routes';
import { PROCESSING_PILLS } from '@/features/documents/components/DocumentRow';
import { useAction } from '@/hooks/useAction';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

import { useVaultEntry, useVaultFileOperations, useVaultPath } from '../hooks/useVault';

export function VaultFileScreen({ route }: ScreenProps<'VaultFile'>): ReactNode {
  return (
    <LoadedContent query={useVaultEntry(route.params.fileId)} fallbackHeader={<Header title="Document" />}>
      {(entry) => <VaultFile entry={entry} />}
    </LoadedContent>
  );
}

function VaultFile({ entry: { document, kind, memberName } }: { entry: VaultEntry }): ReactNode {
  const navigation = useNavigation();
  const basePath = `${useVaultPath()}/${document.id}`;
  const { shareFile, deleteFile } = useVaultFileOperations(document);
  const download = useAction(shareFile);
  const deletion = useConfirmedAction(
    {
      title: `Delete ${document.name}?`,
      message: 'It’s removed for every admin. This can’t be undone.',
      confirmLabel: 'Delete',
      successMessage: 'File deleted',
    },
    () => deleteFile().then(() => navigation.goBack()),
  );
  const state = document.processingState;
  const actions = kind === 'organization_file' && (
    <HeaderButton icon="trash-outline" label="Delete file" onPress={deletion.run} />
  );

  return (
    <Screen header={<Header eyebrow={memberName} title={document.name} actions={actions} />}>
      {state === 'ready' ? (
        <PageViewer basePath={basePath} pageCount={document.pageCount} />
      ) : (
        <ScrollBody>
          <EmptyState
            {...PROCESSING_PILLS[state]}
            title={PROCESSING_PILLS[state].label}
            message={
              state === 'pending'
                ? 'The preview will appear in a moment.'
                : 'This file can’t be shown. Ask whoever added it for another copy.'
            }
          />
        </ScrollBody>
      )}
      <Footer>
        <Button
          isFlexible
          label="Download"
          icon="download-outline"
          variant="secondary"
          isLoading={download.isRunning}
          onPress={download.run}
        />
      </Footer>
    </Screen>
  );
}
