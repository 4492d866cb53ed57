import type { TargetMinimum, TargetSet, TargetStandard } from '@/api/schema.gen';
import type { Meter } from '@/components/ui/MeterCard';
import { sortNewestFirst } from '@/utils/aggregates';
import { formatNumber } from '@/utils/numbers';

export interface Target extends TargetMinimum {
  label: string;
}

/** An accreditor's or a board's default minimums. */
export interface Standard<StandardTarget extends Target = Target> {
  value: TargetStandard;
  label: string;
  targets: StandardTarget[];
}

export function getStandard<Candidate extends Standard>(standards: Candidate[], value: TargetStandard): Candidate {
  const standard = standards.find((candidate) => candidate.value === value);
  if (!standard) throw new Error(`get standard: value ${value} is not among standards`);
  return standard;
}

/** Returns the standard that the user saved last, or else `defaultValue`, with the user's minimums applied. */
export function resolveStandard<Candidate extends Standard>(
  standards: Candidate[],
  targetSets: TargetSet[],
  defaultValue: TargetStandard,
): { standard: Candidate; targetSet: TargetSet | undefined } {
  const targetSet = sortNewestFirst(targetSets).find((saved) =>
    standards.some(({ value }) => value === saved.standard),
  );
  const standard = getStandard(standards, targetSet?.standard ?? defaultValue);
  const targets = standard.targets.map((target) => ({
    ...target,
    ...targetSet?.minimums.find(({ key }) => key === target.key),
  }));
  return { standard: { ...standard, targets }, targetSet };
}

/** Leaves out the targets that the user turned off with a minimum of 0. */
export function buildTargetMeters<Measured extends Target>(
  targets: Measured[],
  measureProgress: (target: Measured) => number,
): Meter[] {
  return targets
    .filter(({ minimum }) => minimum > 0)
    .map((target) => {
      const progress = measureProgress(target);
      return {
        label: target.label,
        value: formatNumber(progress),
        suffix: `of ${formatNumber(target.minimum)}`,
        fraction: progress / target.minimum,
        isTargetMet: progress >= target.minimum,
      };
    });
}
