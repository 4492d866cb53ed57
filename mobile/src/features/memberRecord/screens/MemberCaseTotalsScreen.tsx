import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import type { ScreenProps } from '@/config/routes';
import { CaseTotalsView } from '@/features/caselog/components/CaseTotalsView';

import { useMemberCaseTotals } from '../hooks/useMemberRecord';

export function MemberCaseTotalsScreen({ route }: ScreenProps<'MemberCaseTotals'>): ReactNode {
  const { member } = route.params;
  return (
    <CaseTotalsView
      query={useMemberCaseTotals(member)}
      ownerName={member.name}
      notice={<Banner tone="primary" icon="person" message={`Self-reported by ${member.name}.`} />}
    />
  );
}
