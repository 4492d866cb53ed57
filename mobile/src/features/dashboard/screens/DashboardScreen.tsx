import type { ReactNode } from 'react';

import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { RowGroup } from '@/components/ui/Card';
import { HeaderButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ScreenProps } from '@/config/routes';
import { PipelineSummary } from '@/features/onboarding/components/PipelineSummary';
import { RosterRow } from '@/features/roster/components/RosterRow';
import { ShiftRiskSection } from '@/features/schedule/components/ShiftRiskSection';
import { InvitationBanners, useInvitations } from '@/features/workspace/components/InvitationBanners';
import { WorkspaceSwitcher } from '@/features/workspace/components/WorkspaceSwitcher';
import { useToday } from '@/hooks/useToday';

import { ComplianceChart } from '../components/ComplianceChart';
import { DashboardStats } from '../components/DashboardStats';
import { ExpirationChart } from '../components/ExpirationChart';
import { SetupSteps } from '../components/SetupSteps';
import { useDashboard } from '../hooks/useDashboard';

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>): ReactNode {
  const query = useDashboard();
  const today = useToday();
  const invitations = useInvitations();
  const actions = (
    <>
      <HeaderButton icon="person-add" label="Invite people" onPress={() => navigation.navigate('InviteMembers')} />
      <HeaderButton icon="download-outline" label="Reports" onPress={() => navigation.navigate('Reports')} />
    </>
  );

  return (
    <Screen
      header={
        <Header eyebrow={<WorkspaceSwitcher />} title="Dashboard" actions={actions}>
          {query.data && <DashboardStats dashboard={query.data} />}
        </Header>
      }
    >
      <LoadedContent query={query}>
        {(dashboard) => (
          <ScrollBody onRefresh={query.refetch}>
            <InvitationBanners invitations={invitations} />
            {(dashboard.memberCount === 0 || dashboard.requirementSetCount === 0) && (
              <SetupSteps dashboard={dashboard} />
            )}
            {dashboard.memberCount > 0 && <ComplianceChart dashboard={dashboard} />}
            <ShiftRiskSection />
            {dashboard.expirationsByMonth.some(({ count }) => count > 0) && (
              <ExpirationChart months={dashboard.expirationsByMonth} />
            )}
            <PipelineSummary />
            {dashboard.needsAttention.length > 0 && (
              <SectionHeader
                title="Needs attention"
                action={{
                  label: 'Roster',
                  accessibilityLabel: 'Open the roster',
                  onPress: () => navigation.navigate('Roster'),
                }}
              />
            )}
            <RowGroup>
              {dashboard.needsAttention.map((entry) => (
                <RosterRow key={entry.id} entry={entry} today={today} />
              ))}
            </RowGroup>
          </ScrollBody>
        )}
      </LoadedContent>
    </Screen>
  );
}
