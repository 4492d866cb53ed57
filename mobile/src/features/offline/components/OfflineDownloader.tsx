import { useOfflineAttachments } from '../hooks/useOfflineAttachments';
import { useOfflineRecords } from '../hooks/useOfflineRecords';

/** A component of its own, so that a change to a record does not render the navigators again. */
export function OfflineDownloader(): null {
  useOfflineRecords();
  useOfflineAttachments();
  return null;
}
