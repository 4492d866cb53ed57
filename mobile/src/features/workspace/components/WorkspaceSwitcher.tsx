import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Sheet } from '@/components/feedback/Sheet';
import { Row } from '@/components/layout/Stack';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentUser } from '@/contexts/UserContext';
import { useDisclosure } from '@/hooks/useDisclosure';

import { useWorkspace } from '../hooks/useWorkspace';
import { ORGANIZATION_TYPES } from '../organizationTypes';

const WALLET_LABEL = 'My wallet';

/** The eyebrow of a header: the current workspace's name, which opens the list of workspaces. */
export function WorkspaceSwitcher(): ReactNode {
  const sheet = useDisclosure();
  const name = useWorkspace().organization?.name ?? WALLET_LABEL;
  return (
    <>
      <Touchable aria-label={`Switch workspace: ${name}`} onPress={sheet.open} style={styles.button}>
        <Row gap="xs">
          <Text color="onBrandSecondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {name}
          </Text>
          <Icon name="chevron-down" color="onBrandSecondary" size={16} />
        </Row>
      </Touchable>
      {sheet.isOpen && <WorkspaceSheet onClose={sheet.close} />}
    </>
  );
}

function WorkspaceSheet({ onClose }: { onClose: () => void }): ReactNode {
  const user = useCurrentUser();
  const { organization, organizations, selectWorkspace } = useWorkspace();
  const workspaces = [
    { id: user.id, icon: 'wallet', title: WALLET_LABEL, subtitle: user.name } as const,
    ...organizations.map(({ id, name, type }) => {
      const { icon, label } = ORGANIZATION_TYPES[type];
      return { id, icon, title: name, subtitle: label };
    }),
  ];

  return (
    <Sheet title="Switch workspace" onClose={onClose}>
      <RowGroup isInset>
        {workspaces.map(({ id, ...row }) => (
          <ListRow
            key={id}
            {...row}
            selection={{ role: 'radio', isSelected: id === (organization?.id ?? user.id) }}
            onPress={() => {
              onClose();
              selectWorkspace(id);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

// The 44-point button overlaps its neighbors, so that the header is as high as one with a text eyebrow.
const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -12, zIndex: 1 },
});
