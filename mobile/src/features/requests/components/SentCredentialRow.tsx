import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { MemberRequestDetail } from '@/api/schema.gen';
import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import { REQUIREMENT_PILLS } from '@/features/requirements/requirementRules';

/** The answer to a completed upload request. It opens the wallet's record, or the admin's review of it. */
export function SentCredentialRow({
  detail: { request, credential, isRecipient },
}: {
  detail: MemberRequestDetail;
}): ReactNode {
  const navigation = useNavigation();
  if (!credential) {
    return <ListRow icon="eye-off" tone="neutral" title="No longer shared" subtitle="It was withdrawn or deleted." />;
  }
  const { id: credentialId, title, reviewState, reviewerNote } = credential;
  const awaitsUser = reviewState === 'submitted' && !isRecipient;
  return (
    <ListRow
      icon="document-text"
      title={title}
      subtitle={reviewerNote || (awaitsUser ? 'Open to review' : 'Open the credential')}
      trailing={<StatusPill {...REQUIREMENT_PILLS[reviewState]} />}
      onPress={() =>
        isRecipient
          ? navigation.navigate('CredentialDetail', { credentialId })
          : navigation.navigate('SharedCredential', { memberId: request.memberId, credentialId })
      }
    />
  );
}
