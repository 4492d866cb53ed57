import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { FormDefinition } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { useZodForm } from '@/components/form/useZodForm';
import { useBodyProps } from '@/components/layout/useBodyProps';
import { useCurrentUser } from '@/contexts/UserContext';
import { spacing } from '@/theme/metrics';

import { AnswerFields } from './AnswerFields';
import { buildAnswerSchema, buildInitialAnswers } from '../answerRules';

/** A working copy of the form whose answers go nowhere. Give it a new key when `definition` changes. */
export function FormPreview({ definition }: { definition: FormDefinition }): ReactNode {
  const { contentStyle } = useBodyProps({});
  const form = useZodForm(
    buildAnswerSchema(definition.fields),
    buildInitialAnswers(definition.fields, useCurrentUser()),
  );
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    >
      <Banner
        tone="primary"
        icon="eye"
        title="Preview."
        message="This is what members see. Nothing you enter is saved."
      />
      <AnswerFields definition={definition} form={form} />
    </KeyboardAwareScrollView>
  );
}
