import { createContext, type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@/contexts/RuntimeContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import { AppearanceContext, type AppearancePreference } from '@/theme/AppearanceContext';

const STORAGE_KEY = 'capnora.appearance.v1';

type SaveAppearance = (preference: AppearancePreference) => Promise<void>;

const SaveAppearanceContext = createContext<SaveAppearance | null>(null);

export function useSaveAppearance(): SaveAppearance {
  return useRequiredContext(SaveAppearanceContext, 'SaveAppearanceContext');
}

/** Holds the phone's choice of theme, which outlasts a sign-out. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { keyValueStore, appearance, reporter } = useServices();
  const [preference, setPreference] = useState<AppearancePreference>('system');

  useEffect(() => {
    keyValueStore.getItem(STORAGE_KEY).then((stored) => {
      if (stored === 'light' || stored === 'dark') setPreference(stored);
    }, reporter.reportError);
  }, [keyValueStore, reporter]);
  useEffect(() => {
    appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [appearance, preference]);

  function savePreference(selected: AppearancePreference): Promise<void> {
    setPreference(selected);
    return keyValueStore.setItem(STORAGE_KEY, selected);
  }

  return (
    <AppearanceContext value={preference}>
      <SaveAppearanceContext value={savePreference}>{children}</SaveAppearanceContext>
    </AppearanceContext>
  );
}
