import { type ReactNode, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import type { RequirementItem } from '@/api/schema.gen';
import { useToast } from '@/components/feedback/ToastProvider';
import { FieldMessage } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { HeaderButton } from '@/components/ui/IconButton';
import type { ScreenProps } from '@/config/routes';
import { useServices } from '@/contexts/RuntimeContext';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useRecordId } from '@/hooks/useRecordId';

import { RequirementItemList } from '../components/RequirementItemList';
import { useRequirementSetOperations } from '../hooks/useRequirementSets';

const schema = z.object({
  name: z.string().trim().min(1, 'Give the set a name.'),
  items: z
    .array(z.custom<RequirementItem>())
    .min(1, 'Add at least one item.')
    .max(100, 'A set can have up to 100 items.'),
});

export function RequirementSetFormScreen({ navigation, route }: ScreenProps<'RequirementSetForm'>): ReactNode {
  const { setId, draft } = route.params ?? {};
  const { random } = useServices();
  const showToast = useToast();
  const isDeletedRef = useRef(false);
  const { saveSet, deleteSet } = useRequirementSetOperations(useRecordId(setId));
  // A duplicate's items get ids of their own.
  const [initialItems] = useState(() =>
    (draft?.items ?? []).map((item) => ({ ...item, id: (setId && item.id) ?? random.generateId() })),
  );
  const form = useZodForm(schema, { name: draft?.name ?? '', items: initialItems });
  const { field, fieldState } = useController({ control: form.control, name: 'items' });
  const deletion = useConfirmedAction(
    {
      title: `Delete ${draft?.name}?`,
      message: 'Its checklists and waivers are removed. Approved credentials stay approved.',
      confirmLabel: 'Delete',
      successMessage: 'Requirement set deleted',
    },
    async () => {
      await deleteSet();
      isDeletedRef.current = true;
      navigation.goBack();
    },
  );

  async function submitSet(values: z.infer<typeof schema>): Promise<void> {
    await saveSet(values);
    showToast('Requirement set saved');
    navigation.goBack();
  }

  return (
    <FormScreen
      title={setId ? 'Edit requirement set' : 'New requirement set'}
      form={form}
      submitLabel="Save set"
      canDiscardRef={isDeletedRef}
      headerActions={
        setId !== undefined && <HeaderButton icon="trash-outline" label="Delete set" onPress={deletion.run} />
      }
      onSubmit={submitSet}
    >
      <TextField form={form} name="name" label="Name" placeholder="Such as CRNA requirements" maxLength={200} />
      <RequirementItemList items={field.value} onChange={field.onChange} />
      <FieldMessage error={fieldState.error?.message} />
    </FormScreen>
  );
}
