import { type ReactNode, useState } from 'react';

import { ChipBar } from '@/components/layout/ChipBar';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/config/routes';
import { ActivityList } from '@/features/reports/components/ActivityList';

import { useAccessHistory } from '../hooks/useMembershipOperations';

const FILTER_OPTIONS = [
  { value: true, label: 'Views and links' },
  { value: false, label: 'All activity' },
];

export function AccessHistoryScreen({ route }: ScreenProps<'AccessHistory'>): ReactNode {
  const [isDisclosureOnly, setIsDisclosureOnly] = useState(true);
  return (
    <Screen header={<Header title="Access history" />}>
      <ChipBar options={FILTER_OPTIONS} selectedValue={isDisclosureOnly} onSelect={setIsDisclosureOnly} />
      <ActivityList
        query={useAccessHistory(route.params.memberId, isDisclosureOnly)}
        emptyMessage="When an admin opens, downloads or sends one of your records, you’ll see it here."
      />
    </Screen>
  );
}
