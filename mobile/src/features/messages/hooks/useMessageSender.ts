import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import type { MessageInput } from '@/api/schema.gen';
import { useApi, useServices } from '@/contexts/RuntimeContext';
import { type Uploader, useUploads } from '@/features/documents/hooks/useUploads';
import { useWaitForWrites } from '@/sync/useWaitForWrites';

import type { MessageFormValues } from '../messageRules';

/** One conversation, or the members who get an announcement. */
type Destination = { conversationId: string } | { organizationId: string; memberIds: string[] };

interface MessageSender {
  uploader: Uploader;
  sendMessage: (values: MessageFormValues & Destination) => Promise<void>;
}

export function useMessageSender(): MessageSender {
  const api = useApi();
  const { random } = useServices();
  const uploader = useUploads();
  const waitForWrites = useWaitForWrites();
  // A retry of the same content keeps its id, so a message whose reply was lost is not sent twice.
  const unconfirmedMessage = useRef<MessageInput>(null);

  async function sendMessage({ body, fileIds, ...destination }: MessageFormValues & Destination): Promise<void> {
    await uploader.waitForUploads();
    await waitForWrites(fileIds);
    const [documentId] = fileIds;
    const previous = unconfirmedMessage.current;
    const message =
      previous?.body === body && previous.documentId === documentId
        ? previous
        : { id: random.generateId(), body, documentId };
    unconfirmedMessage.current = message;
    if ('conversationId' in destination) {
      await api.POST('/conversations/{id}/messages', {
        params: { path: { id: destination.conversationId } },
        body: message,
      });
    } else {
      const { organizationId: id, memberIds } = destination;
      await api.POST('/organizations/{id}/announcements', { params: { path: { id } }, body: { memberIds, message } });
    }
    unconfirmedMessage.current = null;
  }

  return { uploader, sendMessage: useMutation({ mutationFn: sendMessage }).mutateAsync };
}
