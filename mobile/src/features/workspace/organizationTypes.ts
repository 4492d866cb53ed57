import type { OrganizationType } from '@/api/schema.gen';
import type { IconName } from '@/components/ui/Icon';

export const ORGANIZATION_TYPES: Record<OrganizationType, { label: string; description: string; icon: IconName }> = {
  group: { label: 'Anesthesia group', description: 'A practice that covers facilities', icon: 'people' },
  employer: { label: 'Employer', description: 'A hospital or surgery center', icon: 'business' },
  agency: { label: 'Staffing agency', description: 'Places clinicians on assignments', icon: 'briefcase' },
  program: { label: 'Training program', description: 'Free for schools and residencies', icon: 'school' },
};
