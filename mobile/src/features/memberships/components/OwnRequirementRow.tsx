import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { OwnRequirements, RequirementStatus } from '@/api/schema.gen';
import { useToast } from '@/components/feedback/ToastProvider';
import { type Option, OptionSheet } from '@/components/form/OptionSheet';
import { RequirementRow } from '@/features/requirements/components/RequirementRow';
import { useWalletFix } from '@/features/requirements/hooks/useWalletFix';
import { formatRequirementTitle } from '@/features/requirements/requirementRules';
import { useCredentials } from '@/features/wallet/hooks/useCredentials';
import { describeExpiry, formatCredentialTitle, getCredentialIcon } from '@/features/wallet/presentation';
import { groupByCategory } from '@/features/wallet/walletGroups';
import { useUpdateSharing } from '@/features/workspace/hooks/useMemberships';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useToday';

import { useSelectCredential } from '../hooks/useMembershipOperations';

const AUTOMATIC_OPTION: Option = {
  value: '',
  icon: 'sparkles',
  label: 'Match automatically',
  description: 'By title and state',
};

interface OwnRequirementRowProps {
  requirements: OwnRequirements;
  item: RequirementStatus;
}

/** An item with the action that fixes it. Pressing the row picks a credential for it by hand. */
export function OwnRequirementRow({
  requirements: { memberId, shareConsent },
  item,
}: OwnRequirementRowProps): ReactNode {
  const navigation = useNavigation();
  const picker = useDisclosure();
  const getWalletFix = useWalletFix();
  const sharing = useAction(useUpdateSharing(memberId));
  const showToast = useToast();
  const selectCredential = useSelectCredential(memberId, item);
  const selection = useAction(async (credentialId: string) => {
    await selectCredential(credentialId || undefined);
    showToast(credentialId ? 'Credential chosen' : 'Matching automatically');
  });

  function shareCredential(): void {
    if (shareConsent && item.credentialId) void sharing.run({ grantCredentialIds: [item.credentialId] });
    else navigation.navigate('ChooseSharedCredentials', { memberId });
  }

  return (
    <>
      <RequirementRow
        item={item}
        fix={
          item.gap === 'not_shared'
            ? { label: 'Share', isLoading: sharing.isRunning, onPress: shareCredential }
            : getWalletFix(item)
        }
        onPress={item.isWaived ? undefined : picker.open}
      />
      {picker.isOpen && <CredentialChoiceSheet item={item} onSelect={selection.run} onClose={picker.close} />}
    </>
  );
}

function CredentialChoiceSheet({
  item,
  ...handlers
}: {
  item: RequirementStatus;
  onSelect: (credentialId: string) => void;
  onClose: () => void;
}): ReactNode {
  const today = useToday();
  const options = groupByCategory(useCredentials().data ?? [])
    .flatMap(({ items }) => items)
    .filter(({ archived, state }) => !archived && (item.requiredState === undefined || state === item.requiredState))
    .sort((first, second) => Number(second.category === item.category) - Number(first.category === item.category))
    .map((credential) => ({
      value: credential.id,
      icon: getCredentialIcon(credential),
      label: formatCredentialTitle(credential),
      description: describeExpiry(credential, today),
    }));
  return (
    <OptionSheet
      title={`Share a credential for ${formatRequirementTitle(item)}`}
      options={[AUTOMATIC_OPTION, ...options]}
      selectedValue={item.isHandPicked ? item.credentialId : ''}
      {...handlers}
    />
  );
}
