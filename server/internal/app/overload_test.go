package app_test

import (
	"context"
	"io"
	"net/http"
	"regexp"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/testutil"
)

// requireCheckInOvertakes starts requestCount requests, and checks in once the first has finished.
// It returns when all have finished; ctx is cancelled after the check-in.
func requireCheckInOvertakes(t *testing.T, onSale sale, requestCount int, sendRequest func(ctx context.Context, index int)) {
	t.Helper()
	booking := onSale.createBooking()
	var (
		finishedCount atomic.Int64
		requests      sync.WaitGroup
	)
	defer requests.Wait()
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	for index := range requestCount {
		requests.Go(func() {
			defer finishedCount.Add(1)
			sendRequest(ctx, index)
		})
	}
	waitUntil(t, "one request has finished", func() bool { return finishedCount.Load() > 0 })

	onSale.requireCheckIn(t, booking)

	assert.Less(t, int(finishedCount.Load()), requestCount/2)
}

func TestCheckInOvertakesFloodOfSignIns(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.environment["GOMAXPROCS"] = "4"
	d.startInstance()

	requireCheckInOvertakes(t, createSale(d.Server), 150, func(ctx context.Context, index int) {
		credentials := jsonObject{"email": strconv.Itoa(index) + "@example.test", "password": "incorrect password"}
		if err := postJSON(ctx, d.URL+"/auth/login", nil, credentials, nil); ctx.Err() == nil {
			assert.ErrorContains(t, err, "status 401")
		}
	})
}

func TestCheckInOvertakesTwentyLargePhotosInBoundedMemory(t *testing.T) {
	t.Parallel()
	const photoCount, maxMemoryBytes = 20, 400e6
	d := newDeployment(t)
	d.environment["METRICS_ADDR"] = "127.0.0.1:0"
	metricsURL := waitForListener(d.startInstance(), "METRICS_ADDR") + "/metrics"
	sales := []sale{createSale(d.Server), createSale(d.Server)}
	// Bytes after the image's end make the file large without slowing the test.
	content := append(testutil.CreateJPEG(4000, 3000), make([]byte, 14<<20)...)
	body := uploadPrefix + string(content) + uploadSuffix

	requireCheckInOvertakes(t, sales[0], photoCount, func(_ context.Context, index int) {
		upload := startUpload(t, d.Server, sales[index%len(sales)], len(body))
		upload.sendText(body)
		assert.Equal(t, http.StatusOK, upload.readStatus())
	})

	response, err := http.Get(metricsURL)
	require.NoError(t, err)
	defer response.Body.Close()
	// The runtime never unmaps memory, so this gauge is the peak.
	peakBytes := regexp.MustCompile(`(?m)^go_memstats_sys_bytes (\S+)`).FindSubmatch(lo.Must(io.ReadAll(response.Body)))[1]
	assert.Less(t, lo.Must(strconv.ParseFloat(string(peakBytes), 64)), maxMemoryBytes)
	t.Logf("peak memory: %s bytes", peakBytes)
}

func TestSlowClientsTimeOutButUploadAndSocketDoNot(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.environment["REQUEST_TIMEOUT"] = "4s"
	instance := d.startInstance()
	onSale := createSale(d.Server)
	booking, socket := onSale.createBooking(), d.ConnectSocket(onSale.partner)
	upload := startUpload(t, d.Server, onSale, len(smallUploadBody))
	upload.sendText(uploadPrefix)

	slowHeader, slowBody, anonymousUpload := openConnection(t, d.URL), openConnection(t, d.URL), openConnection(t, d.URL)
	slowHeader.sendText("POST /auth/login HTTP/1.1\r\n")
	slowBody.sendPostHeader("/auth/login", nil, 100)
	anonymousUpload.sendPostHeader("/offerings/"+onSale.offering.ID.String()+"/photos", nil, 100)

	assert.Empty(t, slowHeader.readUntilClosed())
	assert.Empty(t, slowBody.readUntilClosed())
	assert.Contains(t, anonymousUpload.readUntilClosed(), "401 Unauthorized")
	instance.waitForOutput(`"route":"/auth/login","status":499`)
	upload.sendText(smallUploadBody[len(uploadPrefix):])
	assert.Equal(t, http.StatusOK, upload.readStatus())
	assert.True(t, socket.EmitWithAck("thread:join", jsonObject{"threadId": booking.ThreadID}).Ok)
}
