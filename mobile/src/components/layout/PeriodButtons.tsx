import type { ReactNode } from 'react';

import { HeaderButton } from '@/components/ui/IconButton';

/** The previous and next buttons of a header. `unit` names the step for screen readers, such as "week". */
export function PeriodButtons({ unit, onMove }: { unit: string; onMove: (direction: 1 | -1) => void }): ReactNode {
  return (
    <>
      <HeaderButton icon="chevron-back" label={`Previous ${unit}`} onPress={() => onMove(-1)} />
      <HeaderButton icon="chevron-forward" label={`Next ${unit}`} onPress={() => onMove(1)} />
    </>
  );
}
