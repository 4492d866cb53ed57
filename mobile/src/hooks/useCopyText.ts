import { useToast } from '@/components/feedback/ToastProvider';
import { useServices } from '@/contexts/RuntimeContext';

import { useAction } from './useAction';

/** Returns a function that copies text and confirms it with "<label> copied". */
export function useCopyText(): (label: string, text: string) => Promise<void> {
  const { sharing } = useServices();
  const showToast = useToast();
  return useAction(async (label: string, text: string) => {
    await sharing.copyText(text);
    showToast(`${label} copied`);
  }).run;
}
