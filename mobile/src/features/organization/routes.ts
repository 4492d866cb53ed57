import type { Facility } from '@/api/schema.gen';
import type { FeatureRoutes } from '@/config/routes';
import { scopeToOrganization } from '@/features/workspace/scopeToOrganization';

import type { RequirementSetDraft } from './requirementSetRules';
import { AddOrganizationScreen } from './screens/AddOrganizationScreen';
import { CloseOrganizationScreen } from './screens/CloseOrganizationScreen';
import { EditOrganizationScreen } from './screens/EditOrganizationScreen';
import { FacilitiesScreen } from './screens/FacilitiesScreen';
import { FacilityFormScreen } from './screens/FacilityFormScreen';
import { OrganizationSettingsScreen } from './screens/OrganizationSettingsScreen';
import { RequirementSetFormScreen } from './screens/RequirementSetFormScreen';
import { RequirementSetsScreen } from './screens/RequirementSetsScreen';

declare global {
  interface RouteParams {
    AddOrganization: undefined;
    EditOrganization: undefined;
    OrganizationSettings: undefined;
    CloseOrganization: undefined;
    Facilities: undefined;
    FacilityForm: { facility: Facility } | undefined;
    RequirementSets: undefined;
    /** Without `setId`, `draft` is a starter set or a set to duplicate. */
    RequirementSetForm: { setId?: string; draft: RequirementSetDraft } | undefined;
  }
}

export const organizationRoutes: FeatureRoutes = {
  lists: scopeToOrganization({ Facilities: FacilitiesScreen, RequirementSets: RequirementSetsScreen }),
  details: scopeToOrganization({
    OrganizationSettings: OrganizationSettingsScreen,
    CloseOrganization: CloseOrganizationScreen,
  }),
  forms: {
    AddOrganization: AddOrganizationScreen,
    ...scopeToOrganization({
      EditOrganization: EditOrganizationScreen,
      FacilityForm: FacilityFormScreen,
      RequirementSetForm: RequirementSetFormScreen,
    }),
  },
};
