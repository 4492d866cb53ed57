import type { CaseLog } from '@/api/schema.gen';
import type { Option } from '@/components/form/OptionSheet';
import { groupBy } from '@/utils/aggregates';

const RECENT_COUNT = 5;

const PROCEDURES = [
  'Breast',
  'Cardiac',
  'Cesarean delivery',
  'Colonoscopy',
  'Dental',
  'Ear, nose and throat',
  'Electrophysiology',
  'Eye',
  'Gynecologic',
  'Interventional radiology',
  'Intra-abdominal',
  'Intracranial',
  'Intrathoracic',
  'Joint replacement',
  'Labor analgesia',
  'Major vascular',
  'Neck',
  'Orthopedic',
  'Pain procedure',
  'Plastic',
  'Spine',
  'Tonsillectomy',
  'Transplant',
  'Trauma',
  'Upper endoscopy',
  'Urologic',
  'Vaginal delivery',
];
const ROLES = ['Primary', 'Supervised', 'Assisting', 'Supervising'];
/** The server gives it to an imported case whose file names no role. */
const MISSING_ROLE = 'Not recorded';

/** `cases` are newest first, so the procedures that the user logged last come first. */
export function listProcedureOptions(cases: CaseLog[]): Option[] {
  return mergeOptions(
    cases.map(({ procedureType }) => procedureType),
    PROCEDURES,
  );
}

export function listRoleOptions(cases: CaseLog[]): Option[] {
  return mergeOptions(
    cases.map(({ role }) => role).filter((role) => role !== MISSING_ROLE),
    ROLES,
  );
}

export function findLatestRole(cases: CaseLog[]): string | undefined {
  return cases.find(({ role }) => role !== MISSING_ROLE)?.role;
}

function mergeOptions(usedValues: string[], commonValues: string[]): Option[] {
  const recentValues = listDistinctValues(usedValues).slice(0, RECENT_COUNT);
  return listDistinctValues([...recentValues, ...commonValues, ...usedValues]).map((value) => ({
    value,
    label: value,
    description: recentValues.includes(value) ? 'Recent' : undefined,
  }));
}

function listDistinctValues(values: string[]): string[] {
  return groupBy(values, (value) => value.toLowerCase()).map(([, [firstSpelling]]) => firstSpelling);
}
