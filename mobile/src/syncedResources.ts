import { documentResource } from '@/features/documents/hooks/useDocuments';
import { credentialResource } from '@/features/wallet/hooks/useCredentials';
import type { SyncedResource } from '@/sync/resource';

/** The resources that are stored on the device and can be edited offline. Only the user's own records belong here. */
export const SYNCED_RESOURCES: SyncedResource[] = [credentialResource, documentResource];
