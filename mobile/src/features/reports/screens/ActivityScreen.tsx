import type { ReactNode } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';

import { ActivityList } from '../components/ActivityList';
import { ExportButton } from '../components/ExportButton';
import { useActivity } from '../hooks/useReports';

export function ActivityScreen(): ReactNode {
  return (
    <Screen header={<Header title="Activity" actions={<ExportButton report="activity" />} />}>
      <ActivityList showsMemberNames query={useActivity()} />
    </Screen>
  );
}
