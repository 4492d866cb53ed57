import type { Tile } from '@/components/layout/TileGrid';

export const CLINICIAN_TILES: Tile[] = [
  { screen: 'Documents', icon: 'documents', title: 'Documents', description: 'Every file in one place' },
  { screen: 'Profile', icon: 'person', title: 'Profile', description: 'Name, NPI and state' },
];
