import type { ReactNode } from 'react';
import { z } from 'zod';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/Field';
import { FormSheet } from '@/components/form/FormSheet';
import { useZodForm } from '@/components/form/useZodForm';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useToday';
import { type CalendarDate, countDaysBetween } from '@/utils/dates';
import { getAdjacentPeriod, getMonth, getWeek, isSamePeriod, type Period } from '@/utils/periods';

const CUSTOM_LABEL = 'Custom';
const MAX_DAYS_BETWEEN = 365;

const PRESETS = [
  { label: 'Week', getPeriod: getWeek },
  {
    label: '2 weeks',
    getPeriod: (date: CalendarDate): Period => ({
      from: getAdjacentPeriod(getWeek(date), -1).from,
      to: getWeek(date).to,
    }),
  },
  { label: 'Month', getPeriod: getMonth },
];
const OPTIONS = [...PRESETS, { label: CUSTOM_LABEL }].map(({ label }) => ({ value: label, label }));

const periodSchema = z
  .object({ from: z.string(), to: z.string() })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'This is before the first day.' })
  .refine(({ from, to }) => countDaysBetween(from, to) <= MAX_DAYS_BETWEEN, {
    path: ['to'],
    message: 'Choose up to one year.',
  });

interface PeriodChipsProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodChips({ period, onChange }: PeriodChipsProps): ReactNode {
  const sheet = useDisclosure();
  const today = useToday();
  const selected = PRESETS.find(({ getPeriod }) => isSamePeriod(period, getPeriod(period.to)));

  function selectPreset(label: string): void {
    const preset = PRESETS.find((other) => other.label === label);
    if (preset) onChange(preset.getPeriod(period.to < today ? period.to : today));
    else sheet.open();
  }

  return (
    <>
      <ChipGroup
        isScrollable
        options={OPTIONS}
        selectedValues={[selected?.label ?? CUSTOM_LABEL]}
        onPress={selectPreset}
      />
      {sheet.isOpen && <CustomPeriodSheet period={period} onChange={onChange} onClose={sheet.close} />}
    </>
  );
}

function CustomPeriodSheet({ period, onChange, onClose }: PeriodChipsProps & { onClose: () => void }): ReactNode {
  const form = useZodForm(periodSchema, period);

  async function applyPeriod(values: Period): Promise<void> {
    onClose();
    onChange(values);
  }

  return (
    <FormSheet form={form} title="Pay period" submitLabel="Show timesheets" onSubmit={applyPeriod} onClose={onClose}>
      <FieldRow>
        <DateField form={form} name="from" label="First day" />
        <DateField form={form} name="to" label="Last day" />
      </FieldRow>
    </FormSheet>
  );
}
