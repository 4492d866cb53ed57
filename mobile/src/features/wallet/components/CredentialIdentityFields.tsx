import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { FieldRow } from '@/components/form/Field';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { STATE_OPTIONS } from '@/config/states';
import { useCurrentUser } from '@/contexts/UserContext';
import { isValidDeaNumber } from '@/utils/checkDigits';

import { findCatalogEntry, suggestIssuer } from '../catalogRules';
import { applyCatalog, type CredentialFormValues } from '../credentialForm';
import { useCatalog } from '../hooks/useCatalog';
import { CATEGORY_OPTIONS, getCredentialIcon } from '../presentation';

const DEA_NUMBER_LENGTH = 9;
const OPTIONAL_STATE_OPTIONS = [{ value: '', label: 'None' }, ...STATE_OPTIONS];

/** Category, title, number, state and issuer, which the catalog fills in from one another. */
export function CredentialIdentityFields({ form }: { form: UseFormReturn<CredentialFormValues> }): ReactNode {
  const catalog = useCatalog();
  const { homeState } = useCurrentUser();
  const [category, title, number, state] = useWatch({
    control: form.control,
    name: ['category', 'title', 'number', 'state'],
  });
  const entry = findCatalogEntry(catalog, title);
  const hasDeaTypo =
    entry?.title === 'DEA registration' && number.length >= DEA_NUMBER_LENGTH && !isValidDeaNumber(number);
  const titleOptions = [
    ...catalog.filter((other) => other.category === category),
    ...catalog.filter((other) => other.category !== category),
  ].map((option) => ({
    value: option.title,
    label: option.title,
    description: option.description,
    icon: getCredentialIcon(option),
    keywords: option.aliases,
  }));

  /** Returns the issuer unless it is the catalog's suggestion for the title and state before this change. */
  function getTypedIssuer(): string {
    const issuer = form.getValues('issuer');
    return issuer === suggestIssuer(entry, state) ? '' : issuer;
  }

  function fillFromTitle(): void {
    const filled = applyCatalog({ ...form.getValues(), issuer: getTypedIssuer() }, catalog, homeState);
    for (const name of ['category', 'state', 'issuer', 'doesNotExpire'] as const) form.setValue(name, filled[name]);
  }

  return (
    <>
      <ChipGroup
        isScrollable
        options={CATEGORY_OPTIONS}
        selectedValues={[category]}
        onPress={(value) => form.setValue('category', value, { shouldDirty: true })}
      />
      {category === 'ceu' ? (
        <TextField form={form} name="title" label="Title" placeholder="Course or activity" nextField="number" />
      ) : (
        <SelectField
          form={form}
          name="title"
          label="Title"
          placeholder="Choose or type a title"
          options={titleOptions}
          allowsCustomValue
          onSelect={fillFromTitle}
        />
      )}
      <FieldRow>
        <TextField
          form={form}
          name="number"
          kind="identifier"
          label="Number"
          maxLength={100}
          nextField="issuer"
          warning={hasDeaTypo ? 'This may have a typo. You can still save it.' : undefined}
        />
        <SelectField
          form={form}
          name="state"
          label="State"
          options={OPTIONAL_STATE_OPTIONS}
          onSelect={(newState) => form.setValue('issuer', getTypedIssuer() || suggestIssuer(entry, newState))}
        />
      </FieldRow>
      <TextField form={form} name="issuer" kind="name" label="Issuer" maxLength={200} />
    </>
  );
}
