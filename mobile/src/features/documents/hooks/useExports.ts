import { UserFacingError } from '@/api/errors';
import { useToast } from '@/components/feedback/ToastProvider';
import { useServices } from '@/contexts/RuntimeContext';
import { type Action, useAction } from '@/hooks/useAction';
import type { LocalFile } from '@/services/files';
import { buildFileName } from '@/utils/fileNames';

import { useUploads } from './useUploads';

/** Returns the actions that turn HTML into a PDF called `name`, and share it or save it to Documents. */
export function usePdfExport(name: string, buildHtml: () => string): { sharePdf: Action; savePdf: Action } {
  const { printing, sharing } = useServices();
  const showToast = useToast();
  const uploader = useUploads();
  const renderPdf = (): Promise<LocalFile> => printing.renderPdf(buildHtml(), buildFileName(name, 'application/pdf'));

  return {
    sharePdf: useAction(async () => sharing.shareFile(await renderPdf())),
    savePdf: useAction(async () => {
      const documentIds = uploader.startUploads([await renderPdf()]);
      try {
        await uploader.waitForUploads();
      } catch (cause) {
        documentIds.forEach(uploader.cancelUpload);
        throw new UserFacingError(
          'upload of a generated PDF failed',
          'The PDF wasn’t saved. Check that Documents has room, then try again.',
          { cause },
        );
      }
      showToast('Saved to Documents');
    }),
  };
}

/** Returns the action that shares a CSV file called `name`. */
export function useCsvExport(name: string, buildContent: () => string): Action {
  const { files, sharing } = useServices();
  return useAction(async () => {
    const writer = files.createTemporaryFile(buildFileName(name, 'text/csv'), 'text/csv');
    writer.write(new TextEncoder().encode(buildContent()));
    await sharing.shareFile(writer.close());
  });
}
