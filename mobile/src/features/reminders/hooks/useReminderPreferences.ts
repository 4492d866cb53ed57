import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import { getUserMessage } from '@/api/errors';
import type { NotificationSettings, ReminderSettings } from '@/api/schema.gen';
import { useToast } from '@/components/feedback/ToastProvider';
import { useApi } from '@/contexts/RuntimeContext';
import type { Loadable } from '@/utils/loadable';

interface Preference<Value> extends Loadable<Value> {
  /** `data` shows the new value at once, and reverts with a toast if it cannot be saved. */
  save: (value: Value) => void;
}

export function useChannelPreference(): Preference<NotificationSettings> {
  const api = useApi();
  return usePreference(
    'channels',
    () => readBody(api.GET('/me/notification-settings')),
    (body) => api.PUT('/me/notification-settings', { body }),
  );
}

export function useThresholdPreference(): Preference<ReminderSettings> {
  const api = useApi();
  return usePreference(
    'thresholds',
    () => readBody(api.GET('/me/reminder-settings')),
    (body) => api.PUT('/me/reminder-settings', { body }),
  );
}

function usePreference<Value>(
  name: string,
  loadValue: () => Promise<Value>,
  saveValue: (value: Value) => Promise<unknown>,
): Preference<Value> {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const queryKey = ['reminders', name];
  const { data, error, refetch } = useQuery({ queryKey, queryFn: loadValue });
  const mutation = useMutation({
    // Mutations of one scope run in order, so the last tap wins.
    scope: { id: name },
    mutationFn: saveValue,
    onSuccess: (_reply, value) => queryClient.setQueryData(queryKey, value),
    onError: (failure) => showToast(getUserMessage(failure), 'danger'),
  });
  return { data: mutation.isPending ? mutation.variables : data, error, refetch, save: mutation.mutate };
}
