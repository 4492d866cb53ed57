import { useNavigation } from '@react-navigation/native';
import { type ReactNode, type RefObject, useContext, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useConfirm } from '@/components/feedback/DialogProvider';
import { useToast } from '@/components/feedback/ToastProvider';
import { Button } from '@/components/ui/Button';
import { HeaderButton } from '@/components/ui/IconButton';
import { useAction } from '@/hooks/useAction';
import { useRecordId } from '@/hooks/useRecordId';
import type { StoredRecord, WritableResource } from '@/sync/resource';
import { useDeleteRecord } from '@/sync/useDeleteRecord';
import { useSaveRecord } from '@/sync/useSaveRecord';

import { FormScreen } from './FormScreen';
import { SubmitContext } from './SubmitContext';

interface RecordFormScreenProps<Item extends StoredRecord, Values, FormValues extends FieldValues> {
  /** Names the record in the title, toasts and dialogs, such as "Case". */
  noun: string;
  title?: string;
  resource: WritableResource<Item, Values>;
  /** Undefined adds a record. */
  record: Item | undefined;
  form: UseFormReturn<FormValues>;
  toRecordValues: (values: FormValues) => Values | Promise<Values>;
  /** Offers Delete for an existing record, and says what will be lost. */
  deletionMessage?: string;
  /** Offers "Save and add another" for a new record, and runs in place of closing the form. */
  onAddAnother?: () => void;
  children: ReactNode;
}

/** A FormScreen that adds, edits or deletes one of the user's own records. */
export function RecordFormScreen<Item extends StoredRecord, Values, FormValues extends FieldValues>(
  props: RecordFormScreenProps<Item, Values, FormValues>,
): ReactNode {
  const { noun, resource, form, deletionMessage, onAddAnother } = props;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const saveRecord = useSaveRecord(resource);
  const deleteRecord = useDeleteRecord(resource);
  // The write is based on the record as the user first saw it, even if a refetch changes it meanwhile.
  const [record] = useState(props.record);
  const id = useRecordId(record?.id);
  const isAddingAnotherRef = useRef(false);
  const isDeletedRef = useRef(false);

  async function saveForm(formValues: FormValues): Promise<void> {
    const finishForm = isAddingAnotherRef.current && onAddAnother ? onAddAnother : () => navigation.goBack();
    await saveRecord({ id, values: await props.toRecordValues(formValues), baseUpdatedAt: record?.updatedAt });
    showToast(`${noun} saved`);
    finishForm();
  }

  const deletion = useAction(async (message: string) => {
    const title = `Delete this ${noun.toLowerCase()}?`;
    if (!(await confirm({ title, message, confirmLabel: 'Delete', isDestructive: true }))) return;
    await deleteRecord(id);
    isDeletedRef.current = true;
    navigation.goBack();
    showToast(`${noun} deleted`);
  });

  return (
    <FormScreen
      title={props.title ?? `${record ? 'Edit' : 'Add'} ${noun.toLowerCase()}`}
      form={form}
      submitLabel="Save"
      onSubmit={saveForm}
      canDiscardRef={isDeletedRef}
      headerActions={
        record && deletionMessage ? (
          <HeaderButton
            icon="trash-outline"
            label={`Delete ${noun.toLowerCase()}`}
            onPress={() => deletion.run(deletionMessage)}
          />
        ) : null
      }
      secondaryAction={!record && onAddAnother && <AddAnotherButton isPressedRef={isAddingAnotherRef} />}
    >
      {props.children}
    </FormScreen>
  );
}

function AddAnotherButton({ isPressedRef }: { isPressedRef: RefObject<boolean> }): ReactNode {
  const submitForm = useContext(SubmitContext);
  const submission = useAction(async () => {
    isPressedRef.current = true;
    await submitForm?.();
    isPressedRef.current = false;
  });
  return <Button isFlexible label="Save and add another" variant="secondary" onPress={submission.run} />;
}
