openapi: 3.0.3
info: { title: Timeclock, version: 1.0.0 }
paths:
  /timeclock:
    get:
      operationId: getTimeclock
      responses:
        '200':
          description: The caller's open punch and next shifts.
          content: { application/json: { schema: { $ref: '#/components/schemas/Timeclock' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /timeclock/clock-out:
    post:
      operationId: clockOut
      summary: Closes the caller's open punch at the server's time. Refuses with no_open_punch.
      responses:
        '200':
          description: The closed punch.
          content: { application/json: { schema: { $ref: '#/components/schemas/TimePunch' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /shifts/{id}/clock-in:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    post:
      operationId: clockIn
      summary: Opens a punch at the server's time. Refuses with too_early, shift_ended or already_clocked_in.
      responses:
        '201':
          description: The open punch.
          content: { application/json: { schema: { $ref: '#/components/schemas/TimePunch' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /shifts/{id}/timecard:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getTimecard
      summary: Answers the shift's member and the admins of its organization.
      responses:
        '200':
          description: The shift's punches and correction requests.
          content: { application/json: { schema: { $ref: '#/components/schemas/Timecard' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /shifts/{id}/correction-requests:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    post:
      operationId: requestCorrection
      summary: Asks the admins for a correction. It replaces a pending request about the same punch.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionInput' } } }
      responses:
        '204': { description: The request is pending. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /punches:
    get:
      operationId: listOwnPunches
      summary: Lists the caller's punches in all organizations, newest first.
      parameters:
        - { name: from, in: query, schema: { type: string, format: date } }
        - { name: to, in: query, schema: { type: string, format: date } }
        - $ref: 'common.yaml#/components/parameters/PageCursor'
        - $ref: 'common.yaml#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/TimePunchPage' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/shifts/{shiftId}/corrections:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: shiftId, in: path, required: true, schema: { type: string, format: uuid } }
    post:
      operationId: correctPunch
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionInput' } } }
      responses:
        '204': { description: The punch is corrected and not approved. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/correction-requests/{requestId}/decision:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: requestId, in: path, required: true, schema: { type: string, format: uuid } }
    post:
      operationId: decideCorrection
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionDecision' } } }
      responses:
        '204': { description: The request is decided. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/punches/{punchId}/approval:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: punchId, in: path, required: true, schema: { type: string, format: uuid } }
    post:
      operationId: approvePunch
      summary: Approves one closed punch, flagged or not.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PunchApprovalInput' } } }
      responses:
        '204': { description: The punch is approved. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/timesheets:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listTimesheets
      summary: Lists by name the members with a punch or a pending request on a shift that starts in the period.
      parameters:
        - $ref: 'schedule.yaml#/components/parameters/PeriodFrom'
        - $ref: 'schedule.yaml#/components/parameters/PeriodTo'
        - $ref: 'common.yaml#/components/parameters/PageCursor'
        - $ref: 'common.yaml#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/TimesheetPage' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/timesheets/{memberId}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: memberId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: getTimesheet
      parameters:
        - $ref: 'schedule.yaml#/components/parameters/PeriodFrom'
        - $ref: 'schedule.yaml#/components/parameters/PeriodTo'
      responses:
        '200':
          description: The member's punches and pending requests.
          content: { application/json: { schema: { $ref: '#/components/schemas/Timesheet' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/timesheet-approvals:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    post:
      operationId: approveTimesheets
      summary: Approves the period's closed punches, except those that need review or that the caller may not review.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TimesheetApprovalInput' } } }
      responses:
        '200':
          description: What was approved.
          content: { application/json: { schema: { $ref: '#/components/schemas/TimesheetApprovalResult' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/timesheet-backlog:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getTimesheetBacklog
      responses:
        '200':
          description: What awaits an admin, in any period.
          content: { application/json: { schema: { $ref: '#/components/schemas/TimesheetBacklog' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/payroll.csv:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: downloadPayroll
      tags: [raw]
      parameters:
        - { name: memberId, in: query, schema: { type: string, format: uuid } }
        - $ref: 'schedule.yaml#/components/parameters/PeriodFrom'
        - $ref: 'schedule.yaml#/components/parameters/PeriodTo'
      responses:
        '200':
          description: One row per approved punch, then a total.
          content: { text/csv: {} }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    TimePunch:
      type: object
      description: Its instants are whole minutes and carry the UTC offset of the shift's time zone.
      required: [id, shiftId, date, kind, locationName, inAt, zoneAbbreviation, minuteCount, approved, isOverlong, isWithinShift, hasPendingRequest, needsReview, updatedAt]
      properties:
        id: { type: string, format: uuid }
        shiftId: { type: string, format: uuid }
        date: { type: string, format: date, description: The date of the shift. }
        kind: { $ref: 'schedule.yaml#/components/schemas/ShiftKind' }
        locationName: { type: string, description: The name of the facility or else of the organization. }
        inAt: { type: string, format: date-time }
        outAt: { type: string, format: date-time }
        zoneAbbreviation: { $ref: 'schedule.yaml#/components/schemas/ZoneAbbreviation' }
        startZoneAbbreviation: { $ref: 'schedule.yaml#/components/schemas/StartZoneAbbreviation' }
        minuteCount: { type: integer, description: Elapsed time; 0 while open. }
        approved: { type: boolean }
        isOverlong: { type: boolean, description: It is or was open for more than 16 hours. }
        isWithinShift: { type: boolean, description: It is inside its shift with a tolerance of 30 minutes. }
        hasPendingRequest: { type: boolean }
        needsReview: { type: boolean, description: Bulk approval skips it. }
        correctionReason: { type: string }
        originalInAt: { type: string, format: date-time, description: Omitted for a punch that a correction added. }
        originalOutAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    TimePunchPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TimePunch' } }
        nextCursor: { type: string }
    Timeclock:
      type: object
      required: [serverTime, shifts]
      properties:
        serverTime: { type: string, format: date-time }
        openPunch: { $ref: '#/components/schemas/TimePunch' }
        shifts:
          type: array
          description: The shift of the open punch, or else those that have not ended and start within 24 hours.
          items: { $ref: 'schedule.yaml#/components/schemas/Shift' }
    Timecard:
      type: object
      required: [punches, requests]
      properties:
        punches: { type: array, items: { $ref: '#/components/schemas/TimePunch' } }
        requests: { type: array, items: { $ref: '#/components/schemas/CorrectionRequest' } }
        repeatedHourStartsAt: { type: string, format: date-time, description: The instant within a day of the shift at which the clocks go back. }
    CorrectionInput:
      type: object
      required: [inDate, inTime, outDate, outTime, reason]
      properties:
        punchId: { type: string, format: uuid, description: Omitted to add a missed punch. }
        inDate: { type: string, format: date }
        inTime: { $ref: 'schedule.yaml#/components/schemas/TimeOfDay' }
        outDate: { type: string, format: date }
        outTime: { $ref: 'schedule.yaml#/components/schemas/TimeOfDay' }
        isInAfterClockChange: { type: boolean, description: Selects the occurrence of an inTime in the repeated hour. }
        isOutAfterClockChange: { type: boolean, description: Selects the occurrence of an outTime in the repeated hour. }
        reason: { type: string, maxLength: 500 }
    CorrectionRequest:
      type: object
      required: [id, shiftId, inAt, outAt, zoneAbbreviation, minuteCount, reason, state]
      properties:
        id: { type: string, format: uuid }
        shiftId: { type: string, format: uuid }
        punchId: { type: string, format: uuid }
        inAt: { type: string, format: date-time }
        outAt: { type: string, format: date-time }
        zoneAbbreviation: { $ref: 'schedule.yaml#/components/schemas/ZoneAbbreviation' }
        startZoneAbbreviation: { $ref: 'schedule.yaml#/components/schemas/StartZoneAbbreviation' }
        minuteCount: { type: integer }
        reason: { type: string }
        state: { type: string, enum: [pending, accepted, declined] }
        decisionNote: { type: string }
    CorrectionDecision:
      type: object
      required: [isAccepted]
      properties:
        isAccepted: { type: boolean }
        note: { type: string, maxLength: 500, description: Required to decline. }
    TimesheetSummary:
      type: object
      required: [id, name, regularMinuteCount, callMinuteCount, approvedCount, approvableCount, openCount, reviewCount, canReview, updatedAt]
      properties:
        id: { type: string, format: uuid, description: The member id. }
        name: { type: string }
        regularMinuteCount: { type: integer }
        callMinuteCount: { type: integer }
        approvedCount: { type: integer }
        approvableCount: { type: integer, description: Closed punches that await approval and need no review. }
        openCount: { type: integer }
        reviewCount: { type: integer, description: Punches that need review and requests to add one. }
        canReview: { type: boolean, description: False for the caller's own while another admin exists. }
        updatedAt: { type: string, format: date-time, description: The latest updatedAt of its punches. }
    TimesheetPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TimesheetSummary' } }
        nextCursor: { type: string }
    Timesheet:
      type: object
      required: [summary, punches, requests]
      properties:
        summary: { $ref: '#/components/schemas/TimesheetSummary' }
        punches: { type: array, items: { $ref: '#/components/schemas/TimePunch' } }
        requests: { type: array, items: { $ref: '#/components/schemas/CorrectionRequest' } }
    PunchApprovalInput:
      type: object
      properties:
        baseUpdatedAt: { type: string, format: date-time, description: A punch that changed after it is refused. }
    TimesheetApprovalInput:
      type: object
      required: [from, to]
      properties:
        from: { type: string, format: date }
        to: { type: string, format: date }
        memberId: { type: string, format: uuid }
        baseUpdatedAt: { type: string, format: date-time, description: Punches that changed after it are skipped. }
    TimesheetApprovalResult:
      type: object
      required: [approvedCount, skippedCount]
      properties:
        approvedCount: { type: integer }
        skippedCount: { type: integer, description: Closed punches that remain unapproved. }
    TimesheetBacklog:
      type: object
      required: [memberCount, hasPunches]
      properties:
        hasPunches: { type: boolean, description: The organization has any punch. A program has some only if it had another type before. }
        memberCount: { type: integer }
        earliestDate: { type: string, format: date }
