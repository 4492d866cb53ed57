import type { FeatureRoutes, LinkMap, ScreenMap } from '@/config/routes';
import { accountRoutes } from '@/features/account/routes';
import { applicationRoutes } from '@/features/applications/routes';
import { appLockRoutes } from '@/features/appLock/routes';
import { careerRoutes } from '@/features/career/routes';
import { caseLogRoutes } from '@/features/caselog/routes';
import { creditRoutes } from '@/features/credits/routes';
import { dashboardRoutes } from '@/features/dashboard/routes';
import { documentRoutes } from '@/features/documents/routes';
import { expenseRoutes } from '@/features/expenses/routes';
import { formRoutes } from '@/features/forms/routes';
import { importRoutes } from '@/features/imports/routes';
import { inboxRoutes } from '@/features/inbox/routes';
import { memberRecordRoutes } from '@/features/memberRecord/routes';
import { membershipRoutes } from '@/features/memberships/routes';
import { messageRoutes } from '@/features/messages/routes';
import { moreRoutes } from '@/features/more/routes';
import { offlineRoutes } from '@/features/offline/routes';
import { onboardingRoutes } from '@/features/onboarding/routes';
import { organizationRoutes } from '@/features/organization/routes';
import { packetRoutes } from '@/features/packets/routes';
import { progressRoutes } from '@/features/progress/routes';
import { reminderRoutes } from '@/features/reminders/routes';
import { reportRoutes } from '@/features/reports/routes';
import { requestRoutes } from '@/features/requests/routes';
import { rosterRoutes } from '@/features/roster/routes';
import { scheduleRoutes } from '@/features/schedule/routes';
import { settingsRoutes } from '@/features/settings/routes';
import { timeclockRoutes } from '@/features/timeclock/routes';
import { twoStepRoutes } from '@/features/twoStep/routes';
import { vaultRoutes } from '@/features/vault/routes';
import { walletRoutes } from '@/features/wallet/routes';

const featureRoutes: FeatureRoutes[] = [
  accountRoutes,
  applicationRoutes,
  appLockRoutes,
  careerRoutes,
  caseLogRoutes,
  creditRoutes,
  dashboardRoutes,
  documentRoutes,
  expenseRoutes,
  importRoutes,
  formRoutes,
  inboxRoutes,
  memberRecordRoutes,
  membershipRoutes,
  messageRoutes,
  moreRoutes,
  offlineRoutes,
  onboardingRoutes,
  organizationRoutes,
  packetRoutes,
  progressRoutes,
  reportRoutes,
  requestRoutes,
  rosterRoutes,
  reminderRoutes,
  scheduleRoutes,
  settingsRoutes,
  timeclockRoutes,
  twoStepRoutes,
  vaultRoutes,
  walletRoutes,
];

export const featureLinks = featureRoutes.reduce<LinkMap>((links, routes) => ({ ...links, ...routes.links }), {});

export function collectScreens(kind: 'lists' | 'details' | 'forms'): ScreenMap {
  return featureRoutes.reduce<ScreenMap>((screens, routes) => ({ ...screens, ...routes[kind] }), {});
}
