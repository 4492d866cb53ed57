openapi: 3.0.3
info: { title: A member's professional record, version: 1.0.0 }
paths:
  /organizations/{id}/members/{memberId}/career:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: memberId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: getMemberCareer
      summary: For admins. It is 404 unless the member grants their resume.
      responses:
        '200':
          description: The resume, work history and education.
          content: { application/json: { schema: { $ref: 'career.yaml#/components/schemas/Career' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/members/{memberId}/case-totals:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: memberId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: getMemberCaseTotals
      summary: For admins. It is 404 unless the member grants their case totals.
      responses:
        '200':
          description: The totals.
          content: { application/json: { schema: { $ref: 'caselog.yaml#/components/schemas/CaseTotals' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/members/{memberId}/milestones:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: memberId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: listMemberMilestones
      summary: For admins, in id order. It is 404 unless the member grants their milestones.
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
                  items: { type: array, items: { $ref: 'milestone.yaml#/components/schemas/Milestone' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
