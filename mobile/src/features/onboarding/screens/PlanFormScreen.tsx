import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import type { OnboardingPlan } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { useToast } from '@/components/feedback/ToastProvider';
import { FieldMessage } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordLoader } from '@/components/form/RecordLoader';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { GroupedList } from '@/components/layout/GroupedList';
import { HeaderButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ScreenProps } from '@/config/routes';
import { StarterForms } from '@/features/forms/components/StarterForms';
import { TemplateRow } from '@/features/forms/components/TemplateRow';
import { useFormTemplates } from '@/features/forms/hooks/useFormTemplates';
import { useNewRecordListener } from '@/features/forms/hooks/useNewRecordListener';
import { useRequirementSets } from '@/features/organization/hooks/useRequirementSets';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useRecordId } from '@/hooks/useRecordId';
import { toggleItem } from '@/utils/collections';
import { combineLoadables } from '@/utils/loadable';
import { formatCount } from '@/utils/text';

import { useOnboardingPlans, usePlanOperations } from '../hooks/useOnboardingPlans';

const MAX_FORM_COUNT = 20;

const planSchema = z
  .object({
    name: z.string().trim().min(1, 'Enter a name.'),
    requirementSetId: z.string(),
    templateIds: z.array(z.string()).max(MAX_FORM_COUNT, `A plan can have ${MAX_FORM_COUNT} forms.`),
  })
  .refine(({ requirementSetId, templateIds }) => requirementSetId !== '' || templateIds.length > 0, {
    path: ['templateIds'],
    message: 'Choose a requirement set or at least one form.',
  });

export function PlanFormScreen({ route }: ScreenProps<'OnboardingPlanForm'>): ReactNode {
  return (
    <RecordLoader title="Edit plan" query={useOnboardingPlans()} recordId={route.params?.planId}>
      {(plan) => <PlanForm plan={plan} />}
    </RecordLoader>
  );
}

function PlanForm({ plan }: { plan: OnboardingPlan | undefined }): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const query = combineLoadables(useRequirementSets(), useFormTemplates());
  const { savePlan, deletePlan } = usePlanOperations(useRecordId(plan?.id));
  const { name = '', requirementSetId = '', templateIds = [] } = plan ?? {};
  const form = useZodForm(planSchema, { name, requirementSetId, templateIds });
  const { field, fieldState } = useController({ control: form.control, name: 'templateIds' });
  const [sets, templates] = query.data ?? [[], []];
  const selectNextSet = useNewRecordListener(sets, (id) =>
    form.setValue('requirementSetId', id, { shouldDirty: true }),
  );
  const selectNextTemplate = useNewRecordListener(templates, (id) => field.onChange([...field.value, id]));
  const isDeletedRef = useRef(false);
  const deletion = useConfirmedAction(
    {
      title: `Delete the plan “${name}”?`,
      message: 'People who already started it keep their checklist and forms.',
      confirmLabel: 'Delete',
      successMessage: 'Plan deleted',
    },
    async () => {
      await deletePlan();
      isDeletedRef.current = true;
      navigation.goBack();
    },
  );

  function openSetForm(): void {
    selectNextSet();
    navigation.navigate('RequirementSetForm');
  }

  function openFormBuilder(): void {
    selectNextTemplate();
    navigation.navigate('FormBuilder');
  }

  async function submitPlan(values: z.infer<typeof planSchema>): Promise<void> {
    await savePlan({ ...values, requirementSetId: values.requirementSetId || undefined });
    showToast('Plan saved');
    navigation.goBack();
  }

  return (
    <FormScreen
      hasOwnScrolling
      title={plan ? 'Edit plan' : 'New plan'}
      form={form}
      submitLabel="Save plan"
      isSubmitDisabled={!query.data}
      onSubmit={submitPlan}
      canDiscardRef={isDeletedRef}
      headerActions={plan && <HeaderButton icon="trash-outline" label="Delete plan" onPress={deletion.run} />}
    >
      <LoadedContent query={query}>
        {() => (
          <GroupedList
            header={
              <>
                <TextField
                  form={form}
                  name="name"
                  label="Plan name"
                  placeholder="Such as New hire or First rotation"
                  maxLength={200}
                />
                <SectionHeader title="Credentials" action={{ label: 'New set', onPress: openSetForm }} />
                <SelectField
                  form={form}
                  name="requirementSetId"
                  label="Requirement set"
                  hint="The credentials they upload and you review."
                  options={[
                    { value: '', label: 'None' },
                    ...sets.map((set) => ({
                      value: set.id,
                      label: set.name,
                      description: formatCount(set.items.length, 'item'),
                    })),
                  ]}
                />
                <SectionHeader title="Forms" action={{ label: 'New form', onPress: openFormBuilder }} />
                <FieldMessage error={fieldState.error?.message} />
              </>
            }
            groups={[{ items: templates }]}
            renderRow={(template) => (
              <TemplateRow
                template={template}
                selection={{ role: 'checkbox', isSelected: field.value.includes(template.id) }}
                onPress={() => field.onChange(toggleItem(field.value, template.id))}
              />
            )}
            footer={<StarterForms templates={templates} onOpen={selectNextTemplate} />}
            emptyState={<Banner tone="primary" icon="create" message="Forms you build will be listed here." />}
          />
        )}
      </LoadedContent>
    </FormScreen>
  );
}
