import type { ReactNode } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/config/routes';
import { ActivityList } from '@/features/reports/components/ActivityList';

import { useAccessHistory } from '../hooks/useMembershipOperations';

export function AccessHistoryScreen({ route }: ScreenProps<'AccessHistory'>): ReactNode {
  return (
    <Screen header={<Header title="Access history" />}>
      <ActivityList query={useAccessHistory(route.params.memberId)} />
    </Screen>
  );
}
