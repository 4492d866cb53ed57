import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { z } from 'zod';

import type { Facility, RequirementSet } from '@/api/schema.gen';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { useToast } from '@/components/feedback/ToastProvider';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Header } from '@/components/layout/Header';
import { HeaderButton } from '@/components/ui/IconButton';
import type { ScreenProps } from '@/config/routes';
import { STATE_OPTIONS } from '@/config/states';
import { listTimeZoneOptions } from '@/config/timeZones';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useRecordId } from '@/hooks/useRecordId';

import { useFacilityOperations } from '../hooks/useFacilities';
import { useRequirementSets } from '../hooks/useRequirementSets';
import { findMainTimeZone } from '../stateTimeZones';

const schema = z.object({
  name: z.string().trim().min(1, 'Enter the facility’s name.'),
  state: z.string().min(1, 'Choose its state.'),
  timeZone: z.string(),
  requirementSetId: z.string(),
});

interface FacilityFormProps {
  title: string;
  /** Undefined adds a facility. */
  facility: Facility | undefined;
  sets: RequirementSet[];
}

export function FacilityFormScreen({ route }: ScreenProps<'FacilityForm'>): ReactNode {
  const facility = route.params?.facility;
  const title = facility ? 'Edit facility' : 'Add facility';
  return (
    <LoadedContent query={useRequirementSets()} fallbackHeader={<Header isModal title={title} />}>
      {(sets) => <FacilityForm title={title} facility={facility} sets={sets} />}
    </LoadedContent>
  );
}

function FacilityForm({ title, facility, sets }: FacilityFormProps): ReactNode {
  const navigation = useNavigation();
  const organization = useOrganization();
  const showToast = useToast();
  const isDeletedRef = useRef(false);
  const { saveFacility, deleteFacility } = useFacilityOperations(useRecordId(facility?.id));
  const initialValues: Partial<Facility> = facility ?? { requirementSetId: sets.length === 1 ? sets[0]?.id : '' };
  const { name = '', state = '', timeZone = organization.timeZone, requirementSetId = '' } = initialValues;
  const form = useZodForm(schema, { name, state, timeZone, requirementSetId });
  const deletion = useConfirmedAction(
    {
      title: `Delete ${name}?`,
      message: 'Checklists for this facility are removed. Its requirement set stays.',
      confirmLabel: 'Delete',
      successMessage: 'Facility deleted',
    },
    async () => {
      await deleteFacility();
      isDeletedRef.current = true;
      navigation.goBack();
    },
  );

  async function submitFacility(values: z.infer<typeof schema>): Promise<void> {
    await saveFacility({ ...values, requirementSetId: values.requirementSetId || undefined });
    showToast('Facility saved');
    navigation.goBack();
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel="Save"
      canDiscardRef={isDeletedRef}
      headerActions={facility && <HeaderButton icon="trash-outline" label="Delete facility" onPress={deletion.run} />}
      onSubmit={submitFacility}
    >
      <TextField
        form={form}
        name="name"
        kind="name"
        label="Name"
        placeholder="Such as Mercy Regional"
        maxLength={200}
      />
      <SelectField
        form={form}
        name="state"
        label="State"
        hint="Licenses and DEA registrations must be from this state."
        options={STATE_OPTIONS}
        onSelect={(stateCode) => form.setValue('timeZone', findMainTimeZone(stateCode) ?? timeZone)}
      />
      <SelectField
        form={form}
        name="timeZone"
        label="Time zone"
        hint={facility ? 'Shifts already scheduled keep their time zone.' : 'Shifts here are entered in this zone.'}
        options={listTimeZoneOptions(timeZone)}
      />
      <SelectField
        form={form}
        name="requirementSetId"
        label="Requirement set"
        hint="Without one, everyone counts as ready here."
        options={[{ value: '', label: 'None' }, ...sets.map((set) => ({ value: set.id, label: set.name }))]}
      />
    </FormScreen>
  );
}
