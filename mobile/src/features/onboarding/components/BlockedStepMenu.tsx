import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { BlockedOnboardingStep, BlockedStepReason, Onboarding } from '@/api/schema.gen';
import { ActionSheet } from '@/components/feedback/ActionSheet';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useDisclosure } from '@/hooks/useDisclosure';

import { BlockedStepRow } from './BlockedStepRow';
import { useWaiveStep } from '../hooks/useOnboardings';

const REASON_LABELS: Record<BlockedStepReason, string> = {
  form_cancelled: 'Canceled. Send it again or waive it.',
  checklist_removed: 'Removed. Assign it again or waive it.',
  checklist_empty: 'No item applies to their profession. Edit the set or waive it.',
};

/** An admin's row for a blocked step, which opens the ways to restore or waive it. */
export function BlockedStepMenu({
  onboarding,
  step,
}: {
  onboarding: Onboarding;
  step: BlockedOnboardingStep;
}): ReactNode {
  const { memberId, memberName } = onboarding;
  const { title, reason, templateId } = step;
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const waiver = useConfirmedAction(
    {
      title: 'Waive this step?',
      message: `${memberName} will complete onboarding without ${title}.`,
      confirmLabel: 'Waive',
      successMessage: 'Step waived',
    },
    useWaiveStep(onboarding.id, step.id),
  );
  return (
    <>
      <BlockedStepRow step={step} subtitle={REASON_LABELS[reason]} onPress={sheet.open} />
      {sheet.isOpen && (
        <ActionSheet
          title={title}
          onClose={sheet.close}
          actions={[
            templateId !== undefined && {
              icon: 'paper-plane',
              title: 'Send it again',
              onPress: () => navigation.navigate('SendRequest', { templateId, memberIds: [memberId] }),
            },
            reason === 'checklist_removed' && {
              icon: 'list',
              title: 'Assign it again',
              onPress: () => navigation.navigate('AssignChecklist', { memberId }),
            },
            { icon: 'remove-circle', tone: 'danger', title: 'Waive this step', onPress: waiver.run },
          ]}
        />
      )}
    </>
  );
}
