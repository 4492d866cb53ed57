import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ChipField } from '@/components/form/ChipField';
import { FieldRow } from '@/components/form/Field';
import { TimeField } from '@/components/form/TimeField';
import { formatTimeZone } from '@/config/timeZones';
import { toOptions } from '@/utils/collections';

import { countMidnights, type ScheduleForm } from '../scheduleForm';
import { SHIFT_KIND_LABELS } from '../shiftRules';

const END_DAY_LABELS = ['Same day', 'Next day', '2 days later', '3 days later'];
const END_DAY_OPTION_COUNT = 3;

export function HoursFields({ form, timeZone }: { form: ScheduleForm; timeZone: string }): ReactNode {
  const [kind, startTime, endTime, extraDayCount] = useWatch({
    control: form.control,
    name: ['kind', 'startTime', 'endTime', 'extraDayCount'],
  });
  const midnightCount = countMidnights({ startTime, endTime });
  const endDayOptions = END_DAY_LABELS.slice(midnightCount, midnightCount + END_DAY_OPTION_COUNT).map(
    (label, value) => ({ value, label }),
  );
  const canSpanDays = kind === 'call' || extraDayCount > 0;

  return (
    <>
      <ChipField form={form} name="kind" label="Type" options={toOptions(SHIFT_KIND_LABELS)} />
      <FieldRow>
        <TimeField form={form} name="startTime" label="Start" hint={formatTimeZone(timeZone)} />
        <TimeField
          form={form}
          name="endTime"
          label="End"
          hint={canSpanDays ? undefined : END_DAY_LABELS[midnightCount]}
        />
      </FieldRow>
      {canSpanDays && <ChipField form={form} name="extraDayCount" label="Ends" options={endDayOptions} isScrollable />}
    </>
  );
}
