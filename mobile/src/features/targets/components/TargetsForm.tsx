import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { TargetSet, TargetStandard } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { ChipField } from '@/components/form/ChipField';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/Field';
import { RecordFormScreen } from '@/components/form/RecordFormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';

import { targetSetResource } from '../hooks/useTargetSets';
import { getStandard, type Standard } from '../targetRules';

const schema = z
  .object({
    standard: z.custom<TargetStandard>(),
    /** By standard and then by target key, so that switching standards loses no edit. */
    minimums: z.record(z.string(), z.record(z.string(), z.string().trim())),
    cycleStartsOn: z.string(),
    cycleEndsOn: z.string(),
  })
  .superRefine(({ standard, minimums, cycleStartsOn, cycleEndsOn }, context) => {
    const addError = (path: string[], message: string): void => context.addIssue({ code: 'custom', path, message });
    for (const [key, minimum] of Object.entries(minimums[standard] ?? {})) {
      if (!/^\d{1,4}$/.test(minimum)) addError(['minimums', standard, key], 'Enter a whole number.');
    }
    if (cycleStartsOn === '' && cycleEndsOn !== '') addError(['cycleStartsOn'], 'Enter the start date too.');
    if (cycleEndsOn < cycleStartsOn) {
      addError(['cycleEndsOn'], cycleEndsOn === '' ? 'Enter the end date too.' : 'Enter a date after the start.');
    }
  });

interface TargetsFormProps {
  title: string;
  advice: string;
  /** The label of the choice among `standards`. */
  standardLabel: string;
  standards: Standard[];
  /** The current standard, with the user's minimums. */
  standard: Standard;
  targetSet: TargetSet | undefined;
  hasCycle?: boolean;
}

export function TargetsForm({
  title,
  advice,
  standardLabel,
  standards,
  standard,
  targetSet,
  hasCycle,
}: TargetsFormProps): ReactNode {
  const form = useZodForm(schema, {
    standard: standard.value,
    minimums: Object.fromEntries([...standards, standard].map((option) => [option.value, toMinimumTexts(option)])),
    cycleStartsOn: targetSet?.cycleStartsOn ?? '',
    cycleEndsOn: targetSet?.cycleEndsOn ?? '',
  });
  const selectedValue = useWatch({ control: form.control, name: 'standard' });
  const { targets } = getStandard(standards, selectedValue);
  const fieldNames = targets.map(({ key }) => `minimums.${selectedValue}.${key}` as const);

  function restoreDefaults(): void {
    for (const { key, minimum } of targets) {
      form.setValue(`minimums.${selectedValue}.${key}`, String(minimum), { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <RecordFormScreen
      noun="Targets"
      title={title}
      resource={targetSetResource}
      record={targetSet}
      form={form}
      toRecordValues={(values) => ({
        standard: values.standard,
        minimums: targets.map(({ key }) => ({ key, minimum: Number(values.minimums[values.standard]?.[key]) })),
        cycleStartsOn: values.cycleStartsOn || undefined,
        cycleEndsOn: values.cycleEndsOn || undefined,
      })}
    >
      <Banner tone="primary" icon="information-circle" message={`${advice} Enter 0 to hide a target.`} />
      <ChipField form={form} name="standard" label={standardLabel} options={standards} />
      <SectionHeader title="Minimums" action={{ label: 'Use defaults', onPress: restoreDefaults }} />
      <FieldRow key={selectedValue}>
        {targets.map(({ key, label }, index) => (
          <TextField
            key={key}
            form={form}
            name={`minimums.${selectedValue}.${key}`}
            kind="integer"
            label={label}
            maxLength={4}
            nextField={fieldNames[index + 1]}
          />
        ))}
      </FieldRow>
      {hasCycle && (
        <>
          <SectionHeader title="Current cycle" />
          <FieldRow>
            <DateField form={form} name="cycleStartsOn" label="Starts" isOptional />
            <DateField form={form} name="cycleEndsOn" label="Ends" isOptional />
          </FieldRow>
          <Text variant="caption" color="secondaryText">
            Leave both empty to follow the expiry date of the board certification in your Wallet.
          </Text>
        </>
      )}
    </RecordFormScreen>
  );
}

function toMinimumTexts({ targets }: Standard): Record<string, string> {
  return Object.fromEntries(targets.map(({ key, minimum }) => [key, String(minimum)]));
}
