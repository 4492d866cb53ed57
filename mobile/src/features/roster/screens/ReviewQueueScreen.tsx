import { Fragment, type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Footer } from '@/components/layout/Footer';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { HeaderButton } from '@/components/ui/IconButton';
import type { ScreenProps } from '@/config/routes';
import { formatCredentialTitle } from '@/features/wallet/presentation';

import { CredentialEvidence } from '../components/CredentialEvidence';
import { ReviewButtons } from '../components/ReviewButtons';
import { usePendingReviews } from '../hooks/useReviews';

export function ReviewQueueScreen({ navigation }: ScreenProps<'ReviewQueue'>): ReactNode {
  const query = usePendingReviews();
  // Tokens instead of ids, so that a credential returns to the queue when the member changes it.
  const [reviewedTokens, setReviewedTokens] = useState<string[]>([]);
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const pending = query.data?.filter(({ reviewToken }) => !reviewedTokens.includes(reviewToken)) ?? [];
  const remaining = pending.filter(({ id }) => !skippedIds.includes(id));
  // A refetch must not replace the displayed credential with a newer submission.
  const [currentId, setCurrentId] = useState<string>();
  const current = remaining.find(({ id }) => id === currentId) ?? remaining[0];
  if (current?.id !== currentId) setCurrentId(current?.id);

  function skipCredential(id: string): void {
    setSkippedIds([...skippedIds, id]);
    if (remaining.length <= 2) query.loadNextPage();
  }

  if (!current) {
    const action =
      pending.length > 0
        ? { label: `Review ${pending.length} skipped`, onPress: () => setSkippedIds([]) }
        : { label: 'Done', onPress: navigation.goBack };
    return (
      <Screen header={<Header title="Review" />}>
        <LoadedContent query={query}>
          {() => (
            <ScrollBody onRefresh={query.refetch}>
              <EmptyState
                icon="checkmark-done"
                tone="success"
                title={pending.length > 0 ? 'That’s the end of the queue' : 'All caught up'}
                message="New and renewed credentials will appear here."
                action={action}
              />
            </ScrollBody>
          )}
        </LoadedContent>
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <Header
          eyebrow={current.memberName}
          title={formatCredentialTitle(current)}
          actions={
            <HeaderButton icon="play-skip-forward-outline" label="Skip" onPress={() => skipCredential(current.id)} />
          }
        />
      }
    >
      <Fragment key={current.reviewToken}>
        <CredentialEvidence credential={current} />
        <Footer>
          <ReviewButtons
            credential={current}
            approveLabel={remaining.length > 1 ? 'Approve and next' : 'Approve'}
            onReviewed={() => setReviewedTokens((tokens) => [...tokens, current.reviewToken])}
          />
        </Footer>
      </Fragment>
    </Screen>
  );
}
