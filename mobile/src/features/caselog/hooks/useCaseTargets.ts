import { useMemo } from 'react';

import type { TargetSet } from '@/api/schema.gen';
import type { Meter } from '@/components/ui/MeterCard';
import { useCurrentUser } from '@/contexts/UserContext';
import { useTargetSets } from '@/features/targets/hooks/useTargetSets';
import { resolveStandard } from '@/features/targets/targetRules';
import { combineLoadables, type Loadable } from '@/utils/loadable';

import { CASE_STANDARDS, type CaseStandard, measureCaseTargets } from '../caseTargets';
import { useCaseLogs } from './useCaseLogs';

interface CaseTargets {
  standard: CaseStandard;
  targetSet: TargetSet | undefined;
  meters: Meter[];
  metCount: number;
}

/** Returns the user's progress toward each case target. Residents start with ACGME's, and others with COA's. */
export function useCaseTargets(): Loadable<CaseTargets> {
  const defaultStandard = useCurrentUser().profession === 'resident' ? 'acgme' : 'coa';
  const query = combineLoadables(useCaseLogs(), useTargetSets());
  const [cases, targetSets] = query.data ?? [];
  const data = useMemo(() => {
    if (!cases || !targetSets) return undefined;
    const { standard, targetSet } = resolveStandard(CASE_STANDARDS, targetSets, defaultStandard);
    const meters = measureCaseTargets(standard, cases);
    return { standard, targetSet, meters, metCount: meters.filter(({ isTargetMet }) => isTargetMet).length };
  }, [cases, targetSets, defaultStandard]);
  return { ...query, data };
}
