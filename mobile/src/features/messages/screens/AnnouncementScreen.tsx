import type { ReactNode } from 'react';
import { z } from 'zod';

import { useToast } from '@/components/feedback/ToastProvider';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import type { ScreenProps } from '@/config/routes';
import { AttachmentsField } from '@/features/documents/components/AttachmentsField';
import { MemberSelectionForm } from '@/features/organization/components/MemberSelectionForm';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { formatCount } from '@/utils/text';

import { useMessageSender } from '../hooks/useMessageSender';
import { MAX_BODY_LENGTH, memberIdsSchema, messageSchema } from '../messageRules';

const announcementSchema = messageSchema
  .extend({ memberIds: memberIdsSchema })
  .refine(({ body, fileIds }) => body.trim() !== '' || fileIds.length > 0, {
    path: ['body'],
    message: 'Write a message or attach a document.',
  });

export function AnnouncementScreen({ navigation, route }: ScreenProps<'Announcement'>): ReactNode {
  const { body = '', memberIds = [] } = route.params ?? {};
  const organizationId = useOrganization().id;
  const showToast = useToast();
  const { uploader, sendMessage } = useMessageSender();
  const form = useZodForm(announcementSchema, { body, fileIds: [], memberIds });

  async function sendAnnouncement(values: z.infer<typeof announcementSchema>): Promise<void> {
    await sendMessage({ ...values, organizationId });
    showToast(`Sent to ${formatCount(values.memberIds.length, 'person', 'people')}`);
    navigation.goBack();
  }

  return (
    <MemberSelectionForm
      title="New announcement"
      form={form}
      submitLabel="Send announcement"
      onSubmit={sendAnnouncement}
      name="memberIds"
    >
      <TextField
        form={form}
        name="body"
        label="Message"
        placeholder="What should everyone know?"
        hint="Replies go only to your admins."
        kind="paragraph"
        maxLength={MAX_BODY_LENGTH}
      />
      <AttachmentsField form={form} name="fileIds" label="Attachment" uploader={uploader} />
    </MemberSelectionForm>
  );
}
