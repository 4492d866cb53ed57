import type { ReactNode } from 'react';

import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { HeaderStats } from '@/components/layout/HeaderStats';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { RowGroup } from '@/components/ui/Card';
import { CaseTargetsCard } from '@/features/caselog/components/CaseTargetsCard';
import { useCaseTargets } from '@/features/caselog/hooks/useCaseTargets';
import { useOwnRequirements } from '@/features/requirements/hooks/useOwnRequirements';
import { GraduationRow } from '@/features/settings/components/GraduationRow';
import { useCredentials } from '@/features/wallet/hooks/useCredentials';
import { combineLoadables } from '@/utils/loadable';

import { PortfolioActions } from '../components/PortfolioActions';
import { RequirementsCard } from '../components/RequirementsCard';
import { UpcomingMilestones } from '../components/UpcomingMilestones';
import { useMilestones } from '../hooks/useMilestones';
import { formatCompletion } from '../milestoneRules';

const HEADER_TEXT = { eyebrow: 'On the way to graduation', title: 'Progress' };

export function ProgressScreen(): ReactNode {
  const query = combineLoadables(combineLoadables(useMilestones(), useCaseTargets()), useCredentials());
  const requirements = useOwnRequirements();

  return (
    <LoadedContent query={query} fallbackHeader={<Header {...HEADER_TEXT} />}>
      {([[milestones, targets], credentials]) => (
        <Screen
          header={
            <Header {...HEADER_TEXT}>
              <HeaderStats
                stats={[
                  { label: 'Milestones done', value: milestones.length > 0 ? formatCompletion(milestones) : 0 },
                  { label: 'Case targets met', value: `${targets.metCount} of ${targets.meters.length}` },
                ]}
              />
            </Header>
          }
        >
          <ScrollBody onRefresh={() => Promise.all([query.refetch(), requirements.refetch()])}>
            <UpcomingMilestones milestones={milestones} />
            <RequirementsCard query={requirements} />
            <CaseTargetsCard />
            <PortfolioActions credentials={credentials} />
            <RowGroup>
              <GraduationRow />
            </RowGroup>
          </ScrollBody>
        </Screen>
      )}
    </LoadedContent>
  );
}
