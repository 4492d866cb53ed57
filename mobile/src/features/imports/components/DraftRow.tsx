import type { ReactNode } from 'react';

import { StatusPill } from '@/components/ui/StatusPill';
import { TextButton } from '@/components/ui/TextButton';
import { DocumentRow } from '@/features/documents/components/DocumentRow';
import type { CertificateDraft } from '@/features/wallet/hooks/useCertificateDrafts';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

interface DraftRowProps {
  draft: CertificateDraft;
  isAdded: boolean;
  onReview: () => void;
}

export function DraftRow({ draft, isAdded, onReview }: DraftRowProps): ReactNode {
  const { data, error, refetch } = draft.suggestion;
  if (isAdded)
    return (
      <DocumentRow document={draft} trailing={<StatusPill label="Added" icon="checkmark-circle" tone="success" />} />
    );
  return (
    <DocumentRow
      document={draft}
      title={data?.title ? joinDetails(data.title, data.state) : draft.name}
      subtitle={describeDraft(draft)}
      action={error ? <TextButton label="Retry" onPress={() => void refetch()} /> : undefined}
      onPress={onReview}
    />
  );
}

function describeDraft({ name, suggestion: { data, error } }: CertificateDraft): string {
  if (!data) return error ? 'We couldn’t read this file.' : 'Reading…';
  if (Object.keys(data).length === 0) return 'Nothing to suggest. Type it in.';
  return joinDetails(data.expiresOn && `Expires ${formatDate(data.expiresOn)}`, data.number) || name;
}
