import type { ReactNode } from 'react';

import type { FacilityEligibility } from '@/api/schema.gen';
import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import { formatDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import { describeGaps } from '../rosterRules';

interface EligibilityRowProps {
  eligibility: FacilityEligibility;
  onPressGaps: () => void;
}

export function EligibilityRow({ eligibility, onPressGaps }: EligibilityRowProps): ReactNode {
  const { facilityName, isEligible, eligibleUntil, gapTitles } = eligibility;
  return isEligible ? (
    <ListRow
      icon="business"
      title={facilityName}
      subtitle={eligibleUntil ? `Through ${formatDate(eligibleUntil)}` : 'No end date'}
      trailing={<StatusPill label="Ready" icon="checkmark-circle" tone="success" />}
    />
  ) : (
    <ListRow
      icon="business"
      title={facilityName}
      subtitle={describeGaps(gapTitles)}
      trailing={<StatusPill label={formatCount(gapTitles.length, 'gap')} icon="alert-circle" tone="danger" />}
      onPress={onPressGaps}
    />
  );
}
