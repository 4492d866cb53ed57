openapi: 3.0.3
info: { title: Share links, version: 1.0.0 }
paths:
  /packets/{id}/share-links:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listShareLinks
      summary: Lists the packet's links, newest first.
      responses:
        '200':
          description: Every link. A packet has at most 200.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/ShareLink' } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    post:
      operationId: createShareLink
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShareLinkInput' } } }
      responses:
        '201':
          description: The link. Its URL is never returned again.
          content: { application/json: { schema: { $ref: '#/components/schemas/CreatedShareLink' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /share-links/{id}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    delete:
      operationId: revokeShareLink
      responses:
        '204': { description: The link is revoked. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /share-links/{id}/events:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listShareLinkEvents
      summary: Lists the link's views and downloads, newest first.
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
                  items: { type: array, items: { $ref: '#/components/schemas/ShareLinkEvent' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /share/{token}:
    parameters:
      - $ref: '#/components/parameters/ShareToken'
    get:
      operationId: showSharePage
      tags: [raw]
      security: []
      responses:
        default: { $ref: '#/components/responses/SharePage' }
    post:
      operationId: submitPasscode
      tags: [raw]
      security: []
      requestBody:
        content:
          application/x-www-form-urlencoded:
            schema: { type: object, properties: { passcode: { type: string } } }
      responses:
        '303': { description: The passcode is correct. A cookie grants access for 2 hours. }
        default: { $ref: '#/components/responses/SharePage' }
  /share/{token}/packet.pdf:
    parameters:
      - $ref: '#/components/parameters/ShareToken'
    get:
      operationId: downloadSharedPdf
      tags: [raw]
      security: []
      responses:
        '200':
          description: The whole packet.
          content: { application/pdf: {} }
        default: { $ref: '#/components/responses/SharePage' }
  /share/{token}/packet.zip:
    parameters:
      - $ref: '#/components/parameters/ShareToken'
    get:
      operationId: downloadSharedZip
      tags: [raw]
      security: []
      responses:
        '200':
          description: One file per attachment.
          content: { application/zip: {} }
        default: { $ref: '#/components/responses/SharePage' }
  /share/{token}/items/{id}:
    parameters:
      - $ref: '#/components/parameters/ShareToken'
      - { name: id, in: path, required: true, schema: { type: string } }
    get:
      operationId: downloadSharedItem
      tags: [raw]
      security: []
      responses:
        '200':
          description: The pages of one item.
          content: { application/pdf: {} }
        default: { $ref: '#/components/responses/SharePage' }
  /fonts/{name}:
    parameters:
      - { name: name, in: path, required: true, schema: { type: string } }
    get:
      operationId: downloadFont
      tags: [raw]
      security: []
      responses:
        default: { description: A typeface of the public page. }
components:
  parameters:
    ShareToken: { name: token, in: path, required: true, schema: { type: string } }
  responses:
    SharePage:
      description: >-
        The contents or the passcode prompt (200), a missing or wrong passcode (403),
        an unknown, expired or revoked link (404), or a locked link (429).
      content: { text/html: {} }
  schemas:
    ShareLinkInput:
      type: object
      required: [expiresInDays]
      properties:
        expiresInDays: { type: integer, minimum: 1, maximum: 90 }
        passcode: { type: string, description: From 6 characters to 72 bytes. }
        label: { type: string, maxLength: 100 }
    CreatedShareLink:
      type: object
      required: [id, url, expiresAt]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        expiresAt: { type: string, format: date-time }
    ShareLink:
      type: object
      required: [id, packetId, state, hasPasscode, expiresAt, viewCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        packetId: { type: string, format: uuid }
        label: { type: string }
        state: { type: string, enum: [active, expired, revoked] }
        hasPasscode: { type: boolean }
        expiresAt: { type: string, format: date-time }
        revokedAt: { type: string, format: date-time }
        viewCount: { type: integer }
        createdAt: { type: string, format: date-time }
    ShareLinkEvent:
      type: object
      required: [id, kind, occurredAt]
      properties:
        id: { type: integer, format: int64 }
        kind: { type: string, enum: [view, pdf_download, zip_download, item_download] }
        itemTitle: { type: string }
        occurredAt: { type: string, format: date-time }
