import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Checklist, RequirementStatus } from '@/api/schema.gen';
import { ActionSheet } from '@/components/feedback/ActionSheet';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useToast } from '@/components/feedback/ToastProvider';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ChecklistCard } from '@/features/requirements/components/ChecklistCard';
import { RequirementRow } from '@/features/requirements/components/RequirementRow';
import { formatRequirementTitle } from '@/features/requirements/requirementRules';
import { useAction } from '@/hooks/useAction';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useDisclosure } from '@/hooks/useDisclosure';

import type { MemberTabProps } from './MemberCredentials';
import { ReasonSheet } from './ReasonSheet';
import { useChecklistOperations, useWaiverOperations } from '../hooks/useMemberOperations';

export function MemberChecklists({
  compliance: { member, checklists, canReview },
  onRefresh,
}: MemberTabProps): ReactNode {
  const navigation = useNavigation();
  const canAssign = member.status !== 'removed' && member.isClinical;
  const openAssignment = (): void => navigation.navigate('AssignChecklist', { memberId: member.id });
  return (
    <ScrollBody onRefresh={onRefresh}>
      {checklists.length > 0 && !member.shareConsent && (
        <Banner tone="neutral" icon="lock-closed" message="They aren’t sharing, so every item shows as missing." />
      )}
      {checklists.map((checklist) => (
        <AssignedChecklist key={checklist.id} checklist={checklist} canReview={canReview} />
      ))}
      {checklists.length === 0 && (
        <EmptyState
          icon="checkbox"
          title="No checklist yet"
          message={
            canAssign
              ? 'Until you assign one, everything they share counts toward compliance.'
              : 'Checklists are for current clinical members.'
          }
          action={
            canAssign ? { label: 'Assign a checklist', variant: 'secondary', onPress: openAssignment } : undefined
          }
        />
      )}
    </ScrollBody>
  );
}

function AssignedChecklist({ checklist, canReview }: { checklist: Checklist; canReview: boolean }): ReactNode {
  const { deleteChecklist } = useChecklistOperations();
  const { name } = checklist.source;
  const removal = useConfirmedAction(
    {
      title: `Remove the ${name} checklist?`,
      message: 'Its items no longer count toward compliance. Approvals stay.',
      confirmLabel: 'Remove',
      successMessage: 'Checklist removed',
    },
    () => deleteChecklist(checklist.id),
  );
  return (
    <ChecklistCard
      checklist={checklist}
      action={{ label: 'Remove', accessibilityLabel: `Remove ${name}`, tone: 'danger', onPress: removal.run }}
      renderItem={(item) =>
        canReview ? <WaivableRow memberId={checklist.memberId} item={item} /> : <RequirementRow item={item} />
      }
    />
  );
}

function WaivableRow({ memberId, item }: { memberId: string; item: RequirementStatus }): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const menu = useDisclosure();
  const reasonSheet = useDisclosure();
  const { waiveItem, deleteWaiver } = useWaiverOperations(memberId, item);
  const reinstatement = useAction(() => deleteWaiver().then(() => showToast('Waiver removed')));
  const { credentialId, isWaived } = item;
  const title = formatRequirementTitle(item);

  return (
    <>
      <RequirementRow item={item} onPress={menu.open} />
      {menu.isOpen && (
        <ActionSheet
          title={title}
          actions={[
            credentialId !== undefined && {
              icon: 'document-text',
              title: 'View credential',
              onPress: () => navigation.navigate('SharedCredential', { memberId, credentialId }),
            },
            isWaived
              ? { icon: 'refresh', title: 'Require it again', onPress: reinstatement.run }
              : {
                  icon: 'remove-circle',
                  title: 'Waive this item',
                  subtitle: 'Count it as approved for this member',
                  onPress: reasonSheet.open,
                },
          ]}
          onClose={menu.close}
        />
      )}
      {reasonSheet.isOpen && (
        <ReasonSheet
          title={`Waive ${title}`}
          submitLabel="Waive"
          suggestions={['Not needed for this role', 'Exemption on file']}
          onSubmit={(reason) => waiveItem(reason).then(() => showToast(`${item.title} waived`))}
          onClose={reasonSheet.close}
        />
      )}
    </>
  );
}
