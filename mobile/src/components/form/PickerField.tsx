import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { Field, type FieldText, useInputBoxStyle } from './Field';

interface PickerFieldProps extends FieldText {
  displayValue: string | undefined;
  placeholder?: string;
  icon: IconName;
  error?: string;
  onPress: () => void;
}

/** A field that looks like an input and opens a picker. */
export function PickerField({
  displayValue,
  placeholder = 'Choose',
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${displayValue || 'not set'}`}
        onPress={onPress}
        style={useInputBoxStyle({ isInvalid: fieldProps.error !== undefined })}
      >
        <Text variant="input" color={displayValue ? 'text' : 'secondaryText'} numberOfLines={1} style={{ flex: 1 }}>
          {displayValue || placeholder}
        </Text>
        <Icon name={icon} color="secondaryText" size={18} />
      </Touchable>
    </Field>
  );
}
