openapi: 3.0.3
info: { title: Form templates, version: 1.0.0 }
paths:
  /organizations/{id}/form-templates:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listFormTemplates
      responses:
        '200':
          description: Every template, in title order. An organization has at most 200.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/FormTemplate' } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/form-templates/{templateId}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: templateId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: putFormTemplate
      summary: Creates or replaces a template. Forms that were already assigned do not change.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FormDefinition' } } }
      responses:
        '200':
          description: The stored template.
          content: { application/json: { schema: { $ref: '#/components/schemas/FormTemplate' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deleteFormTemplate
      summary: Deletes the template and removes it from onboarding plans. Assigned and signed forms remain.
      responses:
        '204': { description: The template no longer exists. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    FormFieldType:
      type: string
      enum: [text, date, check, signature]
    FormPrefillSource:
      type: string
      description: The profile value that a text field starts with.
      enum: [name, email, profession, npi, homeState]
    FormField:
      type: object
      required: [key, label, type, required]
      properties:
        key: { type: string, pattern: '^[A-Za-z][A-Za-z0-9_-]{0,63}$' }
        label: { type: string, maxLength: 500, pattern: '\S' }
        type: { $ref: '#/components/schemas/FormFieldType' }
        required: { type: boolean }
        prefill: { $ref: '#/components/schemas/FormPrefillSource' }
        multiline:
          type: boolean
          description: Whether a text field is shown with room for several lines.
          x-go-type-skip-optional-pointer: true
    FormDefinition:
      type: object
      required: [title, fields]
      properties:
        title: { $ref: 'common.yaml#/components/schemas/Name' }
        introduction: { type: string, maxLength: 20000, x-go-type-skip-optional-pointer: true }
        fields:
          type: array
          description: Keys are unique, and at most one field is a signature.
          minItems: 1
          maxItems: 60
          items: { $ref: '#/components/schemas/FormField' }
    FormTemplate:
      type: object
      required: [id, orgId, title, introduction, fields, updatedAt]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        title: { type: string }
        introduction: { type: string }
        fields: { type: array, items: { $ref: '#/components/schemas/FormField' } }
        updatedAt: { type: string, format: date-time }
    FormValues:
      type: object
      description: By field key, text of at most 2,000 characters, a YYYY-MM-DD date, or a boolean for a check.
      x-go-type: map[string]any
      additionalProperties: { oneOf: [{ type: string }, { type: boolean }] }
    FormSubmissionInput:
      type: object
      required: [values]
      properties:
        values: { $ref: '#/components/schemas/FormValues' }
        signaturePng:
          type: string
          format: byte
          maxLength: 700000
          description: Dark strokes on a light or transparent background, at most 2048 by 1024 pixels.
          x-go-type-skip-optional-pointer: true
        typedSignature:
          type: string
          maxLength: 100
          description: The signer's name, in place of signaturePng.
          x-go-type-skip-optional-pointer: true
