package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/event"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func (f chatFixture) markReadAsTraveler() int {
	response := f.consumer.Post("/consumer"+getThreadPath(f.booking)+"/read", nil)
	return testutil.DecodeJSON[openapi.UpdatedCount](response, http.StatusOK).UpdatedCount
}

func TestTravelerReadsOnlyPartnersMessages(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	fixture.sendToGuests(newMessageInput("Bring boots"))
	fixture.sendAsTraveler(fixture.booking, "Will do")

	assert.Equal(t, 1, fixture.markReadAsTraveler())

	page := testutil.DecodeJSON[openapi.MessagePage](fixture.consumer.Get("/consumer"+getThreadPath(fixture.booking)+"/messages"), http.StatusOK)
	require.Len(t, page.Items, 2)
	assert.Nil(t, page.Items[0].ReadAt)
	assert.Equal(t, &testutil.StartTime, page.Items[1].ReadAt)
	assert.Equal(t, 1, fixture.getThread().UnreadForPartner)
}

func TestRepeatedReadKeepsFirstTime(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	fixture.sendToGuests(newMessageInput("Bring boots"))
	fixture.markReadAsTraveler()
	fixture.server.Clock.Advance(time.Minute)

	assert.Zero(t, fixture.markReadAsTraveler())

	assert.Equal(t, &testutil.StartTime, fixture.getThread().LastMessage.ReadAt)
	assert.Len(t, fixture.server.ListEvents(event.MessageRead), 1)
}

func TestReadOfEmptyThreadUpdatesNothing(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)

	assert.Zero(t, fixture.markReadAsTraveler())
}
