package testutil

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"os"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

// CreateJPEG returns a black image whose top left quarter is white.
func CreateJPEG(width, height int) []byte {
	canvas := image.NewGray(image.Rect(0, 0, width, height))
	draw.Draw(canvas, image.Rect(0, 0, width/2, height/2), image.NewUniform(color.White), image.Point{}, draw.Src)
	var content bytes.Buffer
	lo.Must0(jpeg.Encode(&content, canvas, nil))
	return content.Bytes()
}

// UploadPhoto sends content as a file named a.jpg. An empty photoID sends none.
func (c *Client) UploadPhoto(offeringID uuid.UUID, photoID string, content []byte) Response {
	c.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	if photoID != "" {
		lo.Must0(form.WriteField("photoId", photoID))
	}
	lo.Must(lo.Must(form.CreateFormFile("file", "a.jpg")).Write(content))
	lo.Must0(form.Close())
	return c.SendBytes(http.MethodPost, "/offerings/"+offeringID.String()+"/photos", form.FormDataContentType(), body.Bytes())
}

// ListPhotoFiles returns the entries of PHOTO_DIRECTORY.
func (s *Server) ListPhotoFiles() []os.DirEntry {
	s.t.Helper()
	entries, err := os.ReadDir(s.Config.PhotoDirectory)
	require.NoError(s.t, err)
	return entries
}
