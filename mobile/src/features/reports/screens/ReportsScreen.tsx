import { type ReactNode, useState } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/theme/metrics';

import { type ReportName, useReportExport } from '../hooks/useReports';

const PERIOD_OPTIONS = [
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: '1 year' },
];

interface ReportCardProps {
  report: ReportName;
  icon: IconName;
  title: string;
  description: string;
  periodOptions?: typeof PERIOD_OPTIONS;
}

export function ReportsScreen(): ReactNode {
  return (
    <Screen header={<Header eyebrow="CSV files that open in Excel" title="Reports" />}>
      <ScrollBody>
        <ReportCard
          report="compliance"
          icon="shield-checkmark"
          title="Compliance"
          description="Every member and requirement"
        />
        <ReportCard
          report="expirations"
          icon="calendar"
          title="Upcoming expirations"
          description="What has expired or soon will"
          periodOptions={PERIOD_OPTIONS}
        />
        <ReportCard
          report="activity"
          icon="time"
          title="Activity log"
          description="Reviews, views and exports"
          periodOptions={[...PERIOD_OPTIONS.slice(1), { value: 3650, label: '10 years' }]}
        />
      </ScrollBody>
    </Screen>
  );
}

function ReportCard({ report, icon, title, description, periodOptions }: ReportCardProps): ReactNode {
  const [periodDays, setPeriodDays] = useState(90);
  const download = useReportExport(report, periodOptions && periodDays);
  return (
    <Card style={{ paddingTop: spacing.xs, gap: spacing.sm }}>
      <ListRow icon={icon} title={title} subtitle={description} />
      {periodOptions && <ChipGroup options={periodOptions} selectedValues={[periodDays]} onPress={setPeriodDays} />}
      <Button
        isCompact
        label={`Export ${report}`}
        icon="download-outline"
        variant="secondary"
        isLoading={download.isRunning}
        onPress={download.run}
      />
    </Card>
  );
}
