// Generated from server/openapi.yaml by `npm run generate`. Do not edit.
export const limits = {
  "Credentials": {
    "email": {
      "maxLength": 254
    },
    "password": {
      "minLength": 8,
      "maxLength": 72
    }
  },
  "ForgotPasswordInput": {
    "email": {
      "maxLength": 254
    }
  },
  "ResetPasswordInput": {
    "password": {
      "minLength": 8,
      "maxLength": 72
    }
  },
  "ChangePasswordInput": {
    "newPassword": {
      "minLength": 8,
      "maxLength": 72
    }
  },
  "ProfileInput": {
    "businessName": {
      "minLength": 1,
      "maxLength": 80
    },
    "phone": {
      "minLength": 1,
      "maxLength": 40
    }
  },
  "DeviceInput": {
    "token": {
      "minLength": 1,
      "maxLength": 2000
    }
  },
  "MeetingPointInput": {
    "label": {
      "maxLength": 200
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "OfferingInput": {
    "version": {
      "minimum": 0
    },
    "title": {
      "maxLength": 80
    },
    "description": {
      "maxLength": 4000
    },
    "category": {
      "maxLength": 60
    },
    "priceMinor": {
      "minimum": 0,
      "maximum": 10000000000
    },
    "minGroup": {
      "minimum": 0,
      "maximum": 100000
    },
    "maxGroup": {
      "minimum": 0,
      "maximum": 100000
    },
    "durationMin": {
      "minimum": 0,
      "maximum": 43200
    },
    "languages": {
      "maxItems": 30
    },
    "bookingCutoffMin": {
      "minimum": 0,
      "maximum": 43200
    }
  },
  "PhotoOrderInput": {
    "photoIds": {
      "minItems": 1,
      "maxItems": 10
    }
  },
  "ScheduleInput": {
    "startTimes": {
      "minItems": 1,
      "maxItems": 96
    },
    "capacity": {
      "minimum": 1,
      "maximum": 100000
    },
    "weekdays": {
      "maxItems": 7
    }
  },
  "SessionPatch": {
    "capacity": {
      "minimum": 1,
      "maximum": 100000
    }
  },
  "CancellationInput": {
    "message": {
      "maxLength": 2000
    }
  },
  "BookingIdsInput": {
    "bookingIds": {
      "minItems": 1,
      "maxItems": 1000
    }
  },
  "SessionChangeInput": {
    "offeringIds": {
      "minItems": 1,
      "maxItems": 200
    },
    "capacity": {
      "minimum": 1,
      "maximum": 100000
    },
    "message": {
      "maxLength": 2000
    }
  },
  "BookingPatch": {
    "note": {
      "maxLength": 2000
    },
    "arrivedCount": {
      "minimum": 1,
      "maximum": 100000
    }
  },
  "DeclineInput": {
    "reason": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "CheckInInput": {
    "attemptId": {
      "maxLength": 64
    }
  },
  "ManualCheckInInput": {
    "attemptId": {
      "maxLength": 64
    }
  },
  "MessageInput": {
    "text": {
      "minLength": 1,
      "maxLength": 2000
    }
  },
  "SavedReplyInput": {
    "title": {
      "minLength": 1,
      "maxLength": 40
    },
    "text": {
      "minLength": 1,
      "maxLength": 2000
    }
  },
  "SettlementPatch": {
    "failureReason": {
      "maxLength": 500
    }
  },
  "ConsumerBookingInput": {
    "travelerId": {
      "minLength": 1,
      "maxLength": 200
    },
    "travelerFirstName": {
      "minLength": 1,
      "maxLength": 100
    },
    "participants": {
      "minimum": 1,
      "maximum": 100000
    },
    "participantNames": {
      "maxItems": 1000
    },
    "totalMinor": {
      "minimum": 0
    },
    "feeMinor": {
      "minimum": 0
    }
  },
  "AcknowledgeInput": {
    "ids": {
      "maxItems": 1000
    }
  },
  "MessageSendPayload": {
    "text": {
      "minLength": 1,
      "maxLength": 2000
    }
  }
} as const;
