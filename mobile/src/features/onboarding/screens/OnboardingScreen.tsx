import type { ReactNode } from 'react';

import type { Onboarding } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import type { ScreenProps } from '@/config/routes';
import { OwnRequirementRow } from '@/features/memberships/components/OwnRequirementRow';
import { MessageButton } from '@/features/messages/components/MessageButton';
import { useOwnRequirements } from '@/features/requirements/hooks/useOwnRequirements';
import { combineLoadables } from '@/utils/loadable';

import { BlockedStepRow } from '../components/BlockedStepRow';
import { OnboardingSteps } from '../components/OnboardingSteps';
import { useOnboarding } from '../hooks/useOnboardings';

export function OnboardingScreen({ route }: ScreenProps<'Onboarding'>): ReactNode {
  const query = combineLoadables(useOnboarding(route.params.onboardingId), useOwnRequirements());
  return (
    <LoadedContent query={query} fallbackHeader={<Header title="Onboarding" />}>
      {([detail, allRequirements]) => {
        const { onboarding, checklist } = detail;
        // The member's own view of the checklist also knows what is in the wallet but not yet shared.
        const requirements = allRequirements.find(({ memberId }) => memberId === onboarding.memberId);
        const items = requirements?.checklists.find(({ id }) => id === checklist?.id)?.items ?? [];
        return (
          <Screen
            header={
              <Header
                eyebrow={onboarding.organizationName}
                title={onboarding.planName}
                actions={<MessageButton memberId={onboarding.memberId} />}
              />
            }
          >
            <ScrollBody onRefresh={query.refetch}>
              <OnboardingSteps
                detail={detail}
                items={items}
                renderItem={(item) => requirements && <OwnRequirementRow requirements={requirements} item={item} />}
                renderBlockedStep={(step) => <BlockedStepRow step={step} subtitle="Nothing for you to do right now" />}
                notice={<StageNotice onboarding={onboarding} />}
              />
            </ScrollBody>
          </Screen>
        );
      }}
    </LoadedContent>
  );
}

function StageNotice({ onboarding: { stage, organizationName } }: { onboarding: Onboarding }): ReactNode {
  if (stage === 'complete') {
    return (
      <Banner
        tone="success"
        icon="checkmark-circle"
        title="You’re all set."
        message={`${organizationName} has everything it asked for.`}
      />
    );
  }
  if (stage !== 'in_review') return null;
  return (
    <Banner
      tone="primary"
      icon="eye"
      title="Your part is done."
      message="We’ll tell you if anything needs a correction."
    />
  );
}
