import type { ReactNode } from 'react';

import type { Member } from '@/api/schema.gen';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';

import { describeMember } from '../memberRules';

export function MemberRow({ member, ...rowProps }: Partial<ListRowProps> & { member: Member }): ReactNode {
  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={describeMember(member)}
      {...rowProps}
    />
  );
}
