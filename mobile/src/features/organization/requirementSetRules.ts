import type { CatalogEntry, CredentialCategory, OrganizationType, Profession, RequirementItem } from '@/api/schema.gen';
import { STATE_NAMES } from '@/config/states';
import { PROFESSION_LABELS } from '@/features/account/professions';
import { formatCount, joinDetails } from '@/utils/text';

type ItemDraft = Omit<RequirementItem, 'id'> & { id?: string };

export interface RequirementSetDraft {
  name: string;
  items: ItemDraft[];
}

const HEALTH_TITLES = ['TB screening', 'Influenza', 'Hepatitis B', 'MMR'];
const PRACTICE_TITLES = ['BLS', 'ACLS', 'PALS', 'Malpractice insurance', ...HEALTH_TITLES];

const PROVIDER_TITLES: Partial<Record<Profession, string[]>> = {
  crna: ['APRN license', 'RN license', 'NBCRNA certification', ...PRACTICE_TITLES],
  anesthesiologist: ['Medical license', 'DEA registration', 'ABA certification', ...PRACTICE_TITLES],
  caa: ['Anesthesiologist assistant license', 'NCCAA certification', ...PRACTICE_TITLES],
};

const TRAINEE_TITLES: Partial<Record<Profession, string[]>> = {
  srna: ['RN license', 'BLS', 'ACLS', 'PALS', ...HEALTH_TITLES],
  resident: ['Training license', 'BLS', 'ACLS', ...HEALTH_TITLES],
};

/** The Nurse Licensure Compact lets one RN license cover many states. */
const MULTISTATE_TITLE = 'RN license';

/** A program gets the trainees' sets first. */
export function listStarterSets(catalog: CatalogEntry[], organizationType: OrganizationType): RequirementSetDraft[] {
  const titlesByProfession =
    organizationType === 'program'
      ? { ...TRAINEE_TITLES, ...PROVIDER_TITLES }
      : { ...PROVIDER_TITLES, ...TRAINEE_TITLES };
  return Object.entries(titlesByProfession)
    .map(([profession, titles]) => ({
      name: `${PROFESSION_LABELS[profession as Profession]} requirements`,
      items: catalog
        .filter(({ title }) => titles.includes(title))
        .map(({ category, title }) => ({
          category,
          titleMatch: title,
          mustBeUnexpiredOnDays: 0,
          acceptsAnyState: title === MULTISTATE_TITLE,
        })),
    }))
    .filter(({ items }) => items.length > 0);
}

export function isIssuedByState(category: CredentialCategory): boolean {
  return category === 'license' || category === 'dea';
}

export function describeItemRules({
  category,
  state,
  acceptsAnyState,
  mustBeUnexpiredOnDays,
  professions = [],
}: ItemDraft): string {
  return joinDetails(
    professions.map((profession) => PROFESSION_LABELS[profession]).join(', ') || 'Everyone',
    state ? STATE_NAMES[state] : isIssuedByState(category) && (acceptsAnyState ? 'Any state' : 'Facility’s state'),
    mustBeUnexpiredOnDays > 0 && `Valid ${formatCount(mustBeUnexpiredOnDays, 'day')} ahead`,
  );
}
