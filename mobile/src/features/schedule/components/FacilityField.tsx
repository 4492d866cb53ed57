import type { ReactNode } from 'react';

import type { Facility } from '@/api/schema.gen';
import { SelectField } from '@/components/form/SelectField';

import type { ScheduleForm } from '../scheduleForm';
import { NO_FACILITY_ID } from '../weekRows';

const NO_FACILITY_OPTION = { value: NO_FACILITY_ID, label: 'No facility', description: 'Credentials aren’t checked' };

export function FacilityField({
  form,
  facilities,
  isOptional,
}: {
  form: ScheduleForm;
  facilities: Facility[];
  isOptional?: boolean;
}): ReactNode {
  const options = facilities.map(({ id, name, state }) => ({ value: id, label: name, description: state }));
  return (
    <SelectField
      form={form}
      name="facilityId"
      label="Facility"
      options={isOptional ? [...options, NO_FACILITY_OPTION] : options}
      hint={facilities.length === 0 ? 'To check credentials, add facilities under More.' : undefined}
      // An override is given for one person at one facility.
      onSelect={() => form.setValue('overrideReason', '')}
    />
  );
}
