openapi: 3.0.3
info: { title: Requirements, version: 1.0.0 }
paths:
  /requirements:
    get:
      operationId: listOwnRequirements
      summary: Lists what each of the caller's organizations requires of them.
      responses:
        '200':
          description: One entry for each active membership.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/OwnRequirements' } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /memberships/{id}/selections/{itemId}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: itemId, in: path, required: true, schema: { type: string, format: uuid } }
      - $ref: '#/components/parameters/RequiredState'
    put:
      operationId: putSelection
      summary: Picks a credential for an item by hand and grants it. Without credentialId, matching is automatic again.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SelectionInput' } } }
      responses:
        '204': { description: The choice is stored. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/requirement-sets:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listRequirementSets
      responses:
        '200':
          description: Every set, in name order. An organization has at most 500.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/RequirementSet' } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/requirement-sets/{setId}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: setId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: putRequirementSet
      summary: Creates or replaces a set. An item keeps its waivers while its id and its credential stay the same.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RequirementSetInput' } } }
      responses:
        '200':
          description: The stored set.
          content: { application/json: { schema: { $ref: '#/components/schemas/RequirementSet' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deleteRequirementSet
      summary: Deletes the set and its checklists. A set that a facility uses is refused.
      responses:
        '204': { description: The set no longer exists. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/checklists:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    post:
      operationId: assignChecklists
      summary: Assigns a facility's requirements, or a requirement set, to invited or active members.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistInput' } } }
      responses:
        '204': { description: Each member has the checklist. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/checklists/{checklistId}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: checklistId, in: path, required: true, schema: { type: string, format: uuid } }
    delete:
      operationId: deleteChecklist
      responses:
        '204': { description: The checklist no longer exists. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/members/{memberId}/waivers/{itemId}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: memberId, in: path, required: true, schema: { type: string, format: uuid } }
      - { name: itemId, in: path, required: true, schema: { type: string, format: uuid } }
      - $ref: '#/components/parameters/RequiredState'
    put:
      operationId: putWaiver
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WaiverInput' } } }
      responses:
        '204': { description: The item counts as approved. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deleteWaiver
      responses:
        '204': { description: The item is required again. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  parameters:
    RequiredState:
      name: requiredState
      in: query
      description: The requiredState of the item's RequirementStatus.
      schema: { $ref: 'common.yaml#/components/schemas/StateCode' }
  schemas:
    RequirementState:
      type: string
      enum: [missing, submitted, approved, rejected, expired]
    RequirementGap:
      type: string
      description: Why no credential satisfies an item. not_shared and not_included mean that a suitable one exists.
      enum: [absent, expired, expires_too_soon, not_shared, not_included]
    RequirementItem:
      type: object
      required: [id, category, titleMatch, mustBeUnexpiredOnDays]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: 'common.yaml#/components/schemas/CredentialCategory' }
        titleMatch: { $ref: 'common.yaml#/components/schemas/Name' }
        mustBeUnexpiredOnDays: { type: integer, minimum: 0, maximum: 1095 }
        state: { $ref: 'common.yaml#/components/schemas/StateCode' }
        acceptsAnyState:
          type: boolean
          description: Keeps a license or DEA item without a state from inheriting its facility's.
          x-go-type-skip-optional-pointer: true
        professions:
          type: array
          description: The item applies to everyone when this is empty.
          maxItems: 20
          uniqueItems: true
          items: { $ref: 'common.yaml#/components/schemas/Profession' }
    RequirementSet:
      type: object
      required: [id, orgId, name, items]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        facilityId: { type: string, format: uuid, description: Present when exactly one facility uses the set. }
        name: { type: string }
        items: { type: array, items: { $ref: '#/components/schemas/RequirementItem' } }
    RequirementSetInput:
      type: object
      required: [name, items]
      properties:
        name: { $ref: 'common.yaml#/components/schemas/Name' }
        items: { type: array, minItems: 1, maxItems: 100, items: { $ref: '#/components/schemas/RequirementItem' } }
    RequirementSource:
      type: object
      description: A facility with its requirement set, or a set on its own.
      required: [id, name, setName]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        setName: { type: string }
        facilityId: { type: string, format: uuid }
        requirementSetId: { type: string, format: uuid }
    RequirementStatus:
      type: object
      required: [itemId, itemIndex, category, title, state, isMet, isWaived, isHandPicked]
      properties:
        itemId: { type: string, format: uuid }
        itemIndex: { type: integer }
        category: { $ref: 'common.yaml#/components/schemas/CredentialCategory' }
        title: { type: string }
        requiredState: { $ref: 'common.yaml#/components/schemas/StateCode' }
        neededThrough: { type: string, format: date, description: Today plus a mustBeUnexpiredOnDays above 0. }
        state: { $ref: '#/components/schemas/RequirementState' }
        gap: { $ref: '#/components/schemas/RequirementGap' }
        isMet: { type: boolean, description: Also true while an approved version covers a renewal that awaits review. }
        isWaived: { type: boolean }
        isHandPicked: { type: boolean }
        credentialId: { type: string, format: uuid }
        credentialTitle: { type: string }
        expiresOn: { type: string, format: date }
        reviewerNote: { type: string }
    Checklist:
      type: object
      required: [id, memberId, source, items]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        source: { $ref: '#/components/schemas/RequirementSource' }
        dueOn: { type: string, format: date }
        items: { type: array, items: { $ref: '#/components/schemas/RequirementStatus' } }
    ChecklistInput:
      type: object
      required: [memberIds]
      properties:
        memberIds: { type: array, minItems: 1, maxItems: 5000, items: { type: string, format: uuid } }
        facilityId: { type: string, format: uuid }
        requirementSetId: { type: string, format: uuid }
        dueOn: { type: string, format: date }
    FacilityEligibility:
      type: object
      required: [facilityId, facilityName, isEligible, gapTitles]
      properties:
        facilityId: { type: string, format: uuid }
        facilityName: { type: string }
        isEligible: { type: boolean }
        eligibleUntil: { type: string, format: date, description: Omitted when not eligible or when nothing expires. }
        gapTitles: { type: array, items: { type: string } }
    OwnRequirements:
      type: object
      required: [memberId, organizationName, shareConsent, checklists, rejections, sources, requiredCredentialIds]
      properties:
        memberId: { type: string, format: uuid }
        organizationName: { type: string }
        shareConsent: { type: boolean }
        checklists: { type: array, items: { $ref: '#/components/schemas/Checklist' } }
        rejections:
          type: array
          description: Each rejected credential as an item of its own, whether or not a checklist asks for it.
          items: { $ref: '#/components/schemas/RequirementStatus' }
        sources: { type: array, items: { $ref: '#/components/schemas/RequirementSource' } }
        requiredCredentialIds: { type: array, description: 'The matches of the checklists, or of all sources without one.', items: { type: string, format: uuid } }
    SelectionInput:
      type: object
      properties:
        credentialId: { type: string, format: uuid }
    WaiverInput:
      type: object
      required: [reason]
      properties:
        reason: { type: string, maxLength: 500, pattern: '\S' }
