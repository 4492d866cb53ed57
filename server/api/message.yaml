openapi: 3.0.3
info: { title: Messages, version: 1.0.0 }
paths:
  /conversations:
    get:
      operationId: listConversations
      summary: One workspace's conversations, the most recently active first.
      parameters:
        - $ref: '#/components/parameters/ConversationOrganizationId'
        - $ref: 'common.yaml#/components/parameters/PageCursor'
        - $ref: 'common.yaml#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page. A member's list includes the organizations that they have not written to yet.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Conversation' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /unread-message-count:
    get:
      operationId: countUnreadMessages
      parameters:
        - $ref: '#/components/parameters/ConversationOrganizationId'
      responses:
        '200':
          description: The number of unread messages in one workspace.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnreadMessageCount' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /conversations/{id}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getConversation
      responses:
        '200':
          description: The conversation, without lastMessage.
          content: { application/json: { schema: { $ref: '#/components/schemas/Conversation' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /conversations/{id}/messages:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listMessages
      parameters:
        - $ref: 'common.yaml#/components/parameters/PageCursor'
        - $ref: 'common.yaml#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Message' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    post:
      operationId: sendMessage
      summary: Repeating a message id sends nothing.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MessageInput' } } }
      responses:
        '204': { description: The message is sent. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /conversations/{id}/read:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    post:
      operationId: markMessagesRead
      summary: Marks the other side's messages as read, up to lastMessageId. Admins share one read state.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MessageReadInput' } } }
      responses:
        '204': { description: The messages are read. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /conversations/{id}/files/{fileId}/download:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: fileId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: downloadAttachment
      tags: [raw]
      responses:
        '200':
          description: The original PDF, or the rendition of an image or a protected PDF.
          content: { application/pdf: {} }
        '206': { description: The requested range. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /conversations/{id}/files/{fileId}/thumbnail:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: fileId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: downloadAttachmentThumbnail
      tags: [raw]
      responses:
        '200':
          description: The first page.
          content: { image/jpeg: {} }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /conversations/{id}/files/{fileId}/pages/{pageNumber}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: fileId, in: path, required: true, schema: { type: string, format: uuid } }
      - { name: pageNumber, in: path, required: true, schema: { type: integer, minimum: 1 } }
    get:
      operationId: downloadAttachmentPage
      tags: [raw]
      responses:
        '200':
          description: One page.
          content: { image/jpeg: {} }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/announcements:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    post:
      operationId: sendAnnouncement
      summary: Puts one message in the conversation of each active member. Repeating a message id sends nothing.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AnnouncementInput' } } }
      responses:
        '204': { description: The announcement is sent. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  parameters:
    ConversationOrganizationId:
      name: organizationId
      in: query
      description: An organization that the caller administers. Without it, the caller's own memberships.
      schema: { type: string, format: uuid }
  schemas:
    Conversation:
      type: object
      description: The messages between an active member and the organization's admins. It has the member's id.
      required: [id, title, isOwn]
      properties:
        id: { type: string, format: uuid }
        title: { type: string, description: The name of the other side. }
        isOwn: { type: boolean, description: Whether the caller is the member. }
        lastMessage: { $ref: '#/components/schemas/MessagePreview' }
    MessagePreview:
      type: object
      required: [text, isOutgoing, sentAt, unreadCount]
      properties:
        text: { type: string }
        senderId: { type: string, format: uuid }
        isOutgoing: { type: boolean }
        sentAt: { type: string, format: date-time }
        unreadCount: { type: integer, description: The unread messages in the whole conversation. }
    Message:
      type: object
      required: [id, orgId, senderName, body, isOutgoing, isAnnouncement, isDocumentDeleted, sentAt]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        senderId: { type: string, format: uuid }
        senderName: { type: string }
        recipientId: { type: string, format: uuid, description: Omitted in a message to the admins. }
        body: { type: string }
        documentId: { type: string, format: uuid }
        document: { $ref: 'document.yaml#/components/schemas/Document' }
        isDocumentDeleted: { type: boolean }
        isOutgoing: { type: boolean, description: Whether the caller's side sent it. }
        isAnnouncement: { type: boolean }
        sentAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time }
    MessageInput:
      type: object
      description: Has text, one of the caller's documents, or both.
      required: [id, body]
      properties:
        id: { type: string, format: uuid }
        body: { type: string, maxLength: 4000 }
        documentId: { type: string, format: uuid }
    MessageReadInput:
      type: object
      required: [lastMessageId]
      properties:
        lastMessageId: { type: string, format: uuid }
    AnnouncementInput:
      type: object
      required: [memberIds, message]
      properties:
        memberIds: { type: array, minItems: 1, maxItems: 5000, items: { type: string, format: uuid } }
        message: { $ref: '#/components/schemas/MessageInput' }
    UnreadMessageCount:
      type: object
      required: [unreadCount]
      properties:
        unreadCount: { type: integer }
