import type { ReactNode } from 'react';

import { Field, FieldRow } from '@/components/form/Field';
import { FilterSheet } from '@/components/form/FilterSheet';
import { PickerField } from '@/components/form/PickerField';
import { useDatePicker } from '@/components/form/useDatePicker';
import { Row } from '@/components/layout/Stack';
import { ChipGroup, type ChipGroupProps } from '@/components/ui/ChipGroup';
import { SearchBar } from '@/components/ui/SearchBar';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { toggleItem, toOptions } from '@/utils/collections';
import { type CalendarDate, formatDate, parseCalendarDate, toCalendarDate } from '@/utils/dates';

import { type CaseFilter, EMPTY_CASE_FILTER, listPeriodOptions } from '../caseFilter';
import { AGE_BAND_LABELS, ANESTHESIA_TYPE_LABELS, ASA_CLASS_OPTIONS, TECHNIQUE_LABELS } from '../presentation';

interface CaseFilterSheetProps {
  filter: CaseFilter;
  onApply: (filter: CaseFilter) => void;
  onClose: () => void;
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function CaseFilterSheet(props: CaseFilterSheetProps): ReactNode {
  return (
    <FilterSheet title="Filter cases" emptyFilter={EMPTY_CASE_FILTER} {...props}>
      {(draft, setDraft) => <FilterFields draft={draft} onChange={setDraft} />}
    </FilterSheet>
  );
}

function FilterFields({ draft, onChange }: { draft: CaseFilter; onChange: (draft: CaseFilter) => void }): ReactNode {
  const today = useToday();

  function bindControl<Name extends keyof CaseFilter>(name: Name): Omit<ControlProps<CaseFilter[Name]>, 'label'> {
    return { value: draft[name], onChange: (value) => onChange({ ...draft, [name]: value }) };
  }

  return (
    <>
      <SearchBar label="Search procedures" {...bindControl('procedureText')} />
      <ChipGroup
        isScrollable
        options={listPeriodOptions(today)}
        selectedValues={draft.endDate === '' ? [draft.startDate] : []}
        onPress={(startDate) => onChange({ ...draft, startDate, endDate: '' })}
      />
      <FieldRow>
        <DateBound label="From" {...bindControl('startDate')} />
        <DateBound label="Through" {...bindControl('endDate')} />
      </FieldRow>
      <MultipleChoice
        label="Anesthesia type"
        options={toOptions(ANESTHESIA_TYPE_LABELS)}
        {...bindControl('anesthesiaTypes')}
      />
      <MultipleChoice label="ASA class" options={ASA_CLASS_OPTIONS} {...bindControl('asaClasses')} />
      <MultipleChoice label="Patient age" options={toOptions(AGE_BAND_LABELS).reverse()} {...bindControl('ageBands')} />
      <MultipleChoice label="Techniques" options={toOptions(TECHNIQUE_LABELS)} {...bindControl('techniques')} />
      <Row>
        <Text variant="strong" style={{ flex: 1 }}>
          Emergencies only
        </Text>
        <Switch
          label="Emergencies only"
          isOn={draft.isEmergencyOnly}
          onChange={bindControl('isEmergencyOnly').onChange}
        />
      </Row>
    </>
  );
}

function DateBound({ label, value, onChange }: ControlProps<CalendarDate>): ReactNode {
  const today = useToday();
  const picker = useDatePicker({
    title: label,
    mode: 'date',
    value: parseCalendarDate(value || today),
    onSelect: (date) => onChange(toCalendarDate(date)),
  });
  return (
    <>
      <PickerField
        label={label}
        displayValue={value && formatDate(value)}
        placeholder="Any date"
        icon="calendar-outline"
        onPress={picker.open}
      />
      {picker.sheet}
    </>
  );
}

function MultipleChoice<Value>({
  label,
  options,
  value,
  onChange,
}: ControlProps<Value[]> & Pick<ChipGroupProps<Value>, 'options'>): ReactNode {
  return (
    <Field label={label}>
      <ChipGroup
        isScrollable
        role="checkbox"
        options={options}
        selectedValues={value}
        onPress={(pressed) => onChange(toggleItem(value, pressed))}
      />
    </Field>
  );
}
