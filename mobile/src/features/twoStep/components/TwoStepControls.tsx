import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { TwoStepAnswer } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useToast } from '@/components/feedback/ToastProvider';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatCount } from '@/utils/text';

import { TwoStepCodeSheet } from './TwoStepCodeSheet';
import { useTwoStepActions } from '../hooks/useTwoStep';

const LOW_RECOVERY_CODE_COUNT = 3;

export function TwoStepControls({ recoveryCodeCount }: { recoveryCodeCount: number }): ReactNode {
  const { navigate } = useNavigation();
  const { disableTwoStep, replaceRecoveryCodes } = useTwoStepActions();
  const replacementSheet = useDisclosure();
  const disableSheet = useDisclosure();
  const showToast = useToast();

  async function showNewCodes(answer: TwoStepAnswer): Promise<void> {
    const recoveryCodes = await replaceRecoveryCodes(answer);
    replacementSheet.close();
    navigate('RecoveryCodes', recoveryCodes);
  }

  async function confirmDisabling(answer: TwoStepAnswer): Promise<void> {
    await disableTwoStep(answer);
    disableSheet.close();
    showToast('Two-step sign-in is off');
  }

  return (
    <>
      <EmptyState
        icon="shield-checkmark"
        tone="success"
        title="Two-step sign-in is on"
        message="Every sign-in also takes a code from your authenticator app."
      />
      <RowGroup>
        <ListRow
          icon="key"
          tone={recoveryCodeCount <= LOW_RECOVERY_CODE_COUNT ? 'warning' : 'primary'}
          title="Get new recovery codes"
          subtitle={`${formatCount(recoveryCodeCount, 'code')} left`}
          onPress={replacementSheet.open}
        />
        <ListRow
          icon="lock-open"
          tone="danger"
          title="Turn off"
          subtitle="Do this first to change apps"
          onPress={disableSheet.open}
        />
      </RowGroup>
      {replacementSheet.isOpen && (
        <TwoStepCodeSheet
          title="Get new recovery codes"
          subtitle="Your current ones will stop working."
          submitLabel="Get new codes"
          onSubmit={showNewCodes}
          onClose={replacementSheet.close}
        />
      )}
      {disableSheet.isOpen && (
        <TwoStepCodeSheet
          title="Turn off two-step sign-in?"
          subtitle="You won’t be able to manage organizations that require it."
          submitLabel="Turn it off"
          submitVariant="danger"
          onSubmit={confirmDisabling}
          onClose={disableSheet.close}
        />
      )}
    </>
  );
}
