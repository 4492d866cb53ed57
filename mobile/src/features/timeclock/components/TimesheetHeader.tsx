import type { ReactNode } from 'react';

import type { TimesheetSummary } from '@/api/schema.gen';
import { Header } from '@/components/layout/Header';
import { HeaderStats } from '@/components/layout/HeaderStats';
import { PeriodButtons } from '@/components/layout/PeriodButtons';
import { useToday } from '@/hooks/useToday';
import { sumBy } from '@/utils/aggregates';
import { formatDecimalHours } from '@/utils/localTime';
import { formatPeriod, getAdjacentPeriod, type Period } from '@/utils/periods';

interface TimesheetHeaderProps {
  title: string;
  period: Period;
  /** Undefined until loaded. */
  timesheets: TimesheetSummary[] | undefined;
  onChange: (period: Period) => void;
}

export function TimesheetHeader({ title, period, timesheets, onChange }: TimesheetHeaderProps): ReactNode {
  const stats = [
    { label: 'Regular', value: formatDecimalHours(sumBy(timesheets ?? [], (sheet) => sheet.regularMinuteCount)) },
    { label: 'Call', value: formatDecimalHours(sumBy(timesheets ?? [], (sheet) => sheet.callMinuteCount)) },
    { label: 'To review', value: sumBy(timesheets ?? [], (sheet) => sheet.reviewCount) },
  ];
  return (
    <Header
      title={title}
      eyebrow={formatPeriod(period, useToday())}
      actions={
        <PeriodButtons
          isBesideBack
          unit="period"
          onMove={(direction) => onChange(getAdjacentPeriod(period, direction))}
        />
      }
    >
      <HeaderStats stats={timesheets ? stats : stats.map(({ label }) => ({ label, value: '–' }))} />
    </Header>
  );
}
