openapi: 3.0.3
info: { title: Certificate reading, version: 1.0.0 }
paths:
  /files/{id}/suggestion:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getCredentialSuggestion
      summary: Suggests a credential's values from the text layer of the caller's PDF. Nothing is stored.
      responses:
        '200':
          description: The values that the text states without ambiguity.
          content: { application/json: { schema: { $ref: '#/components/schemas/CredentialSuggestion' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    CredentialSuggestion:
      type: object
      properties:
        category: { $ref: 'common.yaml#/components/schemas/CredentialCategory' }
        title: { type: string }
        number: { type: string }
        issuer: { type: string }
        state: { $ref: 'common.yaml#/components/schemas/StateCode' }
        issuedOn: { type: string, format: date }
        expiresOn: { type: string, format: date }
        ceuHours: { type: number, format: double }
