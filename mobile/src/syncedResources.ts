import { educationResource, resumeResource, workHistoryResource } from '@/features/career/hooks/useCareer';
import { caseLogResource } from '@/features/caselog/hooks/useCaseLogs';
import { documentResource } from '@/features/documents/hooks/useDocuments';
import { expenseResource } from '@/features/expenses/hooks/useExpenses';
import { milestoneResource } from '@/features/progress/hooks/useMilestones';
import { targetSetResource } from '@/features/targets/hooks/useTargetSets';
import { credentialResource } from '@/features/wallet/hooks/useCredentials';
import type { SyncedResource } from '@/sync/resource';

/** The resources that are stored on the device and can be edited offline. Only the user's own records belong here. */
export const SYNCED_RESOURCES: SyncedResource[] = [
  caseLogResource,
  credentialResource,
  documentResource,
  educationResource,
  expenseResource,
  milestoneResource,
  resumeResource,
  targetSetResource,
  workHistoryResource,
];
