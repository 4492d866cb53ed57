import type { ReactNode } from 'react';

import type { TimePunch } from '@/api/schema.gen';
import { DateTile } from '@/components/ui/DateTile';
import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { formatDuration } from '@/utils/localTime';
import { joinDetails } from '@/utils/text';

import { describePunchTimes, getPunchPill } from '../punchRules';

export function PunchRow({ punch, onPress }: { punch: TimePunch; onPress: () => void }): ReactNode {
  return (
    <ListRow
      leading={<DateTile date={punch.date} />}
      title={joinDetails(punch.outAt ? formatDuration(punch.minuteCount) : 'Open', punch.kind === 'call' && 'Call')}
      subtitle={describePunchTimes(punch)}
      trailing={<StatusPill {...getPunchPill(punch)} />}
      onPress={onPress}
    >
      <Text variant="caption" color="secondaryText" numberOfLines={1}>
        {joinDetails(punch.correctionReason && 'Corrected', punch.locationName)}
      </Text>
    </ListRow>
  );
}
