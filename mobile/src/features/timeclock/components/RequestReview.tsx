import type { ReactNode } from 'react';
import { z } from 'zod';

import { useToast } from '@/components/feedback/ToastProvider';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Row } from '@/components/layout/Stack';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';

import { RequestCard, type RequestCardProps } from './RequestCard';
import { useDecideCorrection } from '../hooks/useTimesheets';

const declineSchema = z.object({ note: z.string().trim().min(1, 'Say why you’re declining it.') });

export function RequestReview({ request, punches }: RequestCardProps): ReactNode {
  const decideCorrection = useDecideCorrection(request.id);
  const showToast = useToast();
  const declineSheet = useDisclosure();
  const acceptance = useAction(async () => {
    await decideCorrection({ isAccepted: true });
    showToast('Correction accepted');
  });

  async function declineRequest({ note }: { note: string }): Promise<void> {
    await decideCorrection({ isAccepted: false, note });
    declineSheet.close();
    showToast('Request declined');
  }

  return (
    <RequestCard request={request} punches={punches}>
      <Row canWrap>
        <Button isFlexible isCompact variant="danger" label="Decline" onPress={declineSheet.open} />
        <Button isFlexible isCompact label="Accept" isLoading={acceptance.isRunning} onPress={acceptance.run} />
      </Row>
      {declineSheet.isOpen && <DeclineSheet onSubmit={declineRequest} onClose={declineSheet.close} />}
    </RequestCard>
  );
}

function DeclineSheet(props: {
  onSubmit: (values: { note: string }) => Promise<void>;
  onClose: () => void;
}): ReactNode {
  const form = useZodForm(declineSchema, { note: '' });
  return (
    <FormSheet {...props} form={form} title="Decline this request" submitLabel="Decline request" submitVariant="danger">
      <TextField form={form} name="note" label="Reason" hint="The member sees this." kind="paragraph" maxLength={500} />
    </FormSheet>
  );
}
