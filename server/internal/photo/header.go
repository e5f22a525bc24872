package photo

import (
	"bufio"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	"image/png"
	"io"
	"net/http"

	"golang.org/x/image/webp"

	"daymark/server/internal/apperror"
	"daymark/server/internal/openapi"
)

const (
	// MaxFileBytes is the size limit of an uploaded file.
	MaxFileBytes  = 15 << 20
	maxPixelCount = 50_000_000
	// maxSidePixels is JPEG's own limit. Resize weights grow with the side, not with the pixel count.
	maxSidePixels = 65_535

	// signatureBytes covers each format's signature and PNG's IHDR chunk.
	signatureBytes     = 32
	pngBitDepthOffset  = 24
	pngInterlaceOffset = 28
	// webpBytesPerPixel is the lossless decoder's worst case: two RGBA buffers.
	webpBytesPerPixel = 8
)

// imageHeader is what is known of an image before its pixels are decoded.
type imageHeader struct {
	decode func(io.Reader) (image.Image, error)
	// orientation is the EXIF value, or 0 without one.
	orientation      int
	decodedByteCount int64
}

// readHeader identifies the image and enforces the pixel limits.
func readHeader(source *io.SectionReader) (imageHeader, error) {
	signature := make([]byte, signatureBytes)
	if _, err := source.ReadAt(signature, 0); err != nil && !errors.Is(err, io.EOF) {
		return imageHeader{}, err
	}
	var (
		header        imageHeader
		decodeConfig  func(io.Reader) (image.Config, error)
		bytesPerPixel float64
	)
	switch contentType := http.DetectContentType(signature); contentType {
	case "image/jpeg":
		header.decode, decodeConfig = jpeg.Decode, jpeg.DecodeConfig
		bytesPerPixel, header.orientation = scanJPEGSegments(rewindReader(source))
	case "image/png":
		header.decode, decodeConfig, bytesPerPixel = png.Decode, png.DecodeConfig, estimatePNGBytesPerPixel(signature)
	case "image/webp":
		header.decode, decodeConfig, bytesPerPixel = webp.Decode, webp.DecodeConfig, webpBytesPerPixel
	default:
		return imageHeader{}, newUnsupportedError("content type is " + contentType)
	}
	config, err := decodeConfig(rewindReader(source))
	if err != nil {
		return imageHeader{}, newUnsupportedError(err.Error())
	}
	if config.Width == 0 || config.Height == 0 || max(config.Width, config.Height) > maxSidePixels {
		return imageHeader{}, newUnsupportedError(fmt.Sprintf("a side of %dx%d is not between 1 and %d", config.Width, config.Height, maxSidePixels))
	}
	// The limit is lower for encodings, such as progressive JPEG, whose decoder would exceed the budget.
	pixelLimit := min(maxPixelCount, int64(decodeBudgetBytes/bytesPerPixel))
	pixelCount := int64(config.Width) * int64(config.Height)
	if pixelCount > pixelLimit {
		return imageHeader{}, apperror.NewValidation(
			fmt.Sprintf("file has %d pixels; the limit for its encoding is %d", pixelCount, pixelLimit),
			openapi.FieldError{Field: "file", Code: openapi.FieldErrorCodeTooLarge, Limit: &pixelLimit},
		)
	}
	header.decodedByteCount = int64(float64(pixelCount) * bytesPerPixel)
	return header, nil
}

func estimatePNGBytesPerPixel(signature []byte) float64 {
	bytesPerPixel := 4.0
	if signature[pngBitDepthOffset] == 16 {
		bytesPerPixel *= 2
	}
	// Each pass of an interlaced image has a buffer of its own.
	if signature[pngInterlaceOffset] != 0 {
		bytesPerPixel *= 2
	}
	return bytesPerPixel
}

func rewindReader(source *io.SectionReader) *bufio.Reader {
	return bufio.NewReader(io.NewSectionReader(source, 0, source.Size()))
}

func newUnsupportedError(cause string) error {
	return apperror.NewValidation(
		"file is not a valid JPEG, PNG or WebP image: "+cause,
		openapi.FieldError{Field: "file", Code: openapi.FieldErrorCodeUnsupportedImage},
	)
}
