import { useNavigation } from '@react-navigation/native';

import type { Credential } from '@/api/schema.gen';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { useToast } from '@/components/feedback/ToastProvider';
import { useAction } from '@/hooks/useAction';
import { useDeleteRecord } from '@/sync/useDeleteRecord';
import { useSaveRecord } from '@/sync/useSaveRecord';

import { toCredentialValues, toFormValues } from '../credentialForm';
import { credentialResource } from './useCredentials';

interface CredentialActions {
  toggleArchived: () => Promise<void>;
  confirmDeletion: () => Promise<void>;
}

export function useCredentialActions(credential: Credential): CredentialActions {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const saveRecord = useSaveRecord(credentialResource);
  const deleteRecord = useDeleteRecord(credentialResource);
  const { id, versionId, archived, updatedAt } = credential;

  return {
    toggleArchived: useAction(async () => {
      const values = { ...toCredentialValues(toFormValues(credential)), versionId, archived: !archived };
      await saveRecord({ id, values, baseUpdatedAt: updatedAt });
      showToast(archived ? 'Credential restored' : 'Credential archived');
    }).run,

    confirmDeletion: useAction(async () => {
      const isConfirmed = await confirm({
        title: `Delete ${credential.title}?`,
        message: 'It will be removed from every packet, along with its earlier versions. Its files stay in Documents.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteRecord(id);
      navigation.goBack();
      showToast('Credential deleted');
    }).run,
  };
}
