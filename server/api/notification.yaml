openapi: 3.0.3
info: { title: Notifications, version: 1.0.0 }
paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: One workspace's Inbox, newest first.
      parameters:
        - $ref: '#/components/parameters/InboxOrganizationId'
        - { name: unreadOnly, in: query, schema: { type: boolean } }
        - $ref: 'common.yaml#/components/parameters/PageCursor'
        - $ref: 'common.yaml#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page of entries.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /open:
    get:
      operationId: showAppLinkPage
      summary: The page behind the button of an email. It links to the app's screen at path.
      tags: [raw]
      security: []
      parameters:
        - { name: path, in: query, required: true, schema: { type: string, maxLength: 200, pattern: '^/[a-z0-9/-]+$' } }
      responses:
        '200':
          description: A page with a capnora:// link.
          content: { text/html: {} }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /notifications/unread-count:
    get:
      operationId: countUnreadNotifications
      parameters:
        - $ref: '#/components/parameters/InboxOrganizationId'
      responses:
        '200':
          description: The number of unread entries in one workspace's Inbox.
          content:
            application/json:
              schema: { type: object, required: [unreadCount], properties: { unreadCount: { type: integer } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      parameters:
        - $ref: '#/components/parameters/InboxOrganizationId'
      responses:
        '204': { description: Every entry of the workspace's Inbox is read. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /notifications/{id}/read:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    post:
      operationId: markNotificationRead
      responses:
        '204': { description: The entry is read. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /me/notification-settings:
    get:
      operationId: getNotificationSettings
      responses:
        '200':
          description: The caller's channels.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    put:
      operationId: putNotificationSettings
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } }
      responses:
        '204': { description: The settings are saved. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /me/push-device:
    get:
      operationId: getPushRegistration
      responses:
        '200':
          description: What the server can push to, and the registration of the caller's session.
          content: { application/json: { schema: { $ref: '#/components/schemas/PushRegistration' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    put:
      operationId: putPushDevice
      summary: Registers the phone of the caller's session. A token belongs to the last session that registered it.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushDevice' } } }
      responses:
        '204': { description: The phone is registered. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deletePushDevice
      responses:
        '204': { description: The phone is not registered. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  parameters:
    InboxOrganizationId:
      name: organizationId
      in: query
      description: Selects the caller's entries in an admin workspace. Without it, the personal workspace.
      schema: { type: string, format: uuid }
  schemas:
    Notification:
      type: object
      required: [id, kind, title, body, path, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string }
        title: { type: string }
        body: { type: string }
        path: { type: string, description: The app's deep link to the related screen. }
        createdAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time }
    NotificationSettings:
      type: object
      required: [emailEnabled, pushEnabled]
      properties:
        emailEnabled: { type: boolean, description: A reminder that no phone can show is emailed regardless. }
        pushEnabled: { type: boolean }
    PushPlatform:
      type: string
      enum: [ios, android]
    PushDevice:
      type: object
      required: [platform]
      properties:
        platform: { $ref: '#/components/schemas/PushPlatform' }
        token:
          type: string
          pattern: '^[\w:-]+$'
          maxLength: 1000
          description: The APNs or FCM device token. A phone without one schedules its reminders locally.
    PushRegistration:
      type: object
      required: [supportedPlatforms]
      properties:
        supportedPlatforms: { type: array, items: { $ref: '#/components/schemas/PushPlatform' } }
        device: { $ref: '#/components/schemas/PushDevice' }
