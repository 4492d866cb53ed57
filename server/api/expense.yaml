openapi: 3.0.3
info: { title: Expenses, version: 1.0.0 }
paths:
  /expenses:
    get:
      operationId: listExpenseEntries
      summary: Lists the caller's mileage and expenses in id order.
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
                  items: { type: array, items: { $ref: '#/components/schemas/ExpenseEntry' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /expenses/{id}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getExpenseEntry
      responses:
        '200':
          description: The entry.
          content: { application/json: { schema: { $ref: '#/components/schemas/ExpenseEntry' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    put:
      operationId: putExpenseEntry
      summary: Creates or replaces the entry. The last write wins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ExpenseEntryInput' } } }
      responses:
        '200':
          description: The stored entry.
          content: { application/json: { schema: { $ref: '#/components/schemas/ExpenseEntry' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deleteExpenseEntry
      responses:
        '204': { description: The entry no longer exists. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    ExpenseEntry:
      type: object
      description: Mileage needs miles and ratePerMileCents, from which amountCents is computed. An expense needs amountCents.
      required: [id, date, kind, amountCents, taxCategory, reimbursable, reimbursed, updatedAt]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid, x-go-type-skip-optional-pointer: true }
        date: { type: string, format: date }
        kind: { $ref: '#/components/schemas/ExpenseKind' }
        miles: { type: number, format: double, description: At most two decimals. }
        ratePerMileCents: { type: number, format: double, description: At most one decimal. }
        amountCents: { type: integer }
        destination: { type: string }
        purpose: { type: string }
        taxCategory: { type: string }
        reimbursable: { type: boolean }
        reimbursed: { type: boolean }
        receiptFileId: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        overwrittenRecord: { $ref: '#/components/schemas/ExpenseEntry' }
    ExpenseEntryInput:
      type: object
      required: [date, kind, taxCategory, updatedAt]
      properties:
        date: { type: string, format: date }
        kind: { $ref: '#/components/schemas/ExpenseKind' }
        miles: { type: number, format: double, minimum: 0.01, maximum: 10000, description: At most two decimals. }
        ratePerMileCents: { type: number, format: double, minimum: 0.1, maximum: 1000, description: At most one decimal. }
        amountCents: { type: integer, minimum: 0, maximum: 100000000 }
        destination: { type: string, maxLength: 200 }
        purpose: { type: string, maxLength: 200 }
        taxCategory: { $ref: 'common.yaml#/components/schemas/Name' }
        reimbursable: { type: boolean, x-go-type-skip-optional-pointer: true }
        reimbursed: { type: boolean, x-go-type-skip-optional-pointer: true }
        receiptFileId: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        baseUpdatedAt: { type: string, format: date-time }
    ExpenseKind:
      type: string
      enum: [mileage, expense]
