import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { Banner } from '@/components/feedback/Banner';
import { FieldRow } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import type { TextButtonProps } from '@/components/ui/TextButton';
import { formatCents } from '@/utils/numbers';

import { type ExpenseFormValues, parseMileage, suggestRateInCents } from '../expenseForm';

interface MileageFieldsProps {
  form: UseFormReturn<ExpenseFormValues>;
  /** The rate of the user's latest trip. It is offered, never filled in, because rates change. */
  lastRate: number | undefined;
}

export function MileageFields({ form, lastRate }: MileageFieldsProps): ReactNode {
  const [milesText, rateText] = useWatch({ control: form.control, name: ['miles', 'ratePerMileCents'] });
  const { amountCents } = parseMileage(milesText, rateText);
  const suggestedRate = suggestRateInCents(rateText);

  function buildRateAction(rate: number): TextButtonProps {
    return {
      label: `Use ${rate}¢`,
      onPress: () => form.setValue('ratePerMileCents', String(rate), { shouldDirty: true, shouldValidate: true }),
    };
  }

  return (
    <>
      <FieldRow>
        <TextField form={form} name="miles" kind="decimal" label="Miles" maxLength={9} nextField="ratePerMileCents" />
        <TextField
          form={form}
          name="ratePerMileCents"
          kind="decimal"
          label="Cents per mile"
          maxLength={7}
          nextField="destination"
        />
      </FieldRow>
      {rateText === '' && lastRate !== undefined && (
        <Banner tone="primary" icon="time" message="Same rate as last time?" action={buildRateAction(lastRate)} />
      )}
      {suggestedRate !== undefined && (
        <Banner tone="warning" message="That rate looks like dollars." action={buildRateAction(suggestedRate)} />
      )}
      {amountCents > 0 && suggestedRate === undefined && (
        <RowGroup>
          <DetailRow label="Amount" value={formatCents(amountCents)} />
        </RowGroup>
      )}
      <TextField
        form={form}
        name="destination"
        kind="name"
        label="Destination"
        placeholder="A facility or an address"
        maxLength={200}
        nextField="purpose"
      />
    </>
  );
}
