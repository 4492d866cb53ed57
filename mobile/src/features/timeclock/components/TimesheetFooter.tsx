import { max } from 'date-fns/max';
import type { ReactNode } from 'react';

import type { TimesheetSummary } from '@/api/schema.gen';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { useToast } from '@/components/feedback/ToastProvider';
import { Footer } from '@/components/layout/Footer';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { sumBy } from '@/utils/aggregates';
import type { Period } from '@/utils/periods';
import { formatCount } from '@/utils/text';

import { useApproveTimesheets, useSharePayroll } from '../hooks/useTimesheets';
import { countApprovablePunches } from '../timesheetRules';

interface TimesheetFooterProps {
  period: Period;
  timesheets: TimesheetSummary[];
  /** Limits the approval and the export to one member. */
  memberId?: string;
}

export function TimesheetFooter({ period, timesheets, memberId }: TimesheetFooterProps): ReactNode {
  const approveTimesheets = useApproveTimesheets();
  const sharePayroll = useSharePayroll(period, memberId);
  const confirm = useConfirm();
  const showToast = useToast();
  const approvableCount = countApprovablePunches(timesheets);
  const unsettledCount = sumBy(timesheets, (sheet) => sheet.approvableCount + sheet.reviewCount + sheet.openCount);

  const approval = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Approve ${formatPunchCount(approvableCount)}?`,
      message: 'Open punches and those that need review are left as they are.',
      confirmLabel: 'Approve',
    });
    if (!isConfirmed) return;
    const baseUpdatedAt = max(timesheets.map(({ updatedAt }) => updatedAt)).toISOString();
    const { approvedCount } = await approveTimesheets({ ...period, memberId, baseUpdatedAt });
    showToast(`${formatPunchCount(approvedCount)} approved`);
  });

  const payrollExport = useAction(async () => {
    const warning = {
      title: 'Export approved hours only?',
      message: `This period has ${formatPunchCount(unsettledCount)} still open or waiting for you. Hours that aren’t approved are left out.`,
      confirmLabel: 'Export',
    };
    if (unsettledCount === 0 || (await confirm(warning))) await sharePayroll();
  });

  return (
    <Footer>
      <Button
        isFlexible
        label="Export payroll"
        variant={approvableCount > 0 ? 'secondary' : 'primary'}
        isLoading={payrollExport.isRunning}
        onPress={payrollExport.run}
      />
      {approvableCount > 0 && (
        <Button isFlexible label={`Approve ${approvableCount}`} isLoading={approval.isRunning} onPress={approval.run} />
      )}
    </Footer>
  );
}

function formatPunchCount(count: number): string {
  return formatCount(count, 'punch', 'punches');
}
