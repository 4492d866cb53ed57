import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

/** The member of a form in which they cannot be changed. */
export function FixedMemberRow({ name, details }: { name: string; details: string }): ReactNode {
  return (
    <RowGroup>
      <ListRow leading={<Avatar name={name} />} title={name} subtitle={details} />
    </RowGroup>
  );
}
