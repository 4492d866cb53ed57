import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { HeaderButton } from '@/components/ui/IconButton';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useDisclosure } from '@/hooks/useDisclosure';

import { Sheet } from './Sheet';

type SheetAction = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> & { onPress: () => void };

interface ActionMenuProps {
  title: string;
  /** False entries are left out. */
  actions: (SheetAction | false)[];
}

/** A sheet of actions that closes when one is chosen. */
export function ActionSheet({ title, actions, onClose }: ActionMenuProps & { onClose: () => void }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup isInset>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.title}
              {...action}
              trailing={null}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}

/** The "More actions" button of a header, with its sheet. */
export function HeaderMenu(props: ActionMenuProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <HeaderButton icon="ellipsis-horizontal" label="More actions" onPress={sheet.open} />
      {sheet.isOpen && <ActionSheet {...props} onClose={sheet.close} />}
    </>
  );
}
