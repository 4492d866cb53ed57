import type { Document, DocumentReference } from '@/api/schema.gen';
import { compareText, formatCount, formatFileSize, joinDetails, matchesSearch } from '@/utils/text';

export const MAX_FILE_BYTES = 20 * 1024 ** 2;
export const QUOTA_BYTES = 2 * 1024 ** 3;
export const ACCEPTED_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/heic', 'image/heif'];

const REFERENCE_PREFIXES: Partial<Record<DocumentReference['kind'], string>> = {
  earlier_version: 'an earlier version of ',
  expense: 'your expense for ',
  message: 'your messages at ',
};

export function describeDocument({ pageCount, sizeBytes }: Document): string {
  return joinDetails(pageCount > 0 && formatCount(pageCount, 'page'), formatFileSize(sizeBytes));
}

export function listTags(documents: Document[]): string[] {
  return [...new Set(documents.flatMap((document) => document.tags))].sort(compareText);
}

export function trimExtension(name: string): string {
  return name.replace(/\.(pdf|jpe?g|png|hei[cf])$/i, '');
}

/** Returns the documents newest first. */
export function sortByUploadTime(documents: Document[]): Document[] {
  return [...documents].sort((first, second) => Date.parse(second.uploadedAt) - Date.parse(first.uploadedAt));
}

/** Returns the documents that match the query and have any of the tags. */
export function filterDocuments(documents: Document[], query: string, tags: string[] = []): Document[] {
  return documents
    .filter((document) => tags.length === 0 || document.tags.some((tag) => tags.includes(tag)))
    .filter((document) => matchesSearch(query, [document.name, ...document.tags]));
}

/** Appends `newTag` in the spelling that the user's documents already have, so that one filter finds them all. */
export function addTag(tags: string[], newTag: string, knownTags: string[]): string[] {
  const tag = knownTags.find((known) => known.toLowerCase() === newTag.toLowerCase()) ?? newTag;
  return tag === '' || tags.includes(tag) ? tags : [...tags, tag];
}

/** `references` is null when they are unknown. */
export function describeDeletion(references: DocumentReference[] | null): string {
  if (references === null) return 'It will also be removed from anything it’s attached to. This can’t be undone.';
  const names = references.map(({ kind, name }) => (REFERENCE_PREFIXES[kind] ?? '') + name);
  const usage = names.length > 0 ? `It will also be removed from: ${names.join(', ')}. ` : '';
  return `${usage}This can’t be undone.`;
}
