import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Credential } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { HeaderStats } from '@/components/layout/HeaderStats';
import { Screen } from '@/components/layout/Screen';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { ListRow } from '@/components/ui/ListRow';
import { MeterCard } from '@/components/ui/MeterCard';
import { SyncStatus } from '@/components/ui/SyncStatus';
import { Text } from '@/components/ui/Text';
import { CREDIT_TYPE_LABELS } from '@/features/wallet/presentation';
import { useToday } from '@/hooks/useToday';
import { countDaysBetween, formatDate } from '@/utils/dates';
import { formatNumber } from '@/utils/numbers';
import { joinDetails } from '@/utils/text';

import { countsTowardTarget, isInCycle, measureCreditTargets, sumCreditHours } from '../creditRules';
import { type CreditProgress, useCreditProgress } from '../hooks/useCreditProgress';

const TITLE = 'Continuing education';

export function ContinuingEducationScreen(): ReactNode {
  const query = useCreditProgress();
  return (
    <LoadedContent query={query} fallbackHeader={<Header title={TITLE} />}>
      {(progress) => <CreditList {...progress} onRefresh={query.refetch} />}
    </LoadedContent>
  );
}

function CreditList({
  board,
  cycle,
  credits,
  onRefresh,
}: CreditProgress & { onRefresh: () => Promise<unknown> }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const isCountable = (credit: Credential): boolean =>
    credit.issuedOn !== undefined && board.targets.some((target) => countsTowardTarget(credit, target));
  const countedCredits = credits.filter((credit) => isCountable(credit) && isInCycle(credit, cycle));
  const groups = [
    { header: { title: 'This cycle' }, items: countedCredits },
    {
      header: { title: 'Not counted: check type and date' },
      items: credits.filter((credit) => !isCountable(credit)),
    },
    {
      header: { title: 'Other cycles' },
      items: credits.filter((credit) => isCountable(credit) && !isInCycle(credit, cycle)),
    },
  ];
  const stats = [
    { label: 'Hours this cycle', value: sumCreditHours(countedCredits) },
    cycle.isEstimated
      ? { label: 'Activities', singularLabel: 'Activity', value: countedCredits.length }
      : { label: 'Days left', singularLabel: 'Day left', value: countDaysBetween(today, cycle.endsOn) },
  ];
  const period = cycle.isEstimated
    ? `The last ${board.cycleYears} years`
    : `${formatDate(cycle.startsOn)} to ${formatDate(cycle.endsOn)}`;
  const editTargets = (): void => navigation.navigate('EditCreditTargets');
  const addCredit = (): void => navigation.navigate('AddCredential', { prefill: { category: 'ceu', issuedOn: today } });

  return (
    <Screen header={<Header title={TITLE}>{credits.length > 0 && <HeaderStats stats={stats} />}</Header>}>
      <GroupedList
        hasFloatingButton
        onRefresh={onRefresh}
        header={
          <>
            {cycle.isEstimated && credits.length > 0 && (
              <Banner
                tone="primary"
                icon="calendar"
                message="Set your cycle to count the right credits."
                action={{ label: 'Set dates', onPress: editTargets }}
              />
            )}
            <MeterCard
              title={`${board.label} cycle`}
              action={{ label: 'Edit targets', onPress: editTargets }}
              meters={measureCreditTargets(board, countedCredits)}
              footnote={`${period}. ${board.note ?? ''}`}
            />
          </>
        }
        groups={groups}
        renderRow={(credit) => <CreditRow credit={credit} />}
        emptyState={
          <EmptyState
            icon="book"
            title="No credits yet"
            message="Add each course with its hours and certificate."
            action={{ label: 'Add your first credit', icon: 'add', onPress: addCredit }}
          />
        }
      />
      {credits.length > 0 && <FloatingButton label="Add credit" onPress={addCredit} />}
    </Screen>
  );
}

function CreditRow({ credit }: { credit: Credential }): ReactNode {
  const navigation = useNavigation();
  const { id, title, creditType, issuedOn, ceuHours = 0 } = credit;
  return (
    <ListRow
      icon="book"
      title={title}
      subtitle={joinDetails(
        creditType ? CREDIT_TYPE_LABELS[creditType] : 'No credit type',
        issuedOn ? formatDate(issuedOn) : 'No date',
      )}
      trailing={<Text variant="strong">{`${formatNumber(ceuHours)} h`}</Text>}
      onPress={() => navigation.navigate('CredentialDetail', { credentialId: id })}
    >
      <SyncStatus recordId={id} />
    </ListRow>
  );
}
