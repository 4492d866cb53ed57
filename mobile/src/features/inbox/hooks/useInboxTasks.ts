import type { MemberRequest, Onboarding } from '@/api/schema.gen';
import { useOwnOnboardings } from '@/features/onboarding/hooks/useOnboardings';
import { useOpenRequests } from '@/features/requests/hooks/useRequests';
import { useMemberships } from '@/features/workspace/hooks/useMemberships';
import { useWorkspace } from '@/features/workspace/hooks/useWorkspace';
import { combineLoadables } from '@/utils/loadable';

export interface InboxTasks {
  onboardings: Onboarding[];
  requests: MemberRequest[];
  canMessage: boolean;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Returns what organizations await from the user. An admin workspace lists none of it. */
export function useInboxTasks(): InboxTasks {
  const { data = [[], []], error, refetch } = combineLoadables(useOwnOnboardings(), useOpenRequests());
  const [onboardings, requests] = data;
  const { organization } = useWorkspace();
  const canMessage = useMemberships().data?.some(({ status }) => status === 'active') ?? false;
  if (organization) return { onboardings: [], requests: [], canMessage, error: null, refetch };
  return { onboardings: onboardings.filter(({ stage }) => stage !== 'complete'), requests, canMessage, error, refetch };
}
