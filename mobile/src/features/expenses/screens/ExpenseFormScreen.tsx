import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { ExpenseEntry } from '@/api/schema.gen';
import { ChipField } from '@/components/form/ChipField';
import { DateField } from '@/components/form/DateField';
import { RecordFormScreen } from '@/components/form/RecordFormScreen';
import { RecordLoader } from '@/components/form/RecordLoader';
import { SelectField } from '@/components/form/SelectField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import type { ScreenProps } from '@/config/routes';
import { AttachmentsField } from '@/features/documents/components/AttachmentsField';
import { useUploads } from '@/features/documents/hooks/useUploads';
import { useToday } from '@/hooks/useToday';
import { toOptions } from '@/utils/collections';
import { buildPastDateSchema } from '@/utils/dateSchemas';

import { MileageFields } from '../components/MileageFields';
import { expenseSchema, toExpenseFormValues, toExpenseValues } from '../expenseForm';
import { KIND_LABELS } from '../expenseRules';
import { expenseResource, useExpenses } from '../hooks/useExpenses';
import { MILEAGE_CATEGORY, TAX_CATEGORY_OPTIONS } from '../taxCategories';

export function ExpenseFormScreen({ route }: ScreenProps<'ExpenseForm'>): ReactNode {
  const query = useExpenses();
  const lastRate = query.data?.find(({ kind }) => kind === 'mileage')?.ratePerMileCents;
  return (
    <RecordLoader title="Edit expense" query={query} recordId={route.params?.entryId}>
      {(record) => <ExpenseForm record={record} lastRate={lastRate} />}
    </RecordLoader>
  );
}

function ExpenseForm({ record, lastRate }: { record?: ExpenseEntry; lastRate?: number }): ReactNode {
  const today = useToday();
  const uploader = useUploads();
  const form = useZodForm(
    expenseSchema.safeExtend({ date: buildPastDateSchema(today) }),
    toExpenseFormValues(record ?? {}, today),
  );
  const [kind, isReimbursable] = useWatch({ control: form.control, name: ['kind', 'reimbursable'] });
  const isMileage = kind === 'mileage';

  return (
    <RecordFormScreen
      noun={isMileage ? 'Trip' : 'Expense'}
      resource={expenseResource}
      record={record}
      form={form}
      toRecordValues={async (values) => {
        await uploader.waitForUploads();
        return toExpenseValues(values);
      }}
      deletionMessage="It will be removed from your totals and your tax summary. Its receipt stays in Documents."
    >
      <ChipField form={form} name="kind" label="Type" options={toOptions(KIND_LABELS)} />
      {isMileage ? (
        <MileageFields form={form} lastRate={lastRate} />
      ) : (
        <TextField
          form={form}
          name="amount"
          kind="decimal"
          label="Amount"
          placeholder="$0.00"
          maxLength={14}
          nextField="purpose"
        />
      )}
      <TextField
        form={form}
        name="purpose"
        label="Purpose"
        placeholder={isMileage ? 'Such as a call shift' : 'Such as a license renewal'}
        maxLength={200}
        hint={isMileage ? 'A mileage log for taxes needs a destination and a purpose.' : undefined}
      />
      <DateField form={form} name="date" label="Date" />
      <SelectField
        form={form}
        name="taxCategory"
        label="Tax category"
        placeholder={isMileage ? MILEAGE_CATEGORY : undefined}
        options={TAX_CATEGORY_OPTIONS}
      />
      <SwitchField form={form} name="reimbursable" label="Reimbursable" hint="An employer or agency pays this back." />
      {isReimbursable && (
        <SwitchField form={form} name="reimbursed" label="Repaid" hint="You have received the money." />
      )}
      <AttachmentsField form={form} name="receiptFileIds" label="Receipt" uploader={uploader} />
    </RecordFormScreen>
  );
}
