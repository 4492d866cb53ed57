import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { OwnRequirements } from '@/api/schema.gen';
import { MeterCard } from '@/components/ui/MeterCard';
import { buildTargetMeters } from '@/features/targets/targetRules';
import type { Loadable } from '@/utils/loadable';

/** One bar for each organization's checklists. They need a connection, so a failure must not hide the rest of the tab. */
export function RequirementsCard({ query }: { query: Loadable<OwnRequirements[]> }): ReactNode {
  const navigation = useNavigation();
  const targets = (query.data ?? []).map(({ memberId, organizationName, checklists }) => {
    const items = checklists.flatMap((checklist) => checklist.items);
    return { key: memberId, label: organizationName, minimum: items.length, items };
  });
  const meters = buildTargetMeters(targets, ({ items }) => items.filter(({ state }) => state === 'approved').length);

  return (
    <MeterCard
      title="Requirements"
      action={{
        label: 'See all',
        accessibilityLabel: 'See all requirements',
        onPress: () => navigation.navigate('Requirements'),
      }}
      meters={meters}
      footnote={meters.length === 0 ? describeAbsence(query) : undefined}
    />
  );
}

function describeAbsence({ data, error }: Loadable<unknown>): string {
  if (data) return 'Checklists from your program appear here.';
  return error ? 'We couldn’t load these. Pull down to try again.' : 'Loading…';
}
