import type { ReactNode } from 'react';

import { HeaderButton } from '@/components/ui/IconButton';

interface PeriodButtonsProps {
  /** Names the step for screen readers, such as "week". */
  unit: string;
  /** Uses carets, so that Previous does not look like the header's Back button. */
  isBesideBack?: boolean;
  onMove: (direction: 1 | -1) => void;
}

/** The previous and next buttons of a header. */
export function PeriodButtons({ unit, isBesideBack, onMove }: PeriodButtonsProps): ReactNode {
  const shape = isBesideBack ? 'caret' : 'chevron';
  return (
    <>
      <HeaderButton icon={`${shape}-back`} label={`Previous ${unit}`} onPress={() => onMove(-1)} />
      <HeaderButton icon={`${shape}-forward`} label={`Next ${unit}`} onPress={() => onMove(1)} />
    </>
  );
}
