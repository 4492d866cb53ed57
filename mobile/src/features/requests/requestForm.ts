import { z } from 'zod';

import type { CredentialCategory, MemberRequestInput } from '@/api/schema.gen';
import { memberIdsSchema } from '@/features/messages/messageRules';

export const requestSchema = z
  .object({
    kind: z.enum(['form', 'upload']),
    templateId: z.string(),
    title: z.string().trim().max(200, 'Use 200 characters or fewer.'),
    category: z.custom<CredentialCategory>(),
    dueOn: z.string(),
    note: z.string().trim(),
    memberIds: memberIdsSchema,
  })
  .refine(({ kind, templateId }) => kind !== 'form' || templateId !== '', {
    path: ['templateId'],
    message: 'Choose a form.',
  })
  .refine(({ kind, title }) => kind !== 'upload' || title !== '', {
    path: ['title'],
    message: 'Choose the document you need.',
  });

export type RequestFormValues = z.infer<typeof requestSchema>;

export function toRequestInput({
  kind,
  templateId,
  title,
  category,
  dueOn,
  note,
  memberIds,
}: RequestFormValues): MemberRequestInput {
  const subject = kind === 'form' ? { templateId } : { upload: { title, category } };
  return { ...subject, memberIds, note, dueOn: dueOn || undefined };
}
