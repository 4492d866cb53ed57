openapi: 3.0.3
info: { title: Schedule, version: 1.0.0 }
paths:
  /organizations/{id}/shifts:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listShifts
      summary: Lists the uncancelled shifts that start in a period, member by member.
      parameters:
        - $ref: '#/components/parameters/PeriodFrom'
        - $ref: '#/components/parameters/PeriodTo'
        - { name: facilityId, in: query, schema: { type: string, format: uuid } }
        - { name: memberId, in: query, schema: { type: string, format: uuid } }
        - $ref: 'common.yaml#/components/parameters/PageCursor'
        - $ref: 'common.yaml#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftPage' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    post:
      operationId: createShifts
      summary: Creates one shift or a series, all or nothing. Refuses with shift_overlap, not_eligible or not_member.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShiftSeriesInput' } } }
      responses:
        '201':
          description: The ids, in date order.
          content: { application/json: { schema: { $ref: '#/components/schemas/CreatedShifts' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/shifts/{shiftId}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: shiftId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: updateShift
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShiftInput' } } }
      responses:
        '204': { description: The shift is saved. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: cancelShift
      parameters:
        - { name: includesLater, in: query, description: Also cancels the rest of its series., schema: { type: boolean } }
      responses:
        '204': { description: The shift is cancelled. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/week-copies:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    post:
      operationId: copyWeek
      summary: Copies seven days of shifts at the same local times, and names the ones that it refuses.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WeekCopyInput' } } }
      responses:
        '200':
          description: What was copied.
          content: { application/json: { schema: { $ref: '#/components/schemas/WeekCopyResult' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/attendance:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listAttendance
      summary: Lists the shifts that touch the organization's current date, are in progress or have an open punch.
      parameters:
        - $ref: 'common.yaml#/components/parameters/PageCursor'
        - $ref: 'common.yaml#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/AttendancePage' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/shift-risks:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listShiftRisks
      parameters:
        - $ref: 'common.yaml#/components/parameters/PageCursor'
        - $ref: 'common.yaml#/components/parameters/PageLimit'
      responses:
        '200':
          description: The risks of one page of members. A page can be empty and still have a nextCursor.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftRiskPage' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/shift-candidates:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listShiftCandidates
      summary: Lists the active clinical members by name, with their eligibility for a facility.
      parameters:
        - { name: facilityId, in: query, schema: { type: string, format: uuid } }
        - { name: through, in: query, required: true, schema: { type: string, format: date } }
        - $ref: 'common.yaml#/components/parameters/PageCursor'
        - $ref: 'common.yaml#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftCandidatePage' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/assignments:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: listAssignments
      summary: Lists the facility assignments that have ended, or by default those that have not.
      parameters:
        - { name: hasEnded, in: query, schema: { type: boolean } }
        - { name: memberId, in: query, schema: { type: string, format: uuid } }
        - $ref: 'common.yaml#/components/parameters/PageCursor'
        - $ref: 'common.yaml#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/FacilityAssignmentPage' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /organizations/{id}/assignments/{assignmentId}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
      - { name: assignmentId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: putAssignment
      summary: Creates an assignment or changes its dates and label. Its future shifts outside the dates are cancelled.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FacilityAssignmentInput' } } }
      responses:
        '204': { description: The assignment is saved. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deleteAssignment
      responses:
        '204': { description: The assignment is deleted and its future shifts are cancelled. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /shifts:
    get:
      operationId: listOwnShifts
      summary: Lists the caller's shifts in all organizations by start, cancelled ones included.
      parameters:
        - $ref: '#/components/parameters/PeriodFrom'
        - $ref: '#/components/parameters/PeriodTo'
        - $ref: 'common.yaml#/components/parameters/PageCursor'
        - $ref: 'common.yaml#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftPage' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /shifts/{id}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getShift
      summary: Answers the shift's member and the admins of its organization.
      responses:
        '200':
          description: The shift.
          content: { application/json: { schema: { $ref: '#/components/schemas/Shift' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /shift-risks:
    get:
      operationId: listOwnShiftRisks
      responses:
        '200':
          description: All of the caller's risks, soonest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftRiskPage' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /assignments:
    get:
      operationId: listOwnAssignments
      responses:
        '200':
          description: All of the caller's assignments that have not ended.
          content: { application/json: { schema: { $ref: '#/components/schemas/FacilityAssignmentPage' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /calendar-feed:
    get:
      operationId: getCalendarFeed
      responses:
        '200':
          description: The state of the caller's feed.
          content: { application/json: { schema: { $ref: '#/components/schemas/CalendarFeed' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    post:
      operationId: createCalendarFeed
      summary: Creates the caller's feed and revokes any earlier one.
      responses:
        '201':
          description: The URL, which is never returned again.
          content: { application/json: { schema: { $ref: '#/components/schemas/CreatedCalendarFeed' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: revokeCalendarFeed
      responses:
        '204': { description: The feed is revoked. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /calendar/{token}/shifts.ics:
    parameters:
      - { name: token, in: path, required: true, schema: { type: string } }
    get:
      operationId: downloadCalendarFeed
      tags: [raw]
      security: []
      responses:
        '200':
          description: The owner's uncancelled shifts from 60 days ago on.
          content: { text/calendar: {} }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  parameters:
    PeriodFrom: { name: from, in: query, required: true, schema: { type: string, format: date } }
    PeriodTo:
      name: to
      in: query
      required: true
      description: Inclusive. A period has at most 366 days.
      schema: { type: string, format: date }
  schemas:
    ShiftKind:
      type: string
      enum: [regular, call]
    ShiftState:
      type: string
      enum: [scheduled, active, done, cancelled]
    Attendance:
      type: string
      enum: [upcoming, late, clocked_in, clocked_out, missed]
    TimeOfDay:
      type: string
      description: HH:MM in the facility's time zone, or the organization's for a shift without a facility.
      pattern: '^([01]\d|2[0-3]):[0-5]\d$'
    ShiftLabel:
      type: string
      description: A room or a service, such as "Main OR".
      maxLength: 60
      pattern: '^[^\r\n]*$'
    OverrideReason:
      type: string
      description: Schedules a member who is not eligible. It is recorded in the activity log. An edit that adds no date needs none.
      maxLength: 500
    RiskReasons:
      type: array
      description: The unmet requirements on the last day, or that the member has left. Empty once it has ended.
      items: { type: string }
    ZoneAbbreviation:
      type: string
      description: The time zone's abbreviation at the end, such as "EST".
    StartZoneAbbreviation:
      type: string
      description: The time zone's abbreviation at the start. Omitted unless the clocks change before the end.
    Shift:
      type: object
      description: Its instants carry the UTC offset of timeZone, so their text is the local time.
      required: [id, orgId, organizationName, memberId, memberName, kind, label, date, startsAt, endsAt, timeZone, zoneAbbreviation, minuteCount, state, lateMinuteCount, isInSeries, riskReasons]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        organizationName: { type: string }
        facilityId: { type: string, format: uuid }
        facilityName: { type: string }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        kind: { $ref: '#/components/schemas/ShiftKind' }
        label: { type: string }
        date: { type: string, format: date }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        timeZone: { type: string }
        zoneAbbreviation: { $ref: '#/components/schemas/ZoneAbbreviation' }
        startZoneAbbreviation: { $ref: '#/components/schemas/StartZoneAbbreviation' }
        minuteCount: { type: integer, description: Elapsed time. }
        state: { $ref: '#/components/schemas/ShiftState' }
        attendance: { $ref: '#/components/schemas/Attendance' }
        clockInOpensAt: { type: string, format: date-time, description: Omitted with attendance once cancelled and for a program's shift without recorded time. }
        lateMinuteCount: { type: integer, description: How late the first punch was; 0 within the grace period. }
        isInSeries: { type: boolean }
        riskReasons: { $ref: '#/components/schemas/RiskReasons' }
        overrideReason: { type: string }
    ShiftPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Shift' } }
        nextCursor: { type: string }
    AttendancePage:
      type: object
      required: [date, items]
      properties:
        date: { type: string, format: date, description: The current date in the organization's time zone. }
        items: { type: array, items: { $ref: '#/components/schemas/Shift' } }
        nextCursor: { type: string }
    ShiftHours:
      type: object
      description: An endTime that is not after startTime is on the next day.
      required: [kind, startTime, endTime]
      properties:
        kind: { $ref: '#/components/schemas/ShiftKind' }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        endTime: { $ref: '#/components/schemas/TimeOfDay' }
        extraDayCount: { type: integer, minimum: 0, maximum: 2, description: Moves the end by whole days. }
    ShiftInput:
      type: object
      required: [memberId, date, hours]
      properties:
        memberId: { type: string, format: uuid }
        facilityId: { type: string, format: uuid }
        date: { type: string, format: date }
        hours: { $ref: '#/components/schemas/ShiftHours' }
        label: { $ref: '#/components/schemas/ShiftLabel' }
        overrideReason: { $ref: '#/components/schemas/OverrideReason' }
    Weekdays:
      type: array
      description: 0 is Sunday.
      minItems: 1
      maxItems: 7
      items: { type: integer, minimum: 0, maximum: 6 }
    ShiftSeriesInput:
      type: object
      required: [shift]
      properties:
        shift: { $ref: '#/components/schemas/ShiftInput' }
        repeat:
          type: object
          description: Creates the shift on these weekdays from its date through until, for at most 366 days.
          required: [weekdays, until]
          properties:
            weekdays: { $ref: '#/components/schemas/Weekdays' }
            until: { type: string, format: date }
    CreatedShifts:
      type: object
      required: [ids]
      properties:
        ids: { type: array, items: { type: string, format: uuid } }
    WeekCopyInput:
      type: object
      required: [sourceStart, targetStart]
      properties:
        sourceStart: { type: string, format: date }
        targetStart: { type: string, format: date, description: A whole number of weeks from sourceStart. }
        facilityId: { type: string, format: uuid }
        overrideReason: { $ref: '#/components/schemas/OverrideReason' }
    WeekCopyResult:
      type: object
      required: [createdCount, existingCount, conflictCount, ineligibleCount, conflicts]
      properties:
        createdCount: { type: integer }
        existingCount: { type: integer, description: Shifts that the target week already had. }
        conflictCount: { type: integer }
        ineligibleCount: { type: integer, description: The conflicts that an overrideReason would resolve. }
        conflicts: { type: array, description: The first 50., items: { $ref: '#/components/schemas/ShiftConflict' } }
    ShiftConflict:
      type: object
      required: [code, detail]
      properties:
        code: { type: string, enum: [shift_overlap, not_eligible, not_member] }
        detail: { type: string, description: A sentence to show to the user. }
    ShiftRisk:
      type: object
      description: One member's future shifts at one facility that they cannot work as things stand.
      required: [firstShift, shiftCount]
      properties:
        firstShift: { $ref: '#/components/schemas/Shift' }
        shiftCount: { type: integer }
    ShiftRiskPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ShiftRisk' } }
        nextCursor: { type: string }
    ShiftCandidate:
      type: object
      required: [id, name, isEligible, gapTitles]
      properties:
        id: { type: string, format: uuid, description: The member id. }
        name: { type: string }
        profession: { $ref: 'common.yaml#/components/schemas/Profession' }
        isEligible: { type: boolean }
        eligibleUntil: { type: string, format: date }
        gapTitles: { type: array, items: { type: string } }
    ShiftCandidatePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ShiftCandidate' } }
        nextCursor: { type: string }
    FacilityAssignment:
      type: object
      required: [id, organizationName, memberId, memberName, facilityId, facilityName, label, startsOn, endsOn, isRotation, riskReasons]
      properties:
        id: { type: string, format: uuid }
        organizationName: { type: string }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        facilityId: { type: string, format: uuid }
        facilityName: { type: string }
        label: { type: string }
        startsOn: { type: string, format: date }
        endsOn: { type: string, format: date }
        isRotation: { type: boolean, description: True in a program. }
        riskReasons: { $ref: '#/components/schemas/RiskReasons' }
        overrideReason: { type: string }
    FacilityAssignmentPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FacilityAssignment' } }
        nextCursor: { type: string }
    FacilityAssignmentInput:
      type: object
      required: [memberId, facilityId, startsOn, endsOn]
      properties:
        memberId: { type: string, format: uuid }
        facilityId: { type: string, format: uuid }
        startsOn: { type: string, format: date }
        endsOn: { type: string, format: date }
        label: { $ref: '#/components/schemas/ShiftLabel' }
        assignsChecklist: { type: boolean, description: Assigns the facility's checklist if it has requirements. }
        overrideReason: { $ref: '#/components/schemas/OverrideReason' }
        shifts:
          type: object
          description: Generates shifts on the dates that the assignment did not cover before, and on its future dates while it has no shift.
          required: [weekdays, hours]
          properties:
            weekdays: { $ref: '#/components/schemas/Weekdays' }
            hours: { $ref: '#/components/schemas/ShiftHours' }
    CalendarFeed:
      type: object
      properties:
        createdAt: { type: string, format: date-time, description: Omitted while there is no feed. }
    CreatedCalendarFeed:
      type: object
      required: [url]
      properties:
        url: { type: string }
