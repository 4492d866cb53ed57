openapi: 3.0.3
info: { title: Two-step sign-in, version: 1.0.0 }
paths:
  /me/two-step:
    get:
      operationId: getTwoStepStatus
      responses:
        '200':
          description: Whether the caller signs in with a second step.
          content: { application/json: { schema: { $ref: '#/components/schemas/TwoStepStatus' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /me/two-step/setup:
    post:
      operationId: startTwoStepSetup
      summary: Generates a secret for an authenticator app. It takes effect with POST /me/two-step/enable.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: 'account.yaml#/components/schemas/IdentityProof' } } }
      responses:
        '200':
          description: The secret, which is never returned again.
          content: { application/json: { schema: { $ref: '#/components/schemas/TwoStepSetup' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /me/two-step/enable:
    post:
      operationId: enableTwoStep
      summary: Turns the second step on and ends the caller's other sessions.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TwoStepAnswer' } } }
      responses:
        '200':
          description: The recovery codes, which are never returned again.
          content: { application/json: { schema: { $ref: '#/components/schemas/RecoveryCodes' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /me/two-step/disable:
    post:
      operationId: disableTwoStep
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TwoStepAnswer' } } }
      responses:
        '204': { description: The secret and the recovery codes are deleted. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /me/two-step/recovery-codes:
    post:
      operationId: replaceRecoveryCodes
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TwoStepAnswer' } } }
      responses:
        '200':
          description: New recovery codes. The previous ones no longer work.
          content: { application/json: { schema: { $ref: '#/components/schemas/RecoveryCodes' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/two-step-policy:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getTwoStepPolicy
      responses:
        '200':
          description: The policy, and which admins meet it.
          content: { application/json: { schema: { $ref: '#/components/schemas/TwoStepPolicy' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    put:
      operationId: putTwoStepPolicy
      summary: While it is required, admin operations answer 403 two_step_required to an admin without two-step sign-in.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [isRequired]
              properties:
                isRequired: { type: boolean }
      responses:
        '204': { description: The policy is saved. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    TwoStepCode:
      type: string
      description: Six digits from the authenticator app, or a recovery code. Each works once.
      minLength: 1
      maxLength: 40
    TwoStepAnswer:
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/TwoStepCode' }
    TwoStepStatus:
      type: object
      required: [isEnabled, recoveryCodeCount]
      properties:
        isEnabled: { type: boolean }
        recoveryCodeCount: { type: integer, description: How many recovery codes are unused. }
    TwoStepSetup:
      type: object
      required: [secret, uri]
      properties:
        secret: { type: string, description: The TOTP secret in base32. }
        uri: { type: string, description: The otpauth URI that a QR code carries. }
    RecoveryCodes:
      type: object
      required: [codes]
      properties:
        codes: { type: array, items: { type: string } }
    TwoStepPolicy:
      type: object
      required: [isRequired, admins]
      properties:
        isRequired: { type: boolean }
        admins: { type: array, items: { $ref: '#/components/schemas/AdminTwoStepState' } }
    AdminTwoStepState:
      type: object
      required: [id, name, isEnabled]
      properties:
        id: { type: string, format: uuid, description: The member id. }
        name: { type: string }
        isEnabled: { type: boolean }
