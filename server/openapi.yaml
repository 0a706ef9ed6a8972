openapi: 3.0.3
info:
  title: Handsel API
  version: 1.0.0
paths:
  /attachments/{attachmentId}/content:
    get:
      operationId: downloadAttachment
      parameters:
      - in: path
        name: attachmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
      security:
      - bearer: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /attachments/{attachmentId}/preview:
    get:
      operationId: getPdfPreview
      parameters:
      - in: path
        name: attachmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PdfPreview'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /attachments/{attachmentId}/thumbnail:
    get:
      operationId: downloadThumbnail
      parameters:
      - in: path
        name: attachmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
      security:
      - bearer: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/code:
    post:
      operationId: requestSignInCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInChallenge'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/refresh:
    post:
      operationId: refreshSession
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/sign-out:
    post:
      operationId: signOut
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /auth/verify:
    post:
      operationId: signIn
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /blocks:
    get:
      operationId: listBlocks
      description: Serves `get_queryset()` through `serializer_class`, a page at a
        time.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - blocks
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBlockList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /blocks/{userId}:
    get:
      operationId: getBlockStatus
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockStatus'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: blockUser
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockStatus'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: unblockUser
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockStatus'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /chats:
    get:
      operationId: listChats
      description: Serves `get_queryset()` through `serializer_class`, a page at a
        time.
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - all
          - unread
          - groups
          type: string
          x-spec-enum-id: 10e78cecfe05e6fa
          default: all
          minLength: 1
        description: |-
          * `all` - all
          * `unread` - unread
          * `groups` - groups
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - chats
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedChatList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /chats/{chatId}:
    get:
      operationId: getChat
      parameters:
      - in: path
        name: chatId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - chats
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Chat'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /chats/{chatId}/changes:
    get:
      operationId: getMessageChanges
      parameters:
      - in: query
        name: after
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        required: true
      - in: path
        name: chatId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - chats
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessageChanges'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /chats/{chatId}/files:
    get:
      operationId: listChatFiles
      description: Serves `get_queryset()` through `serializer_class`, a page at a
        time.
      parameters:
      - in: path
        name: chatId
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - chats
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /chats/{chatId}/members:
    get:
      operationId: listChatMembers
      description: Serves `get_queryset()` through `serializer_class`, a page at a
        time.
      parameters:
      - in: path
        name: chatId
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - chats
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedChatMemberList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: addGroupMembers
      description: Serves `get_queryset()` through `serializer_class`, a page at a
        time.
      parameters:
      - in: path
        name: chatId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - chats
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddGroupMembersRequest'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /chats/{chatId}/members/{userId}:
    delete:
      operationId: removeGroupMember
      parameters:
      - in: path
        name: chatId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - chats
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /chats/{chatId}/messages:
    get:
      operationId: getMessagePage
      parameters:
      - in: query
        name: after
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
      - in: query
        name: around
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
      - in: query
        name: before
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
      - in: path
        name: chatId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - chats
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /chats/{chatId}/mute:
    put:
      operationId: setChatMuted
      parameters:
      - in: path
        name: chatId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - chats
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MuteChatRequest'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /chats/{chatId}/read:
    post:
      operationId: markChatRead
      parameters:
      - in: path
        name: chatId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - chats
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkChatReadRequest'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /chats/{chatId}/title:
    put:
      operationId: renameGroup
      parameters:
      - in: path
        name: chatId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - chats
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RenameGroupRequest'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /chats/direct:
    post:
      operationId: openDirectChat
      tags:
      - chats
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OpenDirectChatRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Chat'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /chats/groups:
    post:
      operationId: createGroup
      tags:
      - chats
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateGroupRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Chat'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /chats/unread-count:
    get:
      operationId: getUnreadCount
      tags:
      - chats
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /clients:
    get:
      operationId: listClients
      description: Serves `get_queryset()` through `serializer_class`, a page at a
        time.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: query
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - clients
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedClientSummaryList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createClient
      description: Serves `get_queryset()` through `serializer_class`, a page at a
        time.
      tags:
      - clients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateClientRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Client'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /clients/{clientId}:
    get:
      operationId: getClient
      parameters:
      - in: path
        name: clientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clients
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Client'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateClient
      parameters:
      - in: path
        name: clientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedClientFieldsRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Client'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteClient
      parameters:
      - in: path
        name: clientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clients
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /clients/{clientId}/deletion-counts:
    get:
      operationId: getClientDeletionCounts
      parameters:
      - in: path
        name: clientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clients
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientDeletionCounts'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /clients/{clientId}/link:
    post:
      operationId: linkClientByEmail
      parameters:
      - in: path
        name: clientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clients
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientAccount'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /clients/{clientId}/related:
    get:
      operationId: getClientRelatedRecords
      parameters:
      - in: path
        name: clientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clients
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RelatedRecords'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /clients/duplicates:
    post:
      operationId: findDuplicateClients
      tags:
      - clients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DuplicateClientQueryRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ClientSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /clients/export:
    get:
      operationId: exportClients
      tags:
      - clients
      security:
      - bearer: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /clients/import:
    post:
      operationId: importClients
      tags:
      - clients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientImportRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPlan'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /clients/import/preview:
    post:
      operationId: previewClientImport
      tags:
      - clients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientImportRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPlan'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /clients/participant:
    post:
      operationId: ensureClientForParticipant
      tags:
      - clients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ParticipantClientRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Client'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /contacts/lookup:
    post:
      operationId: findUserByEmail
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailLookupRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmailLookupResult'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /contacts/match:
    post:
      operationId: matchContacts
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MatchContactsRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactMatchList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /crm/overview:
    get:
      operationId: getCrmOverview
      parameters:
      - in: query
        name: dueBefore
        schema:
          type: string
          format: date-time
        description: The end of the day on the phone.
        required: true
      tags:
      - crm
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CrmOverview'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /currencies:
    get:
      operationId: listCurrencies
      tags:
      - currencies
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Currency'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /deals:
    get:
      operationId: listDeals
      description: Serves `get_queryset()` through `serializer_class`, a page at a
        time.
      parameters:
      - in: query
        name: clientId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: query
        schema:
          type: string
          default: ''
          maxLength: 200
      - in: query
        name: stage
        schema:
          enum:
          - new
          - qualified
          - proposal
          - won
          - lost
          type: string
          x-spec-enum-id: 8bbadea8f963ace2
          minLength: 1
        description: |-
          * `new` - New
          * `qualified` - Qualified
          * `proposal` - Proposal
          * `won` - Won
          * `lost` - Lost
      tags:
      - deals
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDealList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createDeal
      description: Serves `get_queryset()` through `serializer_class`, a page at a
        time.
      tags:
      - deals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateDealRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deal'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /deals/{dealId}:
    get:
      operationId: getDeal
      parameters:
      - in: path
        name: dealId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deals
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deal'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateDeal
      parameters:
      - in: path
        name: dealId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDealFieldsRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deal'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteDeal
      parameters:
      - in: path
        name: dealId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deals
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /deals/{dealId}/attachments:
    get:
      operationId: getDealAttachments
      parameters:
      - in: path
        name: dealId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deals
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RelatedRecords'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /deals/{dealId}/chats/{chatId}:
    put:
      operationId: attachChatToDeal
      parameters:
      - in: path
        name: chatId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: dealId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deals
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: detachChatFromDeal
      parameters:
      - in: path
        name: chatId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: dealId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deals
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /deals/{dealId}/documents/{documentId}:
    put:
      operationId: attachDocumentToDeal
      parameters:
      - in: path
        name: dealId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: documentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deals
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: detachDocumentFromDeal
      parameters:
      - in: path
        name: dealId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: documentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deals
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /deals/stages:
    get:
      operationId: getStageSummaries
      tags:
      - deals
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/StageSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /device-sessions:
    get:
      operationId: listDeviceSessions
      description: Serves `get_queryset()` through `serializer_class`, a page at a
        time.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - device-sessions
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDeviceSessionList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /device-sessions/{sessionId}:
    delete:
      operationId: revokeDeviceSession
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - device-sessions
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /device-sessions/others:
    delete:
      operationId: revokeOtherDeviceSessions
      tags:
      - device-sessions
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /documents:
    get:
      operationId: listDocuments
      description: Serves `get_queryset()` through `serializer_class`, a page at a
        time.
      parameters:
      - in: query
        name: chatId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: filter
        schema:
          enum:
          - all
          - to_sign
          - waiting
          - completed
          - declined
          - draft
          - cancelled
          type: string
          x-spec-enum-id: b1d23c755d71d53c
          minLength: 1
        description: |-
          * `all` - All
          * `to_sign` - To Sign
          * `waiting` - Waiting
          * `completed` - Completed
          * `declined` - Declined
          * `draft` - Draft
          * `cancelled` - Cancelled
      - in: query
        name: ids
        schema:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
      - in: query
        name: partyEmail
        schema:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        description: With partyUserId, a document may match either.
      - in: query
        name: partyUserId
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
          maxLength: 120
      tags:
      - documents
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDocumentSummaryList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createDraft
      description: Serves `get_queryset()` through `serializer_class`, a page at a
        time.
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateDraftRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /documents/{documentId}:
    get:
      operationId: getDocument
      parameters:
      - in: path
        name: documentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateDraft
      parameters:
      - in: path
        name: documentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateDraftRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteDraft
      parameters:
      - in: path
        name: documentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /documents/{documentId}/cancel:
    post:
      operationId: cancelDocument
      parameters:
      - in: path
        name: documentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /documents/{documentId}/card:
    get:
      operationId: getDocumentCard
      parameters:
      - in: path
        name: documentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentCard'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /documents/{documentId}/copy:
    post:
      operationId: copyDocument
      parameters:
      - in: path
        name: documentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CopyDocumentRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /documents/{documentId}/fields:
    put:
      operationId: replaceFields
      parameters:
      - in: path
        name: documentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReplaceFieldsRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /documents/{documentId}/remind:
    post:
      operationId: remindSigners
      parameters:
      - in: path
        name: documentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /documents/{documentId}/send:
    post:
      operationId: sendDocument
      parameters:
      - in: path
        name: documentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /documents/counts:
    get:
      operationId: getDocumentCounts
      tags:
      - documents
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentCounts'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /exports/{exportId}/content:
    get:
      operationId: downloadDataExport
      parameters:
      - in: path
        name: exportId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - bearer: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /identifiers:
    get:
      operationId: listIdentifiers
      tags:
      - identifiers
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IdentifierList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /identifiers/{identifierId}:
    put:
      operationId: updateIdentifier
      parameters:
      - in: path
        name: identifierId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - identifiers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateIdentifierRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Identifier'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /identifiers/{identifierId}/code:
    post:
      operationId: requestIdentifierCode
      parameters:
      - in: path
        name: identifierId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - identifiers
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /identifiers/{identifierId}/make-primary:
    post:
      operationId: makeEmailPrimary
      parameters:
      - in: path
        name: identifierId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - identifiers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MakePrimaryRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Identifier'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /identifiers/{identifierId}/remove:
    post:
      operationId: removeIdentifier
      parameters:
      - in: path
        name: identifierId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - identifiers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RemoveIdentifierRequest'
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /identifiers/{identifierId}/verify:
    post:
      operationId: verifyIdentifier
      parameters:
      - in: path
        name: identifierId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - identifiers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyIdentifierRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Identifier'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /identifiers/authorization-code:
    post:
      operationId: requestAuthorizationCode
      tags:
      - identifiers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AuthorizationCodeRequest'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /identifiers/emails:
    post:
      operationId: addEmail
      tags:
      - identifiers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddEmailRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Identifier'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /identifiers/phone-numbers:
    post:
      operationId: addPhoneNumber
      tags:
      - identifiers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddPhoneNumberRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Identifier'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /listings:
    get:
      operationId: listListings
      description: Serves `get_queryset()` through `serializer_class`, a page at a
        time.
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - food
          - equipment
          - services
          - packaging
          - materials
          - furniture
          - clothing
          - technology
          - other
          type: string
          x-spec-enum-id: b92f6beda66ef89d
          minLength: 1
        description: |-
          * `food` - Food
          * `equipment` - Equipment
          * `services` - Services
          * `packaging` - Packaging
          * `materials` - Materials
          * `furniture` - Furniture
          * `clothing` - Clothing
          * `technology` - Technology
          * `other` - Other
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: query
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: sellerId
        schema:
          type: string
          format: uuid
      tags:
      - listings
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedListingSummaryList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createListing
      description: Serves `get_queryset()` through `serializer_class`, a page at a
        time.
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateListingRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /listings/{listingId}:
    get:
      operationId: getListing
      parameters:
      - in: path
        name: listingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateListing
      parameters:
      - in: path
        name: listingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateListingRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteListing
      parameters:
      - in: path
        name: listingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /listings/{listingId}/chat:
    post:
      operationId: openSellerChat
      parameters:
      - in: path
        name: listingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SellerChat'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /listings/count:
    get:
      operationId: countListings
      tags:
      - listings
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListingCount'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: getCurrentUser
      tags:
      - me
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateProfile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateProfileRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/avatar:
    put:
      operationId: setAvatar
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AvatarRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/deletion:
    get:
      operationId: getDeletionSummary
      tags:
      - me
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: deleteAccount
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeleteAccountRequest'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me/deletion/code:
    post:
      operationId: requestDeletionCode
      tags:
      - me
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me/export:
    get:
      operationId: getDataExport
      tags:
      - me
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentDataExport'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: requestDataExport
      tags:
      - me
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DataExport'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/notification-settings:
    get:
      operationId: getNotificationSettings
      tags:
      - me
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateNotificationSettings
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNotificationSettingsRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/push-token:
    put:
      operationId: registerPushToken
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: removePushToken
      tags:
      - me
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me/summary:
    get:
      operationId: getAccountSummary
      tags:
      - me
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /messages/{messageId}:
    put:
      operationId: editMessage
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EditMessageRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteMessage
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /messages/{messageId}/forward:
    post:
      operationId: forwardMessage
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ForwardMessageRequest'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /orders:
    get:
      operationId: listOrders
      description: Serves `get_queryset()` through `serializer_class`, a page at a
        time.
      parameters:
      - in: query
        name: counterpartyId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: query
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: role
        schema:
          enum:
          - buyer
          - seller
          type: string
          x-spec-enum-id: 39d40313b5bea194
          minLength: 1
        description: |-
          * `buyer` - Buyer
          * `seller` - Seller
      - in: query
        name: status
        schema:
          enum:
          - pending
          - accepted
          - fulfilled
          - received
          - cancelled
          type: string
          x-spec-enum-id: 75ec587f3cb956d7
          minLength: 1
        description: |-
          * `pending` - Pending
          * `accepted` - Accepted
          * `fulfilled` - Fulfilled
          * `received` - Received
          * `cancelled` - Cancelled
      tags:
      - orders
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOrderList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: placeOrder
      description: Serves `get_queryset()` through `serializer_class`, a page at a
        time.
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlaceOrderRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /orders/{orderId}:
    get:
      operationId: getOrder
      parameters:
      - in: path
        name: orderId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /orders/{orderId}/accept:
    post:
      operationId: ordersAcceptCreate
      description: Moves an order to its next status. The route names the action.
      parameters:
      - in: path
        name: orderId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /orders/{orderId}/cancel:
    post:
      operationId: cancelOrder
      parameters:
      - in: path
        name: orderId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CancelOrderRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /orders/{orderId}/fulfill:
    post:
      operationId: ordersFulfillCreate
      description: Moves an order to its next status. The route names the action.
      parameters:
      - in: path
        name: orderId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /orders/{orderId}/receive:
    post:
      operationId: ordersReceiveCreate
      description: Moves an order to its next status. The route names the action.
      parameters:
      - in: path
        name: orderId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /orders/action-counts:
    get:
      operationId: countOrdersNeedingAction
      tags:
      - orders
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderActionCounts'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /previews/{token}/pages/{pageNumber}/image:
    get:
      operationId: downloadPageImage
      parameters:
      - in: path
        name: pageNumber
        schema:
          type: integer
        required: true
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - previews
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /previews/{token}/pages/{pageNumber}/text:
    get:
      operationId: downloadPageText
      parameters:
      - in: path
        name: pageNumber
        schema:
          type: integer
        required: true
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - previews
      responses:
        '200':
          content:
            text/plain:
              schema:
                type: string
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /quick-replies:
    get:
      operationId: listQuickReplies
      description: Serves `get_queryset()` through `serializer_class`, a page at a
        time.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - quick-replies
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedQuickReplyList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /quick-replies/{clientKey}:
    put:
      operationId: saveQuickReply
      parameters:
      - in: path
        name: clientKey
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - quick-replies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuickReplyTextRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuickReply'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteQuickReply
      parameters:
      - in: path
        name: clientKey
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - quick-replies
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /reports:
    post:
      operationId: createReport
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateReportRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /search/chats:
    get:
      operationId: searchChats
      parameters:
      - in: query
        name: query
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - search
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ChatLabel'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /search/chats/{chatId}/matches:
    get:
      operationId: searchConversation
      parameters:
      - in: path
        name: chatId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: query
        schema:
          type: string
        required: true
      tags:
      - search
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationMatchPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /search/messages:
    get:
      operationId: searchMessages
      parameters:
      - in: query
        name: chatId
        schema:
          type: string
          format: uuid
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: fromDate
        schema:
          type: string
          format: date
      - in: query
        name: hasFile
        schema:
          type: boolean
          default: false
      - in: query
        name: hasLink
        schema:
          type: boolean
          default: false
      - in: query
        name: query
        schema:
          type: string
        required: true
      - in: query
        name: senderId
        schema:
          type: string
          format: uuid
      - in: query
        name: toDate
        schema:
          type: string
          format: date
      tags:
      - search
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessageSearchPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /search/senders:
    get:
      operationId: searchSenders
      parameters:
      - in: query
        name: chatId
        schema:
          type: string
          format: uuid
      - in: query
        name: query
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - search
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/User'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /signature-requests/{requestId}/code:
    post:
      operationId: sendSigningCode
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - signature-requests
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /signature-requests/{requestId}/decline:
    post:
      operationId: declineDocument
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - signature-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeclineDocumentRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /signature-requests/{requestId}/sign:
    post:
      operationId: signDocument
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - signature-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignDocumentRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /signature-requests/{requestId}/view:
    post:
      operationId: recordDocumentView
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - signature-requests
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /signatures/name-check:
    post:
      operationId: checkName
      tags:
      - signatures
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NameCheckRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NameCheck'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /storefronts/{sellerId}:
    get:
      operationId: getStorefront
      parameters:
      - in: path
        name: sellerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - storefronts
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Storefront'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /tasks:
    get:
      operationId: listTasks
      description: Serves `get_queryset()` through `serializer_class`, a page at a
        time.
      parameters:
      - in: query
        name: clientId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: dealId
        schema:
          type: string
          format: uuid
      tags:
      - tasks
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTaskList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createTask
      description: Serves `get_queryset()` through `serializer_class`, a page at a
        time.
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateTaskRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /tasks/{taskId}:
    get:
      operationId: getTask
      parameters:
      - in: path
        name: taskId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateTask
      parameters:
      - in: path
        name: taskId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateTaskRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteTask
      parameters:
      - in: path
        name: taskId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /tasks/upcoming:
    get:
      operationId: getUpcomingTasks
      tags:
      - tasks
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Task'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /uploads/files/{clientKey}:
    put:
      operationId: uploadFile
      parameters:
      - in: path
        name: clientKey
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: fileName
        schema:
          type: string
          minLength: 1
          maxLength: 255
        required: true
      tags:
      - uploads
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /uploads/photos/{clientKey}:
    put:
      operationId: uploadPhoto
      parameters:
      - in: path
        name: clientKey
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: fileName
        schema:
          type: string
          minLength: 1
          maxLength: 255
        required: true
      tags:
      - uploads
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /verify/lookup:
    post:
      operationId: verifyFile
      tags:
      - verify
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FileVerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FileVerification'
          description: ''
        default:
          $ref: '#/components/responses/Error'
components:
  schemas:
    AccountSummary:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        emailCount:
          type: integer
        phoneCount:
          type: integer
        deviceCount:
          type: integer
      required:
      - deviceCount
      - emailCount
      - phoneCount
    AcknowledgementRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        messageIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
          minItems: 1
      required:
      - messageIds
    AddEmailRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        isDiscoverable:
          type: boolean
          default: true
        authorization:
          $ref: '#/components/schemas/EmailAuthorizationRequest'
      required:
      - authorization
      - email
    AddGroupMembersRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        userIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
          minItems: 1
      required:
      - userIds
    AddPhoneNumberRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        phoneNumber:
          type: string
          minLength: 1
          maxLength: 64
        region:
          type: string
          nullable: true
          minLength: 1
          description: The region of a number without a country code.
          pattern: ^[A-Z]{2}$
        isDiscoverable:
          type: boolean
          default: true
      required:
      - phoneNumber
    Attachment:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        fileName:
          type: string
        mimeType:
          type: string
        sizeBytes:
          type: integer
        sha256:
          type: string
        pageCount:
          type: integer
          nullable: true
        pdfProblem:
          enum:
          - not_pdf
          - damaged
          - password_required
          - dynamic_form
          - too_many_pages
          - ''
          type: string
          description: |-
            * `not_pdf` - Not Pdf
            * `damaged` - Damaged
            * `password_required` - Password Required
            * `dynamic_form` - Dynamic Form
            * `too_many_pages` - Too Many Pages
          x-spec-enum-id: 30176a649e4b0b21
        width:
          type: integer
          nullable: true
        height:
          type: integer
          nullable: true
      required:
      - fileName
      - height
      - id
      - mimeType
      - pageCount
      - pdfProblem
      - sha256
      - sizeBytes
      - width
    AuditActor:
      type: object
      description: A field is empty where the viewer may not see it.
      properties:
        name:
          type: string
        email:
          type: string
        user:
          allOf:
          - $ref: '#/components/schemas/User'
          nullable: true
        ipAddress:
          type: string
        deviceId:
          type: string
        deviceName:
          type: string
      required:
      - deviceId
      - deviceName
      - email
      - ipAddress
      - name
      - user
    AuditEvent:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        action:
          enum:
          - created
          - sent
          - viewed
          - reminded
          - locked_out
          - hash_check_failed
          - signed
          - declined
          - cancelled
          - expired
          - completed
          type: string
          description: |-
            * `created` - Created
            * `sent` - Sent
            * `viewed` - Viewed
            * `reminded` - Reminded
            * `locked_out` - Locked Out
            * `hash_check_failed` - Hash Check Failed
            * `signed` - Signed
            * `declined` - Declined
            * `cancelled` - Cancelled
            * `expired` - Expired
            * `completed` - Completed
          x-spec-enum-id: 2c1a4bc630e4de62
        at:
          type: string
          format: date-time
        actor:
          allOf:
          - $ref: '#/components/schemas/AuditActor'
          readOnly: true
        requestId:
          type: string
          format: uuid
          nullable: true
        reason:
          type: string
        consentVersion:
          type: string
        docHash:
          type: string
        previousHash:
          type: string
        eventHash:
          type: string
      required:
      - action
      - actor
      - at
      - consentVersion
      - docHash
      - eventHash
      - id
      - previousHash
      - reason
      - requestId
    AuthorizationCodeRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        action:
          enum:
          - add
          - remove
          - make_primary
          type: string
          description: |-
            * `add` - add
            * `remove` - remove
            * `make_primary` - make_primary
          x-spec-enum-id: ffa1022decd1d41e
        email:
          type: string
          format: email
          minLength: 1
          description: The address that the action applies to.
          maxLength: 254
        recipientId:
          type: string
          format: uuid
          description: The account's verified address that receives the code.
      required:
      - action
      - email
      - recipientId
    AvatarRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        attachmentId:
          type: string
          format: uuid
          nullable: true
      required:
      - attachmentId
    Block:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        user:
          $ref: '#/components/schemas/User'
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - user
    BlockStatus:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        userId:
          type: string
          format: uuid
        isBlocked:
          type: boolean
      required:
      - isBlocked
      - userId
    CancelOrderRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        reason:
          type: string
          default: ''
          maxLength: 500
    Chat:
      type: object
      description: Reads the annotations of `get_chat_summaries`.
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - direct
          - group
          type: string
          description: |-
            * `direct` - Direct
            * `group` - Group
          x-spec-enum-id: 0f1cf0e6397d9f66
        title:
          type: string
        peer:
          allOf:
          - $ref: '#/components/schemas/User'
          nullable: true
        memberIds:
          type: array
          items:
            type: string
            format: uuid
        createdBy:
          type: string
          format: uuid
        lastMessage:
          allOf:
          - $ref: '#/components/schemas/Message'
          nullable: true
        lastMessageAt:
          type: string
          format: date-time
        administratorId:
          type: string
          format: uuid
          nullable: true
        isMuted:
          type: boolean
        lastReadSequence:
          type: integer
        firstUnreadSequence:
          type: integer
          nullable: true
        peerReadSequence:
          type: integer
          nullable: true
          description: The furthest that another member has read.
        unreadCount:
          type: integer
      required:
      - administratorId
      - createdBy
      - firstUnreadSequence
      - id
      - isMuted
      - lastMessage
      - lastMessageAt
      - lastReadSequence
      - memberIds
      - peer
      - peerReadSequence
      - title
      - type
      - unreadCount
    ChatChange:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        chatId:
          type: string
          format: uuid
      required:
      - chatId
    ChatLabel:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        peer:
          allOf:
          - $ref: '#/components/schemas/User'
          nullable: true
      required:
      - id
      - peer
      - title
    ChatMember:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        user:
          $ref: '#/components/schemas/User'
        joinedAt:
          type: string
          format: date-time
      required:
      - id
      - joinedAt
      - user
    ChatSearchResult:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        chat:
          $ref: '#/components/schemas/ChatLabel'
        nameSegments:
          type: array
          items:
            $ref: '#/components/schemas/SearchSegment'
        companySegments:
          type: array
          items:
            $ref: '#/components/schemas/SearchSegment'
      required:
      - chat
      - companySegments
      - nameSegments
    Client:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        company:
          type: string
        email:
          type: string
        phone:
          type: string
        linkedUser:
          allOf:
          - $ref: '#/components/schemas/User'
          nullable: true
        notes:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - company
      - createdAt
      - email
      - id
      - linkedUser
      - name
      - notes
      - phone
    ClientAccount:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        user:
          allOf:
          - $ref: '#/components/schemas/User'
          nullable: true
      required:
      - user
    ClientDeletionCounts:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        dealCount:
          type: integer
        taskCount:
          type: integer
      required:
      - dealCount
      - taskCount
    ClientImportRequest:
      type: object
      description: The server guesses hasHeader and columnFields when they are null.
      properties:
        attachmentId:
          type: string
          format: uuid
        hasHeader:
          type: boolean
          nullable: true
        columnFields:
          type: array
          items:
            enum:
            - name
            - first_name
            - last_name
            - company
            - email
            - phone
            - notes
            - ignored
            type: string
            description: |-
              * `name` - Name
              * `first_name` - First Name
              * `last_name` - Last Name
              * `company` - Company
              * `email` - Email
              * `phone` - Phone
              * `notes` - Notes
              * `ignored` - Ignored
            x-spec-enum-id: 7d8c9bc5ea333a1e
          nullable: true
          maxItems: 200
      required:
      - attachmentId
    ClientSummary:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        company:
          type: string
        email:
          type: string
        phone:
          type: string
        linkedUser:
          allOf:
          - $ref: '#/components/schemas/User'
          nullable: true
      required:
      - company
      - email
      - id
      - linkedUser
      - name
      - phone
    ContactMatch:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        hash:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - hash
      - user
    ContactMatchList:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        matches:
          type: array
          items:
            $ref: '#/components/schemas/ContactMatch'
      required:
      - matches
    ConversationMatchPage:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        sequences:
          type: array
          items:
            type: integer
        totalCount:
          type: integer
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - sequences
      - totalCount
    CopyDocumentRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        clientKey:
          type: string
          format: uuid
      required:
      - clientKey
    CreateClientRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        company:
          type: string
          default: ''
          maxLength: 120
        email:
          oneOf:
          - type: string
            format: email
            default: ''
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          default: ''
          maxLength: 40
        notes:
          type: string
          default: ''
          maxLength: 4000
        clientKey:
          type: string
          format: uuid
      required:
      - clientKey
      - name
    CreateDealRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        clientId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 0
          format: int64
        currency:
          type: string
          minLength: 1
        stage:
          enum:
          - new
          - qualified
          - proposal
          - won
          - lost
          type: string
          description: |-
            * `new` - New
            * `qualified` - Qualified
            * `proposal` - Proposal
            * `won` - Won
            * `lost` - Lost
          x-spec-enum-id: 8bbadea8f963ace2
          default: new
        dueDate:
          type: string
          format: date
          nullable: true
        notes:
          type: string
          default: ''
          maxLength: 4000
        clientKey:
          type: string
          format: uuid
      required:
      - amountMinor
      - clientId
      - clientKey
      - currency
      - title
    CreateDraftRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        clientKey:
          type: string
          format: uuid
        attachmentId:
          type: string
          format: uuid
        chatId:
          type: string
          format: uuid
        signers:
          type: array
          items:
            $ref: '#/components/schemas/SignerEntryRequest'
          maxItems: 20
      required:
      - attachmentId
      - clientKey
    CreateGroupRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        userIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
          minItems: 1
        clientKey:
          type: string
          format: uuid
      required:
      - clientKey
      - title
      - userIds
    CreateListingRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        title:
          type: string
          minLength: 3
          maxLength: 120
        description:
          type: string
          default: ''
          maxLength: 4000
        priceMinor:
          type: integer
          maximum: 1000000000000
          minimum: 0
          format: int64
        currency:
          type: string
          minLength: 1
        unit:
          type: string
          default: ''
          maxLength: 20
        category:
          enum:
          - food
          - equipment
          - services
          - packaging
          - materials
          - furniture
          - clothing
          - technology
          - other
          type: string
          description: |-
            * `food` - Food
            * `equipment` - Equipment
            * `services` - Services
            * `packaging` - Packaging
            * `materials` - Materials
            * `furniture` - Furniture
            * `clothing` - Clothing
            * `technology` - Technology
            * `other` - Other
          x-spec-enum-id: b92f6beda66ef89d
        imageKeys:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
        active:
          type: boolean
          default: true
        clientKey:
          type: string
          format: uuid
      required:
      - category
      - clientKey
      - currency
      - priceMinor
      - title
    CreateReportRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        clientKey:
          type: string
          format: uuid
        targetType:
          enum:
          - message
          - listing
          - user
          type: string
          description: |-
            * `message` - message
            * `listing` - listing
            * `user` - user
          x-spec-enum-id: 8eb77c0be3163353
        targetId:
          type: string
          format: uuid
        reason:
          enum:
          - spam
          - fraud
          - harassment
          - prohibited
          - other
          type: string
          description: |-
            * `spam` - spam
            * `fraud` - fraud
            * `harassment` - harassment
            * `prohibited` - prohibited
            * `other` - other
          x-spec-enum-id: 57d4fc4d84f85980
        details:
          type: string
          default: ''
          maxLength: 1000
      required:
      - clientKey
      - reason
      - targetId
      - targetType
    CreateTaskRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        dueAt:
          type: string
          format: date-time
        clientId:
          type: string
          format: uuid
          nullable: true
        dealId:
          type: string
          format: uuid
          nullable: true
        clientKey:
          type: string
          format: uuid
      required:
      - clientKey
      - dueAt
      - title
    CrmOverview:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        clientCount:
          type: integer
        openDealCount:
          type: integer
        dueTaskCount:
          type: integer
      required:
      - clientCount
      - dueTaskCount
      - openDealCount
    Currency:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        code:
          type: string
        minorDigitCount:
          type: integer
      required:
      - code
      - minorDigitCount
    CurrencyTotal:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        currency:
          type: string
        amountMinor:
          type: string
          pattern: ^\d+$
          readOnly: true
      required:
      - amountMinor
      - currency
    CurrentDataExport:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        dataExport:
          allOf:
          - $ref: '#/components/schemas/DataExport'
          nullable: true
      required:
      - dataExport
    CurrentUser:
      type: object
      description: What any member may see of another.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        company:
          type: string
        avatarUrl:
          type: string
          nullable: true
          readOnly: true
        isDeleted:
          type: boolean
        email:
          type: string
          readOnly: true
        language:
          enum:
          - en
          - es
          type: string
          description: |-
            * `en` - English
            * `es` - Español
          x-spec-enum-id: 90b58b0cd02404cf
        timeZone:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - avatarUrl
      - company
      - createdAt
      - displayName
      - email
      - id
      - isDeleted
      - language
      - timeZone
    DataExport:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - pending
          - ready
          - failed
          type: string
          description: |-
            * `pending` - Pending
            * `ready` - Ready
            * `failed` - Failed
          x-spec-enum-id: 95a96ed85bfac560
        sizeBytes:
          type: integer
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
      required:
      - createdAt
      - expiresAt
      - id
      - sizeBytes
      - status
    Deal:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        client:
          $ref: '#/components/schemas/ClientSummary'
        title:
          type: string
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 0
          format: int64
        currency:
          type: string
        stage:
          enum:
          - new
          - qualified
          - proposal
          - won
          - lost
          type: string
          description: |-
            * `new` - New
            * `qualified` - Qualified
            * `proposal` - Proposal
            * `won` - Won
            * `lost` - Lost
          x-spec-enum-id: 8bbadea8f963ace2
        dueDate:
          type: string
          format: date
          nullable: true
        notes:
          type: string
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - amountMinor
      - client
      - createdAt
      - currency
      - dueDate
      - id
      - notes
      - stage
      - title
      - updatedAt
    DeclineDocumentRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - reason
    DeleteAccountRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        erasesMessages:
          type: boolean
          default: false
      required:
      - code
    DeletedAccount:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    DeletionSummary:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        listingCount:
          type: integer
        clientCount:
          type: integer
        dealCount:
          type: integer
        taskCount:
          type: integer
        draftCount:
          type: integer
        openOrderCount:
          type: integer
        pendingDocumentCount:
          type: integer
        directChatCount:
          type: integer
        groupCount:
          type: integer
        messageCount:
          type: integer
        keptDocumentCount:
          type: integer
        keptOrderCount:
          type: integer
      required:
      - clientCount
      - dealCount
      - directChatCount
      - draftCount
      - groupCount
      - keptDocumentCount
      - keptOrderCount
      - listingCount
      - messageCount
      - openOrderCount
      - pendingDocumentCount
      - taskCount
    DeviceDescriptionRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        deviceId:
          type: string
          format: uuid
        deviceName:
          type: string
          minLength: 1
          maxLength: 100
        platform:
          enum:
          - ios
          - android
          - other
          type: string
          description: |-
            * `ios` - Ios
            * `android` - Android
            * `other` - Other
          x-spec-enum-id: f4566ede985c88c8
      required:
      - deviceId
      - deviceName
      - platform
    DeviceSession:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        deviceName:
          type: string
        platform:
          enum:
          - ios
          - android
          - other
          type: string
          description: |-
            * `ios` - Ios
            * `android` - Android
            * `other` - Other
          x-spec-enum-id: f4566ede985c88c8
        isCurrent:
          type: boolean
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
      required:
      - createdAt
      - deviceName
      - id
      - isCurrent
      - lastUsedAt
      - platform
    DocumentCard:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        status:
          enum:
          - draft
          - pending
          - completed
          - declined
          - cancelled
          type: string
          description: |-
            * `draft` - Draft
            * `pending` - Pending
            * `completed` - Completed
            * `declined` - Declined
            * `cancelled` - Cancelled
          x-spec-enum-id: c10b39e98c69a42d
        attachment:
          allOf:
          - $ref: '#/components/schemas/Attachment'
          nullable: true
        document:
          allOf:
          - $ref: '#/components/schemas/DocumentSummary'
          nullable: true
          description: Null for a chat member who is not a party.
      required:
      - attachment
      - document
      - status
    DocumentChange:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        documentId:
          type: string
          format: uuid
      required:
      - documentId
    DocumentCounts:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        toSignCount:
          type: integer
      required:
      - toSignCount
    DocumentDetail:
      type: object
      description: Reads the annotations of `get_document_summaries`.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        status:
          enum:
          - draft
          - pending
          - completed
          - declined
          - cancelled
          type: string
          description: |-
            * `draft` - Draft
            * `pending` - Pending
            * `completed` - Completed
            * `declined` - Declined
            * `cancelled` - Cancelled
          x-spec-enum-id: c10b39e98c69a42d
        cancellationReason:
          enum:
          - owner
          - deadline
          - address_removed
          - account_deleted
          - ''
          type: string
          description: |-
            * `owner` - Owner
            * `deadline` - Deadline
            * `address_removed` - Address Removed
            * `account_deleted` - Account Deleted
          x-spec-enum-id: a57de8f94d2ef364
        owner:
          $ref: '#/components/schemas/User'
        isOwner:
          type: boolean
          readOnly: true
        senderName:
          type: string
        attachment:
          $ref: '#/components/schemas/Attachment'
        chatId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        signers:
          type: array
          items:
            $ref: '#/components/schemas/Signer'
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        sentAt:
          type: string
          format: date-time
          nullable: true
        expiresAt:
          type: string
          format: date-time
          nullable: true
        completedAt:
          type: string
          format: date-time
          nullable: true
        note:
          type: string
        deadline:
          type: string
          format: date
          nullable: true
        sha256:
          type: string
          description: Empty in a draft.
        senderEmail:
          type: string
        events:
          type: array
          items:
            $ref: '#/components/schemas/AuditEvent'
        turn:
          allOf:
          - $ref: '#/components/schemas/SigningTurn'
          nullable: true
          readOnly: true
          description: Set while the viewer is a current signer.
        nextReminderAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
        sealMode:
          enum:
          - stamp
          - invisible
          - untouched
          type: string
          description: |-
            * `stamp` - Stamp
            * `invisible` - Invisible
            * `untouched` - Untouched
          x-spec-enum-id: f23206df79b5483c
        sealedFile:
          allOf:
          - $ref: '#/components/schemas/Attachment'
          nullable: true
        certificateFile:
          allOf:
          - $ref: '#/components/schemas/Attachment'
          nullable: true
      required:
      - attachment
      - cancellationReason
      - certificateFile
      - chatId
      - completedAt
      - createdAt
      - deadline
      - events
      - expiresAt
      - id
      - isOwner
      - nextReminderAt
      - note
      - owner
      - sealMode
      - sealedFile
      - senderEmail
      - senderName
      - sentAt
      - sha256
      - signers
      - status
      - title
      - turn
      - updatedAt
    DocumentSummary:
      type: object
      description: Reads the annotations of `get_document_summaries`.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        status:
          enum:
          - draft
          - pending
          - completed
          - declined
          - cancelled
          type: string
          description: |-
            * `draft` - Draft
            * `pending` - Pending
            * `completed` - Completed
            * `declined` - Declined
            * `cancelled` - Cancelled
          x-spec-enum-id: c10b39e98c69a42d
        cancellationReason:
          enum:
          - owner
          - deadline
          - address_removed
          - account_deleted
          - ''
          type: string
          description: |-
            * `owner` - Owner
            * `deadline` - Deadline
            * `address_removed` - Address Removed
            * `account_deleted` - Account Deleted
          x-spec-enum-id: a57de8f94d2ef364
        owner:
          $ref: '#/components/schemas/User'
        isOwner:
          type: boolean
          readOnly: true
        senderName:
          type: string
        attachment:
          $ref: '#/components/schemas/Attachment'
        chatId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        signers:
          type: array
          items:
            $ref: '#/components/schemas/SignerSummary'
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        sentAt:
          type: string
          format: date-time
          nullable: true
        expiresAt:
          type: string
          format: date-time
          nullable: true
        completedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - attachment
      - cancellationReason
      - chatId
      - completedAt
      - createdAt
      - expiresAt
      - id
      - isOwner
      - owner
      - senderName
      - sentAt
      - signers
      - status
      - title
      - updatedAt
    DuplicateClientQueryRequest:
      type: object
      description: Takes a form's current input, which may be incomplete.
      properties:
        email:
          type: string
          default: ''
          maxLength: 254
        phone:
          type: string
          default: ''
          maxLength: 40
        excludedClientId:
          type: string
          format: uuid
          nullable: true
    EditMessageRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        text:
          type: string
          maxLength: 4000
      required:
      - text
    EmailAuthorizationRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        recipientId:
          type: string
          format: uuid
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - recipientId
    EmailLookupRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    EmailLookupResult:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        user:
          allOf:
          - $ref: '#/components/schemas/User'
          nullable: true
      required:
      - user
    ErrorResponse:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        detail:
          type: string
        params:
          type: object
          additionalProperties: {}
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              $ref: '#/components/schemas/FieldError'
      required:
      - code
      - detail
      - fieldErrors
      - params
    FieldError:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        code:
          type: string
        detail:
          type: string
      required:
      - code
      - detail
    FieldPlacementRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        requestId:
          type: string
          format: uuid
        type:
          enum:
          - signature
          - date
          type: string
          description: |-
            * `signature` - Signature
            * `date` - Date
          x-spec-enum-id: e42cc22b42405034
        pageNumber:
          type: integer
          minimum: 1
        x:
          type: number
          format: double
          minimum: 0
        y:
          type: number
          format: double
          minimum: 0
        width:
          type: number
          format: double
          minimum: 0.005
        height:
          type: number
          format: double
          minimum: 0.005
      required:
      - height
      - pageNumber
      - requestId
      - type
      - width
      - x
      - y
    FileSearchResult:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        extension:
          type: string
        nameSegments:
          type: array
          items:
            $ref: '#/components/schemas/SearchSegment'
      required:
      - extension
      - nameSegments
    FileVerification:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        match:
          allOf:
          - $ref: '#/components/schemas/SealedFileMatch'
          readOnly: true
          nullable: true
      required:
      - match
    FileVerificationRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        sha256:
          type: string
          writeOnly: true
          minLength: 1
          pattern: ^[0-9a-f]{64}$
      required:
      - sha256
    ForwardMessageRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        clientKey:
          type: string
          format: uuid
        chatIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
          minItems: 1
      required:
      - chatIds
      - clientKey
    FrameRejection:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        clientKey:
          type: string
          nullable: true
        error:
          $ref: '#/components/schemas/ErrorResponse'
      required:
      - clientKey
      - error
    Identifier:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - email
          - phone
          type: string
          description: |-
            * `email` - Email
            * `phone` - Phone
          x-spec-enum-id: 17f11a3a6a4008ba
        value:
          type: string
        isPrimary:
          type: boolean
        isDiscoverable:
          type: boolean
        verifiedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - id
      - isDiscoverable
      - isPrimary
      - type
      - value
      - verifiedAt
    IdentifierList:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        identifiers:
          type: array
          items:
            $ref: '#/components/schemas/Identifier'
        maxEmailCount:
          type: integer
        maxPhoneNumberCount:
          type: integer
        isSmsConfigured:
          type: boolean
      required:
      - identifiers
      - isSmsConfigured
      - maxEmailCount
      - maxPhoneNumberCount
    ImportColumn:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        header:
          type: string
        sampleCells:
          type: array
          items:
            type: string
        field:
          enum:
          - name
          - first_name
          - last_name
          - company
          - email
          - phone
          - notes
          - ignored
          type: string
          description: |-
            * `name` - Name
            * `first_name` - First Name
            * `last_name` - Last Name
            * `company` - Company
            * `email` - Email
            * `phone` - Phone
            * `notes` - Notes
            * `ignored` - Ignored
          x-spec-enum-id: 7d8c9bc5ea333a1e
      required:
      - field
      - header
      - sampleCells
    ImportPlan:
      type: object
      description: The counts cover the whole file, and the lists only its first rows.
      properties:
        hasHeader:
          type: boolean
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        newCount:
          type: integer
          readOnly: true
        duplicateCount:
          type: integer
          readOnly: true
        invalidCount:
          type: integer
          readOnly: true
        newClients:
          type: array
          items:
            $ref: '#/components/schemas/ClientSummary'
          readOnly: true
        duplicateRows:
          type: array
          items:
            $ref: '#/components/schemas/SkippedRow'
          readOnly: true
        invalidRows:
          type: array
          items:
            $ref: '#/components/schemas/SkippedRow'
          readOnly: true
      required:
      - columns
      - duplicateCount
      - duplicateRows
      - hasHeader
      - invalidCount
      - invalidRows
      - newClients
      - newCount
    Listing:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        seller:
          $ref: '#/components/schemas/User'
        title:
          type: string
        priceMinor:
          type: integer
        currency:
          type: string
        unit:
          type: string
        category:
          enum:
          - food
          - equipment
          - services
          - packaging
          - materials
          - furniture
          - clothing
          - technology
          - other
          type: string
          description: |-
            * `food` - Food
            * `equipment` - Equipment
            * `services` - Services
            * `packaging` - Packaging
            * `materials` - Materials
            * `furniture` - Furniture
            * `clothing` - Clothing
            * `technology` - Technology
            * `other` - Other
          x-spec-enum-id: b92f6beda66ef89d
        imageKeys:
          type: array
          items:
            type: string
            format: uuid
          description: Attachment IDs, cover first.
        active:
          type: boolean
        isHidden:
          type: boolean
        createdAt:
          type: string
          format: date-time
        description:
          type: string
      required:
      - active
      - category
      - createdAt
      - currency
      - description
      - id
      - imageKeys
      - isHidden
      - priceMinor
      - seller
      - title
      - unit
    ListingCount:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        count:
          type: integer
        hasMore:
          type: boolean
      required:
      - count
      - hasMore
    ListingSummary:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        seller:
          $ref: '#/components/schemas/User'
        title:
          type: string
        priceMinor:
          type: integer
        currency:
          type: string
        unit:
          type: string
        category:
          enum:
          - food
          - equipment
          - services
          - packaging
          - materials
          - furniture
          - clothing
          - technology
          - other
          type: string
          description: |-
            * `food` - Food
            * `equipment` - Equipment
            * `services` - Services
            * `packaging` - Packaging
            * `materials` - Materials
            * `furniture` - Furniture
            * `clothing` - Clothing
            * `technology` - Technology
            * `other` - Other
          x-spec-enum-id: b92f6beda66ef89d
        imageKeys:
          type: array
          items:
            type: string
            format: uuid
          description: Attachment IDs, cover first.
        active:
          type: boolean
        isHidden:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - active
      - category
      - createdAt
      - currency
      - id
      - imageKeys
      - isHidden
      - priceMinor
      - seller
      - title
      - unit
    MakePrimaryRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        authorization:
          $ref: '#/components/schemas/EmailAuthorizationRequest'
      required:
      - authorization
    MarkChatReadRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        sequence:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
      required:
      - sequence
    MatchContactsRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        hashes:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^[0-9a-f]{64}$
          description: The SHA-256 of each E.164 number and lower-case address.
          maxItems: 1000
      required:
      - hashes
    Message:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        sequence:
          type: integer
        changeSequence:
          type: integer
        sender:
          $ref: '#/components/schemas/User'
        text:
          type: string
        attachment:
          allOf:
          - $ref: '#/components/schemas/Attachment'
          nullable: true
        reference:
          allOf:
          - $ref: '#/components/schemas/MessageReference'
          nullable: true
        deleted:
          type: boolean
        chatId:
          type: string
          format: uuid
        clientKey:
          type: string
          format: uuid
        replyTo:
          allOf:
          - $ref: '#/components/schemas/RepliedMessage'
          nullable: true
        isForwarded:
          type: boolean
        eventType:
          enum:
          - created
          - renamed
          - member_added
          - member_removed
          - member_left
          - ''
          type: string
          description: |-
            * `created` - Created
            * `renamed` - Renamed
            * `member_added` - Member Added
            * `member_removed` - Member Removed
            * `member_left` - Member Left
          x-spec-enum-id: 1d561148d9571701
        eventUser:
          allOf:
          - $ref: '#/components/schemas/User'
          nullable: true
        eventTitle:
          type: string
        sentAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - attachment
      - changeSequence
      - chatId
      - clientKey
      - deleted
      - editedAt
      - eventTitle
      - eventType
      - eventUser
      - id
      - isForwarded
      - reference
      - replyTo
      - sender
      - sentAt
      - sequence
      - text
    MessageChanges:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        requiresReload:
          type: boolean
          description: 'The changes cannot be listed: fetch the messages again.'
        changeSequence:
          type: integer
      required:
      - changeSequence
      - requiresReload
      - results
    MessagePage:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        hasOlder:
          type: boolean
        hasNewer:
          type: boolean
        changeSequence:
          type: integer
      required:
      - changeSequence
      - hasNewer
      - hasOlder
      - results
    MessageReference:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        type:
          enum:
          - document
          - listing
          - order
          type: string
          description: |-
            * `document` - Document
            * `listing` - Listing
            * `order` - Order
          x-spec-enum-id: 2efbd5de26ea6922
        id:
          type: string
          format: uuid
        title:
          type: string
      required:
      - id
      - title
      - type
    MessageSearchPage:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        chats:
          type: array
          items:
            $ref: '#/components/schemas/ChatSearchResult'
        results:
          type: array
          items:
            $ref: '#/components/schemas/MessageSearchResult'
        nextCursor:
          type: string
          nullable: true
      required:
      - chats
      - nextCursor
      - results
    MessageSearchResult:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        sequence:
          type: integer
        sentAt:
          type: string
          format: date-time
        chat:
          $ref: '#/components/schemas/ChatLabel'
        sender:
          $ref: '#/components/schemas/User'
        textSegments:
          type: array
          items:
            $ref: '#/components/schemas/SearchSegment'
        file:
          allOf:
          - $ref: '#/components/schemas/FileSearchResult'
          nullable: true
      required:
      - chat
      - file
      - id
      - sender
      - sentAt
      - sequence
      - textSegments
    MuteChatRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        isMuted:
          type: boolean
      required:
      - isMuted
    NameCheck:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        isPrintable:
          type: boolean
          readOnly: true
      required:
      - isPrintable
    NameCheckRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        name:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 60
      required:
      - name
    NotificationSettings:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        messages:
          type: boolean
        signing:
          type: boolean
        orders:
          type: boolean
        tasks:
          type: boolean
        unreadEmail:
          type: boolean
        hideMessageText:
          type: boolean
        hasPushGateway:
          type: boolean
          readOnly: true
      required:
      - hasPushGateway
      - hideMessageText
      - messages
      - orders
      - signing
      - tasks
      - unreadEmail
    OpenDirectChatRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    Order:
      type: object
      description: Reads the annotations of `get_order_details`.
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
        listingId:
          type: string
          format: uuid
          nullable: true
        buyer:
          $ref: '#/components/schemas/User'
        seller:
          $ref: '#/components/schemas/User'
        role:
          enum:
          - buyer
          - seller
          type: string
          x-spec-enum-id: 39d40313b5bea194
          description: |-
            The caller's role.

            * `buyer` - Buyer
            * `seller` - Seller
        title:
          type: string
        unit:
          type: string
        category:
          enum:
          - food
          - equipment
          - services
          - packaging
          - materials
          - furniture
          - clothing
          - technology
          - other
          type: string
          description: |-
            * `food` - Food
            * `equipment` - Equipment
            * `services` - Services
            * `packaging` - Packaging
            * `materials` - Materials
            * `furniture` - Furniture
            * `clothing` - Clothing
            * `technology` - Technology
            * `other` - Other
          x-spec-enum-id: b92f6beda66ef89d
        coverKey:
          type: string
          format: uuid
          nullable: true
        quantity:
          type: integer
        unitPriceMinor:
          type: integer
        totalMinor:
          type: integer
        currency:
          type: string
        note:
          type: string
        status:
          enum:
          - pending
          - accepted
          - fulfilled
          - received
          - cancelled
          type: string
          description: |-
            * `pending` - Pending
            * `accepted` - Accepted
            * `fulfilled` - Fulfilled
            * `received` - Received
            * `cancelled` - Cancelled
          x-spec-enum-id: 75ec587f3cb956d7
        availableActions:
          type: array
          items:
            enum:
            - accept
            - fulfill
            - receive
            - cancel
            type: string
            description: |-
              * `accept` - Accept
              * `fulfill` - Fulfill
              * `receive` - Receive
              * `cancel` - Cancel
            x-spec-enum-id: 41349d52bc06b7fb
          readOnly: true
        events:
          type: array
          items:
            $ref: '#/components/schemas/OrderEvent'
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - availableActions
      - buyer
      - category
      - coverKey
      - createdAt
      - currency
      - events
      - id
      - listingId
      - note
      - number
      - quantity
      - role
      - seller
      - status
      - title
      - totalMinor
      - unit
      - unitPriceMinor
      - updatedAt
    OrderActionCounts:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        bought:
          type: integer
        sold:
          type: integer
      required:
      - bought
      - sold
    OrderChange:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        orderId:
          type: string
          format: uuid
        status:
          enum:
          - pending
          - accepted
          - fulfilled
          - received
          - cancelled
          type: string
          description: |-
            * `pending` - Pending
            * `accepted` - Accepted
            * `fulfilled` - Fulfilled
            * `received` - Received
            * `cancelled` - Cancelled
          x-spec-enum-id: 75ec587f3cb956d7
      required:
      - orderId
      - status
    OrderEvent:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        status:
          enum:
          - pending
          - accepted
          - fulfilled
          - received
          - cancelled
          type: string
          description: |-
            * `pending` - Pending
            * `accepted` - Accepted
            * `fulfilled` - Fulfilled
            * `received` - Received
            * `cancelled` - Cancelled
          x-spec-enum-id: 75ec587f3cb956d7
        actorRole:
          enum:
          - buyer
          - seller
          type: string
          description: |-
            * `buyer` - Buyer
            * `seller` - Seller
          x-spec-enum-id: 39d40313b5bea194
        reason:
          type: string
        isAccountDeletion:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - actorRole
      - createdAt
      - isAccountDeletion
      - reason
      - status
    PageSize:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        width:
          type: number
          format: double
        height:
          type: number
          format: double
      required:
      - height
      - width
    PaginatedBlockList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Block'
        nextCursor:
          type: string
          nullable: true
    PaginatedChatList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Chat'
        nextCursor:
          type: string
          nullable: true
    PaginatedChatMemberList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChatMember'
        nextCursor:
          type: string
          nullable: true
    PaginatedClientSummaryList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ClientSummary'
        nextCursor:
          type: string
          nullable: true
    PaginatedDealList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Deal'
        nextCursor:
          type: string
          nullable: true
    PaginatedDeviceSessionList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DeviceSession'
        nextCursor:
          type: string
          nullable: true
    PaginatedDocumentSummaryList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DocumentSummary'
        nextCursor:
          type: string
          nullable: true
    PaginatedListingSummaryList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ListingSummary'
        nextCursor:
          type: string
          nullable: true
    PaginatedMessageList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        nextCursor:
          type: string
          nullable: true
    PaginatedOrderList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Order'
        nextCursor:
          type: string
          nullable: true
    PaginatedQuickReplyList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/QuickReply'
        nextCursor:
          type: string
          nullable: true
    PaginatedTaskList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Task'
        nextCursor:
          type: string
          nullable: true
    ParticipantClientRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    Party:
      type: object
      description: A field is empty where the viewer may not see it.
      properties:
        name:
          type: string
        email:
          type: string
        user:
          allOf:
          - $ref: '#/components/schemas/User'
          nullable: true
      required:
      - email
      - name
      - user
    PatchedClientFieldsRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        company:
          type: string
          default: ''
          maxLength: 120
        email:
          oneOf:
          - type: string
            format: email
            default: ''
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          default: ''
          maxLength: 40
        notes:
          type: string
          default: ''
          maxLength: 4000
    PatchedDealFieldsRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        clientId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 0
          format: int64
        currency:
          type: string
          minLength: 1
        stage:
          enum:
          - new
          - qualified
          - proposal
          - won
          - lost
          type: string
          description: |-
            * `new` - New
            * `qualified` - Qualified
            * `proposal` - Proposal
            * `won` - Won
            * `lost` - Lost
          x-spec-enum-id: 8bbadea8f963ace2
          default: new
        dueDate:
          type: string
          format: date
          nullable: true
        notes:
          type: string
          default: ''
          maxLength: 4000
    PatchedNotificationSettingsRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        messages:
          type: boolean
        signing:
          type: boolean
        orders:
          type: boolean
        tasks:
          type: boolean
        unreadEmail:
          type: boolean
        hideMessageText:
          type: boolean
    PatchedUpdateDraftRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        note:
          type: string
          maxLength: 1000
        deadline:
          type: string
          format: date
          nullable: true
        signers:
          type: array
          items:
            $ref: '#/components/schemas/SignerEntryRequest'
          maxItems: 20
    PatchedUpdateListingRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        title:
          type: string
          minLength: 3
          maxLength: 120
        description:
          type: string
          default: ''
          maxLength: 4000
        priceMinor:
          type: integer
          maximum: 1000000000000
          minimum: 0
          format: int64
        currency:
          type: string
          minLength: 1
        unit:
          type: string
          default: ''
          maxLength: 20
        category:
          enum:
          - food
          - equipment
          - services
          - packaging
          - materials
          - furniture
          - clothing
          - technology
          - other
          type: string
          description: |-
            * `food` - Food
            * `equipment` - Equipment
            * `services` - Services
            * `packaging` - Packaging
            * `materials` - Materials
            * `furniture` - Furniture
            * `clothing` - Clothing
            * `technology` - Technology
            * `other` - Other
          x-spec-enum-id: b92f6beda66ef89d
        imageKeys:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
        active:
          type: boolean
          default: true
    PatchedUpdateProfileRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
        company:
          type: string
          maxLength: 80
        language:
          enum:
          - en
          - es
          type: string
          description: |-
            * `en` - English
            * `es` - Español
          x-spec-enum-id: 90b58b0cd02404cf
        timeZone:
          type: string
          minLength: 1
    PatchedUpdateTaskRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        dueAt:
          type: string
          format: date-time
        clientId:
          type: string
          format: uuid
          nullable: true
        dealId:
          type: string
          format: uuid
          nullable: true
        done:
          type: boolean
    PdfPreview:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        pagesPath:
          type: string
          description: Append /<page number>/image or /<page number>/text.
        pageSizes:
          type: array
          items:
            $ref: '#/components/schemas/PageSize'
      required:
      - pageSizes
      - pagesPath
    PlaceOrderRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        clientKey:
          type: string
          format: uuid
        listingId:
          type: string
          format: uuid
        quantity:
          type: integer
          maximum: 999
          minimum: 1
        expectedPriceMinor:
          type: integer
          maximum: 1000000000000
          minimum: 0
          format: int64
          description: The unit price that the buyer saw.
        expectedCurrency:
          type: string
          minLength: 1
        note:
          type: string
          default: ''
          maxLength: 1000
      required:
      - clientKey
      - expectedCurrency
      - expectedPriceMinor
      - listingId
      - quantity
    PushTokenRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 1024
          pattern: ^[!-~]+$
      required:
      - token
    QuickReply:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        text:
          type: string
          maxLength: 4000
        id:
          type: string
          format: uuid
        clientKey:
          type: string
          format: uuid
      required:
      - clientKey
      - id
      - text
    QuickReplyTextRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 4000
      required:
      - text
    RefreshTokenRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    RelatedRecords:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        chats:
          type: array
          items:
            $ref: '#/components/schemas/Chat'
        documents:
          type: array
          items:
            $ref: '#/components/schemas/DocumentSummary'
      required:
      - chats
      - documents
    RemoveIdentifierRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        authorization:
          allOf:
          - $ref: '#/components/schemas/EmailAuthorizationRequest'
          nullable: true
    RenameGroupRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
      required:
      - title
    ReplaceFieldsRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        placements:
          type: array
          items:
            $ref: '#/components/schemas/FieldPlacementRequest'
      required:
      - placements
    RepliedMessage:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        sequence:
          type: integer
        changeSequence:
          type: integer
        sender:
          $ref: '#/components/schemas/User'
        text:
          type: string
        attachment:
          allOf:
          - $ref: '#/components/schemas/Attachment'
          nullable: true
        reference:
          allOf:
          - $ref: '#/components/schemas/MessageReference'
          nullable: true
        deleted:
          type: boolean
      required:
      - attachment
      - changeSequence
      - deleted
      - id
      - reference
      - sender
      - sequence
      - text
    Report:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        reportedUser:
          $ref: '#/components/schemas/User'
      required:
      - id
      - reportedUser
    SealedFileMatch:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        fileType:
          enum:
          - signed_copy
          - certificate
          type: string
          description: |-
            * `signed_copy` - Signed Copy
            * `certificate` - Certificate
          x-spec-enum-id: 051d2675b146a10f
        status:
          enum:
          - draft
          - pending
          - completed
          - declined
          - cancelled
          type: string
          description: |-
            * `draft` - Draft
            * `pending` - Pending
            * `completed` - Completed
            * `declined` - Declined
            * `cancelled` - Cancelled
          x-spec-enum-id: c10b39e98c69a42d
        endedAt:
          type: string
          format: date-time
      required:
      - endedAt
      - fileType
      - status
    SealedFileMatchRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        fileType:
          enum:
          - signed_copy
          - certificate
          type: string
          description: |-
            * `signed_copy` - Signed Copy
            * `certificate` - Certificate
          x-spec-enum-id: 051d2675b146a10f
        status:
          enum:
          - draft
          - pending
          - completed
          - declined
          - cancelled
          type: string
          description: |-
            * `draft` - Draft
            * `pending` - Pending
            * `completed` - Completed
            * `declined` - Declined
            * `cancelled` - Cancelled
          x-spec-enum-id: c10b39e98c69a42d
        endedAt:
          type: string
          format: date-time
      required:
      - endedAt
      - fileType
      - status
    SearchSegment:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        text:
          type: string
        isMatch:
          type: boolean
      required:
      - isMatch
      - text
    SellerChat:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        chatId:
          type: string
          format: uuid
      required:
      - chatId
    SendMessageRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        chatId:
          type: string
          format: uuid
        clientKey:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 4000
        attachmentId:
          type: string
          format: uuid
          nullable: true
        replyToId:
          type: string
          format: uuid
          nullable: true
      required:
      - chatId
      - clientKey
      - text
    SessionTokens:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        userId:
          type: string
          format: uuid
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
      - userId
    SignDocumentRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        consentVersion:
          enum:
          - '1'
          type: string
          description: '* `1` - 1'
          x-spec-enum-id: b1700d94e98c949f
        printedName:
          type: string
          maxLength: 60
        strokes:
          type: array
          items:
            type: array
            items:
              type: array
              items:
                type: integer
          nullable: true
      required:
      - code
      - consentVersion
    SignInChallenge:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        challengeId:
          type: string
          format: uuid
      required:
      - challengeId
    SignInCodeRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          enum:
          - en
          - es
          type: string
          description: |-
            * `en` - English
            * `es` - Español
          x-spec-enum-id: 90b58b0cd02404cf
          default: en
        previousChallengeId:
          type: string
          format: uuid
          nullable: true
      required:
      - email
    SignInRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        challengeId:
          type: string
          format: uuid
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        device:
          $ref: '#/components/schemas/DeviceDescriptionRequest'
        language:
          enum:
          - en
          - es
          type: string
          description: |-
            * `en` - English
            * `es` - Español
          x-spec-enum-id: 90b58b0cd02404cf
        timeZone:
          type: string
          minLength: 1
          description: Replaced by UTC unless it is an IANA time zone name.
        startsNewAccount:
          type: boolean
          default: false
          description: Takes a secondary address from the account that has it.
      required:
      - challengeId
      - code
      - device
      - email
      - language
      - timeZone
    SignatureField:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        requestId:
          type: string
          format: uuid
        type:
          enum:
          - signature
          - date
          type: string
          description: |-
            * `signature` - Signature
            * `date` - Date
          x-spec-enum-id: e42cc22b42405034
        pageNumber:
          type: integer
        x:
          type: number
          format: double
        y:
          type: number
          format: double
        width:
          type: number
          format: double
        height:
          type: number
          format: double
      required:
      - height
      - id
      - pageNumber
      - requestId
      - type
      - width
      - x
      - y
    Signer:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
          description: The ID of the signature request.
        order:
          type: integer
        status:
          enum:
          - waiting
          - signed
          - declined
          type: string
          description: |-
            * `waiting` - Waiting
            * `signed` - Signed
            * `declined` - Declined
          x-spec-enum-id: d19749ffa27a6a08
        party:
          allOf:
          - $ref: '#/components/schemas/Party'
          readOnly: true
        isViewer:
          type: boolean
          readOnly: true
        isCurrent:
          type: boolean
        signedAt:
          type: string
          format: date-time
          nullable: true
        respondedAt:
          type: string
          format: date-time
          nullable: true
        declineReason:
          type: string
        signatureFields:
          type: array
          items:
            $ref: '#/components/schemas/SignatureField'
        printedName:
          type: string
        strokes:
          type: array
          items:
            type: array
            items:
              type: array
              items:
                type: integer
          nullable: true
        signedOn:
          type: string
          format: date
          nullable: true
          readOnly: true
          description: The signer's local date at signing.
      required:
      - declineReason
      - id
      - isCurrent
      - isViewer
      - order
      - party
      - printedName
      - respondedAt
      - signatureFields
      - signedAt
      - signedOn
      - status
      - strokes
    SignerEntryRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        userId:
          type: string
          format: uuid
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        order:
          type: integer
          maximum: 20
          minimum: 1
      required:
      - order
    SignerSummary:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
          description: The ID of the signature request.
        order:
          type: integer
        status:
          enum:
          - waiting
          - signed
          - declined
          type: string
          description: |-
            * `waiting` - Waiting
            * `signed` - Signed
            * `declined` - Declined
          x-spec-enum-id: d19749ffa27a6a08
        party:
          allOf:
          - $ref: '#/components/schemas/Party'
          readOnly: true
        isViewer:
          type: boolean
          readOnly: true
        isCurrent:
          type: boolean
        signedAt:
          type: string
          format: date-time
          nullable: true
        respondedAt:
          type: string
          format: date-time
          nullable: true
        declineReason:
          type: string
      required:
      - declineReason
      - id
      - isCurrent
      - isViewer
      - order
      - party
      - respondedAt
      - signedAt
      - status
    SigningTurn:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        requestId:
          type: string
          format: uuid
        email:
          type: string
        codeSentAt:
          type: string
          format: date-time
          nullable: true
        codeAttempts:
          type: integer
        lockedUntil:
          type: string
          format: date-time
          nullable: true
        needsPrintedName:
          type: boolean
      required:
      - codeAttempts
      - codeSentAt
      - email
      - lockedUntil
      - needsPrintedName
      - requestId
    SkippedRow:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        rowNumber:
          type: integer
        name:
          type: string
        reason:
          enum:
          - duplicate
          - missing_name
          - invalid_email
          - invalid_phone
          - too_long
          - too_many_cells
          type: string
          description: |-
            * `duplicate` - Duplicate
            * `missing_name` - Missing Name
            * `invalid_email` - Invalid Email
            * `invalid_phone` - Invalid Phone
            * `too_long` - Too Long
            * `too_many_cells` - Too Many Cells
          x-spec-enum-id: ce7cde20b1aa7a6b
        value:
          type: string
      required:
      - name
      - reason
      - rowNumber
      - value
    StageSummary:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        stage:
          enum:
          - new
          - qualified
          - proposal
          - won
          - lost
          type: string
          description: |-
            * `new` - New
            * `qualified` - Qualified
            * `proposal` - Proposal
            * `won` - Won
            * `lost` - Lost
          x-spec-enum-id: 8bbadea8f963ace2
        dealCount:
          type: integer
        totals:
          type: array
          items:
            $ref: '#/components/schemas/CurrencyTotal'
      required:
      - dealCount
      - stage
      - totals
    Storefront:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        seller:
          $ref: '#/components/schemas/User'
        listingCount:
          type: integer
      required:
      - listingCount
      - seller
    Task:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        dueAt:
          type: string
          format: date-time
        client:
          allOf:
          - $ref: '#/components/schemas/TaskClient'
          nullable: true
        deal:
          allOf:
          - $ref: '#/components/schemas/TaskDeal'
          nullable: true
        done:
          type: boolean
      required:
      - client
      - deal
      - done
      - dueAt
      - id
      - title
    TaskClient:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    TaskDeal:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
      required:
      - id
      - title
    UnreadCount:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        unreadCount:
          type: integer
      required:
      - unreadCount
    UpdateIdentifierRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        isDiscoverable:
          type: boolean
      required:
      - isDiscoverable
    User:
      type: object
      description: What any member may see of another.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        company:
          type: string
        avatarUrl:
          type: string
          nullable: true
          readOnly: true
        isDeleted:
          type: boolean
      required:
      - avatarUrl
      - company
      - displayName
      - id
      - isDeleted
    VerifyIdentifierRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `validated_data`
        stays snake_case.
      properties:
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
    ServerEvent:
      oneOf:
      - type: object
        required:
        - type
        - payload
        properties:
          type:
            type: string
            enum:
            - account.deleted
          payload:
            $ref: '#/components/schemas/DeletedAccount'
      - type: object
        required:
        - type
        - payload
        properties:
          type:
            type: string
            enum:
            - block.updated
          payload:
            $ref: '#/components/schemas/BlockStatus'
      - type: object
        required:
        - type
        - payload
        properties:
          type:
            type: string
            enum:
            - chat.removed
          payload:
            $ref: '#/components/schemas/ChatChange'
      - type: object
        required:
        - type
        - payload
        properties:
          type:
            type: string
            enum:
            - chat.reset
          payload:
            $ref: '#/components/schemas/ChatChange'
      - type: object
        required:
        - type
        - payload
        properties:
          type:
            type: string
            enum:
            - chat.updated
          payload:
            $ref: '#/components/schemas/ChatChange'
      - type: object
        required:
        - type
        - payload
        properties:
          type:
            type: string
            enum:
            - document.updated
          payload:
            $ref: '#/components/schemas/DocumentChange'
      - type: object
        required:
        - type
        - payload
        properties:
          type:
            type: string
            enum:
            - export.updated
          payload:
            $ref: '#/components/schemas/DataExport'
      - type: object
        required:
        - type
        - payload
        properties:
          type:
            type: string
            enum:
            - frame.rejected
          payload:
            $ref: '#/components/schemas/FrameRejection'
      - type: object
        required:
        - type
        - payload
        properties:
          type:
            type: string
            enum:
            - message.accepted
          payload:
            $ref: '#/components/schemas/Message'
      - type: object
        required:
        - type
        - payload
        properties:
          type:
            type: string
            enum:
            - message.deleted
          payload:
            $ref: '#/components/schemas/Message'
      - type: object
        required:
        - type
        - payload
        properties:
          type:
            type: string
            enum:
            - message.edited
          payload:
            $ref: '#/components/schemas/Message'
      - type: object
        required:
        - type
        - payload
        properties:
          type:
            type: string
            enum:
            - message.new
          payload:
            $ref: '#/components/schemas/Message'
      - type: object
        required:
        - type
        - payload
        properties:
          type:
            type: string
            enum:
            - order.updated
          payload:
            $ref: '#/components/schemas/OrderChange'
      - type: object
        required:
        - type
        - payload
        properties:
          type:
            type: string
            enum:
            - pong
          payload:
            type: object
            additionalProperties: false
    ClientEvent:
      oneOf:
      - type: object
        required:
        - type
        - payload
        properties:
          type:
            type: string
            enum:
            - message.acknowledge
          payload:
            $ref: '#/components/schemas/AcknowledgementRequest'
      - type: object
        required:
        - type
        - payload
        properties:
          type:
            type: string
            enum:
            - message.send
          payload:
            $ref: '#/components/schemas/SendMessageRequest'
      - type: object
        required:
        - type
        - payload
        properties:
          type:
            type: string
            enum:
            - ping
          payload:
            type: object
            additionalProperties: false
    ErrorCode:
      type: string
      enum:
      - account_suspended
      - authorization_required
      - chat_with_self
      - client_is_owner
      - code_expired
      - code_locked
      - csv_empty
      - csv_is_workbook
      - csv_malformed
      - csv_not_text
      - csv_too_large
      - csv_too_many_columns
      - csv_too_many_rows
      - deadline_passed
      - document_already_sent
      - document_changed
      - document_not_pending
      - duplicate_signer
      - edit_period_ended
      - email_unavailable
      - fields_not_allowed
      - file_empty
      - file_too_large
      - group_full
      - identifier_already_added
      - image_too_large
      - invalid_input
      - invalid_transition
      - listing_photo_unavailable
      - listing_unavailable
      - method_not_allowed
      - name_not_printable
      - no_signers
      - not_an_image
      - not_authenticated
      - not_found
      - not_previewable
      - own_listing
      - pdf_processing_failed
      - permission_denied
      - price_changed
      - primary_not_removable
      - primary_of_another_account
      - query_too_long
      - query_too_short
      - rate_limited
      - reminder_too_early
      - resend_too_early
      - search_timeout
      - secondary_email
      - self_block
      - self_report
      - server_error
      - sign_in_code_voided
      - signer_out_of_turn
      - sms_not_configured
      - sms_unavailable
      - storage_unavailable
      - too_many_deal_attachments
      - too_many_emails
      - too_many_phone_numbers
      - too_many_quick_replies
      - unsignable_file
      - user_unavailable
      - wrong_code
  securitySchemes:
    bearer:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Error:
      description: A refusal or failure.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorResponse'
