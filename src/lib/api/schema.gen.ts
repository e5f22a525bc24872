// Generated from server/openapi.yaml by `npm run generate`. Do not edit.
export interface paths {
    "/healthz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The process is up */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        /** The process is up */
        head: operations["headHealth"];
        patch?: never;
        trace?: never;
    };
    "/readyz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The database is reachable */
        get: operations["getReadiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create an account */
        post: operations["signUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in */
        post: operations["signIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Rotate the token pair */
        post: operations["refreshTokens"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke this device's tokens and its DeviceToken */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/forgot": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Queue a reset e-mail; 202 for any address */
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The form that a reset link opens */
        get: operations["getPasswordResetPage"];
        put?: never;
        /** Consume a reset code */
        post: operations["resetPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The signed-in account */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Change the password and sign out other devices */
        post: operations["changePassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** All data of the account */
        get: operations["exportAccount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The bookings that block a deletion request */
        get: operations["getDeletionBlockers"];
        put?: never;
        /**
         * Request erasure in 30 days; 409 while future confirmed bookings exist
         * @description An account without a profile is deleted at once.
         */
        post: operations["requestDeletion"];
        /** Withdraw the deletion request */
        delete: operations["cancelDeletion"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The profile; 404 before set-up */
        get: operations["getProfile"];
        /** Create or update the profile */
        put: operations["saveProfile"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notification-settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The toggles for local notifications and e-mail */
        get: operations["getNotificationSettings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change toggles */
        patch: operations["updateNotificationSettings"];
        trace?: never;
    };
    "/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Store a DeviceToken, or reassign it to this partner */
        post: operations["registerDevice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/home": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** All that Home shows */
        get: operations["getHome"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offerings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Offerings, newest first */
        get: operations["listOfferings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offerings/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One offering */
        get: operations["getOffering"];
        /**
         * Create or update; 409 for a stale version with other content
         * @description `version` 0 creates the offering. A higher `version` of a deleted offering is 404.
         */
        put: operations["saveOffering"];
        post?: never;
        /** Delete a draft */
        delete: operations["deleteOffering"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offerings/{id}/publish": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Publish; 422 lists every unmet requirement
         * @description The errors are `required` on title, description, photos, priceMinor, minGroup, maxGroup, durationMin, meetingPoint, meetingPoint.label and sessions; `too_short` on title; and `below_min_group` on maxGroup.
         */
        post: operations["publishOffering"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offerings/{id}/pause": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Hide from travelers */
        post: operations["pauseOffering"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offerings/{id}/resume": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Show to travelers again */
        post: operations["resumeOffering"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offerings/{id}/archive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Archive; 409 while future confirmed bookings exist */
        post: operations["archiveOffering"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offerings/{id}/duplicate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Copy into a new draft without sessions */
        post: operations["duplicateOffering"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offerings/{id}/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Append a photo of at most 15 MiB and 50 megapixels
         * @description Too many bytes are 413. The field errors are `unsupported_image` and `too_large` (pixels) on file, and `too_many` on photos.
         */
        post: operations["uploadPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offerings/{id}/photo-order": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Move the listed photos to the front, in this order */
        put: operations["reorderPhotos"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offerings/{id}/photos/{photoId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a photo */
        delete: operations["deletePhoto"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/{fileName}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A photo file */
        get: operations["getPhotoFile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offerings/{id}/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** An offering's sessions by start time */
        get: operations["listOfferingSessions"];
        put?: never;
        /** Create at most 1,000 sessions */
        post: operations["createSessions"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offerings/{id}/sessions/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** What createSessions would do */
        post: operations["previewSessions"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Sessions of all offerings by start time */
        get: operations["listSessions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One session */
        get: operations["getSession"];
        put?: never;
        post?: never;
        /** Delete a session that has no booking */
        delete: operations["deleteSession"];
        options?: never;
        head?: never;
        /** Change capacity, or stop or resume sales */
        patch: operations["updateSession"];
        trace?: never;
    };
    "/sessions/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel a session and its bookings */
        post: operations["cancelSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{id}/accept-bookings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept those of the listed bookings that can still be accepted */
        post: operations["acceptSessionBookings"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{id}/complete-bookings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Complete those of the listed bookings that can still be completed */
        post: operations["completeSessionBookings"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Post one message to the open thread of each booking that holds seats */
        post: operations["messageSessionGuests"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/session-changes/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** What applySessionChange would do */
        post: operations["previewSessionChange"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/session-changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Change at most 1,000 sessions of a date range, all or nothing */
        post: operations["applySessionChange"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calendar": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Session counts for each day of a month */
        get: operations["getCalendar"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calendar-feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The private feed address, if one exists */
        get: operations["getCalendarFeed"];
        put?: never;
        /** Create a feed address and revoke the previous one */
        post: operations["createCalendarFeed"];
        /** Revoke the feed address */
        delete: operations["deleteCalendarFeed"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calendar-feeds/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** iCalendar of booked sessions, without traveler names */
        get: operations["getCalendarFeedFile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Bookings by start time; descending for the past and cancelled tabs and for a search of all tabs
         * @description A term of `q` with fewer than 3 characters matches only the start of a word.
         */
        get: operations["listBookings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One booking with its activity */
        get: operations["getBooking"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Set the private note or the number of arrived participants */
        patch: operations["updateBooking"];
        trace?: never;
    };
    "/bookings/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept a pending booking */
        post: operations["acceptBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline a pending booking */
        post: operations["declineBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel a confirmed booking */
        post: operations["cancelBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings/{id}/complete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark a confirmed or no_show booking completed */
        post: operations["completeBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings/{id}/check-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Check in without a code, by the rules of a scan */
        post: operations["checkInBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings/{id}/undo-check-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Remove the check-in of a confirmed booking */
        post: operations["undoCheckIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checkin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Check in by ticket code */
        post: operations["checkInTicket"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Threads, most recent first
         * @description `unread=false` and `hasMessages=false` apply no filter.
         */
        get: operations["listThreads"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One thread */
        get: operations["getThread"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Messages, newest first */
        get: operations["listMessages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/saved-replies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Saved replies, oldest first */
        get: operations["listSavedReplies"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/saved-replies/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Create or update a saved reply; at most 50 exist
         * @description The 51st reply is 422 with `too_many` on savedReplies.
         */
        put: operations["saveSavedReply"];
        post?: never;
        /** Delete a saved reply */
        delete: operations["deleteSavedReply"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/earnings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A month's income */
        get: operations["getEarnings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/earnings/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A month's completed bookings */
        get: operations["exportEarnings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/settlements": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Settlements, newest first */
        get: operations["listSettlements"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/settlements/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One settlement */
        get: operations["getSettlement"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/settlements/{id}/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A settlement's bookings */
        get: operations["exportSettlement"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/geo/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Search the bundled place data; the position only ranks
         * @description Finds towns, regions, countries, airports and pasted coordinates, and an address by its town. The data holds no streets or landmarks.
         */
        get: operations["searchGeo"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consumer/offerings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Published offerings, newest first */
        get: operations["listConsumerOfferings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consumer/offerings/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One published offering */
        get: operations["getConsumerOffering"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consumer/offerings/{id}/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Bookable sessions by start time */
        get: operations["listConsumerSessions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consumer/bookings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Store a paid booking
         * @description A group size outside minGroup and maxGroup is 422 on participants. The 409 codes are `not_on_sale`, `no_seats`, `price_mismatch`, and `id_conflict` for an id that has another sessionId or travelerId.
         */
        post: operations["createConsumerBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consumer/bookings/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One booking with its qrToken */
        get: operations["getConsumerBooking"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consumer/bookings/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel as the traveler */
        post: operations["cancelConsumerBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consumer/threads/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Messages, newest first */
        get: operations["listConsumerMessages"];
        put?: never;
        /**
         * Send as the traveler
         * @description The id of a stored message with other text is 409 `id_conflict`. A closed thread is 409 `thread_closed`.
         */
        post: operations["sendConsumerMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consumer/threads/{id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark the partner's messages as read */
        post: operations["readConsumerThread"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consumer/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Unacknowledged notifications, oldest first */
        get: operations["listTravelerNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consumer/notifications/acknowledge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Remove delivered notifications */
        post: operations["acknowledgeTravelerNotifications"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/back-office/settlement-runs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Queue a settlement run */
        post: operations["requestSettlementRun"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/back-office/settlements": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Settlements of all partners, newest first */
        get: operations["listBackOfficeSettlements"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/back-office/settlements/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change a settlement's status */
        patch: operations["updateSettlement"];
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @description RFC 9457 problem details. Clients act on `code`; `detail` is for developers. */
        Problem: {
            title: string;
            status: number;
            code: components["schemas"]["ErrorCode"];
            detail: string;
            errors?: components["schemas"]["FieldError"][];
        };
        /** @enum {string} */
        ErrorCode: "malformed_request" | "unauthorized" | "invalid_credentials" | "not_found" | "payload_too_large" | "validation_failed" | "rate_limited" | "internal" | "unavailable" | "email_taken" | "profile_required" | "deletion_pending" | "deletion_blocked" | "version_conflict" | "invalid_transition" | "deadline_passed" | "archive_blocked" | "has_active_bookings" | "session_has_bookings" | "no_seats" | "not_on_sale" | "price_mismatch" | "id_conflict" | "thread_closed" | "invalid_payload";
        FieldError: {
            /** @description Dotted path of the request field, such as `meetingPoint.label`. */
            field: string;
            code: components["schemas"]["FieldErrorCode"];
            /**
             * Format: int64
             * @description The bound that the value violates.
             */
            limit?: number;
        };
        /** @enum {string} */
        FieldErrorCode: "required" | "invalid" | "too_short" | "too_long" | "too_small" | "too_large" | "too_few" | "too_many" | "in_past" | "before_start" | "below_min_group" | "below_booked_count" | "incorrect" | "taken" | "unsupported_image";
        Credentials: {
            email: string;
            /** @description 8 characters to 72 bytes. */
            password: string;
        };
        TokenPair: {
            accessToken: string;
            refreshToken: string;
        };
        RefreshTokenInput: {
            refreshToken: string;
        };
        ForgotPasswordInput: {
            email: string;
        };
        ResetPasswordInput: {
            code: string;
            /** @description 8 characters to 72 bytes. */
            password: string;
        };
        ChangePasswordInput: {
            currentPassword: string;
            /** @description 8 characters to 72 bytes. */
            newPassword: string;
        };
        /** @enum {string} */
        PartnerType: "host" | "tour_operator" | "event_organizer";
        ProfileInput: {
            businessName: string;
            partnerType: components["schemas"]["PartnerType"];
            phone: string;
            /** @description ISO 3166-1 alpha-2 region for reading a national number or a 00 prefix. */
            phoneRegion?: string;
            /** @description ISO 4217 code. */
            currency: string;
            /** @description IANA zone name. */
            timezone: string;
        };
        PartnerProfile: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            authUserId: string;
            businessName: string;
            partnerType: components["schemas"]["PartnerType"];
            /** @description E.164. */
            phone: string;
            /** @description The same number, with its digits grouped for display. */
            formattedPhone: string;
            currency: string;
            timezone: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            deletionRequestedAt: string | null;
        };
        Account: {
            /** Format: uuid */
            id: string;
            email: string;
            profile: components["schemas"]["PartnerProfile"] | null;
            /**
             * Format: date-time
             * @description When the account will be erased, if deletion was requested.
             */
            erasureAt: string | null;
        };
        DeletionBlockers: {
            bookingCount: number;
            /** @description The first 30 future confirmed bookings. */
            bookings: components["schemas"]["Booking"][];
        };
        NotificationSettings: {
            newBookings: boolean;
            expiringRequests: boolean;
            cancellations: boolean;
            messages: boolean;
            settlements: boolean;
        };
        /** @description Omitted toggles keep their value. */
        NotificationSettingsInput: {
            newBookings?: boolean;
            expiringRequests?: boolean;
            cancellations?: boolean;
            messages?: boolean;
            settlements?: boolean;
        };
        /** @enum {string} */
        DevicePlatform: "ios" | "android";
        DeviceInput: {
            token: string;
            platform: components["schemas"]["DevicePlatform"];
        };
        /** @enum {string} */
        OfferingKind: "experience" | "event";
        /** @enum {string} */
        OfferingStatus: "draft" | "published" | "paused" | "archived";
        /** @enum {string} */
        CancelPolicy: "flexible" | "moderate" | "strict";
        /** @enum {string} */
        OfferingAction: "edit" | "publish" | "pause" | "resume" | "archive" | "duplicate" | "delete" | "add_sessions";
        MeetingPoint: {
            label: string;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
        };
        MeetingPointInput: {
            label: string;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
        };
        /** @description A draft may be incomplete: empty text and 0 mean "not set". Publishing needs a title of 5 characters or more. */
        OfferingInput: {
            /** @description 0 to create, else the version that was edited. */
            version: number;
            kind?: components["schemas"]["OfferingKind"];
            title: string;
            description: string;
            category: string;
            /** Format: int64 */
            priceMinor: number;
            /** @description ISO 4217 code. */
            currency?: string;
            minGroup: number;
            maxGroup: number;
            durationMin: number;
            /** @description BCP 47 tags. */
            languages: string[];
            meetingPoint?: components["schemas"]["MeetingPointInput"] | null;
            cancelPolicy?: components["schemas"]["CancelPolicy"];
            /** @description IANA zone name. */
            timezone?: string;
            /** @description Sales stop this many minutes before a session starts. */
            bookingCutoffMin?: number;
            instantConfirmation?: boolean;
        };
        Photo: {
            /** Format: uuid */
            id: string;
            url: string;
            thumbnailUrl: string;
        };
        PhotoOrderInput: {
            photoIds: string[];
        };
        Offering: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            partnerId: string;
            kind: components["schemas"]["OfferingKind"];
            title: string;
            description: string;
            category: string;
            /** Format: int64 */
            priceMinor: number;
            currency: string;
            minGroup: number;
            maxGroup: number;
            durationMin: number;
            languages: string[];
            meetingPoint: components["schemas"]["MeetingPoint"] | null;
            /** @description URL paths of the display-size photos, cover first. */
            photos: string[];
            cancelPolicy: components["schemas"]["CancelPolicy"];
            status: components["schemas"]["OfferingStatus"];
            timezone: string;
            bookingCutoffMin: number;
            instantConfirmation: boolean;
            /** Format: date-time */
            updatedAt: string;
            version: number;
            /** @description The photos in the same order, with ids and thumbnails. */
            photoDetails: components["schemas"]["Photo"][];
            /**
             * Format: date-time
             * @description Start of the next future session that is not cancelled.
             */
            nextSessionStartsAt: string | null;
            hasBookableSession: boolean;
            allowedActions: components["schemas"]["OfferingAction"][];
        };
        OfferingCounts: {
            draft: number;
            published: number;
            paused: number;
            archived: number;
        };
        OfferingPage: {
            items: components["schemas"]["Offering"][];
            nextCursor: string | null;
            counts: components["schemas"]["OfferingCounts"];
        };
        OfferingSummary: {
            /** Format: uuid */
            id: string;
            title: string;
            thumbnailUrl: string | null;
        };
        /** @enum {string} */
        SessionStatus: "open" | "full" | "cancelled" | "completed";
        /** @enum {string} */
        SessionAction: "edit_capacity" | "stop_sales" | "resume_sales" | "cancel" | "delete" | "message";
        Session: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            offeringId: string;
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            capacity: number;
            bookedCount: number;
            status: components["schemas"]["SessionStatus"];
            offeringTitle: string;
            thumbnailUrl: string | null;
            timezone: string;
            /** Format: date */
            localDate: string;
            salesStopped: boolean;
            /** @description Pending and confirmed bookings. */
            activeBookingCount: number;
            pendingBookingCount: number;
            /** @description Confirmed and no_show bookings without a check-in. */
            uncheckedBookingCount: number;
            /** @description Participants of confirmed, completed and no_show bookings. */
            expectedGuestCount: number;
            arrivedGuestCount: number;
            allowedActions: components["schemas"]["SessionAction"][];
        };
        SessionPage: {
            items: components["schemas"]["Session"][];
            nextCursor: string | null;
        };
        SessionList: {
            items: components["schemas"]["Session"][];
        };
        /** @description Local dates and times in the offering's timezone. `endDate` and `weekdays` make a weekly repeat. */
        ScheduleInput: {
            /** Format: date */
            startDate: string;
            startTimes: string[];
            capacity: number;
            /** Format: date */
            endDate?: string;
            /** @description 1 is Monday, 7 is Sunday. */
            weekdays?: number[];
        };
        SchedulePreview: {
            /** @description The sessions that the same input would create. */
            startInstants: string[];
            /** @description Start times that are past or exist already. */
            skippedCount: number;
        };
        SessionPatch: {
            capacity?: number;
            salesStopped?: boolean;
        };
        CancellationInput: {
            /** @description Posted to each affected thread before it closes. */
            message?: string;
        };
        BookingIdsInput: {
            bookingIds: string[];
        };
        BookingCount: {
            /** @description Bookings whose status changed. */
            bookingCount: number;
        };
        /** @enum {string} */
        SessionChangeAction: "stop_sales" | "resume_sales" | "set_capacity" | "cancel";
        SessionChangeInput: {
            action: components["schemas"]["SessionChangeAction"];
            offeringIds: string[];
            /** Format: date */
            from: string;
            /** Format: date */
            to: string;
            capacity?: number;
            message?: string;
        };
        SessionChangeSummary: {
            sessionCount: number;
            bookingCount: number;
            guestCount: number;
            /** @description The first 30 affected sessions. */
            sessions: components["schemas"]["Session"][];
            /** @description The first 30 sessions whose bookedCount exceeds the new capacity. */
            blockingSessions: components["schemas"]["Session"][];
        };
        CalendarDay: {
            /** Format: date */
            date: string;
            openCount: number;
            fullCount: number;
            stoppedCount: number;
            cancelledCount: number;
            completedCount: number;
            bookedCount: number;
        };
        Calendar: {
            /** @description Only days that have a session. */
            days: components["schemas"]["CalendarDay"][];
        };
        CalendarFeed: {
            url: string | null;
        };
        /** @enum {string} */
        BookingStatus: "pending" | "confirmed" | "declined" | "cancelled_by_traveler" | "cancelled_by_partner" | "completed" | "no_show";
        /** @enum {string} */
        BookingTab: "pending" | "confirmed" | "past" | "cancelled";
        /** @enum {string} */
        DeclineCode: "deadline_passed" | "offering_archived" | "account_deletion";
        /** @enum {string} */
        BookingAction: "accept" | "decline" | "cancel" | "complete" | "check_in" | "undo_check_in" | "set_arrived_count";
        /** @enum {string} */
        CheckInMethod: "qr" | "manual";
        /** @enum {string} */
        Actor: "partner" | "traveler" | "system";
        /** @enum {string} */
        BookingEventType: "created" | "confirmed" | "declined" | "cancelled_by_traveler" | "cancelled_by_partner" | "completed" | "no_show" | "checked_in" | "check_in_undone";
        BookingEvent: {
            type: components["schemas"]["BookingEventType"];
            actor: components["schemas"]["Actor"];
            checkInMethod: components["schemas"]["CheckInMethod"] | null;
            /** Format: date-time */
            createdAt: string;
        };
        Booking: {
            /** Format: uuid */
            id: string;
            reference: string;
            /** Format: uuid */
            sessionId: string;
            /** Format: uuid */
            offeringId: string;
            /** Format: uuid */
            partnerId: string;
            /** Format: uuid */
            threadId: string;
            travelerId: string;
            travelerFirstName: string;
            participants: number;
            participantNames: string[];
            currency: string;
            /** Format: int64 */
            unitPriceMinor: number;
            /** Format: int64 */
            totalMinor: number;
            /** Format: int64 */
            feeMinor: number;
            cancelPolicy: components["schemas"]["CancelPolicy"];
            status: components["schemas"]["BookingStatus"];
            /** @description The partner's text, or the declineCode when the system declined. */
            declineReason: string | null;
            declineCode: components["schemas"]["DeclineCode"] | null;
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            /** Format: date-time */
            responseDeadlineAt: string;
            /** Format: date-time */
            checkedInAt: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date */
            localDate: string;
            offeringTitle: string;
            thumbnailUrl: string | null;
            meetingPointLabel: string;
            timezone: string;
            /** @description Participants who arrived; null without a check-in. */
            arrivedCount: number | null;
            /** @description Private to the partner. */
            note: string;
            /** Format: uuid */
            settlementId: string | null;
            allowedActions: components["schemas"]["BookingAction"][];
            /** @description Newest first. Absent in lists and check-in responses. */
            activity?: components["schemas"]["BookingEvent"][];
        };
        BookingPage: {
            items: components["schemas"]["Booking"][];
            nextCursor: string | null;
        };
        BookingPatch: {
            note?: string;
            arrivedCount?: number;
        };
        DeclineInput: {
            reason: string;
        };
        CheckInInput: {
            /** @description Any scanned or typed text; a malformed code is rejected as not_found. */
            qrToken: string;
            /** @description Client-generated; a retry with the same value is green again. */
            attemptId?: string;
        };
        ManualCheckInInput: {
            attemptId?: string;
        };
        /** @enum {string} */
        CheckInResult: "checked_in" | "already_checked_in" | "rejected";
        /** @enum {string} */
        CheckInReason: "not_found" | "invalid_status" | "too_early" | "too_late";
        Attendance: {
            arrivedGuestCount: number;
            expectedGuestCount: number;
        };
        CheckInResponse: {
            result: components["schemas"]["CheckInResult"];
            reason?: components["schemas"]["CheckInReason"];
            booking?: components["schemas"]["Booking"];
            attendance?: components["schemas"]["Attendance"];
        };
        /** @enum {string} */
        SenderRole: "partner" | "traveler";
        /** @enum {string} */
        ThreadCloseReason: "cancelled" | "expired";
        Message: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            threadId: string;
            senderRole: components["schemas"]["SenderRole"];
            text: string;
            /** Format: date-time */
            sentAt: string;
            /** Format: date-time */
            readAt: string | null;
        };
        MessagePage: {
            items: components["schemas"]["Message"][];
            nextCursor: string | null;
        };
        MessageInput: {
            /**
             * Format: uuid
             * @description Client-generated; a resend stores nothing new.
             */
            id: string;
            text: string;
        };
        BroadcastResult: {
            recipientCount: number;
        };
        ChatThread: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            bookingId: string;
            /** Format: uuid */
            partnerId: string;
            travelerId: string;
            /** Format: date-time */
            lastMessageAt: string;
            unreadForPartner: number;
            /** Format: date-time */
            closedAt: string | null;
            closeReason: components["schemas"]["ThreadCloseReason"] | null;
            lastMessage: components["schemas"]["Message"] | null;
            travelerFirstName: string;
            participants: number;
            bookingStatus: components["schemas"]["BookingStatus"];
            offeringTitle: string;
            thumbnailUrl: string | null;
            /** Format: date-time */
            startsAt: string;
            timezone: string;
        };
        ChatThreadPage: {
            items: components["schemas"]["ChatThread"][];
            nextCursor: string | null;
        };
        SavedReply: {
            /** Format: uuid */
            id: string;
            title: string;
            text: string;
        };
        SavedReplyInput: {
            title: string;
            text: string;
        };
        SavedReplyList: {
            items: components["schemas"]["SavedReply"][];
        };
        MoneyTotal: {
            currency: string;
            /** Format: int64 */
            grossMinor: number;
            /** Format: int64 */
            feeMinor: number;
            /** Format: int64 */
            netMinor: number;
            bookingCount: number;
        };
        MonthTotals: {
            month: string;
            totals: components["schemas"]["MoneyTotal"][];
        };
        OfferingTotal: {
            /** Format: uuid */
            offeringId: string;
            title: string;
            thumbnailUrl: string | null;
            currency: string;
            /** Format: int64 */
            grossMinor: number;
            /** Format: int64 */
            feeMinor: number;
            /** Format: int64 */
            netMinor: number;
            bookingCount: number;
        };
        Earnings: {
            month: string;
            /** @description Completed bookings, one item per currency. */
            totals: components["schemas"]["MoneyTotal"][];
            /** @description The block of six months, counted back from the current one, that contains `month`; oldest first. */
            history: components["schemas"]["MonthTotals"][];
            offerings: components["schemas"]["OfferingTotal"][];
            /** @description Confirmed bookings of the month. Not income. */
            upcoming: components["schemas"]["MoneyTotal"][];
            /** @description no_show bookings of the month. Not income. */
            noShows: components["schemas"]["MoneyTotal"][];
        };
        /** @enum {string} */
        SettlementStatus: "scheduled" | "processing" | "paid" | "failed";
        Settlement: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            partnerId: string;
            /** @description The partner's name; only in the back office's responses. */
            businessName?: string;
            /** Format: date */
            periodStart: string;
            /** Format: date */
            periodEnd: string;
            currency: string;
            /** Format: int64 */
            grossMinor: number;
            /** Format: int64 */
            feeMinor: number;
            /** Format: int64 */
            netMinor: number;
            bookingCount: number;
            status: components["schemas"]["SettlementStatus"];
            /** Format: date-time */
            paidAt: string | null;
            failureReason: string | null;
            /** Format: date-time */
            createdAt: string;
            /** @description Absent with `includeBookingIds=false`. */
            bookingIds?: string[];
        };
        SettlementPage: {
            items: components["schemas"]["Settlement"][];
            nextCursor: string | null;
        };
        SettlementRunInput: {
            /** Format: date */
            periodStart: string;
            /** Format: date */
            periodEnd: string;
        };
        SettlementPatch: {
            status: components["schemas"]["SettlementStatus"];
            failureReason?: string;
        };
        Home: {
            /**
             * Format: date
             * @description In the profile's timezone.
             */
            today: string;
            hasOfferings: boolean;
            todaySessions: components["schemas"]["Session"][];
            todayGuestCount: number;
            /** @description The first session after today, when none is left today. */
            nextSession: components["schemas"]["Session"] | null;
            pendingBookingCount: number;
            /** @description The 5 with the nearest response deadline. */
            pendingBookings: components["schemas"]["Booking"][];
            unreadMessageCount: number;
            /** @description The 5 most recent. */
            unreadThreads: components["schemas"]["ChatThread"][];
            monthEarnings: components["schemas"]["MoneyTotal"][];
            /** @description Sessions that ended in the last 48 hours with uncheckedBookingCount above 0. */
            uncheckedSessions: components["schemas"]["Session"][];
            /** @description Published offerings with no bookable session. */
            unbookableOfferings: components["schemas"]["OfferingSummary"][];
        };
        GeoSearchResult: {
            label: string;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            timezone: string;
        };
        GeoSearchResultList: {
            items: components["schemas"]["GeoSearchResult"][];
        };
        ConsumerOffering: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            partnerId: string;
            kind: components["schemas"]["OfferingKind"];
            title: string;
            description: string;
            category: string;
            /** Format: int64 */
            priceMinor: number;
            currency: string;
            minGroup: number;
            maxGroup: number;
            durationMin: number;
            languages: string[];
            meetingPoint: components["schemas"]["MeetingPoint"] | null;
            /** @description URL paths of the display-size photos, cover first. */
            photos: string[];
            cancelPolicy: components["schemas"]["CancelPolicy"];
            status: components["schemas"]["OfferingStatus"];
            timezone: string;
            bookingCutoffMin: number;
            instantConfirmation: boolean;
            /** Format: date-time */
            updatedAt: string;
        };
        ConsumerOfferingPage: {
            items: components["schemas"]["ConsumerOffering"][];
            nextCursor: string | null;
        };
        ConsumerSession: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            offeringId: string;
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            capacity: number;
            bookedCount: number;
            status: components["schemas"]["SessionStatus"];
        };
        ConsumerSessionPage: {
            items: components["schemas"]["ConsumerSession"][];
            nextCursor: string | null;
        };
        ConsumerBookingInput: {
            /**
             * Format: uuid
             * @description Client-generated; a retry answers 200 with the same booking.
             */
            id: string;
            /** Format: uuid */
            sessionId: string;
            travelerId: string;
            travelerFirstName: string;
            participants: number;
            participantNames: string[];
            /** @description ISO 4217 code. */
            currency: string;
            /** Format: int64 */
            totalMinor: number;
            /** Format: int64 */
            feeMinor: number;
        };
        ConsumerBooking: {
            /** Format: uuid */
            id: string;
            reference: string;
            /** Format: uuid */
            sessionId: string;
            /** Format: uuid */
            offeringId: string;
            /** Format: uuid */
            partnerId: string;
            /** Format: uuid */
            threadId: string;
            travelerId: string;
            travelerFirstName: string;
            participants: number;
            participantNames: string[];
            currency: string;
            /** Format: int64 */
            unitPriceMinor: number;
            /** Format: int64 */
            totalMinor: number;
            /** Format: int64 */
            feeMinor: number;
            cancelPolicy: components["schemas"]["CancelPolicy"];
            status: components["schemas"]["BookingStatus"];
            /** @description The partner's text, or the declineCode when the system declined. */
            declineReason: string | null;
            declineCode: components["schemas"]["DeclineCode"] | null;
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            /** Format: date-time */
            responseDeadlineAt: string;
            /** Format: date-time */
            checkedInAt: string | null;
            /** Format: date-time */
            createdAt: string;
            qrToken: string;
        };
        /** @enum {string} */
        TravelerNotificationType: "booking_requested" | "booking_confirmed" | "booking_declined" | "booking_cancelled_by_traveler" | "booking_cancelled_by_partner" | "booking_completed" | "booking_no_show" | "meeting_point_changed" | "message_received";
        TravelerNotification: {
            /** Format: uuid */
            id: string;
            type: components["schemas"]["TravelerNotificationType"];
            /** Format: uuid */
            bookingId: string;
            travelerId: string;
            /** Format: date-time */
            createdAt: string;
        };
        TravelerNotificationPage: {
            items: components["schemas"]["TravelerNotification"][];
            nextCursor: string | null;
        };
        AcknowledgeInput: {
            ids: string[];
        };
        /** @description Acknowledges each client event. `message` answers `message:send`. Any event may be refused with `unavailable` or `internal`. A refused handshake has its code as the error message: `unauthorized`, `unavailable`, `profile_required` or `deletion_pending`. When a token expires or is revoked, or events were lost, the server closes the transport, and the client reconnects and refetches. */
        SocketAck: {
            ok: boolean;
            code?: components["schemas"]["ErrorCode"];
            message?: components["schemas"]["Message"];
        };
        /** @description Client event `thread:join`. */
        ThreadJoinPayload: {
            /** Format: uuid */
            threadId: string;
        };
        /** @description Client event `message:send`. */
        MessageSendPayload: {
            /** Format: uuid */
            threadId: string;
            /** Format: uuid */
            id: string;
            text: string;
        };
        /** @description Client event `message:read`: marks the traveler's messages up to messageId as read. */
        MessageReadPayload: {
            /** Format: uuid */
            threadId: string;
            /** Format: uuid */
            messageId: string;
        };
        /** @description Server event `message:read`: readerRole has read the other side's messages up to messageId. */
        MessageReadEvent: {
            /** Format: uuid */
            threadId: string;
            /** Format: uuid */
            messageId: string;
            readerRole: components["schemas"]["SenderRole"];
            /** Format: date-time */
            readAt: string;
        };
        /** @description Server event `thread:closed`. */
        ThreadClosedEvent: {
            /** Format: uuid */
            threadId: string;
        };
        /** @description Server event `booking:updated`. */
        BookingUpdatedEvent: {
            /** Format: uuid */
            bookingId: string;
            /** Format: uuid */
            sessionId: string;
        };
        /** @description Server event `offering:updated`: the offering or its sessions changed. */
        OfferingUpdatedEvent: {
            /** Format: uuid */
            offeringId: string;
        };
        /** @description Server event `settlement:updated`. */
        SettlementUpdatedEvent: {
            /** Format: uuid */
            settlementId: string;
        };
        /** @enum {string} */
        PartnerNotificationType: "booking_requested" | "booking_confirmed" | "request_expiring" | "booking_cancelled" | "message_received" | "settlement_failed";
        /** @description Server event `notification:new`, sent only when the matching toggle is on. */
        PartnerNotification: {
            type: components["schemas"]["PartnerNotificationType"];
            /** Format: uuid */
            bookingId?: string;
            /** Format: uuid */
            threadId?: string;
            /** Format: uuid */
            settlementId?: string;
            travelerFirstName?: string;
            offeringTitle?: string;
            participants?: number;
            text?: string;
        };
        DeviceToken: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            partnerId: string;
            token: string;
            platform: components["schemas"]["DevicePlatform"];
        };
        UpdatedCount: {
            updatedCount: number;
        };
    };
    responses: {
        /** @description 400 unparsable; 401 credential; 404 missing or another partner's; 409 state conflict; 413 too large; 422 field errors; 429 with Retry-After; 503 database unreachable or timeout. */
        ProblemResponse: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
    };
    parameters: {
        ResourceId: string;
        /** @description The nextCursor of the previous page. */
        Cursor: string;
        Limit: number;
        /** @description First local date, inclusive. */
        From: string;
        /** @description Last local date, inclusive. */
        To: string;
        Month: string;
        IncludeBookingIds: boolean;
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    headHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getReadiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    signUp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Credentials"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    signIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Credentials"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    refreshTokens: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenInput"];
            };
        };
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    requestPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ForgotPasswordInput"];
            };
        };
        responses: {
            /** @description Accepted */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getPasswordResetPage: {
        parameters: {
            query?: {
                code?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    resetPassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ResetPasswordInput"];
                "application/x-www-form-urlencoded": components["schemas"]["ResetPasswordInput"];
            };
        };
        responses: {
            /** @description The result page of the form's own post */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A bad code or password */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    changePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChangePasswordInput"];
            };
        };
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    exportAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        [key: string]: unknown;
                    };
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getDeletionBlockers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeletionBlockers"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    requestDeletion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Accepted */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    cancelDeletion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PartnerProfile"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    saveProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PartnerProfile"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getNotificationSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationSettings"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    updateNotificationSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NotificationSettingsInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationSettings"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    registerDevice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeviceInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeviceToken"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getHome: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Home"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listOfferings: {
        parameters: {
            query?: {
                status?: components["schemas"]["OfferingStatus"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OfferingPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getOffering: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offering"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    saveOffering: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OfferingInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offering"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    deleteOffering: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    publishOffering: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offering"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    pauseOffering: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offering"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    resumeOffering: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offering"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    archiveOffering: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offering"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    duplicateOffering: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offering"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    uploadPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                    /**
                     * Format: uuid
                     * @description Client-generated; a retry stores nothing new.
                     */
                    photoId?: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offering"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    reorderPhotos: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PhotoOrderInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offering"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    deletePhoto: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
                photoId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getPhotoFile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                fileName: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listOfferingSessions: {
        parameters: {
            query?: {
                /** @description Latest start time first. */
                descending?: boolean;
                /** @description First local date, inclusive. */
                from?: components["parameters"]["From"];
                /** @description Last local date, inclusive. */
                to?: components["parameters"]["To"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    createSessions: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ScheduleInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionList"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    previewSessions: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ScheduleInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SchedulePreview"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listSessions: {
        parameters: {
            query?: {
                /** @description First local date, inclusive. */
                from?: components["parameters"]["From"];
                /** @description Last local date, inclusive. */
                to?: components["parameters"]["To"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    deleteSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    updateSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SessionPatch"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    cancelSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["CancellationInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    acceptSessionBookings: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BookingIdsInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingCount"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    completeSessionBookings: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BookingIdsInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingCount"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    messageSessionGuests: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MessageInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BroadcastResult"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    previewSessionChange: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SessionChangeInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionChangeSummary"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    applySessionChange: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SessionChangeInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionChangeSummary"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getCalendar: {
        parameters: {
            query: {
                month: components["parameters"]["Month"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Calendar"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getCalendarFeed: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CalendarFeed"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    createCalendarFeed: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CalendarFeed"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    deleteCalendarFeed: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getCalendarFeedFile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/calendar": string;
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listBookings: {
        parameters: {
            query?: {
                tab?: components["schemas"]["BookingTab"];
                status?: components["schemas"]["BookingStatus"];
                offeringId?: string;
                sessionId?: string;
                settlementId?: string;
                currency?: string;
                /** @description First local date, inclusive. */
                from?: components["parameters"]["From"];
                /** @description Last local date, inclusive. */
                to?: components["parameters"]["To"];
                /** @description Traveler, participant or reference; ignores case and accents. */
                q?: string;
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Booking"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    updateBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BookingPatch"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Booking"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    acceptBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Booking"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    declineBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeclineInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Booking"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    cancelBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["CancellationInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Booking"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    completeBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Booking"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    checkInBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ManualCheckInInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckInResponse"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    undoCheckIn: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Booking"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    checkInTicket: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CheckInInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckInResponse"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listThreads: {
        parameters: {
            query?: {
                unread?: boolean;
                hasMessages?: boolean;
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChatThreadPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChatThread"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listMessages: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessagePage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listSavedReplies: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedReplyList"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    saveSavedReply: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SavedReplyInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedReply"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    deleteSavedReply: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getEarnings: {
        parameters: {
            query: {
                month: components["parameters"]["Month"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Earnings"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    exportEarnings: {
        parameters: {
            query: {
                month: components["parameters"]["Month"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listSettlements: {
        parameters: {
            query?: {
                includeBookingIds?: components["parameters"]["IncludeBookingIds"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SettlementPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getSettlement: {
        parameters: {
            query?: {
                includeBookingIds?: components["parameters"]["IncludeBookingIds"];
            };
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Settlement"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    exportSettlement: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    searchGeo: {
        parameters: {
            query: {
                q: string;
                lat?: number;
                lng?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GeoSearchResultList"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listConsumerOfferings: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsumerOfferingPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getConsumerOffering: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsumerOffering"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listConsumerSessions: {
        parameters: {
            query?: {
                /** @description First local date, inclusive. */
                from?: components["parameters"]["From"];
                /** @description Last local date, inclusive. */
                to?: components["parameters"]["To"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsumerSessionPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    createConsumerBooking: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ConsumerBookingInput"];
            };
        };
        responses: {
            /** @description The id exists already */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsumerBooking"];
                };
            };
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsumerBooking"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getConsumerBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsumerBooking"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    cancelConsumerBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsumerBooking"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listConsumerMessages: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessagePage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    sendConsumerMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MessageInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Message"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    readConsumerThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UpdatedCount"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listTravelerNotifications: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TravelerNotificationPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    acknowledgeTravelerNotifications: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AcknowledgeInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UpdatedCount"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    requestSettlementRun: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SettlementRunInput"];
            };
        };
        responses: {
            /** @description Accepted */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listBackOfficeSettlements: {
        parameters: {
            query?: {
                status?: components["schemas"]["SettlementStatus"];
                includeBookingIds?: components["parameters"]["IncludeBookingIds"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SettlementPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    updateSettlement: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ResourceId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SettlementPatch"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Settlement"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
}
