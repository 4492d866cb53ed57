import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { FormTemplate } from '@/api/schema.gen';
import { useToast } from '@/components/feedback/ToastProvider';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordLoader } from '@/components/form/RecordLoader';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import type { ScreenProps } from '@/config/routes';
import { useRecordId } from '@/hooks/useRecordId';

import { FieldListEditor } from '../components/FieldListEditor';
import { FormPreview } from '../components/FormPreview';
import { useFormTemplates, useTemplateOperations } from '../hooks/useFormTemplates';
import { MAX_TITLE_LENGTH, type TemplateFormValues, templateSchema } from '../templateRules';

export function FormBuilderScreen({ route }: ScreenProps<'FormBuilder'>): ReactNode {
  return (
    <RecordLoader title="Edit form" query={useFormTemplates()} recordId={route.params?.templateId}>
      {(source) => <FormBuilder source={source} isCopy={route.params?.isCopy ?? false} />}
    </RecordLoader>
  );
}

export function FormPreviewScreen({ route }: ScreenProps<'FormPreview'>): ReactNode {
  const { definition } = route.params;
  return (
    <Screen header={<Header isModal title={definition.title || 'Untitled form'} />}>
      <FormPreview definition={definition} />
    </Screen>
  );
}

function FormBuilder({ source, isCopy }: { source: FormTemplate | undefined; isCopy: boolean }): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const existingId = isCopy ? undefined : source?.id;
  const { saveTemplate } = useTemplateOperations(useRecordId(existingId));
  const { title = '', introduction = '', fields = [] } = source ?? {};
  const form = useZodForm(templateSchema, {
    title: isCopy ? `Copy of ${title}`.slice(0, MAX_TITLE_LENGTH) : title,
    introduction,
    fields,
  });

  async function saveForm(values: TemplateFormValues): Promise<void> {
    await saveTemplate(values);
    showToast('Form saved');
    navigation.goBack();
  }

  return (
    <FormScreen
      title={existingId ? 'Edit form' : 'New form'}
      form={form}
      submitLabel="Save form"
      onSubmit={saveForm}
      secondaryAction={
        <Button
          isFlexible
          label="Preview"
          icon="eye-outline"
          variant="secondary"
          onPress={() => navigation.navigate('FormPreview', { definition: form.getValues() })}
        />
      }
    >
      <TextField form={form} name="title" label="Title" maxLength={MAX_TITLE_LENGTH} nextField="introduction" />
      <TextField
        form={form}
        name="introduction"
        label="Introduction (optional)"
        hint="Shown above the fields and in the PDF."
        kind="paragraph"
        maxLength={20_000}
      />
      <FieldListEditor form={form} />
    </FormScreen>
  );
}
