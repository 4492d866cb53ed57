import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { Facility } from '@/api/schema.gen';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { useToast } from '@/components/feedback/ToastProvider';
import { DateField } from '@/components/form/DateField';
import { FieldMessage, FieldRow } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Header } from '@/components/layout/Header';
import type { ScreenProps } from '@/config/routes';
import { useFacilities } from '@/features/organization/hooks/useFacilities';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { useToday } from '@/hooks/useToday';
import { formatDay } from '@/utils/localTime';
import { getWeek } from '@/utils/periods';
import { formatCount, joinDetails } from '@/utils/text';

import { FacilityField } from '../components/FacilityField';
import { FixedMemberRow } from '../components/FixedMemberRow';
import { HoursFields } from '../components/HoursFields';
import { MemberFields } from '../components/MemberFields';
import { WeekdaysField } from '../components/WeekdaysField';
import { useSaveShifts, useShifts } from '../hooks/useShifts';
import {
  buildDefaultValues,
  buildShiftSeriesInput,
  computeLastShiftDate,
  convertShiftToValues,
  getDefaultFacilityId,
  type ScheduleFormValues,
  shiftSchema,
} from '../scheduleForm';

export function ShiftFormScreen(props: ScreenProps<'ShiftForm'>): ReactNode {
  const title = props.route.params.shift ? 'Edit shift' : 'New shift';
  return (
    <LoadedContent query={useFacilities()} fallbackHeader={<Header title={title} isModal />}>
      {(facilities) => <ShiftForm {...props} title={title} facilities={facilities} />}
    </LoadedContent>
  );
}

function ShiftForm({
  navigation,
  route,
  title,
  facilities,
}: ScreenProps<'ShiftForm'> & { title: string; facilities: Facility[] }): ReactNode {
  const today = useToday();
  const {
    shift,
    hasRecordedTime,
    date = today,
    memberId,
    facilityId = getDefaultFacilityId(facilities),
  } = route.params;
  const organization = useOrganization();
  const saveShifts = useSaveShifts(shift?.id);
  const showToast = useToast();
  const form = useZodForm(
    shiftSchema,
    shift ? convertShiftToValues(shift) : buildDefaultValues(date, memberId, facilityId),
  );
  const [selectedFacilityId, selectedDate, isRepeating] = useWatch({
    control: form.control,
    name: ['facilityId', 'date', 'isRepeating'],
  });
  const weekShifts = useShifts(getWeek(selectedDate)).data ?? [];
  const { timeZone } = facilities.find(({ id }) => id === selectedFacilityId) ?? organization;

  async function submitForm(values: ScheduleFormValues): Promise<void> {
    const savedCount = await saveShifts(buildShiftSeriesInput(values));
    showToast(shift ? 'Shift saved' : `${formatCount(savedCount, 'shift')} scheduled`);
    navigation.goBack();
  }

  return (
    <FormScreen form={form} title={title} submitLabel={shift ? 'Save shift' : 'Schedule'} onSubmit={submitForm}>
      {shift && hasRecordedTime ? (
        <>
          <FixedMemberRow name={shift.memberName} details={joinDetails(formatDay(shift.date), shift.facilityName)} />
          <FieldMessage hint="This shift has recorded time, so its person, facility and date can’t be changed." />
        </>
      ) : (
        <FacilityField form={form} facilities={facilities} isOptional />
      )}
      <FieldRow>
        {!hasRecordedTime && <DateField form={form} name="date" label={isRepeating ? 'First day' : 'Date'} />}
        <TextField form={form} name="label" label="Room or service" placeholder="Optional" maxLength={60} />
      </FieldRow>
      <HoursFields form={form} timeZone={timeZone} />
      {!shift && <SwitchField form={form} name="isRepeating" label="Repeat weekly" />}
      {isRepeating && (
        <>
          <WeekdaysField form={form} />
          <DateField form={form} name="until" label="Last day" />
        </>
      )}
      <MemberFields
        form={form}
        computeLastDate={computeLastShiftDate}
        isMemberFixed={hasRecordedTime}
        savedMemberName={shift?.memberName}
        sameDayShifts={
          isRepeating ? [] : weekShifts.filter((other) => other.date === selectedDate && other.id !== shift?.id)
        }
      />
    </FormScreen>
  );
}
