import type { ReactNode } from 'react';

import type { DeviceSession } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { useToast } from '@/components/feedback/ToastProvider';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { useAction } from '@/hooks/useAction';
import { formatDate } from '@/utils/dates';

import { useDeviceSessions, useEndDeviceSession } from '../hooks/useDeviceSessions';

export function DevicesScreen(): ReactNode {
  const query = useDeviceSessions();
  const endDeviceSession = useEndDeviceSession();
  const confirm = useConfirm();
  const showToast = useToast();

  const signOut = useAction(async (session: DeviceSession) => {
    const isConfirmed = await confirm({
      title: `Sign out ${getDeviceName(session)}?`,
      message: 'It loses access to your account right away and stops getting notifications.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await endDeviceSession(session.id);
    showToast('Device signed out');
  });

  return (
    <Screen header={<Header title="Signed-in devices" />}>
      <LoadedContent query={query}>
        {(sessions) => (
          <GroupedList
            onRefresh={query.refetch}
            groups={[
              { header: { title: 'This device' }, items: sessions.filter((session) => session.isCurrent) },
              { header: { title: 'Other devices' }, items: sessions.filter((session) => !session.isCurrent) },
            ]}
            renderRow={(session) => <DeviceRow session={session} onSignOut={() => signOut.run(session)} />}
            emptyState={null}
            footer={
              <Banner
                tone="primary"
                icon="shield-checkmark"
                message={
                  sessions.length > 1
                    ? 'Don’t recognize one? Sign it out, then change your password.'
                    : 'You aren’t signed in anywhere else.'
                }
              />
            }
          />
        )}
      </LoadedContent>
    </Screen>
  );
}

function DeviceRow({ session, onSignOut }: { session: DeviceSession; onSignOut: () => void }): ReactNode {
  const name = getDeviceName(session);
  return (
    <ListRow
      icon={/pad|tab/i.test(name) ? 'tablet-portrait' : 'phone-portrait'}
      title={name}
      subtitle={
        session.isCurrent ? `Signed in ${formatDate(session.createdAt)}` : `Active ${formatDate(session.lastActiveAt)}`
      }
      action={
        !session.isCurrent && (
          <TextButton label="Sign out" accessibilityLabel={`Sign out ${name}`} tone="danger" onPress={onSignOut} />
        )
      }
    />
  );
}

function getDeviceName({ deviceName }: DeviceSession): string {
  return deviceName ?? 'Unknown device';
}
