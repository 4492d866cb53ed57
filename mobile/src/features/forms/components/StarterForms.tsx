import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { FormTemplate } from '@/api/schema.gen';
import { RowGroup } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';

import { TemplateRow } from './TemplateRow';
import { listStarterForms } from '../starterForms';

/** The usual forms that `templates` lacks. Each opens in the builder, after `onOpen`. */
export function StarterForms({ templates, onOpen }: { templates: FormTemplate[]; onOpen?: () => void }): ReactNode {
  const navigation = useNavigation();
  const starterForms = listStarterForms(templates);
  if (starterForms.length === 0) return null;
  return (
    <>
      <SectionHeader title="Start a form from a template" />
      <RowGroup>
        {starterForms.map((draft) => (
          <TemplateRow
            key={draft.title}
            template={draft}
            icon="sparkles"
            onPress={() => {
              onOpen?.();
              navigation.navigate('FormBuilder', { draft });
            }}
          />
        ))}
      </RowGroup>
    </>
  );
}
