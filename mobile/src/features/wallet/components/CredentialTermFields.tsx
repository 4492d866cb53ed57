import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { Banner } from '@/components/feedback/Banner';
import { ChipField } from '@/components/form/ChipField';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/Field';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { toOptions } from '@/utils/collections';
import { formatDate } from '@/utils/dates';

import { findCatalogEntry, suggestExpiry } from '../catalogRules';
import type { CredentialFormValues } from '../credentialForm';
import { useCatalog } from '../hooks/useCatalog';
import { CREDIT_TYPE_LABELS } from '../presentation';

/** The dates of a credential, and the hours of a continuing-education credit. */
export function CredentialTermFields({ form }: { form: UseFormReturn<CredentialFormValues> }): ReactNode {
  const [category, title, issuedOn, expiresOn, doesNotExpire] = useWatch({
    control: form.control,
    name: ['category', 'title', 'issuedOn', 'expiresOn', 'doesNotExpire'],
  });
  const suggestedExpiry = suggestExpiry(findCatalogEntry(useCatalog(), title), issuedOn);

  return (
    <>
      {category === 'ceu' && (
        <>
          <TextField form={form} name="ceuHours" kind="decimal" label="Hours" />
          <ChipField form={form} name="creditType" label="Credit type" options={toOptions(CREDIT_TYPE_LABELS)} />
        </>
      )}
      <FieldRow>
        <DateField form={form} name="issuedOn" label="Issued" isOptional />
        {!doesNotExpire && (
          <DateField form={form} name="expiresOn" label="Expires" isOptional initialDate={suggestedExpiry} />
        )}
      </FieldRow>
      {suggestedExpiry !== undefined && expiresOn === '' && !doesNotExpire && (
        <Banner
          tone="primary"
          icon="sparkles"
          title={`Usually expires ${formatDate(suggestedExpiry)}.`}
          message="Check the printed date."
          action={{
            label: 'Use date',
            onPress: () => form.setValue('expiresOn', suggestedExpiry, { shouldDirty: true, shouldValidate: true }),
          }}
        />
      )}
      <SwitchField form={form} name="doesNotExpire" label="Does not expire" />
    </>
  );
}
