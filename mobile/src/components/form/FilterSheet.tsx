import { type ReactNode, useState } from 'react';

import { Sheet } from '@/components/feedback/Sheet';
import { Row } from '@/components/layout/Stack';
import { Button } from '@/components/ui/Button';

interface FilterSheetProps<Filter> {
  title: string;
  filter: Filter;
  emptyFilter: Filter;
  onApply: (filter: Filter) => void;
  onClose: () => void;
  children: (draft: Filter, setDraft: (draft: Filter) => void) => ReactNode;
}

/** Edits a draft of a filter, which takes effect only when applied. */
export function FilterSheet<Filter>({
  title,
  filter,
  emptyFilter,
  onApply,
  onClose,
  children,
}: FilterSheetProps<Filter>): ReactNode {
  const [draft, setDraft] = useState(filter);

  function applyFilter(applied: Filter): void {
    onApply(applied);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children(draft, setDraft)}
      <Row>
        <Button isFlexible label="Clear" variant="secondary" onPress={() => applyFilter(emptyFilter)} />
        <Button isFlexible label="Apply" onPress={() => applyFilter(draft)} />
      </Row>
    </Sheet>
  );
}
