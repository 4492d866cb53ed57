import type { Career, Credential, CredentialCategory, User } from '@/api/schema.gen';
import { STATE_NAMES } from '@/config/states';
import { formatProfessionalName } from '@/features/account/professionalName';
import type { CalendarDate } from '@/utils/dates';
import { compareText, joinDetails } from '@/utils/text';

import { formatMonth, formatPeriod } from './timeline';

export interface ResumeEntry {
  id: string;
  title: string;
  subtitle?: string;
  dates?: string;
  highlights: string[];
}

/** What the preview and the PDF both print. */
export interface ResumeContent {
  name: string;
  headline?: string;
  contactLine: string;
  summary?: string;
  skills: string[];
  /** Entries of a compact section fit two to a line. */
  sections: { title: string; entries: ResumeEntry[]; isCompact?: boolean }[];
}

interface ResumeSources {
  person: Pick<User, 'name' | 'profession'> & Partial<Pick<User, 'email' | 'npi'>>;
  career: Career;
  credentials: Credential[];
  today: CalendarDate;
}

/** Leaves out breaks, lapsed credentials and credential numbers, since a resume is passed around. */
export function buildResumeContent({ person, career, credentials, today }: ResumeSources): ResumeContent {
  const { headline, summary, phone, location, skills } = career.resume ?? {};
  const positions = career.workHistory
    .filter(({ isBreak }) => !isBreak)
    .map((entry) => ({
      id: entry.id,
      title: entry.title,
      subtitle: entry.employer,
      dates: formatPeriod(entry, today),
      highlights: splitLines(entry.notes),
    }));
  const degrees = career.education.map((entry) => ({
    id: entry.id,
    title: entry.degree,
    subtitle: entry.institution,
    dates: entry.end && entry.end > today ? `Expected ${formatMonth(entry.end)}` : formatPeriod(entry, today),
    highlights: splitLines(entry.notes),
  }));
  return {
    name: formatProfessionalName(person),
    headline,
    contactLine: joinDetails(location, phone, person.email, person.npi && `NPI\u00A0${person.npi}`),
    summary,
    skills: splitLines(skills),
    sections: [
      { title: 'Experience', entries: positions },
      { title: 'Education', entries: degrees },
      { title: 'Licenses', entries: listCurrentCredentials(credentials, ['license', 'dea']), isCompact: true },
      { title: 'Certifications', entries: listCurrentCredentials(credentials, ['certification']), isCompact: true },
    ].filter(({ entries }) => entries.length > 0),
  };
}

function listCurrentCredentials(credentials: Credential[], categories: CredentialCategory[]): ResumeEntry[] {
  return credentials
    .filter(({ category, archived, status }) => categories.includes(category) && !archived && status !== 'expired')
    .map(({ id, title, state, expiresOn }) => ({
      id,
      title: joinDetails(title, state && STATE_NAMES[state]),
      dates: expiresOn && `Until ${formatMonth(expiresOn)}`,
      highlights: [],
    }))
    .sort((first, second) => compareText(first.title, second.title));
}

/** Drops the bullet of a pasted list, since each line gets its own. */
function splitLines(text = ''): string[] {
  return text
    .split('\n')
    .map((line) => line.replace(/^\s*[-•*]\s+/, '').trim())
    .filter(Boolean);
}
