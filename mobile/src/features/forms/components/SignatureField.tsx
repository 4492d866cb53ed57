import type { ReactNode, RefObject } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { FieldMessage } from '@/components/form/Field';
import { Column, Row } from '@/components/layout/Stack';
import { Divider } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { SignaturePad } from './SignaturePad';
import { type FormAnswers, isSigned, type SignatureDraft } from '../answerRules';

/** The server puts the same sentence in the signing record. */
const CONSENT_SENTENCE = 'By signing, you agree to sign electronically.';

interface SignatureFieldProps {
  form: UseFormReturn<FormAnswers>;
  label: string;
  padRef?: RefObject<View | null>;
}

export function SignatureField({ form, label, padRef }: SignatureFieldProps): ReactNode {
  const styles = useStyles();
  const { field, fieldState } = useController({ control: form.control, name: 'signature' });
  const signature = field.value;
  const isDrawn = signature.method === 'drawn';

  function updateSignature(changes: Partial<SignatureDraft>): void {
    field.onChange({ ...form.getValues('signature'), ...changes });
  }

  const clearAction = {
    label: 'Clear',
    accessibilityLabel: 'Clear signature',
    onPress: () => updateSignature({ strokes: [], typedName: '' }),
  };
  const switchMethodAction = {
    label: isDrawn ? 'Type instead' : 'Draw instead',
    onPress: () => updateSignature({ method: isDrawn ? 'typed' : 'drawn' }),
  };

  return (
    <>
      <SectionHeader title={label} action={isSigned(signature) ? clearAction : switchMethodAction} />
      <Column gap="xs">
        <View style={[styles.box, fieldState.invalid && styles.invalid]}>
          {isDrawn ? (
            <SignaturePad
              ref={padRef}
              strokes={signature.strokes}
              onAddStroke={(stroke) => updateSignature({ strokes: [...form.getValues('signature.strokes'), stroke] })}
            />
          ) : (
            <Row>
              <TextInput
                aria-label="Typed signature"
                placeholder="Type your full name"
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="done"
                maxLength={100}
                value={signature.typedName}
                onChangeText={(typedName) => updateSignature({ typedName })}
                style={styles.typedName}
              />
            </Row>
          )}
          <Column gap="sm" style={styles.consent}>
            <Divider />
            <Text variant="caption" color="secondaryText">
              {CONSENT_SENTENCE}
            </Text>
          </Column>
        </View>
        <FieldMessage error={fieldState.error?.message} />
      </Column>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    padding: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  typedName: { minHeight: 96, paddingHorizontal: spacing.md, fontSize: 24 },
  consent: { paddingHorizontal: spacing.md, paddingVertical: 6 },
}));
