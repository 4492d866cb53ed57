import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { readBody } from '@/api/client';
import type { Timeclock } from '@/api/schema.gen';
import { useToast } from '@/components/feedback/ToastProvider';
import { useApi, useServices } from '@/contexts/RuntimeContext';
import { type Action, useAction } from '@/hooks/useAction';
import type { Loadable } from '@/utils/loadable';
import { formatDuration, MS_PER_MINUTE } from '@/utils/localTime';

const TIMECLOCK_KEY = ['timeclock'];
const TICK_INTERVAL_MS = 1000;

export interface TimeclockState extends Timeclock {
  /** The server's clock minus the device's, when the state was loaded. */
  clockOffsetMs: number;
}

export function useTimeclock(): Loadable<TimeclockState> {
  const api = useApi();
  const { clock } = useServices();
  return useQuery({
    queryKey: TIMECLOCK_KEY,
    async queryFn() {
      const timeclock = await readBody(api.GET('/timeclock'));
      return { ...timeclock, clockOffsetMs: Date.parse(timeclock.serverTime) - clock.getCurrentTime().getTime() };
    },
    staleTime: 0,
    refetchInterval: useIsFocused() && MS_PER_MINUTE,
  });
}

/** Returns the start of the server's current minute in epoch milliseconds, and renders again when it changes. */
export function useServerMinute(clockOffsetMs: number): number {
  const { clock } = useServices();
  return useSyncExternalStore(
    subscribeToTicks,
    () => Math.floor((clock.getCurrentTime().getTime() + clockOffsetMs) / MS_PER_MINUTE) * MS_PER_MINUTE,
  );
}

/** A punch takes the server's time, so it is sent at once or not at all. */
export function usePunchActions(shiftId: string): { clockIn: Action; clockOut: Action } {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { mutateAsync: sendPunch } = useMutation({
    mutationFn: (direction: 'in' | 'out') =>
      readBody(
        direction === 'in'
          ? api.POST('/shifts/{id}/clock-in', { params: { path: { id: shiftId } } })
          : api.POST('/timeclock/clock-out'),
      ),
    async onSuccess(punch) {
      showToast(punch.outAt ? `Clocked out after ${formatDuration(punch.minuteCount)}` : 'You’re on the clock');
      await queryClient.invalidateQueries({ queryKey: TIMECLOCK_KEY }, { cancelRefetch: false });
    },
    // After a refusal or a lost reply, the state on screen is probably outdated.
    onError: () => void queryClient.invalidateQueries({ queryKey: TIMECLOCK_KEY }),
  });
  return { clockIn: useAction(() => sendPunch('in')), clockOut: useAction(() => sendPunch('out')) };
}

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}
