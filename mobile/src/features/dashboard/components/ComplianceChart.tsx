import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import type { ComplianceState, Dashboard } from '@/api/schema.gen';
import { Row } from '@/components/layout/Stack';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COMPLIANCE_PILLS } from '@/features/roster/rosterRules';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { sumBy } from '@/utils/aggregates';

const DIAMETER = 120;
const STROKE_WIDTH = 14;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_GAP = 2;

interface Segment {
  state: ComplianceState;
  count: number;
  color: string;
}

/** A ring of the compliance states, with counts that open the filtered roster. */
export function ComplianceChart({ dashboard: { counts, memberCount } }: { dashboard: Dashboard }): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const segments: Segment[] = [
    { state: 'compliant', count: counts.compliant, color: colors.chartSuccess },
    { state: 'expiring', count: counts.expiring, color: colors.chartWarning },
    { state: 'expired', count: counts.expired, color: colors.chartDanger },
    { state: 'incomplete', count: counts.incomplete, color: colors.inputBorder },
    { state: 'not_sharing', count: counts.notSharing, color: colors.neutral },
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.ring}>
        <Ring segments={segments.filter(({ count }) => count > 0)} total={memberCount} />
        {/* Rounded down, so that 100% means everyone. */}
        <Text variant="title" allowFontScaling={false}>{`${Math.floor((100 * counts.compliant) / memberCount)}%`}</Text>
        <Text variant="caption" color="secondaryText" allowFontScaling={false}>
          compliant
        </Text>
      </View>
      <View style={styles.legend}>
        {segments.map(({ state, count, color }) => (
          <Touchable
            key={state}
            aria-label={`${count} ${COMPLIANCE_PILLS[state].label}`}
            onPress={() => navigation.navigate('Roster', { complianceState: state })}
          >
            <Row gap="sm">
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text style={styles.label}>{COMPLIANCE_PILLS[state].label}</Text>
              <Text variant="strong">{count.toLocaleString('en-US')}</Text>
            </Row>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

function Ring({ segments, total }: { segments: Segment[]; total: number }): ReactNode {
  const gap = segments.length > 1 ? SEGMENT_GAP : 0;
  const measureArc = (included: Segment[]): number => (CIRCUMFERENCE * sumBy(included, ({ count }) => count)) / total;
  return (
    <View aria-hidden style={styles.arcs}>
      <Svg width={DIAMETER} height={DIAMETER}>
        {segments.map((segment, index) => (
          <Circle
            key={segment.state}
            cx={DIAMETER / 2}
            cy={DIAMETER / 2}
            r={RADIUS}
            fill="none"
            stroke={segment.color}
            strokeWidth={STROKE_WIDTH}
            strokeDasharray={[Math.max(measureArc([segment]) - gap, 1), CIRCUMFERENCE]}
            strokeDashoffset={-measureArc(segments.slice(0, index))}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingVertical: spacing.xs,
  },
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    marginVertical: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  legend: { flexGrow: 1 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  label: { flexGrow: 1 },
});
