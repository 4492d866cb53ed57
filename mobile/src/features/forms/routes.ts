import type { FormDefinition } from '@/api/schema.gen';
import type { FeatureRoutes } from '@/config/routes';
import { scopeToOrganization } from '@/features/workspace/scopeToOrganization';

import { FormBuilderScreen } from './screens/FormBuilderScreen';
import { FormPreviewScreen } from './screens/FormPreviewScreen';
import { FormTemplateScreen } from './screens/FormTemplateScreen';
import { FormTemplatesScreen } from './screens/FormTemplatesScreen';

declare global {
  interface RouteParams {
    FormTemplates: undefined;
    FormTemplate: { templateId: string };
    /** Without `templateId`, `draft` is a starter form or a form to duplicate. */
    FormBuilder: { templateId?: string; draft: FormDefinition } | undefined;
    FormPreview: { definition: FormDefinition };
  }
}

export const formRoutes: FeatureRoutes = {
  lists: scopeToOrganization({ FormTemplates: FormTemplatesScreen }),
  details: scopeToOrganization({ FormTemplate: FormTemplateScreen }),
  forms: scopeToOrganization({ FormBuilder: FormBuilderScreen, FormPreview: FormPreviewScreen }),
};
