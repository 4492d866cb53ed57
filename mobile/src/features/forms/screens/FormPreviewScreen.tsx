import type { ReactNode } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/config/routes';

import { FormPreview } from '../components/FormPreview';

export function FormPreviewScreen({ route }: ScreenProps<'FormPreview'>): ReactNode {
  const { definition } = route.params;
  return (
    <Screen header={<Header isModal title={definition.title || 'Untitled form'} />}>
      <FormPreview definition={definition} />
    </Screen>
  );
}
