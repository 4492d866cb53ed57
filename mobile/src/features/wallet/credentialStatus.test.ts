import { computeCredentialStatus } from './credentialStatus';
import vectors from '../../../../server/internal/feature/credential/testdata/status.json';

it.each(vectors)('agrees with the server: $name', ({ expiresOn, today, leadTimeDays, expected }) => {
  expect(computeCredentialStatus(expiresOn, today, leadTimeDays)).toBe(expected);
});
