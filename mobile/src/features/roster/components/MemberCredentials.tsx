import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { FacilityEligibility, MemberCompliance, RequirementState, SharedCredential } from '@/api/schema.gen';
import { GroupedList } from '@/components/layout/GroupedList';
import { Row } from '@/components/layout/Stack';
import { Card } from '@/components/ui/Card';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/features/documents/components/Thumbnail';
import { REQUIREMENT_PILLS } from '@/features/requirements/requirementRules';
import { useVaultPath } from '@/features/vault/hooks/useVault';
import { formatCredentialTitle, getCredentialIcon, STATUS_PILLS } from '@/features/wallet/presentation';
import { sizes } from '@/theme/metrics';
import { formatDate } from '@/utils/dates';

import { EligibilityRow } from './EligibilityRow';
import { NoSharedCredentials } from './NoSharedCredentials';
import { ReviewButtons } from './ReviewButtons';

export interface MemberTabProps {
  compliance: MemberCompliance;
  onRefresh: () => Promise<unknown>;
}

/** Further credentials to review are rows, which the list virtualizes. */
const MAX_REVIEW_CARD_COUNT = 3;

type FacilityEntry = FacilityEligibility & { id: string };

export function MemberCredentials({
  compliance,
  onRefresh,
  onShowChecklists,
}: MemberTabProps & { onShowChecklists: () => void }): ReactNode {
  const { member, credentials, checklists, facilities, canReview } = compliance;
  const navigation = useNavigation();
  const selectByState = (state: RequirementState): SharedCredential[] =>
    credentials.filter(({ reviewState }) => reviewState === state);
  const submitted = selectByState('submitted');
  const facilityEntries = member.shareConsent
    ? facilities.map((facility) => ({ ...facility, id: facility.facilityId }))
    : [];

  function openFacilityChecklist(facilityId: string): void {
    if (checklists.some(({ source }) => source.id === facilityId)) onShowChecklists();
    else navigation.navigate('AssignChecklist', { memberId: member.id, sourceId: facilityId });
  }

  return (
    <GroupedList<SharedCredential | FacilityEntry>
      onRefresh={onRefresh}
      header={
        credentials.length === 0 ? (
          <NoSharedCredentials compliance={compliance} />
        ) : (
          submitted.length > 0 && (
            <>
              <SectionHeader title="To review" summary={submitted.length} />
              {submitted.slice(0, MAX_REVIEW_CARD_COUNT).map((credential) => (
                <ReviewCard key={credential.id} credential={credential} canReview={canReview} />
              ))}
            </>
          )
        )
      }
      groups={[
        { items: submitted.slice(MAX_REVIEW_CARD_COUNT) },
        { header: { title: 'Ready to work at' }, items: facilityEntries },
        { header: { title: 'Sent back' }, items: selectByState('rejected') },
        { header: { title: 'Approved' }, items: selectByState('approved') },
      ]}
      renderRow={(item) =>
        'facilityId' in item ? (
          <EligibilityRow eligibility={item} onPressGaps={() => openFacilityChecklist(item.facilityId)} />
        ) : (
          <SharedCredentialRow credential={item} />
        )
      }
      emptyState={null}
    />
  );
}

function ReviewCard({ credential, canReview }: { credential: SharedCredential; canReview: boolean }): ReactNode {
  const vaultPath = useVaultPath();
  const preview = credential.documents.find(({ processingState }) => processingState === 'ready');
  const details = [
    credential.number,
    describeValidity(credential),
    credential.documents.length === 0 && 'No file attached',
  ];
  return (
    <Card style={{ padding: sizes.cardPadding, paddingTop: 2, gap: 0 }}>
      <SharedCredentialRow
        credential={credential}
        leading={<Thumbnail path={preview && `${vaultPath}/${preview.id}/thumbnail`} />}
        subtitle={details.filter(Boolean).join('\n')}
        trailing={undefined}
      />
      {canReview ? (
        <Row>
          <ReviewButtons isCompact credential={credential} />
        </Row>
      ) : (
        <Text variant="caption" color="secondaryText">
          Another admin has to review your own credentials.
        </Text>
      )}
    </Card>
  );
}

function SharedCredentialRow({
  credential,
  ...rowProps
}: Partial<ListRowProps> & { credential: SharedCredential }): ReactNode {
  const navigation = useNavigation();
  const { id, memberId, status, reviewState, reviewerNote } = credential;
  return (
    <ListRow
      icon={getCredentialIcon(credential)}
      title={formatCredentialTitle(credential)}
      subtitle={reviewerNote ?? describeValidity(credential)}
      trailing={
        <StatusPill {...(reviewState === 'approved' ? STATUS_PILLS[status] : REQUIREMENT_PILLS[reviewState])} />
      }
      onPress={() => navigation.navigate('SharedCredential', { memberId, credentialId: id })}
      {...rowProps}
    />
  );
}

function describeValidity({ expiresOn, status }: SharedCredential): string {
  if (!expiresOn) return 'Does not expire';
  return `${status === 'expired' ? 'Expired' : 'Expires'} ${formatDate(expiresOn)}`;
}
