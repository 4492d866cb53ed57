import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { z } from 'zod';

import type { ClosureSummary } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { useToast } from '@/components/feedback/ToastProvider';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Header } from '@/components/layout/Header';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';

import { listDeletedRecords } from '../closureRules';
import { FinalPayroll } from '../components/FinalPayroll';
import { useClosureSummary } from '../hooks/useClosureSummary';
import { useOrganizationOperations } from '../hooks/useOrganizationOperations';

const TITLE = 'Close organization';

const schema = z.object({
  discardsUnapprovedHours: z.boolean(),
  confirmation: z
    .string()
    .trim()
    .regex(/^close$/i, 'Type the word CLOSE.'),
});

export function CloseOrganizationScreen(): ReactNode {
  return (
    <LoadedContent query={useClosureSummary()} fallbackHeader={<Header title={TITLE} />}>
      {(summary) => <ClosureForm summary={summary} />}
    </LoadedContent>
  );
}

function ClosureForm({ summary }: { summary: ClosureSummary }): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const { id, name } = useOrganization();
  const { closeOrganization } = useOrganizationOperations(id);
  const form = useZodForm(schema, { discardsUnapprovedHours: false, confirmation: '' });
  const hasOwnFiles = summary.fileCount + summary.signedFormCount > 0;

  async function submitClosure({ discardsUnapprovedHours }: z.infer<typeof schema>): Promise<void> {
    await closeOrganization({ discardsUnapprovedHours });
    showToast('Organization closed');
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <FormScreen
      isStep
      title={TITLE}
      form={form}
      submitLabel="Close for good"
      submitVariant="danger"
      onSubmit={submitClosure}
    >
      <Banner tone="danger" title="This can’t be undone." message={`Closing deletes every record of ${name}.`} />
      <FinalPayroll summary={summary} />
      <SectionHeader
        title="What you lose"
        action={hasOwnFiles ? { label: 'Open the vault', onPress: () => navigation.navigate('Vault') } : undefined}
      />
      <RowGroup>
        {listDeletedRecords(summary).map((row) => (
          <ListRow key={row.title} tone="neutral" {...row} />
        ))}
      </RowGroup>
      {summary.unapprovedHours && (
        <SwitchField
          form={form}
          name="discardsUnapprovedHours"
          label="Delete unapproved hours"
          hint="No record of them will be left."
        />
      )}
      <TextField form={form} name="confirmation" kind="identifier" label="Type CLOSE to confirm" />
    </FormScreen>
  );
}
