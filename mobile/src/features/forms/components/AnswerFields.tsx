import type { ReactNode, RefObject } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import type { FormDefinition, FormField } from '@/api/schema.gen';
import { DateField } from '@/components/form/DateField';
import { FieldMessage } from '@/components/form/Field';
import { Text } from '@/components/ui/Text';

import { CheckField } from './CheckField';
import { SignatureField } from './SignatureField';
import { TextAnswerField } from './TextAnswerField';
import type { FormAnswers } from '../answerRules';

/** The server puts the same sentence in the record of a submission without a signature. */
const UNSIGNED_CONSENT_SENTENCE = 'By submitting, you confirm that these answers are yours.';

interface AnswerFieldsProps {
  definition: FormDefinition;
  form: UseFormReturn<FormAnswers>;
  padRef?: RefObject<View | null>;
}

/** A form as its member sees it, for filling in and for an admin's preview. */
export function AnswerFields({ definition: { introduction, fields }, form, padRef }: AnswerFieldsProps): ReactNode {
  const requiresSignature = fields.some(({ type, required }) => type === 'signature' && required);

  function renderField(field: FormField, index: number): ReactNode {
    const { key, type, required } = field;
    const label = required ? field.label : `${field.label} (optional)`;
    const fieldProps = { form, label, name: `values.${key}` } as const;
    switch (type) {
      case 'signature':
        return <SignatureField key={key} form={form} label={label} padRef={padRef} />;
      case 'check':
        return <CheckField key={key} {...fieldProps} />;
      case 'date':
        return <DateField key={key} {...fieldProps} isOptional={!required} />;
      case 'text':
        return <TextAnswerField key={key} form={form} label={label} field={field} nextField={fields[index + 1]} />;
    }
  }

  return (
    <>
      {introduction ? (
        <Text color="secondaryText" style={{ paddingHorizontal: 2 }}>
          {introduction}
        </Text>
      ) : null}
      {fields.map(renderField)}
      {!requiresSignature && <FieldMessage hint={UNSIGNED_CONSENT_SENTENCE} />}
    </>
  );
}
