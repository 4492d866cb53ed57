import type { FeatureRoutes } from '@/config/routes';
import { scopeToOrganization } from '@/features/workspace/scopeToOrganization';

import { AnnouncementScreen } from './screens/AnnouncementScreen';
import { ConversationScreen } from './screens/ConversationScreen';
import { ConversationsScreen } from './screens/ConversationsScreen';

declare global {
  interface RouteParams {
    Conversations: undefined;
    Conversation: { memberId: string };
    /** The same screen for an admin's link, which also switches to the organization's workspace. */
    OrganizationConversation: { memberId: string };
    Announcement: { memberIds: string[]; body: string } | undefined;
  }
}

export const messageRoutes: FeatureRoutes = {
  lists: { Conversations: ConversationsScreen },
  details: {
    Conversation: ConversationScreen,
    ...scopeToOrganization({ OrganizationConversation: ConversationScreen }),
  },
  forms: scopeToOrganization({ Announcement: AnnouncementScreen }),
  links: {
    Conversation: 'conversations/:memberId',
    OrganizationConversation: 'organizations/:organizationId/conversations/:memberId',
  },
};
