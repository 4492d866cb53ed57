import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { ImportSettings, SpreadsheetImport } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { ChipField } from '@/components/form/ChipField';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { Header } from '@/components/layout/Header';
import { Card } from '@/components/ui/Card';
import type { ScreenProps } from '@/config/routes';
import { useCatalog } from '@/features/wallet/hooks/useCatalog';
import { toOptions } from '@/utils/collections';

import { useImport, useImportOperations } from '../hooks/useImport';

const TITLE = 'Match columns';
const DATE_ORDER_OPTIONS = toOptions({ month_first: 'Month first', day_first: 'Day first' });
const ROW_CREDENTIAL_LABEL = 'The one named in each row';

export function ImportColumnsScreen({ route }: ScreenProps<'ImportColumns'>): ReactNode {
  return (
    <LoadedContent query={useImport(route.params.importId)} fallbackHeader={<Header isModal title={TITLE} />}>
      {(current) => <ColumnsForm current={current} />}
    </LoadedContent>
  );
}

function ColumnsForm({ current: { id, fields, settings, preview } }: { current: SpreadsheetImport }): ReactNode {
  const navigation = useNavigation();
  const { saveSettings } = useImportOperations(id);
  const initialDateOrder = settings.dateOrder ?? (preview.message === undefined ? 'month_first' : undefined);
  const form = useForm<ImportSettings>({ defaultValues: { ...settings, dateOrder: initialDateOrder } });
  const [sheetName, mappings = []] = useWatch({ control: form.control, name: ['sheetName', 'mappings'] });
  const { sheetNames = [], columns = [], message } = preview;
  // A sheet that could not be read has no mappings, and `columns` are still those of the sheet before it.
  const isPreviewedSheet = sheetName === settings.sheetName && settings.mappings !== undefined;
  const hasTitleColumn = mappings.some(({ field }) => field === 'title');
  const fieldOptions = [{ value: '', label: 'Leave out' }, ...fields.map(({ key, label }) => ({ value: key, label }))];
  const titleOptions = [
    { value: '', label: ROW_CREDENTIAL_LABEL },
    ...useCatalog().map(({ title, aliases }) => ({ value: title, label: title, keywords: aliases })),
  ];

  function belongsToCredential(fieldKey: string | undefined): boolean {
    return fields.some((field) => field.key === fieldKey && field.belongsToCredential);
  }

  async function applySettings(values: ImportSettings): Promise<void> {
    const chosenMappings = values.mappings?.map((mapping) =>
      belongsToCredential(mapping.field) ? mapping : { field: mapping.field },
    );
    // Until the user chooses an order, the server keeps checking for day-first dates.
    const dateOrder = values.dateOrder === initialDateOrder ? settings.dateOrder : values.dateOrder;
    await saveSettings({ ...values, dateOrder, mappings: isPreviewedSheet ? chosenMappings : undefined });
    navigation.goBack();
  }

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Update preview" onSubmit={applySettings}>
      {message !== undefined && <Banner tone="warning" message={message} />}
      {sheetNames.length > 1 && (
        <SelectField
          form={form}
          name="sheetName"
          label="Sheet"
          hint={isPreviewedSheet ? undefined : 'Update the preview to see this sheet’s columns.'}
          options={sheetNames.map((name) => ({ value: name, label: name }))}
        />
      )}
      <ChipField
        form={form}
        name="dateOrder"
        label="Date order"
        hint="With the month first, 3/4/2028 is March 4."
        options={DATE_ORDER_OPTIONS}
      />
      {isPreviewedSheet &&
        columns.map(({ header, sample }, index) => {
          const { field, credentialTitle } = mappings[index] ?? {};
          return (
            <Card key={index}>
              <SelectField
                form={form}
                name={`mappings.${index}.field`}
                label={header}
                placeholder="Leave out"
                hint={sample === '' ? 'This column is empty.' : `First value: ${sample}`}
                options={fieldOptions}
              />
              {belongsToCredential(field) && (!hasTitleColumn || credentialTitle !== undefined) && (
                <SelectField
                  form={form}
                  name={`mappings.${index}.credentialTitle`}
                  label="Of which credential"
                  placeholder={ROW_CREDENTIAL_LABEL}
                  allowsCustomValue
                  options={titleOptions}
                />
              )}
            </Card>
          );
        })}
    </FormScreen>
  );
}
