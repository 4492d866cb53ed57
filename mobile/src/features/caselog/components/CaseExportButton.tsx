import type { ReactNode } from 'react';

import type { CaseLog } from '@/api/schema.gen';
import { Sheet } from '@/components/feedback/Sheet';
import { Button } from '@/components/ui/Button';
import { HeaderButton } from '@/components/ui/IconButton';
import { useCurrentUser } from '@/contexts/UserContext';
import { formatProfessionalName } from '@/features/account/professionalName';
import { useCsvExport, usePdfExport } from '@/features/documents/hooks/useExports';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useToday';
import { formatCount, joinDetails } from '@/utils/text';

import { buildCaseLogCsv, buildCaseLogHtml } from '../caseExports';

/** Exports the cases on screen, so a filter applies to the file too. */
export function CaseExportButton({
  cases,
  filterDescription,
}: {
  cases: CaseLog[];
  filterDescription: string;
}): ReactNode {
  const user = useCurrentUser();
  const today = useToday();
  const sheet = useDisclosure();
  const fileName = `${user.name} case log`;
  const shareCsv = useCsvExport(fileName, () => buildCaseLogCsv(cases));
  const { sharePdf, savePdf } = usePdfExport(fileName, () =>
    buildCaseLogHtml(cases, { clinicianName: formatProfessionalName(user), filterDescription, today }),
  );

  return (
    <>
      <HeaderButton icon="download-outline" label="Export" isDisabled={cases.length === 0} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet
          title="Export case log"
          subtitle={joinDetails(formatCount(cases.length, 'case'), filterDescription)}
          onClose={sheet.close}
        >
          <Button label="Share PDF" icon="share-outline" isLoading={sharePdf.isRunning} onPress={sharePdf.run} />
          <Button
            label="Save PDF to Documents"
            icon="documents"
            variant="secondary"
            isLoading={savePdf.isRunning}
            onPress={savePdf.run}
          />
          <Button
            label="Share CSV"
            icon="grid"
            variant="secondary"
            isLoading={shareCsv.isRunning}
            onPress={shareCsv.run}
          />
        </Sheet>
      )}
    </>
  );
}
