import { type ReactNode, useState } from 'react';

import type { ComplianceState, Facility } from '@/api/schema.gen';
import { HeaderMenu } from '@/components/feedback/ActionSheet';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState, NoResults } from '@/components/feedback/EmptyState';
import { ChipBar } from '@/components/layout/ChipBar';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { HeaderButton } from '@/components/ui/IconButton';
import { SearchBar } from '@/components/ui/SearchBar';
import type { ScreenProps } from '@/config/routes';
import { STATE_NAMES } from '@/config/states';
import { PROFESSION_LABELS } from '@/features/account/professions';
import { useFacilities } from '@/features/organization/hooks/useFacilities';
import { WorkspaceSwitcher } from '@/features/workspace/components/WorkspaceSwitcher';
import { useOrganization, useWorkspace } from '@/features/workspace/hooks/useWorkspace';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { RosterFilterSheet } from '../components/RosterFilterSheet';
import { RosterRow } from '../components/RosterRow';
import { useRoster } from '../hooks/useRoster';
import { COMPLIANCE_PILLS, type RosterFilter } from '../rosterRules';

const STATE_CHIPS: { value: ComplianceState | undefined; label: string }[] = [
  { value: undefined, label: 'All' },
  ...Object.entries(COMPLIANCE_PILLS).map(([value, { label }]) => ({ value: value as ComplianceState, label })),
];

export function RosterScreen({ navigation, route }: ScreenProps<'Roster'>): ReactNode {
  const today = useToday();
  const organizationId = useOrganization().id;
  const isProgram = useWorkspace().kind === 'program';
  const filterSheet = useDisclosure();
  const facilities = useFacilities().data ?? [];
  const [filter, setFilter] = useState<RosterFilter>({
    complianceState: route.params?.complianceState,
    facilityId: route.params?.facilityId,
  });
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const filterSummary = describeFilter(filter, facilities);
  const inviteMembers = (): void => navigation.navigate('InviteMembers');

  function clearFilters(): void {
    setFilter({});
    setSearchText('');
  }

  const actions = (
    <>
      <HeaderButton icon="options-outline" label="Filter" onPress={filterSheet.open} />
      <HeaderMenu
        title="Roster"
        actions={[
          { icon: 'person-add', title: 'Invite people', onPress: inviteMembers },
          {
            icon: 'cloud-upload',
            title: 'Import a roster',
            onPress: () => navigation.navigate('ImportFile', { kind: 'roster', organizationId }),
          },
          { icon: 'checkbox', title: 'Assign a checklist', onPress: () => navigation.navigate('AssignChecklist') },
          { icon: 'create', title: 'Request a form or a document', onPress: () => navigation.navigate('SendRequest') },
          { icon: 'rocket', title: 'Start onboarding', onPress: () => navigation.navigate('StartOnboarding') },
          { icon: 'megaphone', title: 'Send an announcement', onPress: () => navigation.navigate('Announcement') },
          isProgram && {
            icon: 'flag',
            title: 'Assign a milestone',
            onPress: () => navigation.navigate('AssignMilestone'),
          },
          {
            icon: 'mail',
            title: 'Invitations, admins and former members',
            onPress: () => navigation.navigate('People', { group: 'invited' }),
          },
        ]}
      />
    </>
  );

  return (
    <Screen
      header={
        <Header eyebrow={<WorkspaceSwitcher />} title="Roster" actions={actions}>
          <SearchBar label="Search by name or email" value={searchText} onChange={setSearchText} />
        </Header>
      }
    >
      <ChipBar
        options={STATE_CHIPS}
        selectedValue={filter.complianceState}
        onSelect={(complianceState) => setFilter({ ...filter, complianceState })}
      />
      <PagedList
        query={useRoster({ ...filter, search })}
        header={
          filterSummary !== '' && (
            <Banner
              tone="primary"
              icon="funnel"
              message={filterSummary}
              action={{ label: 'Clear', onPress: clearFilters }}
            />
          )
        }
        renderRow={(entry) => <RosterRow entry={entry} today={today} />}
        emptyState={
          search || filterSummary || filter.complianceState ? (
            <NoResults onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="people"
              title="No members yet"
              message="People appear here once they accept your invitation."
              action={{ label: 'Invite people', icon: 'person-add', onPress: inviteMembers }}
            />
          )
        }
      />
      {filterSheet.isOpen && <RosterFilterSheet filter={filter} onApply={setFilter} onClose={filterSheet.close} />}
    </Screen>
  );
}

function describeFilter(
  { profession, licensedState, facilityId, eligibleOn }: RosterFilter,
  facilities: Facility[],
): string {
  const facility = facilities.find(({ id }) => id === facilityId);
  return joinDetails(
    profession && PROFESSION_LABELS[profession],
    licensedState && `Licensed in ${STATE_NAMES[licensedState]}`,
    facility && `Ready at ${facility.name} ${eligibleOn ? `on ${formatDate(eligibleOn)}` : 'today'}`,
  );
}
