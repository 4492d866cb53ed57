import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { ScreenProps } from '@/config/routes';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';

import { NoPlans } from '../components/NoPlans';
import { useOnboardingPlans } from '../hooks/useOnboardingPlans';
import { describePlan } from '../onboardingRules';

export function PlansScreen({ navigation }: ScreenProps<'OnboardingPlans'>): ReactNode {
  const query = useOnboardingPlans();
  return (
    <Screen header={<Header eyebrow={useOrganization().name} title="Onboarding plans" />}>
      <LoadedContent query={query}>
        {(plans) => (
          <GroupedList
            hasFloatingButton
            onRefresh={query.refetch}
            groups={[{ items: plans }]}
            renderRow={(plan) => (
              <ListRow
                icon="albums"
                title={plan.name}
                subtitle={describePlan(plan)}
                action={
                  <IconButton
                    icon="paper-plane-outline"
                    label={`Send ${plan.name}`}
                    onPress={() => navigation.navigate('StartOnboarding', { planId: plan.id })}
                  />
                }
                onPress={() => navigation.navigate('OnboardingPlanForm', { planId: plan.id })}
              />
            )}
            emptyState={<NoPlans />}
            footer={
              plans.length > 0 && (
                <Banner
                  tone="primary"
                  icon="information-circle"
                  message="Send a plan to members, or attach it to an invitation. Edits apply to those who start it later."
                />
              )
            }
          />
        )}
      </LoadedContent>
      {Boolean(query.data?.length) && (
        <FloatingButton label="New plan" onPress={() => navigation.navigate('OnboardingPlanForm')} />
      )}
    </Screen>
  );
}
