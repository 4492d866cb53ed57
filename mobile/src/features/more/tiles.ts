import type { Tile } from '@/components/layout/TileGrid';
import type { WorkspaceKind } from '@/features/workspace/hooks/useWorkspace';

const PERSONAL: WorkspaceKind[] = ['provider', 'trainee'];

/** In display order. */
// prettier-ignore
const TILES: (Tile & { workspaces: WorkspaceKind[] })[] = [
  { workspaces: ['trainee'], screen: 'Packets', icon: 'folder-open', title: 'Packets', description: 'One PDF, one link' },
  { workspaces: PERSONAL, screen: 'Documents', icon: 'documents', title: 'Documents', description: 'Every file in one place' },
  { workspaces: ['provider'], screen: 'CaseLog', icon: 'pulse', title: 'Case log', description: 'Cases and totals' },
  { workspaces: ['provider'], screen: 'ContinuingEducation', icon: 'book', title: 'Continuing education', description: 'Credits this cycle' },
  { workspaces: PERSONAL, screen: 'Career', icon: 'briefcase', title: 'Career', description: 'Resume and history' },
  { workspaces: PERSONAL, screen: 'Expenses', icon: 'receipt', title: 'Expenses', description: 'Mileage and receipts' },
  { workspaces: [...PERSONAL, 'organization', 'program'], screen: 'Settings', icon: 'settings', title: 'Settings', description: 'Profile and reminders' },
];

export function listTiles(workspace: WorkspaceKind): Tile[] {
  return TILES.filter(({ workspaces }) => workspaces.includes(workspace));
}
