import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The next step. */
  action?: ButtonProps;
}

export function EmptyState({ icon, tone = 'primary', title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.outerCircle}>
        <View style={[styles.innerCircle, { backgroundColor: useTheme().tints[tone] }]}>
          <Icon name={icon} color={tone} size={42} />
        </View>
      </View>
      <Text role="heading" variant="subtitle" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} />}
    </Card>
  );
}

export function NoResults({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <EmptyState
      icon="search"
      title="No matches"
      message="Change or clear your search or filters."
      action={{ label: 'Show everything', variant: 'secondary', onPress: onClear }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: spacing.xl, gap: spacing.sm },
  outerCircle: {
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
  innerCircle: { width: 88, height: 88, borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
  message: { alignSelf: 'center', maxWidth: 290, marginBottom: spacing.md },
}));
