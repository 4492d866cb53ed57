import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { listTimeZoneOptions } from '@/config/timeZones';
import { useCurrentUser } from '@/contexts/UserContext';
import { useUpdateProfile } from '@/features/account/hooks/useProfile';
import { useAppLock } from '@/features/appLock/hooks/useAppLock';
import { useTwoStepStatus } from '@/hooks/useTwoStepStatus';
import { AppearanceContext } from '@/theme/AppearanceContext';

import { useSaveAppearance } from './AppearanceProvider';
import { ChoiceRow } from './ChoiceRow';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Match my phone', icon: 'phone-portrait' },
  { value: 'light', label: 'Light', icon: 'sunny' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
] as const;

export function PreferencesSection(): ReactNode {
  const { navigate } = useNavigation();
  const { timeZone } = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const appearance = useContext(AppearanceContext);
  const saveAppearance = useSaveAppearance();
  return (
    <>
      <SectionHeader title="Preferences" />
      <RowGroup>
        <ListRow
          icon="notifications"
          title="Reminders"
          subtitle="Lead times, push and email"
          onPress={() => navigate('ReminderSettings')}
        />
        <ChoiceRow
          icon="globe"
          title="Time zone"
          options={listTimeZoneOptions(timeZone)}
          selectedValue={timeZone}
          onSelect={(value) => updateProfile({ timeZone: value })}
        />
        <ChoiceRow
          icon="contrast"
          title="Appearance"
          options={APPEARANCE_OPTIONS}
          selectedValue={appearance}
          onSelect={saveAppearance}
        />
      </RowGroup>
    </>
  );
}

export function SecuritySection(): ReactNode {
  const { navigate } = useNavigation();
  const { email, hasPassword } = useCurrentUser();
  const { data: twoStep } = useTwoStepStatus();
  const isAppLockOn = useAppLock().timeoutMs !== null;
  return (
    <>
      <SectionHeader title="Security" />
      <RowGroup>
        <ListRow icon="mail" title="Email address" subtitle={email} onPress={() => navigate('ChangeEmail')} />
        <ListRow
          icon="key"
          title="Password"
          subtitle={hasPassword ? 'Choose a new one' : 'Not set'}
          onPress={() => navigate('ChangePassword')}
        />
        <ListRow
          icon="shield-checkmark"
          title="Two-step sign-in"
          subtitle={twoStep ? formatSwitchState(twoStep.isEnabled) : 'With an authenticator app'}
          onPress={() => navigate('TwoStep')}
        />
        <ListRow
          icon="finger-print"
          title="App lock"
          subtitle={formatSwitchState(isAppLockOn)}
          onPress={() => navigate('AppLock')}
        />
        <ListRow
          icon="phone-portrait"
          title="Signed-in devices"
          subtitle="Review or remove them"
          onPress={() => navigate('Devices')}
        />
      </RowGroup>
    </>
  );
}

function formatSwitchState(isOn: boolean): string {
  return isOn ? 'On' : 'Off';
}

export function DataSection(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <>
      <SectionHeader title="Your data" />
      <RowGroup>
        <ListRow icon="sync" title="Sync" subtitle="Changes and files on this phone" onPress={() => navigate('Sync')} />
        <ListRow
          icon="download"
          title="Export your data"
          subtitle="Every record and file"
          onPress={() => navigate('DataExport')}
        />
        <ListRow icon="trash" tone="danger" title="Delete account" onPress={() => navigate('DeleteAccount')} />
      </RowGroup>
    </>
  );
}
