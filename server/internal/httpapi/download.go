package httpapi

import (
	"io"
	"mime"
	"net/http"

	"github.com/gin-gonic/gin"
)

const incompleteResponseKey = "incompleteResponse"

// respondDownload streams what write produces as an attachment. An error before the first byte is a
// problem response; a later one closes the connection, so that the client's download fails.
func respondDownload(c *gin.Context, contentType, filename string, write func(output io.Writer) error) {
	c.Header("Content-Type", contentType)
	c.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": filename}))
	err := write(c.Writer)
	switch {
	case err == nil:
	case c.Writer.Written():
		_ = c.Error(err)
		c.Set(incompleteResponseKey, true)
	default:
		c.Writer.Header().Del("Content-Disposition")
		respondError(c, err)
	}
}

// abortIncompleteResponse must be the outermost middleware: Gin's recovery swallows http.ErrAbortHandler,
// and net/http would then terminate the truncated body like a complete one.
func abortIncompleteResponse(c *gin.Context) {
	c.Next()
	if c.GetBool(incompleteResponseKey) {
		panic(http.ErrAbortHandler)
	}
}
