import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { RowGroup } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { MessagesRow } from '@/features/messages/components/MessagesRow';
import { OnboardingRow } from '@/features/onboarding/components/OnboardingRow';
import { RequestRow } from '@/features/requests/components/RequestRow';

import type { InboxTasks } from '../hooks/useInboxTasks';

const MAX_LISTED_REQUEST_COUNT = 5;

/** What leads the Inbox: onboarding checklists, the most urgent requests, and the way to messages. */
export function InboxTaskList({ tasks }: { tasks: InboxTasks }): ReactNode {
  const { onboardings, requests, canMessage, error, refetch } = tasks;
  const navigation = useNavigation();
  const seeAll = { label: `See all ${requests.length}`, onPress: () => navigation.navigate('Requests') };
  return (
    <>
      {error ? (
        <Banner tone="danger" message="We couldn’t load your requests." action={{ label: 'Retry', onPress: refetch }} />
      ) : null}
      {onboardings.length + requests.length > 0 && (
        <SectionHeader title="To do" action={requests.length > MAX_LISTED_REQUEST_COUNT ? seeAll : undefined} />
      )}
      <RowGroup>
        {onboardings.map((onboarding) => (
          <OnboardingRow key={onboarding.id} onboarding={onboarding} subtitle={onboarding.organizationName} />
        ))}
        {requests.slice(0, MAX_LISTED_REQUEST_COUNT).map((request) => (
          <RequestRow key={request.id} request={request} counterpartName={request.organizationName} />
        ))}
      </RowGroup>
      <RowGroup>{canMessage && <MessagesRow />}</RowGroup>
    </>
  );
}
