import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/RuntimeContext';
import { type CalendarDate, toCalendarDate } from '@/utils/dates';

const CHECK_INTERVAL_MS = 60_000;

/** Returns the device's date, and renders again when it changes. */
export function useToday(): CalendarDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTime, () => toCalendarDate(clock.getCurrentTime()));
}

function subscribeToTime(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
