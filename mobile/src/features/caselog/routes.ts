import type { CaseLog } from '@/api/schema.gen';
import type { FeatureRoutes } from '@/config/routes';

import type { CaseFilter } from './caseFilter';
import { CaseFormScreen } from './screens/CaseFormScreen';
import { CaseLogScreen } from './screens/CaseLogScreen';
import { CaseTargetsScreen } from './screens/CaseTargetsScreen';
import { CaseTotalsScreen } from './screens/CaseTotalsScreen';
import { EditCaseTargetsScreen } from './screens/EditCaseTargetsScreen';

declare global {
  interface RouteParams {
    CaseLog: undefined;
    CaseTotals: { filter: CaseFilter };
    CaseTargets: undefined;
    /** Without caseId, adds a case that starts from `prefill`. */
    CaseForm: { caseId?: string; prefill?: Partial<CaseLog> };
    EditCaseTargets: undefined;
  }
}

export const caseLogRoutes: FeatureRoutes = {
  lists: { CaseLog: CaseLogScreen },
  details: { CaseTotals: CaseTotalsScreen, CaseTargets: CaseTargetsScreen },
  forms: { CaseForm: CaseFormScreen, EditCaseTargets: EditCaseTargetsScreen },
};
