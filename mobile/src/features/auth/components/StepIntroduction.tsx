import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/layout/Stack';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export interface StepIntroductionProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The illustrated heading of a step that asks for one value. */
export function StepIntroduction({ icon, title, message }: StepIntroductionProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.introduction}>
      <View style={styles.outerCircle}>
        <View style={styles.innerCircle}>
          <Icon name={icon} color="primary" size={30} />
        </View>
      </View>
      <Text role="heading" variant="figure" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, tints }) => ({
  introduction: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  outerCircle: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  innerCircle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: tints.primary,
  },
}));
