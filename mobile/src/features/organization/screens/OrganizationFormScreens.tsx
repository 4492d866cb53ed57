import type { ReactNode } from 'react';

import { useToast } from '@/components/feedback/ToastProvider';
import { FormScreen } from '@/components/form/FormScreen';
import type { ScreenProps } from '@/config/routes';
import { useOrganization, useWorkspace } from '@/features/workspace/hooks/useWorkspace';
import { useRecordId } from '@/hooks/useRecordId';

import { OrganizationFields, type OrganizationValues, useOrganizationForm } from '../components/OrganizationFields';
import { useOrganizationOperations } from '../hooks/useOrganizationOperations';

export function AddOrganizationScreen({ navigation }: ScreenProps<'AddOrganization'>): ReactNode {
  const id = useRecordId();
  const form = useOrganizationForm();
  const { saveOrganization } = useOrganizationOperations(id);
  const { selectWorkspace } = useWorkspace();

  async function createOrganization(values: OrganizationValues): Promise<void> {
    await saveOrganization(values);
    selectWorkspace(id);
    navigation.popToTop();
  }

  return (
    <FormScreen title="New organization" form={form} submitLabel="Create organization" onSubmit={createOrganization}>
      <OrganizationFields form={form} />
    </FormScreen>
  );
}

export function EditOrganizationScreen({ navigation }: ScreenProps<'EditOrganization'>): ReactNode {
  const organization = useOrganization();
  const form = useOrganizationForm(organization);
  const { saveOrganization } = useOrganizationOperations(organization.id);
  const showToast = useToast();

  async function saveChanges(values: OrganizationValues): Promise<void> {
    await saveOrganization(values);
    showToast('Organization saved');
    navigation.goBack();
  }

  return (
    <FormScreen title="Edit organization" form={form} submitLabel="Save" onSubmit={saveChanges}>
      <OrganizationFields form={form} />
    </FormScreen>
  );
}
