import { useQueries } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { CredentialSuggestion, Document } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useDocuments } from '@/features/documents/hooks/useDocuments';
import { selectByIds } from '@/utils/collections';
import type { Loadable } from '@/utils/loadable';

export interface CertificateDraft extends Document {
  suggestion: Loadable<CredentialSuggestion>;
}

/** Returns the PDFs among the documents, each with what its text suggests once the server has prepared it. */
export function useCertificateDrafts(documentIds: readonly string[]): CertificateDraft[] {
  const api = useApi();
  const documents = selectByIds(useDocuments().data ?? [], documentIds).filter(
    ({ mimeType }) => mimeType === 'application/pdf',
  );
  const suggestions = useQueries({
    queries: documents.map(({ id, processingState }) => ({
      queryKey: ['documents', id, 'suggestion', processingState],
      queryFn: () => readBody(api.GET('/files/{id}/suggestion', { params: { path: { id } } })),
      enabled: processingState !== 'pending',
      staleTime: 'static' as const,
    })),
  });
  return documents.flatMap((document, index) => {
    const suggestion = suggestions[index];
    return suggestion ? { ...document, suggestion } : [];
  });
}
