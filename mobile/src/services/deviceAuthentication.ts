import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** Face ID, a fingerprint or the device passcode. */
export interface DeviceAuthentication {
  isEnrolled: () => Promise<boolean>;
  /** Resolves to false when the user cancels or is not recognized. */
  authenticateUser: (promptMessage: string) => Promise<boolean>;
}

export const nativeDeviceAuthentication: DeviceAuthentication = {
  isEnrolled: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateUser: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
