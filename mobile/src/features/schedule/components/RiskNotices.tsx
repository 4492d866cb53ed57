import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { FacilityAssignment, Shift } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { Text } from '@/components/ui/Text';
import { useOpenPath } from '@/hooks/useOpenPath';

import { isAtRisk, summarizeRiskReasons } from '../shiftRules';

/** The last line of a row that is at risk. */
export function RiskReasons({ reasons }: { reasons: string[] }): ReactNode {
  if (reasons.length === 0) return null;
  return (
    <Text variant="caption" color="danger" numberOfLines={3}>
      {`Not ready: ${summarizeRiskReasons(reasons)}`}
    </Text>
  );
}

/** Tells members what they lack, and opens their requirements. */
export function OwnRiskBanner({ title, reasons }: { title: string; reasons: string[] }): ReactNode {
  const openPath = useOpenPath();
  if (reasons.length === 0) return null;
  return (
    <Banner
      tone="danger"
      title={title}
      message={`Needs ${summarizeRiskReasons(reasons)}.`}
      action={{ label: 'Fix', accessibilityLabel: 'Fix requirements', onPress: () => openPath('/requirements') }}
    />
  );
}

/** Tells an admin what a member lacks, and opens that member. */
export function MemberRiskBanner({ record }: { record: Shift | FacilityAssignment }): ReactNode {
  const navigation = useNavigation();
  if (!isAtRisk(record)) return null;
  return (
    <Banner
      tone="danger"
      title="Not ready:"
      message={record.riskReasons.join(', ')}
      action={{
        label: 'Review',
        accessibilityLabel: `Review ${record.memberName}`,
        onPress: () => navigation.navigate('MemberDetail', { memberId: record.memberId }),
      }}
    />
  );
}

export function OverrideBanner({ reason }: { reason: string | undefined }): ReactNode {
  if (!reason) return null;
  return <Banner tone="neutral" icon="shield-half" title="Scheduled with an override:" message={reason} />;
}
