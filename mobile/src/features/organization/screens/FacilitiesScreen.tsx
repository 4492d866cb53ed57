import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { FloatingButton } from '@/components/ui/FloatingButton';
import type { ScreenProps } from '@/config/routes';
import { combineLoadables } from '@/utils/loadable';

import { FacilityRow } from '../components/FacilityRow';
import { useEligibilityCounts, useFacilities } from '../hooks/useFacilities';
import { useRequirementSets } from '../hooks/useRequirementSets';

export function FacilitiesScreen({ navigation }: ScreenProps<'Facilities'>): ReactNode {
  const query = combineLoadables(useFacilities(), useRequirementSets());
  const eligibilityQuery = useEligibilityCounts();
  const addFacility = (): void => navigation.navigate('FacilityForm');
  return (
    <Screen header={<Header title="Facilities" />}>
      <LoadedContent query={query}>
        {([facilities, sets]) => (
          <>
            <GroupedList
              hasFloatingButton
              onRefresh={combineLoadables(query, eligibilityQuery).refetch}
              groups={facilities.map((facility) => ({ items: [facility] }))}
              renderRow={(facility) => (
                <FacilityRow
                  facility={facility}
                  setName={sets.find(({ id }) => id === facility.requirementSetId)?.name}
                  eligibility={eligibilityQuery.data?.find(({ facilityId }) => facilityId === facility.id)}
                />
              )}
              emptyState={
                <EmptyState
                  icon="business"
                  title="No facilities yet"
                  message="Add the places your people work, and see who is ready for each."
                  action={{ label: 'Add a facility', icon: 'add', onPress: addFacility }}
                />
              }
            />
            {facilities.length > 0 && <FloatingButton label="Add a facility" onPress={addFacility} />}
          </>
        )}
      </LoadedContent>
    </Screen>
  );
}
