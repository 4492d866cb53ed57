import type { FeatureRoutes } from '@/config/routes';
import { scopeToOrganization } from '@/features/workspace/scopeToOrganization';
import type { Period } from '@/utils/periods';

import type { CorrectionDraft } from './correctionForm';
import { CorrectPunchScreen, RequestCorrectionScreen } from './screens/CorrectionScreens';
import { MemberTimesheetScreen } from './screens/MemberTimesheetScreen';
import { PunchHistoryScreen } from './screens/PunchHistoryScreen';
import { TimesheetsScreen } from './screens/TimesheetsScreen';

declare global {
  interface RouteParams {
    PunchHistory: undefined;
    RequestCorrection: CorrectionDraft;
    CorrectPunch: CorrectionDraft;
    Timesheets: { period?: Period } | undefined;
    MemberTimesheet: { memberId: string; period?: Period };
  }
}

export const timeclockRoutes: FeatureRoutes = {
  lists: { PunchHistory: PunchHistoryScreen },
  details: scopeToOrganization({ Timesheets: TimesheetsScreen, MemberTimesheet: MemberTimesheetScreen }),
  forms: { RequestCorrection: RequestCorrectionScreen, ...scopeToOrganization({ CorrectPunch: CorrectPunchScreen }) },
  links: { MemberTimesheet: 'organizations/:organizationId/timesheets/:memberId' },
};
