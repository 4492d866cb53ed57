import type { ReactNode } from 'react';

import type { FormTemplate } from '@/api/schema.gen';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';

import { describeTemplate, hasSignatureField } from '../templateRules';

export function TemplateRow({ template, ...rowProps }: Partial<ListRowProps> & { template: FormTemplate }): ReactNode {
  return (
    <ListRow
      icon={hasSignatureField(template.fields) ? 'create' : 'reader'}
      title={template.title}
      subtitle={describeTemplate(template)}
      {...rowProps}
    />
  );
}
