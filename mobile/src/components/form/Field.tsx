import { Children, type ReactNode } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Column, Row } from '@/components/layout/Stack';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

const MIN_COLUMN_WIDTH = 140;

export interface FieldText {
  label: string;
  hint?: string;
  /** Questions the value without blocking the form. */
  warning?: string;
}

/** The props of every control that is bound to a form. */
export interface FieldProps<Values extends FieldValues> extends FieldText {
  form: UseFormReturn<Values>;
  name: Path<Values>;
}

/** A label above a control, and its error, warning or hint below it. */
export function Field({
  label,
  hint,
  warning,
  error,
  children,
}: FieldText & { error?: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label" style={useStyles().label}>
        {label}
      </Text>
      {children}
      <FieldMessage error={error} warning={warning} hint={hint} />
    </Column>
  );
}

export function FieldMessage({ error, warning, hint }: { error?: string; warning?: string; hint?: string }): ReactNode {
  const styles = useStyles();
  if (!error && !warning) {
    return hint ? (
      <Text variant="caption" color="secondaryText" style={styles.label}>
        {hint}
      </Text>
    ) : null;
  }
  const tone = error ? 'danger' : 'warning';
  return (
    <Row role="alert" gap="xs" style={styles.message}>
      <Icon name="alert-circle" color={tone} size={16} />
      <Text variant="caption" color={tone}>
        {error ?? warning}
      </Text>
    </Row>
  );
}

/** Fields side by side, which stack when the text is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={useStyles().fieldRow}>
      {Children.map(
        children,
        (child) => child && <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{child}</View>,
      )}
    </View>
  );
}

/** Returns the bordered box of an input. */
export function useInputBoxStyle(state: { isInvalid: boolean; isFocused?: boolean }): ViewStyle[] {
  const styles = useStyles();
  return [styles.box, state.isFocused ? styles.focused : {}, state.isInvalid ? styles.invalid : {}];
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  label: { padding: 2 },
  message: { alignItems: 'flex-start', padding: 2 },
  fieldRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: sizes.cardPadding,
    paddingRight: 10,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${tints.primary}` },
  invalid: { borderColor: colors.danger },
}));
