openapi: 3.0.3
info: { title: Live events, version: 1.0.0 }
paths:
  /events:
    get:
      operationId: streamLiveEvents
      summary: Server-Sent Events that tell the caller what to refetch.
      description: >-
        The data of each event is a LiveTopic. The first is `all`, on which a client catches up. A comment arrives
        every 25 seconds. The stream ends with its session, at shutdown, and after 15 minutes.
      tags: [raw]
      responses:
        '200':
          description: The stream.
          content: { text/event-stream: { schema: { $ref: '#/components/schemas/LiveTopic' } } }
        default: { $ref: 'common.yaml#/components/responses/ProblemReply' }
components:
  schemas:
    LiveTopic:
      type: string
      enum: [all, notifications, members, messages]
