import type { Reporter } from '@/services/reporter';

export const fakeReporter: Reporter = { setUserId: () => undefined, reportError: () => undefined };
