import { type ReactNode, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import type { FormField, FormFieldType } from '@/api/schema.gen';
import { ActionSheet } from '@/components/feedback/ActionSheet';
import { FieldMessage } from '@/components/form/Field';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useServices } from '@/contexts/RuntimeContext';
import { useDisclosure } from '@/hooks/useDisclosure';

import { FieldSheet } from './FieldSheet';
import {
  buildField,
  describeField,
  FIELD_TYPES,
  hasSignatureField,
  insertField,
  MAX_FIELD_COUNT,
  type TemplateFormValues,
  upsertField,
} from '../templateRules';

/** The builder's list of fields, with the controls that add, edit, move, duplicate and remove them. */
export function FieldListEditor({ form }: { form: UseFormReturn<TemplateFormValues> }): ReactNode {
  const { random } = useServices();
  const {
    field: { value: fields, onChange: setFields },
    fieldState,
  } = useController({ control: form.control, name: 'fields' });
  const typeSheet = useDisclosure();
  const [editedField, setEditedField] = useState<FormField>();
  const [menuField, setMenuField] = useState<FormField>();
  const addableTypes = (Object.keys(FIELD_TYPES) as FormFieldType[]).filter(
    (type) => fields.length < MAX_FIELD_COUNT && !(type === 'signature' && hasSignatureField(fields)),
  );

  function renderMenu(field: FormField): ReactNode {
    const index = fields.findIndex(({ key }) => key === field.key);
    const duplicateField = (): void =>
      setFields(insertField(fields, { ...field, key: buildField(field.type, random.generateId()).key }, index + 1));
    return (
      <ActionSheet
        title={field.label}
        onClose={() => setMenuField(undefined)}
        actions={[
          index > 0 && {
            icon: 'arrow-up',
            title: 'Move up',
            onPress: () => setFields(insertField(fields, field, index - 1)),
          },
          index < fields.length - 1 && {
            icon: 'arrow-down',
            title: 'Move down',
            onPress: () => setFields(insertField(fields, field, index + 1)),
          },
          addableTypes.includes(field.type) && { icon: 'copy', title: 'Duplicate', onPress: duplicateField },
          {
            icon: 'trash',
            tone: 'danger',
            title: 'Remove',
            onPress: () => setFields(fields.filter(({ key }) => key !== field.key)),
          },
        ]}
      />
    );
  }

  return (
    <>
      <SectionHeader title="Fields" summary={fields.length || undefined} />
      <RowGroup>
        {fields.map((field) => (
          <ListRow
            key={field.key}
            icon={FIELD_TYPES[field.type].icon}
            title={field.label}
            subtitle={describeField(field)}
            onPress={() => setEditedField(field)}
            action={
              <IconButton
                icon="ellipsis-vertical"
                label={`Options for ${field.label}`}
                onPress={() => setMenuField(field)}
              />
            }
          />
        ))}
      </RowGroup>
      <FieldMessage
        error={fieldState.error?.message}
        hint={addableTypes.length === 0 ? `A form can have ${MAX_FIELD_COUNT} fields.` : undefined}
      />
      <Button
        label="Add a field"
        icon="add"
        variant="secondary"
        isDisabled={addableTypes.length === 0}
        onPress={typeSheet.open}
      />
      {typeSheet.isOpen && (
        <ActionSheet
          title="Add a field"
          onClose={typeSheet.close}
          actions={addableTypes.map((type) => ({
            icon: FIELD_TYPES[type].icon,
            title: FIELD_TYPES[type].label,
            subtitle: FIELD_TYPES[type].description,
            onPress: () => setEditedField(buildField(type, random.generateId())),
          }))}
        />
      )}
      {menuField && renderMenu(menuField)}
      {editedField && (
        <FieldSheet
          field={editedField}
          onSave={(field) => setFields(upsertField(fields, field))}
          onClose={() => setEditedField(undefined)}
        />
      )}
    </>
  );
}
