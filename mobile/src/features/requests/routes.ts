import type { FeatureRoutes } from '@/config/routes';
import { scopeToOrganization } from '@/features/workspace/scopeToOrganization';

import type { RequestFormValues } from './requestForm';
import { OrganizationRequestScreen } from './screens/OrganizationRequestScreen';
import { OrganizationRequestsScreen } from './screens/OrganizationRequestsScreen';
import { RequestScreen } from './screens/RequestScreen';
import { RequestsScreen } from './screens/RequestsScreen';
import { SendRequestScreen } from './screens/SendRequestScreen';

declare global {
  interface RouteParams {
    Requests: undefined;
    Request: { requestId: string };
    OrganizationRequests: undefined;
    OrganizationRequest: { requestId: string };
    SendRequest: Partial<Pick<RequestFormValues, 'kind' | 'templateId' | 'memberIds'>> | undefined;
  }
}

export const requestRoutes: FeatureRoutes = {
  lists: { Requests: RequestsScreen, ...scopeToOrganization({ OrganizationRequests: OrganizationRequestsScreen }) },
  details: scopeToOrganization({ OrganizationRequest: OrganizationRequestScreen }),
  forms: { Request: RequestScreen, ...scopeToOrganization({ SendRequest: SendRequestScreen }) },
  links: { Request: 'requests/:requestId', OrganizationRequest: 'organizations/:organizationId/requests/:requestId' },
};
