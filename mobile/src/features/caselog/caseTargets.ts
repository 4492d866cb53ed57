import type { AgeBand, CaseLog, Technique } from '@/api/schema.gen';
import type { Meter } from '@/components/ui/MeterCard';
import { buildTargetMeters, type Standard, type Target } from '@/features/targets/targetRules';

import { AGE_BAND_LABELS } from './presentation';

type CasePredicate = (caseLog: CaseLog) => boolean;

export type CaseStandard = Standard<Target & { matchesCase: CasePredicate }>;

/** Each matches a procedure of the app's list, and the typed or imported names that can mean nothing else. */
const PROCEDURE_PATTERNS = {
  cesarean: /\b(ca?esarean|c[- ]?section)\b/i,
  labor: /^(labor (analgesia|epidural)|vaginal delivery)$/i,
  cardiac: /^cardiac( surgery)?$|^(cabg|coronary artery bypass)\b/i,
  vascular: /^major vascular( surgery)?$/i,
  thoracic: /^intrathoracic$|\b(thoracotomy|vats)\b/i,
  intracranial: /^intracranial$|\bcrani(o|ec)tomy\b/i,
  trauma: /^trauma\b/i,
};

export const CASE_STANDARDS: CaseStandard[] = [
  {
    value: 'coa',
    label: 'COA',
    targets: [
      { key: 'total', label: 'All cases', minimum: 650, matchesCase: () => true },
      { key: 'general', label: 'General', minimum: 400, matchesCase: (log) => log.anesthesiaType === 'general' },
      { key: 'asa3To6', label: 'ASA 3 to 6', minimum: 200, matchesCase: (log) => log.asaClass >= 3 },
      { key: 'emergency', label: 'Emergency', minimum: 30, matchesCase: (log) => log.emergency },
      { key: 'age65', label: 'Age 65 and over', minimum: 100, matchesCase: matchAges('years_65_and_over') },
      { key: 'age2To12', label: 'Age 2 to 12', minimum: 30, matchesCase: matchAges('years_2', 'years_12') },
      {
        key: 'under2Years',
        label: 'Under 2 years',
        minimum: 10,
        matchesCase: matchAges('under_4_weeks', 'months_3_to_2_years'),
      },
      { key: 'sedation', label: 'Sedation (MAC)', minimum: 25, matchesCase: (log) => log.anesthesiaType === 'mac' },
      { key: 'spinal', label: 'Spinal', minimum: 10, matchesCase: matchTechnique('spinal') },
      { key: 'epidural', label: 'Epidural', minimum: 10, matchesCase: matchTechnique('epidural') },
      { key: 'block', label: 'Peripheral block', minimum: 10, matchesCase: matchTechnique('peripheral_block') },
      { key: 'cesarean', label: 'Cesarean delivery', minimum: 10, matchesCase: matchProcedure('cesarean') },
      { key: 'labor', label: 'Labor analgesia', minimum: 10, matchesCase: matchProcedure('labor') },
    ],
  },
  {
    value: 'acgme',
    label: 'ACGME',
    targets: [
      {
        key: 'under12Years',
        label: 'Under 12 years',
        minimum: 100,
        matchesCase: matchAges('under_4_weeks', 'years_3_to_11'),
      },
      { key: 'under3Years', label: 'Under 3 years', minimum: 20, matchesCase: matchAges('under_4_weeks', 'years_2') },
      {
        key: 'under3Months',
        label: 'Under 3 months',
        minimum: 5,
        matchesCase: matchAges('under_4_weeks', 'weeks_4_to_3_months'),
      },
      { key: 'spinal', label: 'Spinal', minimum: 40, matchesCase: matchTechnique('spinal') },
      { key: 'epidural', label: 'Epidural', minimum: 40, matchesCase: matchTechnique('epidural') },
      { key: 'block', label: 'Peripheral block', minimum: 40, matchesCase: matchTechnique('peripheral_block') },
      { key: 'labor', label: 'Vaginal delivery', minimum: 40, matchesCase: matchProcedure('labor') },
      { key: 'cesarean', label: 'Cesarean delivery', minimum: 20, matchesCase: matchProcedure('cesarean') },
      { key: 'cardiac', label: 'Cardiac', minimum: 20, matchesCase: matchProcedure('cardiac') },
      { key: 'vascular', label: 'Major vascular', minimum: 20, matchesCase: matchProcedure('vascular') },
      { key: 'thoracic', label: 'Intrathoracic', minimum: 20, matchesCase: matchProcedure('thoracic') },
      { key: 'intracranial', label: 'Intracranial', minimum: 20, matchesCase: matchProcedure('intracranial') },
      { key: 'trauma', label: 'Trauma', minimum: 20, matchesCase: matchProcedure('trauma') },
    ],
  },
];

export function measureCaseTargets({ targets }: CaseStandard, cases: CaseLog[]): Meter[] {
  return buildTargetMeters(targets, ({ matchesCase }) => cases.filter(matchesCase).length);
}

/** Both bounds are inclusive. */
function matchAges(youngest: AgeBand, oldest = youngest): CasePredicate {
  const allBands = Object.keys(AGE_BAND_LABELS);
  const bands = allBands.slice(allBands.indexOf(youngest), allBands.indexOf(oldest) + 1);
  return ({ ageBand }) => bands.includes(ageBand);
}

function matchTechnique(technique: Technique): CasePredicate {
  return ({ techniques }) => techniques.includes(technique);
}

function matchProcedure(group: keyof typeof PROCEDURE_PATTERNS): CasePredicate {
  return ({ procedureType }) => PROCEDURE_PATTERNS[group].test(procedureType);
}
