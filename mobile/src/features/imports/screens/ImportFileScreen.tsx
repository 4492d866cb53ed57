import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { Footer } from '@/components/layout/Footer';
import { Header } from '@/components/layout/Header';
import { Introduction } from '@/components/layout/Introduction';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { ScreenProps } from '@/config/routes';
import { useServices } from '@/contexts/RuntimeContext';
import { useAction } from '@/hooks/useAction';

import { ExampleTable } from '../components/ExampleTable';
import { useStartImport } from '../hooks/useImport';
import { IMPORT_WORDING, SPREADSHEET_MIME_TYPES } from '../importRules';

export function ImportFileScreen({ navigation, route }: ScreenProps<'ImportFile'>): ReactNode {
  const { title, introduction, note, exampleRows } = IMPORT_WORDING[route.params.kind];
  const { filePicker } = useServices();
  const startImport = useStartImport(route.params);
  const [progress, setProgress] = useState(0);
  const upload = useAction(async () => {
    setProgress(0);
    const [file] = await filePicker.pickFiles(SPREADSHEET_MIME_TYPES);
    if (file) navigation.navigate('ImportPreview', { importId: (await startImport(file, setProgress)).id });
  });

  return (
    <Screen header={<Header title={title} />}>
      <ScrollBody>
        <Introduction title="Start from your sheet" message={introduction} />
        <ExampleTable rows={exampleRows} />
        <Banner tone="primary" icon="information-circle" message={note} />
        <RowGroup>
          <ListRow icon="grid" title="Excel (.xlsx) or CSV" subtitle="One file, up to 20 MB and 100,000 rows" />
          <ListRow icon="eye" title="You see a preview first" subtitle="Columns can have any name or order" />
        </RowGroup>
      </ScrollBody>
      <Footer notice={upload.isRunning && progress > 0 && <ProgressBar label="Uploading" fraction={progress} />}>
        <Button isFlexible label="Choose a file" icon="folder-open" isLoading={upload.isRunning} onPress={upload.run} />
      </Footer>
    </Screen>
  );
}
