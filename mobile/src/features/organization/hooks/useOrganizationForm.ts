import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Organization, OrganizationType } from '@/api/schema.gen';
import { useZodForm } from '@/components/form/useZodForm';
import { useCurrentUser } from '@/contexts/UserContext';

const schema = z.object({
  adminName: z.string().trim().min(1, 'Enter your name.'),
  name: z.string().trim().min(1, 'Enter the organization’s name.'),
  type: z.custom<OrganizationType>(),
  timeZone: z.string(),
  leadTimeDays: z.number(),
});

export type OrganizationValues = z.infer<typeof schema>;

export function useOrganizationForm(organization?: Organization): UseFormReturn<OrganizationValues> {
  const {
    name = '',
    type = 'group',
    timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
    leadTimeDays = 60,
  } = organization ?? {};
  return useZodForm(schema, { adminName: useCurrentUser().name, name, type, timeZone, leadTimeDays });
}
