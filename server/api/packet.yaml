openapi: 3.0.3
info: { title: Packets, version: 1.0.0 }
paths:
  /packets:
    get:
      operationId: listPackets
      summary: Lists the caller's packets in id order.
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
                  items: { type: array, items: { $ref: '#/components/schemas/Packet' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /packets/{id}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getPacket
      responses:
        '200':
          description: The packet.
          content: { application/json: { schema: { $ref: '#/components/schemas/Packet' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    put:
      operationId: putPacket
      summary: Creates or replaces a packet. A selection over 200 MB is refused.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PacketInput' } } }
      responses:
        '200':
          description: The stored packet.
          content: { application/json: { schema: { $ref: '#/components/schemas/Packet' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deletePacket
      summary: Deletes the packet and its share links.
      responses:
        '204': { description: The packet no longer exists. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /packets/{id}/contents:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getPacketContents
      summary: The index of the PDF as it would be built now.
      responses:
        '200':
          description: The items in page order.
          content: { application/json: { schema: { $ref: '#/components/schemas/PacketContents' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /packets/{id}/pages/{pageNumber}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: pageNumber, in: path, required: true, schema: { type: integer, minimum: 1 } }
    get:
      operationId: downloadPacketPageImage
      tags: [raw]
      responses:
        '200':
          description: One page of the PDF.
          content: { image/jpeg: {} }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /packets/{id}/pdf:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: downloadPacketPdf
      tags: [raw]
      parameters:
        - name: Capnora-Pdf-Password
          in: header
          description: Encrypts the PDF with AES-256. From 6 to 64 printable ASCII characters without spaces.
          schema: { type: string, pattern: '^[!-~]{6,64}$' }
      responses:
        '200':
          description: The cover, the index and every page of every attachment.
          content: { application/pdf: {} }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    Packet:
      type: object
      required: [id, ownerId, name, credentialIds, documentIds, activeLinkCount, viewCount, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        name: { type: string }
        credentialIds: { type: array, items: { type: string, format: uuid } }
        documentIds: { type: array, items: { type: string, format: uuid } }
        sections: { type: array, items: { $ref: '#/components/schemas/PacketSection' } }
        requirementSetId: { type: string, format: uuid, description: The set that the packet was filled from. }
        organizationName: { type: string, description: Present when an organization made the packet. }
        activeLinkCount: { type: integer }
        viewCount: { type: integer, description: Views through all of the packet's links. }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        overwrittenRecord: { $ref: '#/components/schemas/Packet' }
    PacketInput:
      type: object
      required: [name, updatedAt]
      properties:
        name: { $ref: 'common.yaml#/components/schemas/Name' }
        credentialIds: { type: array, maxItems: 200, uniqueItems: true, items: { type: string, format: uuid } }
        documentIds: { type: array, maxItems: 200, uniqueItems: true, items: { type: string, format: uuid } }
        sections: { type: array, maxItems: 20, uniqueItems: true, items: { $ref: '#/components/schemas/PacketSection' } }
        updatedAt: { type: string, format: date-time }
        baseUpdatedAt: { type: string, format: date-time }
    PacketSection:
      type: string
      description: A part of the professional record, printed after the index from the stored records.
      enum: [summary, work_history, education, case_totals]
    PacketContents:
      type: object
      required: [items, pageCount, sizeBytes, hasPendingFiles]
      properties:
        hasPendingFiles: { type: boolean, description: 'While true, the page counts are provisional.' }
        items: { type: array, items: { $ref: '#/components/schemas/PacketItem' } }
        pageCount: { type: integer }
        sizeBytes: { type: integer, format: int64, description: The size of the attachments' renditions. }
    PacketItem:
      type: object
      required: [id, title, pageCount]
      properties:
        id: { type: string, format: uuid, description: The id of a credential or a document. }
        title: { type: string }
        firstPageNumber: { type: integer, description: Omitted for a credential without attachments. }
        pageCount: { type: integer }
