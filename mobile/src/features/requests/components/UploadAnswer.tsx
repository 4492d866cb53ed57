import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import type { Credential, MemberRequest } from '@/api/schema.gen';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { useToast } from '@/components/feedback/ToastProvider';
import { FieldMessage } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { useZodForm } from '@/components/form/useZodForm';
import { GroupedList } from '@/components/layout/GroupedList';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/contexts/RuntimeContext';
import { findCatalogEntry } from '@/features/wallet/catalogRules';
import { CredentialRow } from '@/features/wallet/components/CredentialRow';
import { useCatalog } from '@/features/wallet/hooks/useCatalog';
import { useCredentials } from '@/features/wallet/hooks/useCredentials';
import { useMemberships } from '@/features/workspace/hooks/useMemberships';
import { useToday } from '@/hooks/useToday';
import { useWaitForWrites } from '@/sync/useWaitForWrites';
import { combineLoadables } from '@/utils/loadable';
import { compareText } from '@/utils/text';

import { RequestCard } from './RequestCard';
import { useRequestOperations } from '../hooks/useRequests';

/** Answers an upload request with a credential from the wallet, or with one added for it. */
export function UploadAnswer({ request }: { request: MemberRequest }): ReactNode {
  const { title, category, organizationName } = request;
  const navigation = useNavigation();
  const { random } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const today = useToday();
  const catalog = useCatalog();
  const waitForWrites = useWaitForWrites();
  const { answerUpload } = useRequestOperations(request.id);
  const query = combineLoadables(useCredentials(), useMemberships());
  const [credentials, memberships] = query.data ?? [[], []];
  const candidates = credentials
    .filter(({ archived }) => !archived)
    .sort((first, second) => compareText(first.title, second.title));
  const isCandidate = (credentialId: string): boolean => candidates.some(({ id }) => id === credentialId);
  const form = useZodForm(
    z.object({ credentialId: z.string().refine(isCandidate, 'Choose a credential, or add one.') }),
    { credentialId: '' },
  );
  const { field, fieldState } = useController({ control: form.control, name: 'credentialId' });
  const [addedId, setAddedId] = useState<string>();
  const getCatalogTitle = (name: string): string => findCatalogEntry(catalog, name)?.title ?? name;
  const isSuggested = (credential: Credential): boolean =>
    credential.id === addedId || compareText(getCatalogTitle(credential.title), getCatalogTitle(title)) === 0;

  function addCredential(): void {
    const credentialId = random.generateId();
    setAddedId(credentialId);
    field.onChange(credentialId);
    navigation.navigate('AddCredential', { credentialId, prefill: { title, category } });
  }

  async function shareCredential({ credentialId }: { credentialId: string }): Promise<void> {
    const turnsOnConsent = !memberships.some(({ id, shareConsent }) => id === request.memberId && shareConsent);
    const consequence = turnsOnConsent
      ? 'Sharing is off. This turns it on, so its admins will see this credential and anything you chose for them before.'
      : 'Its admins will see this credential and its documents.';
    const message = `${consequence} You can stop sharing at any time.`;
    if (!(await confirm({ title: `Share with ${organizationName}?`, message, confirmLabel: 'Share' }))) return;
    await waitForWrites([credentialId]);
    await answerUpload({ credentialId, turnsOnConsent });
    showToast('Document sent');
    navigation.goBack();
  }

  return (
    <FormScreen hasOwnScrolling title={title} form={form} submitLabel="Share and send" onSubmit={shareCredential}>
      <LoadedContent query={query}>
        {() => (
          <GroupedList
            header={
              <>
                <RequestCard request={request} isRecipient />
                <Button label="Add a new credential" icon="add" variant="secondary" onPress={addCredential} />
                <FieldMessage error={fieldState.error?.message} />
              </>
            }
            groups={[
              { header: { title: 'Best match' }, items: candidates.filter(isSuggested) },
              {
                header: { title: 'From your wallet' },
                items: candidates.filter((credential) => !isSuggested(credential)),
              },
            ]}
            renderRow={(credential) =>
              credential.fileIds.length > 0 ? (
                <CredentialRow
                  credential={credential}
                  today={today}
                  trailing={null}
                  selection={{ role: 'radio', isSelected: credential.id === field.value }}
                  onPress={() => field.onChange(credential.id)}
                />
              ) : (
                <CredentialRow
                  credential={credential}
                  today={today}
                  subtitle="Attach a document to use this"
                  trailing={undefined}
                  onPress={() => navigation.navigate('EditCredential', { credentialId: credential.id })}
                />
              )
            }
            emptyState={
              <EmptyState
                icon="wallet"
                title="Your wallet is empty"
                message="Add this document once. It stays in your wallet for next time."
              />
            }
          />
        )}
      </LoadedContent>
    </FormScreen>
  );
}
