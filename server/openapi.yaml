openapi: 3.0.3
info:
  {
    title: Daymark API,
    version: 1.0.0,
    description:
      'The partner app, the consumer backend and the back office use this API. Instants are RFC 3339 in UTC, money is in integer minor units, and text lengths
      count Unicode code points. Unknown request fields are ignored. The `mod` and `binding` tags are the normalization and validation that the server applies.',
  }
security:
  - bearerToken: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [healthz]
      summary: The process is up
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
    head:
      operationId: headHealth
      tags: [healthz]
      summary: The process is up
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [readyz]
      summary: The database is reachable
      security: []
      responses:
        '200': { description: OK }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/signup:
    post:
      operationId: signUp
      tags: [auth]
      summary: Create an account
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/login:
    post:
      operationId: signIn
      tags: [auth]
      summary: Sign in
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/refresh:
    post:
      operationId: refreshTokens
      tags: [auth]
      summary: Rotate the token pair
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/logout:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revoke this device's tokens and its DeviceToken
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenInput' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/forgot:
    post:
      operationId: requestPasswordReset
      tags: [auth]
      summary: Queue a reset e-mail; 202 for any address
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ForgotPasswordInput' }
      responses:
        '202': { description: Accepted }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/reset:
    get:
      operationId: getPasswordResetPage
      tags: [auth]
      summary: The form that a reset link opens
      security: []
      parameters:
        - name: code
          in: query
          schema: { type: string }
      responses:
        '200':
          description: OK
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: resetPassword
      tags: [auth]
      summary: Consume a reset code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ResetPasswordInput' }
          application/x-www-form-urlencoded:
            schema: { $ref: '#/components/schemas/ResetPasswordInput' }
      responses:
        '204': { description: No content }
        '200':
          description: The result page of the form's own post
          content:
            text/html:
              schema: { type: string }
        '422':
          description: A bad code or password
          content:
            text/html:
              schema: { type: string }
            application/problem+json:
              schema: { $ref: '#/components/schemas/Problem' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /account:
    get:
      operationId: getAccount
      tags: [account]
      summary: The signed-in account
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /account/password:
    post:
      operationId: changePassword
      tags: [account]
      summary: Change the password and sign out other devices
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangePasswordInput' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /account/export:
    get:
      operationId: exportAccount
      tags: [account]
      summary: All data of the account
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { type: object, additionalProperties: true }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /account/deletion:
    get:
      operationId: getDeletionBlockers
      tags: [account]
      summary: The bookings that block a deletion request
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionBlockers' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: requestDeletion
      tags: [account]
      summary: Request erasure in 30 days; 409 while future confirmed bookings exist
      description: An account without a profile is deleted at once.
      responses:
        '202': { description: Accepted }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: cancelDeletion
      tags: [account]
      summary: Withdraw the deletion request
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /profile:
    get:
      operationId: getProfile
      tags: [profile]
      summary: The profile; 404 before set-up
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PartnerProfile' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    put:
      operationId: saveProfile
      tags: [profile]
      summary: Create or update the profile
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PartnerProfile' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /notification-settings:
    get:
      operationId: getNotificationSettings
      tags: [notification-settings]
      summary: The toggles for local notifications and e-mail
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationSettings' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    patch:
      operationId: updateNotificationSettings
      tags: [notification-settings]
      summary: Change toggles
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationSettingsInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationSettings' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /devices:
    post:
      operationId: registerDevice
      tags: [devices]
      summary: Store a DeviceToken, or reassign it to this partner
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceToken' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /home:
    get:
      operationId: getHome
      tags: [home]
      summary: All that Home shows
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Home' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /offerings:
    get:
      operationId: listOfferings
      tags: [offerings]
      summary: Offerings, newest first
      parameters:
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/OfferingStatus' }
          x-oapi-codegen-extra-tags: { binding: 'omitempty,oneof=draft published paused archived' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfferingPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /offerings/{id}:
    get:
      operationId: getOffering
      tags: [offerings]
      summary: One offering
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offering' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    put:
      operationId: saveOffering
      tags: [offerings]
      summary: Create or update; 409 for a stale version with other content
      description: >-
        `version` 0 creates the offering. A higher `version` of a deleted offering is 404.
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OfferingInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offering' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: deleteOffering
      tags: [offerings]
      summary: Delete a draft
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /offerings/{id}/publish:
    post:
      operationId: publishOffering
      tags: [offerings]
      summary: Publish; 422 lists every unmet requirement
      description: >-
        The errors are `required` on title, description, photos, priceMinor, minGroup, maxGroup,
        durationMin, meetingPoint, meetingPoint.label and sessions; `too_short` on title; and
        `below_min_group` on maxGroup.
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offering' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /offerings/{id}/pause:
    post:
      operationId: pauseOffering
      tags: [offerings]
      summary: Hide from travelers
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offering' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /offerings/{id}/resume:
    post:
      operationId: resumeOffering
      tags: [offerings]
      summary: Show to travelers again
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offering' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /offerings/{id}/archive:
    post:
      operationId: archiveOffering
      tags: [offerings]
      summary: Archive; 409 while future confirmed bookings exist
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offering' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /offerings/{id}/duplicate:
    post:
      operationId: duplicateOffering
      tags: [offerings]
      summary: Copy into a new draft without sessions
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offering' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /offerings/{id}/photos:
    post:
      operationId: uploadPhoto
      tags: [offerings]
      summary: Append a photo of at most 15 MiB and 50 megapixels
      description: >-
        Too many bytes are 413. The field errors are `unsupported_image` and `too_large` (pixels) on
        file, and `too_many` on photos.
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
                photoId: { type: string, format: uuid, description: Client-generated; a retry stores nothing new. }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offering' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /offerings/{id}/photo-order:
    put:
      operationId: reorderPhotos
      tags: [offerings]
      summary: Move the listed photos to the front, in this order
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhotoOrderInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offering' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /offerings/{id}/photos/{photoId}:
    delete:
      operationId: deletePhoto
      tags: [offerings]
      summary: Delete a photo
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
        - name: photoId
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /photos/{fileName}:
    get:
      operationId: getPhotoFile
      tags: [photos]
      summary: A photo file
      security: []
      parameters:
        - name: fileName
          in: path
          required: true
          schema: { type: string }
      responses:
        '200':
          description: OK
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /offerings/{id}/sessions:
    get:
      operationId: listOfferingSessions
      tags: [offerings]
      summary: An offering's sessions by start time
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
        - name: descending
          in: query
          description: Latest start time first.
          schema: { type: boolean }
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: createSessions
      tags: [offerings]
      summary: Create at most 1,000 sessions
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ScheduleInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /offerings/{id}/sessions/preview:
    post:
      operationId: previewSessions
      tags: [offerings]
      summary: What createSessions would do
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ScheduleInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SchedulePreview' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /sessions:
    get:
      operationId: listSessions
      tags: [sessions]
      summary: Sessions of all offerings by start time
      parameters:
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /sessions/{id}:
    get:
      operationId: getSession
      tags: [sessions]
      summary: One session
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    patch:
      operationId: updateSession
      tags: [sessions]
      summary: Change capacity, or stop or resume sales
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: deleteSession
      tags: [sessions]
      summary: Delete a session that has no booking
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /sessions/{id}/cancel:
    post:
      operationId: cancelSession
      tags: [sessions]
      summary: Cancel a session and its bookings
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CancellationInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /sessions/{id}/accept-bookings:
    post:
      operationId: acceptSessionBookings
      tags: [sessions]
      summary: Accept those of the listed bookings that can still be accepted
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingIdsInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingCount' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /sessions/{id}/complete-bookings:
    post:
      operationId: completeSessionBookings
      tags: [sessions]
      summary: Complete those of the listed bookings that can still be completed
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingIdsInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingCount' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /sessions/{id}/messages:
    post:
      operationId: messageSessionGuests
      tags: [sessions]
      summary: Post one message to the open thread of each booking that holds seats
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BroadcastResult' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /session-changes/preview:
    post:
      operationId: previewSessionChange
      tags: [session-changes]
      summary: What applySessionChange would do
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionChangeInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionChangeSummary' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /session-changes:
    post:
      operationId: applySessionChange
      tags: [session-changes]
      summary: Change at most 1,000 sessions of a date range, all or nothing
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionChangeInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionChangeSummary' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /calendar:
    get:
      operationId: getCalendar
      tags: [calendar]
      summary: Session counts for each day of a month
      parameters:
        - { $ref: '#/components/parameters/Month' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Calendar' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /calendar-feed:
    get:
      operationId: getCalendarFeed
      tags: [calendar-feed]
      summary: The private feed address, if one exists
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarFeed' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: createCalendarFeed
      tags: [calendar-feed]
      summary: Create a feed address and revoke the previous one
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarFeed' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: deleteCalendarFeed
      tags: [calendar-feed]
      summary: Revoke the feed address
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /calendar-feeds/{token}:
    get:
      operationId: getCalendarFeedFile
      tags: [calendar-feeds]
      summary: iCalendar of booked sessions, without traveler names
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema: { type: string }
      responses:
        '200':
          description: OK
          content:
            text/calendar:
              schema: { type: string }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /bookings:
    get:
      operationId: listBookings
      tags: [bookings]
      summary: Bookings by start time; descending for the past and cancelled tabs and for a search of all tabs
      description: >-
        A term of `q` with fewer than 3 characters matches only the start of a word.
      parameters:
        - name: tab
          in: query
          schema: { $ref: '#/components/schemas/BookingTab' }
          x-oapi-codegen-extra-tags: { binding: 'omitempty,oneof=pending confirmed past cancelled' }
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/BookingStatus' }
          x-oapi-codegen-extra-tags:
            {
              binding: 'omitempty,oneof=pending confirmed declined cancelled_by_traveler cancelled_by_partner completed no_show',
            }
        - name: offeringId
          in: query
          schema: { type: string, format: uuid }
        - name: sessionId
          in: query
          schema: { type: string, format: uuid }
        - name: settlementId
          in: query
          schema: { type: string, format: uuid }
        - name: currency
          in: query
          schema: { type: string }
          x-oapi-codegen-extra-tags: { binding: 'omitempty,currency' }
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
        - name: q
          in: query
          description: Traveler, participant or reference; ignores case and accents.
          schema: { type: string, maxLength: 100 }
          x-oapi-codegen-extra-tags: { binding: 'omitempty,text,max=100' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /bookings/{id}:
    get:
      operationId: getBooking
      tags: [bookings]
      summary: One booking with its activity
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    patch:
      operationId: updateBooking
      tags: [bookings]
      summary: Set the private note or the number of arrived participants
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /bookings/{id}/accept:
    post:
      operationId: acceptBooking
      tags: [bookings]
      summary: Accept a pending booking
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /bookings/{id}/decline:
    post:
      operationId: declineBooking
      tags: [bookings]
      summary: Decline a pending booking
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeclineInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /bookings/{id}/cancel:
    post:
      operationId: cancelBooking
      tags: [bookings]
      summary: Cancel a confirmed booking
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CancellationInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /bookings/{id}/complete:
    post:
      operationId: completeBooking
      tags: [bookings]
      summary: Mark a confirmed or no_show booking completed
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /bookings/{id}/check-in:
    post:
      operationId: checkInBooking
      tags: [bookings]
      summary: Check in without a code, by the rules of a scan
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ManualCheckInInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CheckInResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /bookings/{id}/undo-check-in:
    post:
      operationId: undoCheckIn
      tags: [bookings]
      summary: Remove the check-in of a confirmed booking
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /checkin:
    post:
      operationId: checkInTicket
      tags: [checkin]
      summary: Check in by ticket code
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CheckInInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CheckInResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /threads:
    get:
      operationId: listThreads
      tags: [threads]
      summary: Threads, most recent first
      description: >-
        `unread=false` and `hasMessages=false` apply no filter.
      parameters:
        - name: unread
          in: query
          schema: { type: boolean }
        - name: hasMessages
          in: query
          schema: { type: boolean }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatThreadPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /threads/{id}:
    get:
      operationId: getThread
      tags: [threads]
      summary: One thread
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatThread' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /threads/{id}/messages:
    get:
      operationId: listMessages
      tags: [threads]
      summary: Messages, newest first
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /saved-replies:
    get:
      operationId: listSavedReplies
      tags: [saved-replies]
      summary: Saved replies, oldest first
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedReplyList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /saved-replies/{id}:
    put:
      operationId: saveSavedReply
      tags: [saved-replies]
      summary: Create or update a saved reply; at most 50 exist
      description: >-
        The 51st reply is 422 with `too_many` on savedReplies.
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedReplyInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedReply' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: deleteSavedReply
      tags: [saved-replies]
      summary: Delete a saved reply
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /earnings:
    get:
      operationId: getEarnings
      tags: [earnings]
      summary: A month's income
      parameters:
        - { $ref: '#/components/parameters/Month' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Earnings' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /earnings/export:
    get:
      operationId: exportEarnings
      tags: [earnings]
      summary: A month's completed bookings
      parameters:
        - { $ref: '#/components/parameters/Month' }
      responses:
        '200':
          description: OK
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /settlements:
    get:
      operationId: listSettlements
      tags: [settlements]
      summary: Settlements, newest first
      parameters:
        - { $ref: '#/components/parameters/IncludeBookingIds' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SettlementPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /settlements/{id}:
    get:
      operationId: getSettlement
      tags: [settlements]
      summary: One settlement
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
        - { $ref: '#/components/parameters/IncludeBookingIds' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settlement' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /settlements/{id}/export:
    get:
      operationId: exportSettlement
      tags: [settlements]
      summary: A settlement's bookings
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '200':
          description: OK
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /geo/search:
    get:
      operationId: searchGeo
      tags: [geo]
      summary: Search the bundled place data; the position only ranks
      description: >-
        Finds towns, regions, countries, airports and pasted coordinates, and an address by its
        town. The data holds no streets or landmarks.
      parameters:
        - name: q
          in: query
          required: true
          schema: { type: string, maxLength: 200 }
          x-oapi-codegen-extra-tags: { binding: 'text,max=200' }
        - name: lat
          in: query
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
          x-oapi-codegen-extra-tags: { binding: 'omitempty,min=-90,max=90' }
        - name: lng
          in: query
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
          x-oapi-codegen-extra-tags: { binding: 'omitempty,min=-180,max=180' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GeoSearchResultList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /consumer/offerings:
    get:
      operationId: listConsumerOfferings
      tags: [consumer]
      summary: Published offerings, newest first
      security:
        - consumerApiKey: []
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsumerOfferingPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /consumer/offerings/{id}:
    get:
      operationId: getConsumerOffering
      tags: [consumer]
      summary: One published offering
      security:
        - consumerApiKey: []
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsumerOffering' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /consumer/offerings/{id}/sessions:
    get:
      operationId: listConsumerSessions
      tags: [consumer]
      summary: Bookable sessions by start time
      security:
        - consumerApiKey: []
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsumerSessionPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /consumer/bookings:
    post:
      operationId: createConsumerBooking
      tags: [consumer]
      summary: Store a paid booking
      description: >-
        A group size outside minGroup and maxGroup is 422 on participants. The 409 codes are
        `not_on_sale`, `no_seats`, `price_mismatch`, and `id_conflict` for an id that has another
        sessionId or travelerId.
      security:
        - consumerApiKey: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConsumerBookingInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsumerBooking' }
        '200':
          description: The id exists already
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsumerBooking' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /consumer/bookings/{id}:
    get:
      operationId: getConsumerBooking
      tags: [consumer]
      summary: One booking with its qrToken
      security:
        - consumerApiKey: []
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsumerBooking' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /consumer/bookings/{id}/cancel:
    post:
      operationId: cancelConsumerBooking
      tags: [consumer]
      summary: Cancel as the traveler
      security:
        - consumerApiKey: []
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsumerBooking' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /consumer/threads/{id}/messages:
    get:
      operationId: listConsumerMessages
      tags: [consumer]
      summary: Messages, newest first
      security:
        - consumerApiKey: []
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: sendConsumerMessage
      tags: [consumer]
      summary: Send as the traveler
      description: >-
        The id of a stored message with other text is 409 `id_conflict`. A closed thread is 409
        `thread_closed`.
      security:
        - consumerApiKey: []
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /consumer/threads/{id}/read:
    post:
      operationId: readConsumerThread
      tags: [consumer]
      summary: Mark the partner's messages as read
      security:
        - consumerApiKey: []
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UpdatedCount' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /consumer/notifications:
    get:
      operationId: listTravelerNotifications
      tags: [consumer]
      summary: Unacknowledged notifications, oldest first
      security:
        - consumerApiKey: []
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TravelerNotificationPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /consumer/notifications/acknowledge:
    post:
      operationId: acknowledgeTravelerNotifications
      tags: [consumer]
      summary: Remove delivered notifications
      security:
        - consumerApiKey: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AcknowledgeInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UpdatedCount' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /back-office/settlement-runs:
    post:
      operationId: requestSettlementRun
      tags: [back-office]
      summary: Queue a settlement run
      security:
        - backOfficeApiKey: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SettlementRunInput' }
      responses:
        '202': { description: Accepted }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /back-office/settlements:
    get:
      operationId: listBackOfficeSettlements
      tags: [back-office]
      summary: Settlements of all partners, newest first
      security:
        - backOfficeApiKey: []
      parameters:
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/SettlementStatus' }
          x-oapi-codegen-extra-tags: { binding: 'omitempty,oneof=scheduled processing paid failed' }
        - { $ref: '#/components/parameters/IncludeBookingIds' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SettlementPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /back-office/settlements/{id}:
    patch:
      operationId: updateSettlement
      tags: [back-office]
      summary: Change a settlement's status
      security:
        - backOfficeApiKey: []
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SettlementPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settlement' }
        default: { $ref: '#/components/responses/ProblemResponse' }
components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }
    consumerApiKey: { type: apiKey, in: header, name: X-API-Key, description: CONSUMER_API_KEY }
    backOfficeApiKey: { type: apiKey, in: header, name: X-API-Key, description: BACK_OFFICE_API_KEY }
  parameters:
    ResourceId:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 200, default: 30 }
    From:
      name: from
      in: query
      description: First local date, inclusive.
      schema: { type: string, format: date }
    To:
      name: to
      in: query
      description: Last local date, inclusive.
      schema: { type: string, format: date }
    Month:
      name: month
      in: query
      required: true
      schema: { type: string, pattern: '^\d{4}-\d{2}$', example: 2027-06 }
    IncludeBookingIds:
      name: includeBookingIds
      in: query
      schema: { type: boolean, default: true }
  responses:
    ProblemResponse:
      description: 400 unparsable; 401 credential; 404 missing or another partner's; 409 state conflict; 413 too large; 422 field errors; 429 with Retry-After; 503 database unreachable or timeout.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Problem:
      type: object
      description: RFC 9457 problem details. Clients act on `code`; `detail` is for developers.
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ErrorCode' }
        detail: { type: string }
        errors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
    ErrorCode:
      type: string
      enum:
        [
          malformed_request,
          unauthorized,
          invalid_credentials,
          not_found,
          payload_too_large,
          validation_failed,
          rate_limited,
          internal,
          unavailable,
          email_taken,
          profile_required,
          deletion_pending,
          deletion_blocked,
          version_conflict,
          invalid_transition,
          deadline_passed,
          archive_blocked,
          has_active_bookings,
          session_has_bookings,
          no_seats,
          not_on_sale,
          price_mismatch,
          id_conflict,
          thread_closed,
          invalid_payload,
        ]
    FieldError:
      type: object
      required: [field, code]
      properties:
        field: { type: string, description: 'Dotted path of the request field, such as `meetingPoint.label`.' }
        code: { $ref: '#/components/schemas/FieldErrorCode' }
        limit: { type: integer, format: int64, description: The bound that the value violates. }
    FieldErrorCode:
      type: string
      enum:
        [
          required,
          invalid,
          too_short,
          too_long,
          too_small,
          too_large,
          too_few,
          too_many,
          in_past,
          before_start,
          below_min_group,
          below_booked_count,
          incorrect,
          taken,
          unsupported_image,
        ]
    Credentials:
      type: object
      required: [email, password]
      properties:
        email:
          type: string
          maxLength: 254
          x-oapi-codegen-extra-tags: { mod: 'trim,lcase', binding: 'required,text,max=254,email' }
        password:
          type: string
          minLength: 8
          maxLength: 72
          description: 8 characters to 72 bytes.
          x-oapi-codegen-extra-tags: { binding: 'required,min=8,password' }
    TokenPair:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
    RefreshTokenInput:
      type: object
      required: [refreshToken]
      properties:
        refreshToken:
          type: string
          x-oapi-codegen-extra-tags: { binding: required }
    ForgotPasswordInput:
      type: object
      required: [email]
      properties:
        email:
          type: string
          maxLength: 254
          x-oapi-codegen-extra-tags: { mod: 'trim,lcase', binding: 'required,text,max=254,email' }
    ResetPasswordInput:
      type: object
      required: [code, password]
      properties:
        code:
          type: string
          x-oapi-codegen-extra-tags: { mod: trim, binding: required }
        password:
          type: string
          minLength: 8
          maxLength: 72
          description: 8 characters to 72 bytes.
          x-oapi-codegen-extra-tags: { binding: 'required,min=8,password' }
    ChangePasswordInput:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword:
          type: string
          x-oapi-codegen-extra-tags: { binding: required }
        newPassword:
          type: string
          minLength: 8
          maxLength: 72
          description: 8 characters to 72 bytes.
          x-oapi-codegen-extra-tags: { binding: 'required,min=8,password' }
    PartnerType:
      type: string
      enum: [host, tour_operator, event_organizer]
    ProfileInput:
      type: object
      required: [businessName, partnerType, phone, currency, timezone]
      properties:
        businessName:
          type: string
          minLength: 1
          maxLength: 80
          x-oapi-codegen-extra-tags: { mod: trim, binding: 'required,text,max=80' }
        partnerType:
          allOf:
            - { $ref: '#/components/schemas/PartnerType' }
          x-oapi-codegen-extra-tags: { binding: 'required,oneof=host tour_operator event_organizer' }
        phone:
          type: string
          minLength: 1
          maxLength: 40
          x-oapi-codegen-extra-tags: { mod: trim, binding: 'required,text,max=40' }
        phoneRegion:
          type: string
          description: ISO 3166-1 alpha-2 region for reading a national number or a 00 prefix.
          x-oapi-codegen-extra-tags: { mod: 'trim,ucase', binding: 'omitempty,len=2,alpha' }
        currency:
          type: string
          description: ISO 4217 code.
          x-oapi-codegen-extra-tags: { mod: 'trim,ucase', binding: 'required,currency' }
        timezone:
          type: string
          description: IANA zone name.
          x-oapi-codegen-extra-tags: { mod: trim, binding: 'required,timezone' }
    PartnerProfile:
      type: object
      required:
        [
          id,
          authUserId,
          businessName,
          partnerType,
          phone,
          formattedPhone,
          currency,
          timezone,
          createdAt,
          deletionRequestedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        authUserId: { type: string, format: uuid }
        businessName: { type: string }
        partnerType: { $ref: '#/components/schemas/PartnerType' }
        phone: { type: string, description: E.164. }
        formattedPhone: { type: string, description: 'The same number, with its digits grouped for display.' }
        currency: { type: string }
        timezone: { type: string }
        createdAt: { type: string, format: date-time }
        deletionRequestedAt: { type: string, format: date-time, nullable: true }
    Account:
      type: object
      required: [id, email, profile, erasureAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        profile:
          allOf:
            - { $ref: '#/components/schemas/PartnerProfile' }
          nullable: true
        erasureAt:
          {
            type: string,
            format: date-time,
            nullable: true,
            description: 'When the account will be erased, if deletion was requested.',
          }
    DeletionBlockers:
      type: object
      required: [bookingCount, bookings]
      properties:
        bookingCount: { type: integer }
        bookings:
          type: array
          items: { $ref: '#/components/schemas/Booking' }
          description: The first 30 future confirmed bookings.
    NotificationSettings:
      type: object
      required: [newBookings, expiringRequests, cancellations, messages, settlements]
      properties:
        newBookings: { type: boolean }
        expiringRequests: { type: boolean }
        cancellations: { type: boolean }
        messages: { type: boolean }
        settlements: { type: boolean }
    NotificationSettingsInput:
      type: object
      description: Omitted toggles keep their value.
      properties:
        newBookings: { type: boolean }
        expiringRequests: { type: boolean }
        cancellations: { type: boolean }
        messages: { type: boolean }
        settlements: { type: boolean }
    DevicePlatform:
      type: string
      enum: [ios, android]
    DeviceInput:
      type: object
      required: [token, platform]
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 2000
          x-oapi-codegen-extra-tags: { mod: trim, binding: 'required,text,max=2000' }
        platform:
          allOf:
            - { $ref: '#/components/schemas/DevicePlatform' }
          x-oapi-codegen-extra-tags: { binding: 'required,oneof=ios android' }
    OfferingKind:
      type: string
      enum: [experience, event]
    OfferingStatus:
      type: string
      enum: [draft, published, paused, archived]
    CancelPolicy:
      type: string
      enum: [flexible, moderate, strict]
    OfferingAction:
      type: string
      enum: [edit, publish, pause, resume, archive, duplicate, delete, add_sessions]
    MeetingPoint:
      type: object
      required: [label, lat, lng]
      properties:
        label: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
    MeetingPointInput:
      type: object
      required: [label, lat, lng]
      properties:
        label:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags: { mod: trim, binding: 'text,max=200' }
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
          x-go-type: '*float64'
          x-oapi-codegen-extra-tags: { binding: 'required,min=-90,max=90' }
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
          x-go-type: '*float64'
          x-oapi-codegen-extra-tags: { binding: 'required,min=-180,max=180' }
    OfferingInput:
      type: object
      description: 'A draft may be incomplete: empty text and 0 mean "not set". Publishing needs a title of 5 characters or more.'
      required: [version, title, description, category, priceMinor, minGroup, maxGroup, durationMin, languages]
      properties:
        version:
          type: integer
          minimum: 0
          description: 0 to create, else the version that was edited.
          x-oapi-codegen-extra-tags: { binding: min=0 }
        kind:
          allOf:
            - { $ref: '#/components/schemas/OfferingKind' }
          x-oapi-codegen-extra-tags: { binding: 'omitempty,oneof=experience event' }
        title:
          type: string
          maxLength: 80
          x-oapi-codegen-extra-tags: { mod: trim, binding: 'text,max=80' }
        description:
          type: string
          maxLength: 4000
          x-oapi-codegen-extra-tags: { mod: trim, binding: 'text,max=4000' }
        category:
          type: string
          maxLength: 60
          x-oapi-codegen-extra-tags: { mod: trim, binding: 'text,max=60' }
        priceMinor:
          type: integer
          format: int64
          minimum: 0
          maximum: 10000000000
          x-oapi-codegen-extra-tags: { binding: 'min=0,max=10000000000' }
        currency:
          type: string
          description: ISO 4217 code.
          x-oapi-codegen-extra-tags: { mod: 'trim,ucase', binding: 'omitempty,currency' }
        minGroup:
          type: integer
          minimum: 0
          maximum: 100000
          x-oapi-codegen-extra-tags: { binding: 'min=0,max=100000' }
        maxGroup:
          type: integer
          minimum: 0
          maximum: 100000
          x-oapi-codegen-extra-tags: { binding: 'min=0,max=100000' }
        durationMin:
          type: integer
          minimum: 0
          maximum: 43200
          x-oapi-codegen-extra-tags: { binding: 'min=0,max=43200' }
        languages:
          type: array
          items: { type: string, maxLength: 35 }
          maxItems: 30
          description: BCP 47 tags.
          x-oapi-codegen-extra-tags: { mod: 'dive,trim', binding: 'max=30,dive,required,text,max=35' }
        meetingPoint:
          allOf:
            - { $ref: '#/components/schemas/MeetingPointInput' }
          nullable: true
        cancelPolicy:
          allOf:
            - { $ref: '#/components/schemas/CancelPolicy' }
          x-oapi-codegen-extra-tags: { binding: 'omitempty,oneof=flexible moderate strict' }
        timezone:
          type: string
          description: IANA zone name.
          x-oapi-codegen-extra-tags: { mod: trim, binding: 'omitempty,timezone' }
        bookingCutoffMin:
          type: integer
          minimum: 0
          maximum: 43200
          x-oapi-codegen-extra-tags: { binding: 'omitempty,min=0,max=43200' }
          description: Sales stop this many minutes before a session starts.
        instantConfirmation: { type: boolean }
    Photo:
      type: object
      required: [id, url, thumbnailUrl]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        thumbnailUrl: { type: string }
    PhotoOrderInput:
      type: object
      required: [photoIds]
      properties:
        photoIds:
          type: array
          items: { type: string, format: uuid }
          minItems: 1
          maxItems: 10
          x-oapi-codegen-extra-tags: { binding: 'min=1,max=10' }
    Offering:
      type: object
      required:
        [
          id,
          partnerId,
          kind,
          title,
          description,
          category,
          priceMinor,
          currency,
          minGroup,
          maxGroup,
          durationMin,
          languages,
          meetingPoint,
          photos,
          cancelPolicy,
          status,
          timezone,
          bookingCutoffMin,
          instantConfirmation,
          updatedAt,
          version,
          photoDetails,
          nextSessionStartsAt,
          hasBookableSession,
          allowedActions,
        ]
      properties:
        id: { type: string, format: uuid }
        partnerId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/OfferingKind' }
        title: { type: string }
        description: { type: string }
        category: { type: string }
        priceMinor: { type: integer, format: int64 }
        currency: { type: string }
        minGroup: { type: integer }
        maxGroup: { type: integer }
        durationMin: { type: integer }
        languages:
          type: array
          items: { type: string }
        meetingPoint:
          allOf:
            - { $ref: '#/components/schemas/MeetingPoint' }
          nullable: true
        photos:
          type: array
          items: { type: string }
          description: URL paths of the display-size photos, cover first.
        cancelPolicy: { $ref: '#/components/schemas/CancelPolicy' }
        status: { $ref: '#/components/schemas/OfferingStatus' }
        timezone: { type: string }
        bookingCutoffMin: { type: integer }
        instantConfirmation: { type: boolean }
        updatedAt: { type: string, format: date-time }
        version: { type: integer }
        photoDetails:
          type: array
          items: { $ref: '#/components/schemas/Photo' }
          description: The photos in the same order, with ids and thumbnails.
        nextSessionStartsAt:
          {
            type: string,
            format: date-time,
            nullable: true,
            description: Start of the next future session that is not cancelled.,
          }
        hasBookableSession: { type: boolean }
        allowedActions:
          type: array
          items: { $ref: '#/components/schemas/OfferingAction' }
    OfferingCounts:
      type: object
      required: [draft, published, paused, archived]
      properties:
        draft: { type: integer }
        published: { type: integer }
        paused: { type: integer }
        archived: { type: integer }
    OfferingPage:
      type: object
      required: [items, nextCursor, counts]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Offering' }
        nextCursor: { type: string, nullable: true }
        counts: { $ref: '#/components/schemas/OfferingCounts' }
    OfferingSummary:
      type: object
      required: [id, title, thumbnailUrl]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        thumbnailUrl: { type: string, nullable: true }
    SessionStatus:
      type: string
      enum: [open, full, cancelled, completed]
    SessionAction:
      type: string
      enum: [edit_capacity, stop_sales, resume_sales, cancel, delete, message]
    Session:
      type: object
      required:
        [
          id,
          offeringId,
          startsAt,
          endsAt,
          capacity,
          bookedCount,
          status,
          offeringTitle,
          thumbnailUrl,
          timezone,
          localDate,
          salesStopped,
          activeBookingCount,
          pendingBookingCount,
          uncheckedBookingCount,
          expectedGuestCount,
          arrivedGuestCount,
          allowedActions,
        ]
      properties:
        id: { type: string, format: uuid }
        offeringId: { type: string, format: uuid }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        capacity: { type: integer }
        bookedCount: { type: integer }
        status: { $ref: '#/components/schemas/SessionStatus' }
        offeringTitle: { type: string }
        thumbnailUrl: { type: string, nullable: true }
        timezone: { type: string }
        localDate: { type: string, format: date }
        salesStopped: { type: boolean }
        activeBookingCount: { type: integer, description: Pending and confirmed bookings. }
        pendingBookingCount: { type: integer }
        uncheckedBookingCount: { type: integer, description: Confirmed and no_show bookings without a check-in. }
        expectedGuestCount: { type: integer, description: 'Participants of confirmed, completed and no_show bookings.' }
        arrivedGuestCount: { type: integer }
        allowedActions:
          type: array
          items: { $ref: '#/components/schemas/SessionAction' }
    SessionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Session' }
        nextCursor: { type: string, nullable: true }
    SessionList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Session' }
    ScheduleInput:
      type: object
      description: Local dates and times in the offering's timezone. `endDate` and `weekdays` make a weekly repeat.
      required: [startDate, startTimes, capacity]
      properties:
        startDate:
          type: string
          format: date
          x-oapi-codegen-extra-tags: { binding: required }
        startTimes:
          type: array
          items: { type: string, example: '10:00' }
          minItems: 1
          maxItems: 96
          x-oapi-codegen-extra-tags: { mod: 'dive,trim', binding: 'min=1,max=96,dive,datetime=15:04' }
        capacity:
          type: integer
          minimum: 1
          maximum: 100000
          x-oapi-codegen-extra-tags: { binding: 'min=1,max=100000' }
        endDate: { type: string, format: date }
        weekdays:
          type: array
          items: { type: integer, minimum: 1, maximum: 7 }
          maxItems: 7
          description: 1 is Monday, 7 is Sunday.
          x-oapi-codegen-extra-tags: { binding: 'omitempty,max=7,dive,min=1,max=7' }
    SchedulePreview:
      type: object
      required: [startInstants, skippedCount]
      properties:
        startInstants:
          type: array
          items: { type: string, format: date-time }
          description: The sessions that the same input would create.
        skippedCount: { type: integer, description: Start times that are past or exist already. }
    SessionPatch:
      type: object
      properties:
        capacity:
          type: integer
          minimum: 1
          maximum: 100000
          x-oapi-codegen-extra-tags: { binding: 'omitempty,min=1,max=100000' }
        salesStopped: { type: boolean }
    CancellationInput:
      type: object
      properties:
        message:
          type: string
          maxLength: 2000
          x-oapi-codegen-extra-tags: { mod: trim, binding: 'omitempty,text,max=2000' }
          description: Posted to each affected thread before it closes.
    BookingIdsInput:
      type: object
      required: [bookingIds]
      properties:
        bookingIds:
          type: array
          items: { type: string, format: uuid }
          minItems: 1
          maxItems: 1000
          x-oapi-codegen-extra-tags: { binding: 'min=1,max=1000' }
    BookingCount:
      type: object
      required: [bookingCount]
      properties:
        bookingCount: { type: integer, description: Bookings whose status changed. }
    SessionChangeAction:
      type: string
      enum: [stop_sales, resume_sales, set_capacity, cancel]
    SessionChangeInput:
      type: object
      required: [action, offeringIds, from, to]
      properties:
        action:
          allOf:
            - { $ref: '#/components/schemas/SessionChangeAction' }
          x-oapi-codegen-extra-tags: { binding: 'required,oneof=stop_sales resume_sales set_capacity cancel' }
        offeringIds:
          type: array
          items: { type: string, format: uuid }
          minItems: 1
          maxItems: 200
          x-oapi-codegen-extra-tags: { binding: 'min=1,max=200' }
        from:
          type: string
          format: date
          x-oapi-codegen-extra-tags: { binding: required }
        to:
          type: string
          format: date
          x-oapi-codegen-extra-tags: { binding: required }
        capacity:
          type: integer
          minimum: 1
          maximum: 100000
          x-oapi-codegen-extra-tags: { binding: 'omitempty,min=1,max=100000' }
        message:
          type: string
          maxLength: 2000
          x-oapi-codegen-extra-tags: { mod: trim, binding: 'omitempty,text,max=2000' }
    SessionChangeSummary:
      type: object
      required: [sessionCount, bookingCount, guestCount, sessions, blockingSessions]
      properties:
        sessionCount: { type: integer }
        bookingCount: { type: integer }
        guestCount: { type: integer }
        sessions:
          type: array
          items: { $ref: '#/components/schemas/Session' }
          description: The first 30 affected sessions.
        blockingSessions:
          type: array
          items: { $ref: '#/components/schemas/Session' }
          description: The first 30 sessions whose bookedCount exceeds the new capacity.
    CalendarDay:
      type: object
      required: [date, openCount, fullCount, stoppedCount, cancelledCount, completedCount, bookedCount]
      properties:
        date: { type: string, format: date }
        openCount: { type: integer }
        fullCount: { type: integer }
        stoppedCount: { type: integer }
        cancelledCount: { type: integer }
        completedCount: { type: integer }
        bookedCount: { type: integer }
    Calendar:
      type: object
      required: [days]
      properties:
        days:
          type: array
          items: { $ref: '#/components/schemas/CalendarDay' }
          description: Only days that have a session.
    CalendarFeed:
      type: object
      required: [url]
      properties:
        url: { type: string, nullable: true }
    BookingStatus:
      type: string
      enum: [pending, confirmed, declined, cancelled_by_traveler, cancelled_by_partner, completed, no_show]
    BookingTab:
      type: string
      enum: [pending, confirmed, past, cancelled]
    DeclineCode:
      type: string
      enum: [deadline_passed, offering_archived, account_deletion]
    BookingAction:
      type: string
      enum: [accept, decline, cancel, complete, check_in, undo_check_in, set_arrived_count]
    CheckInMethod:
      type: string
      enum: [qr, manual]
    Actor:
      type: string
      enum: [partner, traveler, system]
    BookingEventType:
      type: string
      enum:
        [
          created,
          confirmed,
          declined,
          cancelled_by_traveler,
          cancelled_by_partner,
          completed,
          no_show,
          checked_in,
          check_in_undone,
        ]
    BookingEvent:
      type: object
      required: [type, actor, checkInMethod, createdAt]
      properties:
        type: { $ref: '#/components/schemas/BookingEventType' }
        actor: { $ref: '#/components/schemas/Actor' }
        checkInMethod:
          allOf:
            - { $ref: '#/components/schemas/CheckInMethod' }
          nullable: true
        createdAt: { type: string, format: date-time }
    Booking:
      type: object
      required:
        [
          id,
          reference,
          sessionId,
          offeringId,
          partnerId,
          threadId,
          travelerId,
          travelerFirstName,
          participants,
          participantNames,
          currency,
          unitPriceMinor,
          totalMinor,
          feeMinor,
          cancelPolicy,
          status,
          declineReason,
          declineCode,
          startsAt,
          endsAt,
          responseDeadlineAt,
          checkedInAt,
          createdAt,
          localDate,
          offeringTitle,
          thumbnailUrl,
          meetingPointLabel,
          timezone,
          arrivedCount,
          note,
          settlementId,
          allowedActions,
        ]
      properties:
        id: { type: string, format: uuid }
        reference: { type: string }
        sessionId: { type: string, format: uuid }
        offeringId: { type: string, format: uuid }
        partnerId: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        travelerId: { type: string }
        travelerFirstName: { type: string }
        participants: { type: integer }
        participantNames:
          type: array
          items: { type: string }
        currency: { type: string }
        unitPriceMinor: { type: integer, format: int64 }
        totalMinor: { type: integer, format: int64 }
        feeMinor: { type: integer, format: int64 }
        cancelPolicy: { $ref: '#/components/schemas/CancelPolicy' }
        status: { $ref: '#/components/schemas/BookingStatus' }
        declineReason:
          {
            type: string,
            nullable: true,
            description: "The partner's text, or the declineCode when the system declined.",
          }
        declineCode:
          allOf:
            - { $ref: '#/components/schemas/DeclineCode' }
          nullable: true
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        responseDeadlineAt: { type: string, format: date-time }
        checkedInAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
        localDate: { type: string, format: date }
        offeringTitle: { type: string }
        thumbnailUrl: { type: string, nullable: true }
        meetingPointLabel: { type: string }
        timezone: { type: string }
        arrivedCount: { type: integer, nullable: true, description: Participants who arrived; null without a check-in. }
        note: { type: string, description: Private to the partner. }
        settlementId: { type: string, format: uuid, nullable: true }
        allowedActions:
          type: array
          items: { $ref: '#/components/schemas/BookingAction' }
        activity:
          type: array
          items: { $ref: '#/components/schemas/BookingEvent' }
          description: Newest first. Absent in lists and check-in responses.
    BookingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Booking' }
        nextCursor: { type: string, nullable: true }
    BookingPatch:
      type: object
      properties:
        note:
          type: string
          maxLength: 2000
          x-oapi-codegen-extra-tags: { mod: trim, binding: 'omitempty,text,max=2000' }
        arrivedCount:
          type: integer
          minimum: 1
          maximum: 100000
          x-oapi-codegen-extra-tags: { binding: 'omitempty,min=1,max=100000' }
    DeclineInput:
      type: object
      required: [reason]
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
          x-oapi-codegen-extra-tags: { mod: trim, binding: 'required,text,max=500' }
    CheckInInput:
      type: object
      required: [qrToken]
      properties:
        qrToken: { type: string, description: Any scanned or typed text; a malformed code is rejected as not_found. }
        attemptId:
          type: string
          maxLength: 64
          description: Client-generated; a retry with the same value is green again.
          x-oapi-codegen-extra-tags: { binding: 'omitempty,text,max=64' }
    ManualCheckInInput:
      type: object
      properties:
        attemptId:
          type: string
          maxLength: 64
          x-oapi-codegen-extra-tags: { binding: 'omitempty,text,max=64' }
    CheckInResult:
      type: string
      enum: [checked_in, already_checked_in, rejected]
    CheckInReason:
      type: string
      enum: [not_found, invalid_status, too_early, too_late]
    Attendance:
      type: object
      required: [arrivedGuestCount, expectedGuestCount]
      properties:
        arrivedGuestCount: { type: integer }
        expectedGuestCount: { type: integer }
    CheckInResponse:
      type: object
      required: [result]
      properties:
        result: { $ref: '#/components/schemas/CheckInResult' }
        reason: { $ref: '#/components/schemas/CheckInReason' }
        booking: { $ref: '#/components/schemas/Booking' }
        attendance: { $ref: '#/components/schemas/Attendance' }
    SenderRole:
      type: string
      enum: [partner, traveler]
    ThreadCloseReason:
      type: string
      enum: [cancelled, expired]
    Message:
      type: object
      required: [id, threadId, senderRole, text, sentAt, readAt]
      properties:
        id: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        senderRole: { $ref: '#/components/schemas/SenderRole' }
        text: { type: string }
        sentAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time, nullable: true }
    MessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Message' }
        nextCursor: { type: string, nullable: true }
    MessageInput:
      type: object
      required: [id, text]
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: required }
          description: Client-generated; a resend stores nothing new.
        text:
          type: string
          minLength: 1
          maxLength: 2000
          x-oapi-codegen-extra-tags: { mod: trim, binding: 'required,text,max=2000' }
    BroadcastResult:
      type: object
      required: [recipientCount]
      properties:
        recipientCount: { type: integer }
    ChatThread:
      type: object
      required:
        [
          id,
          bookingId,
          partnerId,
          travelerId,
          lastMessageAt,
          unreadForPartner,
          closedAt,
          closeReason,
          lastMessage,
          travelerFirstName,
          participants,
          bookingStatus,
          offeringTitle,
          thumbnailUrl,
          startsAt,
          timezone,
        ]
      properties:
        id: { type: string, format: uuid }
        bookingId: { type: string, format: uuid }
        partnerId: { type: string, format: uuid }
        travelerId: { type: string }
        lastMessageAt: { type: string, format: date-time }
        unreadForPartner: { type: integer }
        closedAt: { type: string, format: date-time, nullable: true }
        closeReason:
          allOf:
            - { $ref: '#/components/schemas/ThreadCloseReason' }
          nullable: true
        lastMessage:
          allOf:
            - { $ref: '#/components/schemas/Message' }
          nullable: true
        travelerFirstName: { type: string }
        participants: { type: integer }
        bookingStatus: { $ref: '#/components/schemas/BookingStatus' }
        offeringTitle: { type: string }
        thumbnailUrl: { type: string, nullable: true }
        startsAt: { type: string, format: date-time }
        timezone: { type: string }
    ChatThreadPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ChatThread' }
        nextCursor: { type: string, nullable: true }
    SavedReply:
      type: object
      required: [id, title, text]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        text: { type: string }
    SavedReplyInput:
      type: object
      required: [title, text]
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 40
          x-oapi-codegen-extra-tags: { mod: trim, binding: 'required,text,max=40' }
        text:
          type: string
          minLength: 1
          maxLength: 2000
          x-oapi-codegen-extra-tags: { mod: trim, binding: 'required,text,max=2000' }
    SavedReplyList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/SavedReply' }
    MoneyTotal:
      type: object
      required: [currency, grossMinor, feeMinor, netMinor, bookingCount]
      properties:
        currency: { type: string }
        grossMinor: { type: integer, format: int64 }
        feeMinor: { type: integer, format: int64 }
        netMinor: { type: integer, format: int64 }
        bookingCount: { type: integer }
    MonthTotals:
      type: object
      required: [month, totals]
      properties:
        month: { type: string }
        totals:
          type: array
          items: { $ref: '#/components/schemas/MoneyTotal' }
    OfferingTotal:
      type: object
      required: [offeringId, title, thumbnailUrl, currency, grossMinor, feeMinor, netMinor, bookingCount]
      properties:
        offeringId: { type: string, format: uuid }
        title: { type: string }
        thumbnailUrl: { type: string, nullable: true }
        currency: { type: string }
        grossMinor: { type: integer, format: int64 }
        feeMinor: { type: integer, format: int64 }
        netMinor: { type: integer, format: int64 }
        bookingCount: { type: integer }
    Earnings:
      type: object
      required: [month, totals, history, offerings, upcoming, noShows]
      properties:
        month: { type: string }
        totals:
          type: array
          items: { $ref: '#/components/schemas/MoneyTotal' }
          description: Completed bookings, one item per currency.
        history:
          type: array
          items: { $ref: '#/components/schemas/MonthTotals' }
          description: The block of six months, counted back from the current one, that contains `month`; oldest first.
        offerings:
          type: array
          items: { $ref: '#/components/schemas/OfferingTotal' }
        upcoming:
          type: array
          items: { $ref: '#/components/schemas/MoneyTotal' }
          description: Confirmed bookings of the month. Not income.
        noShows:
          type: array
          items: { $ref: '#/components/schemas/MoneyTotal' }
          description: no_show bookings of the month. Not income.
    SettlementStatus:
      type: string
      enum: [scheduled, processing, paid, failed]
    Settlement:
      type: object
      required:
        [
          id,
          partnerId,
          periodStart,
          periodEnd,
          currency,
          grossMinor,
          feeMinor,
          netMinor,
          bookingCount,
          status,
          paidAt,
          failureReason,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        partnerId: { type: string, format: uuid }
        businessName: { type: string, description: The partner's name; only in the back office's responses. }
        periodStart: { type: string, format: date }
        periodEnd: { type: string, format: date }
        currency: { type: string }
        grossMinor: { type: integer, format: int64 }
        feeMinor: { type: integer, format: int64 }
        netMinor: { type: integer, format: int64 }
        bookingCount: { type: integer }
        status: { $ref: '#/components/schemas/SettlementStatus' }
        paidAt: { type: string, format: date-time, nullable: true }
        failureReason: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
        bookingIds:
          type: array
          items: { type: string, format: uuid }
          description: Absent with `includeBookingIds=false`.
    SettlementPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Settlement' }
        nextCursor: { type: string, nullable: true }
    SettlementRunInput:
      type: object
      required: [periodStart, periodEnd]
      properties:
        periodStart:
          type: string
          format: date
          x-oapi-codegen-extra-tags: { binding: required }
        periodEnd:
          type: string
          format: date
          x-oapi-codegen-extra-tags: { binding: required }
    SettlementPatch:
      type: object
      required: [status]
      properties:
        status:
          allOf:
            - { $ref: '#/components/schemas/SettlementStatus' }
          x-oapi-codegen-extra-tags: { binding: 'required,oneof=scheduled processing paid failed' }
        failureReason:
          type: string
          maxLength: 500
          x-oapi-codegen-extra-tags: { mod: trim, binding: 'omitempty,text,max=500' }
    Home:
      type: object
      required:
        [
          today,
          hasOfferings,
          todaySessions,
          todayGuestCount,
          nextSession,
          pendingBookingCount,
          pendingBookings,
          unreadMessageCount,
          unreadThreads,
          monthEarnings,
          uncheckedSessions,
          unbookableOfferings,
        ]
      properties:
        today: { type: string, format: date, description: In the profile's timezone. }
        hasOfferings: { type: boolean }
        todaySessions:
          type: array
          items: { $ref: '#/components/schemas/Session' }
        todayGuestCount: { type: integer }
        nextSession:
          allOf:
            - { $ref: '#/components/schemas/Session' }
          nullable: true
          description: The first session after today, when none is left today.
        pendingBookingCount: { type: integer }
        pendingBookings:
          type: array
          items: { $ref: '#/components/schemas/Booking' }
          description: The 5 with the nearest response deadline.
        unreadMessageCount: { type: integer }
        unreadThreads:
          type: array
          items: { $ref: '#/components/schemas/ChatThread' }
          description: The 5 most recent.
        monthEarnings:
          type: array
          items: { $ref: '#/components/schemas/MoneyTotal' }
        uncheckedSessions:
          type: array
          items: { $ref: '#/components/schemas/Session' }
          description: Sessions that ended in the last 48 hours with uncheckedBookingCount above 0.
        unbookableOfferings:
          type: array
          items: { $ref: '#/components/schemas/OfferingSummary' }
          description: Published offerings with no bookable session.
    GeoSearchResult:
      type: object
      required: [label, lat, lng, timezone]
      properties:
        label: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        timezone: { type: string }
    GeoSearchResultList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/GeoSearchResult' }
    ConsumerOffering:
      type: object
      required:
        [
          id,
          partnerId,
          kind,
          title,
          description,
          category,
          priceMinor,
          currency,
          minGroup,
          maxGroup,
          durationMin,
          languages,
          meetingPoint,
          photos,
          cancelPolicy,
          status,
          timezone,
          bookingCutoffMin,
          instantConfirmation,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        partnerId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/OfferingKind' }
        title: { type: string }
        description: { type: string }
        category: { type: string }
        priceMinor: { type: integer, format: int64 }
        currency: { type: string }
        minGroup: { type: integer }
        maxGroup: { type: integer }
        durationMin: { type: integer }
        languages:
          type: array
          items: { type: string }
        meetingPoint:
          allOf:
            - { $ref: '#/components/schemas/MeetingPoint' }
          nullable: true
        photos:
          type: array
          items: { type: string }
          description: URL paths of the display-size photos, cover first.
        cancelPolicy: { $ref: '#/components/schemas/CancelPolicy' }
        status: { $ref: '#/components/schemas/OfferingStatus' }
        timezone: { type: string }
        bookingCutoffMin: { type: integer }
        instantConfirmation: { type: boolean }
        updatedAt: { type: string, format: date-time }
    ConsumerOfferingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ConsumerOffering' }
        nextCursor: { type: string, nullable: true }
    ConsumerSession:
      type: object
      required: [id, offeringId, startsAt, endsAt, capacity, bookedCount, status]
      properties:
        id: { type: string, format: uuid }
        offeringId: { type: string, format: uuid }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        capacity: { type: integer }
        bookedCount: { type: integer }
        status: { $ref: '#/components/schemas/SessionStatus' }
    ConsumerSessionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ConsumerSession' }
        nextCursor: { type: string, nullable: true }
    ConsumerBookingInput:
      type: object
      required:
        [id, sessionId, travelerId, travelerFirstName, participants, participantNames, currency, totalMinor, feeMinor]
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: required }
          description: Client-generated; a retry answers 200 with the same booking.
        sessionId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: required }
        travelerId:
          type: string
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags: { mod: trim, binding: 'required,text,max=200' }
        travelerFirstName:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags: { mod: trim, binding: 'required,text,max=100' }
        participants:
          type: integer
          minimum: 1
          maximum: 100000
          x-oapi-codegen-extra-tags: { binding: 'min=1,max=100000' }
        participantNames:
          type: array
          items: { type: string, maxLength: 100 }
          maxItems: 1000
          x-oapi-codegen-extra-tags: { mod: 'dive,trim', binding: 'max=1000,dive,required,text,max=100' }
        currency:
          type: string
          description: ISO 4217 code.
          x-oapi-codegen-extra-tags: { mod: 'trim,ucase', binding: 'required,currency' }
        totalMinor:
          type: integer
          format: int64
          minimum: 0
          x-oapi-codegen-extra-tags: { binding: min=0 }
        feeMinor:
          type: integer
          format: int64
          minimum: 0
          x-go-type: '*int64'
          x-oapi-codegen-extra-tags: { binding: 'required,min=0' }
    ConsumerBooking:
      type: object
      required:
        [
          id,
          reference,
          sessionId,
          offeringId,
          partnerId,
          threadId,
          travelerId,
          travelerFirstName,
          participants,
          participantNames,
          currency,
          unitPriceMinor,
          totalMinor,
          feeMinor,
          cancelPolicy,
          status,
          declineReason,
          declineCode,
          startsAt,
          endsAt,
          responseDeadlineAt,
          checkedInAt,
          createdAt,
          qrToken,
        ]
      properties:
        id: { type: string, format: uuid }
        reference: { type: string }
        sessionId: { type: string, format: uuid }
        offeringId: { type: string, format: uuid }
        partnerId: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        travelerId: { type: string }
        travelerFirstName: { type: string }
        participants: { type: integer }
        participantNames:
          type: array
          items: { type: string }
        currency: { type: string }
        unitPriceMinor: { type: integer, format: int64 }
        totalMinor: { type: integer, format: int64 }
        feeMinor: { type: integer, format: int64 }
        cancelPolicy: { $ref: '#/components/schemas/CancelPolicy' }
        status: { $ref: '#/components/schemas/BookingStatus' }
        declineReason:
          {
            type: string,
            nullable: true,
            description: "The partner's text, or the declineCode when the system declined.",
          }
        declineCode:
          allOf:
            - { $ref: '#/components/schemas/DeclineCode' }
          nullable: true
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        responseDeadlineAt: { type: string, format: date-time }
        checkedInAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
        qrToken: { type: string }
    TravelerNotificationType:
      type: string
      enum:
        [
          booking_requested,
          booking_confirmed,
          booking_declined,
          booking_cancelled_by_traveler,
          booking_cancelled_by_partner,
          booking_completed,
          booking_no_show,
          meeting_point_changed,
          message_received,
        ]
    TravelerNotification:
      type: object
      required: [id, type, bookingId, travelerId, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/TravelerNotificationType' }
        bookingId: { type: string, format: uuid }
        travelerId: { type: string }
        createdAt: { type: string, format: date-time }
    TravelerNotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/TravelerNotification' }
        nextCursor: { type: string, nullable: true }
    AcknowledgeInput:
      type: object
      required: [ids]
      properties:
        ids:
          type: array
          items: { type: string, format: uuid }
          maxItems: 1000
          x-oapi-codegen-extra-tags: { binding: max=1000 }
    SocketAck:
      type: object
      description: >-
        Acknowledges each client event. `message` answers `message:send`. Any event may be refused
        with `unavailable` or `internal`. A refused handshake has its code as the error message:
        `unauthorized`, `unavailable`, `profile_required` or `deletion_pending`. When a token
        expires or is revoked, or events were lost, the server closes the transport, and the client
        reconnects and refetches.
      required: [ok]
      properties:
        ok: { type: boolean }
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { $ref: '#/components/schemas/Message' }
    ThreadJoinPayload:
      type: object
      description: Client event `thread:join`.
      required: [threadId]
      properties:
        threadId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: required }
    MessageSendPayload:
      type: object
      description: Client event `message:send`.
      required: [threadId, id, text]
      properties:
        threadId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: required }
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: required }
        text:
          type: string
          minLength: 1
          maxLength: 2000
          x-oapi-codegen-extra-tags: { mod: trim, binding: 'required,text,max=2000' }
    MessageReadPayload:
      type: object
      description: "Client event `message:read`: marks the traveler's messages up to messageId as read."
      required: [threadId, messageId]
      properties:
        threadId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: required }
        messageId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: required }
    MessageReadEvent:
      type: object
      description: "Server event `message:read`: readerRole has read the other side's messages up to messageId."
      required: [threadId, messageId, readerRole, readAt]
      properties:
        threadId: { type: string, format: uuid }
        messageId: { type: string, format: uuid }
        readerRole: { $ref: '#/components/schemas/SenderRole' }
        readAt: { type: string, format: date-time }
    ThreadClosedEvent:
      type: object
      description: Server event `thread:closed`.
      required: [threadId]
      properties:
        threadId: { type: string, format: uuid }
    BookingUpdatedEvent:
      type: object
      description: Server event `booking:updated`.
      required: [bookingId, sessionId]
      properties:
        bookingId: { type: string, format: uuid }
        sessionId: { type: string, format: uuid }
    OfferingUpdatedEvent:
      type: object
      description: 'Server event `offering:updated`: the offering or its sessions changed.'
      required: [offeringId]
      properties:
        offeringId: { type: string, format: uuid }
    SettlementUpdatedEvent:
      type: object
      description: Server event `settlement:updated`.
      required: [settlementId]
      properties:
        settlementId: { type: string, format: uuid }
    PartnerNotificationType:
      type: string
      enum:
        [booking_requested, booking_confirmed, request_expiring, booking_cancelled, message_received, settlement_failed]
    PartnerNotification:
      type: object
      description: Server event `notification:new`, sent only when the matching toggle is on.
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/PartnerNotificationType' }
        bookingId: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        settlementId: { type: string, format: uuid }
        travelerFirstName: { type: string }
        offeringTitle: { type: string }
        participants: { type: integer }
        text: { type: string }
    DeviceToken:
      type: object
      required: [id, partnerId, token, platform]
      properties:
        id: { type: string, format: uuid }
        partnerId: { type: string, format: uuid }
        token: { type: string }
        platform: { $ref: '#/components/schemas/DevicePlatform' }
    UpdatedCount:
      type: object
      required: [updatedCount]
      properties:
        updatedCount: { type: integer }
