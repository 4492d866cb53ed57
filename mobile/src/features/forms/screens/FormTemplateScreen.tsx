import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { FormTemplate } from '@/api/schema.gen';
import { HeaderMenu } from '@/components/feedback/ActionSheet';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Footer } from '@/components/layout/Footer';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import type { ScreenProps } from '@/config/routes';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { findLoadedRecord } from '@/utils/loadable';

import { FormPreview } from '../components/FormPreview';
import { useFormTemplates, useTemplateOperations } from '../hooks/useFormTemplates';
import { describeTemplate, MAX_TITLE_LENGTH } from '../templateRules';

export function FormTemplateScreen({ route }: ScreenProps<'FormTemplate'>): ReactNode {
  return (
    <LoadedContent
      query={findLoadedRecord(useFormTemplates(), route.params.templateId)}
      fallbackHeader={<Header title="Form" />}
    >
      {(template) => <TemplateDetail template={template} />}
    </LoadedContent>
  );
}

function TemplateDetail({ template }: { template: FormTemplate }): ReactNode {
  const { id: templateId, title } = template;
  const navigation = useNavigation();
  const { deleteTemplate } = useTemplateOperations(templateId);
  const deletion = useConfirmedAction(
    {
      title: `Delete ${title}?`,
      message: 'It’s also removed from your onboarding plans. Forms that were already sent or signed stay as they are.',
      confirmLabel: 'Delete',
      successMessage: 'Form deleted',
    },
    () => deleteTemplate().then(() => navigation.goBack()),
  );
  const menu = (
    <HeaderMenu
      title={title}
      actions={[
        {
          icon: 'copy',
          title: 'Duplicate',
          onPress: () =>
            navigation.navigate('FormBuilder', {
              draft: { ...template, title: `Copy of ${title}`.slice(0, MAX_TITLE_LENGTH) },
            }),
        },
        { icon: 'trash', tone: 'danger', title: 'Delete', onPress: deletion.run },
      ]}
    />
  );

  return (
    <Screen header={<Header eyebrow={describeTemplate(template)} title={title} actions={menu} />}>
      <FormPreview key={template.updatedAt} definition={template} />
      <Footer>
        <Button
          isFlexible
          label="Edit"
          icon="pencil"
          variant="secondary"
          onPress={() => navigation.navigate('FormBuilder', { templateId, draft: template })}
        />
        <Button
          isFlexible
          label="Assign"
          icon="paper-plane"
          onPress={() => navigation.navigate('SendRequest', { templateId })}
        />
      </Footer>
    </Screen>
  );
}
