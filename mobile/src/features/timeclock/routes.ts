import type { CorrectionInput } from '@/api/schema.gen';
import type { FeatureRoutes } from '@/config/routes';
import { scopeToOrganization } from '@/features/workspace/scopeToOrganization';
import type { Period } from '@/utils/periods';

import { CorrectPunchScreen, RequestCorrectionScreen } from './screens/CorrectionScreens';
import { MemberTimesheetScreen } from './screens/MemberTimesheetScreen';
import { PunchHistoryScreen } from './screens/PunchHistoryScreen';
import { TimesheetsScreen } from './screens/TimesheetsScreen';

declare global {
  interface RouteParams {
    PunchHistory: undefined;
    RequestCorrection: { shiftId: string; initialValues: CorrectionInput };
    CorrectPunch: RouteParams['RequestCorrection'];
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
