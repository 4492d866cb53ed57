import { useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { TwoStepStatus } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import type { Loadable } from '@/utils/loadable';

export function useTwoStepStatus(): Loadable<TwoStepStatus> {
  const api = useApi();
  return useQuery({ queryKey: ['twoStep'], queryFn: () => readBody(api.GET('/me/two-step')) });
}
