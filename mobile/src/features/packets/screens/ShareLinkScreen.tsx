import type { ReactNode } from 'react';

import type { ShareLink, ShareLinkEvent } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent, PendingContent } from '@/components/feedback/LoadedContent';
import { Footer } from '@/components/layout/Footer';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header, HeaderSummary } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatusPill, type StatusPillProps } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/config/routes';
import { formatDateTime } from '@/utils/dates';
import { findLoadedRecord } from '@/utils/loadable';

import { useRevokeShareLink, useShareLinkEvents, useShareLinks } from '../hooks/useShareLinks';
import { describeViews, formatLinkTitle } from '../packetRules';

const STATE_PILLS: Record<ShareLink['state'], StatusPillProps> = {
  active: { label: 'Active', icon: 'checkmark-circle', tone: 'success' },
  expired: { label: 'Ended', icon: 'time', tone: 'neutral' },
  revoked: { label: 'Revoked', icon: 'close-circle', tone: 'neutral' },
};

const EVENT_ROWS: Record<ShareLinkEvent['kind'], { icon: IconName; title: string }> = {
  view: { icon: 'eye', title: 'Opened the page' },
  pdf_download: { icon: 'download', title: 'Downloaded the PDF' },
  zip_download: { icon: 'archive', title: 'Downloaded separate files' },
  item_download: { icon: 'document-text', title: 'Viewed' },
};

export function ShareLinkScreen({ route }: ScreenProps<'ShareLink'>): ReactNode {
  const { packetId, linkId } = route.params;
  const query = findLoadedRecord(useShareLinks(packetId), linkId);
  const events = useShareLinkEvents(linkId);
  const revocation = useRevokeShareLink();

  return (
    <LoadedContent query={query} fallbackHeader={<Header title="Share link" />}>
      {(link) => (
        <Screen
          header={
            <Header>
              <HeaderSummary eyebrow="Share link" title={formatLinkTitle(link)}>
                <StatusPill {...STATE_PILLS[link.state]} />
                <Text color="onBrandSecondary">{describeViews(link.viewCount, link.state)}</Text>
              </HeaderSummary>
            </Header>
          }
        >
          <GroupedList
            onRefresh={() => Promise.all([query.refetch(), events.refetch()])}
            onEndReached={events.loadNextPage}
            header={
              <RowGroup>
                <DetailRow label="Created" value={formatDateTime(link.createdAt)} />
                <DetailRow
                  label={link.state === 'active' ? 'Expires' : 'Ended'}
                  value={formatDateTime(link.revokedAt ?? link.expiresAt)}
                />
                <DetailRow label="Passcode" value={link.hasPasscode ? 'Required' : 'None'} />
              </RowGroup>
            }
            groups={[{ header: { title: 'History' }, items: events.data ?? [] }]}
            renderRow={({ kind, itemTitle = '', occurredAt }) => (
              <ListRow
                icon={EVENT_ROWS[kind].icon}
                title={`${EVENT_ROWS[kind].title} ${itemTitle}`.trim()}
                subtitle={formatDateTime(occurredAt)}
              />
            )}
            emptyState={
              <>
                <SectionHeader title="History" />
                {events.data ? <NoVisits isActive={link.state === 'active'} /> : <PendingContent query={events} />}
              </>
            }
          />
          {link.state === 'active' && (
            <Footer>
              <Button
                isFlexible
                label="Revoke link"
                variant="danger"
                isLoading={revocation.isRunning}
                onPress={() => revocation.run(linkId)}
              />
            </Footer>
          )}
        </Screen>
      )}
    </LoadedContent>
  );
}

function NoVisits({ isActive }: { isActive: boolean }): ReactNode {
  return isActive ? (
    <EmptyState icon="eye" title="No visits yet" message="You’ll see each view and download." />
  ) : (
    <EmptyState icon="eye-off" tone="neutral" title="No visits" message="Nobody opened this link." />
  );
}
