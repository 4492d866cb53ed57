openapi: 3.0.3
info: { title: Account, version: 1.0.0 }
paths:
  /me:
    get:
      operationId: getCurrentUser
      responses:
        '200':
          description: The signed-in user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    patch:
      operationId: updateCurrentUser
      summary: Changes the given fields and keeps the others.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserPatch' } } }
      responses:
        '200':
          description: The updated user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deleteCurrentUser
      summary: Ends sessions, links and sharing at once. Rows and files are purged 14 days later.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/IdentityProof' } } }
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /me/graduation:
    post:
      operationId: graduateCurrentUser
      summary: Makes a trainee a provider and changes nothing else.
      responses:
        '200':
          description: The updated user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /me/export:
    get:
      operationId: downloadAccountExport
      tags: [raw]
      responses:
        '200':
          description: Every record as JSON and every original file.
          content: { application/zip: {} }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /me/export/summary:
    get:
      operationId: getExportSummary
      responses:
        '200':
          description: The files that the export would hold, by which a client shows progress.
          content: { application/json: { schema: { $ref: '#/components/schemas/ExportSummary' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    AccountType:
      type: string
      enum: [provider, trainee, admin]
    User:
      type: object
      required: [id, email, name, accountType, timeZone, leadTimeDays, hasPassword, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        name: { type: string, description: Empty until the profile is set up. }
        profession: { $ref: 'common.yaml#/components/schemas/Profession' }
        npi: { type: string }
        homeState: { $ref: 'common.yaml#/components/schemas/StateCode' }
        accountType: { $ref: '#/components/schemas/AccountType' }
        timeZone: { type: string }
        leadTimeDays: { type: integer, description: Days before expiry from which a credential is expiring. }
        hasPassword: { type: boolean }
        createdAt: { type: string, format: date-time }
    UserPatch:
      type: object
      properties:
        name: { $ref: 'common.yaml#/components/schemas/Name' }
        profession: { $ref: 'common.yaml#/components/schemas/Profession' }
        npi: { type: string, pattern: '^([0-9]{10})?$', description: An empty string removes the NPI. }
        homeState: { $ref: 'common.yaml#/components/schemas/StateCode' }
        timeZone: { type: string, maxLength: 64, description: An IANA time zone name. }
        leadTimeDays: { type: integer, minimum: 1, maximum: 365 }
    IdentityProof:
      type: object
      description: The password, or the challengeId and code from POST /me/identity-code.
      properties:
        password: { type: string }
        challengeId: { type: string, format: uuid }
        code: { type: string, pattern: '^[0-9]{6}$' }
    ExportSummary:
      type: object
      required: [fileCount, fileSizeBytes]
      properties:
        fileCount: { type: integer }
        fileSizeBytes: { type: integer, format: int64 }
