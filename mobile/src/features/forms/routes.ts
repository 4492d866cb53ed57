import type { FormDefinition } from '@/api/schema.gen';
import type { FeatureRoutes } from '@/config/routes';
import { scopeToOrganization } from '@/features/workspace/scopeToOrganization';

import { FormBuilderScreen, FormPreviewScreen } from './screens/FormBuilderScreens';
import { FormTemplateScreen } from './screens/FormTemplateScreen';
import { FormTemplatesScreen } from './screens/FormTemplatesScreen';

declare global {
  interface RouteParams {
    FormTemplates: undefined;
    FormTemplate: { templateId: string };
    FormBuilder: { templateId: string; isCopy?: boolean } | undefined;
    FormPreview: { definition: FormDefinition };
  }
}

export const formRoutes: FeatureRoutes = {
  lists: scopeToOrganization({ FormTemplates: FormTemplatesScreen }),
  details: scopeToOrganization({ FormTemplate: FormTemplateScreen }),
  forms: scopeToOrganization({ FormBuilder: FormBuilderScreen, FormPreview: FormPreviewScreen }),
};
