import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { SectionHeader, type SectionHeaderProps } from '@/components/ui/SectionHeader';

export function RowSection({ children, ...header }: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <>
      <SectionHeader {...header} />
      <RowGroup>{children}</RowGroup>
    </>
  );
}
