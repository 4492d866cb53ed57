import type { FeatureRoutes } from '@/config/routes';

import { ContinuingEducationScreen } from './screens/ContinuingEducationScreen';
import { EditCreditTargetsScreen } from './screens/EditCreditTargetsScreen';

declare global {
  interface RouteParams {
    ContinuingEducation: undefined;
    EditCreditTargets: undefined;
  }
}

export const creditRoutes: FeatureRoutes = {
  lists: { ContinuingEducation: ContinuingEducationScreen },
  forms: { EditCreditTargets: EditCreditTargetsScreen },
};
