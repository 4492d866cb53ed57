import type { ReactNode } from 'react';

import { useToast } from '@/components/feedback/ToastProvider';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Button } from '@/components/ui/Button';
import type { ScreenProps } from '@/config/routes';
import { useRecordId } from '@/hooks/useRecordId';

import { FieldListEditor } from '../components/FieldListEditor';
import { useTemplateOperations } from '../hooks/useFormTemplates';
import { MAX_TITLE_LENGTH, type TemplateFormValues, templateSchema } from '../templateRules';

export function FormBuilderScreen({ navigation, route }: ScreenProps<'FormBuilder'>): ReactNode {
  const showToast = useToast();
  const existingId = route.params?.templateId;
  const { saveTemplate } = useTemplateOperations(useRecordId(existingId));
  const { title = '', introduction = '', fields = [] } = route.params?.draft ?? {};
  const form = useZodForm(templateSchema, { title, introduction, fields });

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
