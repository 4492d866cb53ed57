import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { VaultEntry, VaultEntryKind } from '@/api/schema.gen';
import { DocumentRow } from '@/features/documents/components/DocumentRow';
import { describeDocument } from '@/features/documents/documentRules';

import { useVaultPath } from '../hooks/useVault';

const KIND_LABELS: Record<VaultEntryKind, string> = {
  credential: 'Credential',
  signed_form: 'Signed form',
  organization_file: 'Our file',
};

/** A document that admins can read, which opens its preview. */
export function VaultRow({ entry }: { entry: Pick<VaultEntry, 'document'> & Partial<VaultEntry> }): ReactNode {
  const navigation = useNavigation();
  const { document, credentialTitle, kind } = entry;
  return (
    <DocumentRow
      document={document}
      collectionPath={useVaultPath()}
      subtitle={kind ? (credentialTitle ?? KIND_LABELS[kind]) : describeDocument(document)}
      onPress={() => navigation.navigate('VaultFile', { fileId: document.id })}
    />
  );
}
