package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func putSavedReply(partner testutil.Partner, replyID uuid.UUID, title string) testutil.Response {
	return partner.Put("/saved-replies/"+replyID.String(), openapi.SavedReplyInput{Title: title, Text: "Meet at the station."})
}

func (f chatFixture) listSavedReplyTitles() []string {
	list := testutil.DecodeJSON[openapi.SavedReplyList](f.partner.Get("/saved-replies"), http.StatusOK)
	return lo.Map(list.Items, func(reply openapi.SavedReply, _ int) string { return reply.Title })
}

func TestEditedSavedReplyKeepsItsPosition(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	replyID := uuid.New()
	putSavedReply(fixture.partner, replyID, "Meeting").RequireStatus(http.StatusOK)
	putSavedReply(fixture.partner, uuid.New(), "Gear").RequireStatus(http.StatusOK)

	putSavedReply(fixture.partner, replyID, " Meeting point ").RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Meeting point", "Gear"}, fixture.listSavedReplyTitles())
}

func TestDeleteRemovesSavedReply(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	replyID := uuid.New()
	putSavedReply(fixture.partner, replyID, "Meeting").RequireStatus(http.StatusOK)

	fixture.partner.Delete("/saved-replies/" + replyID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, fixture.listSavedReplyTitles())
}

func TestAnotherPartnerCannotChangeSavedReply(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	replyID, otherPartner := uuid.New(), fixture.server.CreatePartner()
	putSavedReply(fixture.partner, replyID, "Meeting").RequireStatus(http.StatusOK)

	putSavedReply(otherPartner, replyID, "Changed").RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
	otherPartner.Delete("/saved-replies/"+replyID.String()).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)

	assert.Equal(t, []string{"Meeting"}, fixture.listSavedReplyTitles())
}

func TestParallelSavesStopAtFiftyReplies(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)

	statuses := testutil.RunInParallel(53, func(int) int { return putSavedReply(fixture.partner, uuid.New(), "Gear").Status })

	assert.Equal(t, map[int]int{http.StatusOK: 50, http.StatusUnprocessableEntity: 3}, lo.CountValues(statuses))
	replies := testutil.ListRows[model.SavedReply](fixture.server)
	require.Len(t, replies, 50)
	putSavedReply(fixture.partner, replies[0].ID, "Still editable").RequireStatus(http.StatusOK)
}
