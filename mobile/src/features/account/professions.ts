import type { Profession } from '@/api/schema.gen';

export const PROFESSION_LABELS: Record<Profession, string> = {
  crna: 'CRNA',
  anesthesiologist: 'Anesthesiologist',
  caa: 'CAA',
  srna: 'SRNA',
  resident: 'Resident',
  other: 'Other',
};

/** As in "Most CRNAs start with". */
export const PROFESSION_PLURALS: Record<Profession, string> = {
  crna: 'CRNAs',
  anesthesiologist: 'anesthesiologists',
  caa: 'CAAs',
  srna: 'SRNAs',
  resident: 'residents',
  other: 'people',
};
