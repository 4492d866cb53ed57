import type { Facility, PacketSourceInput, RequirementSet } from '@/api/schema.gen';
import type { Option } from '@/components/form/OptionSheet';
import { combineLoadables, type Loadable } from '@/utils/loadable';
import { formatCount, joinDetails } from '@/utils/text';

import { useFacilities } from './useFacilities';
import { useRequirementSets } from './useRequirementSets';

export interface SourceOption extends Option {
  source: PacketSourceInput;
}

/** Returns what a checklist or a packet can be made from: each facility that has requirements, then each set. */
export function useRequirementSources(): Loadable<SourceOption[]> {
  const { data, error, refetch } = combineLoadables(useFacilities(), useRequirementSets());
  return { data: data && buildSourceOptions(...data), error, refetch };
}

function buildSourceOptions(facilities: Facility[], sets: RequirementSet[]): SourceOption[] {
  return [
    ...facilities.flatMap(({ id, name, state, requirementSetId }): SourceOption[] => {
      const set = sets.find((candidate) => candidate.id === requirementSetId);
      return set
        ? [
            {
              value: id,
              icon: 'business',
              label: name,
              description: joinDetails(state, set.name),
              source: { facilityId: id },
            },
          ]
        : [];
    }),
    ...sets.map(({ id, name, items }): SourceOption => ({
      value: id,
      icon: 'list',
      label: name,
      description: formatCount(items.length, 'item'),
      source: { requirementSetId: id },
    })),
  ];
}
