import type { Services } from '@/services/services';

const INSTALLATION_MARKER_KEY = 'capnora.installation.v1';

/**
 * Deletes `secretKey` from the secure store if an earlier installation left it there. The iOS keychain survives an
 * uninstall and the key-value store does not, so a marker that only the keychain has identifies a reinstall.
 */
export async function deleteSecretAfterReinstall(
  { keyValueStore, secureStore }: Pick<Services, 'keyValueStore' | 'secureStore'>,
  secretKey: string,
): Promise<void> {
  const hasSecureMarker = (await secureStore.getItem(INSTALLATION_MARKER_KEY)) !== null;
  if ((await keyValueStore.getItem(INSTALLATION_MARKER_KEY)) === null) {
    if (hasSecureMarker) await secureStore.deleteItem(secretKey);
    await keyValueStore.setItem(INSTALLATION_MARKER_KEY, 'true');
  }
  if (!hasSecureMarker) await secureStore.setItem(INSTALLATION_MARKER_KEY, 'true');
}
