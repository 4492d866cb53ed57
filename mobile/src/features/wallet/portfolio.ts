import type { Credential, CredentialCategory } from '@/api/schema.gen';

const PORTFOLIO_CATEGORIES: CredentialCategory[] = ['transcript', 'evaluation', 'certification'];

/** Returns a trainee's transcripts, evaluations and certifications, in that order, without lapsed ones. */
export function selectPortfolio(credentials: readonly Credential[]): Credential[] {
  const current = credentials.filter(({ archived, status }) => !archived && status !== 'expired');
  return PORTFOLIO_CATEGORIES.flatMap((selected) => current.filter(({ category }) => category === selected));
}

/** Returns the builder's starting values for a packet that introduces a trainee to employers. */
export function buildPortfolioPacket(credentials: Credential[]): RouteParams['AddPacket'] {
  return {
    name: 'Professional portfolio',
    credentialIds: selectPortfolio(credentials).map(({ id }) => id),
    sections: ['summary', 'work_history', 'education', 'case_totals'],
  };
}
