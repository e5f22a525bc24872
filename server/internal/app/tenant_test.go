package app_test

import (
	"crypto/rand"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

// tenant is a partner who owns one of each kind of resource.
type tenant struct {
	partner testutil.Partner
	header  http.Header
	// values are the tenant's ids and private text, by name.
	values map[string]string
}

func createTenant(server *testutil.Server) tenant {
	privateText, photoID, savedReplyID := rand.Text(), uuid.NewString(), uuid.NewString()
	partner := server.CreatePartner(func(partner *model.Partner) { partner.BusinessName = privateText })
	offering := server.CreateOffering(partner, func(offering *model.Offering) { offering.Title = privateText })
	session := server.CreateSession(offering, server.Clock.Now().Add(time.Hour))
	pastSession := server.CreateSession(offering, server.Clock.Now().Add(-6*time.Hour))
	setTraveler := func(booking *model.Booking) { booking.TravelerFirstName = privateText }
	booking := server.CreateBooking(session, openapi.BookingStatusConfirmed, setTraveler)
	settlement := server.CreateSettlement(server.CreateBooking(pastSession, openapi.BookingStatusCompleted, setTraveler))

	partner.UploadPhoto(offering.ID, photoID, testutil.CreateJPEG(64, 48)).RequireStatus(http.StatusOK)
	partner.Put("/saved-replies/"+savedReplyID, jsonObject{"title": "Title", "text": privateText}).RequireStatus(http.StatusOK)
	partner.Post("/calendar-feed", nil).RequireStatus(http.StatusOK)
	server.NewConsumerClient().Post("/consumer/threads/"+booking.ThreadID.String()+"/messages",
		openapi.MessageInput{ID: uuid.New(), Text: privateText}).RequireStatus(http.StatusOK)

	return tenant{partner: partner, header: signInPartner(server, partner), values: map[string]string{
		"privateText": privateText, "partnerId": partner.ID.String(), "offeringId": offering.ID.String(), "photoId": photoID,
		"sessionId": session.ID.String(), "bookingId": booking.ID.String(), "qrToken": booking.QRToken,
		"threadId": booking.ThreadID.String(), "savedReplyId": savedReplyID, "settlementId": settlement.ID.String(),
		"pendingBookingId": server.CreateBooking(session, openapi.BookingStatusPending, setTraveler).ID.String(),
		"noShowBookingId":  server.CreateBooking(pastSession, openapi.BookingStatusNoShow, setTraveler).ID.String(),
	}}
}

// replaceNames replaces each name in braces with its value.
func (n tenant) replaceNames(template string) string {
	for name, value := range n.values {
		template = strings.ReplaceAll(template, "{"+name+"}", value)
	}
	return template
}

// computeChecksums returns a checksum of each table's rows, by table name.
func computeChecksums(t *testing.T, server *testutil.Server) map[string]string {
	t.Helper()
	var tables []struct{ Name, Checksum string }
	require.NoError(t, server.DB.Raw(`
		SELECT tablename AS name,
			md5(query_to_xml(format('SELECT stored::text FROM %I stored ORDER BY 1', tablename), true, false, '')::text) AS checksum
		FROM pg_tables WHERE schemaname = 'public'`).Scan(&tables).Error)
	require.NotEmpty(t, tables)
	checksums := map[string]string{}
	for _, table := range tables {
		checksums[table.Name] = table.Checksum
	}
	return checksums
}
