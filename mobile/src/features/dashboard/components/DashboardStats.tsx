import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Dashboard } from '@/api/schema.gen';
import { HeaderStats } from '@/components/layout/HeaderStats';
import { useRequestCounts } from '@/features/requests/hooks/useRequests';
import { useTimesheetStat } from '@/features/timeclock/hooks/useTimesheetStat';

export function DashboardStats({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const navigation = useNavigation();
  const openFormCount = useRequestCounts().data?.openFormCount ?? '–';
  const timesheetStat = useTimesheetStat();
  return (
    <HeaderStats
      stats={[
        { label: 'To review', value: dashboard.pendingReviewCount, onPress: () => navigation.navigate('ReviewQueue') },
        {
          label: 'Forms out',
          singularLabel: 'Form out',
          value: openFormCount,
          onPress: () => navigation.navigate('OrganizationRequests'),
        },
        timesheetStat ?? {
          label: 'Invited',
          value: dashboard.invitedCount,
          onPress: () => navigation.navigate('People', { group: 'invited' }),
        },
      ]}
    />
  );
}
