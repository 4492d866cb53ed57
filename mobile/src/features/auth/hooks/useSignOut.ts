import { isRetryable } from '@/api/errors';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { useApi } from '@/contexts/RuntimeContext';
import { type Action, useAction } from '@/hooks/useAction';
import { useSyncEngine } from '@/sync/SyncProvider';
import { useEndSession } from '@/sync/useEndSession';
import { formatCount } from '@/utils/text';

export function useSignOut(): Action {
  const api = useApi();
  const confirm = useConfirm();
  const { queue } = useSyncEngine();
  const endSession = useEndSession();

  return useAction(async () => {
    const unsentCount = queue.writes.length + queue.store.getState().unreadableCount;
    const isConfirmed = await confirm(
      unsentCount > 0
        ? {
            title: `Sign out and lose ${formatCount(unsentCount, 'change')}?`,
            message: 'Changes that haven’t synced are only on this phone, and signing out erases them.',
            confirmLabel: 'Sign out anyway',
            cancelLabel: 'Stay signed in',
            isDestructive: true,
          }
        : {
            title: 'Sign out?',
            message: 'Your records stay in your account and are removed from this phone.',
            confirmLabel: 'Sign out',
          },
    );
    if (!isConfirmed) return;
    try {
      await api.POST('/auth/logout');
    } catch (error) {
      // Without a connection the phone still forgets the tokens, and nobody else has them.
      if (!isRetryable(error)) throw error;
    } finally {
      await endSession();
    }
  });
}
