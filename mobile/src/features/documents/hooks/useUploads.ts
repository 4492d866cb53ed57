import { useEffect, useState } from 'react';

import { UserFacingError } from '@/api/errors';
import { useServices } from '@/contexts/RuntimeContext';
import type { LocalFile } from '@/services/files';
import { useSyncEngine } from '@/sync/SyncProvider';
import { cancelWrite, submitUpload } from '@/sync/writeCommands';
import { createMutex } from '@/utils/mutex';
import { formatFileSize } from '@/utils/text';

import { MAX_FILE_BYTES } from '../documentRules';
import { documentResource } from './useDocuments';

/**
 * A file that is being sent or that was refused.
 * Once stored or left in the write queue, it leaves this list and is a Document with the same id.
 */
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
  /** Resolves to the ids of the stored and queued files. It rejects unless every other upload was canceled. */
  waitForUploads: () => Promise<string[]>;
}

interface Attempt {
  /** Stops waiting for the server's answer, and leaves the upload to the queue. */
  controller: AbortController;
  isAccepted: Promise<boolean>;
}

/** Keeps one picked file in memory at a time. */
const runCopyExclusive = createMutex();

export function useUploads(): Uploader {
  const engine = useSyncEngine();
  const { files: fileSystem, random } = useServices();
  const [uploads, setUploads] = useState<Upload[]>([]);
  const [attempts] = useState(() => new Map<string, Attempt>());

  useEffect(() => () => attempts.forEach(({ controller }) => controller.abort()), [attempts]);

  function updateUpload(id: string, changes: Partial<Upload>): void {
    setUploads((current) => current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)));
  }

  function removeUpload(id: string): void {
    setUploads((current) => current.filter((upload) => upload.id !== id));
  }

  /** The picked file is in a cache directory that the system may clear. Resolves to its size in bytes. */
  async function copyToQueue({ id, file }: Upload): Promise<number> {
    checkFileSize(file.sizeBytes ?? 0);
    const content = await fileSystem.readFile(file);
    checkFileSize(content.length);
    await engine.queue.writeUploadContent(id, content);
    return content.length;
  }

  async function sendFile(upload: Upload, signal: AbortSignal): Promise<boolean> {
    const { id, file } = upload;
    try {
      const sizeBytes = await runCopyExclusive(() => copyToQueue(upload));
      await submitUpload(
        engine,
        { resourceName: documentResource.name, recordId: id },
        { name: file.name, mimeType: file.mimeType, sizeBytes },
        { signal, onProgress: (progress) => updateUpload(id, { progress }) },
      );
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
    attempts.set(upload.id, { controller, isAccepted: sendFile(upload, controller.signal) });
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
      const attempt = attempts.get(id);
      attempts.delete(id);
      removeUpload(id);
      attempt?.controller.abort();
      void attempt?.isAccepted.then(() => cancelWrite(engine, id));
    },
    async waitForUploads() {
      const results = await Promise.all([...attempts.values()].map(({ isAccepted }) => isAccepted));
      if (results.includes(false)) {
        throw new UserFacingError('an upload failed', 'A file didn’t upload. Remove it or try again.');
      }
      return [...attempts.keys()];
    },
  };
}

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new UserFacingError(
      `sizeBytes ${sizeBytes} exceeds MAX_FILE_BYTES`,
      `This file is ${formatFileSize(sizeBytes)}, over the 20 MB limit.`,
    );
  }
}
