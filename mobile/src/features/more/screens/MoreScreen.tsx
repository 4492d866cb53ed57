import type { ReactNode } from 'react';

import { HeaderSurface } from '@/components/layout/HeaderSurface';
import { PersonSummary } from '@/components/layout/PersonSummary';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TileGrid } from '@/components/layout/TileGrid';
import { STATE_NAMES } from '@/config/states';
import { useCurrentUser } from '@/contexts/UserContext';
import { PROFESSION_LABELS } from '@/features/account/professions';
import { WorkspaceSwitcher } from '@/features/workspace/components/WorkspaceSwitcher';
import { useWorkspace } from '@/features/workspace/hooks/useWorkspace';
import { joinDetails } from '@/utils/text';

import { listTiles } from '../tiles';

export function MoreScreen(): ReactNode {
  const { name, profession, homeState } = useCurrentUser();
  const { kind, organization, organizations } = useWorkspace();
  const details = joinDetails(profession && PROFESSION_LABELS[profession], homeState && STATE_NAMES[homeState]);
  return (
    <Screen
      header={
        <HeaderSurface>
          {organizations.length > 0 && <WorkspaceSwitcher />}
          <PersonSummary name={name} details={organization ? 'Admin' : details} />
        </HeaderSurface>
      }
    >
      <ScrollBody>
        <TileGrid tiles={listTiles(kind)} />
      </ScrollBody>
    </Screen>
  );
}
