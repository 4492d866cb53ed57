import { useConfirm } from '@/components/feedback/DialogProvider';
import { useToast } from '@/components/feedback/ToastProvider';

import { type Action, useAction } from './useAction';

type Confirmation = Parameters<ReturnType<typeof useConfirm>>[0];

/** A destructive action: it asks first, and confirms success with a toast. */
export function useConfirmedAction(
  { successMessage, ...confirmation }: Confirmation & { successMessage: string },
  operation: () => Promise<unknown>,
): Action {
  const confirm = useConfirm();
  const showToast = useToast();
  return useAction(async () => {
    if (!(await confirm({ isDestructive: true, ...confirmation }))) return;
    await operation();
    showToast(successMessage);
  });
}
