import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { getUserMessage } from '@/api/errors';
import type { Shift } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { type CalendarDate, formatDate } from '@/utils/dates';

import { buildCandidateOptions } from '../candidateOptions';
import { useShiftCandidates } from '../hooks/useShifts';
import type { ScheduleForm, ScheduleFormValues } from '../scheduleForm';
import { toFacilityId } from '../weekRows';

interface MemberFieldsProps {
  form: ScheduleForm;
  computeLastDate: (values: ScheduleFormValues) => CalendarDate;
  /** Hides the picker, and keeps the eligibility check. */
  isMemberFixed?: boolean;
  /** Shown while the saved member is not a candidate, as after they left. */
  savedMemberName?: string;
  /** The other shifts that start on the form's date. */
  sameDayShifts?: Shift[];
}

/** The member picker, with each person's eligibility through the last day, and the override for one who lacks it. */
export function MemberFields({
  form,
  computeLastDate,
  isMemberFixed,
  savedMemberName,
  sameDayShifts = [],
}: MemberFieldsProps): ReactNode {
  const navigation = useNavigation();
  const { control } = form;
  const [memberId, selectedFacilityId] = useWatch({ control, name: ['memberId', 'facilityId'] });
  const through = useWatch({ control, compute: computeLastDate });
  const facilityId = toFacilityId(selectedFacilityId);
  const {
    data: candidates,
    error,
    refetch,
  } = useShiftCandidates({ facilityId, through }, useFormState({ control }).submitCount);
  const selected = candidates?.find(({ id }) => id === memberId);
  const options = buildCandidateOptions(candidates ?? [], { hasFacility: facilityId !== undefined, sameDayShifts });

  return (
    <>
      {!isMemberFixed && (
        <SelectField
          form={form}
          name="memberId"
          label="Person"
          options={options}
          placeholder={savedMemberName ?? (candidates || error ? undefined : 'Loading…')}
          onSelect={() => form.setValue('overrideReason', '')}
        />
      )}
      {!isMemberFixed && candidates?.length === 0 && (
        <Banner
          tone="primary"
          icon="person-add"
          message="You can schedule people once they accept your invitation."
          action={{ label: 'Invite', onPress: () => navigation.navigate('InviteMembers') }}
        />
      )}
      {error ? (
        <Banner tone="danger" message={getUserMessage(error)} action={{ label: 'Retry', onPress: refetch }} />
      ) : null}
      {facilityId !== undefined && selected?.isEligible && (
        <Banner
          tone="success"
          icon="shield-checkmark"
          message={`Ready for this facility through ${formatDate(through)}.`}
        />
      )}
      {selected && !selected.isEligible && (
        <>
          <Banner
            tone="danger"
            title={`Not ready on ${formatDate(through)}:`}
            message={selected.gapTitles.join(', ')}
          />
          <TextField
            form={form}
            name="overrideReason"
            kind="paragraph"
            label="Reason to schedule anyway"
            hint="The member sees this, and it goes in the activity log."
            maxLength={500}
          />
        </>
      )}
    </>
  );
}
