import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { Banner } from '@/components/feedback/Banner';
import { PendingContent } from '@/components/feedback/LoadedContent';
import { useToast } from '@/components/feedback/ToastProvider';
import { ChipField } from '@/components/form/ChipField';
import { DateField } from '@/components/form/DateField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import type { ScreenProps } from '@/config/routes';
import { useFormTemplates } from '@/features/forms/hooks/useFormTemplates';
import { useNewRecordListener } from '@/features/forms/hooks/useNewRecordListener';
import { describeTemplate } from '@/features/forms/templateRules';
import { MemberSelectionForm } from '@/features/organization/components/MemberSelectionForm';
import { findCatalogEntry } from '@/features/wallet/catalogRules';
import { useCatalog } from '@/features/wallet/hooks/useCatalog';
import { CATEGORY_OPTIONS } from '@/features/wallet/presentation';
import { toOptions } from '@/utils/collections';

import { useSendRequests } from '../hooks/useRequests';
import { type RequestFormValues, requestSchema, toRequestInput } from '../requestForm';
import { describeDelivery } from '../requestRules';

const KIND_OPTIONS = toOptions({ form: 'A form', upload: 'A document' });

export function SendRequestScreen({ navigation, route }: ScreenProps<'SendRequest'>): ReactNode {
  const { kind = 'form', templateId = '', memberIds = [] } = route.params ?? {};
  const showToast = useToast();
  const sendRequests = useSendRequests();
  const form = useZodForm(requestSchema, {
    kind,
    templateId,
    memberIds,
    title: '',
    category: 'other',
    dueOn: '',
    note: '',
  });
  const selectedKind = useWatch({ control: form.control, name: 'kind' });

  async function submitRequest(values: RequestFormValues): Promise<void> {
    const { requestIds } = await sendRequests(toRequestInput(values));
    showToast(describeDelivery(requestIds.length, values.memberIds.length));
    navigation.goBack();
  }

  return (
    <MemberSelectionForm
      title="New request"
      form={form}
      submitLabel="Send request"
      onSubmit={submitRequest}
      name="memberIds"
      includesInvited
    >
      <ChipField form={form} name="kind" label="Ask for" options={KIND_OPTIONS} />
      {selectedKind === 'form' ? <TemplateField form={form} /> : <UploadFields form={form} />}
      <DateField
        form={form}
        name="dueOn"
        label="Due date (optional)"
        isOptional
        hint="We remind them before it’s due, and again if it’s late."
      />
      <TextField form={form} name="note" label="Note (optional)" maxLength={500} />
    </MemberSelectionForm>
  );
}

function TemplateField({ form }: { form: UseFormReturn<RequestFormValues> }): ReactNode {
  const navigation = useNavigation();
  const query = useFormTemplates();
  const selectNextTemplate = useNewRecordListener(query.data ?? [], (id) =>
    form.setValue('templateId', id, { shouldValidate: true }),
  );

  function openBuilder(): void {
    selectNextTemplate();
    navigation.navigate('FormBuilder');
  }

  if (!query.data) return <PendingContent query={query} />;
  const options = query.data.map((template) => ({
    value: template.id,
    label: template.title,
    description: describeTemplate(template),
  }));
  return (
    <>
      <SelectField form={form} name="templateId" label="Form" options={options} />
      {options.length === 0 && (
        <Banner
          tone="primary"
          icon="create"
          message="You have no forms yet."
          action={{ label: 'Build one', onPress: openBuilder }}
        />
      )}
    </>
  );
}

function UploadFields({ form }: { form: UseFormReturn<RequestFormValues> }): ReactNode {
  const catalog = useCatalog();
  return (
    <>
      <SelectField
        form={form}
        name="title"
        label="Document"
        allowsCustomValue
        options={catalog.map(({ title, aliases }) => ({ value: title, label: title, keywords: aliases }))}
        onSelect={(title) =>
          form.setValue('category', findCatalogEntry(catalog, title)?.category ?? form.getValues('category'))
        }
      />
      <SelectField form={form} name="category" label="Category" options={CATEGORY_OPTIONS} />
    </>
  );
}
