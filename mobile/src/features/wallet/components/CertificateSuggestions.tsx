import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { Banner } from '@/components/feedback/Banner';
import { Column, Row } from '@/components/layout/Stack';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';

import type { CredentialFormValues } from '../credentialForm';
import { useCertificateDrafts } from '../hooks/useCertificateDrafts';
import { listSuggestedValues, type SuggestedValue } from '../suggestionRules';

/** Offers what a newly attached PDF says. The form changes only when the user accepts a value. */
export function CertificateSuggestions({ form }: { form: UseFormReturn<CredentialFormValues> }): ReactNode {
  const navigation = useNavigation();
  const { fileIds = [], ...values } = useWatch({ control: form.control });
  // A form that opens with a title already reflects the files that it opens with.
  const [ignoredIds, setIgnoredIds] = useState(values.title ? fileIds : []);
  const drafts = useCertificateDrafts(fileIds.filter((id) => !ignoredIds.includes(id)));
  const draft = drafts.find(({ suggestion }) => Object.keys(suggestion.data ?? {}).length > 0);
  const suggestion = draft?.suggestion.data;
  if (!draft || !suggestion) return null;

  const suggestedValues = listSuggestedValues(suggestion, values);
  const fillableValues = suggestedValues.filter(({ isConflicting }) => !isConflicting);
  const otherCredentialIds = drafts
    .filter(
      ({ suggestion: { data } }) => data?.title && (data.title !== suggestion.title || data.state !== suggestion.state),
    )
    .map(({ id }) => id);

  function applyValues(accepted: SuggestedValue[]): void {
    for (const { name, value } of accepted) {
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
      if ((name === 'title' || name === 'ceuHours') && suggestion?.category)
        form.setValue('category', suggestion.category);
      if (name === 'expiresOn') form.setValue('doesNotExpire', false);
    }
  }

  function moveToDrafts(): void {
    form.setValue(
      'fileIds',
      fileIds.filter((id) => !otherCredentialIds.includes(id)),
    );
    navigation.navigate('CertificateDrafts', { documentIds: otherCredentialIds });
  }

  return (
    <>
      {suggestedValues.length > 0 && (
        <Card>
          <Row>
            <IconTile icon="sparkles" />
            <Column gap="none" isFlexible>
              <Text role="heading" variant="strong">
                Suggestions
              </Text>
              <Text variant="caption" color="secondaryText" numberOfLines={2}>{`Read from ${draft.name}`}</Text>
            </Column>
            <IconButton
              icon="close"
              label="Dismiss suggestions"
              onPress={() => setIgnoredIds([...ignoredIds, draft.id])}
            />
          </Row>
          <RowGroup isInset>
            {suggestedValues.map((suggested) => (
              <Row key={suggested.name}>
                <Column isFlexible>
                  <DetailRow label={suggested.label} value={suggested.displayValue} />
                </Column>
                {suggested.isConflicting && (
                  <TextButton
                    label="Replace"
                    accessibilityLabel={`Replace ${suggested.label}`}
                    onPress={() => applyValues([suggested])}
                  />
                )}
              </Row>
            ))}
          </RowGroup>
          {fillableValues.length > 0 && (
            <Button
              isCompact
              label="Fill empty fields"
              variant="secondary"
              onPress={() => applyValues(fillableValues)}
            />
          )}
        </Card>
      )}
      {otherCredentialIds.length > 0 && (
        <Banner
          tone="primary"
          icon="documents"
          message="These files look like different credentials."
          action={{ label: 'Split up', onPress: moveToDrafts }}
        />
      )}
    </>
  );
}
