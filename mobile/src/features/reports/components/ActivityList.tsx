import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import type { ActivityEvent } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PagedList } from '@/components/layout/PagedList';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

/** Keyed by the verb of an action, such as "approved" in "credential.approved". */
const ICONS_BY_VERB: Record<string, IconName> = {
  accepted: 'person-add',
  approved: 'checkmark-circle',
  assigned: 'checkbox',
  built: 'folder-open',
  deleted: 'trash',
  downloaded: 'download',
  exported: 'download',
  granted: 'lock-open',
  rejected: 'close-circle',
  revoked: 'unlink',
  saved: 'create',
  sent: 'mail',
  uploaded: 'cloud-upload',
  viewed: 'eye',
  withdrawn: 'lock-closed',
};

/** For an action whose verb has no icon, keyed by its noun. */
const ICONS_BY_NOUN: Record<string, IconName> = {
  assignment: 'business',
  eligibility: 'warning',
  invitation: 'mail',
  member: 'person',
  onboarding: 'rocket',
  organization: 'options',
  request: 'paper-plane',
  requirement: 'checkbox',
  share_link: 'link',
  shift: 'calendar',
};

function getActionIcon(action: string): IconName {
  const [noun = '', verb = ''] = action.split('.');
  return ICONS_BY_VERB[verb] ?? ICONS_BY_NOUN[noun] ?? 'time';
}

interface ActivityListProps {
  query: PagedQuery<ActivityEvent>;
  showsMemberNames?: boolean;
  emptyMessage?: string;
}

export function ActivityList({
  query,
  showsMemberNames,
  emptyMessage = 'Reviews, sharing changes and document views will appear here.',
}: ActivityListProps): ReactNode {
  return (
    <PagedList
      query={query}
      getGroupTitle={({ occurredAt }) => formatDate(occurredAt)}
      renderRow={({ action, summary, detail, actorName, memberName, occurredAt }) => (
        <ListRow
          icon={getActionIcon(action)}
          title={summary}
          subtitle={joinDetails(showsMemberNames && memberName !== actorName && memberName, detail)}
        >
          <Text variant="caption" color="secondaryText">
            {joinDetails(`By ${actorName}`, format(occurredAt, 'h:mm a'))}
          </Text>
        </ListRow>
      )}
      emptyState={<EmptyState icon="time" title="Nothing yet" message={emptyMessage} />}
    />
  );
}
