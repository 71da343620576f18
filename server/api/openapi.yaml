openapi: 3.0.3
info:
  title: Dateward API
  version: 1.0.0
  description: >-
    The Pro AI features and the anonymous benchmark upload. Text and photos are
    processed, then discarded. String lengths count Unicode code points.
    Every response has the header "Cache-Control: no-store".

paths:
  /ai/coach:
    post:
      operationId: askCoach
      summary: Get the next move for a conversation
      security:
        - entitlement: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CoachRequest'
      responses:
        '200':
          description: An answer, or a refusal when the answer failed the output check.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CoachResponse'
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/InvalidToken' }
        '403': { $ref: '#/components/responses/ProRequired' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedEncoding' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '502': { $ref: '#/components/responses/ModelFailed' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '504': { $ref: '#/components/responses/ModelTimeout' }

  /ai/profile:
    post:
      operationId: reviewProfile
      summary: Score a bio and photos, and list what to fix
      security:
        - entitlement: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileRequest'
      responses:
        '200':
          description: The review.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileResponse'
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/InvalidToken' }
        '403': { $ref: '#/components/responses/ProRequired' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedEncoding' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '502': { $ref: '#/components/responses/ModelFailed' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '504': { $ref: '#/components/responses/ModelTimeout' }

  /benchmarks:
    post:
      operationId: uploadBenchmark
      summary: Store one install's stage counts for one week
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BenchmarkUpload'
      responses:
        '204':
          description: Stored. A repeat for the same install and week replaces the row.
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedEncoding' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /healthz:
    get:
      operationId: checkHealth
      summary: Check that a database query succeeds
      responses:
        '200':
          description: The query succeeded.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
        '503': { $ref: '#/components/responses/Unavailable' }

components:
  securitySchemes:
    entitlement:
      type: http
      scheme: bearer
      bearerFormat: JWT
      description: Signed with EdDSA. Claims are iss, aud (dateward-api), sub, exp and isPro.

  schemas:
    RatedStage:
      description: A funnel stage that has a conversion rate.
      type: string
      enum: [opened, replied, sustained, asked_out, met_up]

    StageSummary:
      type: object
      additionalProperties: false
      required: [stage, observed, eligible, benchmarkRate]
      properties:
        stage:
          $ref: '#/components/schemas/RatedStage'
        observed:
          description: Attempts that reached the stage. At most eligible.
          type: integer
          minimum: 0
          maximum: 100000
        eligible:
          description: Attempts at the stage that have an outcome.
          type: integer
          minimum: 0
          maximum: 100000
        benchmarkRate:
          type: number
          format: double
          minimum: 0
          maximum: 1

    EndReasonCounts:
      description: >-
        The losses of leakStage, by end reason. An omitted reason has none. The sum
        is at most that stage's eligible minus observed. Ignored without a leak.
      type: object
      additionalProperties: false
      properties:
        no_response:
          description: The match stopped answering.
          type: integer
          minimum: 0
          maximum: 100000
          x-go-type-skip-optional-pointer: true
        declined:
          description: The match said no.
          type: integer
          minimum: 0
          maximum: 100000
          x-go-type-skip-optional-pointer: true
        cancelled:
          description: The date fell through.
          type: integer
          minimum: 0
          maximum: 100000
          x-go-type-skip-optional-pointer: true
        unspecified:
          description: No reason is recorded. Timeouts count here.
          type: integer
          minimum: 0
          maximum: 100000
          x-go-type-skip-optional-pointer: true

    FunnelSummary:
      description: The user's funnel, as numbers and enums only.
      type: object
      additionalProperties: false
      required: [source, windowDays, matchedCount, leakStage, stages]
      properties:
        source:
          description: Logged matches, the quick estimate, or no data.
          type: string
          enum: [real, estimate, none]
        windowDays:
          description: Days that the counts cover. The app sends 28, 30 or 90.
          type: integer
          minimum: 1
          maximum: 366
        matchedCount:
          type: integer
          minimum: 0
          maximum: 100000
        leakStage:
          description: The stage that loses the most people, or null without a leak.
          nullable: true
          allOf:
            - $ref: '#/components/schemas/RatedStage'
        stages:
          description: Each of the five rated stages once.
          type: array
          minItems: 5
          maxItems: 5
          items:
            $ref: '#/components/schemas/StageSummary'
        endReasonCounts:
          $ref: '#/components/schemas/EndReasonCounts'

    HistoryEntry:
      description: An earlier question of the thread, and the answer that it got.
      type: object
      additionalProperties: false
      required: [question, answer]
      properties:
        question:
          description: Not blank.
          type: string
          minLength: 1
          maxLength: 500
        answer:
          description: Not blank.
          type: string
          minLength: 1
          maxLength: 2000

    CoachRequest:
      type: object
      additionalProperties: false
      required: [conversation, question, funnelSummary]
      properties:
        conversation:
          description: >-
            The chat. Not blank. Its first line may start with "Where it stands:"
            and give the match's stage. Private details are replaced by [name],
            [name 2] and so on, [my name], [phone], [email], [link] and [handle].
          type: string
          minLength: 1
          maxLength: 4000
        question:
          description: What the user asks the coach. Not blank.
          type: string
          minLength: 1
          maxLength: 500
        funnelSummary:
          $ref: '#/components/schemas/FunnelSummary'
        history:
          description: The thread's latest questions and answers, oldest first.
          type: array
          maxItems: 3
          items:
            $ref: '#/components/schemas/HistoryEntry'
          x-go-type-skip-optional-pointer: true

    MoveType:
      description: The kind of move. An answer with stop, report or get_help is never refused.
      type: string
      enum:
        - open
        - deepen
        - follow_up_once
        - wait
        - ask_out
        - make_specific
        - confirm
        - second_date
        - stop
        - report
        - get_help

    CoachAnswer:
      type: object
      additionalProperties: false
      required: [answer, moveType, funnelNote]
      properties:
        answer:
          description: Plain text. A blank line separates paragraphs, and the first is the move.
          type: string
          minLength: 1
          maxLength: 2000
        moveType:
          $ref: '#/components/schemas/MoveType'
        funnelNote:
          description: One sentence that ties the move to the user's numbers, or null.
          type: string
          nullable: true
          minLength: 1
          maxLength: 300

    CoachRefusal:
      description: The answer held a script, an appearance rating or manipulation, and is withheld.
      type: object
      additionalProperties: false
      required: [refused]
      properties:
        refused:
          description: Always true.
          type: boolean

    CoachResponse:
      x-go-type: any
      oneOf:
        - $ref: '#/components/schemas/CoachAnswer'
        - $ref: '#/components/schemas/CoachRefusal'

    ProfileRequest:
      description: A profile to review. bio and photos must not both be empty.
      type: object
      additionalProperties: false
      required: [bio, photos]
      properties:
        bio:
          type: string
          maxLength: 1000
        photos:
          type: array
          maxItems: 6
          items:
            description: A JPEG of at most 1 MiB and 1,024 px a side, in base64 with no prefix.
            type: string

    ProfileFix:
      type: object
      additionalProperties: false
      required: [text, photoIndex]
      properties:
        text:
          type: string
          maxLength: 1000
        photoIndex:
          description: The photo's index in the request, or null for the bio.
          type: integer
          nullable: true
          minimum: 0
          maximum: 5

    ProfileResponse:
      type: object
      additionalProperties: false
      required: [bioScore, photoScores, fixes, suggestedBio]
      properties:
        bioScore:
          description: Null without a bio.
          type: integer
          nullable: true
          minimum: 0
          maximum: 100
        photoScores:
          description: One score for each photo, in the request's order.
          type: array
          maxItems: 6
          items:
            type: integer
            minimum: 0
            maximum: 100
        fixes:
          type: array
          items:
            $ref: '#/components/schemas/ProfileFix'
        suggestedBio:
          description: Null without a bio, or when the suggestion failed the output check.
          type: string
          nullable: true
          maxLength: 1000

    BenchmarkUpload:
      type: object
      additionalProperties: false
      required: [installId, weekKey, stageCounts]
      properties:
        installId:
          description: A random id, created when the user opts in.
          type: string
          format: uuid
          x-go-type: string
        weekKey:
          description: An ISO week that exists and has begun.
          type: string
          example: 2020-W53
        stageCounts:
          description: >-
            Matches that reached matched, opened, replied, sustained, asked_out
            and met_up in that week. The counts need not descend.
          type: array
          minItems: 6
          maxItems: 6
          items:
            type: integer
            minimum: 0
            maximum: 10000

    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status:
          type: string
          enum: [ok]

    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code:
          type: string
          enum:
            - invalid_request
            - invalid_token
            - pro_required
            - not_found
            - body_too_large
            - unsupported_encoding
            - rate_limited
            - model_failed
            - model_busy
            - model_timeout
            - server_busy
            - database_unavailable
            - internal_error
        message:
          description: Names the field and its limit, and never repeats the request's content.
          type: string

  responses:
    InvalidRequest:
      description: The body is malformed, or a field is blank, unknown or over its limit.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    InvalidToken:
      description: The token is missing or invalid.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    ProRequired:
      description: The token is valid, and its isPro claim is false.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    BodyTooLarge:
      description: The body is past the route's limit.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    UnsupportedEncoding:
      description: The request has a Content-Encoding header.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    RateLimited:
      description: The subject or the address is past its rate limit.
      headers:
        Retry-After:
          description: Seconds until the limit resets.
          required: true
          schema: { type: integer, minimum: 1 }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    ModelFailed:
      description: The model failed, or its output is unusable.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unavailable:
      description: The database is down, or too many model calls or reviews are running.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    ModelTimeout:
      description: The request's model calls took longer than LLM_TIMEOUT, 13 seconds by default.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
