import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { IdentityProof } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ConfirmIdentitySheet } from '@/features/settings/components/ConfirmIdentitySheet';
import { useDisclosure } from '@/hooks/useDisclosure';

import { useTwoStepActions } from '../hooks/useTwoStep';

export function TwoStepOffer(): ReactNode {
  const { navigate } = useNavigation();
  const { startSetup } = useTwoStepActions();
  const identitySheet = useDisclosure();

  async function openSetup(proof: IdentityProof): Promise<void> {
    const setup = await startSetup(proof);
    identitySheet.close();
    navigate('TwoStepSetup', setup);
  }

  return (
    <>
      <EmptyState
        icon="shield-checkmark"
        title="Add a second step"
        message="With it on, your password or email alone can’t open your account."
        action={{ label: 'Get started', onPress: identitySheet.open }}
      />
      <SectionHeader title="What you’ll need" />
      <RowGroup>
        <ListRow
          icon="phone-portrait"
          tone="neutral"
          title="An authenticator app"
          subtitle="Any app that shows 6-digit codes, or your password manager."
        />
        <ListRow
          icon="key"
          tone="neutral"
          title="A place for recovery codes"
          subtitle="They get you in if you lose your phone."
        />
      </RowGroup>
      {identitySheet.isOpen && (
        <ConfirmIdentitySheet submitLabel="Continue" onConfirm={openSetup} onClose={identitySheet.close} />
      )}
    </>
  );
}
