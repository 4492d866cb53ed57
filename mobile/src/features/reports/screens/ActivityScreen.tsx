import type { ReactNode } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { HeaderButton } from '@/components/ui/IconButton';

import { ActivityList } from '../components/ActivityList';
import { useActivity, useReportExport } from '../hooks/useReports';

export function ActivityScreen(): ReactNode {
  const download = useReportExport('activity');
  return (
    <Screen
      header={
        <Header
          title="Activity"
          actions={
            <HeaderButton
              icon="download-outline"
              label="Export CSV"
              isDisabled={download.isRunning}
              onPress={download.run}
            />
          }
        />
      }
    >
      <ActivityList namesMembers query={useActivity()} />
    </Screen>
  );
}
