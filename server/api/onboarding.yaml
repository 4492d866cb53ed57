openapi: 3.0.3
info: { title: Onboarding, version: 1.0.0 }
paths:
  /organizations/{id}/onboarding-plans:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listOnboardingPlans
      responses:
        '200':
          description: Every plan, in name order. An organization has at most 200.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/OnboardingPlan' } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/onboarding-plans/{planId}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: planId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: putOnboardingPlan
      summary: Creates or replaces a plan. Onboardings that have started do not change.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OnboardingPlanInput' } } }
      responses:
        '200':
          description: The stored plan.
          content: { application/json: { schema: { $ref: '#/components/schemas/OnboardingPlan' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deleteOnboardingPlan
      responses:
        '204': { description: The plan no longer exists. Its onboardings continue. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/onboardings:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listOrganizationOnboardings
      summary: The pipeline of invited and active members, in id order.
      parameters:
        - { name: memberId, in: query, schema: { type: string, format: uuid } }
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
                  items: { type: array, items: { $ref: '#/components/schemas/Onboarding' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    post:
      operationId: startOnboardings
      summary: Assigns a plan's checklist and forms to invited or active members. A member who has the plan is skipped.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OnboardingInput' } } }
      responses:
        '200':
          description: The onboardings that were created.
          content: { application/json: { schema: { $ref: '#/components/schemas/StartedOnboardings' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /onboardings:
    get:
      operationId: listOwnOnboardings
      responses:
        '200':
          description: The onboardings of the caller's active memberships.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Onboarding' } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /onboardings/{id}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getOnboarding
      summary: For the member and for the organization's admins.
      responses:
        '200':
          description: The onboarding with its steps.
          content: { application/json: { schema: { $ref: '#/components/schemas/OnboardingDetail' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deleteOnboarding
      summary: For admins. Cancels the open forms that no other onboarding needs. The checklist and signed forms remain.
      responses:
        '204': { description: The onboarding no longer exists. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /onboardings/{id}/blocked-steps/{stepId}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: stepId, in: path, required: true, schema: { type: string, format: uuid } }
    delete:
      operationId: waiveOnboardingStep
      summary: For admins. Lets the onboarding complete without a blocked step. Its only step is refused.
      responses:
        '204': { description: The step no longer counts. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    OnboardingPlan:
      type: object
      required: [id, name, templateIds]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        requirementSetId: { type: string, format: uuid }
        templateIds: { type: array, items: { type: string, format: uuid } }
    OnboardingPlanInput:
      type: object
      description: Has a requirement set or at least one form.
      required: [name, templateIds]
      properties:
        name: { $ref: 'common.yaml#/components/schemas/Name' }
        requirementSetId: { type: string, format: uuid }
        templateIds: { type: array, maxItems: 20, uniqueItems: true, items: { type: string, format: uuid } }
    OnboardingStage:
      type: string
      enum: [invited, in_progress, in_review, complete]
    Onboarding:
      type: object
      required: [id, organizationName, memberId, memberName, planName, stage, stepCount, completedStepCount, submittedStepCount, blockedStepCount, startedAt]
      properties:
        id: { type: string, format: uuid }
        organizationName: { type: string }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        planName: { type: string }
        stage: { $ref: '#/components/schemas/OnboardingStage' }
        stepCount: { type: integer }
        completedStepCount: { type: integer }
        submittedStepCount: { type: integer, description: The steps that await an admin's review. }
        blockedStepCount: { type: integer, description: The steps that an admin must restore or waive. }
        dueOn: { type: string, format: date }
        startedAt: { type: string, format: date-time }
    BlockedStepReason:
      type: string
      description: A checklist is empty when none of its items applies to the member's profession.
      enum: [form_cancelled, checklist_removed, checklist_empty]
    BlockedOnboardingStep:
      type: object
      description: A step that the member cannot do. Sending the form or assigning the checklist again restores it.
      required: [id, title, reason]
      properties:
        id: { type: string, format: uuid, description: The id of the cancelled request or of the requirement set. }
        title: { type: string }
        reason: { $ref: '#/components/schemas/BlockedStepReason' }
        templateId: { type: string, format: uuid, description: 'The template of a cancelled form, unless it was deleted.' }
    OnboardingDetail:
      type: object
      required: [onboarding, requests, blockedSteps]
      properties:
        onboarding: { $ref: '#/components/schemas/Onboarding' }
        checklist: { $ref: 'requirement.yaml#/components/schemas/Checklist' }
        requests: { type: array, items: { $ref: 'memberrequest.yaml#/components/schemas/MemberRequest' } }
        blockedSteps: { type: array, items: { $ref: '#/components/schemas/BlockedOnboardingStep' } }
    OnboardingInput:
      type: object
      required: [planId, memberIds]
      properties:
        planId: { type: string, format: uuid }
        memberIds: { type: array, minItems: 1, maxItems: 5000, items: { type: string, format: uuid } }
        dueOn: { type: string, format: date }
    StartedOnboardings:
      type: object
      required: [onboardingIds]
      properties:
        onboardingIds: { type: array, items: { type: string, format: uuid } }
