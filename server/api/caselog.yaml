openapi: 3.0.3
info: { title: Case log, version: 1.0.0 }
paths:
  /case-logs:
    get:
      operationId: listCaseLogs
      summary: Lists the caller's cases in id order.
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
                  items: { type: array, items: { $ref: '#/components/schemas/CaseLog' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /case-logs/{id}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getCaseLog
      responses:
        '200':
          description: The case.
          content: { application/json: { schema: { $ref: '#/components/schemas/CaseLog' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    put:
      operationId: putCaseLog
      summary: Creates or replaces the case. The last write wins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CaseLogInput' } } }
      responses:
        '200':
          description: The stored case.
          content: { application/json: { schema: { $ref: '#/components/schemas/CaseLog' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deleteCaseLog
      responses:
        '204': { description: The case no longer exists. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /case-totals:
    get:
      operationId: getCaseTotals
      summary: The totals of the caller's cases, as a packet or an organization shows them.
      responses:
        '200':
          description: The totals.
          content: { application/json: { schema: { $ref: '#/components/schemas/CaseTotals' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    CaseLog:
      type: object
      description: One case. It holds no patient identifier and no notes.
      required: [id, date, procedureType, anesthesiaType, asaClass, emergency, ageBand, role, hours, techniques, updatedAt]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid, x-go-type-skip-optional-pointer: true }
        date: { type: string, format: date }
        procedureType: { type: string }
        anesthesiaType: { $ref: '#/components/schemas/AnesthesiaType' }
        asaClass: { type: integer }
        emergency: { type: boolean }
        ageBand: { $ref: '#/components/schemas/AgeBand' }
        role: { type: string }
        hours: { type: number, format: double, description: Rounded to hundredths. }
        techniques: { type: array, items: { $ref: '#/components/schemas/Technique' } }
        updatedAt: { type: string, format: date-time }
        overwrittenRecord: { $ref: '#/components/schemas/CaseLog' }
    CaseLogInput:
      type: object
      required: [date, procedureType, anesthesiaType, asaClass, ageBand, role, hours, updatedAt]
      properties:
        date: { type: string, format: date }
        procedureType: { $ref: '#/components/schemas/CaseLabel' }
        anesthesiaType: { $ref: '#/components/schemas/AnesthesiaType' }
        asaClass: { type: integer, minimum: 1, maximum: 6 }
        emergency: { type: boolean, x-go-type-skip-optional-pointer: true }
        ageBand: { $ref: '#/components/schemas/AgeBand' }
        role: { $ref: '#/components/schemas/CaseLabel' }
        hours: { type: number, format: double, minimum: 0, maximum: 48, description: Rounded to hundredths. }
        techniques: { type: array, maxItems: 20, uniqueItems: true, items: { $ref: '#/components/schemas/Technique' } }
        updatedAt: { type: string, format: date-time }
        baseUpdatedAt: { type: string, format: date-time }
    CaseLabel:
      type: string
      description: One line of text that is not blank.
      maxLength: 100
      pattern: '^[^\r\n]*\S[^\r\n]*$'
    AnesthesiaType:
      type: string
      enum: [general, regional, mac, neuraxial, other]
    AgeBand:
      type: string
      description: The bands sum to the age groups of both COA and ACGME. Years are completed years.
      enum: [under_4_weeks, weeks_4_to_3_months, months_3_to_2_years, years_2, years_3_to_11, years_12, years_13_to_17, years_18_to_64, years_65_and_over]
    Technique:
      type: string
      enum: [spinal, epidural, peripheral_block, arterial_line, central_line]
    CaseTotals:
      type: object
      description: Every breakdown but byTechnique sums to caseCount.
      required: [caseCount, hours, emergencyCount, byAnesthesiaType, byAsaClass, byAgeBand, byTechnique, byProcedureType]
      properties:
        caseCount: { type: integer }
        hours: { type: number, format: double }
        emergencyCount: { type: integer }
        byAnesthesiaType: { $ref: '#/components/schemas/CaseCounts' }
        byAsaClass: { $ref: '#/components/schemas/CaseCounts' }
        byAgeBand: { $ref: '#/components/schemas/CaseCounts' }
        byTechnique: { $ref: '#/components/schemas/CaseCounts' }
        byProcedureType: { $ref: '#/components/schemas/CaseCounts' }
    CaseCounts:
      type: array
      description: Largest count first, then by key. Keys that differ only in letter case are counted together.
      items: { $ref: '#/components/schemas/CaseCount' }
    CaseCount:
      type: object
      required: [key, count]
      properties:
        key: { type: string }
        count: { type: integer }
