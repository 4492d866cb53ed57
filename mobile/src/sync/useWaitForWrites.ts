import { useSyncEngine } from './SyncProvider';
import { waitForWrites } from './writeCommands';

/** Returns the function to await before a request in which the server reads the given records or whole resources. */
export function useWaitForWrites(): (recordIds: readonly string[], resourceNames?: readonly string[]) => Promise<void> {
  const engine = useSyncEngine();
  return (recordIds, resourceNames) => waitForWrites(engine, recordIds, resourceNames);
}
