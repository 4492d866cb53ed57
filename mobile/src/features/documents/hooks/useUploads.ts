import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { UserFacingError } from '@/api/errors';
import type { Document } from '@/api/schema.gen';
import { useApi, useServices } from '@/contexts/RuntimeContext';
import type { LocalFile } from '@/services/files';
import { updateCachedRecord } from '@/sync/resource';
import { formatFileSize } from '@/utils/text';

import { MAX_FILE_BYTES } from '../documentRules';
import { documentResource } from './useDocuments';

/** A file that is being sent or that failed. Once stored, it leaves this list and is a Document with the same id. */
export interface Upload {
  id: string;
  file: LocalFile;
  progress: number;
  error?: unknown;
}

export interface Uploader {
  uploads: Upload[];
  /** Returns the ids that the documents will have. */
  startUploads: (files: LocalFile[]) => string[];
  retryUpload: (upload: Upload) => void;
  cancelUpload: (id: string) => void;
  /** Rejects unless every upload has been stored or canceled. */
  waitForUploads: () => Promise<void>;
}

export function useUploads(): Uploader {
  const api = useApi();
  const { random } = useServices();
  const queryClient = useQueryClient();
  const [uploads, setUploads] = useState<Upload[]>([]);
  const [attempts] = useState(() => new Map<string, { controller: AbortController; isStored: Promise<boolean> }>());

  function updateUpload(id: string, changes: Partial<Upload>): void {
    setUploads((current) => current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)));
  }

  function removeUpload(id: string): void {
    attempts.delete(id);
    setUploads((current) => current.filter((upload) => upload.id !== id));
  }

  async function sendFile({ id, file }: Upload, signal: AbortSignal): Promise<boolean> {
    try {
      checkFileSize(file);
      const onProgress = (progress: number): void => updateUpload(id, { progress });
      const document = await api.uploadFile<Document>('/files', file, {
        fields: { id, name: file.name },
        signal,
        onProgress,
      });
      await updateCachedRecord(queryClient, documentResource, id, document);
      removeUpload(id);
      return true;
    } catch (error) {
      updateUpload(id, { error });
      return false;
    }
  }

  function startAttempt(upload: Upload): void {
    const controller = new AbortController();
    updateUpload(upload.id, { progress: 0, error: undefined });
    attempts.set(upload.id, { controller, isStored: sendFile(upload, controller.signal) });
  }

  return {
    uploads,
    retryUpload: startAttempt,
    startUploads(files) {
      const added = files.map((file) => ({ id: random.generateId(), file, progress: 0 }));
      setUploads((current) => [...current, ...added]);
      added.forEach(startAttempt);
      return added.map(({ id }) => id);
    },
    cancelUpload(id) {
      attempts.get(id)?.controller.abort();
      removeUpload(id);
    },
    async waitForUploads() {
      const results = await Promise.all([...attempts.values()].map(({ isStored }) => isStored));
      if (results.includes(false)) {
        throw new UserFacingError('an upload failed', 'A file didn’t upload. Retry it or remove it, then save.');
      }
    },
  };
}

function checkFileSize({ sizeBytes = 0 }: LocalFile): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new UserFacingError(
      `sizeBytes ${sizeBytes} exceeds MAX_FILE_BYTES`,
      `This file is ${formatFileSize(sizeBytes)}, over the 20 MB limit.`,
    );
  }
}
