import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { joinDetails } from '@/utils/text';

import { usePipeline } from '../hooks/useOnboardings';
import { groupByStage, STAGE_PILLS } from '../onboardingRules';

/** A card that opens the pipeline while anyone is onboarding. */
export function PipelineSummary(): ReactNode {
  const navigation = useNavigation();
  const unfinished = usePipeline().data?.filter(({ stage }) => stage !== 'complete') ?? [];
  if (unfinished.length === 0) return null;
  const stageCounts = groupByStage(unfinished).map(
    ({ stage, items }) => `${items.length} ${STAGE_PILLS[stage].label.toLowerCase()}`,
  );
  return (
    <RowGroup>
      <ListRow
        icon="rocket"
        title="Onboarding"
        subtitle={joinDetails(...stageCounts)}
        onPress={() => navigation.navigate('OnboardingPipeline')}
      />
    </RowGroup>
  );
}
