import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ClosureSummary, PayrollYear } from '@/api/schema.gen';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useSharePayroll } from '@/features/timeclock/hooks/useTimesheets';
import { getBacklogPeriod } from '@/features/timeclock/timesheetRules';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { formatCount } from '@/utils/text';

import { describeUnapprovedHours } from '../closureRules';

/** The time records that closing deletes, each with the action that preserves it. */
export function FinalPayroll({ summary: { payrollYears, unapprovedHours } }: { summary: ClosureSummary }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  if (payrollYears.length === 0 && !unapprovedHours) return null;
  return (
    <>
      <SectionHeader title="Save your time records first" />
      <RowGroup>
        {unapprovedHours && (
          <ListRow
            icon="hourglass"
            tone="warning"
            title="Approve the remaining hours"
            subtitle={`${describeUnapprovedHours(unapprovedHours)}. Exports leave these out.`}
            onPress={() =>
              navigation.navigate('Timesheets', { period: getBacklogPeriod(unapprovedHours.earliestDate, today) })
            }
          />
        )}
        {payrollYears.map((payrollYear) => (
          <PayrollYearRow key={payrollYear.year} {...payrollYear} />
        ))}
      </RowGroup>
    </>
  );
}

function PayrollYearRow({ year, punchCount }: PayrollYear): ReactNode {
  const download = useAction(useSharePayroll({ from: `${year}-01-01`, to: `${year}-12-31` }));
  return (
    <ListRow
      icon="stopwatch"
      title={`Payroll for ${year}`}
      subtitle={formatCount(punchCount, 'approved punch', 'approved punches')}
      action={
        <Button isCompact label="Export" variant="secondary" isLoading={download.isRunning} onPress={download.run} />
      }
    />
  );
}
