import { type ReactNode, useState } from 'react';

import type { OnboardingStage } from '@/api/schema.gen';
import { EmptyState, NoResults } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { HeaderStats } from '@/components/layout/HeaderStats';
import { Screen } from '@/components/layout/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { HeaderButton } from '@/components/ui/IconButton';
import { SearchBar } from '@/components/ui/SearchBar';
import type { ScreenProps } from '@/config/routes';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { matchesSearch } from '@/utils/text';

import { OnboardingRow } from '../components/OnboardingRow';
import { usePipeline } from '../hooks/useOnboardings';
import { groupByStage, STAGE_PILLS } from '../onboardingRules';

const FILTER_STAGES: OnboardingStage[] = ['invited', 'in_progress', 'in_review'];

export function PipelineScreen({ navigation }: ScreenProps<'OnboardingPipeline'>): ReactNode {
  const query = usePipeline();
  const [searchText, setSearchText] = useState('');
  const [selectedStage, setSelectedStage] = useState<OnboardingStage>();
  const onboardings = query.data ?? [];
  const hasOnboardings = onboardings.length > 0;
  const matches = onboardings.filter(
    ({ stage, memberName, planName }) =>
      stage === (selectedStage ?? stage) && matchesSearch(searchText, [memberName, planName]),
  );
  const stats = FILTER_STAGES.map((stage) => ({
    label: STAGE_PILLS[stage].label,
    value: onboardings.filter((onboarding) => onboarding.stage === stage).length,
    isSelected: stage === selectedStage,
    onPress: () => setSelectedStage(stage === selectedStage ? undefined : stage),
  }));
  const openForm = (): void => navigation.navigate('StartOnboarding');

  function clearFilters(): void {
    setSearchText('');
    setSelectedStage(undefined);
  }

  return (
    <Screen
      header={
        <Header
          eyebrow={useOrganization().name}
          title="Onboarding"
          actions={
            <HeaderButton
              icon="albums-outline"
              label="Onboarding plans"
              onPress={() => navigation.navigate('OnboardingPlans')}
            />
          }
        >
          {hasOnboardings && <HeaderStats stats={stats} />}
        </Header>
      }
    >
      <LoadedContent query={query}>
        {() => (
          <GroupedList
            hasFloatingButton
            onRefresh={query.refetch}
            header={
              hasOnboardings && (
                <SearchBar label="Search people and plans" value={searchText} onChange={setSearchText} />
              )
            }
            groups={groupByStage(matches)}
            renderRow={(onboarding) => (
              <OnboardingRow
                onboarding={onboarding}
                leading={<Avatar name={onboarding.memberName} />}
                title={onboarding.memberName}
                subtitle={onboarding.planName}
              />
            )}
            emptyState={
              hasOnboardings ? (
                <NoResults onClear={clearFilters} />
              ) : (
                <EmptyState
                  icon="rocket"
                  title="No one is onboarding"
                  message="A plan sends your checklist and forms in one step, and you both see what’s left."
                  action={{ label: 'Start onboarding', icon: 'add', onPress: openForm }}
                />
              )
            }
          />
        )}
      </LoadedContent>
      {hasOnboardings && <FloatingButton label="Start onboarding" onPress={openForm} />}
    </Screen>
  );
}
