import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { SpreadsheetImport } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { formatCount } from '@/utils/text';

import { describeAdditions } from '../importRules';

/** An import that has no preview to show: it is running, has ended, or needs the user's choice. */
export function ImportStatus({ current, onFinish }: { current: SpreadsheetImport; onFinish: () => void }): ReactNode {
  const navigation = useNavigation();
  const { message = '', invalidCount, sheetNames = [] } = current.preview;
  const openSettings = (): void => navigation.navigate('ImportColumns', { importId: current.id });
  switch (current.state) {
    case 'reading':
      return (
        <>
          <Banner tone="primary" icon="hourglass" title="Reading your file." message="Nothing is added yet." />
          <Skeleton />
        </>
      );
    case 'ready':
      return (
        <EmptyState
          icon="git-compare"
          title="Help us read this file"
          message={message}
          action={{ label: 'Match columns', onPress: openSettings }}
        />
      );
    case 'importing':
      return (
        <Card>
          <ListRow
            icon="cloud-upload"
            title={`Adding ${describeAdditions(current)}`}
            subtitle={`${Math.round(current.progress * 100)}% done`}
          />
          <ProgressBar label="Importing" fraction={current.progress} />
        </Card>
      );
    case 'failed':
      return (
        <>
          <EmptyState
            icon="alert-circle"
            tone="danger"
            title="Nothing was imported"
            message={message}
            action={{ label: 'Choose another file', onPress: () => navigation.goBack() }}
          />
          {sheetNames.length > 1 && <Button label="Choose another sheet" variant="secondary" onPress={openSettings} />}
        </>
      );
    case 'done':
      return (
        <>
          <EmptyState
            icon="checkmark-circle"
            tone="success"
            title="Import complete"
            message={`Added ${describeAdditions(current)}.`}
            action={{ label: 'Done', onPress: onFinish }}
          />
          {invalidCount > 0 && (
            <Banner
              tone="warning"
              title={`${formatCount(invalidCount, 'item was', 'items were')} left out.`}
              message="Fix the file and import it again. Nothing is added twice."
            />
          )}
        </>
      );
  }
}
