import type { FeatureRoutes } from '@/config/routes';

import { MilestoneFormScreen } from './screens/MilestoneFormScreen';
import { MilestonesScreen } from './screens/MilestonesScreen';
import { ProgressScreen } from './screens/ProgressScreen';

declare global {
  interface RouteParams {
    Progress: undefined;
    Milestones: undefined;
    MilestoneForm: { milestoneId: string } | undefined;
  }
}

export const progressRoutes: FeatureRoutes = {
  lists: { Progress: ProgressScreen, Milestones: MilestonesScreen },
  forms: { MilestoneForm: MilestoneFormScreen },
  links: { Milestones: 'milestones' },
};
