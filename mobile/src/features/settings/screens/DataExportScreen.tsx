import type { ReactNode } from 'react';

import type { ExportSummary } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Footer } from '@/components/layout/Footer';
import { Header } from '@/components/layout/Header';
import { Introduction } from '@/components/layout/Introduction';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Column } from '@/components/layout/Stack';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatCount, formatFileSize, joinDetails } from '@/utils/text';

import { useDataExport, useExportSummary } from '../hooks/useDataExport';

export function DataExportScreen(): ReactNode {
  return (
    <Screen header={<Header title="Export your data" />}>
      <LoadedContent query={useExportSummary()}>
        {(summary) => (
          <>
            <ScrollBody>
              <Introduction title="Take everything with you" message="One ZIP file that opens on any computer." />
              <RowGroup>
                <ListRow icon="documents" title="Your original files" subtitle={describeFiles(summary)} />
                <ListRow
                  icon="list"
                  title="All your records"
                  subtitle="Credentials, packets, cases, expenses and the rest, as JSON"
                />
              </RowGroup>
              <Banner
                tone="primary"
                icon="lock-open"
                message="The ZIP has no password, so save it somewhere private."
              />
            </ScrollBody>
            <ExportFooter expectedBytes={summary.fileSizeBytes} />
          </>
        )}
      </LoadedContent>
    </Screen>
  );
}

function ExportFooter({ expectedBytes }: { expectedBytes: number }): ReactNode {
  const { run, cancel, isRunning, percent, archive } = useDataExport(expectedBytes);
  if (archive) {
    return (
      <Footer notice={<Banner tone="success" icon="checkmark-circle" message="Your export is ready." />}>
        <Button isFlexible label="Save or share" icon="share-outline" onPress={run} />
      </Footer>
    );
  }
  if (!isRunning) {
    return (
      <Footer>
        <Button isFlexible label="Download ZIP" icon="download-outline" onPress={run} />
      </Footer>
    );
  }
  const progress = (
    <Column gap="sm">
      <Text variant="label">{joinDetails('Downloading', `${percent}%`, 'Keep Capnora open')}</Text>
      <ProgressBar label="Export progress" fraction={percent / 100} />
    </Column>
  );
  return (
    <Footer notice={progress}>
      <Button isFlexible label="Cancel" variant="secondary" onPress={cancel} />
    </Footer>
  );
}

function describeFiles({ fileCount, fileSizeBytes }: ExportSummary): string {
  return fileCount === 0
    ? 'None uploaded yet'
    : joinDetails(formatCount(fileCount, 'file'), formatFileSize(fileSizeBytes));
}
