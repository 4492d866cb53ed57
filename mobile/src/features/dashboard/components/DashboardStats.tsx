import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Dashboard } from '@/api/schema.gen';
import { HeaderStats } from '@/components/layout/HeaderStats';
import { useTimesheetStat } from '@/features/timeclock/hooks/useTimesheetStat';

export function DashboardStats({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const navigation = useNavigation();
  const timesheetStat = useTimesheetStat();
  return (
    <HeaderStats
      stats={[
        { label: 'To review', value: dashboard.pendingReviewCount, onPress: () => navigation.navigate('ReviewQueue') },
        { label: 'Members', value: dashboard.memberCount, onPress: () => navigation.navigate('Roster') },
        timesheetStat ?? {
          label: 'Invited',
          value: dashboard.invitedCount,
          onPress: () => navigation.navigate('People', { group: 'invited' }),
        },
      ]}
    />
  );
}
