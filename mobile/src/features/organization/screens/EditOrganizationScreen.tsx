import type { ReactNode } from 'react';

import { useToast } from '@/components/feedback/ToastProvider';
import { FormScreen } from '@/components/form/FormScreen';
import type { ScreenProps } from '@/config/routes';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';

import { OrganizationFields } from '../components/OrganizationFields';
import { type OrganizationValues, useOrganizationForm } from '../hooks/useOrganizationForm';
import { useOrganizationOperations } from '../hooks/useOrganizationOperations';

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
