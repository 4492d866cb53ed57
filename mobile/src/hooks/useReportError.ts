import { useCallback } from 'react';

import { UserFacingError } from '@/api/errors';
import { useServices } from '@/contexts/RuntimeContext';

/** Returns a function that reports a caught error, unless it is an expected one such as a refusal or a timeout. */
export function useReportError(): (error: unknown) => void {
  const { reporter } = useServices();
  return useCallback(
    (error) => {
      if (!(error instanceof UserFacingError)) reporter.reportError(error);
    },
    [reporter],
  );
}
