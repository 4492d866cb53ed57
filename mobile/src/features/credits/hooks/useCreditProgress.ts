import type { Credential, TargetSet } from '@/api/schema.gen';
import { useCurrentUser } from '@/contexts/UserContext';
import { useTargetSets } from '@/features/targets/hooks/useTargetSets';
import { resolveStandard } from '@/features/targets/targetRules';
import { useCredentials } from '@/features/wallet/hooks/useCredentials';
import { useToday } from '@/hooks/useToday';
import { compareCodeUnits } from '@/utils/aggregates';
import { combineLoadables, type Loadable } from '@/utils/loadable';

import { type Board, BOARDS, DEFAULT_BOARDS } from '../boards';
import { type Cycle, findCurrentCycle } from '../creditRules';

export interface CreditProgress {
  board: Board;
  targetSet: TargetSet | undefined;
  cycle: Cycle;
  /** Every credit that is not archived, newest first. */
  credits: Credential[];
}

export function useCreditProgress(): Loadable<CreditProgress> {
  const { profession = 'other' } = useCurrentUser();
  const today = useToday();
  const query = combineLoadables(useCredentials(), useTargetSets());
  if (!query.data) return { ...query, data: undefined };

  const [credentials, targetSets] = query.data;
  const { standard: board, targetSet } = resolveStandard(BOARDS, targetSets, DEFAULT_BOARDS[profession]);
  const credits = credentials
    .filter(({ category, archived }) => category === 'ceu' && !archived)
    .sort((first, second) => compareCodeUnits(second.issuedOn ?? '', first.issuedOn ?? ''));
  return {
    ...query,
    data: { board, targetSet, credits, cycle: findCurrentCycle(board, targetSet, credentials, today) },
  };
}
