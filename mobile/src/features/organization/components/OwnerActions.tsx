import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { Banner } from '@/components/feedback/Banner';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { useToast } from '@/components/feedback/ToastProvider';
import { FormSheet } from '@/components/form/FormSheet';
import { OptionSheet } from '@/components/form/OptionSheet';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';

import { useMembers } from '../hooks/useMembers';
import { useOrganizationOperations } from '../hooks/useOrganizationOperations';

export function OwnerActions(): ReactNode {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const transferSheet = useDisclosure();
  const closeSheet = useDisclosure();
  const { transferOwnership } = useOrganizationOperations(useOrganization().id);
  const candidates = useMembers().data?.filter(({ isOwner }) => !isOwner) ?? [];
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
        <ListRow icon="trash" tone="danger" title="Close organization" onPress={closeSheet.open} />
      </RowGroup>
      {transferSheet.isOpen && (
        <OptionSheet
          title="New owner"
          options={candidates.map(({ id, name, email }) => ({ value: id, label: name, description: email }))}
          onSelect={transfer.run}
          onClose={transferSheet.close}
        />
      )}
      {closeSheet.isOpen && (
        <ClosingSheet onClosed={() => navigation.dispatch(StackActions.popToTop())} onCancel={closeSheet.close} />
      )}
    </>
  );
}

function ClosingSheet({ onClosed, onCancel }: { onClosed: () => void; onCancel: () => void }): ReactNode {
  const { id, name } = useOrganization();
  const { closeOrganization } = useOrganizationOperations(id);
  const showToast = useToast();
  const schema = z.object({
    confirmation: z
      .string()
      .trim()
      .regex(/^close$/i, 'Type the word CLOSE.'),
  });
  const form = useZodForm(schema, { confirmation: '' });

  async function submitClosing(): Promise<void> {
    await closeOrganization();
    showToast('Organization closed');
    onClosed();
  }

  return (
    <FormSheet
      title={`Close ${name}?`}
      form={form}
      submitLabel="Close for good"
      submitVariant="danger"
      onSubmit={submitClosing}
      onClose={onCancel}
    >
      <Banner
        tone="danger"
        title="This can’t be undone."
        message="Its roster, reviews, files, signed forms, time records and packet links are deleted, so export what you need first. Members keep their wallets."
      />
      <TextField form={form} name="confirmation" kind="identifier" label="Type CLOSE to confirm" />
    </FormSheet>
  );
}
