import type { ReactNode } from 'react';

import type { Credential } from '@/api/schema.gen';
import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { STATE_NAMES } from '@/config/states';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/utils/dates';

import { CREDIT_TYPE_LABELS } from '../presentation';

export function CredentialFacts({ credential }: { credential: Partial<Credential> }): ReactNode {
  const { number, issuer, state, ceuHours, creditType, issuedOn, expiresOn } = credential;
  const today = useToday();
  const hasExpired = expiresOn !== undefined && expiresOn < today;
  return (
    <RowGroup>
      {number && <DetailRow label="Number" value={number} isCopyable />}
      {issuer && <DetailRow label="Issuer" value={issuer} />}
      {state && <DetailRow label="State" value={STATE_NAMES[state] ?? state} />}
      {ceuHours !== undefined && <DetailRow label="Hours" value={String(ceuHours)} />}
      {creditType && <DetailRow label="Credit type" value={CREDIT_TYPE_LABELS[creditType]} />}
      {issuedOn && <DetailRow label="Issued" value={formatDate(issuedOn)} />}
      <DetailRow
        label={hasExpired ? 'Expired' : 'Expires'}
        value={expiresOn ? formatDate(expiresOn) : 'Does not expire'}
      />
    </RowGroup>
  );
}
