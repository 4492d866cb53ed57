import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirm } from '@/components/feedback/DialogProvider';

/** Returns a function that asks whether edits may be lost. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}

/** Asks before a screen with edits closes by any route: its button, a swipe or Android's back button. */
export function useDiscardGuard(hasEdits: boolean, canLeave: () => boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(hasEdits, async ({ data }) => {
    if (canLeave() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
