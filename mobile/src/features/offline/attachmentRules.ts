import type { Credential, Document } from '@/api/schema.gen';

/** Returns the image paths of the unarchived credentials' files. Short files come first, so that most fit the limit. */
export function listOfflineImagePaths(credentials: Credential[], documents: Document[]): string[] {
  const attachedIds = new Set(credentials.flatMap(({ archived, fileIds }) => (archived ? [] : fileIds)));
  return documents
    .filter(({ id, processingState }) => attachedIds.has(id) && processingState === 'ready')
    .sort((first, second) => first.pageCount - second.pageCount)
    .flatMap(({ id, pageCount }) => [
      `/files/${id}/thumbnail`,
      ...Array.from({ length: pageCount }, (_, index) => `/files/${id}/pages/${index + 1}`),
    ]);
}
