import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Banner } from '@/components/feedback/Banner';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useSubmission } from '@/components/form/useSubmission';
import { useZodForm } from '@/components/form/useZodForm';
import { Footer } from '@/components/layout/Footer';
import { Row } from '@/components/layout/Stack';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextInput } from '@/components/ui/TextInput';
import { Touchable } from '@/components/ui/Touchable';
import { AttachmentsField } from '@/features/documents/components/AttachmentsField';
import { useDisclosure } from '@/hooks/useDisclosure';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { useMessageSender } from '../hooks/useMessageSender';
import { MAX_BODY_LENGTH, messageSchema } from '../messageRules';

export function Composer({ conversationId }: { conversationId: string }): ReactNode {
  const styles = useStyles();
  const attachmentPanel = useDisclosure();
  const { uploader, sendMessage } = useMessageSender();
  const form = useZodForm(messageSchema, { body: '', fileIds: [] });
  const { field, fieldState } = useController({ control: form.control, name: 'body' });
  const hasAttachment = useWatch({ control: form.control, name: 'fileIds' }).length > 0;
  const hasContent = hasAttachment || field.value.trim() !== '';
  const { submit, isSubmitting, buttonLabel, errorMessage } = useSubmission({
    form,
    submitLabel: 'Send',
    async onSubmit(values) {
      await sendMessage({ ...values, conversationId });
      // Text typed while the message was on its way starts the next one.
      form.reset({ body: form.getValues('body').replace(values.body, ''), fileIds: [] });
      attachmentPanel.close();
    },
  });
  useDiscardGuard(hasContent, () => false);

  const noticeMessage = errorMessage ?? fieldState.error?.message;
  const notice = (
    <>
      {noticeMessage ? <Banner tone="danger" message={noticeMessage} /> : null}
      {(attachmentPanel.isOpen || hasAttachment) && (
        <AttachmentsField form={form} name="fileIds" label="Attachment" uploader={uploader} />
      )}
    </>
  );

  return (
    <Footer notice={notice}>
      <Row gap="sm" isFlexible style={styles.row}>
        <IconButton
          icon="attach"
          label="Attach a document"
          onPress={attachmentPanel.isOpen ? attachmentPanel.close : attachmentPanel.open}
        />
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Write a message"
          maxLength={MAX_BODY_LENGTH}
          value={field.value}
          onChangeText={field.onChange}
          style={[styles.input, field.value === '' && styles.emptyInput]}
        />
        <Touchable
          aria-label={buttonLabel}
          aria-busy={isSubmitting}
          disabled={!hasContent || isSubmitting}
          onPress={submit}
          style={styles.sendButton}
        >
          <Icon name="arrow-up" color="onBrand" size={22} />
        </Touchable>
      </Row>
    </Footer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { alignItems: 'flex-end', marginLeft: -spacing.sm },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 3 * sizes.touchTarget,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 11,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  emptyInput: { height: sizes.touchTarget },
  sendButton: { alignItems: 'center', borderRadius: radii.round, backgroundColor: colors.brand },
}));
