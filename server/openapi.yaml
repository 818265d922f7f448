openapi: 3.0.3
info:
  title: Denlight API
  version: 2.0.0
paths:
  /auth/other-sessions:
    delete:
      operationId: deleteOtherSessions
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/session:
    post:
      operationId: createSession
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionInputRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteSession
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /blocked-users/{userId}:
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
      - blocked-users
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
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
      - blocked-users
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /channels/{channelId}/messages:
    get:
      operationId: listMessages
      parameters:
      - in: query
        name: before
        schema:
          type: integer
          minimum: 0
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: since
        schema:
          type: integer
          minimum: 0
      tags:
      - channels
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /channels/{channelId}/notification-level:
    put:
      operationId: setNotificationLevel
      parameters:
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - channels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationLevelInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /channels/{channelId}/read:
    put:
      operationId: markChannelRead
      parameters:
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - channels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChannelReadInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /claims/{claimId}:
    delete:
      operationId: releaseClaim
      parameters:
      - in: path
        name: claimId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - claims
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/rsvp:
    put:
      operationId: saveOwnRsvp
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RsvpInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HouseholdRsvp'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/rsvp-reminders:
    post:
      operationId: remindHouseholds
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReminderResult'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/rsvps/{householdId}:
    put:
      operationId: saveHouseholdRsvp
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: householdId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RsvpInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HouseholdRsvp'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: checkHealth
      tags:
      - health
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invite-preview:
    post:
      operationId: previewInvite
      tags:
      - invite-preview
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteCodeInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitePreview'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /join:
    post:
      operationId: joinPack
      tags:
      - join
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /library:
    get:
      operationId: getLibraryOverview
      description: Reads need no account. Writes keep the default permissions.
      tags:
      - library
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LibraryOverview'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /library/hidden-authors/{authorId}:
    put:
      operationId: hideAuthor
      parameters:
      - in: path
        name: authorId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - library
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: unhideAuthor
      parameters:
      - in: path
        name: authorId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - library
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /library/items:
    get:
      operationId: searchLibrary
      description: Reads need no account. Writes keep the default permissions.
      parameters:
      - in: query
        name: kinds
        schema:
          type: array
          items:
            enum:
            - ceremony
            - activity
            - runbook
            - plan
            type: string
          maxItems: 4
          minItems: 1
        required: true
      - in: query
        name: noSupplies
        schema:
          type: boolean
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 1000000
          minimum: 0
      - in: query
        name: query
        schema:
          type: string
          maxLength: 120
      - in: query
        name: sort
        schema:
          enum:
          - rating
          - newest
          type: string
          minLength: 1
        required: true
      - in: query
        name: tag
        schema:
          type: string
          minLength: 1
          maxLength: 40
      tags:
      - library
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LibraryPage'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /library/items/{itemId}:
    get:
      operationId: getLibraryItem
      description: Reads need no account. Writes keep the default permissions.
      parameters:
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - library
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SharedItem'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: shareLibraryItem
      description: Reads need no account. Writes keep the default permissions.
      parameters:
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - library
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LibraryContentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SharedItem'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: withdrawLibraryItem
      description: Reads need no account. Writes keep the default permissions.
      parameters:
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - library
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /library/items/{itemId}/rating:
    put:
      operationId: rateLibraryItem
      parameters:
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - library
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RatingInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ItemRating'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /library/items/{itemId}/report:
    put:
      operationId: reportLibraryItem
      parameters:
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - library
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ItemReportInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: getProfile
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: updateProfile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/account:
    delete:
      operationId: deleteAccount
      description: 'Needs no adult confirmation: a user who declines the age gate
        can still be deleted.'
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/adult-confirmation:
    post:
      operationId: confirmAdult
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/language:
    put:
      operationId: updateLanguage
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LanguageInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /messages:
    post:
      operationId: postMessage
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /messages/{messageId}:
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
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /messages/{messageId}/pin:
    put:
      operationId: setMessagePinned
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
              $ref: '#/components/schemas/PinInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /messages/{messageId}/poll/ballot:
    put:
      operationId: castBallot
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
              $ref: '#/components/schemas/BallotInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /messages/{messageId}/poll/ballots/{householdId}:
    put:
      operationId: castHouseholdBallot
      parameters:
      - in: path
        name: householdId
        schema:
          type: string
          format: uuid
        required: true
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
              $ref: '#/components/schemas/BallotInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /messages/{messageId}/poll/closing:
    put:
      operationId: setPollClosed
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
              $ref: '#/components/schemas/PollClosingInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /messages/{messageId}/report:
    put:
      operationId: reportMessage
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
              $ref: '#/components/schemas/MessageReportInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications:
    get:
      operationId: listNotifications
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Notification'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationIdsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs:
    get:
      operationId: listMemberships
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Membership'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createPack
      tags:
      - packs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PackRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}:
    delete:
      operationId: deletePack
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/calendar-link:
    put:
      operationId: ensureCalendarLink
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarLink'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/calendar-link/replace:
    post:
      operationId: replaceCalendarLink
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarLink'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/changes:
    get:
      operationId: pullChanges
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: revisionToken
        schema:
          type: string
          format: uuid
      - in: query
        name: since
        schema:
          type: integer
          maximum: 9007199254740992
          minimum: 0
          format: int64
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangePage'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: pushChanges
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BatchRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BatchResult'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/chat:
    get:
      operationId: getChatOverview
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatOverview'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/checklist-columns/{columnId}/reminders:
    post:
      operationId: remindUncheckedHouseholds
      parameters:
      - in: path
        name: columnId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReminderResult'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/code:
    post:
      operationId: rotateInviteCode
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/contacts:
    get:
      operationId: listContacts
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Contact'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/den-admissions:
    post:
      operationId: admitHouseholds
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdmissionInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/direct-channels:
    post:
      operationId: openDirectChannel
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DirectChannelInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChannelReference'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/feed:
    get:
      operationId: getFeed
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Feed'
          description: ''
        '304':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/groups/{channelId}:
    put:
      operationId: saveGroup
      parameters:
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GroupInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChannelReference'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateGroup
      parameters:
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedGroupUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteGroup
      parameters:
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/groups/{channelId}/leave:
    post:
      operationId: leaveGroup
      parameters:
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/groups/{channelId}/members:
    get:
      operationId: listGroupMembers
      parameters:
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Contact'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/groups/{channelId}/takeover:
    post:
      operationId: takeOverGroup
      parameters:
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/household-removals:
    post:
      operationId: removeHouseholds
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HouseholdRemovalInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/households/{householdId}:
    put:
      operationId: saveUnregisteredHousehold
      parameters:
      - in: path
        name: householdId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HouseholdInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HouseholdProfile'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteUnregisteredHousehold
      parameters:
      - in: path
        name: householdId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/households/{householdId}/member:
    put:
      operationId: linkUnregisteredHousehold
      parameters:
      - in: path
        name: householdId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberIdInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/households/{householdId}/page:
    post:
      operationId: replaceHouseholdPage
      parameters:
      - in: path
        name: householdId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HouseholdProfile'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: revokeHouseholdPage
      parameters:
      - in: path
        name: householdId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HouseholdProfile'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/households/{householdId}/told-marks:
    put:
      operationId: setToldMarks
      parameters:
      - in: path
        name: householdId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ToldMarksInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/logo:
    put:
      operationId: replacePackLogo
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pack'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: removePackLogo
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pack'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/members:
    get:
      operationId: listMembers
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/members/{memberId}:
    delete:
      operationId: removeMember
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/members/{memberId}/dens:
    put:
      operationId: updateHouseholdDens
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DensInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/members/{memberId}/household:
    put:
      operationId: linkHouseholds
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RelativeInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: unlinkHousehold
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/members/{memberId}/mute:
    put:
      operationId: setMemberMuted
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberMuteInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/members/{memberId}/position:
    put:
      operationId: updateMemberPosition
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PositionInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/members/{memberId}/readmission:
    post:
      operationId: readmitMember
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/members/{memberId}/role:
    put:
      operationId: changeMemberRole
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoleInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/membership:
    delete:
      operationId: leavePack
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/membership/dens:
    put:
      operationId: updateOwnDens
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DensInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/membership/household:
    put:
      operationId: linkOwnHousehold
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FamilyCodeInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: unlinkOwnHousehold
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/membership/phone-number:
    put:
      operationId: updateOwnPhoneNumber
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhoneNumberInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/notice-board:
    get:
      operationId: getNoticeBoard
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NoticeBoard'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/notices:
    get:
      operationId: getNotices
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PackNotices'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/notices/receipts:
    post:
      operationId: recordReceipts
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptsInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/profile:
    put:
      operationId: updatePack
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PackRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pack'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{packId}/responses:
    get:
      operationId: getPackResponses
      parameters:
      - in: path
        name: packId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PackResponses'
          description: ''
        '304':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sheets/{sheetId}/claim:
    post:
      operationId: claimSpot
      parameters:
      - in: path
        name: sheetId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sheets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClaimInputRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FamilySheet'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: releaseOwnClaim
      parameters:
      - in: path
        name: sheetId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sheets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FamilySheet'
          description: ''
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sheets/{sheetId}/write-ins:
    post:
      operationId: writeInHelper
      parameters:
      - in: path
        name: sheetId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sheets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WriteInInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Rejected
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AdmissionInputRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 2000
      required:
      - ids
    AdventureProgress:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        scoutId:
          type: string
          format: uuid
        adventureId:
          type: string
          maxLength: 80
        finishedRequirements:
          type: array
          items:
            type: string
            maxLength: 80
          maxItems: 30
        creditedOn:
          type: string
          format: date
          nullable: true
        isEntered:
          type: boolean
      required:
      - adventureId
      - creditedOn
      - finishedRequirements
      - id
      - isEntered
      - scoutId
    Audience:
      type: object
      description: Each of `eventIds` is for exactly the households of `householdIds`.
      properties:
        eventIds:
          type: array
          items:
            type: string
            format: uuid
        householdIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - eventIds
      - householdIds
    AwardItem:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        meetingId:
          type: string
          format: uuid
        scoutId:
          type: string
          format: uuid
        award:
          type: string
          maxLength: 120
        given:
          type: boolean
        carriedFromDate:
          type: string
          format: date
          nullable: true
        adventureId:
          type: string
          maxLength: 80
        isConfirmed:
          type: boolean
      required:
      - adventureId
      - award
      - carriedFromDate
      - given
      - id
      - isConfirmed
      - meetingId
      - scoutId
    BallotInputRequest:
      type: object
      properties:
        optionIndexes:
          type: array
          items:
            type: integer
            minimum: 0
          maxItems: 10
      required:
      - optionIndexes
    BaseEventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        isAllDay:
          type: boolean
      required:
      - end
      - id
      - isAllDay
      - start
    BatchRequest:
      type: object
      properties:
        batchId:
          type: string
          format: uuid
        changes:
          type: array
          items:
            $ref: '#/components/schemas/ChangeRequest'
          maxItems: 500
        hasMore:
          type: boolean
          description: True if another batch follows at once.
        since:
          type: integer
          maximum: 9007199254740992
          minimum: 0
          format: int64
          description: The revision of the last pull.
        revisionToken:
          type: string
          format: uuid
      required:
      - batchId
      - changes
    BatchResult:
      type: object
      properties:
        rejections:
          type: array
          items:
            $ref: '#/components/schemas/Rejection'
      required:
      - rejections
    Block:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        meetingId:
          type: string
          format: uuid
        order:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        type:
          $ref: '#/components/schemas/BlockType'
        title:
          type: string
          maxLength: 120
        minutes:
          type: integer
          maximum: 180
          minimum: 1
        presenter:
          type: string
          maxLength: 60
        notes:
          type: string
          maxLength: 10000
        libraryItemId:
          type: string
          format: uuid
          nullable: true
        requirements:
          type: array
          items:
            type: string
            maxLength: 80
          maxItems: 30
        supplies:
          type: array
          items:
            $ref: '#/components/schemas/Supply'
          maxItems: 30
        preparation:
          type: array
          items:
            $ref: '#/components/schemas/PreparationStep'
          maxItems: 10
      required:
      - id
      - libraryItemId
      - meetingId
      - minutes
      - notes
      - order
      - preparation
      - presenter
      - requirements
      - supplies
      - title
      - type
    BlockType:
      enum:
      - gathering
      - opening
      - ceremony
      - activity
      - announcements
      - closing
      - other
      type: string
    CalendarLink:
      type: object
      properties:
        packUrl:
          type: string
          readOnly: true
        densUrl:
          type: string
          readOnly: true
      required:
      - densUrl
      - packUrl
    CalendarSource:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        url:
          type: string
          maxLength: 2000
        denIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
        excludedEventIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20000
        lastImportedAt:
          type: string
          format: date-time
      required:
      - denIds
      - excludedEventIds
      - id
      - lastImportedAt
      - name
      - url
    Campout:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        eventId:
          type: string
          format: uuid
        destination:
          type: string
          maxLength: 500
        depart:
          type: string
          format: date-time
          nullable: true
        return:
          type: string
          format: date-time
          nullable: true
        baseDestination:
          type: string
          maxLength: 500
        baseDepart:
          type: string
          format: date-time
          nullable: true
        baseReturn:
          type: string
          format: date-time
          nullable: true
        drivers:
          type: array
          items:
            type: string
            maxLength: 60
          maxItems: 100
        emergencyContactRole:
          type: string
          maxLength: 120
        readinessChecks:
          type: array
          items:
            type: string
            maxLength: 40
          maxItems: 100
      required:
      - baseDepart
      - baseDestination
      - baseReturn
      - depart
      - destination
      - drivers
      - emergencyContactRole
      - eventId
      - id
      - readinessChecks
      - return
    ChangePage:
      type: object
      properties:
        revision:
          type: integer
        revisionToken:
          type: string
          format: uuid
        isRestored:
          type: boolean
          description: True if a database restore lost revision `since`. The page
            then starts at 0.
        hasMore:
          type: boolean
        serverTime:
          type: string
          format: date-time
          description: Phones measure the offset of their clocks by it.
        records:
          $ref: '#/components/schemas/RecordLists'
        tombstones:
          type: array
          items:
            $ref: '#/components/schemas/RecordKey'
      required:
      - hasMore
      - isRestored
      - records
      - revision
      - revisionToken
      - serverTime
      - tombstones
    ChangeRequest:
      type: object
      properties:
        recordType:
          $ref: '#/components/schemas/RecordType'
        recordId:
          type: string
          format: uuid
        operation:
          $ref: '#/components/schemas/OperationEnum'
        values:
          type: object
          additionalProperties: {}
        baseValues:
          type: object
          additionalProperties: {}
          description: What the form showed before an update. A field with no base
            value overwrites.
        baseRevision:
          type: integer
          maximum: 9007199254740992
          minimum: 0
          format: int64
          description: The last revision seen before a create or delete. Omit it to
            skip the check.
        baseEvent:
          allOf:
          - $ref: '#/components/schemas/BaseEventRequest'
          description: The event that startOffsetMinutes counts from, as the form
            showed it.
      required:
      - operation
      - recordId
      - recordType
    Channel:
      type: object
      properties:
        id:
          type: string
          format: uuid
        packId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ChannelKind'
        name:
          type: string
        denId:
          type: string
          format: uuid
          nullable: true
        revision:
          type: integer
        readSequence:
          type: integer
        notificationLevel:
          $ref: '#/components/schemas/NotificationLevel'
        peer:
          allOf:
          - $ref: '#/components/schemas/ChatUser'
          nullable: true
        postingRestriction:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PostingRestrictionEnum'
          - $ref: '#/components/schemas/NullEnum'
      required:
      - denId
      - id
      - kind
      - name
      - notificationLevel
      - packId
      - peer
      - postingRestriction
      - readSequence
      - revision
    ChannelKind:
      enum:
      - announcements
      - den
      - group
      - direct
      type: string
    ChannelReadInputRequest:
      type: object
      properties:
        sequence:
          type: integer
          minimum: 0
      required:
      - sequence
    ChannelReference:
      type: object
      properties:
        channelId:
          type: string
          format: uuid
        packId:
          type: string
          format: uuid
      required:
      - channelId
      - packId
    ChatOverview:
      type: object
      description: '`pendingAdmissions` and `leaderlessGroups` are empty for parents.'
      properties:
        channels:
          type: array
          items:
            $ref: '#/components/schemas/Channel'
        blockedUsers:
          type: array
          items:
            $ref: '#/components/schemas/ChatUser'
        senders:
          type: array
          items:
            $ref: '#/components/schemas/SenderProfile'
        pendingAdmissions:
          type: array
          items:
            $ref: '#/components/schemas/PendingAdmission'
        leaderlessGroups:
          type: array
          items:
            $ref: '#/components/schemas/LeaderlessGroup'
      required:
      - blockedUsers
      - channels
      - leaderlessGroups
      - pendingAdmissions
      - senders
    ChatUser:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
      required:
      - displayName
      - id
    Checklist:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        eventId:
          type: string
          format: uuid
          nullable: true
        title:
          type: string
          maxLength: 60
      required:
      - eventId
      - id
      - title
    ChecklistColumn:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        checklistId:
          type: string
          format: uuid
        order:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        name:
          type: string
          maxLength: 16
        isForFamilies:
          type: boolean
        familyLabel:
          type: string
          maxLength: 60
        checkedHouseholdIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 3000
      required:
      - checkedHouseholdIds
      - checklistId
      - familyLabel
      - id
      - isForFamilies
      - name
      - order
    ClaimInputRequest:
      type: object
      properties:
        contribution:
          type: string
          maxLength: 60
    Contact:
      type: object
      description: A member of the pack. `id` is the user id.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        title:
          type: string
        ledDenIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        denIds:
          type: array
          items:
            type: string
            format: uuid
          description: The dens of the member's household. Empty unless the caller
            leads the pack.
          readOnly: true
      required:
      - denIds
      - displayName
      - id
      - ledDenIds
      - role
      - title
    Den:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kindergartenYear:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        label:
          type: string
          maxLength: 40
        crossedOverOn:
          type: string
          format: date
          nullable: true
        mergedIntoId:
          type: string
          format: uuid
          nullable: true
      required:
      - crossedOverOn
      - id
      - kindergartenYear
      - label
      - mergedIntoId
    DenAdventure:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        denId:
          type: string
          format: uuid
        adventureId:
          type: string
          maxLength: 80
        isFinished:
          type: boolean
      required:
      - adventureId
      - denId
      - id
      - isFinished
    DensInputRequest:
      type: object
      properties:
        dens:
          type: array
          items:
            $ref: '#/components/schemas/HouseholdDenRequest'
          maxItems: 50
      required:
      - dens
    DirectChannelInputRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties: {}
      required:
      - code
      - message
    Event:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          $ref: '#/components/schemas/EventType'
        title:
          type: string
          maxLength: 120
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        isAllDay:
          type: boolean
        location:
          type: string
          maxLength: 500
        denIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
        familyDetails:
          type: string
          maxLength: 10000
        replyByDays:
          type: integer
          maximum: 365
          minimum: 0
          nullable: true
        question:
          type: string
          maxLength: 120
        packingList:
          type: array
          items:
            type: string
            maxLength: 120
          maxItems: 100
        notes:
          type: string
          maxLength: 10000
        seriesId:
          type: string
          format: uuid
          nullable: true
        seriesFrequency:
          $ref: '#/components/schemas/SeriesFrequency'
        canceledAt:
          type: string
          format: date-time
          nullable: true
        isCanceledByImport:
          type: boolean
        cancelReason:
          type: string
          maxLength: 500
        sourceId:
          type: string
          format: uuid
          nullable: true
        sourceUid:
          type: string
          maxLength: 1000
        recurrenceId:
          type: string
          maxLength: 40
        lastImportedValues:
          allOf:
          - $ref: '#/components/schemas/ImportedValues'
          nullable: true
      required:
      - cancelReason
      - canceledAt
      - denIds
      - end
      - familyDetails
      - id
      - isAllDay
      - isCanceledByImport
      - lastImportedValues
      - location
      - notes
      - packingList
      - question
      - recurrenceId
      - replyByDays
      - seriesFrequency
      - seriesId
      - sourceId
      - sourceUid
      - start
      - title
      - type
    EventNotice:
      type: object
      description: The latest change of an event. A newer change has another id.
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/NoticeKind'
        createdAt:
          type: string
          format: date-time
        event:
          $ref: '#/components/schemas/NoticeValues'
        seenHouseholdIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - createdAt
      - event
      - eventId
      - id
      - kind
      - seenHouseholdIds
    EventType:
      enum:
      - den_meeting
      - pack_night
      - campout
      - derby
      - other
      type: string
    FamilyChecklist:
      type: object
      description: The caller's own row of a checklist, in the columns that are for
        families.
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
          nullable: true
        title:
          type: string
          description: Empty for an event's checklist.
        items:
          type: array
          items:
            $ref: '#/components/schemas/FamilyChecklistItem'
      required:
      - eventId
      - id
      - items
      - title
    FamilyChecklistItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        isChecked:
          type: boolean
      required:
      - id
      - isChecked
      - name
    FamilyCodeInputRequest:
      type: object
      properties:
        familyCode:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - familyCode
    FamilyDen:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kindergartenYear:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        label:
          type: string
          maxLength: 40
        crossedOverOn:
          type: string
          format: date
          nullable: true
        mergedIntoId:
          type: string
          format: uuid
          nullable: true
      required:
      - crossedOverOn
      - id
      - kindergartenYear
      - label
      - mergedIntoId
    FamilyEvent:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          $ref: '#/components/schemas/EventType'
        title:
          type: string
          maxLength: 120
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        isAllDay:
          type: boolean
        location:
          type: string
          maxLength: 500
        denIds:
          type: array
          items:
            type: string
            format: uuid
            title: Den ids
        isForHousehold:
          type: boolean
        familyDetails:
          type: string
          maxLength: 10000
        replyByDays:
          type: integer
          maximum: 365
          minimum: 0
          nullable: true
        question:
          type: string
          maxLength: 120
        packingList:
          type: array
          items:
            type: string
        canceledAt:
          type: string
          format: date-time
          nullable: true
        cancelReason:
          type: string
          maxLength: 500
      required:
      - cancelReason
      - canceledAt
      - denIds
      - end
      - familyDetails
      - id
      - isAllDay
      - isForHousehold
      - location
      - packingList
      - question
      - replyByDays
      - start
      - title
      - type
    FamilyNotice:
      type: object
      description: The latest change of an event. A newer change has another id.
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/NoticeKind'
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - eventId
      - id
      - kind
    FamilyRsvp:
      type: object
      properties:
        answer:
          $ref: '#/components/schemas/RsvpAnswer'
        adults:
          type: integer
          maximum: 20
          minimum: 0
        scouts:
          type: integer
          maximum: 20
          minimum: 0
        siblingCount:
          type: integer
          maximum: 20
          minimum: 0
        questionAnswer:
          type: string
          maxLength: 200
        eventId:
          type: string
          format: uuid
      required:
      - adults
      - answer
      - eventId
      - questionAnswer
      - scouts
      - siblingCount
    FamilySheet:
      type: object
      description: 'What any member receives about a sheet: counts, and no names.'
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        item:
          type: string
        cap:
          type: integer
        startOffsetMinutes:
          type: integer
          nullable: true
        minutes:
          type: integer
        asksContribution:
          type: boolean
        claimCount:
          type: integer
        hasOwnClaim:
          type: boolean
        contributions:
          type: array
          items:
            type: string
        ownContribution:
          type: string
      required:
      - asksContribution
      - cap
      - claimCount
      - contributions
      - eventId
      - hasOwnClaim
      - id
      - item
      - minutes
      - ownContribution
      - startOffsetMinutes
    Feed:
      type: object
      properties:
        dens:
          type: array
          items:
            $ref: '#/components/schemas/FamilyDen'
        events:
          type: array
          items:
            $ref: '#/components/schemas/FamilyEvent'
        notices:
          type: array
          items:
            $ref: '#/components/schemas/FamilyNotice'
        meetings:
          type: array
          items:
            $ref: '#/components/schemas/PublishedMeeting'
        sheets:
          type: array
          items:
            $ref: '#/components/schemas/FamilySheet'
        checklists:
          type: array
          items:
            $ref: '#/components/schemas/FamilyChecklist'
        rsvps:
          type: array
          items:
            $ref: '#/components/schemas/FamilyRsvp'
          description: The answers of the caller's household, oldest first.
      required:
      - checklists
      - dens
      - events
      - meetings
      - notices
      - rsvps
      - sheets
    GearItem:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        campoutEventId:
          type: string
          format: uuid
        order:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        name:
          type: string
          maxLength: 120
        assignee:
          type: string
          maxLength: 60
        packed:
          type: boolean
      required:
      - assignee
      - campoutEventId
      - id
      - name
      - order
      - packed
    GroupInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        userIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
      required:
      - name
      - userIds
    HouseholdBallot:
      type: object
      properties:
        householdId:
          type: string
          format: uuid
        optionIndexes:
          type: array
          items:
            type: integer
      required:
      - householdId
      - optionIndexes
    HouseholdDen:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        denId:
          type: string
          format: uuid
        scoutCount:
          type: integer
          maximum: 9
          minimum: 1
      required:
      - denId
      - scoutCount
    HouseholdDenRequest:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        denId:
          type: string
          format: uuid
        scoutCount:
          type: integer
          maximum: 9
          minimum: 1
      required:
      - denId
      - scoutCount
    HouseholdInputRequest:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        language:
          $ref: '#/components/schemas/Language'
        phoneNumber:
          type: string
          maxLength: 25
        dens:
          type: array
          items:
            $ref: '#/components/schemas/HouseholdDenRequest'
          maxItems: 50
      required:
      - dens
      - language
      - name
      - phoneNumber
    HouseholdProfile:
      type: object
      description: For leaders and coleaders only.
      properties:
        name:
          type: string
          maxLength: 60
        language:
          $ref: '#/components/schemas/Language'
        phoneNumber:
          type: string
          maxLength: 25
        familyCode:
          type: string
        pageUrl:
          type: string
          nullable: true
          description: Null while the page is revoked.
          readOnly: true
      required:
      - familyCode
      - language
      - name
      - pageUrl
      - phoneNumber
    HouseholdRemovalInputRequest:
      type: object
      properties:
        householdIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 25
      required:
      - householdIds
    HouseholdRsvp:
      type: object
      properties:
        answer:
          $ref: '#/components/schemas/RsvpAnswer'
        adults:
          type: integer
          maximum: 20
          minimum: 0
        scouts:
          type: integer
          maximum: 20
          minimum: 0
        siblingCount:
          type: integer
          maximum: 20
          minimum: 0
        questionAnswer:
          type: string
          maxLength: 200
        eventId:
          type: string
          format: uuid
        householdId:
          type: string
          format: uuid
      required:
      - adults
      - answer
      - eventId
      - householdId
      - questionAnswer
      - scouts
      - siblingCount
    ImportedValues:
      type: object
      description: What the source said at the last import. The app compares it with
        the next import.
      properties:
        title:
          type: string
          maxLength: 120
        start:
          type: string
          maxLength: 40
        end:
          type: string
          maxLength: 40
        isAllDay:
          type: boolean
        location:
          type: string
          maxLength: 500
        notes:
          type: string
          maxLength: 10000
      required:
      - end
      - isAllDay
      - location
      - notes
      - start
      - title
    Invite:
      type: object
      properties:
        code:
          type: string
        codeVersion:
          type: integer
      required:
      - code
      - codeVersion
    InviteCodeInputRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - code
    InvitePreview:
      type: object
      properties:
        pack:
          $ref: '#/components/schemas/Pack'
        dens:
          type: array
          items:
            $ref: '#/components/schemas/FamilyDen'
        isMember:
          type: boolean
      required:
      - dens
      - isMember
      - pack
    ItemKind:
      enum:
      - ceremony
      - activity
      - runbook
      - plan
      type: string
    ItemRating:
      type: object
      properties:
        itemId:
          type: string
          format: uuid
        sum:
          type: integer
        count:
          type: integer
        ownStars:
          type: integer
          nullable: true
      required:
      - count
      - itemId
      - ownStars
      - sum
    ItemReportInputRequest:
      type: object
      properties:
        reason:
          $ref: '#/components/schemas/ItemReportReason'
      required:
      - reason
    ItemReportReason:
      enum:
      - unsafe
      - personal_information
      - offensive
      - copied
      - spam
      type: string
    JoinInputRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 40
        dens:
          type: array
          items:
            $ref: '#/components/schemas/HouseholdDenRequest'
          description: Empty for no scout in the pack. Omitted if not chosen.
          maxItems: 50
        familyCode:
          type: string
          maxLength: 40
        phoneNumber:
          type: string
          maxLength: 25
      required:
      - code
    Language:
      enum:
      - en
      - es
      type: string
    LanguageInputRequest:
      type: object
      properties:
        language:
          $ref: '#/components/schemas/Language'
      required:
      - language
    LeaderlessGroup:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    LibraryAuthor:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        displayName:
          type: string
          maxLength: 60
      required:
      - displayName
      - id
    LibraryContentRequest:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        kind:
          $ref: '#/components/schemas/ItemKind'
        title:
          type: string
          minLength: 1
          maxLength: 120
        summary:
          type: string
          maxLength: 300
        minutes:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        blockType:
          $ref: '#/components/schemas/BlockType'
        tags:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 30
        supplies:
          type: array
          items:
            type: string
            minLength: 1
        prepMinutes:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        body:
          type: string
          maxLength: 20000
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/PlanBlockRequest'
          maxItems: 100
      required:
      - blockType
      - blocks
      - body
      - kind
      - minutes
      - prepMinutes
      - summary
      - supplies
      - tags
      - title
    LibraryOverview:
      type: object
      properties:
        builtInRatings:
          type: array
          items:
            $ref: '#/components/schemas/ItemRating'
        ownItems:
          type: array
          items:
            $ref: '#/components/schemas/SharedListing'
        hiddenAuthors:
          type: array
          items:
            $ref: '#/components/schemas/LibraryAuthor'
      required:
      - builtInRatings
      - hiddenAuthors
      - ownItems
    LibraryPage:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/SharedListing'
        nextOffset:
          type: integer
          nullable: true
      required:
      - items
      - nextOffset
    Meeting:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        eventId:
          type: string
          format: uuid
          nullable: true
        title:
          type: string
          maxLength: 120
        date:
          type: string
          format: date
          nullable: true
        startTime:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          nullable: true
        startOffsetMinutes:
          type: integer
          maximum: 527040
          minimum: -527040
        notes:
          type: string
          maxLength: 10000
        publishedAt:
          type: string
          format: date-time
          nullable: true
        completedAt:
          type: string
          format: date-time
          nullable: true
        readinessChecks:
          type: array
          items:
            type: string
            maxLength: 40
          maxItems: 4000
        isWrappedUp:
          type: boolean
        expectedScoutIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        absentScoutIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        finishedRequirements:
          type: array
          items:
            type: string
            maxLength: 80
          maxItems: 1000
      required:
      - absentScoutIds
      - completedAt
      - date
      - eventId
      - expectedScoutIds
      - finishedRequirements
      - id
      - isWrappedUp
      - notes
      - publishedAt
      - readinessChecks
      - startOffsetMinutes
      - startTime
      - title
    MeetingRun:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        meetingId:
          type: string
          format: uuid
        runnerUserId:
          type: string
          format: uuid
          nullable: true
        runnerDeviceId:
          type: string
          format: uuid
          nullable: true
        clockOffsetMs:
          type: integer
          maximum: 3162240000000
          minimum: -3162240000000
          format: int64
        plannedStartAt:
          type: string
          format: date-time
        startedAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
          nullable: true
        isPaused:
          type: boolean
        currentBlockId:
          type: string
          format: uuid
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/RunBlock'
          maxItems: 100
      required:
      - blocks
      - clockOffsetMs
      - currentBlockId
      - endedAt
      - id
      - isPaused
      - meetingId
      - plannedStartAt
      - runnerDeviceId
      - runnerUserId
      - startedAt
      - updatedAt
    Member:
      type: object
      description: An entry of the member list, which only leaders and coleaders receive.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        householdId:
          type: string
          format: uuid
        role:
          $ref: '#/components/schemas/Role'
        title:
          type: string
          maxLength: 40
        dens:
          type: array
          items:
            $ref: '#/components/schemas/HouseholdDen'
          nullable: true
        ledDenIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        phoneNumber:
          type: string
          maxLength: 25
        joinedAt:
          type: string
          format: date-time
          readOnly: true
        rejoinedAt:
          type: string
          format: date-time
          nullable: true
        mutedAt:
          type: string
          format: date-time
          nullable: true
        removedAt:
          type: string
          format: date-time
          nullable: true
        hasLeft:
          type: boolean
        isBanned:
          type: boolean
      required:
      - dens
      - displayName
      - hasLeft
      - householdId
      - id
      - isBanned
      - joinedAt
      - ledDenIds
      - mutedAt
      - phoneNumber
      - rejoinedAt
      - removedAt
      - role
      - title
      - userId
    MemberIdInputRequest:
      type: object
      properties:
        memberId:
          type: string
          format: uuid
      required:
      - memberId
    MemberMuteInputRequest:
      type: object
      properties:
        isMuted:
          type: boolean
      required:
      - isMuted
    Membership:
      type: object
      description: The caller's own membership. `invite` is null for parents.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        pack:
          $ref: '#/components/schemas/Pack'
        role:
          $ref: '#/components/schemas/Role'
        title:
          type: string
          maxLength: 40
        phoneNumber:
          type: string
          maxLength: 25
        dens:
          type: array
          items:
            $ref: '#/components/schemas/HouseholdDen'
          nullable: true
        ledDenIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        invite:
          allOf:
          - $ref: '#/components/schemas/Invite'
          nullable: true
          readOnly: true
        familyCode:
          type: string
        relativeNames:
          type: array
          items:
            type: string
          description: The display names of the household's other adults.
          readOnly: true
      required:
      - dens
      - familyCode
      - id
      - invite
      - ledDenIds
      - pack
      - phoneNumber
      - relativeNames
      - role
      - title
    Message:
      type: object
      description: A deleted message has a null `sender` and an empty `body`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        channelId:
          type: string
          format: uuid
        sender:
          allOf:
          - $ref: '#/components/schemas/ChatUser'
          nullable: true
        senderRole:
          $ref: '#/components/schemas/Role'
        body:
          type: string
          maxLength: 2000
        eventId:
          type: string
          format: uuid
          nullable: true
        sequence:
          type: integer
          maximum: 2147483647
          minimum: 0
        revision:
          type: integer
          maximum: 2147483647
          minimum: 0
        sentAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - body
      - channelId
      - eventId
      - id
      - revision
      - sender
      - senderRole
      - sentAt
      - sequence
    MessageInputRequest:
      type: object
      description: Only an announcement takes `eventId`, `poll` and `isPinned`.
      properties:
        id:
          type: string
          format: uuid
        channelId:
          type: string
          format: uuid
        body:
          type: string
          minLength: 1
          maxLength: 2000
        eventId:
          type: string
          format: uuid
        poll:
          $ref: '#/components/schemas/PollInputRequest'
        isPinned:
          type: boolean
      required:
      - body
      - channelId
      - id
    MessagePage:
      type: object
      description: With `isDelta`, `messages` holds every change after the requested
        revision.
      properties:
        messages:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        revision:
          type: integer
        isDelta:
          type: boolean
      required:
      - isDelta
      - messages
      - revision
    MessageReportInputReasonEnum:
      enum:
      - child_safety
      - harassment
      - offensive
      - spam
      type: string
    MessageReportInputRequest:
      type: object
      properties:
        reason:
          $ref: '#/components/schemas/MessageReportInputReasonEnum'
      required:
      - reason
    NamedClaim:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sheetId:
          type: string
          format: uuid
        displayName:
          type: string
        contribution:
          type: string
        isWriteIn:
          type: boolean
        householdId:
          type: string
          format: uuid
          nullable: true
          description: Set for a family without the app.
      required:
      - contribution
      - displayName
      - householdId
      - id
      - isWriteIn
      - sheetId
    NoMeetingDate:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        label:
          type: string
          maxLength: 120
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
      required:
      - endDate
      - id
      - label
      - startDate
    NoticeBoard:
      type: object
      properties:
        pinnedMessages:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        polls:
          type: array
          items:
            $ref: '#/components/schemas/Poll'
      required:
      - pinnedMessages
      - polls
    NoticeKind:
      enum:
      - canceled
      - restored
      - new_time
      - new_end_time
      - new_location
      - new_time_and_location
      type: string
    NoticeValues:
      type: object
      description: The stored event's values. A phone whose event differs holds another
        change.
      properties:
        start:
          type: string
          format: date-time
        location:
          type: string
          maxLength: 500
        canceledAt:
          type: string
          format: date-time
          nullable: true
      required:
      - canceledAt
      - location
      - start
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        packId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/NotificationKind'
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        targetId:
          type: string
          format: uuid
          nullable: true
          description: The meeting, channel or event to open. Null if several events
            changed.
        createdAt:
          type: string
          format: date-time
        isRead:
          type: boolean
      required:
      - body
      - createdAt
      - id
      - isRead
      - kind
      - packId
      - targetId
      - title
    NotificationIdsRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      required:
      - ids
    NotificationKind:
      enum:
      - meeting_published
      - announcement
      - direct_message
      - group_message
      - event_canceled
      - event_changed
      - rsvp_request
      - checklist_reminder
      - spot_released
      type: string
    NotificationLevel:
      enum:
      - all
      - leaders
      - none
      type: string
    NotificationLevelInputRequest:
      type: object
      properties:
        level:
          $ref: '#/components/schemas/NotificationLevel'
      required:
      - level
    NullEnum:
      enum:
      - null
    OperationEnum:
      enum:
      - create
      - update
      - delete
      type: string
    OwnItem:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        itemId:
          type: string
          format: uuid
        meetingId:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
        kind:
          $ref: '#/components/schemas/ItemKind'
        title:
          type: string
          maxLength: 120
        summary:
          type: string
          maxLength: 300
        minutes:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        blockType:
          $ref: '#/components/schemas/BlockType'
        tags:
          type: array
          items:
            type: string
            maxLength: 40
          maxItems: 30
        supplies:
          type: array
          items:
            type: string
        prepMinutes:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        body:
          type: string
          maxLength: 20000
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/PlanBlock'
          maxItems: 100
      required:
      - blockType
      - blocks
      - body
      - createdAt
      - id
      - itemId
      - kind
      - meetingId
      - minutes
      - prepMinutes
      - summary
      - supplies
      - tags
      - title
    Pack:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 60
        number:
          type: string
          maxLength: 10
        timeZone:
          type: string
          maxLength: 64
        yearStartMonth:
          allOf:
          - $ref: '#/components/schemas/YearStartMonth'
          minimum: 0
          maximum: 32767
        logoPath:
          type: string
          nullable: true
          readOnly: true
      required:
      - id
      - logoPath
      - name
      - number
      - timeZone
      - yearStartMonth
    PackChanged:
      type: object
      properties:
        packId:
          type: string
          format: uuid
        topics:
          type: array
          items:
            $ref: '#/components/schemas/TopicsEnum'
      required:
      - packId
      - topics
    PackNotices:
      type: object
      description: For leaders and coleaders only.
      properties:
        eventNotices:
          type: array
          items:
            $ref: '#/components/schemas/EventNotice'
        seenAnnouncements:
          type: array
          items:
            $ref: '#/components/schemas/SeenAnnouncements'
        marks:
          type: array
          items:
            $ref: '#/components/schemas/ToldMark'
      required:
      - eventNotices
      - marks
      - seenAnnouncements
    PackRequest:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        name:
          type: string
          maxLength: 60
        number:
          type: string
          minLength: 1
          maxLength: 10
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        yearStartMonth:
          allOf:
          - $ref: '#/components/schemas/YearStartMonth'
          minimum: 0
          maximum: 32767
      required:
      - number
      - timeZone
    PackResponses:
      type: object
      description: For leaders only, because it names who answered and who signed
        up.
      properties:
        historyStart:
          type: string
          format: date-time
          description: Events that ended earlier are not covered.
        ownHouseholdId:
          type: string
          format: uuid
        households:
          type: array
          items:
            $ref: '#/components/schemas/RespondingHousehold'
        audiences:
          type: array
          items:
            $ref: '#/components/schemas/Audience'
        rsvps:
          type: array
          items:
            $ref: '#/components/schemas/HouseholdRsvp'
          description: Oldest answer first.
        claims:
          type: array
          items:
            $ref: '#/components/schemas/NamedClaim'
      required:
      - audiences
      - claims
      - historyStart
      - households
      - ownHouseholdId
      - rsvps
    PatchedGroupUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        addedUserIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
        removedUserIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
    PendingAdmission:
      type: object
      properties:
        id:
          type: string
          format: uuid
        denId:
          type: string
          format: uuid
        householdId:
          type: string
          format: uuid
        memberNames:
          type: array
          items:
            type: string
      required:
      - denId
      - householdId
      - id
      - memberNames
    PhoneNumberInputRequest:
      type: object
      properties:
        phoneNumber:
          type: string
          maxLength: 25
      required:
      - phoneNumber
    PinInputRequest:
      type: object
      properties:
        isPinned:
          type: boolean
      required:
      - isPinned
    PlanBlock:
      type: object
      description: The fields of a block that are independent of a particular meeting.
      properties:
        type:
          $ref: '#/components/schemas/BlockType'
        title:
          type: string
          maxLength: 120
        minutes:
          type: integer
          maximum: 180
          minimum: 1
        notes:
          type: string
          maxLength: 10000
        libraryItemId:
          type: string
          format: uuid
          nullable: true
        requirements:
          type: array
          items:
            type: string
            maxLength: 80
          maxItems: 30
        supplies:
          type: array
          items:
            $ref: '#/components/schemas/Supply'
          maxItems: 30
        preparation:
          type: array
          items:
            $ref: '#/components/schemas/PreparationStep'
          maxItems: 10
      required:
      - libraryItemId
      - minutes
      - notes
      - preparation
      - requirements
      - supplies
      - title
      - type
    PlanBlockRequest:
      type: object
      description: The fields of a block that are independent of a particular meeting.
      properties:
        type:
          $ref: '#/components/schemas/BlockType'
        title:
          type: string
          minLength: 1
          maxLength: 120
        minutes:
          type: integer
          maximum: 180
          minimum: 1
        notes:
          type: string
          maxLength: 10000
        libraryItemId:
          type: string
          format: uuid
          nullable: true
        requirements:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 80
          maxItems: 30
        supplies:
          type: array
          items:
            $ref: '#/components/schemas/SupplyRequest'
          maxItems: 30
        preparation:
          type: array
          items:
            $ref: '#/components/schemas/PreparationStepRequest'
          maxItems: 10
      required:
      - libraryItemId
      - minutes
      - notes
      - preparation
      - requirements
      - supplies
      - title
      - type
    Poll:
      type: object
      description: |-
        `voteCounts` has one entry per option, and `ballotCount` counts households.
        `unregisteredBallots` is empty for parents.
      properties:
        messageId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/PollKind'
        options:
          type: array
          items:
            type: string
        eventTitle:
          type: string
        closesOn:
          type: string
          format: date
        isClosedEarly:
          type: boolean
        voteCounts:
          type: array
          items:
            type: integer
        ballotCount:
          type: integer
        ownOptionIndexes:
          type: array
          items:
            type: integer
        unregisteredBallots:
          type: array
          items:
            $ref: '#/components/schemas/HouseholdBallot'
      required:
      - ballotCount
      - closesOn
      - eventTitle
      - isClosedEarly
      - kind
      - messageId
      - options
      - ownOptionIndexes
      - unregisteredBallots
      - voteCounts
    PollClosingInputRequest:
      type: object
      properties:
        isClosedEarly:
          type: boolean
      required:
      - isClosedEarly
    PollInputRequest:
      type: object
      description: A date poll has ISO dates as `options`, and requires `eventTitle`.
      properties:
        kind:
          $ref: '#/components/schemas/PollKind'
        options:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 80
          maxItems: 10
          minItems: 2
        eventTitle:
          type: string
          maxLength: 120
        closesOn:
          type: string
          format: date
      required:
      - closesOn
      - kind
      - options
    PollKind:
      enum:
      - text
      - date
      type: string
    PositionInputRequest:
      type: object
      properties:
        title:
          type: string
          maxLength: 40
        ledDenIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
      required:
      - ledDenIds
      - title
    PostingRestrictionEnum:
      enum:
      - member_muted
      - leader_required
      - recipient_left
      - recipient_blocked
      - channel_read_only
      - group_leaderless
      - den_ended
      - den_merged
      type: string
    PreparationStep:
      type: object
      description: If `isForFamilies`, `text` is a message that the leader can send
        unchanged.
      properties:
        text:
          type: string
          maxLength: 500
        daysAhead:
          type: integer
          maximum: 90
          minimum: 0
        isForFamilies:
          type: boolean
      required:
      - daysAhead
      - isForFamilies
      - text
    PreparationStepRequest:
      type: object
      description: If `isForFamilies`, `text` is a message that the leader can send
        unchanged.
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 500
        daysAhead:
          type: integer
          maximum: 90
          minimum: 0
        isForFamilies:
          type: boolean
      required:
      - daysAhead
      - isForFamilies
      - text
    Provider:
      enum:
      - google
      - apple
      type: string
    PublishedBlock:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        type:
          $ref: '#/components/schemas/BlockType'
        title:
          type: string
          maxLength: 120
        minutes:
          type: integer
          maximum: 180
          minimum: 1
      required:
      - minutes
      - title
      - type
    PublishedMeeting:
      type: object
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        title:
          type: string
        date:
          type: string
          format: date
        startTime:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/PublishedBlock'
      required:
      - blocks
      - date
      - eventId
      - id
      - startTime
      - title
    RatingInputRequest:
      type: object
      properties:
        stars:
          type: integer
          maximum: 5
          minimum: 1
      required:
      - stars
    ReceiptsInputRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          description: The notices, announcements and notifications that were on the
            caller's screen.
          maxItems: 200
      required:
      - ids
    RecordKey:
      type: object
      properties:
        recordType:
          $ref: '#/components/schemas/RecordType'
        recordId:
          type: string
          format: uuid
      required:
      - recordId
      - recordType
    RecordLists:
      type: object
      properties:
        den:
          type: array
          items:
            $ref: '#/components/schemas/Den'
        calendarSource:
          type: array
          items:
            $ref: '#/components/schemas/CalendarSource'
        event:
          type: array
          items:
            $ref: '#/components/schemas/Event'
        noMeetingDate:
          type: array
          items:
            $ref: '#/components/schemas/NoMeetingDate'
        signupSheet:
          type: array
          items:
            $ref: '#/components/schemas/SignupSheet'
        checklist:
          type: array
          items:
            $ref: '#/components/schemas/Checklist'
        checklistColumn:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistColumn'
        campout:
          type: array
          items:
            $ref: '#/components/schemas/Campout'
        gearItem:
          type: array
          items:
            $ref: '#/components/schemas/GearItem'
        scout:
          type: array
          items:
            $ref: '#/components/schemas/Scout'
        adventureProgress:
          type: array
          items:
            $ref: '#/components/schemas/AdventureProgress'
        denAdventure:
          type: array
          items:
            $ref: '#/components/schemas/DenAdventure'
        meeting:
          type: array
          items:
            $ref: '#/components/schemas/Meeting'
        block:
          type: array
          items:
            $ref: '#/components/schemas/Block'
        meetingRun:
          type: array
          items:
            $ref: '#/components/schemas/MeetingRun'
        awardItem:
          type: array
          items:
            $ref: '#/components/schemas/AwardItem'
        template:
          type: array
          items:
            $ref: '#/components/schemas/Template'
        libraryItem:
          type: array
          items:
            $ref: '#/components/schemas/OwnItem'
      required:
      - adventureProgress
      - awardItem
      - block
      - calendarSource
      - campout
      - checklist
      - checklistColumn
      - den
      - denAdventure
      - event
      - gearItem
      - libraryItem
      - meeting
      - meetingRun
      - noMeetingDate
      - scout
      - signupSheet
      - template
    RecordType:
      enum:
      - den
      - calendarSource
      - event
      - noMeetingDate
      - signupSheet
      - checklist
      - checklistColumn
      - campout
      - gearItem
      - scout
      - adventureProgress
      - denAdventure
      - meeting
      - block
      - meetingRun
      - awardItem
      - template
      - libraryItem
      type: string
    Rejection:
      type: object
      properties:
        index:
          type: integer
        reason:
          $ref: '#/components/schemas/RejectionReason'
        fieldNames:
          type: array
          items:
            type: string
          description: The invalid or conflicting fields. After a conflict, the others
            were applied.
        message:
          type: string
      required:
      - fieldNames
      - index
      - message
      - reason
    RejectionReason:
      enum:
      - field_conflict
      - delete_conflict
      - record_deleted
      - parent_deleted
      - limit_exceeded
      - cap_below_claims
      - invalid
      type: string
    RelativeInputRequest:
      type: object
      properties:
        relativeId:
          type: string
          format: uuid
      required:
      - relativeId
    ReminderResult:
      type: object
      properties:
        householdCount:
          type: integer
      required:
      - householdCount
    RespondingHousehold:
      type: object
      properties:
        id:
          type: string
          format: uuid
        memberNames:
          type: array
          items:
            type: string
        profile:
          allOf:
          - $ref: '#/components/schemas/HouseholdProfile'
          nullable: true
          description: Set for a family without the app, which has no memberNames.
        dens:
          type: array
          items:
            $ref: '#/components/schemas/HouseholdDen'
          nullable: true
        mergedIds:
          type: array
          items:
            type: string
            format: uuid
          description: The households that were merged into this one.
      required:
      - dens
      - id
      - memberNames
      - mergedIds
      - profile
    Role:
      enum:
      - leader
      - coleader
      - parent
      type: string
    RoleInputRequest:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/Role'
      required:
      - role
    RsvpAnswer:
      enum:
      - 'yes'
      - 'no'
      - maybe
      type: string
    RsvpInputRequest:
      type: object
      properties:
        answer:
          $ref: '#/components/schemas/RsvpAnswer'
        adults:
          type: integer
          maximum: 20
          minimum: 0
        scouts:
          type: integer
          maximum: 20
          minimum: 0
        siblingCount:
          type: integer
          maximum: 20
          minimum: 0
        questionAnswer:
          type: string
          maxLength: 200
        ageMs:
          type: integer
          maximum: 31622400000
          minimum: 0
          format: int64
          description: How long the answer was queued on the phone.
      required:
      - adults
      - answer
      - scouts
      - siblingCount
    RunBlock:
      type: object
      description: A block as it was planned when the meeting ran, and the time that
        it took.
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/BlockType'
        title:
          type: string
          maxLength: 120
        presenter:
          type: string
          maxLength: 60
        minutes:
          type: integer
          maximum: 180
          minimum: 1
        addedMinutes:
          type: integer
          maximum: 1440
          minimum: -1440
        elapsedMs:
          type: integer
          maximum: 3162240000000
          minimum: 0
          format: int64
        isSkipped:
          type: boolean
      required:
      - addedMinutes
      - elapsedMs
      - id
      - isSkipped
      - minutes
      - presenter
      - title
      - type
    Scout:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        firstName:
          type: string
          maxLength: 30
        lastInitial:
          type: string
          maxLength: 1
        denId:
          type: string
          format: uuid
          nullable: true
        archivedOn:
          type: string
          format: date
          nullable: true
      required:
      - archivedOn
      - denId
      - firstName
      - id
      - lastInitial
    SeenAnnouncements:
      type: object
      description: The `sequence` of each announcement that was on the screen of an
        adult of the household.
      properties:
        householdId:
          type: string
          format: uuid
        sequences:
          type: array
          items:
            type: integer
      required:
      - householdId
      - sequences
    SenderProfile:
      type: object
      description: The current name of someone whose messages a phone may have cached.
        `id` is the user id.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        title:
          type: string
          description: Empty for a parent.
          readOnly: true
        isDenLeader:
          type: boolean
          description: False for a parent.
      required:
      - displayName
      - id
      - isDenLeader
      - title
    SeriesFrequency:
      enum:
      - unspecified
      - weekly
      - biweekly
      - monthly
      type: string
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    SessionInputRequest:
      type: object
      properties:
        provider:
          $ref: '#/components/schemas/Provider'
        identityToken:
          type: string
          minLength: 1
          maxLength: 8000
        nonce:
          type: string
          minLength: 1
          maxLength: 200
        authorizationCode:
          type: string
          minLength: 1
          maxLength: 1000
        displayName:
          type: string
          maxLength: 500
      required:
      - identityToken
      - provider
    SharedItem:
      type: object
      description: '`author` is null for a built-in item.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        author:
          allOf:
          - $ref: '#/components/schemas/LibraryAuthor'
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        rating:
          $ref: '#/components/schemas/ItemRating'
        kind:
          $ref: '#/components/schemas/ItemKind'
        title:
          type: string
          maxLength: 120
        summary:
          type: string
          maxLength: 300
        minutes:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        blockType:
          $ref: '#/components/schemas/BlockType'
        tags:
          type: array
          items:
            type: string
        supplies:
          type: array
          items:
            type: string
        prepMinutes:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        body:
          type: string
          maxLength: 20000
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/PlanBlock'
      required:
      - author
      - blockType
      - blocks
      - body
      - createdAt
      - id
      - kind
      - minutes
      - prepMinutes
      - rating
      - summary
      - supplies
      - tags
      - title
    SharedListing:
      type: object
      description: '`author` is null for a built-in item.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        author:
          allOf:
          - $ref: '#/components/schemas/LibraryAuthor'
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        rating:
          $ref: '#/components/schemas/ItemRating'
        kind:
          $ref: '#/components/schemas/ItemKind'
        title:
          type: string
          maxLength: 120
        summary:
          type: string
          maxLength: 300
        minutes:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        blockType:
          $ref: '#/components/schemas/BlockType'
        tags:
          type: array
          items:
            type: string
        supplies:
          type: array
          items:
            type: string
      required:
      - author
      - blockType
      - createdAt
      - id
      - kind
      - minutes
      - rating
      - summary
      - supplies
      - tags
      - title
    SignupSheet:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        eventId:
          type: string
          format: uuid
        item:
          type: string
          maxLength: 120
        cap:
          type: integer
          maximum: 99
          minimum: 1
        startOffsetMinutes:
          type: integer
          maximum: 527040
          minimum: -527040
          nullable: true
        minutes:
          type: integer
          maximum: 1440
          minimum: 1
        asksContribution:
          type: boolean
      required:
      - asksContribution
      - cap
      - eventId
      - id
      - item
      - minutes
      - startOffsetMinutes
    SocketError:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        messageId:
          type: string
          format: uuid
          nullable: true
      required:
      - code
      - message
      - messageId
    Supply:
      type: object
      description: Across the blocks of a meeting, consumables add up and the others
        are reused.
      properties:
        name:
          type: string
          maxLength: 120
        quantity:
          type: integer
          maximum: 999
          minimum: 1
        per:
          $ref: '#/components/schemas/SupplyBasis'
        isConsumable:
          type: boolean
      required:
      - isConsumable
      - name
      - per
      - quantity
    SupplyBasis:
      enum:
      - meeting
      - pair
      - scout
      type: string
    SupplyRequest:
      type: object
      description: Across the blocks of a meeting, consumables add up and the others
        are reused.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        quantity:
          type: integer
          maximum: 999
          minimum: 1
        per:
          $ref: '#/components/schemas/SupplyBasis'
        isConsumable:
          type: boolean
      required:
      - isConsumable
      - name
      - per
      - quantity
    Template:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          maxLength: 120
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/TemplateBlock'
          maxItems: 100
      required:
      - blocks
      - id
      - title
    TemplateBlock:
      type: object
      description: A block of a template.
      properties:
        type:
          $ref: '#/components/schemas/BlockType'
        title:
          type: string
          maxLength: 120
        minutes:
          type: integer
          maximum: 180
          minimum: 1
        notes:
          type: string
          maxLength: 10000
        libraryItemId:
          type: string
          format: uuid
          nullable: true
        requirements:
          type: array
          items:
            type: string
            maxLength: 80
          maxItems: 30
        supplies:
          type: array
          items:
            $ref: '#/components/schemas/Supply'
          maxItems: 30
        preparation:
          type: array
          items:
            $ref: '#/components/schemas/PreparationStep'
          maxItems: 10
      required:
      - libraryItemId
      - minutes
      - notes
      - preparation
      - requirements
      - supplies
      - title
      - type
    ToldMark:
      type: object
      properties:
        noticeId:
          type: string
          format: uuid
        householdId:
          type: string
          format: uuid
        leaderName:
          type: string
          nullable: true
      required:
      - householdId
      - leaderName
      - noticeId
    ToldMarksInputRequest:
      type: object
      properties:
        noticeIds:
          type: array
          items:
            type: string
            format: uuid
          description: The notice of an announcement has the id of its message.
          maxItems: 200
        isTold:
          type: boolean
      required:
      - isTold
      - noticeIds
    TopicsEnum:
      enum:
      - records
      - feed
      - responses
      - members
      - channels
      - notice_board
      - notices
      type: string
    User:
      type: object
      description: Reads each camelCase name in Meta.fields from the snake_case model
        attribute.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        displayName:
          type: string
          maxLength: 60
        language:
          $ref: '#/components/schemas/Language'
        adultConfirmedAt:
          type: string
          format: date-time
          nullable: true
        identityHash:
          type: string
          description: Identifies the person, also when a database restore gives them
            a new account id.
          readOnly: true
      required:
      - adultConfirmedAt
      - displayName
      - id
      - identityHash
      - language
    UserInputRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - displayName
    WriteInInputRequest:
      type: object
      description: Requires either `helperName` or the `householdId` of a family without
        the app.
      properties:
        contribution:
          type: string
          maxLength: 60
        id:
          type: string
          format: uuid
        helperName:
          type: string
          minLength: 1
          maxLength: 60
        householdId:
          type: string
          format: uuid
      required:
      - id
    YearStartMonth:
      enum:
      - 6
      - 7
      - 8
      type: integer
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
