import type { ReactNode } from 'react';

import { HeaderSurface } from '@/components/layout/HeaderSurface';
import { PersonSummary } from '@/components/layout/PersonSummary';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Column, Row } from '@/components/layout/Stack';
import { TileGrid } from '@/components/layout/TileGrid';
import { HeaderButton } from '@/components/ui/IconButton';
import type { ScreenProps } from '@/config/routes';
import { STATE_NAMES } from '@/config/states';
import { useCurrentUser } from '@/contexts/UserContext';
import { PROFESSION_LABELS } from '@/features/account/professions';
import { WorkspaceSwitcher } from '@/features/workspace/components/WorkspaceSwitcher';
import { useWorkspace } from '@/features/workspace/hooks/useWorkspace';
import { joinDetails } from '@/utils/text';

import { listTiles } from '../tiles';

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactNode {
  const { name, profession, homeState } = useCurrentUser();
  const { kind, organization, organizations } = useWorkspace();
  const details = joinDetails(profession && PROFESSION_LABELS[profession], homeState && STATE_NAMES[homeState]);
  return (
    <Screen
      header={
        <HeaderSurface>
          {organizations.length > 0 && <WorkspaceSwitcher />}
          <Row gap="sm">
            <Column isFlexible>
              <PersonSummary name={name} details={organization ? 'Admin' : details} />
            </Column>
            <HeaderButton icon="settings-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
          </Row>
        </HeaderSurface>
      }
    >
      <ScrollBody>
        <TileGrid tiles={listTiles(kind)} />
      </ScrollBody>
    </Screen>
  );
}
