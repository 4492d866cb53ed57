import type { User } from '@/api/schema.gen';

import { PROFESSION_LABELS } from './professions';

/** Returns a name as documents print it, such as "Dana Whitfield, CRNA". */
export function formatProfessionalName({ name, profession }: Pick<User, 'name' | 'profession'>): string {
  return profession && profession !== 'other' ? `${name}, ${PROFESSION_LABELS[profession]}` : name;
}
