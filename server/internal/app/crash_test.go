package app_test

import (
	"context"
	"net/http"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

// writeSequence is a booking, its check-in and a message. Each write carries a key that makes a retry safe.
type writeSequence struct {
	booking           openapi.ConsumerBookingInput
	message           openapi.MessageInput
	acknowledgedCount int
}

func (s *writeSequence) send(ctx context.Context, baseURL string, consumer, partner http.Header) error {
	var booking openapi.ConsumerBooking
	if err := postJSON(ctx, baseURL+"/consumer/bookings", consumer, s.booking, &booking); err != nil {
		return err
	}
	s.acknowledgedCount = 1
	if err := postJSON(ctx, baseURL+"/checkin", partner, jsonObject{"qrToken": booking.QrToken, "attemptId": booking.ID}, nil); err != nil {
		return err
	}
	s.acknowledgedCount = 2
	if err := postJSON(ctx, baseURL+"/consumer/threads/"+booking.ThreadID.String()+"/messages", consumer, s.message, nil); err != nil {
		return err
	}
	s.acknowledgedCount = 3
	return nil
}

// countStoredWrites returns the number of stored rows for each of the three writes.
func (s *writeSequence) countStoredWrites(t *testing.T, server *testutil.Server) []int {
	return []int{
		countRows(t, server, "bookings JOIN chat_threads ON chat_threads.id = thread_id WHERE bookings.id = ?", s.booking.ID),
		countRows(t, server, "booking_events WHERE booking_id = ? AND type = ?", s.booking.ID, openapi.BookingEventTypeCheckedIn),
		countRows(t, server, "messages WHERE id = ?", s.message.ID),
	}
}

func TestKillKeepsEachAcknowledgedWriteOnce(t *testing.T) {
	t.Parallel()
	const writerCount, messageCountAtKill = 8, 30
	d := newDeployment(t)
	instance := d.startInstance()
	onSale := createSale(d.Server)
	consumer, partner := newAPIKeyHeader(d.Config.ConsumerAPIKey), signInPartner(d.Server, onSale.partner)
	sequencesByWriter := make([][]*writeSequence, writerCount)
	var writers sync.WaitGroup
	for index := range writerCount {
		writers.Go(func() {
			for err := error(nil); err == nil; {
				sequence := &writeSequence{booking: newBookingInput(onSale.session.ID, 2), message: openapi.MessageInput{ID: uuid.New(), Text: "Hello"}}
				sequencesByWriter[index] = append(sequencesByWriter[index], sequence)
				err = sequence.send(t.Context(), d.URL, consumer, partner)
			}
		})
	}
	waitUntil(t, "the writers are busy", func() bool { return countRows(t, d.Server, "messages") >= messageCountAtKill })

	instance.kill()
	writers.Wait()

	requireConsistentSeats(t, d.Server)
	d.startInstance()
	expectedCounts := []int{1, 1, 1}
	for _, sequences := range sequencesByWriter {
		for _, sequence := range sequences {
			acknowledgedCount := sequence.acknowledgedCount
			assert.Equal(t, expectedCounts[:acknowledgedCount], sequence.countStoredWrites(t, d.Server)[:acknowledgedCount])
			require.NoError(t, sequence.send(t.Context(), d.URL, consumer, partner))
			assert.Equal(t, expectedCounts, sequence.countStoredWrites(t, d.Server), "after the retry")
		}
	}
	requireConsistentSeats(t, d.Server)
}

func TestSIGTERMFinishesRequestInFlight(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.startRedis()
	instance := d.startInstance()
	onSale := createSale(d.Server)
	socket := d.ConnectSocket(onSale.partner)
	unlock := lockRows(t, d.Server, "SELECT FROM sessions FOR NO KEY UPDATE")
	responses := runInBackground(onSale.sendBooking)
	waitForBlockedQueries(t, d.Server, 1)

	require.NoError(t, instance.command.Process.Signal(syscall.SIGTERM))
	instance.waitForOutput("shutting down")
	unlock()

	assert.Equal(t, http.StatusCreated, (<-responses).Status)
	assert.Zero(t, instance.waitForExitCode())
	assert.Equal(t, 1, countRows(t, d.Server, "bookings"))
	socket.WaitForDisconnect()
}

func TestJobDeletesOnlyPhotoFilesThatKillLeftWithoutRow(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	instance := d.startInstance()
	onSale := createSale(d.Server)
	onSale.partner.UploadPhoto(onSale.offering.ID, "", testutil.CreateJPEG(64, 48)).RequireStatus(http.StatusOK)
	unlock := lockRows(t, d.Server, "SELECT FROM offering_photos FOR UPDATE")
	startUpload(t, d.Server, onSale, len(smallUploadBody)).sendText(smallUploadBody)
	waitForBlockedQueries(t, d.Server, 1)
	instance.kill()
	unlock()

	d.RunJobs()
	require.Len(t, d.ListPhotoFiles(), 4, "an upload may still be in flight")
	d.SetTime(time.Now().Add(time.Hour))
	d.RunJobs()

	files := d.ListPhotoFiles()
	require.Len(t, files, 2)
	assert.Contains(t, files[0].Name(), testutil.ListRows[model.OfferingPhoto](d.Server)[0].FileKey)
	assert.Zero(t, countRows(t, d.Server, "photo_file_checks"))
}

func TestFullPhotoDirectoryLeavesOfferingUnchanged(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	// With a file size limit, a write fails midway as it does on a full disk.
	d.startInstance("sh", "-c", `ulimit -f 1 && exec "$0"`)
	onSale := createSale(d.Server)
	offeringPath := "/offerings/" + onSale.offering.ID.String()
	expectedBody := onSale.partner.Get(offeringPath).Body

	response := onSale.partner.UploadPhoto(onSale.offering.ID, "", testutil.CreateJPEG(640, 480))

	response.RequireProblem(http.StatusInternalServerError, openapi.ErrorCodeInternal)
	assert.JSONEq(t, string(expectedBody), string(onSale.partner.Get(offeringPath).Body))
	assert.Empty(t, d.ListPhotoFiles())
}
