package photo

import (
	"bytes"
	"context"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"io"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/apperror"
	"daymark/server/internal/openapi"
)

// encodeMarkedJPEG returns a black 4:2:0 image whose top left quarter is white.
func encodeMarkedJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	canvas := image.NewRGBA(image.Rect(0, 0, width, height))
	draw.Draw(canvas, image.Rect(0, 0, width/2, height/2), image.NewUniform(color.White), image.Point{}, draw.Src)
	content, err := encodeJPEG(canvas)
	require.NoError(t, err)
	return content
}

// insertExif adds a GPS pointer, an orientation, and text that stands for the position.
func insertExif(content []byte, order binary.AppendByteOrder, orientation uint16) []byte {
	tiff := order.AppendUint32(order.AppendUint16([]byte(map[bool]string{true: "II", false: "MM"}[order == binary.LittleEndian]), 42), 8)
	tiff = order.AppendUint16(tiff, 2)
	for _, field := range [][2]uint16{{0x8825, 0}, {exifOrientationTag, orientation}} {
		tiff = order.AppendUint32(order.AppendUint16(order.AppendUint16(tiff, field[0]), 3), 1)
		tiff = order.AppendUint16(order.AppendUint16(tiff, field[1]), 0)
	}
	segment := slices.Concat([]byte("Exif\x00\x00"), tiff, []byte("\x00\x00\x00\x00GPSLatitude"))
	return slices.Concat(content[:2], binary.BigEndian.AppendUint16([]byte{markerPrefix, markerExif}, uint16(len(segment)+2)), segment, content[2:])
}

// createFrameHeader returns a JPEG that declares a size which its data does not have.
func createFrameHeader(t *testing.T, marker byte, width, height uint16) []byte {
	t.Helper()
	content := encodeMarkedJPEG(t, 16, 16)
	frameOffset := bytes.Index(content, []byte{markerPrefix, markerBaselineFrame})
	require.Positive(t, frameOffset)
	frame := content[frameOffset:]
	frame[1] = marker
	binary.BigEndian.PutUint16(frame[5:], height)
	binary.BigEndian.PutUint16(frame[7:], width)
	return content
}

func newSource(content []byte) *io.SectionReader {
	return io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content)))
}

func convertAndDecode(t *testing.T, content []byte) (display, thumbnail image.Image) {
	t.Helper()
	renditions, err := ConvertImage(t.Context(), newSource(content))
	require.NoError(t, err)
	display, err = jpeg.Decode(bytes.NewReader(renditions.Display))
	require.NoError(t, err)
	thumbnail, err = jpeg.Decode(bytes.NewReader(renditions.Thumbnail))
	require.NoError(t, err)
	return display, thumbnail
}

func isWhite(pixel color.Color) bool {
	return color.GrayModel.Convert(pixel).(color.Gray).Y > 240
}

func requireFileError(t *testing.T, content []byte) openapi.FieldError {
	t.Helper()
	_, err := ConvertImage(t.Context(), newSource(content))
	var appError *apperror.Error
	require.ErrorAs(t, err, &appError)
	require.Len(t, appError.Fields, 1)
	return appError.Fields[0]
}

func TestConvertAppliesEveryOrientation(t *testing.T) {
	landscape, portrait := image.Pt(400, 300), image.Pt(300, 400)
	for orientation, expected := range map[uint16]struct{ size, whitePixel image.Point }{
		1: {landscape, image.Pt(9, 9)}, 2: {landscape, image.Pt(390, 9)}, 3: {landscape, image.Pt(390, 290)}, 4: {landscape, image.Pt(9, 290)},
		5: {portrait, image.Pt(9, 9)}, 6: {portrait, image.Pt(290, 9)}, 7: {portrait, image.Pt(290, 390)}, 8: {portrait, image.Pt(9, 390)},
		99: {landscape, image.Pt(9, 9)},
	} {
		for _, order := range []binary.AppendByteOrder{binary.BigEndian, binary.LittleEndian} {
			display, _ := convertAndDecode(t, insertExif(encodeMarkedJPEG(t, 400, 300), order, orientation))

			assert.Equal(t, expected.size, display.Bounds().Size(), "orientation %d", orientation)
			assert.True(t, isWhite(display.At(expected.whitePixel.X, expected.whitePixel.Y)), "orientation %d", orientation)
		}
	}
}

func TestConvertRemovesMetadata(t *testing.T) {
	renditions, err := ConvertImage(t.Context(), newSource(insertExif(encodeMarkedJPEG(t, 400, 300), binary.BigEndian, 6)))

	require.NoError(t, err)
	assert.NotRegexp(t, "Exif|GPSLatitude", string(renditions.Display)+string(renditions.Thumbnail))
}

func TestConvertScalesDownAndKeepsTheAspectRatio(t *testing.T) {
	display, thumbnail := convertAndDecode(t, encodeMarkedJPEG(t, 2000, 100))

	assert.Equal(t, image.Pt(1600, 80), display.Bounds().Size())
	assert.Equal(t, image.Pt(480, 24), thumbnail.Bounds().Size())
}

func TestConvertKeepsAtLeastOnePixelPerSide(t *testing.T) {
	_, thumbnail := convertAndDecode(t, encodeMarkedJPEG(t, 1, 5000))

	assert.Equal(t, image.Pt(1, 480), thumbnail.Bounds().Size())
}

func TestConvertMakesTransparencyWhite(t *testing.T) {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	display, _ := convertAndDecode(t, content.Bytes())

	assert.True(t, isWhite(display.At(4, 4)))
}

func TestConvertRejectsWhatIsNotACompleteImage(t *testing.T) {
	complete := encodeMarkedJPEG(t, 400, 300)
	for name, content := range map[string][]byte{
		"empty": nil, "HEIC": []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"), "SVG": []byte("<svg/>"),
		"truncated": complete[:len(complete)/2], "no height": createFrameHeader(t, markerBaselineFrame, 16, 0),
	} {
		assert.Equal(t, openapi.FieldErrorCodeUnsupportedImage, requireFileError(t, content).Code, name)
	}
}

func TestPixelLimitIsCheckedBeforeDecoding(t *testing.T) {
	expected := openapi.FieldError{Field: "file", Code: openapi.FieldErrorCodeTooLarge, Limit: new(int64(maxPixelCount))}
	assert.Equal(t, expected, requireFileError(t, createFrameHeader(t, markerBaselineFrame, 10_000, 5001)))
}

func TestBaselineImageAtThePixelLimitFitsTheBudget(t *testing.T) {
	header, err := readHeader(newSource(createFrameHeader(t, markerBaselineFrame, 10_000, 5000)))

	require.NoError(t, err)
	assert.EqualValues(t, 75_000_000, header.decodedByteCount)
}

func TestProgressiveImageBeyondTheBudgetIsRejected(t *testing.T) {
	assert.EqualValues(t, 26_666_666, *requireFileError(t, createFrameHeader(t, markerProgressiveFrame, 10_000, 5000)).Limit)
}

func TestConvertWaitsForTheBudgetUntilCancelled(t *testing.T) {
	require.NoError(t, decodeBudget.Acquire(t.Context(), decodeBudgetBytes))
	defer decodeBudget.Release(decodeBudgetBytes)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := ConvertImage(ctx, newSource(encodeMarkedJPEG(t, 8, 8)))

	assert.ErrorIs(t, err, context.Canceled)
}

func FuzzScanJPEGSegments(f *testing.F) {
	f.Add(insertExif(encodeMarkedJPEG(f, 8, 8), binary.BigEndian, 6))
	f.Fuzz(func(t *testing.T, content []byte) {
		bytesPerPixel, _ := scanJPEGSegments(bytes.NewReader(content))
		assert.GreaterOrEqual(t, bytesPerPixel, 1.0)
	})
}
