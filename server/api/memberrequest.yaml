openapi: 3.0.3
info: { title: Member requests, version: 1.0.0 }
paths:
  /organizations/{id}/requests:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listOrganizationRequests
      summary: Lists requests, newest first. Of a former member's, only the completed ones appear.
      parameters:
        - { name: state, in: query, schema: { $ref: '#/components/schemas/MemberRequestState' } }
        - { name: memberId, in: query, schema: { type: string, format: uuid } }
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
                  items: { type: array, items: { $ref: '#/components/schemas/MemberRequest' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    post:
      operationId: sendMemberRequests
      summary: Asks invited or active members for a form or a document. A member who has the same request open is skipped.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberRequestInput' } } }
      responses:
        '200':
          description: The requests that were created.
          content: { application/json: { schema: { $ref: '#/components/schemas/SentMemberRequests' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/request-counts:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: countMemberRequests
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberRequestCounts' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /requests:
    get:
      operationId: listOwnRequests
      summary: Lists the requests to the caller, newest first.
      parameters:
        - { name: state, in: query, schema: { $ref: '#/components/schemas/MemberRequestState' } }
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
                  items: { type: array, items: { $ref: '#/components/schemas/MemberRequest' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /requests/{id}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getMemberRequest
      summary: For the member and for the organization's admins.
      responses:
        '200':
          description: The request, with its form.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberRequestDetail' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /requests/{id}/cancel:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    post:
      operationId: cancelMemberRequest
      summary: For admins. A completed request is refused.
      responses:
        '204': { description: The request is cancelled. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /requests/{id}/answer:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    post:
      operationId: answerUploadRequest
      summary: Completes an upload request with a credential that has a document, and grants it to the organization.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UploadAnswerInput' } } }
      responses:
        '204': { description: The request is completed. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /requests/{id}/submission:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    post:
      operationId: submitForm
      summary: Signs the form. Repeating it changes nothing.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: 'form.yaml#/components/schemas/FormSubmissionInput' } } }
      responses:
        '200':
          description: The completed request.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberRequestDetail' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /requests/{id}/files/{fileId}/download:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: fileId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: downloadSignedForm
      tags: [raw]
      responses:
        '200':
          description: The signed PDF, with the same bytes for the member and for admins.
          content: { application/pdf: {} }
        '206': { description: The requested range. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /requests/{id}/files/{fileId}/thumbnail:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: fileId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: downloadSignedFormThumbnail
      tags: [raw]
      responses:
        '200':
          description: The first page.
          content: { image/jpeg: {} }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /requests/{id}/files/{fileId}/pages/{pageNumber}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: fileId, in: path, required: true, schema: { type: string, format: uuid } }
      - { name: pageNumber, in: path, required: true, schema: { type: integer, minimum: 1 } }
    get:
      operationId: downloadSignedFormPage
      tags: [raw]
      responses:
        '200':
          description: One page.
          content: { image/jpeg: {} }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    MemberRequestKind:
      type: string
      enum: [upload, fill_form, sign_form]
    MemberRequestState:
      type: string
      enum: [open, completed, cancelled]
    MemberRequest:
      type: object
      required: [id, orgId, organizationName, memberId, memberName, kind, title, note, state, createdAt]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        organizationName: { type: string }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        kind: { $ref: '#/components/schemas/MemberRequestKind' }
        title: { type: string }
        note: { type: string }
        category: { $ref: 'common.yaml#/components/schemas/CredentialCategory' }
        state: { $ref: '#/components/schemas/MemberRequestState' }
        dueOn: { type: string, format: date }
        createdAt: { type: string, format: date-time }
        closedAt: { type: string, format: date-time }
        followUpAt: { type: string, format: date-time, description: When the member is next reminded. }
    MemberRequestDetail:
      type: object
      required: [request, isRecipient, isMemberActive]
      properties:
        request: { $ref: '#/components/schemas/MemberRequest' }
        isRecipient: { type: boolean, description: Whether the request is addressed to the caller. }
        isMemberActive: { type: boolean, description: Only an active member gets follow-ups and has a conversation. }
        submission: { $ref: '#/components/schemas/FormSubmission' }
        credential: { $ref: '#/components/schemas/SentCredential' }
    SentCredential:
      type: object
      description: The answer to an upload request, for as long as the member shares it.
      required: [id, title, reviewState, reviewerNote]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        reviewState: { type: string, enum: [submitted, approved, rejected] }
        reviewerNote: { type: string }
    FormSubmission:
      type: object
      description: An assigned form. It has the id of its request.
      required: [id, memberId, state, form]
      properties:
        id: { type: string, format: uuid }
        templateId: { type: string, format: uuid, description: Omitted once the template is deleted. }
        memberId: { type: string, format: uuid }
        state: { type: string, enum: [assigned, signed] }
        form: { $ref: 'form.yaml#/components/schemas/FormDefinition' }
        values: { $ref: 'form.yaml#/components/schemas/FormValues' }
        signerName: { type: string }
        signedAt: { type: string, format: date-time }
        sha256: { type: string, description: 'The hash of the signing record, as printed in the PDF.' }
        document: { $ref: 'document.yaml#/components/schemas/Document' }
    RequestedUpload:
      type: object
      required: [title, category]
      properties:
        title: { $ref: 'common.yaml#/components/schemas/Name' }
        category: { $ref: 'common.yaml#/components/schemas/CredentialCategory' }
    MemberRequestInput:
      type: object
      description: Has either templateId or upload.
      required: [memberIds]
      properties:
        memberIds: { type: array, minItems: 1, maxItems: 5000, items: { type: string, format: uuid } }
        templateId: { type: string, format: uuid }
        upload: { $ref: '#/components/schemas/RequestedUpload' }
        note: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
        dueOn: { type: string, format: date }
    SentMemberRequests:
      type: object
      required: [requestIds]
      properties:
        requestIds: { type: array, items: { type: string, format: uuid } }
    MemberRequestCounts:
      type: object
      required: [openCount, openFormCount, overdueCount, completedCount, cancelledCount]
      properties:
        openCount: { type: integer }
        openFormCount: { type: integer }
        overdueCount: { type: integer }
        completedCount: { type: integer }
        cancelledCount: { type: integer }
    UploadAnswerInput:
      type: object
      required: [credentialId]
      properties:
        credentialId: { type: string, format: uuid }
        turnsOnConsent:
          type: boolean
          description: Must be true while the member's shareConsent is off.
          x-go-type-skip-optional-pointer: true
