import type { ReactNode } from 'react';

import type { FormDefinition } from '@/api/schema.gen';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';

import { describeTemplate, hasSignatureField } from '../templateRules';

export function TemplateRow({
  template,
  ...rowProps
}: Partial<ListRowProps> & { template: FormDefinition }): ReactNode {
  return (
    <ListRow
      icon={hasSignatureField(template.fields) ? 'create' : 'reader'}
      title={template.title}
      subtitle={describeTemplate(template)}
      {...rowProps}
    />
  );
}
