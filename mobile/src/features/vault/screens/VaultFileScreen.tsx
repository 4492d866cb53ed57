import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { VaultEntry } from '@/api/schema.gen';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { HeaderButton } from '@/components/ui/IconButton';
import type { ScreenProps } from '@/config/routes';
import { SharedDocumentView } from '@/features/documents/components/SharedDocumentView';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

import { useDeleteVaultFile, useVaultEntry, useVaultPath } from '../hooks/useVault';

export function VaultFileScreen({ route }: ScreenProps<'VaultFile'>): ReactNode {
  return (
    <LoadedContent query={useVaultEntry(route.params.fileId)} fallbackHeader={<Header title="Document" />}>
      {(entry) => <VaultFile entry={entry} />}
    </LoadedContent>
  );
}

function VaultFile({ entry: { document, kind, memberName } }: { entry: VaultEntry }): ReactNode {
  const navigation = useNavigation();
  const deleteFile = useDeleteVaultFile(document.id);
  const deletion = useConfirmedAction(
    {
      title: `Delete ${document.name}?`,
      message: 'It’s removed for every admin. This can’t be undone.',
      confirmLabel: 'Delete',
      successMessage: 'File deleted',
    },
    () => deleteFile().then(() => navigation.goBack()),
  );
  const actions = kind === 'organization_file' && (
    <HeaderButton icon="trash-outline" label="Delete file" onPress={deletion.run} />
  );

  return (
    <Screen header={<Header eyebrow={memberName} title={document.name} actions={actions} />}>
      <SharedDocumentView document={document} collectionPath={useVaultPath()} />
    </Screen>
  );
}
