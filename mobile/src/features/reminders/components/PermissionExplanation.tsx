import type { ReactNode } from 'react';

import { Sheet } from '@/components/feedback/Sheet';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';

import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { usePermissionExplanation } from '../hooks/usePermissionExplanation';

/** Says what notifications are for before the system's prompt, which iOS shows only once. */
export function PermissionExplanation(): ReactNode {
  const { isDue, dismiss } = usePermissionExplanation();
  const { requestPermission } = useNotificationPermission();
  if (!isDue) return null;
  return (
    <Sheet
      title="Never miss a renewal"
      subtitle="Get reminders on this phone."
      leading={<IconTile icon="notifications" />}
      onClose={dismiss}
    >
      <RowGroup isInset>
        <ListRow icon="calendar" title="Time to renew" subtitle="From 90 days ahead to the last day" />
        <ListRow icon="sunny" title="In your morning" subtitle="Reminders never arrive overnight" />
        <ListRow icon="eye-off" title="Discreet" subtitle="Credential numbers stay hidden" />
      </RowGroup>
      <Button
        label="Turn on notifications"
        onPress={() => {
          dismiss();
          requestPermission();
        }}
      />
      <TextButton label="Email only for now" onPress={dismiss} />
    </Sheet>
  );
}
