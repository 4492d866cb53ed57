import { type ReactNode, useEffect } from 'react';

import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import type { ScreenProps } from '@/config/routes';

import { ImportReview } from '../components/ImportReview';
import { ImportStatus } from '../components/ImportStatus';
import { useImport, useImportOperations } from '../hooks/useImport';
import { IMPORT_WORDING } from '../importRules';

export function ImportPreviewScreen({ navigation, route }: ScreenProps<'ImportPreview'>): ReactNode {
  const { deleteImport } = useImportOperations(route.params.importId);
  useEffect(() => navigation.addListener('beforeRemove', () => deleteImport()), [navigation, deleteImport]);

  return (
    <LoadedContent query={useImport(route.params.importId)} fallbackHeader={<Header title="Import" />}>
      {(current) =>
        current.state === 'ready' && current.preview.message === undefined ? (
          <ImportReview current={current} />
        ) : (
          <Screen header={<Header eyebrow={current.fileName} title={IMPORT_WORDING[current.kind].title} />}>
            <ScrollBody>
              <ImportStatus current={current} onFinish={() => navigation.pop(2)} />
            </ScrollBody>
          </Screen>
        )
      }
    </LoadedContent>
  );
}
