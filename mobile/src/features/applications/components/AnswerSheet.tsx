import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Application, ApplicationAnswer, ApplicationField } from '@/api/schema.gen';
import { Sheet } from '@/components/feedback/Sheet';
import { Field, useInputBoxStyle } from '@/components/form/Field';
import { OptionSheet } from '@/components/form/OptionSheet';
import { PickerField } from '@/components/form/PickerField';
import { Row } from '@/components/layout/Stack';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { TextInput } from '@/components/ui/TextInput';
import { useDisclosure } from '@/hooks/useDisclosure';

import { FieldLocator } from './FieldLocator';

interface AnswerInputProps {
  application: Application;
  field: ApplicationField;
  answer: ApplicationAnswer;
  onChange: (answer: ApplicationAnswer) => void;
}

interface AnswerSheetProps extends AnswerInputProps {
  documentId: string;
  fieldIndex: number;
  /** Null closes the sheet. */
  onMove: (fieldIndex: number | null) => void;
}

/** Edits one answer under the part of the page that holds its field. */
export function AnswerSheet({ documentId, fieldIndex, onMove, ...inputProps }: AnswerSheetProps): ReactNode {
  const { application, field, answer, onChange } = inputProps;
  const { sources } = application;
  const sourceSheet = useDisclosure();
  const isLast = fieldIndex === application.fields.length - 1;

  // Two modal sheets would hide each other from screen readers.
  if (sourceSheet.isOpen) {
    return (
      <OptionSheet
        title="From your records"
        options={sources.map(({ key, label, value }) => ({ value: key, label, description: value, keywords: [value] }))}
        selectedValue={answer.sourceKey}
        onSelect={(sourceKey) =>
          onChange({ sourceKey, value: sources.find(({ key }) => key === sourceKey)?.value ?? '' })
        }
        onClose={sourceSheet.close}
      />
    );
  }
  return (
    <Sheet
      title={field.label}
      subtitle={`Page ${field.position.pageNumber} · Field ${fieldIndex + 1} of ${application.fields.length}`}
      onClose={() => onMove(null)}
    >
      <FieldLocator documentId={documentId} position={field.position} />
      {field.options.length === 0 ? (
        <TextAnswer key={fieldIndex} {...inputProps} onChooseSource={sourceSheet.open} />
      ) : (
        <ChoiceAnswer {...inputProps} />
      )}
      <Row>
        <Button
          isFlexible
          label="Previous"
          variant="secondary"
          isDisabled={fieldIndex === 0}
          onPress={() => onMove(fieldIndex - 1)}
        />
        <Button
          isFlexible
          label={isLast ? 'Done' : 'Next field'}
          onPress={() => onMove(isLast ? null : fieldIndex + 1)}
        />
      </Row>
    </Sheet>
  );
}

function TextAnswer({
  application: { sources },
  field,
  answer,
  onChange,
  onChooseSource,
}: AnswerInputProps & { onChooseSource: () => void }): ReactNode {
  // Props reach a sheet one render late, which would move the caret of a controlled input.
  const [draft, setDraft] = useState(answer);

  function updateAnswer(updated: ApplicationAnswer): void {
    setDraft(updated);
    onChange(updated);
  }

  return (
    <>
      <Field label="Answer">
        <View style={useInputBoxStyle({ isInvalid: false })}>
          <TextInput
            aria-label="Answer"
            value={draft.value}
            maxLength={field.maxLength}
            multiline={field.isMultiline}
            autoCorrect={false}
            onChangeText={(value) => updateAnswer({ value, sourceKey: undefined })}
          />
        </View>
      </Field>
      <PickerField
        label="From your records"
        placeholder="Choose a value"
        icon="chevron-down"
        displayValue={sources.find(({ key }) => key === draft.sourceKey)?.label}
        onPress={onChooseSource}
      />
    </>
  );
}

function ChoiceAnswer({ field: { options }, answer, onChange }: AnswerInputProps): ReactNode {
  return (
    <RowGroup isInset>
      {options.map(({ value, label }, index) => (
        <ListRow
          key={index}
          title={label}
          selection={{ role: options.length === 1 ? 'checkbox' : 'radio', isSelected: value === answer.value }}
          onPress={() => onChange({ value: value === answer.value ? '' : value })}
        />
      ))}
    </RowGroup>
  );
}
