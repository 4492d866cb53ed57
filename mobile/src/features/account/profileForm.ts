import { z } from 'zod';

import type { Profession, User, UserPatch } from '@/api/schema.gen';

/** An admin may not be a clinician. */
const adminProfileSchema = z.object({
  name: z.string().trim().min(1, 'Enter your name.').max(200, 'Use at most 200 characters.'),
  profession: z.custom<Profession>().optional(),
  npi: z
    .string()
    .trim()
    .regex(/^(\d{10})?$/, 'An NPI has 10 digits.'),
  homeState: z.string(),
});

const clinicianProfileSchema = adminProfileSchema.extend({
  profession: z.custom<Profession>((value) => value !== undefined, 'Choose your profession.'),
  homeState: z.string().min(1, 'Choose your home state.'),
});

export type ProfileValues = z.infer<typeof adminProfileSchema>;

export function getProfileSchema({ accountType }: User): z.ZodType<ProfileValues, ProfileValues> {
  return accountType === 'admin' ? adminProfileSchema : clinicianProfileSchema;
}

export function toProfileValues({ name, profession, npi = '', homeState = '' }: User): ProfileValues {
  return { name, profession, npi, homeState };
}

export function toUserPatch({ homeState, ...values }: ProfileValues): UserPatch {
  return { ...values, homeState: homeState || undefined };
}
