import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';

/** A card with one row for each label that has a value. */
export function FactList({ facts }: { facts: Record<string, string | false | undefined> }): ReactNode {
  return (
    <RowGroup>
      {Object.entries(facts).map(([label, value]) =>
        value ? <DetailRow key={label} label={label} value={value} /> : null,
      )}
    </RowGroup>
  );
}
