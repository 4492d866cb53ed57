import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { readBody } from '@/api/client';
import type { ExportSummary } from '@/api/schema.gen';
import { useApi, useServices } from '@/contexts/RuntimeContext';
import { type Action, useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import type { LocalFile } from '@/services/files';
import type { Loadable } from '@/utils/loadable';

interface DataExport extends Action {
  /** A whole percentage, so that a large download renders at most 100 times. */
  percent: number;
  /** Set once the download is complete. `run` then only opens the share sheet again. */
  archive: LocalFile | undefined;
  cancel: () => void;
}

export function useExportSummary(): Loadable<ExportSummary> {
  const api = useApi();
  return useQuery({ queryKey: ['account', 'exportSummary'], queryFn: () => readBody(api.GET('/me/export/summary')) });
}

export function useDataExport(expectedBytes: number): DataExport {
  const api = useApi();
  const { sharing } = useServices();
  const today = useToday();
  const [percent, setPercent] = useState(0);
  const [archive, setArchive] = useState<LocalFile>();
  const controller = useRef<AbortController>(null);

  useEffect(() => () => controller.current?.abort(), []);

  function downloadArchive(signal: AbortSignal): Promise<LocalFile> {
    setPercent(0);
    return api.downloadFile('/me/export', {
      name: `Capnora export ${today}`,
      signal,
      onProgress: (receivedBytes) => setPercent(computePercent(receivedBytes, expectedBytes)),
    });
  }

  const action = useAction(async () => {
    controller.current = new AbortController();
    const { signal } = controller.current;
    try {
      const file = archive ?? (await downloadArchive(signal));
      setArchive(file);
      await sharing.shareFile(file);
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  });

  return { ...action, percent, archive, cancel: () => controller.current?.abort() };
}

/** `expectedBytes` counts only the files, so it is less than the archive's size and can be 0. */
function computePercent(receivedBytes: number, expectedBytes: number): number {
  return Math.min(99, Math.floor((100 * receivedBytes) / Math.max(expectedBytes, 1)));
}
