openapi: 3.0.3
info: { title: Shared components, version: 1.0.0 }
paths: {}
components:
  parameters:
    RecordId: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    PageCursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string, maxLength: 1000 }
    PageLimit:
      name: limit
      in: query
      description: The page size; 200 when omitted.
      schema: { type: integer, minimum: 1, maximum: 1000 }
  responses:
    ProblemReply:
      description: The request was refused or failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Problem:
      type: object
      required: [status, code, title, detail]
      properties:
        status: { type: integer }
        code: { type: string, description: A stable identifier for programs. }
        title: { type: string }
        detail: { type: string, description: A sentence to show to the user. }
        fieldErrors:
          type: object
          description: Messages for the user, keyed by the dotted path of the request field.
          additionalProperties: { type: string }
    Profession:
      type: string
      enum: [crna, anesthesiologist, caa, srna, resident, other]
    StateCode:
      type: string
      description: The postal code of a US state, district or territory.
      pattern: '^(A[KLRSZ]|C[AOT]|D[CE]|FL|G[AU]|HI|I[ADLN]|K[SY]|LA|M[ADEINOPST]|N[CDEHJMVY]|O[HKR]|P[AR]|RI|S[CD]|T[NX]|UT|V[AIT]|W[AIVY])$'
    EmailAddress:
      type: string
      maxLength: 254
      pattern: '^[^\s@<>,;"]+@[^\s@<>,;"]+\.[^\s@<>,;"]+$'
    Name:
      type: string
      description: One line of text that is not blank.
      maxLength: 200
      pattern: '^[^\r\n]*\S[^\r\n]*$'
    CredentialCategory:
      type: string
      enum: [license, dea, certification, ceu, immunization, transcript, evaluation, other]
    CredentialStatus:
      type: string
      enum: [valid, expiring, expired]
