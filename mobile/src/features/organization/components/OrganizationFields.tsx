import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import type { OrganizationType } from '@/api/schema.gen';
import { ChipField } from '@/components/form/ChipField';
import { Field } from '@/components/form/Field';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { listTimeZoneOptions } from '@/config/timeZones';
import { ORGANIZATION_TYPES } from '@/features/workspace/organizationTypes';

import type { OrganizationValues } from '../hooks/useOrganizationForm';

const LEAD_TIME_DAYS = [30, 60, 90, 120];

export function OrganizationFields({ form }: { form: UseFormReturn<OrganizationValues> }): ReactNode {
  const [selectedType, timeZone] = useWatch({ control: form.control, name: ['type', 'timeZone'] });
  return (
    <>
      <TextField form={form} name="name" kind="name" label="Organization name" maxLength={200} />
      <Field label="Type">
        <RowGroup>
          {Object.entries(ORGANIZATION_TYPES).map(([type, { icon, label, description }]) => (
            <ListRow
              key={type}
              icon={icon}
              title={label}
              subtitle={description}
              selection={{ role: 'radio', isSelected: type === selectedType }}
              onPress={() => form.setValue('type', type as OrganizationType, { shouldDirty: true })}
            />
          ))}
        </RowGroup>
      </Field>
      <SelectField form={form} name="timeZone" label="Time zone" options={listTimeZoneOptions(timeZone)} />
      <ChipField
        form={form}
        name="leadTimeDays"
        label="Days of warning before a credential expires"
        options={LEAD_TIME_DAYS.map((value) => ({ value, label: String(value) }))}
      />
    </>
  );
}
