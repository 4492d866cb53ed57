import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { OnboardingDetail, RequirementStatus } from '@/api/schema.gen';
import { HeaderMenu } from '@/components/feedback/ActionSheet';
import { Banner } from '@/components/feedback/Banner';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { PersonSummary } from '@/components/layout/PersonSummary';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import type { ScreenProps } from '@/config/routes';
import { MessageButton } from '@/features/messages/components/MessageButton';
import { RequirementRow } from '@/features/requirements/components/RequirementRow';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

import { BlockedStepMenu } from '../components/BlockedStepMenu';
import { OnboardingSteps } from '../components/OnboardingSteps';
import { useDeleteOnboarding, useOnboarding } from '../hooks/useOnboardings';

export function MemberOnboardingScreen({ route }: ScreenProps<'MemberOnboarding'>): ReactNode {
  const query = useOnboarding(route.params.onboardingId);
  return (
    <LoadedContent query={query} fallbackHeader={<Header title="Onboarding" />}>
      {(detail) => <MemberOnboarding detail={detail} onRefresh={query.refetch} />}
    </LoadedContent>
  );
}

function MemberOnboarding({
  detail,
  onRefresh,
}: {
  detail: OnboardingDetail;
  onRefresh: () => Promise<unknown>;
}): ReactNode {
  const { id, memberId, memberName, planName, stage } = detail.onboarding;
  const navigation = useNavigation();
  const deleteOnboarding = useDeleteOnboarding(id);
  const removal = useConfirmedAction(
    {
      title: 'Remove this onboarding?',
      message: 'Its open forms are canceled. The credential checklist and signed forms stay.',
      confirmLabel: 'Remove',
      successMessage: 'Onboarding removed',
    },
    () => deleteOnboarding().then(() => navigation.goBack()),
  );
  const actions = (
    <>
      {stage !== 'invited' && <MessageButton memberId={memberId} />}
      <HeaderMenu
        title={memberName}
        actions={[
          { icon: 'person', title: 'Open member', onPress: () => navigation.navigate('MemberDetail', { memberId }) },
          { icon: 'trash', tone: 'danger', title: 'Remove from pipeline', onPress: removal.run },
        ]}
      />
    </>
  );

  function renderItem(item: RequirementStatus): ReactNode {
    const { credentialId } = item;
    return (
      <RequirementRow
        item={item}
        onPress={credentialId ? () => navigation.navigate('SharedCredential', { memberId, credentialId }) : undefined}
      />
    );
  }

  return (
    <Screen
      header={
        <Header actions={actions}>
          <PersonSummary name={memberName} details={planName} />
        </Header>
      }
    >
      <ScrollBody onRefresh={onRefresh}>
        <OnboardingSteps
          detail={detail}
          items={detail.checklist?.items ?? []}
          renderItem={renderItem}
          renderBlockedStep={(step) => <BlockedStepMenu onboarding={detail.onboarding} step={step} />}
          notice={
            stage === 'invited' && (
              <Banner
                tone="primary"
                icon="mail"
                message="They’ll see this checklist once they accept the invitation."
              />
            )
          }
        />
      </ScrollBody>
    </Screen>
  );
}
