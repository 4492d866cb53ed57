import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { FloatingButton } from '@/components/ui/FloatingButton';
import type { ScreenProps } from '@/config/routes';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';

import { StarterForms } from '../components/StarterForms';
import { TemplateRow } from '../components/TemplateRow';
import { useFormTemplates } from '../hooks/useFormTemplates';

export function FormTemplatesScreen({ navigation }: ScreenProps<'FormTemplates'>): ReactNode {
  const query = useFormTemplates();
  const openBuilder = (): void => navigation.navigate('FormBuilder');
  return (
    <Screen header={<Header eyebrow={useOrganization().name} title="Forms" />}>
      <LoadedContent query={query}>
        {(templates) => (
          <>
            <GroupedList
              hasFloatingButton
              onRefresh={query.refetch}
              groups={[{ items: templates }]}
              renderRow={(template) => (
                <TemplateRow
                  template={template}
                  onPress={() => navigation.navigate('FormTemplate', { templateId: template.id })}
                />
              )}
              footer={<StarterForms templates={templates} />}
              emptyState={
                <EmptyState
                  icon="create"
                  title="No forms yet"
                  message="Build an attestation or an agreement once, and members sign it on their phones."
                  action={{ label: 'Build your first form', icon: 'add', onPress: openBuilder }}
                />
              }
            />
            {templates.length > 0 && <FloatingButton label="New form" onPress={openBuilder} />}
          </>
        )}
      </LoadedContent>
    </Screen>
  );
}
