import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';

import { RowSection } from './RowSection';
import { ShiftRiskRow } from './ShiftRiskRow';
import { useShiftRisks } from '../hooks/useShifts';

const MAX_SHOWN_COUNT = 3;

/** The dashboard's soonest shifts at risk. It is absent when there are none. */
export function ShiftRiskSection(): ReactNode {
  const navigation = useNavigation();
  const { data: risks, error, refetch } = useShiftRisks();
  if (!risks && error)
    return (
      <Banner
        tone="warning"
        message="We couldn’t check for shifts at risk."
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  if (!risks?.length) return null;
  return (
    <RowSection
      title="Shifts at risk"
      action={{
        label: 'See all',
        accessibilityLabel: 'See all shifts at risk',
        onPress: () => navigation.navigate('ShiftRisks'),
      }}
    >
      {risks.slice(0, MAX_SHOWN_COUNT).map((risk) => (
        <ShiftRiskRow key={risk.firstShift.id} risk={risk} />
      ))}
    </RowSection>
  );
}
