import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, useContext } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { SheetContext } from '@/contexts/SheetContext';
import { sizes, spacing } from '@/theme/metrics';
import { textStyles } from '@/theme/typography';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

interface TextInputProps extends NativeTextInputProps {
  ref?: (input: unknown) => void;
}

/** A themed input without a border. In a sheet, it also lifts the sheet above the keyboard. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const styles = useStyles();
  const Input = useContext(SheetContext) ? BottomSheetTextInput : NativeTextInput;
  return (
    <Input
      maxFontSizeMultiplier={2}
      placeholderTextColor={useTheme().colors.secondaryText}
      style={[styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: { ...textStyles.input, flex: 1, minWidth: 0, minHeight: sizes.input - 2, padding: 0, color: colors.text },
  multiline: { minHeight: 2 * sizes.input, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
