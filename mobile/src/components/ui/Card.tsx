import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

/** A padded surface whose children are spaced apart. */
export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padded, style]} {...props} />;
}

/** A surface with a divider between its rows. `isInset` is for use on a sheet or another surface. */
export function RowGroup({ children, isInset }: { children: ReactNode; isInset?: boolean }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={[isInset ? styles.inset : styles.surface, styles.rows]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  surface: { borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  inset: { borderRadius: radii.card, backgroundColor: colors.background },
  padded: { padding: spacing.lg, gap: spacing.md },
  rows: { paddingHorizontal: sizes.cardPadding },
  divider: { height: 1, backgroundColor: colors.divider },
}));
