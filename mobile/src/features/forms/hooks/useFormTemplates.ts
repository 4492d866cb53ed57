import { useMutation, useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { FormDefinition, FormTemplate } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import type { Loadable } from '@/utils/loadable';

interface TemplateOperations {
  saveTemplate: (definition: FormDefinition) => Promise<unknown>;
  deleteTemplate: () => Promise<unknown>;
}

export function useFormTemplates(): Loadable<FormTemplate[]> {
  const api = useApi();
  const params = { path: { id: useOrganization().id } };
  return useQuery({
    queryKey: ['organizations', params.path.id, 'formTemplates'],
    queryFn: async () => (await readBody(api.GET('/organizations/{id}/form-templates', { params }))).items,
  });
}

export function useTemplateOperations(templateId: string): TemplateOperations {
  const api = useApi();
  const route = '/organizations/{id}/form-templates/{templateId}';
  const params = { path: { id: useOrganization().id, templateId } };
  return {
    saveTemplate: useMutation({ mutationFn: (body: FormDefinition) => api.PUT(route, { params, body }) }).mutateAsync,
    deleteTemplate: useMutation({ mutationFn: () => api.DELETE(route, { params }) }).mutateAsync,
  };
}
