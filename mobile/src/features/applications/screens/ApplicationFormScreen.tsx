import type { ReactNode } from 'react';

import { HttpError } from '@/api/errors';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import type { ScreenProps } from '@/config/routes';

import { ApplicationForm } from '../components/ApplicationForm';
import { useApplication } from '../hooks/useApplications';

export function ApplicationFormScreen({ navigation, route }: ScreenProps<'ApplicationForm'>): ReactNode {
  const { documentId } = route.params;
  const query = useApplication(documentId);
  const header = <Header isModal title="Application" />;
  const showDocument = (id: string): void => navigation.replace('DocumentPreview', { documentId: id });

  if (query.error instanceof HttpError && query.error.code === 'form_not_fillable') {
    return (
      <Screen header={header}>
        <ScrollBody>
          <EmptyState
            icon="document-text"
            tone="neutral"
            title="This PDF can’t be filled in"
            message={query.error.userMessage}
            action={{ label: 'View the PDF', variant: 'secondary', onPress: () => showDocument(documentId) }}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <LoadedContent query={query} fallbackHeader={header}>
      {(application) => <ApplicationForm documentId={documentId} application={application} onFilled={showDocument} />}
    </LoadedContent>
  );
}
