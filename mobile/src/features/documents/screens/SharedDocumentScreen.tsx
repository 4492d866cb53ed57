import type { ReactNode } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/config/routes';

import { SharedDocumentView } from '../components/SharedDocumentView';
import { describeDocument } from '../documentRules';

export function SharedDocumentScreen({ route: { params } }: ScreenProps<'SharedDocument'>): ReactNode {
  return (
    <Screen header={<Header eyebrow={describeDocument(params.document)} title={params.document.name} />}>
      <SharedDocumentView {...params} />
    </Screen>
  );
}
