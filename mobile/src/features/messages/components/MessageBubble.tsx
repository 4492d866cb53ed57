import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Conversation, Message } from '@/api/schema.gen';
import { Column, Row } from '@/components/layout/Stack';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/UserContext';
import { SharedDocumentRow } from '@/features/documents/components/SharedDocumentRow';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';
import { joinDetails } from '@/utils/text';

import { formatSentTime } from '../messageRules';

interface MessageBubbleProps {
  message: Message;
  conversation: Conversation;
  /** Adds "Sent" or "Read". */
  showsReceipt: boolean;
}

export function MessageBubble({ message, conversation, showsReceipt }: MessageBubbleProps): ReactNode {
  const { body, document, isOutgoing, isAnnouncement } = message;
  const styles = useStyles();
  const isFromAnotherAdmin = message.senderId !== useCurrentUser().id && isOutgoing !== conversation.isOwn;
  const accentColor = isOutgoing ? 'onBrandSecondary' : 'primary';
  return (
    <Column gap="xs" style={isOutgoing ? styles.outgoing : styles.incoming}>
      {body !== '' && (
        <View style={[styles.bubble, isOutgoing ? styles.outgoingBubble : styles.incomingBubble]}>
          {isAnnouncement && (
            <Row gap="xs">
              <Icon name="megaphone" color={accentColor} size={14} />
              <Text variant="chip" color={accentColor}>
                Announcement
              </Text>
            </Row>
          )}
          <Text selectable color={isOutgoing ? 'onBrand' : 'text'}>
            {body}
          </Text>
        </View>
      )}
      {(document !== undefined || message.isDocumentDeleted) && (
        <View style={styles.attachment}>
          <RowGroup>
            {document ? (
              <SharedDocumentRow document={document} collectionPath={`/conversations/${conversation.id}/files`} />
            ) : (
              <ListRow icon="trash" tone="neutral" title="Document deleted" />
            )}
          </RowGroup>
        </View>
      )}
      <Text variant="caption" color="secondaryText" style={styles.details}>
        {joinDetails(
          isFromAnotherAdmin && message.senderName,
          formatSentTime(message),
          showsReceipt && (message.readAt ? 'Read' : 'Sent'),
        )}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  incoming: { alignItems: 'flex-start', marginRight: sizes.touchTarget },
  outgoing: { alignItems: 'flex-end', marginLeft: sizes.touchTarget },
  bubble: {
    maxWidth: '100%',
    gap: 2,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  incomingBubble: { borderBottomLeftRadius: 6, backgroundColor: colors.surface, boxShadow: shadows.card },
  outgoingBubble: { borderBottomRightRadius: 6, backgroundColor: colors.brand },
  attachment: { alignSelf: 'stretch' },
  details: { fontSize: 12, paddingHorizontal: spacing.xs },
}));
