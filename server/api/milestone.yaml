openapi: 3.0.3
info: { title: Milestones, version: 1.0.0 }
paths:
  /milestones:
    get:
      operationId: listMilestones
      summary: Lists the caller's milestones in id order.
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
                  items: { type: array, items: { $ref: '#/components/schemas/Milestone' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /milestones/{id}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getMilestone
      responses:
        '200':
          description: The milestone.
          content: { application/json: { schema: { $ref: '#/components/schemas/Milestone' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    put:
      operationId: putMilestone
      summary: Creates or replaces the milestone. The last write wins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MilestoneInput' } } }
      responses:
        '200':
          description: The stored milestone.
          content: { application/json: { schema: { $ref: '#/components/schemas/Milestone' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deleteMilestone
      responses:
        '204': { description: The milestone no longer exists. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    Milestone:
      type: object
      required: [id, title, updatedAt]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid, x-go-type-skip-optional-pointer: true }
        title: { type: string }
        dueOn: { type: string, format: date }
        doneOn: { type: string, format: date }
        updatedAt: { type: string, format: date-time }
        overwrittenRecord: { $ref: '#/components/schemas/Milestone' }
    MilestoneInput:
      type: object
      required: [title, updatedAt]
      properties:
        title: { $ref: 'common.yaml#/components/schemas/Name' }
        dueOn: { type: string, format: date }
        doneOn: { type: string, format: date }
        updatedAt: { type: string, format: date-time }
        baseUpdatedAt: { type: string, format: date-time }
