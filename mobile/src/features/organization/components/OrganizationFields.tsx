import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { Organization, OrganizationType } from '@/api/schema.gen';
import { ChipField } from '@/components/form/ChipField';
import { Field } from '@/components/form/Field';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { listTimeZoneOptions } from '@/config/timeZones';
import { useCurrentUser } from '@/contexts/UserContext';
import { ORGANIZATION_TYPES } from '@/features/workspace/organizationTypes';

const LEAD_TIME_DAYS = [30, 60, 90, 120];

const schema = z.object({
  adminName: z.string().trim().min(1, 'Enter your name.'),
  name: z.string().trim().min(1, 'Enter the organization’s name.'),
  type: z.custom<OrganizationType>(),
  timeZone: z.string(),
  leadTimeDays: z.number(),
});

export type OrganizationValues = z.infer<typeof schema>;

export function useOrganizationForm(organization?: Organization): UseFormReturn<OrganizationValues> {
  const {
    name = '',
    type = 'group',
    timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
    leadTimeDays = 60,
  } = organization ?? {};
  return useZodForm(schema, { adminName: useCurrentUser().name, name, type, timeZone, leadTimeDays });
}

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
        label="Show credentials as expiring within"
        options={LEAD_TIME_DAYS.map((value) => ({ value, label: `${value} days` }))}
        isScrollable
      />
    </>
  );
}
