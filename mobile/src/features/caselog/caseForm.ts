import { z } from 'zod';

import type { AgeBand, AnesthesiaType, CaseLog, Technique } from '@/api/schema.gen';
import type { CalendarDate } from '@/utils/dates';
import { parseDecimal } from '@/utils/numbers';

import type { CaseValues } from './hooks/useCaseLogs';

const MAX_HOURS = 48;

const labelSchema = z.string().trim().max(100, 'Use at most 100 characters.');

export const caseSchema = z.object({
  date: z.string(),
  procedureType: labelSchema.min(1, 'Choose or type a procedure.'),
  anesthesiaType: z.custom<AnesthesiaType>(Boolean, 'Choose the anesthesia type.'),
  asaClass: z.number('Choose the ASA class.'),
  emergency: z.boolean(),
  ageBand: z.custom<AgeBand>(Boolean, 'Choose the patient’s age.'),
  role: labelSchema.min(1, 'Choose your role.'),
  hours: z.string().refine((text) => parseDecimal(text, 2) <= MAX_HOURS, `Enter up to ${MAX_HOURS} hours, like 1.5.`),
  techniques: z.array(z.custom<Technique>()),
});

type CaseFormValues = z.infer<typeof caseSchema>;

/** Clinical choices start empty, so that no default is logged by mistake. */
export function toCaseFormValues(caseLog: Partial<CaseLog>, today: CalendarDate): Partial<CaseFormValues> {
  const { date = today, procedureType = '', emergency = false, role = 'Primary', techniques = [] } = caseLog;
  const { anesthesiaType, asaClass, ageBand } = caseLog;
  const hours = caseLog.hours?.toString() ?? '';
  return { date, procedureType, anesthesiaType, asaClass, emergency, ageBand, role, hours, techniques };
}

export function toCaseValues(values: CaseFormValues): CaseValues {
  return { ...values, hours: parseDecimal(values.hours, 2) };
}
