openapi: 3.1.0
info:
  title: Ringout API
  version: '1'
paths:
  /api/assistant:
    post:
      operationId: askQuestion
      tags:
      - assistant
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuestionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Answer'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/documents:
    post:
      operationId: uploadDocument
      tags:
      - documents
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadDocumentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadedDocument'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/documents/{document_id}/file:
    get:
      operationId: downloadDocument
      parameters:
      - in: path
        name: document_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - jwtAuth: []
      - cookieAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/documents/{document_id}/index:
    post:
      operationId: restartIndexing
      parameters:
      - in: path
        name: document_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/documents/{document_id}/pages:
    get:
      operationId: listDocumentPages
      parameters:
      - in: path
        name: document_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DocumentPage'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/health:
    get:
      operationId: getHealth
      tags:
      - health
      security:
      - {}
      responses:
        '204':
          description: No response body
  /api/photos:
    post:
      operationId: uploadPhoto
      tags:
      - photos
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadPhotoRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadedPhoto'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/photos/{photo_id}:
    get:
      operationId: getPhotoFile
      parameters:
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/photos/{photo_id}/thumbnail:
    get:
      operationId: getPhotoThumbnail
      parameters:
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/reports:
    post:
      operationId: requestReport
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequestRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/reports/{report_id}:
    get:
      operationId: getReport
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/reports/{report_id}/file:
    get:
      operationId: getReportFile
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - jwtAuth: []
      - cookieAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/reports/{report_id}/retry:
    post:
      operationId: retryReport
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/session:
    post:
      operationId: createSession
      description: Exchanges the sign-in service's access token for a session.
      tags:
      - session
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/session/refresh:
    post:
      operationId: refreshSession
      tags:
      - session
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshSessionRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/sync:
    get:
      operationId: pullChanges
      parameters:
      - in: query
        name: since
        schema:
          type: string
        description: The cursor of the previous pull.
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: pushOperations
      parameters:
      - in: query
        name: since
        schema:
          type: string
        description: The cursor of the previous pull.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    Account:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
        canCreateProjects:
          type: boolean
      required:
      - canCreateProjects
      - displayName
      - email
      - id
    Answer:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
        citations:
          type: array
          items:
            $ref: '#/components/schemas/Citation'
      required:
      - citations
      - id
      - text
    AssistantMessageRow:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        citations:
          type: array
          items:
            $ref: '#/components/schemas/Citation'
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        controllerId:
          type:
          - string
          - 'null'
          format: uuid
        role:
          enum:
          - user
          - assistant
          type: string
          x-spec-enum-id: 2e2e12641bb6632e
        text:
          type: string
        answerKind:
          enum:
          - quotation
          - written
          - not_found
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: d0449ea312400697
        createdAt:
          type: string
          format: date-time
      required:
      - answerKind
      - citations
      - controllerId
      - createdAt
      - id
      - projectId
      - role
      - text
    ChecklistItemTemplateRow:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        isRemoved:
          type: boolean
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        templateId:
          type: string
          format: uuid
        order:
          type: integer
        label:
          type: string
        type:
          enum:
          - check
          - text
          - number
          - photo
          type: string
          x-spec-enum-id: 01ddd956fa00d1ee
        unit:
          type:
          - string
          - 'null'
        isRequired:
          type: boolean
        instructions:
          type:
          - string
          - 'null'
        minValue:
          type:
          - number
          - 'null'
          format: double
        maxValue:
          type:
          - number
          - 'null'
          format: double
        documentId:
          type:
          - string
          - 'null'
          format: uuid
        documentPage:
          type:
          - integer
          - 'null'
      required:
      - documentId
      - documentPage
      - id
      - instructions
      - isRemoved
      - isRequired
      - label
      - maxValue
      - minValue
      - order
      - projectId
      - templateId
      - type
      - unit
    ChecklistResponseRow:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        controllerId:
          type: string
          format: uuid
        itemTemplateId:
          type: string
          format: uuid
        value:
          type:
          - string
          - 'null'
        note:
          type:
          - string
          - 'null'
        hasProblem:
          type: boolean
        answeredById:
          type: string
          format: uuid
        answeredAt:
          type: string
          format: date-time
      required:
      - answeredAt
      - answeredById
      - controllerId
      - hasProblem
      - id
      - itemTemplateId
      - note
      - projectId
      - value
    ChecklistTemplateRow:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
      - projectId
    Citation:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        documentId:
          type: string
          format: uuid
        page:
          type: integer
      required:
      - documentId
      - page
    CommandRecordRow:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        event:
          enum:
          - commanded
          - released
          - overwritten
          - dismissed
          type: string
          x-spec-enum-id: e880feda3e013c3d
        previousRecordId:
          type:
          - string
          - 'null'
          format: uuid
        controllerId:
          type: string
          format: uuid
        objectType:
          enum:
          - AI
          - AO
          - AV
          - BI
          - BO
          - BV
          - MSI
          - MSO
          - MSV
          type: string
          x-spec-enum-id: 5c691d520ab68d71
        objectInstance:
          type: integer
        pointName:
          type: string
        value:
          type: number
          format: double
        valueText:
          type: string
        priority:
          type:
          - integer
          - 'null'
        originalValue:
          type:
          - number
          - 'null'
          format: double
        recordedById:
          type: string
          format: uuid
        recordedAt:
          type: string
          format: date-time
      required:
      - controllerId
      - event
      - id
      - objectInstance
      - objectType
      - originalValue
      - pointName
      - previousRecordId
      - priority
      - projectId
      - recordedAt
      - recordedById
      - value
      - valueText
    ControllerConfigurationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        externalId:
          type: string
          minLength: 1
          maxLength: 255
        name:
          type: string
          minLength: 1
          maxLength: 255
        deviceInstance:
          type: integer
          maximum: 4194302
          minimum: 0
        model:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 120
        networkNumber:
          type:
          - integer
          - 'null'
          maximum: 65534
          minimum: 0
        ipAddress:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 64
        macAddress:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 64
        floor:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 64
        location:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 255
        labelCode:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 120
        equipmentType:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 120
      required:
      - deviceInstance
      - externalId
      - id
      - name
    ControllerRow:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        externalId:
          type: string
        name:
          type: string
        model:
          type:
          - string
          - 'null'
        deviceInstance:
          type: integer
        networkNumber:
          type:
          - integer
          - 'null'
        ipAddress:
          type:
          - string
          - 'null'
        macAddress:
          type:
          - string
          - 'null'
        floor:
          type:
          - string
          - 'null'
        location:
          type:
          - string
          - 'null'
        labelCode:
          type:
          - string
          - 'null'
        equipmentType:
          type:
          - string
          - 'null'
        notes:
          type:
          - string
          - 'null'
        checklistTemplateId:
          type:
          - string
          - 'null'
          format: uuid
        assigneeId:
          type:
          - string
          - 'null'
          format: uuid
        dueDate:
          type:
          - string
          - 'null'
          format: date
        installStatus:
          enum:
          - not_started
          - in_progress
          - submitted
          - approved
          type: string
          x-spec-enum-id: faad49e5a54782b0
        isReturned:
          type: boolean
        statusOperationId:
          type:
          - string
          - 'null'
          format: uuid
        submissionId:
          type:
          - string
          - 'null'
          format: uuid
        updatedAt:
          type: string
          format: date-time
      required:
      - assigneeId
      - checklistTemplateId
      - deviceInstance
      - dueDate
      - equipmentType
      - externalId
      - floor
      - id
      - installStatus
      - ipAddress
      - isReturned
      - labelCode
      - location
      - macAddress
      - model
      - name
      - networkNumber
      - notes
      - projectId
      - statusOperationId
      - submissionId
      - updatedAt
    CreateChecklistItemRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        order:
          type: integer
          maximum: 1000000
          minimum: 0
        label:
          type: string
          minLength: 1
          maxLength: 200
        type:
          enum:
          - check
          - text
          - number
          - photo
          type: string
          x-spec-enum-id: 01ddd956fa00d1ee
        unit:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 32
        isRequired:
          type: boolean
        instructions:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 2000
        minValue:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        maxValue:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        documentId:
          type:
          - string
          - 'null'
          format: uuid
        documentPage:
          type:
          - integer
          - 'null'
          maximum: 100000
          minimum: 1
        templateId:
          type: string
          format: uuid
      required:
      - isRequired
      - label
      - order
      - templateId
      - type
    CreateChecklistItemTemplatesOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - checklistItemTemplates.create
          type: string
          x-spec-enum-id: 804b09152508007c
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/CreateChecklistItemRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    CreateChecklistResponseRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        controllerId:
          type: string
          format: uuid
        itemTemplateId:
          type: string
          format: uuid
        value:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 2000
        note:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 2000
        hasProblem:
          type: boolean
        defect:
          $ref: '#/components/schemas/DefectRequest'
      required:
      - controllerId
      - itemTemplateId
    CreateChecklistResponsesOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - checklistResponses.create
          type: string
          x-spec-enum-id: 9b6215edc914dccc
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/CreateChecklistResponseRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    CreateChecklistTemplateRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        items:
          type: array
          items:
            $ref: '#/components/schemas/NewTemplateItemRequest'
          maxItems: 100
      required:
      - name
    CreateChecklistTemplatesOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - checklistTemplates.create
          type: string
          x-spec-enum-id: 02ac9af1160189fd
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/CreateChecklistTemplateRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    CreateCommandRecordRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        event:
          enum:
          - commanded
          - released
          - overwritten
          - dismissed
          type: string
          x-spec-enum-id: e880feda3e013c3d
        previousRecordId:
          type:
          - string
          - 'null'
          format: uuid
        controllerId:
          type: string
          format: uuid
        objectType:
          enum:
          - AI
          - AO
          - AV
          - BI
          - BO
          - BV
          - MSI
          - MSO
          - MSV
          type: string
          x-spec-enum-id: 5c691d520ab68d71
        objectInstance:
          type: integer
          maximum: 4194302
          minimum: 0
        pointName:
          type: string
          minLength: 1
          maxLength: 255
        value:
          type: number
          format: double
        valueText:
          type: string
          minLength: 1
          maxLength: 120
        priority:
          type:
          - integer
          - 'null'
          maximum: 16
          minimum: 7
        originalValue:
          type:
          - number
          - 'null'
          format: double
        recordedAt:
          type: string
          format: date-time
      required:
      - controllerId
      - event
      - objectInstance
      - objectType
      - originalValue
      - pointName
      - previousRecordId
      - priority
      - recordedAt
      - value
      - valueText
    CreateCommandRecordsOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - commandRecords.create
          type: string
          x-spec-enum-id: a9ca5e8f372a26b6
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/CreateCommandRecordRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    CreateControllersOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - controllers.create
          type: string
          x-spec-enum-id: cb11bc76e9ed76cc
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/CreateControllersRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    CreateControllersRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ControllerConfigurationRequest'
          maxItems: 500
      required:
      - rows
    CreateInstallReviewRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        controllerId:
          type: string
          format: uuid
        baseOperationId:
          type:
          - string
          - 'null'
          format: uuid
        action:
          enum:
          - submit
          - approve
          - reject
          - reopen
          type: string
          x-spec-enum-id: 857c38a79760d5a7
        comment:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 2000
      required:
      - action
      - baseOperationId
      - controllerId
    CreateInstallReviewsOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - installReviews.create
          type: string
          x-spec-enum-id: eb9f781b75d5d062
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/CreateInstallReviewRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    CreateInvitationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        role:
          enum:
          - technician
          - lead
          - manager
          type: string
          x-spec-enum-id: d30c10a97db06c1e
      required:
      - email
      - role
    CreateInvitationsOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - invitations.create
          type: string
          x-spec-enum-id: 6a3064a1cca0c403
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/CreateInvitationRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    CreatePhotoRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        ownerType:
          enum:
          - punch
          - checklist
          - controller
          type: string
          x-spec-enum-id: b6e9906472ac7292
        ownerId:
          type: string
          format: uuid
        takenAt:
          type: string
          format: date-time
          description: Defaults to the operation's changedAt.
        marks:
          type: array
          items:
            $ref: '#/components/schemas/PhotoMarkRequest'
          maxItems: 50
      required:
      - ownerId
      - ownerType
    CreatePhotosOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - photos.create
          type: string
          x-spec-enum-id: 15752acf30f099da
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/CreatePhotoRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    CreatePointCheckRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        pointId:
          type: string
          format: uuid
        baseOperationId:
          type:
          - string
          - 'null'
          format: uuid
        checkStatus:
          enum:
          - pass
          - fail
          - na
          type: string
          x-spec-enum-id: a4ade91e375a128c
        observedValue:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 120
        liveValue:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 120
        naReason:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 500
        note:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 2000
        tolerance:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 100
        steps:
          type:
          - array
          - 'null'
          items:
            $ref: '#/components/schemas/StrokeStepRequest'
          maxItems: 300
        defect:
          $ref: '#/components/schemas/DefectRequest'
      required:
      - baseOperationId
      - checkStatus
      - pointId
    CreatePointChecksOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - pointChecks.create
          type: string
          x-spec-enum-id: f0830de6104012f7
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/CreatePointCheckRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    CreatePointsOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - points.create
          type: string
          x-spec-enum-id: ac6edd4389fea1ac
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/CreatePointsRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    CreatePointsRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/PointConfigurationRequest'
          maxItems: 500
      required:
      - rows
    CreateProjectRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        siteName:
          type: string
          maxLength: 120
      required:
      - name
      - siteName
    CreateProjectsOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - projects.create
          type: string
          x-spec-enum-id: 3d71b10b6c3fe8d6
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/CreateProjectRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    CreatePunchCommentRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        punchItemId:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - punchItemId
      - text
    CreatePunchCommentsOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - punchComments.create
          type: string
          x-spec-enum-id: 13bb46a43c970d9c
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/CreatePunchCommentRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    CreatePunchItemRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 140
        description:
          type: string
          maxLength: 4000
        priority:
          enum:
          - low
          - medium
          - high
          - critical
          type: string
          x-spec-enum-id: e88e28221543c897
        trade:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 64
        assigneeId:
          type:
          - string
          - 'null'
          format: uuid
        dueDate:
          type:
          - string
          - 'null'
          format: date
        controllerId:
          type:
          - string
          - 'null'
          format: uuid
        pointId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - title
    CreatePunchItemsOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - punchItems.create
          type: string
          x-spec-enum-id: be053e02f3f29e7b
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/CreatePunchItemRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    CreatePunchStatusChangeRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        punchItemId:
          type: string
          format: uuid
        baseOperationId:
          type:
          - string
          - 'null'
          format: uuid
        toStatus:
          enum:
          - open
          - in_progress
          - resolved
          - closed
          - reopened
          type: string
          x-spec-enum-id: 005b771f0701811e
      required:
      - baseOperationId
      - punchItemId
      - toStatus
    CreatePunchStatusChangesOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - punchStatusChanges.create
          type: string
          x-spec-enum-id: 2c0dd189276fae99
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/CreatePunchStatusChangeRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    DefectRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 140
        description:
          type: string
          maxLength: 4000
        isCreatedOnDevice:
          type: boolean
      required:
      - description
      - isCreatedOnDevice
      - title
    DeleteChecklistItemTemplatesOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - checklistItemTemplates.delete
          type: string
          x-spec-enum-id: b65355757e2af355
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          type: object
          additionalProperties: false
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    DeleteChecklistTemplatesOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - checklistTemplates.delete
          type: string
          x-spec-enum-id: cc646f25335ded60
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          type: object
          additionalProperties: false
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    DeleteControllersOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - controllers.delete
          type: string
          x-spec-enum-id: c60f8c2ed9e26273
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/DeleteRecordsRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    DeleteDocumentsOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - documents.delete
          type: string
          x-spec-enum-id: 4c9ca1f966a866cc
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          type: object
          additionalProperties: false
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    DeleteInvitationsOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - invitations.delete
          type: string
          x-spec-enum-id: a7897991faad5ade
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          type: object
          additionalProperties: false
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    DeletePhotosOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - photos.delete
          type: string
          x-spec-enum-id: a5e22614c72eaf32
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          type: object
          additionalProperties: false
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    DeletePointsOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - points.delete
          type: string
          x-spec-enum-id: d500fa2d9926fcc0
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/DeleteRecordsRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    DeleteProjectMembersOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - projectMembers.delete
          type: string
          x-spec-enum-id: 6b6975661a5d57ad
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          type: object
          additionalProperties: false
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    DeleteRecordsRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
      required:
      - ids
    DeleteunusedControllersOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - controllers.deleteUnused
          type: string
          x-spec-enum-id: d543efa235dd4b38
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          type: object
          additionalProperties: false
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    DeleteunusedPointsOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - points.deleteUnused
          type: string
          x-spec-enum-id: 2c0a4161ac91f289
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          type: object
          additionalProperties: false
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    Deletion:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        table:
          enum:
          - assistantMessages
          - checklistItemTemplates
          - checklistResponses
          - checklistTemplates
          - commandRecords
          - controllers
          - documents
          - installReviews
          - invitations
          - photos
          - pointChecks
          - points
          - projectMembers
          - projects
          - punchComments
          - punchItems
          - punchStatusChanges
          - reports
          type: string
          x-spec-enum-id: 0bba324b26181340
        id:
          type: string
          format: uuid
      required:
      - id
      - table
    DocumentPage:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        number:
          type: integer
        text:
          type: string
      required:
      - number
      - text
    DocumentRow:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        title:
          type: string
        byteCount:
          type: integer
        pageCount:
          type: integer
        indexState:
          enum:
          - pending
          - indexed
          - failed
          type: string
          x-spec-enum-id: 6999d22dc02f29c4
        indexFailure:
          enum:
          - encrypted
          - corrupt
          - no_text
          - too_many_pages
          - interrupted
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: d0d8db25da31dd74
        createdAt:
          type: string
          format: date-time
      required:
      - byteCount
      - createdAt
      - id
      - indexFailure
      - indexState
      - pageCount
      - projectId
      - title
    Error:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        detail:
          type: string
      required:
      - detail
    InstallReviewRow:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        items:
          type:
          - array
          - 'null'
          items:
            $ref: '#/components/schemas/SubmittedItem'
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        controllerId:
          type: string
          format: uuid
        action:
          enum:
          - submit
          - approve
          - reject
          - reopen
          type: string
          x-spec-enum-id: 857c38a79760d5a7
        comment:
          type:
          - string
          - 'null'
        authorId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
      required:
      - action
      - authorId
      - comment
      - controllerId
      - createdAt
      - id
      - items
      - projectId
    InvitationRow:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        email:
          type: string
          format: email
        role:
          enum:
          - technician
          - lead
          - manager
          type: string
          x-spec-enum-id: d30c10a97db06c1e
        mailState:
          enum:
          - queued
          - sent
          - failed
          type: string
          x-spec-enum-id: fa21b7a8e05efd93
        expiresAt:
          type: string
          format: date-time
      required:
      - email
      - expiresAt
      - id
      - mailState
      - projectId
      - role
    NewTemplateItemRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        order:
          type: integer
          maximum: 1000000
          minimum: 0
        label:
          type: string
          minLength: 1
          maxLength: 200
        type:
          enum:
          - check
          - text
          - number
          - photo
          type: string
          x-spec-enum-id: 01ddd956fa00d1ee
        unit:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 32
        isRequired:
          type: boolean
        instructions:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 2000
        minValue:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        maxValue:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        documentId:
          type:
          - string
          - 'null'
          format: uuid
        documentPage:
          type:
          - integer
          - 'null'
          maximum: 100000
          minimum: 1
        id:
          type: string
          format: uuid
      required:
      - id
      - isRequired
      - label
      - order
      - type
    OperationRequest:
      oneOf:
      - $ref: '#/components/schemas/CreateChecklistItemTemplatesOperationRequest'
      - $ref: '#/components/schemas/DeleteChecklistItemTemplatesOperationRequest'
      - $ref: '#/components/schemas/UpdateChecklistItemTemplatesOperationRequest'
      - $ref: '#/components/schemas/CreateChecklistResponsesOperationRequest'
      - $ref: '#/components/schemas/CreateChecklistTemplatesOperationRequest'
      - $ref: '#/components/schemas/DeleteChecklistTemplatesOperationRequest'
      - $ref: '#/components/schemas/UpdateChecklistTemplatesOperationRequest'
      - $ref: '#/components/schemas/CreateCommandRecordsOperationRequest'
      - $ref: '#/components/schemas/CreateControllersOperationRequest'
      - $ref: '#/components/schemas/DeleteControllersOperationRequest'
      - $ref: '#/components/schemas/DeleteunusedControllersOperationRequest'
      - $ref: '#/components/schemas/UpdateControllersOperationRequest'
      - $ref: '#/components/schemas/DeleteDocumentsOperationRequest'
      - $ref: '#/components/schemas/UpdateDocumentsOperationRequest'
      - $ref: '#/components/schemas/CreateInstallReviewsOperationRequest'
      - $ref: '#/components/schemas/CreateInvitationsOperationRequest'
      - $ref: '#/components/schemas/DeleteInvitationsOperationRequest'
      - $ref: '#/components/schemas/CreatePhotosOperationRequest'
      - $ref: '#/components/schemas/DeletePhotosOperationRequest'
      - $ref: '#/components/schemas/UpdatePhotosOperationRequest'
      - $ref: '#/components/schemas/CreatePointChecksOperationRequest'
      - $ref: '#/components/schemas/UndoPointChecksOperationRequest'
      - $ref: '#/components/schemas/CreatePointsOperationRequest'
      - $ref: '#/components/schemas/DeletePointsOperationRequest'
      - $ref: '#/components/schemas/DeleteunusedPointsOperationRequest'
      - $ref: '#/components/schemas/UpdatePointsOperationRequest'
      - $ref: '#/components/schemas/DeleteProjectMembersOperationRequest'
      - $ref: '#/components/schemas/UpdateProjectMembersOperationRequest'
      - $ref: '#/components/schemas/CreateProjectsOperationRequest'
      - $ref: '#/components/schemas/UpdateProjectsOperationRequest'
      - $ref: '#/components/schemas/CreatePunchCommentsOperationRequest'
      - $ref: '#/components/schemas/CreatePunchItemsOperationRequest'
      - $ref: '#/components/schemas/UpdatePunchItemsOperationRequest'
      - $ref: '#/components/schemas/CreatePunchStatusChangesOperationRequest'
      discriminator:
        propertyName: kind
        mapping:
          checklistItemTemplates.create: '#/components/schemas/CreateChecklistItemTemplatesOperationRequest'
          checklistItemTemplates.delete: '#/components/schemas/DeleteChecklistItemTemplatesOperationRequest'
          checklistItemTemplates.update: '#/components/schemas/UpdateChecklistItemTemplatesOperationRequest'
          checklistResponses.create: '#/components/schemas/CreateChecklistResponsesOperationRequest'
          checklistTemplates.create: '#/components/schemas/CreateChecklistTemplatesOperationRequest'
          checklistTemplates.delete: '#/components/schemas/DeleteChecklistTemplatesOperationRequest'
          checklistTemplates.update: '#/components/schemas/UpdateChecklistTemplatesOperationRequest'
          commandRecords.create: '#/components/schemas/CreateCommandRecordsOperationRequest'
          controllers.create: '#/components/schemas/CreateControllersOperationRequest'
          controllers.delete: '#/components/schemas/DeleteControllersOperationRequest'
          controllers.deleteUnused: '#/components/schemas/DeleteunusedControllersOperationRequest'
          controllers.update: '#/components/schemas/UpdateControllersOperationRequest'
          documents.delete: '#/components/schemas/DeleteDocumentsOperationRequest'
          documents.update: '#/components/schemas/UpdateDocumentsOperationRequest'
          installReviews.create: '#/components/schemas/CreateInstallReviewsOperationRequest'
          invitations.create: '#/components/schemas/CreateInvitationsOperationRequest'
          invitations.delete: '#/components/schemas/DeleteInvitationsOperationRequest'
          photos.create: '#/components/schemas/CreatePhotosOperationRequest'
          photos.delete: '#/components/schemas/DeletePhotosOperationRequest'
          photos.update: '#/components/schemas/UpdatePhotosOperationRequest'
          pointChecks.create: '#/components/schemas/CreatePointChecksOperationRequest'
          pointChecks.undo: '#/components/schemas/UndoPointChecksOperationRequest'
          points.create: '#/components/schemas/CreatePointsOperationRequest'
          points.delete: '#/components/schemas/DeletePointsOperationRequest'
          points.deleteUnused: '#/components/schemas/DeleteunusedPointsOperationRequest'
          points.update: '#/components/schemas/UpdatePointsOperationRequest'
          projectMembers.delete: '#/components/schemas/DeleteProjectMembersOperationRequest'
          projectMembers.update: '#/components/schemas/UpdateProjectMembersOperationRequest'
          projects.create: '#/components/schemas/CreateProjectsOperationRequest'
          projects.update: '#/components/schemas/UpdateProjectsOperationRequest'
          punchComments.create: '#/components/schemas/CreatePunchCommentsOperationRequest'
          punchItems.create: '#/components/schemas/CreatePunchItemsOperationRequest'
          punchItems.update: '#/components/schemas/UpdatePunchItemsOperationRequest'
          punchStatusChanges.create: '#/components/schemas/CreatePunchStatusChangesOperationRequest'
    OperationResult:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type:
          - string
          - 'null'
          format: uuid
        outcome:
          enum:
          - applied
          - conflict
          - rejected
          - deferred
          type: string
          x-spec-enum-id: 2d3d29d405add2cb
        error:
          type:
          - string
          - 'null'
        conflict:
          oneOf:
          - $ref: '#/components/schemas/StatusConflict'
          - type: 'null'
      required:
      - conflict
      - error
      - id
      - outcome
    PhotoMark:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        shape:
          enum:
          - arrow
          - circle
          type: string
          x-spec-enum-id: 304ee168ab494810
        color:
          enum:
          - red
          - yellow
          - blue
          type: string
          x-spec-enum-id: ae3d2136835d8637
        x1:
          type: number
          format: double
          maximum: 1
          minimum: 0
        y1:
          type: number
          format: double
          maximum: 1
          minimum: 0
        x2:
          type: number
          format: double
          maximum: 1
          minimum: 0
        y2:
          type: number
          format: double
          maximum: 1
          minimum: 0
      required:
      - color
      - shape
      - x1
      - x2
      - y1
      - y2
    PhotoMarkRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        shape:
          enum:
          - arrow
          - circle
          type: string
          x-spec-enum-id: 304ee168ab494810
        color:
          enum:
          - red
          - yellow
          - blue
          type: string
          x-spec-enum-id: ae3d2136835d8637
        x1:
          type: number
          format: double
          maximum: 1
          minimum: 0
        y1:
          type: number
          format: double
          maximum: 1
          minimum: 0
        x2:
          type: number
          format: double
          maximum: 1
          minimum: 0
        y2:
          type: number
          format: double
          maximum: 1
          minimum: 0
      required:
      - color
      - shape
      - x1
      - x2
      - y1
      - y2
    PhotoRow:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        marks:
          type: array
          items:
            $ref: '#/components/schemas/PhotoMark'
        remoteUrl:
          type:
          - string
          - 'null'
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        ownerType:
          enum:
          - punch
          - checklist
          - controller
          type: string
          x-spec-enum-id: b6e9906472ac7292
        ownerId:
          type: string
          format: uuid
        takenById:
          type: string
          format: uuid
        takenAt:
          type: string
          format: date-time
      required:
      - id
      - marks
      - ownerId
      - ownerType
      - projectId
      - remoteUrl
      - takenAt
      - takenById
    PointCheckRow:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        steps:
          type:
          - array
          - 'null'
          items:
            $ref: '#/components/schemas/StrokeStep'
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        pointId:
          type: string
          format: uuid
        baseOperationId:
          type:
          - string
          - 'null'
          format: uuid
        checkStatus:
          enum:
          - unchecked
          - pass
          - fail
          - na
          type: string
          x-spec-enum-id: 8420d80f5830667d
        observedValue:
          type:
          - string
          - 'null'
        liveValue:
          type:
          - string
          - 'null'
        naReason:
          type:
          - string
          - 'null'
        note:
          type:
          - string
          - 'null'
        tolerance:
          type:
          - string
          - 'null'
        isApplied:
          type: boolean
        isUndo:
          type: boolean
        checkedById:
          type: string
          format: uuid
        checkedAt:
          type: string
          format: date-time
      required:
      - baseOperationId
      - checkStatus
      - checkedAt
      - checkedById
      - id
      - isApplied
      - isUndo
      - liveValue
      - naReason
      - note
      - observedValue
      - pointId
      - projectId
      - steps
      - tolerance
    PointConfigurationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        controllerId:
          type: string
          format: uuid
        externalId:
          type: string
          minLength: 1
          maxLength: 255
        name:
          type: string
          minLength: 1
          maxLength: 255
        objectType:
          enum:
          - AI
          - AO
          - AV
          - BI
          - BO
          - BV
          - MSI
          - MSO
          - MSV
          type: string
          x-spec-enum-id: 5c691d520ab68d71
        objectInstance:
          type: integer
          maximum: 4194302
          minimum: 0
        description:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 500
        units:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 64
        expectedValue:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 120
        terminal:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 64
        signalType:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 120
        stateTexts:
          type:
          - array
          - 'null'
          items:
            type: string
            maxLength: 120
          maxItems: 256
        tolerance:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 32
        isProtected:
          type: boolean
      required:
      - controllerId
      - externalId
      - id
      - name
      - objectInstance
      - objectType
    PointRow:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        stateTexts:
          type:
          - array
          - 'null'
          items:
            type: string
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        controllerId:
          type: string
          format: uuid
        externalId:
          type: string
        name:
          type: string
        objectType:
          enum:
          - AI
          - AO
          - AV
          - BI
          - BO
          - BV
          - MSI
          - MSO
          - MSV
          type: string
          x-spec-enum-id: 5c691d520ab68d71
        objectInstance:
          type: integer
        description:
          type:
          - string
          - 'null'
        units:
          type:
          - string
          - 'null'
        expectedValue:
          type:
          - string
          - 'null'
        terminal:
          type:
          - string
          - 'null'
        signalType:
          type:
          - string
          - 'null'
        tolerance:
          type:
          - string
          - 'null'
        isProtected:
          type: boolean
        checkStatus:
          enum:
          - unchecked
          - pass
          - fail
          - na
          type: string
          x-spec-enum-id: 8420d80f5830667d
        observedValue:
          type:
          - string
          - 'null'
        liveValue:
          type:
          - string
          - 'null'
        naReason:
          type:
          - string
          - 'null'
        checkedById:
          type:
          - string
          - 'null'
          format: uuid
        checkedAt:
          type:
          - string
          - 'null'
          format: date-time
        statusOperationId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - checkStatus
      - checkedAt
      - checkedById
      - controllerId
      - description
      - expectedValue
      - externalId
      - id
      - isProtected
      - liveValue
      - naReason
      - name
      - objectInstance
      - objectType
      - observedValue
      - projectId
      - signalType
      - stateTexts
      - statusOperationId
      - terminal
      - tolerance
      - units
    ProjectMemberRow:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        displayName:
          type: string
        email:
          type: string
        isRemoved:
          type: boolean
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        role:
          enum:
          - technician
          - lead
          - manager
          type: string
          x-spec-enum-id: d30c10a97db06c1e
      required:
      - displayName
      - email
      - id
      - isRemoved
      - projectId
      - role
      - userId
    ProjectRow:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        tolerances:
          type: object
          additionalProperties:
            type: string
        id:
          type: string
          format: uuid
        name:
          type: string
        siteName:
          type: string
        status:
          enum:
          - active
          - closed
          type: string
          x-spec-enum-id: 14be02fabf702786
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        bacnetPort:
          type: integer
        bbmdAddress:
          type:
          - string
          - 'null'
      required:
      - bacnetPort
      - bbmdAddress
      - createdAt
      - id
      - name
      - siteName
      - status
      - tolerances
      - updatedAt
    PullResponse:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        cursor:
          type: string
        hasMore:
          type: boolean
        serverTime:
          type: string
          format: date-time
        account:
          $ref: '#/components/schemas/Account'
        projectIds:
          type: array
          items:
            type: string
            format: uuid
        revokedProjectIds:
          type: array
          items:
            type: string
            format: uuid
        rows:
          $ref: '#/components/schemas/PulledRows'
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
      required:
      - account
      - cursor
      - deletions
      - hasMore
      - projectIds
      - revokedProjectIds
      - rows
      - serverTime
    PulledRows:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        assistantMessages:
          type: array
          items:
            $ref: '#/components/schemas/AssistantMessageRow'
        checklistItemTemplates:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItemTemplateRow'
        checklistResponses:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistResponseRow'
        checklistTemplates:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistTemplateRow'
        commandRecords:
          type: array
          items:
            $ref: '#/components/schemas/CommandRecordRow'
        controllers:
          type: array
          items:
            $ref: '#/components/schemas/ControllerRow'
        documents:
          type: array
          items:
            $ref: '#/components/schemas/DocumentRow'
        installReviews:
          type: array
          items:
            $ref: '#/components/schemas/InstallReviewRow'
        invitations:
          type: array
          items:
            $ref: '#/components/schemas/InvitationRow'
        photos:
          type: array
          items:
            $ref: '#/components/schemas/PhotoRow'
        pointChecks:
          type: array
          items:
            $ref: '#/components/schemas/PointCheckRow'
        points:
          type: array
          items:
            $ref: '#/components/schemas/PointRow'
        projectMembers:
          type: array
          items:
            $ref: '#/components/schemas/ProjectMemberRow'
        projects:
          type: array
          items:
            $ref: '#/components/schemas/ProjectRow'
        punchComments:
          type: array
          items:
            $ref: '#/components/schemas/PunchCommentRow'
        punchItems:
          type: array
          items:
            $ref: '#/components/schemas/PunchItemRow'
        punchStatusChanges:
          type: array
          items:
            $ref: '#/components/schemas/PunchStatusChangeRow'
        reports:
          type: array
          items:
            $ref: '#/components/schemas/ReportRow'
    PunchCommentRow:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        punchItemId:
          type: string
          format: uuid
        text:
          type: string
        authorId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
      required:
      - authorId
      - createdAt
      - id
      - projectId
      - punchItemId
      - text
    PunchItemRow:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        number:
          type: integer
        controllerId:
          type:
          - string
          - 'null'
          format: uuid
        pointId:
          type:
          - string
          - 'null'
          format: uuid
        checklistResponseId:
          type:
          - string
          - 'null'
          format: uuid
        title:
          type: string
        description:
          type: string
        priority:
          enum:
          - low
          - medium
          - high
          - critical
          type: string
          x-spec-enum-id: e88e28221543c897
        trade:
          type:
          - string
          - 'null'
        assigneeId:
          type:
          - string
          - 'null'
          format: uuid
        dueDate:
          type:
          - string
          - 'null'
          format: date
        source:
          enum:
          - manual
          - point_fail
          - checklist_fail
          type: string
          x-spec-enum-id: 5637baf1aa836d45
        status:
          enum:
          - open
          - in_progress
          - resolved
          - closed
          - reopened
          type: string
          x-spec-enum-id: 005b771f0701811e
        statusOperationId:
          type:
          - string
          - 'null'
          format: uuid
        createdById:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
      required:
      - assigneeId
      - checklistResponseId
      - controllerId
      - createdAt
      - createdById
      - description
      - dueDate
      - id
      - number
      - pointId
      - priority
      - projectId
      - source
      - status
      - statusOperationId
      - title
      - trade
    PunchStatusChangeRow:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        punchItemId:
          type: string
          format: uuid
        fromStatus:
          enum:
          - open
          - in_progress
          - resolved
          - closed
          - reopened
          type: string
          x-spec-enum-id: 005b771f0701811e
        toStatus:
          enum:
          - open
          - in_progress
          - resolved
          - closed
          - reopened
          type: string
          x-spec-enum-id: 005b771f0701811e
        isAutomatic:
          type: boolean
        authorId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
      required:
      - authorId
      - createdAt
      - fromStatus
      - id
      - isAutomatic
      - projectId
      - punchItemId
      - toStatus
    PushRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        operations:
          type: array
          items:
            $ref: '#/components/schemas/OperationRequest'
      required:
      - operations
    PushResponse:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OperationResult'
        initialCursor:
          type: string
          description: The cursor for a device that has none yet.
      required:
      - initialCursor
      - results
    QuestionRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        projectId:
          type: string
          format: uuid
        controllerId:
          type:
          - string
          - 'null'
          format: uuid
        question:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - projectId
      - question
    RefreshSessionRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    RenameDocumentRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - title
    Report:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        controllerId:
          type:
          - string
          - 'null'
          format: uuid
        kind:
          enum:
          - install
          - point
          - punch
          - labels
          type: string
          x-spec-enum-id: cd757396dfe767e6
        requestedById:
          type:
          - string
          - 'null'
          format: uuid
        createdAt:
          type: string
          format: date-time
        state:
          enum:
          - queued
          - ready
          - failed
          type: string
          x-spec-enum-id: 7b84ca9f0eeba9a7
        isWaitingForPhotos:
          type: boolean
        failureReason:
          type:
          - string
          - 'null'
        pageCount:
          type:
          - integer
          - 'null'
        generatedAt:
          type:
          - string
          - 'null'
          format: date-time
        fileUrl:
          type:
          - string
          - 'null'
      required:
      - controllerId
      - createdAt
      - failureReason
      - fileUrl
      - generatedAt
      - id
      - isWaitingForPhotos
      - kind
      - pageCount
      - projectId
      - requestedById
      - state
    ReportRequestRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        projectId:
          type: string
          format: uuid
        controllerId:
          type:
          - string
          - 'null'
          format: uuid
        kind:
          enum:
          - install
          - point
          - punch
          - labels
          type: string
          x-spec-enum-id: cd757396dfe767e6
        timeZone:
          type: string
          minLength: 1
          default: UTC
          maxLength: 64
      required:
      - kind
      - projectId
    ReportRow:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        kind:
          enum:
          - install
          - point
          - punch
          - labels
          type: string
          x-spec-enum-id: cd757396dfe767e6
        controllerId:
          type:
          - string
          - 'null'
          format: uuid
        requestedById:
          type:
          - string
          - 'null'
          format: uuid
        createdAt:
          type: string
          format: date-time
        state:
          enum:
          - queued
          - ready
          - failed
          type: string
          x-spec-enum-id: 7b84ca9f0eeba9a7
        isWaitingForPhotos:
          type: boolean
        failureReason:
          type:
          - string
          - 'null'
        pageCount:
          type:
          - integer
          - 'null'
        generatedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - controllerId
      - createdAt
      - failureReason
      - generatedAt
      - id
      - isWaitingForPhotos
      - kind
      - pageCount
      - projectId
      - requestedById
      - state
    Session:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        account:
          $ref: '#/components/schemas/Account'
      required:
      - accessToken
      - account
      - refreshToken
    StatusConflict:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        serverStatus:
          type: string
        changedById:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - changedById
      - serverStatus
    StrokeStep:
      type: object
      description: Stored as JSON and pulled unchanged, so its names are already camelCase.
      properties:
        label:
          type: string
          maxLength: 120
        liveValue:
          type:
          - string
          - 'null'
          maxLength: 120
        isConfirmed:
          type: boolean
      required:
      - isConfirmed
      - label
      - liveValue
    StrokeStepRequest:
      type: object
      description: Stored as JSON and pulled unchanged, so its names are already camelCase.
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 120
        liveValue:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 120
        isConfirmed:
          type: boolean
      required:
      - isConfirmed
      - label
      - liveValue
    SubmittedItem:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
        type:
          enum:
          - check
          - text
          - number
          - photo
          type: string
          x-spec-enum-id: 01ddd956fa00d1ee
        unit:
          type:
          - string
          - 'null'
        isRequired:
          type: boolean
        minValue:
          type:
          - number
          - 'null'
          format: double
        maxValue:
          type:
          - number
          - 'null'
          format: double
        isRetired:
          type: boolean
      required:
      - id
      - isRequired
      - isRetired
      - label
      - maxValue
      - minValue
      - type
      - unit
    UndoPointCheckRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        undoneCheckId:
          type: string
          format: uuid
      required:
      - undoneCheckId
    UndoPointChecksOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - pointChecks.undo
          type: string
          x-spec-enum-id: 75d96fac1400cecc
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/UndoPointCheckRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    UpdateChecklistItemRequest:
      type: object
      description: Makes the fields of a create payload optional, for the matching
        update. Names are in camelCase.
      properties:
        order:
          type: integer
          maximum: 1000000
          minimum: 0
        label:
          type: string
          minLength: 1
          maxLength: 200
        type:
          enum:
          - check
          - text
          - number
          - photo
          type: string
          x-spec-enum-id: 01ddd956fa00d1ee
        unit:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 32
        isRequired:
          type: boolean
        instructions:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 2000
        minValue:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        maxValue:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        documentId:
          type:
          - string
          - 'null'
          format: uuid
        documentPage:
          type:
          - integer
          - 'null'
          maximum: 100000
          minimum: 1
    UpdateChecklistItemTemplatesOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - checklistItemTemplates.update
          type: string
          x-spec-enum-id: a6de84504db5a3e5
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/UpdateChecklistItemRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    UpdateChecklistTemplateRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        itemIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
    UpdateChecklistTemplatesOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - checklistTemplates.update
          type: string
          x-spec-enum-id: 43c302eb8af4a15f
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/UpdateChecklistTemplateRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    UpdateControllersOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - controllers.update
          type: string
          x-spec-enum-id: 7eedc6121f72adbb
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/UpdateControllersRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    UpdateControllersRequest:
      type: object
      description: Makes the fields of a create payload optional, for the matching
        update. Names are in camelCase.
      properties:
        externalId:
          type: string
          minLength: 1
          maxLength: 255
        name:
          type: string
          minLength: 1
          maxLength: 255
        deviceInstance:
          type: integer
          maximum: 4194302
          minimum: 0
        model:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 120
        networkNumber:
          type:
          - integer
          - 'null'
          maximum: 65534
          minimum: 0
        ipAddress:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 64
        macAddress:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 64
        floor:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 64
        location:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 255
        labelCode:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 120
        equipmentType:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 120
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
          minItems: 1
        notes:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 4000
        checklistTemplateId:
          type:
          - string
          - 'null'
          format: uuid
        assigneeId:
          type:
          - string
          - 'null'
          format: uuid
        dueDate:
          type:
          - string
          - 'null'
          format: date
      required:
      - ids
    UpdateDocumentsOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - documents.update
          type: string
          x-spec-enum-id: e87e55c092057a4e
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/RenameDocumentRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    UpdatePhotoRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        marks:
          type: array
          items:
            $ref: '#/components/schemas/PhotoMarkRequest'
          maxItems: 50
      required:
      - marks
    UpdatePhotosOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - photos.update
          type: string
          x-spec-enum-id: 166b0a863927596e
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/UpdatePhotoRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    UpdatePointRequest:
      type: object
      description: Makes the fields of a create payload optional, for the matching
        update. Names are in camelCase.
      properties:
        externalId:
          type: string
          minLength: 1
          maxLength: 255
        name:
          type: string
          minLength: 1
          maxLength: 255
        objectType:
          enum:
          - AI
          - AO
          - AV
          - BI
          - BO
          - BV
          - MSI
          - MSO
          - MSV
          type: string
          x-spec-enum-id: 5c691d520ab68d71
        objectInstance:
          type: integer
          maximum: 4194302
          minimum: 0
        description:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 500
        units:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 64
        expectedValue:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 120
        terminal:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 64
        signalType:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 120
        stateTexts:
          type:
          - array
          - 'null'
          items:
            type: string
            maxLength: 120
          maxItems: 256
        tolerance:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 32
        isProtected:
          type: boolean
    UpdatePointsOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - points.update
          type: string
          x-spec-enum-id: 23ae64af1521530e
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/UpdatePointRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    UpdateProjectMemberRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        role:
          enum:
          - technician
          - lead
          - manager
          type: string
          x-spec-enum-id: d30c10a97db06c1e
      required:
      - role
    UpdateProjectMembersOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - projectMembers.update
          type: string
          x-spec-enum-id: fbd56c8c44f03364
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/UpdateProjectMemberRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    UpdateProjectRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        siteName:
          type: string
          maxLength: 120
        status:
          enum:
          - active
          - closed
          type: string
          x-spec-enum-id: 14be02fabf702786
        bacnetPort:
          type: integer
          maximum: 65535
          minimum: 1
        bbmdAddress:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 64
        tolerances:
          type: object
          additionalProperties:
            type: string
            minLength: 1
            maxLength: 100
    UpdateProjectsOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - projects.update
          type: string
          x-spec-enum-id: c748ee3a8b3b584a
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/UpdateProjectRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    UpdatePunchItemRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 140
        description:
          type: string
          maxLength: 4000
        priority:
          enum:
          - low
          - medium
          - high
          - critical
          type: string
          x-spec-enum-id: e88e28221543c897
        trade:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 64
        assigneeId:
          type:
          - string
          - 'null'
          format: uuid
        dueDate:
          type:
          - string
          - 'null'
          format: date
        controllerId:
          type:
          - string
          - 'null'
          format: uuid
        pointId:
          type:
          - string
          - 'null'
          format: uuid
    UpdatePunchItemsOperationRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - punchItems.update
          type: string
          x-spec-enum-id: bb1b02c133107945
        projectId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        prerequisiteIds:
          type: array
          items:
            type: string
            format: uuid
        payload:
          $ref: '#/components/schemas/UpdatePunchItemRequest'
      required:
      - changedAt
      - id
      - kind
      - payload
      - prerequisiteIds
      - projectId
      - recordId
    UploadDocumentRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        projectId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        file:
          type: string
          format: binary
      required:
      - file
      - projectId
      - title
    UploadPhotoRequest:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
      required:
      - file
      - id
    UploadedDocument:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    UploadedPhoto:
      type: object
      description: Declares snake_case fields and uses camelCase names in JSON. Keys
        inside values are unchanged.
      properties:
        remoteUrl:
          type: string
      required:
      - remoteUrl
  securitySchemes:
    cookieAuth:
      type: apiKey
      in: cookie
      name: sessionid
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
