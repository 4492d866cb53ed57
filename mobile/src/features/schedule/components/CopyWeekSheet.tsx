import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { Facility, WeekCopyResult } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { useToast } from '@/components/feedback/ToastProvider';
import { ChipField } from '@/components/form/ChipField';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { addCalendarDays, DAYS_PER_WEEK, formatPeriod, getWeek, type Period } from '@/utils/periods';
import { formatCount, joinDetails } from '@/utils/text';

import { useCopyWeek } from '../hooks/useShifts';

const DAY_OFFSETS = [1, 2, 3, 4].map((weekCount) => weekCount * DAYS_PER_WEEK);

const copySchema = z.object({ dayOffset: z.number(), overrideReason: z.string().trim() });

interface CopyWeekSheetProps {
  week: Period;
  /** Limits the copy to one facility. */
  facility: Facility | undefined;
  /** Receives the number of days from the source week to the target week. */
  onCopied: (dayOffset: number) => void;
  onClose: () => void;
}

/** Copies a week. When shifts are left out, it names them and offers an override for the ineligible ones. */
export function CopyWeekSheet({ week, facility, onCopied, onClose }: CopyWeekSheetProps): ReactNode {
  const copyWeek = useCopyWeek();
  const showToast = useToast();
  const today = useToday();
  const form = useZodForm(copySchema, { dayOffset: DAYS_PER_WEEK, overrideReason: '' });
  const [result, setResult] = useState<WeekCopyResult>();
  const hasOverride = useWatch({ control: form.control, name: 'overrideReason' }).trim() !== '';
  const followUpLabel = hasOverride ? 'Override and copy' : 'Done';

  async function submitCopy({ dayOffset, overrideReason }: z.infer<typeof copySchema>): Promise<void> {
    if (!result || overrideReason) {
      const targetStart = addCalendarDays(week.from, dayOffset);
      const copied = await copyWeek({ sourceStart: week.from, targetStart, facilityId: facility?.id, overrideReason });
      if (!result && copied.conflictCount > 0) {
        form.reset({ dayOffset, overrideReason });
        return setResult(copied);
      }
      showToast(describeCopy(copied));
    }
    onClose();
    onCopied(dayOffset);
  }

  return (
    <FormSheet
      form={form}
      title="Copy week"
      subtitle={joinDetails(formatPeriod(week, today), facility?.name ?? 'All shifts')}
      submitLabel={result ? followUpLabel : 'Copy shifts'}
      onSubmit={submitCopy}
      onClose={onClose}
    >
      {result ? (
        <>
          <Text variant="strong">{`${describeCopy(result)}. ${result.conflictCount} left out:`}</Text>
          {result.conflicts.map(({ code, detail }, index) => (
            <Banner key={index} tone={code === 'not_eligible' ? 'danger' : 'warning'} message={detail} />
          ))}
          {result.conflictCount > result.conflicts.length && (
            <Text color="secondaryText">{`And ${result.conflictCount - result.conflicts.length} more.`}</Text>
          )}
          {result.ineligibleCount > 0 && (
            <TextField
              form={form}
              name="overrideReason"
              kind="paragraph"
              label="Reason to schedule anyway"
              hint="Add a reason to copy the shifts of people who aren’t ready. It goes in the activity log."
              maxLength={500}
            />
          )}
        </>
      ) : (
        <ChipField
          form={form}
          name="dayOffset"
          label="Copy to"
          hint="Each shift is checked for overlaps and credentials. Each person gets one notification."
          options={DAY_OFFSETS.map((value) => ({
            value,
            label: formatPeriod(getWeek(addCalendarDays(week.from, value)), today),
          }))}
        />
      )}
    </FormSheet>
  );
}

function describeCopy({ createdCount, existingCount }: WeekCopyResult): string {
  const copied = `${formatCount(createdCount, 'shift')} copied`;
  return existingCount > 0 ? `${copied}, ${existingCount} already there` : copied;
}
