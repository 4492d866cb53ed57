import type { FeatureRoutes } from '@/config/routes';

import { CareerScreen } from './screens/CareerScreen';
import { EducationFormScreen } from './screens/EducationFormScreen';
import { ResumeFormScreen } from './screens/ResumeFormScreen';
import { ResumePreviewScreen } from './screens/ResumePreviewScreen';
import { WorkHistoryFormScreen } from './screens/WorkHistoryFormScreen';
import type { Period } from './timeline';

declare global {
  interface RouteParams {
    Career: undefined;
    ResumePreview: undefined;
    ResumeForm: undefined;
    /** With `gap`, adds the break that explains it. */
    WorkHistoryForm: { entryId?: string; gap?: Period } | undefined;
    EducationForm: { entryId: string } | undefined;
  }
}

export const careerRoutes: FeatureRoutes = {
  lists: { Career: CareerScreen },
  details: { ResumePreview: ResumePreviewScreen },
  forms: { ResumeForm: ResumeFormScreen, WorkHistoryForm: WorkHistoryFormScreen, EducationForm: EducationFormScreen },
};
