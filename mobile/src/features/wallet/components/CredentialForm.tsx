import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useToast } from '@/components/feedback/ToastProvider';
import { FormScreen } from '@/components/form/FormScreen';
import { useZodForm } from '@/components/form/useZodForm';
import { AttachmentsField } from '@/features/documents/components/AttachmentsField';
import { useUploads } from '@/features/documents/hooks/useUploads';
import { useSaveRecord } from '@/sync/useSaveRecord';

import { type CredentialFormValues, credentialSchema, toCredentialValues } from '../credentialForm';
import { CertificateSuggestions } from './CertificateSuggestions';
import { CredentialIdentityFields } from './CredentialIdentityFields';
import { CredentialTermFields } from './CredentialTermFields';
import { credentialResource } from '../hooks/useCredentials';

interface CredentialFormProps {
  title: string;
  successMessage: string;
  initialValues: CredentialFormValues;
  /** The record and version to write. */
  target: { id: string; versionId: string; archived?: boolean; updatedAt?: string };
  notice?: ReactNode;
}

export function CredentialForm({
  title,
  successMessage,
  initialValues,
  target,
  notice,
}: CredentialFormProps): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const saveRecord = useSaveRecord(credentialResource);
  const uploader = useUploads();
  const form = useZodForm(credentialSchema, initialValues);
  // The write is based on the record as the user first saw it, even if a refetch changes it meanwhile.
  const [{ id, versionId, archived, updatedAt }] = useState(target);

  async function saveCredential(values: CredentialFormValues): Promise<void> {
    await uploader.waitForUploads();
    await saveRecord({ id, values: { ...toCredentialValues(values), versionId, archived }, baseUpdatedAt: updatedAt });
    showToast(successMessage);
    navigation.goBack();
  }

  return (
    <FormScreen title={title} form={form} submitLabel="Save" onSubmit={saveCredential}>
      {notice}
      <CredentialIdentityFields form={form} />
      <CredentialTermFields form={form} />
      <AttachmentsField form={form} name="fileIds" label="Attachments" uploader={uploader} />
      <CertificateSuggestions form={form} />
    </FormScreen>
  );
}
