import { useQuery } from '@tanstack/react-query';

import { useApi, useServices } from '@/contexts/RuntimeContext';

import { synchronizeDevice } from '../deviceRegistration';

/** A query, so that it runs again after every write, on reconnection and when the app returns to the foreground. */
export function useDeviceRegistration(): void {
  const api = useApi();
  const services = useServices();
  useQuery({
    queryKey: ['reminders', 'deviceRegistration'],
    staleTime: 0,
    async queryFn({ signal }) {
      await synchronizeDevice(api, services, signal);
      return null;
    },
  });
}
