import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { RecordLoader } from '@/components/form/RecordLoader';
import type { ScreenProps } from '@/config/routes';
import { useCurrentUser } from '@/contexts/UserContext';
import { useRecordId } from '@/hooks/useRecordId';

import { CredentialForm } from '../components/CredentialForm';
import { applyCatalog, toFormValues } from '../credentialForm';
import { useCatalog } from '../hooks/useCatalog';
import { useCredentials } from '../hooks/useCredentials';

export function AddCredentialScreen({ route }: ScreenProps<'AddCredential'>): ReactNode {
  const target = { id: useRecordId(route.params?.credentialId), versionId: useRecordId() };
  const { prefill = {}, isSuggested = false } = route.params ?? {};
  const prefilledValues = toFormValues(prefill);
  const completedValues = applyCatalog(prefilledValues, useCatalog(), useCurrentUser().homeState);
  return (
    <CredentialForm
      title="Add credential"
      successMessage="Credential added"
      target={target}
      initialValues={isSuggested ? prefilledValues : completedValues}
      notice={
        isSuggested && (
          <Banner
            tone="primary"
            icon="sparkles"
            title="Suggested from your PDF."
            message="Check each value before you save."
          />
        )
      }
    />
  );
}

export function EditCredentialScreen({ route }: ScreenProps<'EditCredential'>): ReactNode {
  const title = 'Edit credential';
  return (
    <RecordLoader title={title} query={useCredentials()} recordId={route.params.credentialId}>
      {(credential) =>
        credential && (
          <CredentialForm
            title={title}
            successMessage="Credential saved"
            target={credential}
            initialValues={toFormValues(credential)}
          />
        )
      }
    </RecordLoader>
  );
}

export function RenewCredentialScreen({ route }: ScreenProps<'RenewCredential'>): ReactNode {
  const title = 'Renew credential';
  const versionId = useRecordId();
  return (
    <RecordLoader title={title} query={useCredentials()} recordId={route.params.credentialId}>
      {(credential) =>
        credential && (
          <CredentialForm
            title={title}
            successMessage="Credential renewed"
            target={{ id: credential.id, updatedAt: credential.updatedAt, versionId }}
            initialValues={{ ...toFormValues(credential), issuedOn: '', expiresOn: '', fileIds: [] }}
            notice={
              <Banner
                tone="primary"
                icon="time"
                message="Your current dates and files are kept as an earlier version. Your packets update by themselves."
              />
            }
          />
        )
      }
    </RecordLoader>
  );
}
