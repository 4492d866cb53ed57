import type { CreditType, Profession, TargetStandard } from '@/api/schema.gen';
import type { Standard, Target } from '@/features/targets/targetRules';

export interface CreditTarget extends Target {
  /** Omitted when every credit counts. */
  creditTypes?: CreditType[];
  /** The key of the target that takes the hours above this one's minimum. */
  surplusTargetKey?: string;
}

export interface Board extends Standard<CreditTarget> {
  cycleYears: number;
  /** Matches the title of the board's certification in the Wallet. */
  certificationPattern: RegExp;
  note?: string;
}

export const BOARDS: Board[] = [
  {
    value: 'nbcrna',
    label: 'NBCRNA',
    cycleYears: 4,
    certificationPattern: /\b(NB)?CRNA\b/i,
    note: 'Class A credits beyond the minimum count as Class B.',
    targets: [
      { key: 'classA', label: 'Class A', minimum: 60, creditTypes: ['class_a'], surplusTargetKey: 'classB' },
      { key: 'classB', label: 'Class B', minimum: 40, creditTypes: ['class_b'] },
    ],
  },
  {
    value: 'nccaa',
    label: 'NCCAA',
    cycleYears: 2,
    certificationPattern: /\b(NC)?CAA\b/i,
    targets: [
      { key: 'total', label: 'All credits', minimum: 50 },
      { key: 'anesthesia', label: 'In anesthesia', minimum: 40, creditTypes: ['category_1_anesthesia'] },
    ],
  },
  {
    value: 'aba',
    label: 'ABA',
    cycleYears: 5,
    certificationPattern: /\bABA\b|^board certification$/i,
    targets: [
      { key: 'category1', label: 'Category 1', minimum: 125, creditTypes: ['category_1', 'category_1_anesthesia'] },
    ],
  },
];

export const DEFAULT_BOARDS: Record<Profession, TargetStandard> = {
  crna: 'nbcrna',
  srna: 'nbcrna',
  caa: 'nccaa',
  anesthesiologist: 'aba',
  resident: 'aba',
  other: 'nbcrna',
};
