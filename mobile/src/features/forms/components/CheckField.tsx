import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FieldMessage, type FieldProps } from '@/components/form/Field';
import { Column } from '@/components/layout/Stack';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

/** A statement on a card, with a check box. */
export function CheckField<Values extends FieldValues>({ form, name, label }: FieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const isChecked = field.value === true;
  const uncheckedColor = fieldState.invalid ? 'danger' : 'inputBorder';
  return (
    <Column gap="xs">
      <Touchable role="checkbox" aria-label={label} aria-checked={isChecked} onPress={() => field.onChange(!isChecked)}>
        <Card style={{ flexDirection: 'row' }}>
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            color={isChecked ? 'primary' : uncheckedColor}
            size={26}
          />
          <Text style={{ flex: 1, paddingTop: 2 }}>{label}</Text>
        </Card>
      </Touchable>
      <FieldMessage error={fieldState.error?.message} />
    </Column>
  );
}
