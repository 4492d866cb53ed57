import type { ReactNode } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { useOpenDashboard } from '@/features/workspace/hooks/useOpenDashboard';
import { useRecordId } from '@/hooks/useRecordId';

import { OrganizationFields } from '../components/OrganizationFields';
import { type OrganizationValues, useOrganizationForm } from '../hooks/useOrganizationForm';
import { useOrganizationOperations } from '../hooks/useOrganizationOperations';

export function AddOrganizationScreen(): ReactNode {
  const id = useRecordId();
  const form = useOrganizationForm();
  const { saveOrganization } = useOrganizationOperations(id);
  const openDashboard = useOpenDashboard();

  async function createOrganization(values: OrganizationValues): Promise<void> {
    await saveOrganization(values);
    openDashboard(id);
  }

  return (
    <FormScreen title="New organization" form={form} submitLabel="Create organization" onSubmit={createOrganization}>
      <OrganizationFields form={form} />
    </FormScreen>
  );
}
