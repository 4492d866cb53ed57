import type { ReactNode } from 'react';

import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Card } from '@/components/ui/Card';
import { ChipGroup, type ChipGroupProps } from '@/components/ui/ChipGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/UserContext';
import { useUpdateProfile } from '@/features/account/hooks/useProfile';
import { useAction } from '@/hooks/useAction';
import { toggleItem } from '@/utils/collections';
import { combineLoadables } from '@/utils/loadable';
import { formatCount } from '@/utils/text';

import { ChannelSettings } from '../components/ChannelSettings';
import { useChannelPreference, useThresholdPreference } from '../hooks/useReminderPreferences';

const EXTRA_THRESHOLDS = [1, 3, 14, 45, 120, 180];
const LEAD_TIMES = [14, 30, 45, 60, 90, 120];

export function ReminderSettingsScreen(): ReactNode {
  const channelPreference = useChannelPreference();
  const thresholdPreference = useThresholdPreference();
  const { leadTimeDays } = useCurrentUser();
  const profileUpdate = useAction(useUpdateProfile());

  return (
    <Screen header={<Header title="Reminders" />}>
      <LoadedContent query={combineLoadables(channelPreference, thresholdPreference)}>
        {([channels, { extraDaysBefore }]) => (
          <ScrollBody>
            <ChannelSettings channels={channels} onChange={channelPreference.save} />
            <DayCountSection
              title="Extra reminders"
              description="You always get a reminder 90, 60, 30 and 7 days before a credential expires, and on the day."
              role="checkbox"
              dayCounts={EXTRA_THRESHOLDS}
              selectedValues={extraDaysBefore}
              onPress={(dayCount) =>
                thresholdPreference.save({ extraDaysBefore: toggleItem(extraDaysBefore, dayCount) })
              }
            />
            <DayCountSection
              title="Mark as expiring"
              description="How long before its expiry a credential moves to the top of your wallet."
              dayCounts={LEAD_TIMES}
              selectedValues={[leadTimeDays]}
              onPress={(dayCount) => profileUpdate.run({ leadTimeDays: dayCount })}
            />
          </ScrollBody>
        )}
      </LoadedContent>
    </Screen>
  );
}

interface DayCountSectionProps extends Omit<ChipGroupProps<number>, 'options'> {
  title: string;
  description: string;
  /** Offered besides the selected values. */
  dayCounts: number[];
}

function DayCountSection({ title, description, dayCounts, ...chips }: DayCountSectionProps): ReactNode {
  const options = [...new Set([...dayCounts, ...chips.selectedValues])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatCount(value, 'day') }));
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        <Text variant="caption" color="secondaryText">
          {description}
        </Text>
        <ChipGroup options={options} {...chips} />
      </Card>
    </>
  );
}
