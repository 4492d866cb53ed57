openapi: 3.0.3
info: { title: Targets, version: 1.0.0 }
paths:
  /target-sets:
    get:
      operationId: listTargetSets
      summary: Lists the caller's target sets in id order.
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
                  items: { type: array, items: { $ref: '#/components/schemas/TargetSet' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /target-sets/{id}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getTargetSet
      responses:
        '200':
          description: The target set.
          content: { application/json: { schema: { $ref: '#/components/schemas/TargetSet' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    put:
      operationId: putTargetSet
      summary: Creates or replaces the target set. The last write wins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TargetSetInput' } } }
      responses:
        '200':
          description: The stored target set.
          content: { application/json: { schema: { $ref: '#/components/schemas/TargetSet' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deleteTargetSet
      responses:
        '204': { description: The target set no longer exists. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    TargetSet:
      type: object
      description: A user's own minimums for one standard. For cases and for credits, the most recently updated set is the current one.
      required: [id, standard, minimums, updatedAt]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid, x-go-type-skip-optional-pointer: true }
        standard: { $ref: '#/components/schemas/TargetStandard' }
        minimums: { $ref: '#/components/schemas/TargetMinimums' }
        cycleStartsOn: { type: string, format: date }
        cycleEndsOn: { type: string, format: date }
        updatedAt: { type: string, format: date-time }
        overwrittenRecord: { $ref: '#/components/schemas/TargetSet' }
    TargetSetInput:
      type: object
      required: [standard, minimums, updatedAt]
      properties:
        standard: { $ref: '#/components/schemas/TargetStandard' }
        minimums: { $ref: '#/components/schemas/TargetMinimums' }
        cycleStartsOn: { type: string, format: date }
        cycleEndsOn: { type: string, format: date }
        updatedAt: { type: string, format: date-time }
        baseUpdatedAt: { type: string, format: date-time }
    TargetStandard:
      type: string
      description: coa and acgme set case targets. The others set continuing-education targets.
      enum: [coa, acgme, nbcrna, nccaa, aba]
    TargetMinimums:
      type: array
      maxItems: 50
      items: { $ref: '#/components/schemas/TargetMinimum' }
    TargetMinimum:
      type: object
      required: [key, minimum]
      properties:
        key: { type: string, pattern: '^[a-zA-Z0-9]{1,40}$' }
        minimum: { type: integer, minimum: 0, maximum: 9999, description: 0 turns the target off. }
