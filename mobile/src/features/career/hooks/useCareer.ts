import type {
  Career,
  Education,
  EducationInput,
  Resume,
  ResumeInput,
  WorkHistory,
  WorkHistoryInput,
} from '@/api/schema.gen';
import type { ValuesOf, WritableResource } from '@/sync/resource';
import { useRecords } from '@/sync/useRecords';
import { useRecordsNewestFirst } from '@/sync/useRecordsNewestFirst';
import { compareCodeUnits } from '@/utils/aggregates';
import { combineLoadables, type Loadable } from '@/utils/loadable';

import type { Period } from '../timeline';

export const resumeResource: WritableResource<Resume, ValuesOf<ResumeInput>> = {
  name: 'resumes',
  getTitle: () => 'Resume details',
  requestPage: (api, query) => api.GET('/resumes', { params: { query } }),
  requestPut: (api, id, body) => api.PUT('/resumes/{id}', { params: { path: { id } }, body }),
  requestDelete: (api, id) => api.DELETE('/resumes/{id}', { params: { path: { id } } }),
};

export const workHistoryResource: WritableResource<WorkHistory, ValuesOf<WorkHistoryInput> & { isBreak: boolean }> = {
  name: 'workHistory',
  requestPage: (api, query) => api.GET('/work-history', { params: { query } }),
  requestPut: (api, id, body) => api.PUT('/work-history/{id}', { params: { path: { id } }, body }),
  requestDelete: (api, id) => api.DELETE('/work-history/{id}', { params: { path: { id } } }),
};

export const educationResource: WritableResource<Education, ValuesOf<EducationInput>> = {
  name: 'education',
  getTitle: ({ degree }) => degree,
  requestPage: (api, query) => api.GET('/education', { params: { query } }),
  requestPut: (api, id, body) => api.PUT('/education/{id}', { params: { path: { id } }, body }),
  requestDelete: (api, id) => api.DELETE('/education/{id}', { params: { path: { id } } }),
};

export function useWorkHistory(): Loadable<WorkHistory[]> {
  return useRecords(workHistoryResource);
}

export function useEducation(): Loadable<Education[]> {
  return useRecords(educationResource);
}

export function useCareer(): Loadable<Career> {
  const query = combineLoadables(
    useRecordsNewestFirst(resumeResource),
    combineLoadables(useWorkHistory(), useEducation()),
  );
  if (!query.data) return { ...query, data: undefined };
  const [resumes, [workHistory, education]] = query.data;
  return {
    ...query,
    data: { resume: resumes.at(0), workHistory: sortByStart(workHistory), education: sortByStart(education) },
  };
}

function sortByStart<Entry extends Period>(entries: Entry[]): Entry[] {
  return [...entries].sort((first, second) => compareCodeUnits(second.start, first.start));
}
