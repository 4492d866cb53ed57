import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OnboardingStage } from '@/api/schema.gen';
import { Column, Row } from '@/components/layout/Stack';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { STAGE_PILLS } from '../onboardingRules';

const STAGES = Object.keys(STAGE_PILLS) as OnboardingStage[];
const MARKER_SIZE = 32;

/** The four stages from left to right, filled up to the current one. */
export function StageTimeline({ stage }: { stage: OnboardingStage }): ReactNode {
  const styles = useStyles();
  const currentIndex = STAGES.indexOf(stage);
  return (
    <View accessible role="img" aria-label={`Stage: ${STAGE_PILLS[stage].label}`} style={styles.timeline}>
      {Object.values(STAGE_PILLS).map(({ label, icon }, index) => (
        <Column key={label} gap="xs" isFlexible>
          <Row gap="xs">
            <View style={[styles.connector, index <= currentIndex && styles.reached, index === 0 && styles.hidden]} />
            <View
              style={[styles.marker, index <= currentIndex && styles.reached, index === currentIndex && styles.current]}
            >
              <Icon
                name={index < currentIndex ? 'checkmark' : icon}
                color={index <= currentIndex ? 'onBrand' : 'neutral'}
                size={16}
              />
            </View>
            <View
              style={[
                styles.connector,
                index < currentIndex && styles.reached,
                index === STAGES.length - 1 && styles.hidden,
              ]}
            />
          </Row>
          <Text
            variant="chip"
            color={index === currentIndex ? 'primary' : 'secondaryText'}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Text>
        </Column>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  timeline: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tints.neutral,
  },
  connector: { flex: 1, height: 2, backgroundColor: tints.neutral },
  reached: { backgroundColor: colors.brand },
  current: { boxShadow: `0 0 0 4px ${tints.primary}` },
  hidden: { opacity: 0 },
}));
