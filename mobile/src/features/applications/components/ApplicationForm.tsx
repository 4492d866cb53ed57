import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { HttpError } from '@/api/errors';
import type { Application, ApplicationAnswers } from '@/api/schema.gen';
import { HeaderMenu } from '@/components/feedback/ActionSheet';
import { useToast } from '@/components/feedback/ToastProvider';
import { FormScreen } from '@/components/form/FormScreen';
import { GroupedList } from '@/components/layout/GroupedList';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { groupBy } from '@/utils/aggregates';

import { AnswerProgress } from './AnswerProgress';
import { AnswerRow } from './AnswerRow';
import { AnswerSheet } from './AnswerSheet';
import { useApplicationOperations } from '../hooks/useApplications';

interface ApplicationFormProps {
  documentId: string;
  application: Application;
  onFilled: (filledDocumentId: string) => void;
}

export function ApplicationForm({ documentId, application, onFilled }: ApplicationFormProps): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const { saveAnswers, fillApplication, deleteAnswers } = useApplicationOperations(documentId);
  const form = useForm<ApplicationAnswers>({ defaultValues: { answers: application.answers } });
  const answers = useWatch({ control: form.control, name: 'answers' });
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const [fieldErrors, setFieldErrors] = useState<Partial<Record<string, string>>>({});
  const rows = application.fields.map((field, index) => ({
    id: index,
    field,
    answer: answers[index] ?? { value: '' },
  }));
  const editedRow = rows.find(({ id }) => id === editedIndex);

  const saving = useAction(async () => {
    const values = form.getValues();
    await saveAnswers(values);
    form.reset(values, { keepValues: true });
    showToast('Answers saved');
  });
  const deletion = useConfirmedAction(
    {
      title: 'Forget your answers?',
      message: 'Your saved answers for this form are deleted. Filled copies stay in Documents.',
      confirmLabel: 'Forget',
      successMessage: 'Answers forgotten',
    },
    () => deleteAnswers().then(() => navigation.goBack()),
  );

  async function createFilledCopy(values: ApplicationAnswers): Promise<void> {
    try {
      onFilled((await fillApplication(values)).id);
      showToast('Saved to Documents');
    } catch (error) {
      setFieldErrors(error instanceof HttpError ? error.fieldErrors : {});
      throw error;
    }
  }

  return (
    <FormScreen
      hasOwnScrolling
      title={application.name}
      form={form}
      submitLabel="Create filled PDF"
      onSubmit={createFilledCopy}
      secondaryAction={
        <Button isFlexible label="Save" variant="secondary" isLoading={saving.isRunning} onPress={saving.run} />
      }
      headerActions={
        application.isRemembered && (
          <HeaderMenu
            title={application.name}
            actions={[{ icon: 'trash', tone: 'danger', title: 'Forget my answers', onPress: deletion.run }]}
          />
        )
      }
    >
      <GroupedList
        header={<AnswerProgress answers={answers} isRemembered={application.isRemembered} />}
        groups={groupBy(rows, ({ field }) => `Page ${field.position.pageNumber}`).map(([title, items]) => ({
          header: { title },
          items,
        }))}
        renderRow={({ id, field, answer }) => (
          <AnswerRow
            field={field}
            answer={answer}
            error={fieldErrors[`answers.${id}`]}
            onPress={() => setEditedIndex(id)}
          />
        )}
        emptyState={null}
      />
      {editedRow && (
        <AnswerSheet
          documentId={documentId}
          application={application}
          fieldIndex={editedRow.id}
          field={editedRow.field}
          answer={editedRow.answer}
          onChange={(answer) => {
            form.setValue(`answers.${editedRow.id}`, answer, { shouldDirty: true });
            setFieldErrors({ ...fieldErrors, [`answers.${editedRow.id}`]: undefined });
          }}
          onMove={setEditedIndex}
        />
      )}
    </FormScreen>
  );
}
