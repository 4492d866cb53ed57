import type { ReactNode } from 'react';

import type { NotificationSettings } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { useServices } from '@/contexts/RuntimeContext';
import { useCurrentUser } from '@/contexts/UserContext';

import { useNotificationPermission } from '../hooks/useNotificationPermission';

interface ChannelSettingsProps {
  channels: NotificationSettings;
  onChange: (channels: NotificationSettings) => void;
}

export function ChannelSettings({ channels, onChange }: ChannelSettingsProps): ReactNode {
  const { email } = useCurrentUser();
  const { systemSettings } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  return (
    <>
      {permission === 'undetermined' && (
        <Banner
          tone="primary"
          icon="notifications"
          message="Allow notifications to get reminders on this phone."
          action={{ label: 'Allow', onPress: requestPermission }}
        />
      )}
      {permission === 'denied' && (
        <Banner
          tone="warning"
          icon="notifications-off"
          message="Notifications are off in this phone’s settings."
          action={{ label: 'Turn on', onPress: systemSettings.openAppSettings }}
        />
      )}
      <RowGroup>
        <ListRow
          icon="phone-portrait"
          title="Push"
          subtitle={permission === 'granted' ? 'Allowed on this phone' : 'On phones that allow it'}
          action={
            <Switch
              label="Push"
              isOn={channels.pushEnabled}
              onChange={(pushEnabled) => onChange({ ...channels, pushEnabled })}
            />
          }
        />
        <ListRow
          icon="mail"
          title="Email"
          subtitle={channels.emailEnabled ? email : 'Only security alerts, and reminders that no phone can show'}
          action={
            <Switch
              label="Email"
              isOn={channels.emailEnabled}
              onChange={(emailEnabled) => onChange({ ...channels, emailEnabled })}
            />
          }
        />
      </RowGroup>
    </>
  );
}
