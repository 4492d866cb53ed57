import { useNavigation } from '@react-navigation/native';

import type { Credential } from '@/api/schema.gen';
import { useToast } from '@/components/feedback/ToastProvider';
import { type Action, useAction } from '@/hooks/useAction';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useDeleteRecord } from '@/sync/useDeleteRecord';
import { useSaveRecord } from '@/sync/useSaveRecord';

import { toCredentialValues, toFormValues } from '../credentialForm';
import { credentialResource } from './useCredentials';
import { formatCredentialTitle } from '../presentation';

export function useCredentialActions(credential: Credential): { archiveToggle: Action; deletion: Action } {
  const navigation = useNavigation();
  const showToast = useToast();
  const saveRecord = useSaveRecord(credentialResource);
  const deleteRecord = useDeleteRecord(credentialResource);
  const { id, versionId, archived, updatedAt } = credential;

  return {
    archiveToggle: useAction(async () => {
      const values = { ...toCredentialValues(toFormValues(credential)), versionId, archived: !archived };
      await saveRecord({ id, values, baseUpdatedAt: updatedAt });
      showToast(archived ? 'Credential restored' : 'Credential archived');
    }),

    deletion: useConfirmedAction(
      {
        title: `Delete ${formatCredentialTitle(credential)}?`,
        message:
          'Its earlier versions are deleted too, and it’s removed from every packet. Its files stay in Documents.',
        confirmLabel: 'Delete',
        successMessage: 'Credential deleted',
      },
      () => deleteRecord(id).then(() => navigation.goBack()),
    ),
  };
}
