openapi: 3.0.3
info: { title: Health checks, version: 1.0.0 }
paths:
  /healthz:
    get:
      operationId: checkLiveness
      summary: Succeeds while the process serves requests.
      security: []
      responses:
        '204': { description: The process is running. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
  /readyz:
    get:
      operationId: checkReadiness
      summary: Succeeds while the database is reachable.
      security: []
      responses:
        '204': { description: The instance can take traffic. }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
