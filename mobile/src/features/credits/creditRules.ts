import { add } from 'date-fns/add';

import type { Credential, TargetSet } from '@/api/schema.gen';
import type { Meter } from '@/components/ui/MeterCard';
import { buildTargetMeters } from '@/features/targets/targetRules';
import { sumDecimalsBy } from '@/utils/aggregates';
import { type CalendarDate, parseCalendarDate, toCalendarDate } from '@/utils/dates';

import type { Board, CreditTarget } from './boards';

/** Both dates are inclusive. */
export interface Cycle {
  startsOn: CalendarDate;
  endsOn: CalendarDate;
  /** No date is known, so the cycle is the board's term that ends today. */
  isEstimated: boolean;
}

/** Returns the user's own dates until they pass. Otherwise it steps in whole terms from the last known end date. */
export function findCurrentCycle(
  board: Board,
  targetSet: TargetSet | undefined,
  credentials: Credential[],
  today: CalendarDate,
): Cycle {
  const { cycleStartsOn, cycleEndsOn } = targetSet ?? {};
  if (cycleStartsOn && cycleEndsOn && today <= cycleEndsOn) {
    return { startsOn: cycleStartsOn, endsOn: cycleEndsOn, isEstimated: false };
  }
  const knownEnd = cycleEndsOn ?? findCertificationExpiry(board, credentials);
  const todayDate = parseCalendarDate(today);
  // Every term is counted from this one date, so that February 29 does not drift to February 28.
  const knownStart = add(parseCalendarDate(knownEnd ?? today), { days: 1 });
  const getTermStart = (termIndex: number): Date => add(knownStart, { years: termIndex * board.cycleYears });
  let termIndex = 0;
  while (getTermStart(termIndex) <= todayDate) termIndex++;
  while (getTermStart(termIndex) > todayDate) termIndex--;
  return {
    startsOn: toCalendarDate(getTermStart(termIndex)),
    endsOn: toCalendarDate(add(getTermStart(termIndex + 1), { days: -1 })),
    isEstimated: knownEnd === undefined,
  };
}

export function isInCycle({ issuedOn }: Credential, { startsOn, endsOn }: Cycle): boolean {
  return issuedOn !== undefined && issuedOn >= startsOn && issuedOn <= endsOn;
}

export function sumCreditHours(credits: Credential[]): number {
  return sumDecimalsBy(credits, ({ ceuHours = 0 }) => ceuHours);
}

export function countsTowardTarget({ creditType }: Credential, { creditTypes }: CreditTarget): boolean {
  return creditTypes?.some((accepted) => accepted === creditType) ?? true;
}

/** Surplus hours move to the target that takes them, so no hour is shown twice. */
export function measureCreditTargets({ targets }: Board, credits: Credential[]): Meter[] {
  const sumEarnedHours = (target: CreditTarget): number =>
    sumCreditHours(credits.filter((credit) => countsTowardTarget(credit, target)));
  return buildTargetMeters(targets, (target) => {
    if (target.surplusTargetKey) return Math.min(sumEarnedHours(target), target.minimum);
    const surpluses = targets
      .filter(({ surplusTargetKey }) => surplusTargetKey === target.key)
      .map((source) => Math.max(0, sumEarnedHours(source) - source.minimum));
    return sumDecimalsBy([sumEarnedHours(target), ...surpluses], (hours) => hours);
  });
}

function findCertificationExpiry(board: Board, credentials: Credential[]): CalendarDate | undefined {
  return credentials
    .filter(
      ({ category, title, archived }) =>
        category === 'certification' && !archived && board.certificationPattern.test(title),
    )
    .flatMap(({ expiresOn }) => expiresOn ?? [])
    .sort()
    .at(-1);
}
