openapi: 3.0.3
info: { title: Credentials, version: 1.0.0 }
paths:
  /credentials:
    get:
      operationId: listCredentials
      summary: Lists the caller's credentials, archived ones included, in id order.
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
                  items: { type: array, items: { $ref: '#/components/schemas/Credential' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /credentials/{id}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getCredential
      responses:
        '200':
          description: The credential.
          content: { application/json: { schema: { $ref: '#/components/schemas/Credential' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    put:
      operationId: putCredential
      summary: Creates, edits or renews a credential. The last write wins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CredentialInput' } } }
      responses:
        '200':
          description: The stored credential.
          content: { application/json: { schema: { $ref: '#/components/schemas/Credential' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deleteCredential
      summary: Deletes the credential and removes it from packets. Its documents are kept.
      responses:
        '204': { description: The credential no longer exists. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /credentials/{id}/versions:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listEarlierVersions
      summary: Lists the versions that renewals replaced, newest first.
      responses:
        '200':
          description: Every earlier version.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Credential' } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    Credential:
      type: object
      required: [id, ownerId, versionId, versionNumber, category, title, fileIds, archived, status, updatedAt]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        versionId: { type: string, format: uuid }
        versionNumber: { type: integer, description: Starts at 1 and increases with each renewal. }
        category: { $ref: 'common.yaml#/components/schemas/CredentialCategory' }
        title: { type: string }
        number: { type: string }
        issuer: { type: string }
        state: { $ref: 'common.yaml#/components/schemas/StateCode' }
        issuedOn: { type: string, format: date }
        expiresOn: { type: string, format: date }
        ceuHours: { type: number, format: double }
        creditType: { $ref: '#/components/schemas/CreditType' }
        fileIds: { type: array, items: { type: string, format: uuid } }
        archived: { type: boolean }
        status: { $ref: 'common.yaml#/components/schemas/CredentialStatus' }
        updatedAt: { type: string, format: date-time }
        overwrittenRecord: { $ref: '#/components/schemas/Credential' }
    CredentialInput:
      type: object
      required: [category, title, updatedAt]
      properties:
        versionId:
          type: string
          format: uuid
          description: A new id renews, the current id or none edits, and an earlier id is stale.
        category: { $ref: 'common.yaml#/components/schemas/CredentialCategory' }
        title: { $ref: 'common.yaml#/components/schemas/Name' }
        number: { type: string, maxLength: 100 }
        issuer: { type: string, maxLength: 200 }
        state: { $ref: 'common.yaml#/components/schemas/StateCode' }
        issuedOn: { type: string, format: date }
        expiresOn: { type: string, format: date }
        ceuHours: { type: number, format: double, minimum: 0, maximum: 1000 }
        creditType: { $ref: '#/components/schemas/CreditType' }
        fileIds: { type: array, maxItems: 50, uniqueItems: true, items: { type: string, format: uuid } }
        archived: { type: boolean, x-go-type-skip-optional-pointer: true }
        updatedAt: { type: string, format: date-time }
        baseUpdatedAt: { type: string, format: date-time }
    CreditType:
      type: string
      description: The kind of a continuing-education credit.
      enum: [class_a, class_b, category_1, category_1_anesthesia, other]
