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
