import type { Shift, ShiftCandidate } from '@/api/schema.gen';
import type { Option } from '@/components/form/OptionSheet';
import { PROFESSION_LABELS } from '@/features/account/professions';
import { groupBy } from '@/utils/aggregates';
import { formatDate } from '@/utils/dates';

import { describeShiftHours, summarizeRiskReasons } from './shiftRules';

/** Returns the member picker's options, eligible candidates first, each with its readiness and its other shifts. */
export function buildCandidateOptions(
  candidates: ShiftCandidate[],
  { hasFacility, sameDayShifts }: { hasFacility: boolean; sameDayShifts: Shift[] },
): Option[] {
  const shiftsByMember = new Map(groupBy(sameDayShifts, (shift) => shift.memberId));
  return [...candidates]
    .sort((first, second) => Number(second.isEligible) - Number(first.isEligible))
    .map((candidate) => {
      const { id, name, profession } = candidate;
      const readiness = hasFacility ? describeReadiness(candidate) : undefined;
      const shiftLines = shiftsByMember.get(id)?.map((shift) => `Works ${describeShiftHours(shift)}`) ?? [];
      return {
        value: id,
        label: profession && profession !== 'other' ? `${name}, ${PROFESSION_LABELS[profession]}` : name,
        icon: readiness?.icon ?? 'person',
        tone: readiness?.tone,
        description: [readiness?.description, ...shiftLines].filter(Boolean).join('\n'),
      };
    });
}

function describeReadiness({
  isEligible,
  eligibleUntil,
  gapTitles,
}: ShiftCandidate): Pick<Option, 'icon' | 'tone' | 'description'> {
  if (!isEligible)
    return { icon: 'alert-circle', tone: 'danger', description: `Not ready: ${summarizeRiskReasons(gapTitles)}` };
  const description = eligibleUntil ? `Ready through ${formatDate(eligibleUntil)}` : 'Ready';
  return { icon: 'shield-checkmark', tone: 'success', description };
}
