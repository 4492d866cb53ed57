import type { ReactNode } from 'react';

import type { IdentityProof } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { useToast } from '@/components/feedback/ToastProvider';
import { Footer } from '@/components/layout/Footer';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ScreenProps } from '@/config/routes';
import { useMemberships } from '@/features/workspace/hooks/useMemberships';
import { useWorkspace } from '@/features/workspace/hooks/useWorkspace';
import { useDisclosure } from '@/hooks/useDisclosure';

import { ConfirmIdentitySheet } from '../components/ConfirmIdentitySheet';
import { useAccountSecurity } from '../hooks/useAccountSecurity';

const CONSEQUENCES: ListRowProps[] = [
  { icon: 'log-out', title: 'Your access ends now', subtitle: 'Every device is signed out and reminders stop.' },
  { icon: 'unlink', title: 'Links and sharing end now', subtitle: 'Nobody can open your packets or credentials.' },
  {
    icon: 'trash',
    title: 'Your records are erased',
    subtitle: 'Credentials, files and everything else, within 30 days.',
  },
  {
    icon: 'business',
    title: 'Organizations keep theirs',
    subtitle: 'Forms you signed, shifts, timesheets and their own files.',
  },
];

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { deleteAccount } = useAccountSecurity();
  const identitySheet = useDisclosure();
  const showToast = useToast();
  const { selectWorkspace } = useWorkspace();
  const ownedOrganization = useMemberships().data?.find(({ isOwner }) => isOwner)?.organization;

  function openOrganizationSettings(organizationId: string): void {
    selectWorkspace(organizationId);
    navigation.navigate('OrganizationSettings');
  }

  async function confirmDeletion(proof: IdentityProof): Promise<void> {
    await deleteAccount(proof);
    showToast('Your account is deleted');
  }

  return (
    <Screen header={<Header title="Delete account" />}>
      <ScrollBody>
        <Banner
          tone="danger"
          icon="warning"
          title="This can’t be undone."
          message="We can’t restore a deleted account."
        />
        <SectionHeader title="What happens" />
        <RowGroup>
          {CONSEQUENCES.map((row) => (
            <ListRow key={row.title} tone="neutral" {...row} />
          ))}
        </RowGroup>
        <RowGroup>
          <ListRow icon="download" title="Export your data first" onPress={() => navigation.navigate('DataExport')} />
        </RowGroup>
      </ScrollBody>
      {ownedOrganization ? (
        <Footer
          notice={
            <Banner
              tone="warning"
              icon="business"
              message={`You own ${ownedOrganization.name}. Transfer ownership or close it first.`}
            />
          }
        >
          <Button
            isFlexible
            label="Open its settings"
            variant="secondary"
            onPress={() => openOrganizationSettings(ownedOrganization.id)}
          />
        </Footer>
      ) : (
        <Footer>
          <Button isFlexible label="Delete my account" variant="danger" onPress={identitySheet.open} />
        </Footer>
      )}
      {identitySheet.isOpen && (
        <ConfirmIdentitySheet
          submitLabel="Delete permanently"
          submitVariant="danger"
          onConfirm={confirmDeletion}
          onClose={identitySheet.close}
        />
      )}
    </Screen>
  );
}
