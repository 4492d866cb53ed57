openapi: 3.0.3
info: { title: Facility applications, version: 1.0.0 }
paths:
  /applications:
    get:
      operationId: listRecentApplications
      summary: Lists the 20 forms that the caller answered most recently.
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/RecentApplication' } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /files/{id}/application:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getApplication
      summary: Lists a PDF's fields with remembered or proposed answers. A PDF without fields is 422 `form_not_fillable`.
      responses:
        '200':
          description: The fields, and the caller's values that can fill them.
          content: { application/json: { schema: { $ref: '#/components/schemas/Application' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    put:
      operationId: saveApplicationAnswers
      summary: Remembers the answers for every copy of this form.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ApplicationAnswers' } } }
      responses:
        '204': { description: The answers are stored. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    post:
      operationId: fillApplication
      summary: Remembers the answers and stores a filled copy. An answer that its field cannot show is a field error on `answers.<index>`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ApplicationAnswers' } } }
      responses:
        '201':
          description: The filled copy.
          content: { application/json: { schema: { $ref: 'document.yaml#/components/schemas/Document' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deleteApplicationAnswers
      responses:
        '204': { description: No answers are stored for this form. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    RecentApplication:
      type: object
      required: [id, name, updatedAt]
      properties:
        id: { type: string, format: uuid, description: The id of the blank form's document. }
        name: { type: string }
        updatedAt: { type: string, format: date-time }
    Application:
      type: object
      required: [name, isRemembered, fields, answers, sources]
      properties:
        name: { type: string }
        isRemembered: { type: boolean }
        fields: { type: array, items: { $ref: '#/components/schemas/ApplicationField' } }
        answers: { type: array, items: { $ref: '#/components/schemas/ApplicationAnswer' } }
        sources: { type: array, items: { $ref: '#/components/schemas/ApplicationSource' } }
    ApplicationField:
      type: object
      required: [label, options, isMultiline, maxLength, position]
      properties:
        label: { type: string }
        options:
          type: array
          description: Empty for text, and one element for a checkbox.
          items: { $ref: '#/components/schemas/ApplicationOption' }
        isMultiline: { type: boolean }
        maxLength: { type: integer }
        position: { $ref: '#/components/schemas/ApplicationFieldPosition' }
    ApplicationOption:
      type: object
      required: [value, label]
      properties:
        value: { type: string }
        label: { type: string }
    ApplicationFieldPosition:
      type: object
      description: A rectangle in fractions of the page, from its top left corner.
      required: [pageNumber, pageAspectRatio, left, top, width, height]
      properties:
        pageNumber: { type: integer }
        pageAspectRatio: { type: number, format: double }
        left: { type: number, format: double }
        top: { type: number, format: double }
        width: { type: number, format: double }
        height: { type: number, format: double }
    ApplicationSource:
      type: object
      description: One value of the caller's profile, credentials, education or work history.
      required: [key, label, value]
      properties:
        key: { type: string }
        label: { type: string }
        value: { type: string }
    ApplicationAnswer:
      type: object
      required: [value]
      properties:
        value: { type: string, maxLength: 4000 }
        sourceKey: { type: string, maxLength: 100, description: "When set, the source's current value replaces value." }
    ApplicationAnswers:
      type: object
      required: [answers]
      properties:
        answers:
          type: array
          description: One answer for each field, in the order of the fields.
          maxItems: 3000
          items: { $ref: '#/components/schemas/ApplicationAnswer' }
