package testutil

import (
	"crypto/rand"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/chat"
	"daymark/server/internal/database"
	"daymark/server/internal/localtime"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// Partner is a stored account with a profile, and its client.
type Partner struct {
	model.Partner
	*Client
	Email string
}

// CreatePartner stores an account without a usable password. Its client stays signed in when the clock moves.
func (s *Server) CreatePartner(options ...func(partner *model.Partner)) Partner {
	s.t.Helper()
	user := model.User{ID: model.NewID(), Email: uuid.NewString() + "@example.test"}
	require.NoError(s.t, s.DB.Create(&user).Error)
	partner := insertRow(s, model.Partner{
		ID: model.NewID(), AuthUserID: &user.ID, BusinessName: "Picos Trails", PartnerType: openapi.PartnerTypeTourOperator,
		Phone: "+34612345678", Currency: "EUR", Timezone: "Europe/Madrid",
		NotifyNewBookings: true, NotifyExpiringRequests: true, NotifyCancellations: true, NotifyMessages: true, NotifySettlements: true,
	}, options)
	client := &Client{t: s.t, baseURL: s.URL, getHeader: func() http.Header {
		return http.Header{"Authorization": {"Bearer " + s.CreateTokens(user.ID).AccessToken}}
	}}
	return Partner{Partner: partner, Client: client, Email: user.Email}
}

// CreateClientWithoutProfile returns the client of a new account that has not set up its profile.
func (s *Server) CreateClientWithoutProfile() *Client {
	s.t.Helper()
	user := insertRow(s, model.User{ID: model.NewID(), Email: uuid.NewString() + "@example.test"}, nil)
	return s.NewBearerClient(s.CreateTokens(user.ID).AccessToken)
}

// CreateTokens signs userID in on a new device.
func (s *Server) CreateTokens(userID uuid.UUID) openapi.TokenPair {
	s.t.Helper()
	var tokens openapi.TokenPair
	require.NoError(s.t, s.App.Services.Store.Transact(s.t.Context(), func(tx *database.Tx) (err error) {
		tokens, err = s.App.Services.Auth.CreateTokenFamily(tx, userID)
		return err
	}))
	return tokens
}

// CreateOffering stores a published two-hour offering at EUR 50.00, without photos.
func (s *Server) CreateOffering(partner Partner, options ...func(offering *model.Offering)) model.Offering {
	s.t.Helper()
	return insertRow(s, model.Offering{
		ID: model.NewID(), PartnerID: partner.ID, Kind: openapi.OfferingKindExperience, Title: "High Ridge Guided Hike",
		Description: "A walk along the ridge.", Category: "outdoors", PriceMinor: 5000, Currency: "EUR", MinGroup: 1, MaxGroup: 10,
		DurationMin: 120, Languages: []string{"en"}, MeetingPointLabel: "Cable car station", MeetingPointLat: new(43.14),
		MeetingPointLng: new(-4.81), CancelPolicy: openapi.CancelPolicyFlexible, Timezone: partner.Timezone,
		Status: openapi.OfferingStatusPublished, Version: 1,
	}, options)
}

// CreateSession stores an open session with 10 seats.
func (s *Server) CreateSession(offering model.Offering, startsAt time.Time, options ...func(session *model.Session)) model.Session {
	s.t.Helper()
	return insertRow(s, model.Session{
		ID: model.NewID(), OfferingID: offering.ID, PartnerID: offering.PartnerID, StartsAt: startsAt,
		EndsAt:    startsAt.Add(time.Duration(offering.DurationMin) * time.Minute),
		LocalDate: localtime.GetDate(startsAt, lo.Must(localtime.LoadLocation(offering.Timezone))),
		Capacity:  10, Status: openapi.SessionStatusOpen,
	}, options)
}

// CreateBooking stores a booking of 2 participants (EUR 100.00, fee 15.00) with its thread, and counts its seats.
func (s *Server) CreateBooking(session model.Session, status openapi.BookingStatus, options ...func(booking *model.Booking)) model.Booking {
	s.t.Helper()
	now := s.Clock.Now()
	code := strings.NewReplacer("I", "1", "L", "8", "O", "0", "U", "9").Replace(rand.Text())
	booking := insertRow(s, model.Booking{
		ID: model.NewID(), Reference: code[12:18], SessionID: session.ID, OfferingID: session.OfferingID, PartnerID: session.PartnerID,
		ThreadID: model.NewID(), TravelerID: "traveler-1", TravelerFirstName: "Amara", Participants: 2,
		ParticipantNames: []string{"Amara", "Tunde"}, SearchText: "amara tunde", Currency: "EUR", UnitPriceMinor: 5000,
		TotalMinor: 10000, FeeMinor: 1500, CancelPolicy: openapi.CancelPolicyFlexible, Status: status, StartsAt: session.StartsAt,
		EndsAt: session.EndsAt, LocalDate: session.LocalDate, ResponseDeadlineAt: lo.Earliest(now.Add(24*time.Hour), session.StartsAt),
		QRToken: code[:12], CreatedAt: now,
	}, options)
	insertRow(s, chat.NewThread(booking), nil)
	require.NoError(s.t, s.DB.Exec(`
		UPDATE sessions SET booked_count = (
			SELECT coalesce(sum(participants), 0) FROM bookings
			WHERE session_id = sessions.id AND status IN ('pending', 'confirmed', 'completed', 'no_show')
		) WHERE id = ?`, session.ID).Error)
	return booking
}

// LoadRow reads the stored row with the given id.
func LoadRow[Row any](server *Server, id uuid.UUID) Row {
	server.t.Helper()
	var row Row
	require.NoError(server.t, server.DB.Where("id = ?", id).Take(&row).Error)
	return row
}

// ListRows reads every stored row of Row's table.
func ListRows[Row any](server *Server) []Row {
	server.t.Helper()
	var rows []Row
	require.NoError(server.t, server.DB.Find(&rows).Error)
	return rows
}

func insertRow[Row any](server *Server, row Row, options []func(row *Row)) Row {
	server.t.Helper()
	for _, applyOption := range options {
		applyOption(&row)
	}
	require.NoError(server.t, server.DB.Create(&row).Error)
	return row
}
