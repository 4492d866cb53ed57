import { isRetryable } from '@/api/errors';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { useApi, useSession } from '@/contexts/RuntimeContext';
import { type Action, useAction } from '@/hooks/useAction';

export function useSignOut(): Action {
  const api = useApi();
  const confirm = useConfirm();
  const setSession = useSession((state) => state.setSession);

  return useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: 'Your records stay in your account and are removed from this phone.',
      confirmLabel: 'Sign out',
    });
    if (!isConfirmed) return;
    try {
      await api.POST('/auth/logout');
    } catch (error) {
      // Without a connection the phone still forgets the tokens, and nobody else has them.
      if (!isRetryable(error)) throw error;
    } finally {
      await setSession(null);
    }
  });
}
