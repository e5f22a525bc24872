package account_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

type populatedFixture struct {
	accountFixture
	// marker is part of every free text of the account.
	marker           string
	completedBooking model.Booking
}

// createPopulatedFixture gives one account a row in every table that holds personal data.
func createPopulatedFixture(t *testing.T, server *testutil.Server, phone string) populatedFixture {
	t.Helper()
	marker := uuid.NewString()[:8] + "-marker"
	partner := server.CreatePartner(func(partner *model.Partner) { partner.Phone = phone })
	setOfferingText := func(offering *model.Offering) {
		offering.Title, offering.Description, offering.MeetingPointLabel = marker+" title", marker+" description", marker+" meeting point"
	}
	setBookingText := func(booking *model.Booking) {
		booking.TravelerID, booking.TravelerFirstName, booking.SearchText = marker+" traveler", marker+" first name", marker
		booking.ParticipantNames, booking.Note, booking.CheckInAttemptID = []string{marker + " participant"}, marker+" note", &marker
	}
	offering := server.CreateOffering(partner, setOfferingText)
	server.CreateSession(server.CreateOffering(partner, setOfferingText), testutil.StartTime.Add(time.Hour))
	uploadPhoto(t, partner, offering)
	pastSession := server.CreateSession(offering, testutil.StartTime.Add(-48*time.Hour))
	completedBooking := server.CreateBooking(pastSession, openapi.BookingStatusCompleted, setBookingText)
	session := server.CreateSession(offering, testutil.StartTime.Add(48*time.Hour))
	declinedBooking := server.CreateBooking(session, openapi.BookingStatusPending, setBookingText)

	for _, response := range []testutil.Response{
		partner.Post("/bookings/"+declinedBooking.ID.String()+"/decline", openapi.DeclineInput{Reason: marker + " reason"}),
		server.NewConsumerClient().Post("/consumer/threads/"+declinedBooking.ThreadID.String()+"/messages",
			map[string]string{"id": uuid.NewString(), "text": marker + " message"}),
		partner.Put("/saved-replies/"+uuid.NewString(), map[string]string{"title": marker, "text": marker + " saved reply"}),
		partner.Post("/devices", openapi.DeviceInput{Token: marker + " device", Platform: "ios"}),
		partner.Post("/calendar-feed", nil),
	} {
		require.Less(t, response.Status, http.StatusMultipleChoices, "response body: %s", response.Body)
	}
	return populatedFixture{accountFixture{server, partner, offering, session}, marker, completedBooking}
}

func uploadPhoto(t *testing.T, partner testutil.Partner, offering model.Offering) {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(t, jpeg.Encode(lo.Must(form.CreateFormFile("file", "photo.jpg")), image.NewGray(image.Rect(0, 0, 40, 30)), nil))
	require.NoError(t, form.Close())
	partner.SendBytes(http.MethodPost, "/offerings/"+offering.ID.String()+"/photos", form.FormDataContentType(), body.Bytes()).
		RequireStatus(http.StatusOK)
}
