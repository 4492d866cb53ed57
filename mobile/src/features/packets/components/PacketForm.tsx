import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import type { Credential, Document, PacketSection } from '@/api/schema.gen';
import { EmptyState, NoResults } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { FieldMessage } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { GroupedList, type ListGroup } from '@/components/layout/GroupedList';
import { SearchBar } from '@/components/ui/SearchBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { DocumentRow } from '@/features/documents/components/DocumentRow';
import { filterDocuments } from '@/features/documents/documentRules';
import { useDocuments } from '@/features/documents/hooks/useDocuments';
import { CredentialRow } from '@/features/wallet/components/CredentialRow';
import { useCredentials } from '@/features/wallet/hooks/useCredentials';
import { groupByCategory, searchCredentials } from '@/features/wallet/walletGroups';
import { useToday } from '@/hooks/useToday';
import { toggleItem } from '@/utils/collections';
import { combineLoadables } from '@/utils/loadable';

import { countItems } from '../packetRules';
import { SectionsField } from './SectionsField';

const schema = z
  .object({
    name: z.string().trim().min(1, 'Give the packet a name.'),
    credentialIds: z.array(z.string()).max(200, 'A packet holds at most 200 credentials.'),
    documentIds: z.array(z.string()).max(200, 'A packet holds at most 200 documents.'),
    sections: z.array(z.custom<PacketSection>()),
  })
  .refine((values) => countItems(values) > 0, { path: ['credentialIds'], message: 'Choose at least one item.' });

export type PacketFormValues = z.infer<typeof schema>;

interface PacketFormProps {
  title: string;
  initialValues: Partial<PacketFormValues> | undefined;
  onSubmit: (values: PacketFormValues) => Promise<void>;
}

/** The builder: a name, and a choice among the user's credentials and documents. */
export function PacketForm({ title, initialValues = {}, onSubmit }: PacketFormProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const query = combineLoadables(useCredentials(), useDocuments());
  const [credentials, documents] = query.data ?? [[], []];
  const [searchText, setSearchText] = useState('');
  const { name = '', credentialIds = [], documentIds = [], sections = [] } = initialValues;
  const form = useZodForm(schema, { name, credentialIds, documentIds, sections });
  const credentialSelection = useController({ control: form.control, name: 'credentialIds' });
  const documentSelection = useController({ control: form.control, name: 'documentIds' });
  const sectionSelection = useController({ control: form.control, name: 'sections' });
  const selectedCount =
    credentialSelection.field.value.length + documentSelection.field.value.length + sectionSelection.field.value.length;

  const groups: ListGroup<Credential | Document>[] = [
    ...groupByCategory(searchCredentials(credentials, searchText)),
    { header: { title: 'Documents' }, items: filterDocuments(documents, searchText) },
  ];

  function selectCurrentCredentials(): void {
    const current = credentials.filter(({ archived, status }) => !archived && status !== 'expired');
    const currentIds = groupByCategory(current).flatMap(({ items }) => items.map(({ id }) => id));
    credentialSelection.field.onChange([...new Set([...currentIds, ...credentialSelection.field.value])]);
  }

  function renderRow(item: Credential | Document): ReactNode {
    const isCredential = 'category' in item;
    const { value, onChange } = (isCredential ? credentialSelection : documentSelection).field;
    const rowProps = {
      selection: { role: 'checkbox', isSelected: value.includes(item.id) } as const,
      onPress: () => onChange(toggleItem(value, item.id)),
    };
    return isCredential ? (
      <CredentialRow credential={item} today={today} trailing={null} {...rowProps} />
    ) : (
      <DocumentRow document={item} {...rowProps} />
    );
  }

  return (
    <FormScreen
      hasOwnScrolling
      title={title}
      form={form}
      submitLabel="Save packet"
      isSubmitDisabled={!query.data}
      onSubmit={onSubmit}
    >
      <LoadedContent query={query}>
        {() => (
          <GroupedList
            header={
              <>
                <TextField
                  form={form}
                  name="name"
                  kind="name"
                  label="Packet name"
                  hint="Recipients see this name."
                  maxLength={200}
                />
                <SectionsField value={sectionSelection.field.value} onChange={sectionSelection.field.onChange} />
                <SectionHeader
                  title={`${selectedCount} selected`}
                  action={
                    credentials.length > 0
                      ? { label: 'Select all current', onPress: selectCurrentCredentials }
                      : undefined
                  }
                />
                <FieldMessage
                  error={(credentialSelection.fieldState.error ?? documentSelection.fieldState.error)?.message}
                />
                {credentials.length + documents.length > 0 && (
                  <SearchBar label="Search credentials and documents" value={searchText} onChange={setSearchText} />
                )}
              </>
            }
            groups={groups}
            renderRow={renderRow}
            emptyState={
              searchText === '' ? (
                <EmptyState
                  icon="wallet"
                  title="Nothing to include yet"
                  message="Add a credential and it will appear here."
                  action={{
                    label: 'Add a credential',
                    variant: 'secondary',
                    onPress: () => navigation.navigate('AddCredential'),
                  }}
                />
              ) : (
                <NoResults onClear={() => setSearchText('')} />
              )
            }
          />
        )}
      </LoadedContent>
    </FormScreen>
  );
}
