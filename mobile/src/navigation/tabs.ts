import type { IconName } from '@/components/ui/Icon';
import type { PlainRouteName } from '@/config/routes';

export interface TabDefinition {
  label: string;
  firstScreen: PlainRouteName;
  icon: IconName;
  selectedIcon: IconName;
}

export const CLINICIAN_TABS: TabDefinition[] = [
  { label: 'Wallet', firstScreen: 'Wallet', icon: 'wallet-outline', selectedIcon: 'wallet' },
  { label: 'Packets', firstScreen: 'Packets', icon: 'folder-open-outline', selectedIcon: 'folder-open' },
  { label: 'More', firstScreen: 'More', icon: 'grid-outline', selectedIcon: 'grid' },
];
