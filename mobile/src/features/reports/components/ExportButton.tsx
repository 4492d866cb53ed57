import type { ReactNode } from 'react';

import { HeaderButton } from '@/components/ui/IconButton';

import { type ReportName, useReportExport } from '../hooks/useReports';

export function ExportButton({ report }: { report: ReportName }): ReactNode {
  const { run, isRunning } = useReportExport(report);
  return <HeaderButton icon="download-outline" label="Export CSV" isDisabled={isRunning} onPress={run} />;
}
