package photo

import (
	"bytes"
	"context"
	"errors"
	"image"
	"image/color"
	"image/jpeg"
	"io"
	"runtime/debug"

	"github.com/kovidgoyal/imaging"
	"golang.org/x/sync/semaphore"
)

const (
	displaySidePixels   = 1600
	thumbnailSidePixels = 480
	jpegQuality         = 82

	// decodeBudgetBytes bounds the decoded pixels that the process holds at once.
	decodeBudgetBytes = 200_000_000
	// maxConcurrentDecodes leaves processor cores for the other requests.
	maxConcurrentDecodes = 2
	// largeDecodeBytes is the size from which decoded pixels are collected before the next decode starts.
	largeDecodeBytes = 16 << 20
)

var decodeBudget = semaphore.NewWeighted(decodeBudgetBytes)

func init() {
	// By default each resize uses every core.
	imaging.SetMaxProcs(1)
}

// Renditions are the JPEG encodings of one photo: upright, opaque and without metadata.
type Renditions struct {
	Display   []byte
	Thumbnail []byte
}

// ConvertImage decodes a JPEG, PNG or WebP image by its content. It waits for a share of the decode
// budget, which it sizes from the image's header.
func ConvertImage(ctx context.Context, source *io.SectionReader) (Renditions, error) {
	header, err := readHeader(source)
	if err != nil {
		return Renditions{}, err
	}
	// Resizing takes about as much memory again as the decoded pixels.
	weight := min(max(2*header.decodedByteCount, decodeBudgetBytes/maxConcurrentDecodes), decodeBudgetBytes)
	if err := decodeBudget.Acquire(ctx, weight); err != nil {
		return Renditions{}, err
	}
	defer decodeBudget.Release(weight)
	if header.decodedByteCount >= largeDecodeBytes {
		// At the collector's own pace, the heap grows to twice the live pixels.
		defer debug.FreeOSMemory()
	}

	original, err := header.decode(rewindReader(source))
	if err != nil {
		return Renditions{}, newUnsupportedError(err.Error())
	}
	display := imaging.PasteOntoBackground(applyOrientation(scaleDown(original, displaySidePixels), header.orientation), color.White)
	displayContent, displayErr := encodeJPEG(display)
	thumbnailContent, thumbnailErr := encodeJPEG(scaleDown(display, thumbnailSidePixels))
	return Renditions{Display: displayContent, Thumbnail: thumbnailContent}, errors.Join(displayErr, thumbnailErr)
}

func scaleDown(source image.Image, maxSide int) image.Image {
	size := source.Bounds().Size()
	longSide := max(size.X, size.Y)
	if longSide <= maxSide {
		return imaging.Clone(source)
	}
	return imaging.Resize(source, max(1, size.X*maxSide/longSide), max(1, size.Y*maxSide/longSide), imaging.CatmullRom)
}

// orientationTransforms is keyed by EXIF orientation. imaging rotates counter-clockwise.
var orientationTransforms = map[int]func(image.Image) image.Image{
	2: imaging.FlipH, 3: imaging.Rotate180, 4: imaging.FlipV,
	5: imaging.Transpose, 6: imaging.Rotate270, 7: imaging.Transverse, 8: imaging.Rotate90,
}

func applyOrientation(source image.Image, orientation int) image.Image {
	if transform, ok := orientationTransforms[orientation]; ok {
		return transform(source)
	}
	return source
}

func encodeJPEG(source image.Image) ([]byte, error) {
	var content bytes.Buffer
	err := jpeg.Encode(&content, source, &jpeg.Options{Quality: jpegQuality})
	return content.Bytes(), err
}
