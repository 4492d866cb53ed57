import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FieldMessage, type FieldProps } from '@/components/form/Field';
import { OptionSheet } from '@/components/form/OptionSheet';
import { Row } from '@/components/layout/Stack';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useDisclosure } from '@/hooks/useDisclosure';
import { selectByIds } from '@/utils/collections';

import { describeDocument } from '../documentRules';
import { DocumentRow } from './DocumentRow';
import { UploadRow } from './UploadRow';
import { useDocuments } from '../hooks/useDocuments';
import { useFileSources } from '../hooks/useFileSources';
import type { Uploader } from '../hooks/useUploads';

/** The value is a list of document ids. Call `uploader.waitForUploads` before saving it. */
export function AttachmentsField<Values extends FieldValues>({
  form,
  name,
  label,
  uploader,
}: FieldProps<Values> & { uploader: Uploader }): ReactNode {
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control: form.control, name });
  const attachedIds: string[] = field.value;
  const { data: documents = [] } = useDocuments();
  const otherDocuments = documents.filter(({ id }) => !attachedIds.includes(id));
  const documentSheet = useDisclosure();
  const sources = useFileSources((files) => attachDocuments(uploader.startUploads(files)));

  function attachDocuments(ids: string[]): void {
    field.onChange([...form.getValues(name), ...ids]);
  }

  function detachDocument(id: string): void {
    uploader.cancelUpload(id);
    field.onChange(attachedIds.filter((attachedId) => attachedId !== id));
  }

  return (
    <>
      <SectionHeader
        title={label}
        action={otherDocuments.length > 0 ? { label: 'From Documents', onPress: documentSheet.open } : undefined}
      />
      <RowGroup>
        {selectByIds(documents, attachedIds).map((document) => (
          <DocumentRow
            key={document.id}
            document={document}
            onPress={() => navigation.navigate('DocumentPreview', { documentId: document.id })}
            action={
              <IconButton icon="close" label={`Remove ${document.name}`} onPress={() => detachDocument(document.id)} />
            }
          />
        ))}
        {uploader.uploads.map((upload) => (
          <UploadRow key={upload.id} upload={upload} onRetry={uploader.retryUpload} onRemove={detachDocument} />
        ))}
      </RowGroup>
      <FieldMessage error={fieldState.error?.message} />
      <Row gap="sm" canWrap>
        {sources.map(({ title, icon, onPress }) => (
          <Button key={title} label={title} icon={icon} variant="secondary" isCompact isFlexible onPress={onPress} />
        ))}
      </Row>
      {documentSheet.isOpen && (
        <OptionSheet
          title="Attach a document"
          options={otherDocuments.map((document) => ({
            value: document.id,
            label: document.name,
            description: describeDocument(document),
            icon: 'document-text',
            keywords: document.tags,
          }))}
          onSelect={(id) => attachDocuments([id])}
          onClose={documentSheet.close}
        />
      )}
    </>
  );
}
