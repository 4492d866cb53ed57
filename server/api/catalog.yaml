openapi: 3.0.3
info: { title: Credential catalog, version: 1.0.0 }
paths:
  /catalog:
    get:
      operationId: listCatalogEntries
      summary: Lists the credentials that are common in anesthesia.
      responses:
        '200':
          description: The whole catalog.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/CatalogEntry' } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    CatalogEntry:
      type: object
      required: [category, title, description]
      properties:
        category: { $ref: 'common.yaml#/components/schemas/CredentialCategory' }
        title: { type: string }
        description: { type: string }
        aliases: { type: array, items: { type: string } }
        issuer: { type: string, description: 'The usual issuer; "{state}" stands for the name of the state.' }
        issuedByState: { type: boolean, x-go-type-skip-optional-pointer: true }
        termMonths: { type: integer, description: 'The usual term; omitted when it varies or never ends.' }
        expiresAtMonthEnd: { type: boolean, x-go-type-skip-optional-pointer: true }
        neverExpires: { type: boolean, x-go-type-skip-optional-pointer: true }
        starterFor: { type: array, items: { $ref: 'common.yaml#/components/schemas/Profession' } }
