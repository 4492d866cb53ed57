openapi: 3.0.3
info: { title: Career, version: 1.0.0 }
paths:
  /career:
    get:
      operationId: getCareer
      summary: The caller's career, as a packet or an organization shows it.
      responses:
        '200':
          description: The current resume, work history and education.
          content: { application/json: { schema: { $ref: '#/components/schemas/Career' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /resumes:
    get:
      operationId: listResumes
      summary: Lists the caller's resumes in id order.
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
                  items: { type: array, items: { $ref: '#/components/schemas/Resume' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /resumes/{id}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getResume
      responses:
        '200':
          description: The resume.
          content: { application/json: { schema: { $ref: '#/components/schemas/Resume' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    put:
      operationId: putResume
      summary: Creates or replaces the resume. The last write wins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ResumeInput' } } }
      responses:
        '200':
          description: The stored resume.
          content: { application/json: { schema: { $ref: '#/components/schemas/Resume' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deleteResume
      responses:
        '204': { description: The resume no longer exists. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /work-history:
    get:
      operationId: listWorkHistory
      summary: Lists the caller's work history in id order.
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
                  items: { type: array, items: { $ref: '#/components/schemas/WorkHistory' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /work-history/{id}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getWorkHistory
      responses:
        '200':
          description: The work-history entry.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkHistory' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    put:
      operationId: putWorkHistory
      summary: Creates or replaces the work-history entry. The last write wins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkHistoryInput' } } }
      responses:
        '200':
          description: The stored work-history entry.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkHistory' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deleteWorkHistory
      responses:
        '204': { description: The work-history entry no longer exists. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /education:
    get:
      operationId: listEducation
      summary: Lists the caller's education in id order.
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
                  items: { type: array, items: { $ref: '#/components/schemas/Education' } }
                  nextCursor: { type: string }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /education/{id}:
    parameters:
      - $ref: 'common.yaml#/components/parameters/RecordId'
    get:
      operationId: getEducation
      responses:
        '200':
          description: The education entry.
          content: { application/json: { schema: { $ref: '#/components/schemas/Education' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    put:
      operationId: putEducation
      summary: Creates or replaces the education entry. The last write wins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EducationInput' } } }
      responses:
        '200':
          description: The stored education entry.
          content: { application/json: { schema: { $ref: '#/components/schemas/Education' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
    delete:
      operationId: deleteEducation
      responses:
        '204': { description: The education entry no longer exists. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    Resume:
      type: object
      description: Two offline devices can each create one, so the most recently updated resume is the current one.
      required: [id, updatedAt]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid, x-go-type-skip-optional-pointer: true }
        headline: { type: string }
        summary: { type: string }
        phone: { type: string }
        location: { type: string }
        skills: { type: string }
        updatedAt: { type: string, format: date-time }
        overwrittenRecord: { $ref: '#/components/schemas/Resume' }
    ResumeInput:
      type: object
      required: [updatedAt]
      properties:
        headline: { type: string, maxLength: 200 }
        summary: { type: string, maxLength: 1000 }
        phone: { type: string, maxLength: 40 }
        location: { type: string, maxLength: 200 }
        skills: { type: string, maxLength: 1000 }
        updatedAt: { type: string, format: date-time }
        baseUpdatedAt: { type: string, format: date-time }
    WorkHistory:
      type: object
      description: A position, or with isBreak the explanation of a gap, whose title is the reason.
      required: [id, title, start, isBreak, updatedAt]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid, x-go-type-skip-optional-pointer: true }
        employer: { type: string, description: Required unless isBreak. }
        title: { type: string }
        start: { type: string, format: date }
        end: { type: string, format: date }
        notes: { type: string }
        isBreak: { type: boolean }
        updatedAt: { type: string, format: date-time }
        overwrittenRecord: { $ref: '#/components/schemas/WorkHistory' }
    WorkHistoryInput:
      type: object
      required: [title, start, updatedAt]
      properties:
        employer: { type: string, maxLength: 200, description: Required unless isBreak. }
        title: { $ref: 'common.yaml#/components/schemas/Name' }
        start: { type: string, format: date }
        end: { type: string, format: date }
        notes: { type: string, maxLength: 1000 }
        isBreak: { type: boolean, x-go-type-skip-optional-pointer: true }
        updatedAt: { type: string, format: date-time }
        baseUpdatedAt: { type: string, format: date-time }
    Education:
      type: object
      description: An end date in the future is the expected graduation.
      required: [id, institution, degree, start, updatedAt]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid, x-go-type-skip-optional-pointer: true }
        institution: { type: string }
        degree: { type: string }
        start: { type: string, format: date }
        end: { type: string, format: date }
        notes: { type: string }
        updatedAt: { type: string, format: date-time }
        overwrittenRecord: { $ref: '#/components/schemas/Education' }
    EducationInput:
      type: object
      required: [institution, degree, start, updatedAt]
      properties:
        institution: { $ref: 'common.yaml#/components/schemas/Name' }
        degree: { $ref: 'common.yaml#/components/schemas/Name' }
        start: { type: string, format: date }
        end: { type: string, format: date }
        notes: { type: string, maxLength: 1000 }
        updatedAt: { type: string, format: date-time }
        baseUpdatedAt: { type: string, format: date-time }
    Career:
      type: object
      description: The current resume, with work history and education newest first.
      required: [workHistory, education]
      properties:
        resume: { $ref: '#/components/schemas/Resume' }
        workHistory: { type: array, items: { $ref: '#/components/schemas/WorkHistory' } }
        education: { type: array, items: { $ref: '#/components/schemas/Education' } }
