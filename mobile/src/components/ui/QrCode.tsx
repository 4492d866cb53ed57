import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

const QR_CODE_SIZE = 150;

/** Dark on white in both themes, which every scanner can read. */
export function QrCode({ value, label }: { value: string; label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={useStyles().frame}>
      <QRCode value={value} size={QR_CODE_SIZE} color={colors.onPaper} backgroundColor={colors.paper} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.paper,
  },
}));
