// Command server is the production entry point.
package main

import (
	"os"

	"github.com/jonboulle/clockwork"

	"daymark/server/internal/app"
)

func main() {
	os.Exit(app.RunProcess(app.Dependencies{Clock: clockwork.NewRealClock(), PreloadGeoData: true}))
}
