openapi: 3.0.3
info: { title: Compliance, version: 1.0.0 }
paths:
  /organizations/{id}/dashboard:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getDashboard
      responses:
        '200':
          description: The state of the organization today.
          content: { application/json: { schema: { $ref: '#/components/schemas/Dashboard' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/eligibility-counts:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listEligibilityCounts
      summary: Counts the members who meet each facility's requirements today.
      responses:
        '200':
          description: One entry for each facility, or none when the organization has no clinical member.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/EligibilityCount' } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/roster:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listRoster
      summary: Lists active clinical members in name order. facilityId keeps those eligible there on eligibleOn, or today.
      parameters:
        - $ref: 'common.yaml#/components/parameters/PageCursor'
        - $ref: 'common.yaml#/components/parameters/PageLimit'
        - { name: search, in: query, schema: { type: string, maxLength: 200 } }
        - { name: complianceState, in: query, schema: { $ref: '#/components/schemas/ComplianceState' } }
        - { name: profession, in: query, schema: { $ref: 'common.yaml#/components/schemas/Profession' } }
        - { name: licensedState, in: query, schema: { $ref: 'common.yaml#/components/schemas/StateCode' } }
        - { name: facilityId, in: query, schema: { type: string, format: uuid } }
        - { name: eligibleOn, in: query, schema: { type: string, format: date } }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/RosterEntry' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/members/{memberId}/compliance:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: memberId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: getMemberCompliance
      responses:
        '200':
          description: What the member shares, and what follows from it.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberCompliance' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/reviews:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listPendingReviews
      summary: Lists the credentials that the caller can review, grouped by member.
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
                  items: { type: array, items: { $ref: '#/components/schemas/SharedCredential' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/members/{memberId}/reviews/{credentialId}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: memberId, in: path, required: true, schema: { type: string, format: uuid } }
      - { name: credentialId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: putReview
      summary: Approves or rejects a credential's values and documents. An outdated reviewToken answers 409.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReviewInput' } } }
      responses:
        '204': { description: The decision is stored. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/members/{memberId}/packets:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: memberId, in: path, required: true, schema: { type: string, format: uuid } }
    post:
      operationId: createMemberPacket
      summary: Fills a packet from the shared credentials of a member who allows it.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PacketSourceInput' } } }
      responses:
        '201':
          description: The new packet, which the member owns.
          content: { application/json: { schema: { $ref: '#/components/schemas/FilledPacket' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/packets:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listMemberPackets
      summary: Lists the packets that the organization made and may still send, newest first.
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
                  items: { type: array, items: { $ref: '#/components/schemas/MemberPacket' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/packets/{packetId}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: packetId, in: path, required: true, schema: { type: string, format: uuid } }
    delete:
      operationId: deleteMemberPacket
      responses:
        '204': { description: The packet and its links no longer exist. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /memberships/{id}/packets:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    post:
      operationId: createOwnPacket
      summary: Fills a packet from the caller's whole wallet. The organization does not see it.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PacketSourceInput' } } }
      responses:
        '201':
          description: The new packet.
          content: { application/json: { schema: { $ref: '#/components/schemas/FilledPacket' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /packets/{id}/requirements:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getPacketRequirements
      responses:
        '200':
          description: The items that the packet was filled from. Each one that it lacks has a gap.
          content: { application/json: { schema: { $ref: '#/components/schemas/PacketRequirements' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /packets/{id}/fill:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    post:
      operationId: fillPacket
      summary: Adds the credentials that satisfy the packet's requirements by now.
      responses:
        '204': { description: The packet holds every available match. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    ComplianceState:
      type: string
      enum: [compliant, expiring, expired, incomplete, not_sharing]
    ReviewDecision:
      type: string
      enum: [approved, rejected]
    ComplianceSummary:
      type: object
      required: [state, metCount, requiredCount]
      properties:
        state: { $ref: '#/components/schemas/ComplianceState' }
        metCount: { type: integer }
        requiredCount: { type: integer }
        cause: { $ref: '#/components/schemas/ComplianceCause' }
    ComplianceCause:
      type: object
      description: The most urgent item behind a compliance state.
      required: [title, state]
      properties:
        title: { type: string }
        state: { $ref: 'requirement.yaml#/components/schemas/RequirementState' }
        endsOn: { type: string, format: date }
    RosterEntry:
      type: object
      required: [id, member, summary]
      properties:
        id: { type: string, format: uuid }
        member: { $ref: 'organization.yaml#/components/schemas/Member' }
        summary: { $ref: '#/components/schemas/ComplianceSummary' }
        eligibleUntil: { type: string, format: date, description: For the facility of the filter. }
    ComplianceCounts:
      type: object
      required: [compliant, expiring, expired, incomplete, notSharing]
      properties:
        compliant: { type: integer }
        expiring: { type: integer }
        expired: { type: integer }
        incomplete: { type: integer }
        notSharing: { type: integer }
    MonthlyExpirations:
      type: object
      required: [month, count]
      properties:
        month: { type: string, format: date, description: The first day of the month. }
        count: { type: integer }
    Dashboard:
      type: object
      required: [memberCount, counts, pendingReviewCount, invitedCount, facilityCount, requirementSetCount, expirationsByMonth, needsAttention]
      properties:
        memberCount: { type: integer, description: Active clinical members. }
        counts: { $ref: '#/components/schemas/ComplianceCounts' }
        pendingReviewCount: { type: integer }
        invitedCount: { type: integer }
        facilityCount: { type: integer }
        requirementSetCount: { type: integer }
        expirationsByMonth: { type: array, items: { $ref: '#/components/schemas/MonthlyExpirations' } }
        needsAttention: { type: array, items: { $ref: '#/components/schemas/RosterEntry' } }
    EligibilityCount:
      type: object
      required: [facilityId, eligibleCount, memberCount]
      properties:
        facilityId: { type: string, format: uuid }
        eligibleCount: { type: integer }
        memberCount: { type: integer, description: Active clinical members. }
    SharedCredential:
      type: object
      required: [id, memberId, memberName, versionNumber, category, title, status, documents, reviewState, reviewToken, selectedForTitles]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        versionNumber: { type: integer }
        category: { $ref: 'common.yaml#/components/schemas/CredentialCategory' }
        title: { type: string }
        number: { type: string }
        issuer: { type: string }
        state: { $ref: 'common.yaml#/components/schemas/StateCode' }
        issuedOn: { type: string, format: date }
        expiresOn: { type: string, format: date }
        ceuHours: { type: number, format: double }
        creditType: { $ref: 'credential.yaml#/components/schemas/CreditType' }
        status: { $ref: 'common.yaml#/components/schemas/CredentialStatus' }
        documents: { type: array, items: { $ref: 'document.yaml#/components/schemas/Document' } }
        reviewState: { $ref: 'requirement.yaml#/components/schemas/RequirementState' }
        reviewerNote: { type: string }
        reviewToken: { type: string }
        selectedForTitles: { type: array, description: The items for which the member picked it by hand., items: { type: string } }
    ReviewInput:
      type: object
      required: [decision, reviewToken]
      properties:
        decision: { $ref: '#/components/schemas/ReviewDecision' }
        reviewToken: { type: string, maxLength: 64 }
        note: { type: string, maxLength: 500, description: Required for a rejection. }
    MemberCompliance:
      type: object
      required: [member, summary, canReview, credentials, checklists, facilities]
      properties:
        member: { $ref: 'organization.yaml#/components/schemas/Member' }
        summary: { $ref: '#/components/schemas/ComplianceSummary' }
        canReview: { type: boolean, description: False for the caller's own membership while another admin exists. }
        credentials: { type: array, items: { $ref: '#/components/schemas/SharedCredential' } }
        checklists: { type: array, items: { $ref: 'requirement.yaml#/components/schemas/Checklist' } }
        facilities: { type: array, items: { $ref: 'requirement.yaml#/components/schemas/FacilityEligibility' } }
    PacketSourceInput:
      type: object
      properties:
        facilityId: { type: string, format: uuid }
        requirementSetId: { type: string, format: uuid }
    FilledPacket:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
    MemberPacket:
      type: object
      required: [id, memberId, memberName, packet]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        packet: { $ref: 'packet.yaml#/components/schemas/Packet' }
    PacketRequirements:
      type: object
      required: [memberName, source, items]
      properties:
        memberName: { type: string }
        source: { $ref: 'requirement.yaml#/components/schemas/RequirementSource' }
        items: { type: array, items: { $ref: 'requirement.yaml#/components/schemas/RequirementStatus' } }
