import { type ReactNode, useState } from 'react';

import type { Onboarding, OnboardingStage } from '@/api/schema.gen';
import { EmptyState, NoResults } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList, type ListGroup } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { HeaderStats } from '@/components/layout/HeaderStats';
import { Screen } from '@/components/layout/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { HeaderButton } from '@/components/ui/IconButton';
import { SearchBar } from '@/components/ui/SearchBar';
import type { ScreenProps } from '@/config/routes';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { combineLoadables } from '@/utils/loadable';
import { matchesSearch } from '@/utils/text';

import { NoPlans } from '../components/NoPlans';
import { OnboardingRow } from '../components/OnboardingRow';
import { useOnboardingPlans } from '../hooks/useOnboardingPlans';
import { usePipeline } from '../hooks/useOnboardings';
import { groupByStage, STAGE_PILLS } from '../onboardingRules';

const FILTER_STAGES: OnboardingStage[] = ['invited', 'in_progress', 'in_review'];
const REMINDER_TEXT = 'You still have onboarding steps to finish. Your checklist is at the top of your Inbox.';

export function PipelineScreen({ navigation }: ScreenProps<'OnboardingPipeline'>): ReactNode {
  const query = combineLoadables(usePipeline(), useOnboardingPlans());
  const [searchText, setSearchText] = useState('');
  const [selectedStage, setSelectedStage] = useState<OnboardingStage>();
  const [onboardings, plans] = query.data ?? [[], []];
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

  function toListGroup({ stage, items }: { stage: OnboardingStage; items: Onboarding[] }): ListGroup<Onboarding> {
    const title = STAGE_PILLS[stage].label;
    if (stage !== 'in_progress') return { header: { title, summary: items.length }, items };
    const memberIds = [...new Set(items.map(({ memberId }) => memberId))];
    const openReminder = (): void => navigation.navigate('Announcement', { memberIds, body: REMINDER_TEXT });
    return { header: { title, action: { label: 'Send a reminder', onPress: openReminder } }, items };
  }

  function renderEmptyState(): ReactNode {
    if (hasOnboardings) return <NoResults onClear={clearFilters} />;
    if (plans.length === 0) return <NoPlans />;
    return (
      <EmptyState
        icon="rocket"
        title="No one is onboarding"
        message="A plan sends your checklist and forms in one step, and you both see what’s left."
        action={{ label: 'Start onboarding', icon: 'add', onPress: openForm }}
      />
    );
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
            groups={groupByStage(matches).map(toListGroup)}
            renderRow={(onboarding) => (
              <OnboardingRow
                onboarding={onboarding}
                leading={<Avatar name={onboarding.memberName} />}
                title={onboarding.memberName}
                subtitle={onboarding.planName}
              />
            )}
            emptyState={renderEmptyState()}
          />
        )}
      </LoadedContent>
      {hasOnboardings && <FloatingButton label="Start onboarding" onPress={openForm} />}
    </Screen>
  );
}
