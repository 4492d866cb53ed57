import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import type { Document } from '@/api/schema.gen';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { useToast } from '@/components/feedback/ToastProvider';
import { Field } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Header } from '@/components/layout/Header';
import { ChipGroup } from '@/components/ui/ChipGroup';
import type { ScreenProps } from '@/config/routes';
import { toggleItem } from '@/utils/collections';
import { findLoadedRecord } from '@/utils/loadable';

import { listTags } from '../documentRules';
import { useDocumentOperations, useDocuments } from '../hooks/useDocuments';

const TITLE = 'Rename or tag';
const SUGGESTED_TAGS = ['Licenses', 'Certifications', 'Health', 'Insurance', 'School', 'Taxes'];

const schema = z.object({
  name: z.string().trim().min(1, 'Enter a name.'),
  tags: z.array(z.string()),
  newTag: z.string().trim(),
});

export function DocumentFormScreen({ route }: ScreenProps<'DocumentForm'>): ReactNode {
  const documents = useDocuments();
  return (
    <LoadedContent
      query={findLoadedRecord(documents, route.params.documentId)}
      fallbackHeader={<Header isModal title={TITLE} />}
    >
      {(document) => <DocumentForm document={document} knownTags={listTags(documents.data ?? [])} />}
    </LoadedContent>
  );
}

function DocumentForm({ document, knownTags }: { document: Document; knownTags: string[] }): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const { updateDocument } = useDocumentOperations(document);
  const form = useZodForm(schema, { name: document.name, tags: document.tags, newTag: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'tags' });
  const tagOptions = [...new Set([...knownTags, ...SUGGESTED_TAGS])].map((tag) => ({ value: tag, label: tag }));

  async function saveDocument({ name, tags, newTag }: z.infer<typeof schema>): Promise<void> {
    await updateDocument({ name, tags: newTag === '' || tags.includes(newTag) ? tags : [...tags, newTag] });
    showToast('Document saved');
    navigation.goBack();
  }

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save" onSubmit={saveDocument}>
      <TextField form={form} name="name" label="Name" />
      <Field label="Tags" error={fieldState.error?.message}>
        <ChipGroup
          role="checkbox"
          options={tagOptions}
          selectedValues={field.value}
          onPress={(tag) => field.onChange(toggleItem(field.value, tag))}
        />
      </Field>
      <TextField form={form} name="newTag" label="New tag (optional)" maxLength={40} submitsForm />
    </FormScreen>
  );
}
