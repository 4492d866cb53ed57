import type { ReactNode } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/config/routes';
import { useServices } from '@/contexts/RuntimeContext';
import { useCurrentUser } from '@/contexts/UserContext';
import { useSignOut } from '@/features/auth/hooks/useSignOut';

import { GraduationRow } from '../components/GraduationRow';
import { DataSection, PreferencesSection, SecuritySection } from '../components/SettingsSections';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { name, accountType } = useCurrentUser();
  const { appVersion } = useServices();
  const signOut = useSignOut();
  return (
    <Screen header={<Header title="Settings" />}>
      <ScrollBody>
        <RowGroup>
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            subtitle="Name, profession, NPI and state"
            onPress={() => navigation.navigate('Profile')}
          />
          {accountType === 'trainee' && <GraduationRow />}
        </RowGroup>
        <PreferencesSection />
        <SecuritySection />
        <DataSection />
        <Button label="Sign out" icon="log-out-outline" variant="secondary" onPress={signOut.run} />
        <Text variant="caption" color="secondaryText" align="center">
          Capnora {appVersion}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
