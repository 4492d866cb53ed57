import { type ReactNode, useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { useConfirm } from '@/components/feedback/DialogProvider';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { useToast } from '@/components/feedback/ToastProvider';
import { DateField } from '@/components/form/DateField';
import { FieldMessage, FieldRow } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Header } from '@/components/layout/Header';
import { Avatar } from '@/components/ui/Avatar';
import { RowGroup } from '@/components/ui/Card';
import { HeaderButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { ScreenProps } from '@/config/routes';
import { useFacilities } from '@/features/organization/hooks/useFacilities';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { useAction } from '@/hooks/useAction';
import { useRecordId } from '@/hooks/useRecordId';
import { useToday } from '@/hooks/useToday';

import { FacilityField } from '../components/FacilityField';
import { HoursFields, WeekdaysField } from '../components/HoursFields';
import { MemberFields } from '../components/MemberFields';
import { useAssignmentOperations, useAssignmentTerms } from '../hooks/useAssignments';
import {
  assignmentSchema,
  buildAssignmentInput,
  buildDefaultValues,
  computeLastAssignmentDate,
  convertAssignmentToValues,
  type ScheduleFormValues,
} from '../scheduleForm';

export function AssignmentFormScreen({ navigation, route }: ScreenProps<'AssignmentForm'>): ReactNode {
  const { assignment, memberId } = route.params;
  const today = useToday();
  const terms = useAssignmentTerms();
  const organization = useOrganization();
  const facilitiesQuery = useFacilities();
  const { saveAssignment, deleteAssignment } = useAssignmentOperations(useRecordId(assignment?.id));
  const isDeletedRef = useRef(false);
  const confirm = useConfirm();
  const showToast = useToast();
  const form = useZodForm(
    assignmentSchema,
    assignment ? convertAssignmentToValues(assignment) : buildDefaultValues(today, memberId),
  );
  const [facilityId, generatesShifts] = useWatch({ control: form.control, name: ['facilityId', 'isRepeating'] });
  const facility = facilitiesQuery.data?.find(({ id }) => id === facilityId);
  const title = `${assignment ? 'Edit' : 'New'} ${terms.noun}`;

  async function submitForm(values: ScheduleFormValues): Promise<void> {
    await saveAssignment(buildAssignmentInput(values));
    showToast(`${terms.title} saved`);
    navigation.goBack();
  }

  const deletion = useAction(async () => {
    const message = 'Its future shifts are canceled, and the member is told. Shifts that have started stay.';
    if (!(await confirm({ title: `Delete this ${terms.noun}?`, message, confirmLabel: 'Delete', isDestructive: true })))
      return;
    await deleteAssignment();
    isDeletedRef.current = true;
    showToast(`${terms.title} deleted`);
    navigation.goBack();
  });

  return (
    <LoadedContent query={facilitiesQuery} fallbackHeader={<Header title={title} isModal />}>
      {(facilities) => (
        <FormScreen
          form={form}
          title={title}
          submitLabel={`Save ${terms.noun}`}
          headerActions={
            assignment && <HeaderButton icon="trash-outline" label={`Delete ${terms.noun}`} onPress={deletion.run} />
          }
          canDiscardRef={isDeletedRef}
          onSubmit={submitForm}
        >
          {assignment ? (
            <RowGroup>
              <ListRow
                leading={<Avatar name={assignment.memberName} />}
                title={assignment.memberName}
                subtitle={assignment.facilityName}
              />
            </RowGroup>
          ) : (
            <FacilityField form={form} facilities={facilities} />
          )}
          <FieldRow>
            <DateField form={form} name="date" label="First day" />
            <DateField form={form} name="until" label="Last day" />
          </FieldRow>
          {assignment && <FieldMessage hint="Its future shifts outside these dates are canceled." />}
          <MemberFields
            form={form}
            computeLastDate={computeLastAssignmentDate}
            isMemberFixed={assignment !== undefined}
          />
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
            hint={assignment ? 'Only on the dates that you add.' : 'Every week, on the days you choose.'}
          />
          {generatesShifts && (
            <>
              <WeekdaysField form={form} />
              <HoursFields form={form} timeZone={(facility ?? organization).timeZone} />
            </>
          )}
        </FormScreen>
      )}
    </LoadedContent>
  );
}
