import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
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
import { useSaveRecord } from '@/sync/useSaveRecord';
import { toggleItem } from '@/utils/collections';
import { findLoadedRecord } from '@/utils/loadable';

import { addTag, listTags } from '../documentRules';
import { documentResource, useDocuments } from '../hooks/useDocuments';

const TITLE = 'Rename or tag';
const SUGGESTED_TAGS = ['Licenses', 'Certifications', 'Health', 'Insurance', 'School', 'Taxes'];

const MAX_TAG_COUNT = 20;

const schema = z
  .object({
    name: z.string().trim().min(1, 'Enter a name.'),
    tags: z.array(z.string()),
    newTag: z.string().trim(),
  })
  .refine(({ tags, newTag }) => addTag(tags, newTag, tags).length <= MAX_TAG_COUNT, {
    path: ['tags'],
    message: `Choose at most ${MAX_TAG_COUNT} tags.`,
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
  const saveRecord = useSaveRecord(documentResource);
  // The write is based on the record as the user first saw it, even if a refetch changes it meanwhile.
  const [baseUpdatedAt] = useState(document.updatedAt);
  const form = useZodForm(schema, { name: document.name, tags: document.tags, newTag: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'tags' });
  const offeredTags = [...new Set([...knownTags, ...SUGGESTED_TAGS])];

  async function saveDocument({ name, tags, newTag }: z.infer<typeof schema>): Promise<void> {
    await saveRecord({ id: document.id, values: { name, tags: addTag(tags, newTag, offeredTags) }, baseUpdatedAt });
    showToast('Document saved');
    navigation.goBack();
  }

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save" onSubmit={saveDocument}>
      <TextField form={form} name="name" label="Name" maxLength={200} />
      <Field label="Tags" error={fieldState.error?.message}>
        <ChipGroup
          role="checkbox"
          options={offeredTags.map((tag) => ({ value: tag, label: tag }))}
          selectedValues={field.value}
          onPress={(tag) => field.onChange(toggleItem(field.value, tag))}
        />
      </Field>
      <TextField form={form} name="newTag" label="New tag (optional)" maxLength={40} submitsForm />
    </FormScreen>
  );
}
