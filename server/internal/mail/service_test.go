package mail_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/app"
	"daymark/server/internal/database"
	"daymark/server/internal/mail"
	"daymark/server/internal/model"
	"daymark/server/internal/notification"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

type senderFunc func(message mail.Message) error

func (f senderFunc) Send(_ context.Context, message mail.Message) error { return f(message) }

type mailFixture struct {
	*testutil.Server
	t       *testing.T
	partner testutil.Partner
	session model.Session
}

// createMailFixture stores a session on Wednesday at 17:00 in Tokyo, of a partner in Madrid.
func createMailFixture(t *testing.T, options ...func(*app.Dependencies)) mailFixture {
	t.Helper()
	server := testutil.NewServer(t, options...)
	partner := server.CreatePartner()
	offering := server.CreateOffering(partner, func(offering *model.Offering) { offering.Timezone = "Asia/Tokyo" })
	return mailFixture{server, t, partner, server.CreateSession(offering, testutil.StartTime.Add(48*time.Hour))}
}

func setSender(sender senderFunc) func(*app.Dependencies) {
	return func(dependencies *app.Dependencies) { dependencies.MailSender = sender }
}

func (f mailFixture) notifyPartner(content openapi.PartnerNotification) {
	require.NoError(f.t, f.App.Services.Store.Transact(f.t.Context(), func(tx *database.Tx) error {
		return notification.NotifyPartner(tx, f.partner.ID, content)
	}))
}

func (f mailFixture) queueBookingEmail(kind openapi.PartnerNotificationType, status openapi.BookingStatus, options ...func(*model.Booking)) {
	f.notifyPartner(openapi.PartnerNotification{Type: kind, BookingID: new(f.CreateBooking(f.session, status, options...).ID)})
}

func (f mailFixture) queueConfirmation(options ...func(*model.Booking)) {
	f.queueBookingEmail(openapi.PartnerNotificationTypeBookingConfirmed, openapi.BookingStatusConfirmed, options...)
}

func (f mailFixture) sendOnlyEmail() mail.Message {
	f.RunJobs()
	require.Len(f.t, f.ListSentEmails(), 1)
	return f.ListSentEmails()[0]
}

func TestBookingEmailsShowOfferingTimeAndAmount(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		kind            openapi.PartnerNotificationType
		status          openapi.BookingStatus
		expectedHeading string
	}{
		{openapi.PartnerNotificationTypeBookingRequested, openapi.BookingStatusPending, "New request from Amara"},
		{openapi.PartnerNotificationTypeBookingConfirmed, openapi.BookingStatusConfirmed, "New booking from Amara"},
		{openapi.PartnerNotificationTypeRequestExpiring, openapi.BookingStatusPending, "Amara’s request expires soon"},
		{openapi.PartnerNotificationTypeBookingCancelled, openapi.BookingStatusCancelledByTraveler, "Amara cancelled"},
	} {
		t.Run(string(testCase.kind), func(t *testing.T) {
			t.Parallel()
			fixture := createMailFixture(t)
			fixture.queueBookingEmail(testCase.kind, testCase.status)

			message := fixture.sendOnlyEmail()

			assert.Equal(t, fixture.partner.Email, message.To)
			assert.Equal(t, testCase.expectedHeading+": High Ridge Guided Hike", message.Subject)
			for _, part := range []string{message.Text, message.HTML} {
				assert.Contains(t, part, "Wed 3 Mar 2027, 17:00 (Asia/Tokyo)")
				assert.Contains(t, part, "EUR 100.00")
			}
		})
	}
}

func TestSettlementEmailShowsNetAmountAndReason(t *testing.T) {
	t.Parallel()
	fixture := createMailFixture(t)
	settlement := fixture.CreateSettlement(fixture.CreateBooking(fixture.session, openapi.BookingStatusCompleted), func(settlement *model.Settlement) {
		settlement.Status, settlement.FailureReason = openapi.SettlementStatusFailed, new("Account closed")
	})
	fixture.notifyPartner(openapi.PartnerNotification{Type: openapi.PartnerNotificationTypeSettlementFailed, SettlementID: &settlement.ID})

	message := fixture.sendOnlyEmail()

	assert.Equal(t, "Your settlement of EUR 85.00 failed", message.Subject)
	assert.Contains(t, message.Text, "Reason: Account closed")
}

func TestTravelerNameStaysTextInSubjectAndHTML(t *testing.T) {
	t.Parallel()
	fixture := createMailFixture(t)
	fixture.queueConfirmation(func(booking *model.Booking) { booking.TravelerFirstName = "<b>Zoë</b>\r\nBcc: x" })

	message := fixture.sendOnlyEmail()

	assert.Equal(t, "New booking from <b>Zoë</b> Bcc: x: High Ridge Guided Hike", message.Subject)
	assert.Contains(t, message.HTML, "&lt;b&gt;Zoë&lt;/b&gt;")
	assert.NotContains(t, message.HTML, "<b>")
}

func TestExpiryWarningOfAnsweredRequestIsDropped(t *testing.T) {
	t.Parallel()
	fixture := createMailFixture(t)
	fixture.queueBookingEmail(openapi.PartnerNotificationTypeRequestExpiring, openapi.BookingStatusConfirmed)

	fixture.RunJobs()

	assert.Empty(t, fixture.ListSentEmails())
	assert.Empty(t, testutil.ListRows[model.QueuedEmail](fixture.Server))
}

func TestDisabledToggleSendsNoEmail(t *testing.T) {
	t.Parallel()
	fixture := createMailFixture(t)
	fixture.partner.Patch("/notification-settings", openapi.NotificationSettingsInput{NewBookings: new(false)})
	fixture.queueConfirmation()

	fixture.RunJobs()

	assert.Empty(t, fixture.ListSentEmails())
}

func TestFailedDeliveryIsRetriedWithBackoff(t *testing.T) {
	t.Parallel()
	var attemptSeconds []int
	second := 0
	fixture := createMailFixture(t, setSender(func(mail.Message) error {
		if attemptSeconds = append(attemptSeconds, second); len(attemptSeconds) < 4 {
			return errors.New("connection refused")
		}
		return nil
	}))
	fixture.queueConfirmation()

	for ; second <= 40; second += 5 {
		fixture.RunJobs()
		fixture.Clock.Advance(5 * time.Second)
	}

	assert.Equal(t, []int{0, 5, 15, 35}, attemptSeconds)
	assert.Empty(t, testutil.ListRows[model.QueuedEmail](fixture.Server))
}

func TestFailedEmailDoesNotBlockQueue(t *testing.T) {
	t.Parallel()
	results := []error{errors.New("timeout"), mail.ErrRecipientRejected, nil}
	fixture := createMailFixture(t, setSender(func(mail.Message) (err error) {
		err, results = results[0], results[1:]
		return err
	}))
	for range 3 {
		fixture.queueConfirmation()
	}

	fixture.RunJobs()

	assert.Empty(t, results)
	assert.Len(t, testutil.ListRows[model.QueuedEmail](fixture.Server), 1)
}

func TestEmailInFlightIsNeitherLockedNorSentAgain(t *testing.T) {
	t.Parallel()
	var fixture mailFixture
	sendCount := 0
	fixture = createMailFixture(t, setSender(func(mail.Message) error {
		if sendCount++; sendCount == 1 {
			assert.NoError(t, fixture.DB.Exec("SELECT FROM queued_emails FOR UPDATE NOWAIT").Error)
			fixture.RunJobs()
		}
		return nil
	}))
	fixture.queueConfirmation()

	fixture.RunJobs()

	assert.Equal(t, 1, sendCount)
}

func TestParallelJobsSendEachEmailOnce(t *testing.T) {
	t.Parallel()
	fixture := createMailFixture(t)
	for range 5 {
		fixture.queueConfirmation()
	}

	failures := testutil.RunInParallel(4, func(int) error { return fixture.App.Services.Mail.SendQueuedEmails(t.Context()) })

	require.NoError(t, errors.Join(failures...))
	assert.Len(t, fixture.ListSentEmails(), 5)
}
