import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { RowGroup } from '@/components/ui/Card';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ScreenProps } from '@/config/routes';
import { useCatalog } from '@/features/wallet/hooks/useCatalog';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { combineLoadables } from '@/utils/loadable';
import { formatCount, joinDetails } from '@/utils/text';

import { useFacilities } from '../hooks/useFacilities';
import { useRequirementSets } from '../hooks/useRequirementSets';
import { listStarterSets } from '../requirementSetRules';

export function RequirementSetsScreen({ navigation }: ScreenProps<'RequirementSets'>): ReactNode {
  const query = combineLoadables(useRequirementSets(), useFacilities());
  const starterSets = listStarterSets(useCatalog(), useOrganization().type);
  return (
    <Screen header={<Header title="Requirement sets" />}>
      <LoadedContent query={query}>
        {([sets, facilities]) => (
          <GroupedList
            hasFloatingButton
            onRefresh={query.refetch}
            groups={[{ header: { title: 'Your sets' }, items: sets }]}
            renderRow={(set) => (
              <ListRow
                icon="list"
                title={set.name}
                subtitle={joinDetails(
                  formatCount(set.items.length, 'item'),
                  facilities
                    .filter(({ requirementSetId }) => requirementSetId === set.id)
                    .map(({ name }) => name)
                    .join(', '),
                )}
                onPress={() => navigation.navigate('RequirementSetForm', { setId: set.id, draft: set })}
                action={
                  <IconButton
                    icon="copy-outline"
                    label={`Duplicate ${set.name}`}
                    onPress={() =>
                      navigation.navigate('RequirementSetForm', {
                        draft: { name: `${set.name} copy`, items: set.items },
                      })
                    }
                  />
                }
              />
            )}
            emptyState={
              <EmptyState
                icon="list"
                title="Say what you require once"
                message="A set becomes a checklist for your people, and fills their packets."
              />
            }
            footer={
              starterSets.length > 0 && (
                <>
                  <SectionHeader title="Start from a template" />
                  <RowGroup>
                    {starterSets.map((draft) => (
                      <ListRow
                        key={draft.name}
                        icon="sparkles"
                        title={draft.name}
                        subtitle={`${formatCount(draft.items.length, 'usual item')}, yours to edit`}
                        onPress={() => navigation.navigate('RequirementSetForm', { draft })}
                      />
                    ))}
                  </RowGroup>
                </>
              )
            }
          />
        )}
      </LoadedContent>
      <FloatingButton label="New requirement set" onPress={() => navigation.navigate('RequirementSetForm')} />
    </Screen>
  );
}
