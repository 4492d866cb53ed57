import type { ReactNode } from 'react';

import type { Credential } from '@/api/schema.gen';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import { SubtitlePill } from '@/components/ui/SubtitlePill';
import { useSyncPill } from '@/sync/useSyncPill';
import type { CalendarDate } from '@/utils/dates';

import { describeExpiry, formatCredentialTitle, getCredentialIcon, getStatusPill } from '../presentation';

interface CredentialRowProps extends Partial<ListRowProps> {
  credential: Credential;
  today: CalendarDate;
}

export function CredentialRow({ credential, today, ...rowProps }: CredentialRowProps): ReactNode {
  const pill = getStatusPill(credential);
  const syncPill = useSyncPill(credential.id);
  return (
    <ListRow
      icon={getCredentialIcon(credential)}
      tone={pill.tone === 'success' ? 'primary' : pill.tone}
      title={formatCredentialTitle(credential)}
      subtitle={describeExpiry(credential, today)}
      trailing={<StatusPill {...pill} />}
      {...rowProps}
    >
      {syncPill && <SubtitlePill {...syncPill} />}
      {rowProps.children}
    </ListRow>
  );
}
