openapi: 3.0.3
info: { title: Reminders, version: 1.0.0 }
paths:
  /reminders:
    get:
      operationId: listReminders
      summary: The caller's upcoming reminders, soonest first, one per threshold and channel.
      parameters:
        - { name: credentialId, in: query, schema: { type: string, format: uuid } }
        - { name: channel, in: query, schema: { $ref: '#/components/schemas/ReminderChannel' } }
        - $ref: 'common.yaml#/components/parameters/PageCursor'
        - $ref: 'common.yaml#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page of reminders.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Reminder' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /me/reminder-settings:
    get:
      operationId: getReminderSettings
      responses:
        '200':
          description: The caller's thresholds.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReminderSettings' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    put:
      operationId: putReminderSettings
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReminderSettings' } } }
      responses:
        '204': { description: The settings are saved. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    ReminderChannel:
      type: string
      enum: [push, email]
    Reminder:
      type: object
      required: [id, credentialId, daysBefore, sendOn, sendAt, channel, title, body, path]
      properties:
        id: { type: string, format: uuid }
        credentialId: { type: string, format: uuid }
        daysBefore: { type: integer }
        sendOn: { type: string, format: date }
        sendAt: { type: string, format: date-time, description: The owner's morning on sendOn. }
        channel: { $ref: '#/components/schemas/ReminderChannel' }
        title: { type: string }
        body: { type: string }
        path: { type: string }
    ReminderSettings:
      type: object
      required: [extraDaysBefore]
      properties:
        extraDaysBefore:
          type: array
          description: Thresholds besides 90, 60, 30, 7 and 0 days, which always apply.
          maxItems: 10
          uniqueItems: true
          items: { type: integer, minimum: 1, maximum: 365 }
