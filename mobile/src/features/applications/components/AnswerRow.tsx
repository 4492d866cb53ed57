import type { ReactNode } from 'react';

import type { ApplicationAnswer, ApplicationField } from '@/api/schema.gen';
import { FieldMessage } from '@/components/form/Field';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

interface AnswerRowProps {
  field: ApplicationField;
  answer: ApplicationAnswer;
  error: string | undefined;
  onPress: () => void;
}

export function AnswerRow({ field, answer, error, onPress }: AnswerRowProps): ReactNode {
  return (
    <ListRow
      {...describeAnswer(field, answer)}
      title={field.label}
      tone={answer.value === '' ? 'neutral' : 'primary'}
      onPress={onPress}
    >
      <FieldMessage error={error} />
    </ListRow>
  );
}

function describeAnswer(
  { options }: ApplicationField,
  { value, sourceKey }: ApplicationAnswer,
): { icon: IconName; subtitle: string } {
  if (options.length === 1)
    return value === ''
      ? { icon: 'square-outline', subtitle: 'Not checked' }
      : { icon: 'checkbox', subtitle: 'Checked' };
  if (value === '') return { icon: 'create-outline', subtitle: 'Not answered' };
  return {
    icon: sourceKey ? 'sparkles' : 'create',
    subtitle: options.find((option) => option.value === value)?.label ?? value,
  };
}
