import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { Facility } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { useToast } from '@/components/feedback/ToastProvider';
import { DateField } from '@/components/form/DateField';
import { FieldMessage, FieldRow } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import type { ScreenProps } from '@/config/routes';
import { useFacilities } from '@/features/organization/hooks/useFacilities';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { useRecordId } from '@/hooks/useRecordId';
import { useToday } from '@/hooks/useToday';

import { FacilityField } from '../components/FacilityField';
import { FixedMemberRow } from '../components/FixedMemberRow';
import { HoursFields } from '../components/HoursFields';
import { MemberFields } from '../components/MemberFields';
import { WeekdaysField } from '../components/WeekdaysField';
import { useAssignmentOperations, useAssignmentTerms } from '../hooks/useAssignments';
import {
  assignmentSchema,
  buildAssignmentInput,
  buildDefaultValues,
  computeLastAssignmentDate,
  convertAssignmentToValues,
  getDefaultFacilityId,
  type ScheduleFormValues,
} from '../scheduleForm';

export function AssignmentFormScreen(props: ScreenProps<'AssignmentForm'>): ReactNode {
  const { noun } = useAssignmentTerms();
  const title = `${props.route.params.assignment ? 'Edit' : 'New'} ${noun}`;
  const header = <Header title={title} isModal />;
  return (
    <LoadedContent query={useFacilities()} fallbackHeader={header}>
      {(facilities) =>
        facilities.length > 0 ? (
          <AssignmentForm {...props} title={title} facilities={facilities} />
        ) : (
          <Screen header={header}>
            <ScrollBody>
              <EmptyState
                icon="business"
                title="Add a facility first"
                message={`Each ${noun} places someone at one of your facilities.`}
                action={{
                  label: 'Add a facility',
                  icon: 'add',
                  onPress: () => props.navigation.navigate('FacilityForm'),
                }}
              />
            </ScrollBody>
          </Screen>
        )
      }
    </LoadedContent>
  );
}

function AssignmentForm({
  navigation,
  route,
  title,
  facilities,
}: ScreenProps<'AssignmentForm'> & { title: string; facilities: Facility[] }): ReactNode {
  const { assignment, memberId, generatesShifts = false } = route.params;
  const today = useToday();
  const terms = useAssignmentTerms();
  const organization = useOrganization();
  const { saveAssignment } = useAssignmentOperations(useRecordId(assignment?.id));
  const showToast = useToast();
  const form = useZodForm(
    assignmentSchema,
    assignment
      ? { ...convertAssignmentToValues(assignment), isRepeating: generatesShifts }
      : buildDefaultValues(today, memberId, getDefaultFacilityId(facilities)),
  );
  const [facilityId, isRepeating] = useWatch({ control: form.control, name: ['facilityId', 'isRepeating'] });
  const facility = facilities.find(({ id }) => id === facilityId);

  async function submitForm(values: ScheduleFormValues): Promise<void> {
    await saveAssignment(buildAssignmentInput(values));
    showToast(`${terms.title} saved`);
    navigation.goBack();
  }

  return (
    <FormScreen form={form} title={title} submitLabel={`Save ${terms.noun}`} onSubmit={submitForm}>
      {assignment ? (
        <FixedMemberRow name={assignment.memberName} details={assignment.facilityName} />
      ) : (
        <FacilityField form={form} facilities={facilities} />
      )}
      <FieldRow>
        <DateField form={form} name="date" label="First day" />
        <DateField form={form} name="until" label="Last day" />
      </FieldRow>
      {assignment && <FieldMessage hint="Its future shifts outside these dates are canceled." />}
      <MemberFields form={form} computeLastDate={computeLastAssignmentDate} isMemberFixed={assignment !== undefined} />
      <TextField form={form} name="label" label="Service" placeholder="Optional, such as Cardiac" maxLength={60} />
      {facility?.requirementSetId !== undefined && (
        <SwitchField
          form={form}
          name="assignsChecklist"
          label="Assign the facility’s checklist"
          hint="Asks them for what it requires."
        />
      )}
      <SwitchField
        form={form}
        name="isRepeating"
        label="Create shifts"
        hint={
          assignment
            ? 'On the dates that you add, or on all remaining dates if it has no shifts yet.'
            : 'Every week, on the days you choose.'
        }
      />
      {isRepeating && (
        <>
          <WeekdaysField form={form} />
          <HoursFields form={form} timeZone={(facility ?? organization).timeZone} />
        </>
      )}
    </FormScreen>
  );
}
