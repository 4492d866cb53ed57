import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { Profession } from '@/api/schema.gen';
import { Sheet } from '@/components/feedback/Sheet';
import { ChipField } from '@/components/form/ChipField';
import { DateField } from '@/components/form/DateField';
import { SelectField } from '@/components/form/SelectField';
import { useZodForm } from '@/components/form/useZodForm';
import { Row } from '@/components/layout/Stack';
import { Button } from '@/components/ui/Button';
import { STATE_OPTIONS } from '@/config/states';
import { PROFESSION_LABELS } from '@/features/account/professions';
import { useFacilities } from '@/features/organization/hooks/useFacilities';
import { useToday } from '@/hooks/useToday';
import { toOptions } from '@/utils/collections';

import type { RosterFilter } from '../rosterRules';

const ANY_OPTION = { value: '', label: 'Any' };

const schema = z.object({
  profession: z.custom<Profession | ''>(),
  licensedState: z.string(),
  facilityId: z.string(),
  eligibleOn: z.string(),
});

interface RosterFilterSheetProps {
  filter: RosterFilter;
  onApply: (filter: RosterFilter) => void;
  onClose: () => void;
}

/** Edits a draft of every filter but the compliance state, which has its own chips. */
export function RosterFilterSheet({ filter, onApply, onClose }: RosterFilterSheetProps): ReactNode {
  const today = useToday();
  const facilities = useFacilities().data ?? [];
  const { profession = '', licensedState = '', facilityId = '', eligibleOn = today } = filter;
  const form = useZodForm(schema, { profession, licensedState, facilityId, eligibleOn });
  const draft = useWatch({ control: form.control });

  function applyFilter(values: typeof draft): void {
    onApply({
      complianceState: filter.complianceState,
      profession: values.profession || undefined,
      licensedState: values.licensedState || undefined,
      facilityId: values.facilityId || undefined,
      eligibleOn: values.facilityId ? values.eligibleOn : undefined,
    });
    onClose();
  }

  return (
    <Sheet title="Filter the roster" onClose={onClose}>
      <ChipField
        form={form}
        name="profession"
        label="Profession"
        options={[ANY_OPTION, ...toOptions(PROFESSION_LABELS)]}
      />
      <SelectField form={form} name="licensedState" label="Licensed in" options={[ANY_OPTION, ...STATE_OPTIONS]} />
      <SelectField
        form={form}
        name="facilityId"
        label="Ready to work at"
        options={[ANY_OPTION, ...facilities.map(({ id, name }) => ({ value: id, label: name }))]}
      />
      {draft.facilityId !== '' && <DateField form={form} name="eligibleOn" label="On" />}
      <Row>
        <Button isFlexible label="Clear" variant="secondary" onPress={() => applyFilter({})} />
        <Button isFlexible label="Apply" onPress={() => applyFilter(draft)} />
      </Row>
    </Sheet>
  );
}
