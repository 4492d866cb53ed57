import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { EligibilityCount, Facility } from '@/api/schema.gen';
import { Row } from '@/components/layout/Stack';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { STATE_NAMES } from '@/config/states';
import { formatTimeZone } from '@/config/timeZones';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { spacing } from '@/theme/metrics';
import { joinDetails } from '@/utils/text';

interface FacilityRowProps {
  facility: Facility;
  setName: string | undefined;
  /** Undefined while it loads, and in an organization without members. */
  eligibility: EligibilityCount | undefined;
}

export function FacilityRow({ facility, setName = 'No requirements', eligibility }: FacilityRowProps): ReactNode {
  const navigation = useNavigation();
  const hasOwnTimeZone = facility.timeZone !== useOrganization().timeZone;
  const location = joinDetails(STATE_NAMES[facility.state], hasOwnTimeZone && formatTimeZone(facility.timeZone));
  return (
    <>
      <ListRow
        icon="business"
        title={facility.name}
        subtitle={`${location}\n${setName}`}
        onPress={() => navigation.navigate('FacilityForm', { facility })}
      />
      {eligibility && <EligibilityMeter facilityName={facility.name} {...eligibility} />}
    </>
  );
}

function EligibilityMeter(props: EligibilityCount & { facilityName: string }): ReactNode {
  const { facilityId, facilityName, eligibleCount, memberCount } = props;
  const navigation = useNavigation();
  const summary = `${eligibleCount.toLocaleString('en-US')} of ${memberCount.toLocaleString('en-US')} ready today`;
  return (
    <Touchable
      aria-label={`${summary} at ${facilityName}. See who`}
      style={styles.meter}
      onPress={() => navigation.navigate('Roster', { facilityId })}
    >
      <Row canWrap style={styles.labels}>
        <Text variant="label">{summary}</Text>
        <Text variant="label" color="primary">
          See who
        </Text>
      </Row>
      <ProgressBar label={`Ready at ${facilityName}`} fraction={eligibleCount / memberCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm, paddingBottom: spacing.lg },
  labels: { justifyContent: 'space-between' },
});
