import type { ReactNode } from 'react';

import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { HeaderStats } from '@/components/layout/HeaderStats';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ScreenProps } from '@/config/routes';
import { CaseTargetsCard } from '@/features/caselog/components/CaseTargetsCard';
import { useCaseTargets } from '@/features/caselog/hooks/useCaseTargets';
import { useCredentials } from '@/features/wallet/hooks/useCredentials';
import { buildPortfolioPacket } from '@/features/wallet/portfolio';
import { combineLoadables } from '@/utils/loadable';

import { UpcomingMilestones } from '../components/UpcomingMilestones';
import { useMilestones } from '../hooks/useMilestones';
import { formatCompletion } from '../milestoneRules';

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>): ReactNode {
  const query = combineLoadables(combineLoadables(useMilestones(), useCaseTargets()), useCredentials());
  const headerText = { eyebrow: 'On the way to graduation', title: 'Progress' };

  return (
    <LoadedContent query={query} fallbackHeader={<Header {...headerText} />}>
      {([[milestones, targets], credentials]) => (
        <Screen
          header={
            <Header {...headerText}>
              <HeaderStats
                stats={[
                  { label: 'Milestones done', value: formatCompletion(milestones) },
                  { label: 'Case targets met', value: `${targets.metCount} of ${targets.meters.length}` },
                ]}
              />
            </Header>
          }
        >
          <ScrollBody onRefresh={query.refetch}>
            <UpcomingMilestones milestones={milestones} />
            <CaseTargetsCard />
            <SectionHeader title="Portfolio" />
            <RowGroup>
              <ListRow
                icon="folder-open"
                title="Start a portfolio packet"
                subtitle="Transcripts, evaluations, certifications, resume and case totals, ready for employers"
                onPress={() => navigation.navigate('AddPacket', buildPortfolioPacket(credentials))}
              />
            </RowGroup>
          </ScrollBody>
        </Screen>
      )}
    </LoadedContent>
  );
}
