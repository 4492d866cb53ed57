import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Column, Row } from '@/components/layout/Stack';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';

import type { FieldProps } from './Field';

export function SwitchField<Values extends FieldValues>({ form, name, label, hint }: FieldProps<Values>): ReactNode {
  const { field } = useController({ control: form.control, name });
  return (
    <Row style={{ paddingHorizontal: 2 }}>
      <Column gap="none" isFlexible>
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="caption" color="secondaryText">
            {hint}
          </Text>
        ) : null}
      </Column>
      <Switch
        label={label}
        isOn={field.value}
        onChange={(isOn) => {
          field.onChange(isOn);
          // A switch often decides whether other fields are required.
          if (form.formState.isSubmitted) void form.trigger();
        }}
      />
    </Row>
  );
}
