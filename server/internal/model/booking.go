package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"daymark/server/internal/openapi"
)

// SeatHoldingStatuses are the statuses of the bookings that a session's BookedCount sums.
var SeatHoldingStatuses = []openapi.BookingStatus{
	openapi.BookingStatusPending, openapi.BookingStatusConfirmed, openapi.BookingStatusCompleted, openapi.BookingStatusNoShow,
}

// Booking is a traveler's paid reservation of seats in a session.
type Booking struct {
	ID                 uuid.UUID
	Reference          string
	SessionID          uuid.UUID
	OfferingID         uuid.UUID
	PartnerID          uuid.UUID
	ThreadID           uuid.UUID
	TravelerID         string
	TravelerFirstName  string
	Participants       int
	ParticipantNames   pq.StringArray `gorm:"type:text[]"`
	SearchText         string
	Currency           string
	UnitPriceMinor     int64
	TotalMinor         int64
	FeeMinor           int64
	CancelPolicy       openapi.CancelPolicy
	Status             openapi.BookingStatus
	DeclineReason      *string
	DeclineCode        *openapi.DeclineCode
	StartsAt           time.Time
	EndsAt             time.Time
	LocalDate          time.Time
	ResponseDeadlineAt time.Time
	ExpiryWarningSent  bool
	QRToken            string
	CheckedInAt        *time.Time
	CheckInAttemptID   *string
	ArrivedCount       *int
	Note               string
	SettlementID       *uuid.UUID
	CreatedAt          time.Time
}

// BookingEvent is one entry of a booking's activity.
type BookingEvent struct {
	ID            int64
	BookingID     uuid.UUID
	Type          openapi.BookingEventType
	Actor         openapi.Actor
	CheckInMethod *openapi.CheckInMethod
	CreatedAt     time.Time
}

// TravelerNotification waits for the consumer backend to acknowledge it.
type TravelerNotification struct {
	ID         uuid.UUID
	Sequence   int64 `gorm:"->"`
	Type       openapi.TravelerNotificationType
	BookingID  uuid.UUID
	TravelerID string
	CreatedAt  time.Time
}

// AttendanceColumns is the select list that sums one session's rows of the bookings table into the
// fields of openapi.Attendance.
const AttendanceColumns = `
	coalesce(sum(participants) FILTER (WHERE status IN ('confirmed', 'completed', 'no_show')), 0) AS expected_guest_count,
	coalesce(sum(arrived_count) FILTER (WHERE status IN ('confirmed', 'completed', 'no_show')), 0) AS arrived_guest_count`
