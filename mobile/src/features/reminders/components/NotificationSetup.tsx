import type { ReactNode } from 'react';

import { PermissionExplanation } from './PermissionExplanation';
import { useDeviceRegistration } from '../hooks/useDeviceRegistration';

/** Mounted while a user is signed in. It asks for the permission and keeps the phone registered. */
export function NotificationSetup(): ReactNode {
  useDeviceRegistration();
  return <PermissionExplanation />;
}
