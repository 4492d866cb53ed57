import type { ReactNode } from 'react';

import type { FormFieldType, FormSubmission } from '@/api/schema.gen';
import { Column } from '@/components/layout/Stack';
import { RowGroup } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { SharedDocumentRow } from '@/features/documents/components/SharedDocumentRow';
import { spacing } from '@/theme/metrics';
import { formatDate } from '@/utils/dates';

/** The PDF and the answers of a submitted form. */
export function SubmissionSummary({ submission }: { submission: FormSubmission }): ReactNode {
  const { id, form, values = {}, document } = submission;
  const answeredFields = form.fields.filter(({ type }) => type !== 'signature');
  return (
    <>
      <RowGroup>
        {document && <SharedDocumentRow document={document} collectionPath={`/requests/${id}/files`} />}
      </RowGroup>
      {answeredFields.length > 0 && <SectionHeader title="Answers" />}
      <RowGroup>
        {answeredFields.map((field) => (
          <Column key={field.key} gap="none" style={{ paddingVertical: spacing.md }}>
            <Text variant="caption" color="secondaryText">
              {field.label}
            </Text>
            <Text variant={field.multiline ? 'body' : 'strong'}>{formatAnswer(field.type, values[field.key])}</Text>
          </Column>
        ))}
      </RowGroup>
    </>
  );
}

function formatAnswer(type: FormFieldType, value: string | boolean = ''): string {
  if (typeof value === 'boolean') return value ? 'Checked' : 'Not checked';
  if (value === '') return 'No answer';
  return type === 'date' ? formatDate(value) : value;
}
