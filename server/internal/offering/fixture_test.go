package offering_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

type fieldCodes = map[string]openapi.FieldErrorCode

var (
	smallJPEG = testutil.CreateJPEG(40, 30)
	// sessionStart is 09:00 in Madrid.
	sessionStart = testutil.StartTime.Add(48 * time.Hour)
)

type offeringFixture struct {
	server  *testutil.Server
	partner testutil.Partner
	id      uuid.UUID
	path    string
}

func createEmptyFixture(t *testing.T) offeringFixture {
	t.Helper()
	server := testutil.NewServer(t)
	id := uuid.New()
	return offeringFixture{server, server.CreatePartner(), id, "/offerings/" + id.String()}
}

// createDraftFixture saves createInput as version 1, without photos or sessions.
func createDraftFixture(t *testing.T) offeringFixture {
	t.Helper()
	fixture := createEmptyFixture(t)
	fixture.saveOffering(createInput(0)).RequireStatus(http.StatusOK)
	return fixture
}

// createPublishedFixture publishes that draft with one photo and a session at sessionStart.
func createPublishedFixture(t *testing.T) (offeringFixture, model.Session) {
	t.Helper()
	fixture := createDraftFixture(t)
	fixture.addPhoto()
	session := fixture.addSession(sessionStart)
	fixture.postAction("publish").RequireStatus(http.StatusOK)
	return fixture, session
}

func createInput(version int, options ...func(input *openapi.OfferingInput)) openapi.OfferingInput {
	input := openapi.OfferingInput{
		Version: version, Title: "High Ridge Guided Hike", Description: "A walk along the ridge.", Category: "outdoors",
		PriceMinor: 5000, MinGroup: 1, MaxGroup: 10, DurationMin: 120, Languages: []string{"en"},
		MeetingPoint: &openapi.MeetingPointInput{Label: "Cable car station", Lat: new(43.14), Lng: new(-4.81)},
	}
	for _, applyOption := range options {
		applyOption(&input)
	}
	return input
}

func decodeOffering(response testutil.Response) openapi.Offering {
	return testutil.DecodeJSON[openapi.Offering](response, http.StatusOK)
}

func (f offeringFixture) saveOffering(input openapi.OfferingInput) testutil.Response {
	return f.partner.Put(f.path, input)
}

// editOffering saves createInput, changed by edit, over the stored version.
func (f offeringFixture) editOffering(edit func(input *openapi.OfferingInput)) testutil.Response {
	return f.saveOffering(createInput(f.loadRow().Version, edit))
}

func (f offeringFixture) postAction(action string) testutil.Response {
	return f.partner.Post(f.path+"/"+action, nil)
}

func (f offeringFixture) addPhoto() openapi.Photo {
	photos := decodeOffering(f.partner.UploadPhoto(f.id, "", smallJPEG)).PhotoDetails
	return photos[len(photos)-1]
}

func (f offeringFixture) addSession(startsAt time.Time, options ...func(session *model.Session)) model.Session {
	return f.server.CreateSession(f.loadRow(), startsAt, options...)
}

func (f offeringFixture) getOffering() openapi.Offering {
	return decodeOffering(f.partner.Get(f.path))
}

func (f offeringFixture) loadRow() model.Offering {
	return testutil.LoadRow[model.Offering](f.server, f.id)
}

func (f offeringFixture) reloadSession(session model.Session) model.Session {
	return testutil.LoadRow[model.Session](f.server, session.ID)
}
