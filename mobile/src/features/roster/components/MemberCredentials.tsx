import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type {
  FacilityEligibility,
  Member,
  MemberCompliance,
  RequirementState,
  SharedCredential,
} from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { GroupedList } from '@/components/layout/GroupedList';
import { Row } from '@/components/layout/Stack';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/features/documents/components/Thumbnail';
import { REQUIREMENT_PILLS } from '@/features/requirements/requirementRules';
import { useVaultPath } from '@/features/vault/hooks/useVault';
import { formatCredentialTitle, getCredentialIcon, STATUS_PILLS } from '@/features/wallet/presentation';
import { sizes } from '@/theme/metrics';
import { formatDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import { ReviewButtons } from './ReviewButtons';

export interface MemberTabProps {
  compliance: MemberCompliance;
  onRefresh: () => Promise<unknown>;
}

/** Further credentials to review are rows, which the list virtualizes. */
const MAX_REVIEW_CARD_COUNT = 3;

type FacilityEntry = FacilityEligibility & { id: string };

export function MemberCredentials({ compliance, onRefresh }: MemberTabProps): ReactNode {
  const { member, credentials, facilities, canReview } = compliance;
  const selectByState = (state: RequirementState): SharedCredential[] =>
    credentials.filter(({ reviewState }) => reviewState === state);
  const submitted = selectByState('submitted');
  const facilityEntries = member.shareConsent
    ? facilities.map((facility) => ({ ...facility, id: facility.facilityId }))
    : [];

  return (
    <GroupedList<SharedCredential | FacilityEntry>
      onRefresh={onRefresh}
      header={
        credentials.length === 0 ? (
          <EmptyState tone="neutral" {...describeAbsence(member)} />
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
        'facilityId' in item ? <EligibilityRow eligibility={item} /> : <SharedCredentialRow credential={item} />
      }
      emptyState={null}
    />
  );
}

function ReviewCard({ credential, canReview }: { credential: SharedCredential; canReview: boolean }): ReactNode {
  const vaultPath = useVaultPath();
  const preview = credential.documents.find(({ processingState }) => processingState === 'ready');
  return (
    <Card style={{ padding: sizes.cardPadding, paddingTop: 2, gap: 0 }}>
      <SharedCredentialRow
        credential={credential}
        leading={<Thumbnail path={preview && `${vaultPath}/${preview.id}/thumbnail`} />}
        showsNumber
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
  leading,
  showsNumber,
}: {
  credential: SharedCredential;
  leading?: ReactNode;
  showsNumber?: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const { id, memberId, number, expiresOn, status, reviewState } = credential;
  const expiry = expiresOn
    ? `${status === 'expired' ? 'Expired' : 'Expires'} ${formatDate(expiresOn)}`
    : 'Does not expire';
  return (
    <ListRow
      icon={getCredentialIcon(credential)}
      leading={leading}
      title={formatCredentialTitle(credential)}
      subtitle={showsNumber && number ? `${number}\n${expiry}` : (credential.reviewerNote ?? expiry)}
      trailing={
        <StatusPill {...(reviewState === 'approved' ? STATUS_PILLS[status] : REQUIREMENT_PILLS[reviewState])} />
      }
      onPress={() => navigation.navigate('SharedCredential', { memberId, credentialId: id })}
    />
  );
}

function EligibilityRow({
  eligibility: { facilityName, isEligible, eligibleUntil, gapTitles },
}: {
  eligibility: FacilityEligibility;
}): ReactNode {
  const readiness = eligibleUntil ? `Through ${formatDate(eligibleUntil)}` : 'No end date';
  return (
    <ListRow
      icon="business"
      title={facilityName}
      subtitle={isEligible ? readiness : gapTitles.join(', ')}
      trailing={
        isEligible ? (
          <StatusPill label="Ready" icon="checkmark-circle" tone="success" />
        ) : (
          <StatusPill label={formatCount(gapTitles.length, 'gap')} icon="alert-circle" tone="danger" />
        )
      }
    />
  );
}

function describeAbsence({ status, shareConsent }: Member): { icon: IconName; title: string; message: string } {
  if (status === 'invited')
    return {
      icon: 'mail',
      title: 'Waiting for their answer',
      message: 'You can assign a checklist now, so it’s ready when they join.',
    };
  if (status === 'removed')
    return { icon: 'exit', title: 'Sharing has ended', message: 'Your own files and the activity log are still here.' };
  if (!shareConsent)
    return {
      icon: 'lock-closed',
      title: 'Not sharing',
      message: 'Their credentials appear here when they turn sharing on.',
    };
  return { icon: 'wallet', title: 'Nothing shared yet', message: 'Assign a checklist to tell them what you need.' };
}
