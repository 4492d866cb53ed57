import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import type { Credential, Membership } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { useToast } from '@/components/feedback/ToastProvider';
import { FormScreen } from '@/components/form/FormScreen';
import { useZodForm } from '@/components/form/useZodForm';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import type { ScreenProps } from '@/config/routes';
import { useOwnRequirements } from '@/features/requirements/hooks/useOwnRequirements';
import { CredentialRow } from '@/features/wallet/components/CredentialRow';
import { useCredentials } from '@/features/wallet/hooks/useCredentials';
import { groupByCategory } from '@/features/wallet/walletGroups';
import { useMembership, useUpdateSharing } from '@/features/workspace/hooks/useMemberships';
import { useToday } from '@/hooks/useToday';
import { selectByIds, toggleItem } from '@/utils/collections';
import { combineLoadables } from '@/utils/loadable';
import { formatCount } from '@/utils/text';

const TITLE = 'Choose what to share';
const schema = z.object({ credentialIds: z.array(z.string()) });

interface SharingFormProps {
  membership: Membership;
  credentials: Credential[];
  requiredIds: string[];
  suggestedIds: string[];
}

export function ChooseSharedCredentialsScreen({ route }: ScreenProps<'ChooseSharedCredentials'>): ReactNode {
  const { memberId, suggestedIds = [] } = route.params;
  const { data, error, refetch } = useOwnRequirements();
  // Right after joining, the cached list does not have this membership yet, which counts as loading.
  const requirements = { data: data?.find((entry) => entry.memberId === memberId), error, refetch };
  const query = combineLoadables(useCredentials(), requirements);
  const header = <Header isModal title={TITLE} />;
  return (
    <LoadedContent query={useMembership(memberId)} fallbackHeader={header}>
      {(membership) => (
        <LoadedContent query={query} fallbackHeader={header}>
          {([credentials, { requiredCredentialIds }]) => (
            <SharingForm
              membership={membership}
              credentials={credentials}
              requiredIds={requiredCredentialIds}
              suggestedIds={suggestedIds}
            />
          )}
        </LoadedContent>
      )}
    </LoadedContent>
  );
}

function SharingForm({ membership, credentials, requiredIds, suggestedIds }: SharingFormProps): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const today = useToday();
  const updateSharing = useUpdateSharing(membership.id);
  // Preselecting only when consent is turned on keeps a later visit from restoring a withdrawn credential.
  const preselectedIds = membership.shareConsent ? [] : requiredIds;
  const form = useZodForm(schema, {
    credentialIds: [...new Set([...membership.credentialIds, ...preselectedIds, ...suggestedIds])],
  });
  const { value: selectedIds, onChange } = useController({ control: form.control, name: 'credentialIds' }).field;

  async function saveSharing({ credentialIds }: z.infer<typeof schema>): Promise<void> {
    const withdrawCredentialIds = membership.credentialIds.filter((id) => !credentialIds.includes(id));
    await updateSharing({ shareConsent: true, grantCredentialIds: credentialIds, withdrawCredentialIds });
    showToast('Sharing updated');
    navigation.goBack();
  }

  return (
    <FormScreen
      hasOwnScrolling
      title={TITLE}
      form={form}
      submitLabel={getSubmitLabel(selectedIds.length, membership.shareConsent)}
      onSubmit={saveSharing}
    >
      <GroupedList
        header={
          <Banner
            tone="primary"
            icon="shield-checkmark"
            message={`Admins of ${membership.organization.name} will see the credentials you choose, with their files and renewals.`}
          />
        }
        groups={[
          { header: { title: 'Required' }, items: selectByIds(credentials, requiredIds) },
          ...groupByCategory(credentials.filter(({ id }) => !requiredIds.includes(id))),
        ]}
        renderRow={(credential) => (
          <CredentialRow
            credential={credential}
            today={today}
            trailing={null}
            selection={{ role: 'checkbox', isSelected: selectedIds.includes(credential.id) }}
            onPress={() => onChange(toggleItem(selectedIds, credential.id))}
          />
        )}
        emptyState={
          <EmptyState
            icon="wallet"
            title="Nothing to share yet"
            message={
              membership.shareConsent
                ? 'Add a credential, then choose it here.'
                : 'You can turn sharing on now, and choose credentials as you add them.'
            }
            action={{
              label: 'Add a credential',
              variant: 'secondary',
              onPress: () => navigation.navigate('AddCredential'),
            }}
          />
        }
      />
    </FormScreen>
  );
}

function getSubmitLabel(selectedCount: number, shareConsent: boolean): string {
  if (selectedCount > 0) return `Share ${formatCount(selectedCount, 'credential')}`;
  return shareConsent ? 'Share no credentials' : 'Turn on sharing';
}
