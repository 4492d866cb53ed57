import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import { UserFacingError } from '@/api/errors';
import { IMAGES_KEY } from '@/api/queryClient';
import type { ImportEntry, ImportOutcome, ImportSettings, SpreadsheetImport } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { MAX_FILE_BYTES } from '@/features/documents/documentRules';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import type { LocalFile } from '@/services/files';
import type { Loadable } from '@/utils/loadable';

import type { ImportTarget } from '../importRules';

const IMPORTS_KEY = 'imports';
const POLL_INTERVAL_MS = 400;

interface ImportOperations {
  saveSettings: (settings: ImportSettings) => Promise<unknown>;
  commitImport: () => Promise<unknown>;
  deleteImport: () => void;
}

type StartImport = (file: LocalFile, onProgress: (fraction: number) => void) => Promise<SpreadsheetImport>;

export function useStartImport(target: ImportTarget): StartImport {
  const api = useApi();
  return async (file, onProgress) => {
    if ((file.sizeBytes ?? 0) > MAX_FILE_BYTES) {
      throw new UserFacingError(
        `sizeBytes ${file.sizeBytes} exceeds MAX_FILE_BYTES`,
        'This file is over the 20 MB limit. Split it and import the parts.',
      );
    }
    return api.uploadFile(`/imports?${new URLSearchParams({ ...target, name: file.name })}`, file, { onProgress });
  };
}

/** Polls while the server works on the import, and refetches everything else when it is done. */
export function useImport(id: string): Loadable<SpreadsheetImport> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [IMPORTS_KEY, id],
    async queryFn() {
      const current = await readBody(api.GET('/imports/{id}', { params: { path: { id } } }));
      if (current.state === 'done') {
        void queryClient.invalidateQueries({
          predicate: ({ queryKey: [root] }) => root !== IMPORTS_KEY && root !== IMAGES_KEY,
        });
      }
      return current;
    },
    refetchInterval: ({ state: { data } }) =>
      data?.state === 'reading' || data?.state === 'importing' ? POLL_INTERVAL_MS : false,
  });
}

export function useImportEntries({ id, settings }: SpreadsheetImport, outcome: ImportOutcome): PagedQuery<ImportEntry> {
  const api = useApi();
  return usePagedQuery([IMPORTS_KEY, id, settings, outcome], (query) =>
    api.GET('/imports/{id}/entries', { params: { path: { id }, query: { ...query, outcome } } }),
  );
}

export function useImportOperations(id: string): ImportOperations {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { id } };
  const onSuccess = (updated: SpreadsheetImport): unknown => queryClient.setQueryData([IMPORTS_KEY, id], updated);
  return {
    saveSettings: useMutation({
      mutationFn: (body: ImportSettings) => readBody(api.PUT('/imports/{id}/settings', { params, body })),
      onSuccess,
    }).mutateAsync,
    commitImport: useMutation({ mutationFn: () => readBody(api.POST('/imports/{id}/commit', { params })), onSuccess })
      .mutateAsync,
    // After a failure here, the server deletes the import a day later.
    deleteImport: useMutation({ mutationFn: () => api.DELETE('/imports/{id}', { params }) }).mutate,
  };
}
