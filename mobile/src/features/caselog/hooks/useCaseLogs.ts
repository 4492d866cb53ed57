import type { CaseLog, CaseLogInput } from '@/api/schema.gen';
import type { ValuesOf, WritableResource } from '@/sync/resource';
import { useRecordsNewestFirst } from '@/sync/useRecordsNewestFirst';
import type { Loadable } from '@/utils/loadable';

export type CaseValues = Required<ValuesOf<CaseLogInput>>;

export const caseLogResource: WritableResource<CaseLog, CaseValues> = {
  name: 'caseLogs',
  getTitle: ({ procedureType }) => `${procedureType} case`,
  requestPage: (api, query) => api.GET('/case-logs', { params: { query } }),
  requestPut: (api, id, body) => api.PUT('/case-logs/{id}', { params: { path: { id } }, body }),
  requestDelete: (api, id) => api.DELETE('/case-logs/{id}', { params: { path: { id } } }),
};

export function useCaseLogs(): Loadable<CaseLog[]> {
  return useRecordsNewestFirst(caseLogResource);
}
