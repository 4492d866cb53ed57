openapi: 3.0.3
info: { title: Reports, version: 1.0.0 }
paths:
  /organizations/{id}/expirations:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - $ref: '#/components/parameters/ReportDays'
    get:
      operationId: listExpirations
      summary: Lists the shared credentials that have expired or will within the period, earliest first.
      parameters:
        - $ref: 'common.yaml#/components/parameters/PageCursor'
        - $ref: 'common.yaml#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Expiration' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/activity:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listActivity
      summary: Lists the organization's events, newest first.
      parameters:
        - $ref: 'common.yaml#/components/parameters/PageCursor'
        - $ref: 'common.yaml#/components/parameters/PageLimit'
        - { name: memberId, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/ActivityEvent' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /memberships/{id}/activity:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listAccessHistory
      summary: Lists the events that concern the caller's membership, newest first.
      parameters:
        - { name: isDisclosureOnly, in: query, description: 'Keeps only views, downloads and new packet links.', schema: { type: boolean } }
        - $ref: 'common.yaml#/components/parameters/PageCursor'
        - $ref: 'common.yaml#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/ActivityEvent' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/reports/compliance.csv:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: exportCompliance
      tags: [raw]
      responses:
        '200':
          description: One row for each member and requirement.
          content: { text/csv: {} }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/reports/expirations.csv:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - $ref: '#/components/parameters/ReportDays'
    get:
      operationId: exportExpirations
      tags: [raw]
      responses:
        '200':
          description: One row for each credential.
          content: { text/csv: {} }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/reports/activity.csv:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - $ref: '#/components/parameters/ReportDays'
    get:
      operationId: exportActivity
      tags: [raw]
      responses:
        '200':
          description: One row for each event.
          content: { text/csv: {} }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  parameters:
    ReportDays:
      name: days
      in: query
      description: The length of the period; 365 when omitted.
      schema: { type: integer, minimum: 1, maximum: 3650 }
  schemas:
    Expiration:
      type: object
      required: [id, memberId, memberName, memberEmail, category, title, expiresOn, status, isImported]
      properties:
        id: { type: string, format: uuid, description: The id of the credential. }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        memberEmail: { type: string }
        category: { $ref: 'common.yaml#/components/schemas/CredentialCategory' }
        title: { type: string }
        state: { $ref: 'common.yaml#/components/schemas/StateCode' }
        expiresOn: { type: string, format: date }
        status: { $ref: 'common.yaml#/components/schemas/CredentialStatus' }
        isImported: { type: boolean, description: The date comes from a roster file and belongs to an open invitation. }
    ActivityEvent:
      type: object
      required: [id, occurredAt, action, summary, actorName]
      properties:
        id: { type: integer, format: int64 }
        occurredAt: { type: string, format: date-time }
        action: { type: string, description: 'A stable identifier, such as credential.approved.' }
        summary: { type: string }
        detail: { type: string, description: Omitted for admins when it names a credential that is not shared. }
        actorName: { type: string }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
