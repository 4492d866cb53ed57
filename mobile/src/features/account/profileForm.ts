import { z } from 'zod';

import type { Profession, User } from '@/api/schema.gen';

export const profileSchema = z.object({
  name: z.string().trim().min(1, 'Enter your name.'),
  profession: z.custom<Profession>((value) => value !== undefined, 'Choose your profession.'),
  npi: z
    .string()
    .trim()
    .regex(/^(\d{10})?$/, 'An NPI has 10 digits.'),
  homeState: z.string().min(1, 'Choose your home state.'),
});

export type ProfileValues = z.infer<typeof profileSchema>;

export function toProfileValues({ name, profession, npi = '', homeState = '' }: User): Partial<ProfileValues> {
  return { name, profession, npi, homeState };
}
