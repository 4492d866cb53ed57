openapi: 3.0.3
info: { title: Organizations, version: 1.0.0 }
paths:
  /memberships:
    get:
      operationId: listMemberships
      summary: Lists the caller's active memberships and the invitations to their address.
      responses:
        '200':
          description: Every membership, by organization name.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Membership' } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /memberships/{id}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    patch:
      operationId: updateSharing
      summary: Changes what the organization sees, and keeps what is omitted.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SharingPatch' } } }
      responses:
        '200':
          description: The updated membership.
          content: { application/json: { schema: { $ref: '#/components/schemas/Membership' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: endMembership
      summary: Declines the invitation or leaves the organization. The owner cannot leave.
      responses:
        '204': { description: The membership has ended. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /memberships/{id}/accept:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    post:
      operationId: acceptInvitation
      summary: Joins the organization with consent off.
      responses:
        '204': { description: The membership is active. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    put:
      operationId: putOrganization
      summary: Creates an organization that the caller owns, or changes one that the caller administers.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OrganizationInput' } } }
      responses:
        '200':
          description: The stored organization.
          content: { application/json: { schema: { $ref: '#/components/schemas/Organization' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: closeOrganization
      summary: Deletes the organization with its records, files and packets. Only the owner may.
      parameters:
        - name: discardsUnapprovedHours
          in: query
          description: Without it, an unapproved punch or a pending correction request answers 409 unapproved_hours.
          schema: { type: boolean }
      responses:
        '204': { description: The organization no longer exists. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/closure-summary:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getClosureSummary
      summary: Counts what closing the organization would delete. Only the owner may.
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClosureSummary' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/owner:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    put:
      operationId: transferOwnership
      summary: Makes an active member the owner. The caller stays an admin.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OwnerInput' } } }
      responses:
        '204': { description: The member is the owner. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/invitations:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    post:
      operationId: inviteMembers
      summary: Invites each address that is not already invited or active.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InvitationInput' } } }
      responses:
        '200':
          description: The memberships of the addresses.
          content: { application/json: { schema: { $ref: '#/components/schemas/InvitationResult' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/members:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listMembers
      summary: Lists the members in one status, active by default, in name order.
      parameters:
        - $ref: 'common.yaml#/components/parameters/PageCursor'
        - $ref: 'common.yaml#/components/parameters/PageLimit'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/MembershipStatus' } }
        - { name: role, in: query, schema: { $ref: '#/components/schemas/MemberRole' } }
        - { name: search, in: query, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Member' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/members/{memberId}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: memberId, in: path, required: true, schema: { type: string, format: uuid } }
    patch:
      operationId: updateMember
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberPatch' } } }
      responses:
        '204': { description: The member has the role. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: removeMember
      summary: Cancels the invitation or removes the member, which ends all sharing.
      responses:
        '204': { description: The membership has ended. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/members/{memberId}/resend:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: memberId, in: path, required: true, schema: { type: string, format: uuid } }
    post:
      operationId: resendInvitation
      summary: Sends the invitation again, at most once in 5 minutes.
      responses:
        '204': { description: The invitation will be sent. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/facilities:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listFacilities
      responses:
        '200':
          description: Every facility, in name order. An organization has at most 500.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Facility' } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/facilities/{facilityId}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: facilityId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: putFacility
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FacilityInput' } } }
      responses:
        '200':
          description: The stored facility.
          content: { application/json: { schema: { $ref: '#/components/schemas/Facility' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deleteFacility
      summary: Deletes the facility and its checklists. An assignment or an uncancelled shift answers 409 facility_in_use.
      responses:
        '204': { description: The facility no longer exists. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    OrganizationType:
      type: string
      enum: [group, employer, program, agency]
    MemberRole:
      type: string
      enum: [admin, member]
    MembershipStatus:
      type: string
      enum: [invited, active, removed]
    Organization:
      type: object
      required: [id, name, type, timeZone, leadTimeDays]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        type: { $ref: '#/components/schemas/OrganizationType' }
        timeZone: { type: string }
        leadTimeDays: { type: integer, description: Days before expiry from which admins see a credential as expiring. }
        createdBy: { type: string, format: uuid }
        requiresTwoStep: { type: boolean, description: Whether admins need two-step sign-in. }
    OrganizationInput:
      type: object
      required: [name, type, timeZone]
      properties:
        name: { $ref: 'common.yaml#/components/schemas/Name' }
        type: { $ref: '#/components/schemas/OrganizationType' }
        timeZone: { type: string, maxLength: 64, description: An IANA time zone name. }
        leadTimeDays: { type: integer, minimum: 1, maximum: 365, description: 60 when omitted. }
    ClosureSummary:
      type: object
      required: [memberCount, upcomingShiftCount, signedFormCount, fileCount, payrollYears]
      properties:
        memberCount: { type: integer, description: Active members other than the owner. }
        upcomingShiftCount: { type: integer }
        signedFormCount: { type: integer }
        fileCount: { type: integer, description: The organization's own files about members. }
        payrollYears: { type: array, description: Latest first., items: { $ref: '#/components/schemas/PayrollYear' } }
        unapprovedHours: { $ref: '#/components/schemas/UnapprovedHours' }
    PayrollYear:
      type: object
      required: [year, punchCount]
      properties:
        year: { type: integer }
        punchCount: { type: integer, description: Approved punches of the shifts that start in the year. }
    UnapprovedHours:
      type: object
      description: What a payroll export would omit.
      required: [openPunchCount, closedPunchCount, correctionRequestCount, earliestDate]
      properties:
        openPunchCount: { type: integer }
        closedPunchCount: { type: integer }
        correctionRequestCount: { type: integer }
        earliestDate: { type: string, format: date }
    OwnerInput:
      type: object
      required: [memberId]
      properties:
        memberId: { type: string, format: uuid }
    Membership:
      type: object
      description: A membership as its user sees it. The grants take effect only while shareConsent is true.
      required: [id, orgId, organization, inviteEmail, role, status, isOwner, shareConsent, credentialIds, sharesResume, sharesCaseTotals, sharesMilestones, allowsPackets]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        organization: { $ref: '#/components/schemas/Organization' }
        inviteEmail: { type: string }
        role: { $ref: '#/components/schemas/MemberRole' }
        status: { $ref: '#/components/schemas/MembershipStatus' }
        isOwner: { type: boolean }
        shareConsent: { type: boolean }
        credentialIds: { type: array, items: { type: string, format: uuid } }
        sharesResume: { type: boolean }
        sharesCaseTotals: { type: boolean }
        sharesMilestones: { type: boolean }
        allowsPackets: { type: boolean }
    SharingPatch:
      type: object
      properties:
        shareConsent: { type: boolean }
        grantCredentialIds: { type: array, maxItems: 5000, items: { type: string, format: uuid } }
        withdrawCredentialIds: { type: array, maxItems: 5000, items: { type: string, format: uuid } }
        sharesResume: { type: boolean }
        sharesCaseTotals: { type: boolean }
        sharesMilestones: { type: boolean }
        allowsPackets: { type: boolean, description: Whether admins may send packets on the member's behalf. }
    Member:
      type: object
      description: A membership as admins see it. Every grant is false while shareConsent is.
      required: [id, orgId, name, email, role, status, isOwner, isClinical, shareConsent, sharesResume, sharesCaseTotals, sharesMilestones, allowsPackets, invitedAt]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        name: { type: string, description: The email address until the invitation is accepted. }
        email: { type: string }
        profession: { $ref: 'common.yaml#/components/schemas/Profession' }
        role: { $ref: '#/components/schemas/MemberRole' }
        status: { $ref: '#/components/schemas/MembershipStatus' }
        isOwner: { type: boolean }
        isClinical: { type: boolean, description: False for an admin who has never shared a wallet. }
        shareConsent: { type: boolean }
        sharesResume: { type: boolean }
        sharesCaseTotals: { type: boolean }
        sharesMilestones: { type: boolean }
        allowsPackets: { type: boolean }
        invitedAt: { type: string, format: date-time }
        joinedAt: { type: string, format: date-time }
    MemberPatch:
      type: object
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/MemberRole' }
    InvitationInput:
      type: object
      required: [emails]
      properties:
        emails: { type: array, minItems: 1, maxItems: 500, items: { $ref: 'common.yaml#/components/schemas/EmailAddress' } }
        role: { $ref: '#/components/schemas/MemberRole' }
    InvitationResult:
      type: object
      required: [memberIds, invitedCount]
      properties:
        memberIds: { type: array, description: 'One for each distinct address, in order.', items: { type: string, format: uuid } }
        invitedCount: { type: integer, description: How many of them are new invitations. }
    Facility:
      type: object
      required: [id, orgId, name, state, timeZone]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        name: { type: string }
        state: { $ref: 'common.yaml#/components/schemas/StateCode' }
        timeZone: { type: string }
        requirementSetId: { type: string, format: uuid }
    FacilityInput:
      type: object
      required: [name, state]
      properties:
        name: { $ref: 'common.yaml#/components/schemas/Name' }
        state: { $ref: 'common.yaml#/components/schemas/StateCode' }
        timeZone: { type: string, maxLength: 64, description: The organization's when omitted. }
        requirementSetId: { type: string, format: uuid }
