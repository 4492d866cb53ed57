openapi: 3.0.3
info: { title: Spreadsheet import, version: 1.0.0 }
paths:
  /imports:
    post:
      operationId: createImport
      summary: Stores a CSV or XLSX file of at most 20 MB and starts to read it. Poll the import until it is `ready`.
      x-max-body-bytes: 22020096
      parameters:
        - { name: kind, in: query, required: true, schema: { $ref: '#/components/schemas/ImportKind' } }
        - { name: organizationId, in: query, description: Required for a roster., schema: { type: string, format: uuid } }
        - { name: name, in: query, description: Defaults to the file name of the part., schema: { type: string } }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '202':
          description: The import, in state `reading`.
          content: { application/json: { schema: { $ref: '#/components/schemas/SpreadsheetImport' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /imports/{id}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getImport
      responses:
        '200':
          description: The import.
          content: { application/json: { schema: { $ref: '#/components/schemas/SpreadsheetImport' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deleteImport
      summary: Deletes the file and its preview. Records that were imported stay.
      responses:
        '204': { description: The import no longer exists. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /imports/{id}/settings:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    put:
      operationId: putImportSettings
      summary: Reads the file again with other settings.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ImportSettings' } } }
      responses:
        '202':
          description: The import, in state `reading`.
          content: { application/json: { schema: { $ref: '#/components/schemas/SpreadsheetImport' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /imports/{id}/entries:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listImportEntries
      summary: Lists the preview's entries of one outcome, in file order.
      parameters:
        - { name: outcome, in: query, required: true, schema: { $ref: '#/components/schemas/ImportOutcome' } }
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
                  items: { type: array, items: { $ref: '#/components/schemas/ImportEntry' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /imports/{id}/commit:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    post:
      operationId: commitImport
      summary: Starts to add the preview's new entries in one transaction. Repeating the call changes nothing.
      responses:
        '202':
          description: The import, in state `importing` or `done`.
          content: { application/json: { schema: { $ref: '#/components/schemas/SpreadsheetImport' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /credential-offers:
    get:
      operationId: listCredentialOffers
      summary: Lists what the rosters of the caller's organizations hold and the wallet lacks.
      responses:
        '200':
          description: The first 200 offers. Answering them reveals the next.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/CredentialOffer' } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    post:
      operationId: answerCredentialOffers
      summary: Adds the accepted offers to the wallet, without sharing them, and deletes the declined ones.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [acceptedIds, declinedIds]
              properties:
                acceptedIds: { type: array, maxItems: 200, items: { type: string, format: uuid } }
                declinedIds: { type: array, maxItems: 200, items: { type: string, format: uuid } }
      responses:
        '204': { description: The offers are answered. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    ImportKind:
      type: string
      enum: [credentials, case_log, roster]
    ImportState:
      type: string
      enum: [reading, ready, importing, done, failed]
    ImportOutcome:
      type: string
      enum: [new, existing, invalid]
    ImportDateOrder:
      type: string
      enum: [month_first, day_first]
    SpreadsheetImport:
      type: object
      required: [id, kind, fileName, state, progress, fields, settings, preview]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ImportKind' }
        fileName: { type: string }
        state: { $ref: '#/components/schemas/ImportState' }
        progress: { type: number, format: double, description: From 0 to 1 while the state is `importing`. }
        fields: { type: array, items: { $ref: '#/components/schemas/ImportField' } }
        settings: { $ref: '#/components/schemas/ImportSettings' }
        preview: { $ref: '#/components/schemas/ImportPreview' }
    ImportField:
      type: object
      required: [key, label, belongsToCredential]
      properties:
        key: { type: string }
        label: { type: string }
        belongsToCredential: { type: boolean, description: Whether its mapping can have a credentialTitle. }
    ImportSettings:
      type: object
      description: What is omitted is detected.
      properties:
        sheetName: { type: string, maxLength: 200, x-go-type-skip-optional-pointer: true }
        dateOrder: { $ref: '#/components/schemas/ImportDateOrder' }
        mappings:
          type: array
          description: One for each column of the preview.
          maxItems: 200
          items: { $ref: '#/components/schemas/ImportMapping' }
    ImportMapping:
      type: object
      properties:
        field:
          type: string
          description: The key of an ImportField. Without it the column is left out.
          x-go-type-skip-optional-pointer: true
        credentialTitle:
          type: string
          maxLength: 200
          description: The credential that the whole column is about, as in "ACLS exp".
          x-go-type-skip-optional-pointer: true
    ImportPreview:
      type: object
      required: [headerRowNumber, newCount, invitationCount, existingCount, invalidCount]
      properties:
        message: { type: string, description: Tells the user why nothing can be imported yet. }
        sheetNames: { type: array, items: { type: string } }
        headerRowNumber: { type: integer }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        newCount: { type: integer, description: 'In state `done`, what was added.' }
        invitationCount: { type: integer, description: The part of newCount that is invitations. }
        existingCount: { type: integer }
        invalidCount: { type: integer }
    ImportColumn:
      type: object
      required: [header, sample]
      properties:
        header: { type: string }
        sample: { type: string, description: The first value in the column. }
    ImportEntry:
      type: object
      description: A credential, a case or an invitation. One row of the file can give several.
      required: [id, rowNumber, title, detail]
      properties:
        id: { type: integer }
        rowNumber: { type: integer }
        title: { type: string }
        detail: { type: string, description: 'The values as they were read, or why the entry is invalid.' }
    CredentialOffer:
      type: object
      required: [id, memberId, organizationName, category, title, detail]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        organizationName: { type: string }
        category: { $ref: 'common.yaml#/components/schemas/CredentialCategory' }
        title: { type: string }
        detail: { type: string }
