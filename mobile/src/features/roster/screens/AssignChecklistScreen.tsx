import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { LoadedContent } from '@/components/feedback/LoadedContent';
import { useToast } from '@/components/feedback/ToastProvider';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { useZodForm } from '@/components/form/useZodForm';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import type { ScreenProps } from '@/config/routes';
import { MemberSelectionForm } from '@/features/organization/components/MemberSelectionForm';
import { type SourceOption, useRequirementSources } from '@/features/organization/hooks/useRequirementSources';

import { NoRequirementSets } from '../components/NoRequirementSets';
import { useChecklistOperations } from '../hooks/useMemberOperations';

const TITLE = 'Assign a checklist';

const schema = z.object({
  sourceId: z.string().min(1, 'Choose a facility or a requirement set.'),
  dueOn: z.string(),
  memberIds: z.array(z.string()).min(1, 'Choose at least one person.'),
});

interface ChecklistFormProps {
  sources: SourceOption[];
  memberId?: string;
  sourceId?: string;
}

export function AssignChecklistScreen({ route }: ScreenProps<'AssignChecklist'>): ReactNode {
  const header = <Header isModal title={TITLE} />;
  return (
    <LoadedContent query={useRequirementSources()} fallbackHeader={header}>
      {(sources) =>
        sources.length > 0 ? (
          <ChecklistForm sources={sources} {...route.params} />
        ) : (
          <Screen header={header}>
            <ScrollBody>
              <NoRequirementSets />
            </ScrollBody>
          </Screen>
        )
      }
    </LoadedContent>
  );
}

function ChecklistForm({ sources, memberId, sourceId: preselectedId }: ChecklistFormProps): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const { assignChecklist } = useChecklistOperations();
  const form = useZodForm(schema, { sourceId: preselectedId ?? '', dueOn: '', memberIds: memberId ? [memberId] : [] });

  async function submitChecklist({ sourceId, dueOn, memberIds }: z.infer<typeof schema>): Promise<void> {
    await assignChecklist({
      ...sources.find(({ value }) => value === sourceId)?.source,
      memberIds,
      dueOn: dueOn || undefined,
    });
    showToast('Checklist assigned');
    navigation.goBack();
  }

  const fields = (
    <>
      <SelectField
        form={form}
        name="sourceId"
        label="Checklist"
        hint="A facility’s checklist asks for licenses from its state."
        options={sources}
      />
      <DateField form={form} name="dueOn" label="Due date (optional)" isOptional />
    </>
  );

  const screenProps = { title: TITLE, form, submitLabel: 'Assign', onSubmit: submitChecklist };
  if (memberId) return <FormScreen {...screenProps}>{fields}</FormScreen>;
  return (
    <MemberSelectionForm includesInvited name="memberIds" {...screenProps}>
      {fields}
    </MemberSelectionForm>
  );
}
