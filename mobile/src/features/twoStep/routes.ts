import type { TwoStepSetup } from '@/api/schema.gen';
import type { FeatureRoutes } from '@/config/routes';
import { scopeToOrganization } from '@/features/workspace/scopeToOrganization';

import { RecoveryCodesScreen } from './screens/RecoveryCodesScreen';
import { TwoStepPolicyScreen } from './screens/TwoStepPolicyScreen';
import { TwoStepScreen } from './screens/TwoStepScreen';
import { TwoStepSetupScreen } from './screens/TwoStepSetupScreen';

declare global {
  interface RouteParams {
    TwoStep: undefined;
    TwoStepSetup: TwoStepSetup;
    RecoveryCodes: { codes: string[] };
    TwoStepPolicy: undefined;
  }
}

export const twoStepRoutes: FeatureRoutes = {
  details: {
    TwoStep: TwoStepScreen,
    TwoStepSetup: TwoStepSetupScreen,
    RecoveryCodes: RecoveryCodesScreen,
    ...scopeToOrganization({ TwoStepPolicy: TwoStepPolicyScreen }),
  },
  links: { TwoStep: 'two-step' },
};
