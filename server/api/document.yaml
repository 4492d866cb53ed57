openapi: 3.0.3
info: { title: Documents, version: 1.0.0 }
paths:
  /files:
    get:
      operationId: listDocuments
      summary: Lists the caller's documents in id order.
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
                  items: { type: array, items: { $ref: '#/components/schemas/Document' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    post:
      operationId: uploadDocument
      summary: Stores a PDF, JPEG, PNG or HEIC of at most 20 MB. Repeating an id returns the stored document.
      x-max-body-bytes: 22020096
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
                id: { type: string, format: uuid }
                name: { type: string, description: Defaults to the file name of the part. }
      responses:
        '201':
          description: The stored document.
          content: { application/json: { schema: { $ref: '#/components/schemas/Document' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /files/{id}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: downloadDocument
      tags: [raw]
      responses:
        '200':
          description: The original bytes.
          content: { '*/*': {} }
        '206': { description: The requested range. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    patch:
      operationId: updateDocument
      summary: Renames or tags a document. The last write wins by updatedAt, which defaults to now.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DocumentPatch' } } }
      responses:
        '200':
          description: The updated document.
          content: { application/json: { schema: { $ref: '#/components/schemas/Document' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deleteDocument
      summary: Deletes the document and removes it from credentials and packets.
      responses:
        '204': { description: The document no longer exists. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /files/{id}/references:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listDocumentReferences
      summary: Lists the records that use the document.
      responses:
        '200':
          description: Every reference.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/DocumentReference' } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /files/{id}/thumbnail:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: downloadThumbnail
      tags: [raw]
      responses:
        '200':
          description: The first page of a ready document.
          content: { image/jpeg: {} }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /files/{id}/pages/{pageNumber}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: pageNumber, in: path, required: true, schema: { type: integer, minimum: 1 } }
    get:
      operationId: downloadPageImage
      tags: [raw]
      responses:
        '200':
          description: One page of a ready document.
          content: { image/jpeg: {} }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /files/{id}/unlock:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    post:
      operationId: unlockDocument
      summary: Writes the renditions of a password-protected PDF. The password is not kept.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [password]
              properties:
                password: { type: string, minLength: 1, maxLength: 200 }
      responses:
        '200':
          description: The processed document.
          content: { application/json: { schema: { $ref: '#/components/schemas/Document' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    ProcessingState:
      type: string
      enum: [pending, ready, password_protected, unsupported, failed]
    Document:
      type: object
      required: [id, name, mimeType, sizeBytes, tags, processingState, pageCount, uploadedAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        mimeType: { type: string }
        sizeBytes: { type: integer, format: int64 }
        tags: { type: array, items: { type: string } }
        processingState: { $ref: '#/components/schemas/ProcessingState' }
        processingMessage: { type: string, description: Tells the user why there is no preview and what to do. }
        pageCount: { type: integer, description: 0 until the document is ready. }
        uploadedAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time, description: The upload or the last edit of the name or tags. }
        overwrittenRecord: { $ref: '#/components/schemas/Document' }
    DocumentPatch:
      type: object
      properties:
        name: { $ref: 'common.yaml#/components/schemas/Name' }
        tags: { type: array, maxItems: 20, uniqueItems: true, items: { type: string, maxLength: 40, pattern: '\S' } }
        updatedAt: { type: string, format: date-time }
        baseUpdatedAt: { type: string, format: date-time }
    DocumentReference:
      type: object
      required: [kind, id, name]
      properties:
        kind: { type: string, enum: [credential, earlier_version, packet, expense, message] }
        id: { type: string, format: uuid }
        name: { type: string }
