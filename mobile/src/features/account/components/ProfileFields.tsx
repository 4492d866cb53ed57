import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { ChipField } from '@/components/form/ChipField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { STATE_OPTIONS } from '@/config/states';
import { isValidNpi } from '@/utils/checkDigits';
import { toOptions } from '@/utils/collections';

import { PROFESSION_LABELS } from '../professions';
import type { ProfileValues } from '../profileForm';

export function ProfileFields({ form }: { form: UseFormReturn<ProfileValues> }): ReactNode {
  const npi = useWatch({ control: form.control, name: 'npi' }).trim();
  const hasWrongCheckDigit = npi.length === 10 && !isValidNpi(npi);
  return (
    <>
      <TextField form={form} name="name" kind="name" label="Full name" autoComplete="name" nextField="npi" />
      <ChipField form={form} name="profession" label="Profession" options={toOptions(PROFESSION_LABELS)} />
      <TextField
        form={form}
        name="npi"
        kind="integer"
        label="NPI (optional)"
        warning={hasWrongCheckDigit ? 'This NPI may have a typo. You can still save it.' : undefined}
      />
      <SelectField form={form} name="homeState" label="Home state" options={STATE_OPTIONS} />
    </>
  );
}
