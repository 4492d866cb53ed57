import type { ReactNode } from 'react';

import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Footer } from '@/components/layout/Footer';
import { Header, HeaderSummary } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { StatusPill } from '@/components/ui/StatusPill';
import type { ScreenProps } from '@/config/routes';
import { REQUIREMENT_PILLS } from '@/features/requirements/requirementRules';
import { formatCredentialTitle } from '@/features/wallet/presentation';
import { findLoadedRecord } from '@/utils/loadable';

import { CredentialEvidence } from '../components/CredentialEvidence';
import { ReviewButtons } from '../components/ReviewButtons';
import { useMemberCompliance } from '../hooks/useRoster';

export function SharedCredentialScreen({ navigation, route }: ScreenProps<'SharedCredential'>): ReactNode {
  const { memberId, credentialId } = route.params;
  const { data: compliance, error, refetch } = useMemberCompliance(memberId);
  return (
    <LoadedContent
      query={findLoadedRecord({ data: compliance?.credentials, error, refetch }, credentialId)}
      fallbackHeader={<Header title="Credential" />}
    >
      {(credential) => (
        <Screen
          header={
            <Header actions={<StatusPill {...REQUIREMENT_PILLS[credential.reviewState]} />}>
              <HeaderSummary eyebrow={credential.memberName} title={formatCredentialTitle(credential)} />
            </Header>
          }
        >
          <CredentialEvidence credential={credential} />
          {compliance?.canReview && (
            <Footer>
              <ReviewButtons credential={credential} onReviewed={navigation.goBack} />
            </Footer>
          )}
        </Screen>
      )}
    </LoadedContent>
  );
}
