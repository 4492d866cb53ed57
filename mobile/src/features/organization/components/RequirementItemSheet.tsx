import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { CredentialCategory, Profession, RequirementItem } from '@/api/schema.gen';
import { Field } from '@/components/form/Field';
import { FormSheet } from '@/components/form/FormSheet';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { TextButton } from '@/components/ui/TextButton';
import { STATE_NAMES, STATE_OPTIONS } from '@/config/states';
import { PROFESSION_LABELS } from '@/features/account/professions';
import { findCatalogEntry } from '@/features/wallet/catalogRules';
import { useCatalog } from '@/features/wallet/hooks/useCatalog';
import { CATEGORY_OPTIONS } from '@/features/wallet/presentation';
import { toggleItem, toOptions } from '@/utils/collections';

import { isIssuedByState } from '../requirementSetRules';

const MAX_HORIZON_DAYS = 1095;
const ANY_STATE = 'any';
const STATE_RULE_OPTIONS = [
  { value: '', label: 'The facility’s state' },
  { value: ANY_STATE, label: 'Any state' },
  ...STATE_OPTIONS,
];

const schema = z.object({
  category: z.custom<CredentialCategory>(),
  stateRule: z.string(),
  horizonDays: z
    .string()
    .trim()
    .refine((text) => /^\d*$/.test(text) && Number(text) <= MAX_HORIZON_DAYS, `Enter 0 to ${MAX_HORIZON_DAYS} days.`),
  professions: z.array(z.custom<Profession>()),
});

interface RequirementItemSheetProps {
  item: RequirementItem;
  onSave: (item: RequirementItem) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function RequirementItemSheet({ item, onSave, onRemove, onClose }: RequirementItemSheetProps): ReactNode {
  const isInCatalog = findCatalogEntry(useCatalog(), item.titleMatch) !== undefined;
  const form = useZodForm(schema, {
    category: item.category,
    stateRule: item.state ?? (item.acceptsAnyState ? ANY_STATE : ''),
    horizonDays: String(item.mustBeUnexpiredOnDays),
    professions: item.professions ?? [],
  });
  const [category, professions] = useWatch({ control: form.control, name: ['category', 'professions'] });

  async function saveItem({ stateRule, horizonDays, ...values }: z.infer<typeof schema>): Promise<void> {
    const state = isIssuedByState(category) && stateRule in STATE_NAMES ? stateRule : undefined;
    onSave({
      ...item,
      ...values,
      state,
      acceptsAnyState: stateRule === ANY_STATE,
      mustBeUnexpiredOnDays: Number(horizonDays),
    });
    onClose();
  }

  return (
    <FormSheet title={item.titleMatch} form={form} submitLabel="Done" onSubmit={saveItem} onClose={onClose}>
      {!isInCatalog && <SelectField form={form} name="category" label="Category" options={CATEGORY_OPTIONS} />}
      {isIssuedByState(category) && (
        <SelectField form={form} name="stateRule" label="Issued by" options={STATE_RULE_OPTIONS} />
      )}
      <TextField
        form={form}
        name="horizonDays"
        kind="integer"
        label="Days it must stay valid"
        hint="With 0, it only has to be valid today."
      />
      <Field label="Only for" hint="Leave all off to require it of everyone.">
        <ChipGroup
          role="checkbox"
          options={toOptions(PROFESSION_LABELS)}
          selectedValues={professions}
          onPress={(profession) =>
            form.setValue('professions', toggleItem(professions, profession), { shouldDirty: true })
          }
        />
      </Field>
      <TextButton label="Remove this item" tone="danger" onPress={onRemove} />
    </FormSheet>
  );
}
