import type { Tile } from '@/components/layout/TileGrid';
import type { WorkspaceKind } from '@/features/workspace/hooks/useWorkspace';

const PERSONAL: WorkspaceKind[] = ['provider', 'trainee'];
const ADMIN: WorkspaceKind[] = ['organization', 'program'];

/** In display order. */
// prettier-ignore
const TILES: (Tile & { workspaces: WorkspaceKind[] })[] = [
  { workspaces: ['trainee'], screen: 'Packets', icon: 'folder-open', title: 'Packets', description: 'One PDF, one link' },
  { workspaces: PERSONAL, screen: 'Documents', icon: 'documents', title: 'Documents', description: 'All your files' },
  { workspaces: ['provider'], screen: 'CaseLog', icon: 'pulse', title: 'Case log', description: 'Cases and totals' },
  { workspaces: ['provider'], screen: 'ContinuingEducation', icon: 'book', title: 'Continuing education', description: 'Credits this cycle' },
  { workspaces: PERSONAL, screen: 'Career', icon: 'briefcase', title: 'Career', description: 'Resume and history' },
  { workspaces: PERSONAL, screen: 'Expenses', icon: 'receipt', title: 'Expenses', description: 'Mileage and receipts' },
  { workspaces: ['trainee'], screen: 'Schedule', icon: 'calendar', title: 'Schedule', description: 'Rotations and shifts' },
  { workspaces: PERSONAL, screen: 'Applications', icon: 'clipboard', title: 'Applications', description: 'Fill a facility’s PDF' },
  { workspaces: PERSONAL, screen: 'Import', icon: 'cloud-upload', title: 'Import', description: 'From PDFs or Excel' },
  { workspaces: PERSONAL, screen: 'Requirements', icon: 'checkbox', title: 'Requirements', description: 'What’s asked of you' },
  { workspaces: PERSONAL, screen: 'Requests', icon: 'create', title: 'Requests', description: 'Forms and uploads' },
  { workspaces: PERSONAL, screen: 'Memberships', icon: 'business', title: 'Organizations', description: 'Who sees what' },
  { workspaces: ADMIN, screen: 'OnboardingPipeline', icon: 'rocket', title: 'Onboarding', description: 'Plans and progress' },
  { workspaces: ADMIN, screen: 'OrganizationRequests', icon: 'paper-plane', title: 'Requests', description: 'What you asked for' },
  { workspaces: ADMIN, screen: 'Vault', icon: 'file-tray-full', title: 'Vault', description: 'Every document' },
  { workspaces: ADMIN, screen: 'MemberPackets', icon: 'folder-open', title: 'Packets', description: 'Sent for members' },
  { workspaces: ['organization'], screen: 'Timesheets', icon: 'stopwatch', title: 'Timesheets', description: 'Hours and payroll' },
  { workspaces: ['organization'], screen: 'Assignments', icon: 'briefcase', title: 'Assignments', description: 'Who is placed where' },
  { workspaces: ADMIN, screen: 'Facilities', icon: 'business', title: 'Facilities', description: 'Where people work' },
  { workspaces: ADMIN, screen: 'RequirementSets', icon: 'list', title: 'Requirement sets', description: 'What you require' },
  { workspaces: ADMIN, screen: 'FormTemplates', icon: 'create', title: 'Forms', description: 'Build and assign' },
  { workspaces: ADMIN, screen: 'Reports', icon: 'bar-chart', title: 'Reports', description: 'Export to Excel' },
  { workspaces: ADMIN, screen: 'Activity', icon: 'time', title: 'Activity', description: 'Who did what' },
  { workspaces: ADMIN, screen: 'OrganizationSettings', icon: 'options', title: 'Organization', description: 'Details and admins' },
];

export function listTiles(workspace: WorkspaceKind): Tile[] {
  return TILES.filter(({ workspaces }) => workspaces.includes(workspace));
}
