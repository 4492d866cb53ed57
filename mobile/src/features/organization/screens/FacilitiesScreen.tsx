import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { ScreenProps } from '@/config/routes';
import { STATE_NAMES } from '@/config/states';
import { combineLoadables } from '@/utils/loadable';
import { joinDetails } from '@/utils/text';

import { useFacilities } from '../hooks/useFacilities';
import { useRequirementSets } from '../hooks/useRequirementSets';

export function FacilitiesScreen({ navigation }: ScreenProps<'Facilities'>): ReactNode {
  const query = combineLoadables(useFacilities(), useRequirementSets());
  const addFacility = (): void => navigation.navigate('FacilityForm');
  return (
    <Screen header={<Header title="Facilities" />}>
      <LoadedContent query={query}>
        {([facilities, sets]) => (
          <>
            <GroupedList
              hasFloatingButton
              onRefresh={query.refetch}
              groups={[{ items: facilities }]}
              renderRow={(facility) => (
                <ListRow
                  icon="business"
                  title={facility.name}
                  subtitle={joinDetails(
                    STATE_NAMES[facility.state],
                    sets.find(({ id }) => id === facility.requirementSetId)?.name ?? 'No requirements',
                  )}
                  onPress={() => navigation.navigate('FacilityForm', { facility })}
                  action={
                    <IconButton
                      icon="people-outline"
                      label={`Who is ready at ${facility.name}`}
                      onPress={() => navigation.navigate('Roster', { facilityId: facility.id })}
                    />
                  }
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
