import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { useToast } from '@/components/feedback/ToastProvider';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Row } from '@/components/layout/Stack';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { CardHeading } from '@/features/timeclock/components/CardHeading';
import { useAction } from '@/hooks/useAction';
import { useCopyText } from '@/hooks/useCopyText';
import { formatDate } from '@/utils/dates';

import { RowSection } from '../components/RowSection';
import { useCalendarFeed, useCalendarFeedOperations } from '../hooks/useOwnSchedule';

const ON_PILL = { label: 'On', icon: 'checkmark-circle', tone: 'success' } as const;
const STOP_WARNING = { message: 'Calendars that use your current link will stop updating.', isDestructive: true };

export function CalendarFeedScreen(): ReactNode {
  const query = useCalendarFeed();
  return (
    <Screen header={<Header title="Calendar feed" />}>
      <LoadedContent query={query}>
        {({ createdAt }) => (
          <ScrollBody>
            <FeedControls createdAt={createdAt} />
            <RowSection title="Where to paste the link">
              <ListRow
                icon="logo-apple"
                title="Apple Calendar"
                subtitle="Calendars › Add Calendar › Add Subscription Calendar"
              />
              <ListRow icon="logo-google" title="Google Calendar" subtitle="On the web: Other calendars › From URL" />
              <ListRow icon="logo-microsoft" title="Outlook" subtitle="Add calendar › Subscribe from web" />
            </RowSection>
            <Banner
              tone="neutral"
              icon="lock-closed"
              message="Anyone with the link can see your shifts. Calendar apps can take hours to pick up a change."
            />
          </ScrollBody>
        )}
      </LoadedContent>
    </Screen>
  );
}

function FeedControls({ createdAt }: { createdAt: string | undefined }): ReactNode {
  const { createFeed, revokeFeed } = useCalendarFeedOperations();
  const [url, setUrl] = useState<string>();
  const confirm = useConfirm();
  const copyText = useCopyText();
  const showToast = useToast();

  const creation = useAction(async () => {
    if (createdAt && !(await confirm({ ...STOP_WARNING, title: 'Replace your link?', confirmLabel: 'Replace link' })))
      return;
    setUrl((await createFeed()).url);
  });
  const revocation = useAction(async () => {
    if (!(await confirm({ ...STOP_WARNING, title: 'Turn off the feed?', confirmLabel: 'Turn off' }))) return;
    await revokeFeed();
    setUrl(undefined);
    showToast('Calendar feed turned off');
  });

  if (!url && !createdAt) {
    return (
      <EmptyState
        icon="calendar-number"
        title="Shifts in your calendar"
        message="One private link keeps your shifts from every organization up to date."
        action={{ label: 'Create private link', icon: 'link', isLoading: creation.isRunning, onPress: creation.run }}
      />
    );
  }
  return (
    <Card>
      <CardHeading
        title="Your private link"
        subtitle={createdAt && !url ? `Created ${formatDate(createdAt)}` : 'It’s shown only once, so copy it now.'}
        pill={ON_PILL}
      />
      {url ? (
        <Text selectable variant="caption" color="primary">
          {url}
        </Text>
      ) : null}
      <Row canWrap>
        <Button
          isFlexible
          isCompact
          variant="danger"
          label="Turn off"
          isLoading={revocation.isRunning}
          onPress={revocation.run}
        />
        {url ? (
          <Button isFlexible isCompact label="Copy link" icon="copy-outline" onPress={() => copyText('Link', url)} />
        ) : (
          <Button
            isFlexible
            isCompact
            variant="secondary"
            label="New link"
            isLoading={creation.isRunning}
            onPress={creation.run}
          />
        )}
      </Row>
    </Card>
  );
}
