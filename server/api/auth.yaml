openapi: 3.0.3
info: { title: Authentication, version: 1.0.0 }
paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Emails a code. The account is created when the code is verified.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, accountType]
              properties:
                email: { $ref: 'common.yaml#/components/schemas/EmailAddress' }
                password: { type: string, description: From 8 characters to 72 bytes. }
                accountType: { $ref: 'account.yaml#/components/schemas/AccountType' }
      responses:
        '202':
          description: The same reply whether or not the address is registered.
          content: { application/json: { schema: { $ref: '#/components/schemas/Challenge' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /auth/code/request:
    post:
      operationId: requestCode
      summary: Emails a sign-in code that is valid for 10 minutes and 5 attempts.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { $ref: 'common.yaml#/components/schemas/EmailAddress' }
      responses:
        '202':
          description: The same reply whether or not the address is registered.
          content: { application/json: { schema: { $ref: '#/components/schemas/Challenge' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /auth/code/verify:
    post:
      operationId: verifyCode
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [challengeId, code]
              properties:
                challengeId: { type: string, format: uuid }
                code: { type: string, pattern: '^[0-9]{6}$' }
                deviceName: { $ref: 'common.yaml#/components/schemas/Name' }
      responses:
        '200':
          description: A new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        '202':
          description: The account has two-step sign-in. Continue with POST /auth/two-step/verify.
          content: { application/json: { schema: { $ref: '#/components/schemas/TwoStepChallenge' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /auth/login:
    post:
      operationId: logIn
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { $ref: 'common.yaml#/components/schemas/EmailAddress' }
                password: { type: string }
                deviceName: { $ref: 'common.yaml#/components/schemas/Name' }
      responses:
        '200':
          description: A new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        '202':
          description: The account has two-step sign-in. Continue with POST /auth/two-step/verify.
          content: { application/json: { schema: { $ref: '#/components/schemas/TwoStepChallenge' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /auth/two-step/verify:
    post:
      operationId: verifySecondStep
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [twoStepToken, code]
              properties:
                twoStepToken: { type: string, maxLength: 200 }
                code: { $ref: 'twostep.yaml#/components/schemas/TwoStepCode' }
      responses:
        '200':
          description: A new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates both tokens. The old refresh token can be retried until one of the new tokens is used.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [refreshToken]
              properties:
                refreshToken: { type: string, maxLength: 200 }
      responses:
        '200':
          description: The session with new tokens.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /auth/logout:
    post:
      operationId: logOut
      responses:
        '204': { description: The session has ended. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /me/password:
    put:
      operationId: setPassword
      summary: Replaces the password, ends every session and starts a new one.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [newPassword]
              properties:
                newPassword: { type: string }
                currentPassword: { type: string, description: Optional within 15 minutes of a code sign-in. }
                challengeId: { type: string, format: uuid, description: From POST /me/identity-code. }
                code: { type: string, pattern: '^[0-9]{6}$', description: Replaces currentPassword. }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /me/identity-code:
    post:
      operationId: requestIdentityCode
      summary: Emails a code that replaces the password in one change to the account.
      responses:
        '202':
          description: The challenge that the code answers.
          content: { application/json: { schema: { $ref: '#/components/schemas/Challenge' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /me/email/request:
    post:
      operationId: requestEmailChange
      summary: Emails a code to the new address.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [newEmail, proof]
              properties:
                newEmail: { $ref: 'common.yaml#/components/schemas/EmailAddress' }
                proof: { $ref: 'account.yaml#/components/schemas/IdentityProof' }
      responses:
        '202':
          description: The same reply whether or not the new address is registered.
          content: { application/json: { schema: { $ref: '#/components/schemas/Challenge' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /me/email/verify:
    post:
      operationId: confirmEmailChange
      summary: Changes the address and tells the previous one.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [challengeId, code]
              properties:
                challengeId: { type: string, format: uuid }
                code: { type: string, pattern: '^[0-9]{6}$' }
      responses:
        '200':
          description: The updated user.
          content: { application/json: { schema: { $ref: 'account.yaml#/components/schemas/User' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /me/sessions:
    get:
      operationId: listDeviceSessions
      parameters:
        - $ref: 'common.yaml#/components/parameters/PageCursor'
        - $ref: 'common.yaml#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page of the caller's signed-in devices.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/DeviceSession' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /me/sessions/{id}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    delete:
      operationId: endDeviceSession
      responses:
        '204': { description: The device is signed out. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    Challenge:
      type: object
      required: [challengeId]
      properties:
        challengeId: { type: string, format: uuid }
    TwoStepChallenge:
      type: object
      required: [twoStepToken]
      properties:
        twoStepToken: { type: string, description: Valid for 10 minutes and one sign-in. }
    Session:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string, description: A JWT that is valid for 15 minutes. }
        refreshToken: { type: string, description: Valid for 90 days. }
        user: { $ref: 'account.yaml#/components/schemas/User' }
    DeviceSession:
      type: object
      required: [id, isCurrent, createdAt, lastActiveAt]
      properties:
        id: { type: string, format: uuid }
        deviceName: { type: string }
        isCurrent: { type: boolean }
        createdAt: { type: string, format: date-time }
        lastActiveAt: { type: string, format: date-time, description: Accurate to 15 minutes. }
