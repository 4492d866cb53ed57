import type { IconName } from '@/components/ui/Icon';
import type { PlainRouteName } from '@/config/routes';
import type { WorkspaceKind } from '@/features/workspace/hooks/useWorkspace';

export interface TabDefinition {
  label: string;
  firstScreen: PlainRouteName;
  icon: IconName;
  selectedIcon: IconName;
}

const TABS = {
  wallet: { label: 'Wallet', firstScreen: 'Wallet', icon: 'wallet-outline', selectedIcon: 'wallet' },
  packets: { label: 'Packets', firstScreen: 'Packets', icon: 'folder-open-outline', selectedIcon: 'folder-open' },
  cases: { label: 'Cases', firstScreen: 'CaseLog', icon: 'pulse-outline', selectedIcon: 'pulse' },
  progress: { label: 'Progress', firstScreen: 'Progress', icon: 'flag-outline', selectedIcon: 'flag' },
  inbox: { label: 'Inbox', firstScreen: 'Inbox', icon: 'file-tray-outline', selectedIcon: 'file-tray' },
  dashboard: { label: 'Dashboard', firstScreen: 'Dashboard', icon: 'stats-chart-outline', selectedIcon: 'stats-chart' },
  roster: { label: 'Roster', firstScreen: 'Roster', icon: 'people-outline', selectedIcon: 'people' },
  schedule: { label: 'Schedule', firstScreen: 'Schedule', icon: 'calendar-outline', selectedIcon: 'calendar' },
  scheduler: { label: 'Schedule', firstScreen: 'Scheduler', icon: 'calendar-outline', selectedIcon: 'calendar' },
  rotations: { label: 'Rotations', firstScreen: 'Assignments', icon: 'calendar-outline', selectedIcon: 'calendar' },
  more: { label: 'More', firstScreen: 'More', icon: 'grid-outline', selectedIcon: 'grid' },
} satisfies Record<string, TabDefinition>;

export const WORKSPACE_TABS: Record<WorkspaceKind, TabDefinition[]> = {
  provider: [TABS.wallet, TABS.packets, TABS.schedule, TABS.inbox, TABS.more],
  trainee: [TABS.wallet, TABS.cases, TABS.progress, TABS.inbox, TABS.more],
  organization: [TABS.dashboard, TABS.roster, TABS.scheduler, TABS.inbox, TABS.more],
  program: [TABS.dashboard, TABS.roster, TABS.rotations, TABS.inbox, TABS.more],
};
