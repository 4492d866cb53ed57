import { useRef, useState } from 'react';

import { getUserMessage } from '@/api/errors';
import { useToast } from '@/components/feedback/ToastProvider';

import { useReportError } from './useReportError';

export interface Action<Arguments extends unknown[] = []> {
  run: (...args: Arguments) => Promise<void>;
  isRunning: boolean;
}

/** Wraps the handler of a button outside a form: it runs once at a time, and a failure becomes a toast. */
export function useAction<Arguments extends unknown[]>(
  operation: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const showToast = useToast();
  const reportError = useReportError();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit a second tap before the next render.
  const isLocked = useRef(false);

  async function run(...args: Arguments): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    try {
      await operation(...args);
    } catch (error) {
      reportError(error);
      showToast(getUserMessage(error), 'danger');
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
