import { type ReactNode, useMemo } from 'react';
import { useController } from 'react-hook-form';

import type { CaseLog } from '@/api/schema.gen';
import { ChipField } from '@/components/form/ChipField';
import { DateField } from '@/components/form/DateField';
import { Field, FieldRow } from '@/components/form/Field';
import { RecordFormScreen } from '@/components/form/RecordFormScreen';
import { RecordLoader } from '@/components/form/RecordLoader';
import { SelectField } from '@/components/form/SelectField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { ChipGroup } from '@/components/ui/ChipGroup';
import type { ScreenProps } from '@/config/routes';
import { useToday } from '@/hooks/useToday';
import { toggleItem, toOptions } from '@/utils/collections';
import { buildPastDateSchema } from '@/utils/dateSchemas';

import { caseSchema, toCaseFormValues, toCaseValues } from '../caseForm';
import { listProcedureOptions, listRoleOptions } from '../caseOptions';
import { caseLogResource, useCaseLogs } from '../hooks/useCaseLogs';
import { AGE_BAND_LABELS, ANESTHESIA_TYPE_LABELS, ASA_CLASS_OPTIONS, TECHNIQUE_LABELS } from '../presentation';

export function CaseFormScreen(props: ScreenProps<'CaseForm'>): ReactNode {
  const query = useCaseLogs();
  return (
    <RecordLoader title="Edit case" query={query} recordId={props.route.params.caseId}>
      {(record) => <CaseForm {...props} record={record} cases={query.data} />}
    </RecordLoader>
  );
}

interface CaseFormProps extends ScreenProps<'CaseForm'> {
  record: CaseLog | undefined;
  cases: CaseLog[] | undefined;
}

function CaseForm({ navigation, route, record, cases }: CaseFormProps): ReactNode {
  const today = useToday();
  const form = useZodForm(
    caseSchema.extend({ date: buildPastDateSchema(today) }),
    toCaseFormValues(record ?? route.params.prefill ?? {}, today),
  );
  const { field: techniques } = useController({ control: form.control, name: 'techniques' });
  const procedureOptions = useMemo(() => listProcedureOptions(cases ?? []), [cases]);
  const roleOptions = useMemo(() => listRoleOptions(cases ?? []), [cases]);

  function startNextCase(): void {
    const { date, role } = form.getValues();
    navigation.replace('CaseForm', { prefill: { date, role } });
  }

  return (
    <RecordFormScreen
      noun="Case"
      resource={caseLogResource}
      record={record}
      form={form}
      toRecordValues={toCaseValues}
      deletionMessage="It will no longer count toward your totals and targets."
      onAddAnother={startNextCase}
    >
      <SelectField
        form={form}
        name="procedureType"
        label="Procedure"
        placeholder="Choose or type a procedure"
        hint="Never enter a patient’s name or record number."
        options={procedureOptions}
        allowsCustomValue
      />
      <FieldRow>
        <DateField form={form} name="date" label="Date" />
        <TextField form={form} name="hours" kind="decimal" label="Hours" maxLength={5} />
      </FieldRow>
      <SelectField form={form} name="ageBand" label="Patient age" options={toOptions(AGE_BAND_LABELS).reverse()} />
      <ChipField
        form={form}
        name="anesthesiaType"
        label="Anesthesia type"
        options={toOptions(ANESTHESIA_TYPE_LABELS)}
      />
      <ChipField form={form} name="asaClass" label="ASA class" options={ASA_CLASS_OPTIONS} />
      <SwitchField form={form} name="emergency" label="Emergency (E)" />
      <Field label="Techniques (optional)">
        <ChipGroup
          role="checkbox"
          options={toOptions(TECHNIQUE_LABELS)}
          selectedValues={techniques.value}
          onPress={(technique) => techniques.onChange(toggleItem(techniques.value, technique))}
        />
      </Field>
      <SelectField form={form} name="role" label="Your role" options={roleOptions} allowsCustomValue />
    </RecordFormScreen>
  );
}
