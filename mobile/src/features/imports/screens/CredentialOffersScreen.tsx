import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { useToast } from '@/components/feedback/ToastProvider';
import { Footer } from '@/components/layout/Footer';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { Introduction } from '@/components/layout/Introduction';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import type { ScreenProps } from '@/config/routes';
import { useAnswerOffers, useCredentialOffers } from '@/features/wallet/hooks/useCredentialOffers';
import { getCredentialIcon } from '@/features/wallet/presentation';
import { useAction } from '@/hooks/useAction';
import { toggleItem } from '@/utils/collections';
import { formatCount } from '@/utils/text';

export function CredentialOffersScreen({ navigation, route }: ScreenProps<'CredentialOffers'>): ReactNode {
  const showToast = useToast();
  const query = useCredentialOffers();
  const answerOffers = useAnswerOffers();
  const [declinedIds, setDeclinedIds] = useState<string[]>([]);
  const offers = query.data?.filter(({ memberId }) => memberId === route.params.memberId) ?? [];
  const offerIds = offers.map(({ id }) => id);
  const acceptedIds = offerIds.filter((id) => !declinedIds.includes(id));
  const answer = useAction(async () => {
    // An unchecked offer can be gone by now, and the server refuses an answer that names one.
    await answerOffers({ acceptedIds, declinedIds: declinedIds.filter((id) => offerIds.includes(id)) });
    if (acceptedIds.length > 0) showToast(`${formatCount(acceptedIds.length, 'credential')} added`);
    navigation.goBack();
  });

  return (
    <Screen header={<Header eyebrow={offers.at(0)?.organizationName} title="On file for you" />}>
      <LoadedContent query={query}>
        {() => (
          <GroupedList
            header={
              offers.length > 0 && (
                <Introduction
                  title="Are these right?"
                  message="Checked ones go into your wallet, and the rest are discarded. You still choose what to share."
                />
              )
            }
            groups={[{ items: offers }]}
            renderRow={(offer) => (
              <ListRow
                icon={getCredentialIcon(offer)}
                title={offer.title}
                subtitle={offer.detail}
                selection={{ role: 'checkbox', isSelected: !declinedIds.includes(offer.id) }}
                onPress={() => setDeclinedIds(toggleItem(declinedIds, offer.id))}
              />
            )}
            emptyState={
              <EmptyState
                icon="checkmark-done"
                title="Nothing left to review"
                message="Anything you accepted is in your wallet."
                action={{ label: 'Go back', variant: 'secondary', onPress: () => navigation.goBack() }}
              />
            }
          />
        )}
      </LoadedContent>
      {offers.length > 0 && (
        <Footer>
          <Button
            isFlexible
            label={acceptedIds.length > 0 ? `Add ${acceptedIds.length} to my wallet` : 'Discard all'}
            isLoading={answer.isRunning}
            onPress={answer.run}
          />
        </Footer>
      )}
    </Screen>
  );
}
