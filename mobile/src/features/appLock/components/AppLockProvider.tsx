import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { AppState, View } from 'react-native';

import { useServices, useSession } from '@/contexts/RuntimeContext';

import { createAppLockStore } from '../appLockStore';
import { LockCover, PrivacyCover } from './Covers';
import { AppLockContext, useAppLock } from '../hooks/useAppLock';

/** Covers the app while it is locked or in the app switcher. The screens stay mounted, so no input is lost. */
export function AppLockProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const userId = useSession((state) => state.session?.user.id);
  const store = useMemo(() => (userId ? createAppLockStore(services, userId) : null), [services, userId]);
  const [isLocked, setIsLocked] = useState(false);
  return (
    <AppLockContext value={store}>
      <View aria-hidden={store !== null && isLocked} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
      {store && <ActiveCover onLockChange={setIsLocked} />}
    </AppLockContext>
  );
}

function ActiveCover({ onLockChange }: { onLockChange: (isLocked: boolean) => void }): ReactNode {
  const { screenPrivacy } = useServices();
  const { status, isForeground, timeoutMs, restoreSetting, handleAppState } = useAppLock();
  const isEnabled = timeoutMs !== null;

  useEffect(() => {
    void restoreSetting();
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => subscription.remove();
  }, [restoreSetting, handleAppState]);

  useEffect(() => onLockChange(status === 'locked'), [onLockChange, status]);

  useEffect(() => {
    if (!isEnabled) return;
    void screenPrivacy.setCaptureBlocked(true);
    return () => void screenPrivacy.setCaptureBlocked(false);
  }, [screenPrivacy, isEnabled]);

  if (status === 'locked') return <LockCover />;
  return status === 'unlocked' && isForeground ? null : <PrivacyCover title="Capnora" />;
}
