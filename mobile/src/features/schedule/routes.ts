import type { FacilityAssignment, Shift } from '@/api/schema.gen';
import type { FeatureRoutes } from '@/config/routes';
import { scopeToOrganization } from '@/features/workspace/scopeToOrganization';
import type { CalendarDate } from '@/utils/dates';

import { AssignmentDetailScreen } from './screens/AssignmentDetailScreen';
import { AssignmentFormScreen } from './screens/AssignmentFormScreen';
import { AssignmentsScreen } from './screens/AssignmentsScreen';
import { AttendanceScreen } from './screens/AttendanceScreen';
import { CalendarFeedScreen } from './screens/CalendarFeedScreen';
import { SchedulerScreen } from './screens/SchedulerScreen';
import { ScheduleScreen } from './screens/ScheduleScreen';
import { ManagedShiftScreen, OwnShiftScreen } from './screens/ShiftDetailScreens';
import { ShiftFormScreen } from './screens/ShiftFormScreen';
import { ShiftRisksScreen } from './screens/ShiftRisksScreen';
import { WeekShiftsScreen } from './screens/WeekShiftsScreen';

declare global {
  interface RouteParams {
    Schedule: { date?: CalendarDate } | undefined;
    OwnShift: { shiftId: string };
    CalendarFeed: undefined;
    Scheduler: undefined;
    WeekShifts: { title: string; date?: CalendarDate; memberId?: string; facilityId?: string };
    ManagedShift: { shiftId: string };
    Attendance: undefined;
    ShiftRisks: undefined;
    ShiftForm: {
      shift?: Shift;
      hasRecordedTime?: boolean;
      date?: CalendarDate;
      memberId?: string;
      facilityId?: string;
    };
    Assignments: undefined;
    AssignmentDetail: { assignmentId: string; memberId: string };
    AssignmentForm: { assignment?: FacilityAssignment; generatesShifts?: boolean; memberId?: string };
  }
}

export const scheduleRoutes: FeatureRoutes = {
  lists: {
    Schedule: ScheduleScreen,
    ...scopeToOrganization({ Scheduler: SchedulerScreen, Assignments: AssignmentsScreen }),
  },
  details: {
    OwnShift: OwnShiftScreen,
    CalendarFeed: CalendarFeedScreen,
    ...scopeToOrganization({
      WeekShifts: WeekShiftsScreen,
      ManagedShift: ManagedShiftScreen,
      Attendance: AttendanceScreen,
      ShiftRisks: ShiftRisksScreen,
      AssignmentDetail: AssignmentDetailScreen,
    }),
  },
  forms: scopeToOrganization({ ShiftForm: ShiftFormScreen, AssignmentForm: AssignmentFormScreen }),
  links: {
    Schedule: 'schedule/:date',
    OwnShift: 'shifts/:shiftId',
    ManagedShift: 'organizations/:organizationId/shifts/:shiftId',
  },
};
