openapi: 3.0.3
info: { title: Vault, version: 1.0.0 }
paths:
  /organizations/{id}/files:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listVaultEntries
      summary: Lists documents by member name. search matches the names of the file, its credential and its member.
      parameters:
        - $ref: 'common.yaml#/components/parameters/PageCursor'
        - $ref: 'common.yaml#/components/parameters/PageLimit'
        - { name: search, in: query, schema: { type: string, maxLength: 200 } }
        - { name: memberId, in: query, schema: { type: string, format: uuid } }
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/VaultEntryKind' } }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/VaultEntry' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/files/{fileId}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: fileId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: getVaultEntry
      responses:
        '200':
          description: The entry.
          content: { application/json: { schema: { $ref: '#/components/schemas/VaultEntry' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deleteMemberFile
      summary: Deletes a file that the organization uploaded.
      responses:
        '204': { description: The file no longer exists. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/files/{fileId}/download:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: fileId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: downloadVaultFile
      tags: [raw]
      responses:
        '200':
          description: The original, or the PDF rendition of a member's image or protected PDF.
          content: { '*/*': {} }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/files/{fileId}/thumbnail:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: fileId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: downloadVaultThumbnail
      tags: [raw]
      responses:
        '200':
          description: The first page of a ready document.
          content: { image/jpeg: {} }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/files/{fileId}/pages/{pageNumber}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: fileId, in: path, required: true, schema: { type: string, format: uuid } }
      - { name: pageNumber, in: path, required: true, schema: { type: integer, minimum: 1 } }
    get:
      operationId: downloadVaultPageImage
      tags: [raw]
      responses:
        '200':
          description: One page of a ready document.
          content: { image/jpeg: {} }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/members/{memberId}/files:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: memberId, in: path, required: true, schema: { type: string, format: uuid } }
    post:
      operationId: uploadMemberFile
      summary: Stores the organization's own file about a member. An organization has 20 GB.
      x-max-body-bytes: 22020096
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/MemberFileInput' } } }
      responses:
        '201':
          description: The new entry.
          content: { application/json: { schema: { $ref: '#/components/schemas/VaultEntry' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    VaultEntryKind:
      type: string
      enum: [credential, signed_form, organization_file]
    MemberFileInput:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
        name: { type: string }
    VaultEntry:
      type: object
      required: [id, kind, memberId, memberName, document]
      properties:
        id: { type: string, format: uuid, description: The id of the document. }
        kind: { $ref: '#/components/schemas/VaultEntryKind' }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        credentialTitle: { type: string }
        document: { $ref: 'document.yaml#/components/schemas/Document' }
