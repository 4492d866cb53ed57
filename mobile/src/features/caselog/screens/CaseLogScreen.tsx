import { type ReactNode, useMemo, useState } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { EmptyState, NoResults } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { HeaderStats } from '@/components/layout/HeaderStats';
import { Screen } from '@/components/layout/Screen';
import { RowGroup } from '@/components/ui/Card';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { HeaderButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { ScreenProps } from '@/config/routes';
import { useCurrentUser } from '@/contexts/UserContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useToday';
import { groupBy, sumDecimalsBy } from '@/utils/aggregates';

import { describeCaseFilter, EMPTY_CASE_FILTER, filterCases } from '../caseFilter';
import { findLatestRole } from '../caseOptions';
import { countCasesThisWeek } from '../caseTotals';
import { CaseExportButton } from '../components/CaseExportButton';
import { CaseFilterSheet } from '../components/CaseFilterSheet';
import { CaseRow } from '../components/CaseRow';
import { CaseTargetsCard } from '../components/CaseTargetsCard';
import { useCaseLogs } from '../hooks/useCaseLogs';
import { useProgramMemberships } from '../hooks/useProgramMemberships';
import { formatDayTitle, formatTotalHours } from '../presentation';

export function CaseLogScreen({ navigation }: ScreenProps<'CaseLog'>): ReactNode {
  const query = useCaseLogs();
  const today = useToday();
  const isTrainee = useCurrentUser().accountType === 'trainee';
  const programName = useProgramMemberships().at(0)?.organization.name;
  const filterSheet = useDisclosure();
  const [filter, setFilter] = useState(EMPTY_CASE_FILTER);
  const filterDescription = describeCaseFilter(filter);
  const latestCase = query.data?.at(0);
  const cases = useMemo(() => filterCases(query.data ?? [], filter), [query.data, filter]);
  const groups = useMemo(() => {
    const repeatAction = {
      label: 'Repeat last',
      onPress: () => navigation.navigate('CaseForm', { prefill: { ...cases[0], date: today } }),
    };
    return groupBy(cases, ({ date }) => date).map(([date, items], index) => ({
      header: { title: formatDayTitle(date, today), action: index === 0 ? repeatAction : undefined },
      items,
    }));
  }, [cases, today, navigation]);
  const stats = [
    { label: 'Cases', singularLabel: 'Case', value: cases.length },
    { label: 'Hours', value: formatTotalHours(sumDecimalsBy(cases, ({ hours }) => hours)) },
    { label: 'This week', value: countCasesThisWeek(cases, today) },
  ];
  const addCase = (): void => navigation.navigate('CaseForm', { prefill: { role: findLatestRole(query.data ?? []) } });
  const clearFilter = (): void => setFilter(EMPTY_CASE_FILTER);

  const header = (
    <Header
      eyebrow={isTrainee ? (programName ?? 'Your clinical experience') : undefined}
      title="Case log"
      actions={
        latestCase && (
          <>
            <HeaderButton icon="options-outline" label="Filter" onPress={filterSheet.open} />
            <CaseExportButton cases={cases} filterDescription={filterDescription} />
          </>
        )
      }
    >
      {latestCase && <HeaderStats stats={stats} />}
    </Header>
  );

  const listHeader = latestCase && (
    <>
      {filterDescription === '' ? (
        isTrainee && <CaseTargetsCard />
      ) : (
        <Banner
          tone="primary"
          icon="options"
          message={filterDescription}
          action={{ label: 'Clear', onPress: clearFilter }}
        />
      )}
      {cases.length > 0 && (
        <RowGroup>
          <ListRow
            icon="stats-chart"
            title="Totals"
            subtitle="By type, procedure, ASA and age"
            onPress={() => navigation.navigate('CaseTotals', { filter })}
          />
        </RowGroup>
      )}
    </>
  );

  return (
    <Screen header={header}>
      <LoadedContent query={query}>
        {() => (
          <GroupedList
            hasFloatingButton
            onRefresh={query.refetch}
            header={listHeader}
            footer={
              <RowGroup>
                <ListRow
                  icon="cloud-upload"
                  title="Import cases"
                  subtitle="From an Excel or CSV file"
                  onPress={() => navigation.navigate('ImportFile', { kind: 'case_log' })}
                />
              </RowGroup>
            }
            groups={groups}
            renderRow={(caseLog) => <CaseRow caseLog={caseLog} />}
            emptyState={
              latestCase ? (
                <NoResults onClear={clearFilter} />
              ) : (
                <EmptyState
                  icon="pulse"
                  title="No cases yet"
                  message="Log each case in a few taps. Your totals are ready when a program or a facility asks."
                  action={{ label: 'Log your first case', icon: 'add', onPress: addCase }}
                />
              )
            }
          />
        )}
      </LoadedContent>
      {latestCase && <FloatingButton label="Add case" onPress={addCase} />}
      {filterSheet.isOpen && <CaseFilterSheet filter={filter} onApply={setFilter} onClose={filterSheet.close} />}
    </Screen>
  );
}
