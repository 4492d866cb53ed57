import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import type { Expiration } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import type { ScreenProps } from '@/config/routes';
import { formatCredentialTitle, STATUS_PILLS } from '@/features/wallet/presentation';
import { formatDate, formatMonthAndDay, parseCalendarDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { ExportButton } from '../components/ExportButton';
import { useExpirations } from '../hooks/useReports';

const IMPORTED_PILL = { label: 'Imported', icon: 'cloud-upload', tone: 'neutral' } as const;

export function ExpirationsScreen({ navigation }: ScreenProps<'Expirations'>): ReactNode {
  return (
    <Screen
      header={<Header eyebrow="Next 12 months" title="Expirations" actions={<ExportButton report="expirations" />} />}
    >
      <PagedList
        query={useExpirations()}
        getGroupTitle={({ status, expiresOn }) =>
          status === 'expired' ? 'Already expired' : format(parseCalendarDate(expiresOn), 'MMMM yyyy')
        }
        renderRow={(expiration) => (
          <ListRow
            leading={<Avatar name={expiration.memberName} />}
            title={expiration.memberName}
            subtitle={joinDetails(formatCredentialTitle(expiration), formatExpiryDate(expiration))}
            trailing={<StatusPill {...(expiration.isImported ? IMPORTED_PILL : STATUS_PILLS[expiration.status])} />}
            onPress={() =>
              expiration.isImported
                ? navigation.navigate('People', { group: 'invited' })
                : navigation.navigate('MemberDetail', { memberId: expiration.memberId })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="calendar"
            title="Nothing is expiring"
            message="No shared credential expires in the next 12 months."
          />
        }
      />
    </Screen>
  );
}

/** Omits the year where the group's title has it. */
function formatExpiryDate({ status, expiresOn }: Expiration): string {
  return status === 'expired' ? formatDate(expiresOn) : formatMonthAndDay(expiresOn);
}
