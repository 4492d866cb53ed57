import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useConfirm } from '@/components/feedback/DialogProvider';
import { useToast } from '@/components/feedback/ToastProvider';
import { OptionSheet } from '@/components/form/OptionSheet';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { joinDetails } from '@/utils/text';

import { useMembers } from '../hooks/useMembers';
import { useOrganizationOperations } from '../hooks/useOrganizationOperations';
import { describeMember, listOwnerCandidates } from '../memberRules';

export function OwnerActions(): ReactNode {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const transferSheet = useDisclosure();
  const { transferOwnership } = useOrganizationOperations(useOrganization().id);
  const candidates = listOwnerCandidates(useMembers().data ?? []);
  const transfer = useAction(async (memberId: string) => {
    const isConfirmed = await confirm({
      title: `Make ${candidates.find(({ id }) => id === memberId)?.name} the owner?`,
      message: 'You stay an admin, but only they can transfer or close the organization.',
      confirmLabel: 'Transfer',
    });
    if (!isConfirmed) return;
    await transferOwnership(memberId);
    showToast('Ownership transferred');
  });

  return (
    <>
      <SectionHeader title="Ownership" />
      <RowGroup>
        {candidates.length > 0 && (
          <ListRow icon="swap-horizontal" title="Transfer ownership" onPress={transferSheet.open} />
        )}
        <ListRow
          icon="trash"
          tone="danger"
          title="Close organization"
          onPress={() => navigation.navigate('CloseOrganization')}
        />
      </RowGroup>
      {transferSheet.isOpen && (
        <OptionSheet
          title="New owner"
          options={candidates.map((member) => ({
            value: member.id,
            label: member.name,
            description: joinDetails(describeMember(member), member.email),
          }))}
          onSelect={transfer.run}
          onClose={transferSheet.close}
        />
      )}
    </>
  );
}
