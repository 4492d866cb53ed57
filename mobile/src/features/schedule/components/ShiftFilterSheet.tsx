import type { ReactNode } from 'react';

import type { Facility } from '@/api/schema.gen';
import { Field } from '@/components/form/Field';
import { FilterSheet } from '@/components/form/FilterSheet';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { toOptions } from '@/utils/collections';

import { SHIFT_KIND_LABELS } from '../shiftRules';
import type { ShiftFilter } from '../weekRows';

interface ShiftFilterSheetProps {
  facilities: Facility[];
  filter: ShiftFilter;
  onApply: (filter: ShiftFilter) => void;
  onClose: () => void;
}

export function ShiftFilterSheet({ facilities, ...props }: ShiftFilterSheetProps): ReactNode {
  const allOption = { value: undefined, label: 'All' };
  return (
    <FilterSheet<ShiftFilter> title="Filter shifts" emptyFilter={{}} {...props}>
      {(draft, setDraft) => (
        <>
          <Field label="Facility">
            <ChipGroup
              options={[allOption, ...facilities.map(({ id, name }) => ({ value: id, label: name }))]}
              selectedValues={[draft.facilityId]}
              onPress={(facilityId) => setDraft({ ...draft, facilityId })}
            />
          </Field>
          <Field label="Type">
            <ChipGroup
              options={[allOption, ...toOptions(SHIFT_KIND_LABELS)]}
              selectedValues={[draft.kind]}
              onPress={(kind) => setDraft({ ...draft, kind })}
            />
          </Field>
          <Field label="Credentials">
            <ChipGroup
              options={[allOption, { value: true, label: 'At risk only' }]}
              selectedValues={[draft.isAtRiskOnly]}
              onPress={(isAtRiskOnly) => setDraft({ ...draft, isAtRiskOnly })}
            />
          </Field>
        </>
      )}
    </FilterSheet>
  );
}
