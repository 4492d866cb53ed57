import type { ReactNode } from 'react';

import { ActionSheet } from '@/components/feedback/ActionSheet';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useToast } from '@/components/feedback/ToastProvider';
import { PagedList } from '@/components/layout/PagedList';
import { Button } from '@/components/ui/Button';
import { useFileSources } from '@/features/documents/hooks/useFileSources';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { LocalFile } from '@/services/files';

import { VaultRow } from './VaultRow';
import { useUploadMemberFile, useVaultEntries } from '../hooks/useVault';

/** One member's part of the vault, where admins add the organization's own files. */
export function MemberFiles({ memberId }: { memberId: string }): ReactNode {
  const showToast = useToast();
  const sheet = useDisclosure();
  const uploadFile = useUploadMemberFile(memberId);
  const upload = useAction(async (files: LocalFile[]) => {
    for (const file of files) {
      await uploadFile(file);
      showToast(`${file.name} added`);
    }
  });
  const sources = useFileSources(upload.run);

  return (
    <>
      <PagedList
        query={useVaultEntries({ memberId })}
        header={
          <Button
            isCompact
            label="Add our own file"
            icon="add"
            variant="secondary"
            isLoading={upload.isRunning}
            onPress={sheet.open}
          />
        }
        renderRow={(entry) => <VaultRow entry={entry} />}
        emptyState={
          <EmptyState
            icon="file-tray-full"
            title="No files yet"
            message="Keep contracts and reference letters here, beside what they share."
          />
        }
      />
      {sheet.isOpen && <ActionSheet title="Add a file" actions={sources} onClose={sheet.close} />}
    </>
  );
}
