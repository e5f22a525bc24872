package httpapi

import (
	"net/http"

	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
	"github.com/samber/lo"
)

// packetPayloadBytes is the size below which compression saves no packet.
const packetPayloadBytes = 1400

// CompressResponses compresses the API's text responses. A page of bookings shrinks to about a tenth,
// which matters on a weak signal; the fastest level achieves nearly all of that.
func CompressResponses(handler http.Handler) http.Handler {
	wrap := lo.Must(gzhttp.NewWrapper(
		gzhttp.MinSize(packetPayloadBytes),
		gzhttp.CompressionLevel(gzip.BestSpeed),
		gzhttp.ContentTypes([]string{"application/json", "text/csv", "text/calendar"}),
	))
	return wrap(handler)
}
