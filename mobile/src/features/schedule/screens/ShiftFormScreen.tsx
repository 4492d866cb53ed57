import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { LoadedContent } from '@/components/feedback/LoadedContent';
import { useToast } from '@/components/feedback/ToastProvider';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Header } from '@/components/layout/Header';
import type { ScreenProps } from '@/config/routes';
import { useFacilities } from '@/features/organization/hooks/useFacilities';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { useToday } from '@/hooks/useToday';
import { formatCount } from '@/utils/text';

import { FacilityField } from '../components/FacilityField';
import { HoursFields, WeekdaysField } from '../components/HoursFields';
import { MemberFields } from '../components/MemberFields';
import { useSaveShifts } from '../hooks/useShifts';
import {
  buildDefaultValues,
  buildShiftSeriesInput,
  computeLastShiftDate,
  convertShiftToValues,
  type ScheduleFormValues,
  shiftSchema,
} from '../scheduleForm';

export function ShiftFormScreen({ navigation, route }: ScreenProps<'ShiftForm'>): ReactNode {
  const today = useToday();
  const { shift, date = today, memberId, facilityId } = route.params;
  const organization = useOrganization();
  const facilitiesQuery = useFacilities();
  const saveShifts = useSaveShifts(shift?.id);
  const showToast = useToast();
  const form = useZodForm(
    shiftSchema,
    shift ? convertShiftToValues(shift) : buildDefaultValues(date, memberId, facilityId),
  );
  const [selectedFacilityId, isRepeating] = useWatch({ control: form.control, name: ['facilityId', 'isRepeating'] });
  const { timeZone } = facilitiesQuery.data?.find(({ id }) => id === selectedFacilityId) ?? organization;
  const title = shift ? 'Edit shift' : 'New shift';

  async function submitForm(values: ScheduleFormValues): Promise<void> {
    const savedCount = await saveShifts(buildShiftSeriesInput(values));
    showToast(shift ? 'Shift saved' : `${formatCount(savedCount, 'shift')} scheduled`);
    navigation.goBack();
  }

  return (
    <LoadedContent query={facilitiesQuery} fallbackHeader={<Header title={title} isModal />}>
      {(facilities) => (
        <FormScreen form={form} title={title} submitLabel={shift ? 'Save shift' : 'Schedule'} onSubmit={submitForm}>
          <FacilityField form={form} facilities={facilities} isOptional />
          <FieldRow>
            <DateField form={form} name="date" label={isRepeating ? 'First day' : 'Date'} />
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
          <MemberFields form={form} computeLastDate={computeLastShiftDate} />
        </FormScreen>
      )}
    </LoadedContent>
  );
}
