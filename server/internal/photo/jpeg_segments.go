package photo

import (
	"bytes"
	"encoding/binary"
	"io"
)

const (
	markerPrefix           = 0xFF
	markerBaselineFrame    = 0xC0
	markerExtendedFrame    = 0xC1
	markerProgressiveFrame = 0xC2
	markerFirstRestart     = 0xD0
	markerStartOfScan      = 0xDA
	markerExif             = 0xE1
	markerAdobe            = 0xEE

	// coefficientBytes is what image/jpeg holds per sample of a progressive image, beside the sample.
	coefficientBytes = 4
	// rgbaBytes is the second buffer into which image/jpeg converts RGB and CMYK samples.
	rgbaBytes = 4
	// worstJPEGBytesPerPixel is that of a progressive CMYK image.
	worstJPEGBytesPerPixel = 4*(1+coefficientBytes) + rgbaBytes

	exifOrientationTag = 0x0112
	exifEntryBytes     = 12
)

// scanJPEGSegments returns two values that image/jpeg does not expose: its memory use per pixel,
// and the EXIF orientation. Segments that cannot be followed give the worst memory use.
func scanJPEGSegments(reader io.Reader) (bytesPerPixel float64, orientation int) {
	bytesPerPixel = worstJPEGBytesPerPixel
	if _, err := io.CopyN(io.Discard, reader, 2); err != nil {
		return bytesPerPixel, 0
	}
	mayBeRGB := false
	for {
		marker, content, ok := readSegment(reader)
		if !ok {
			if mayBeRGB {
				bytesPerPixel += rgbaBytes
			}
			return bytesPerPixel, orientation
		}
		switch marker {
		case markerBaselineFrame, markerExtendedFrame, markerProgressiveFrame:
			bytesPerPixel = estimateFrameBytesPerPixel(content, marker == markerProgressiveFrame)
		case markerAdobe:
			// The last byte is the colour transform; 0 means that the samples are not YCbCr.
			mayBeRGB = bytes.HasSuffix(content, []byte{0})
		case markerExif:
			if tiff, isExif := bytes.CutPrefix(content, []byte("Exif\x00\x00")); isExif {
				orientation = readOrientation(tiff)
			}
		}
	}
}

// readSegment returns false at the scan data, and at any byte that does not start a segment with a length.
func readSegment(reader io.Reader) (marker byte, content []byte, ok bool) {
	var start [4]byte
	if _, err := io.ReadFull(reader, start[:]); err != nil {
		return 0, nil, false
	}
	marker = start[1]
	length := int(binary.BigEndian.Uint16(start[2:])) - 2
	isSegment := marker >= markerBaselineFrame && marker != markerPrefix && (marker < markerFirstRestart || marker > markerStartOfScan)
	if start[0] != markerPrefix || !isSegment || length < 0 {
		return 0, nil, false
	}
	content = make([]byte, length)
	_, err := io.ReadFull(reader, content)
	return marker, content, err == nil
}

// estimateFrameBytesPerPixel reads a frame header: 6 bytes, then each component's id, sampling factors and table.
func estimateFrameBytesPerPixel(frame []byte, isProgressive bool) float64 {
	var blockCount, maxBlockCount int
	for offset := 7; offset < len(frame); offset += 3 {
		componentBlockCount := int(frame[offset]>>4) * int(frame[offset]&0x0F)
		blockCount += componentBlockCount
		maxBlockCount = max(maxBlockCount, componentBlockCount)
	}
	if maxBlockCount == 0 {
		return worstJPEGBytesPerPixel
	}
	bytesPerPixel := float64(blockCount) / float64(maxBlockCount)
	if isProgressive {
		bytesPerPixel *= 1 + coefficientBytes
	}
	if componentCount, firstComponentID := frame[5], frame[6]; componentCount == 4 || firstComponentID == 'R' {
		bytesPerPixel += rgbaBytes
	}
	return bytesPerPixel
}

// readOrientation reads only the first TIFF directory, so that no offset or count in an upload can
// cause a loop or an allocation.
func readOrientation(tiff []byte) int {
	if len(tiff) < 8 {
		return 0
	}
	var order binary.ByteOrder = binary.BigEndian
	if tiff[0] == 'I' {
		order = binary.LittleEndian
	}
	directory := tiff[min(int64(order.Uint32(tiff[4:])), int64(len(tiff)-2)):]
	entries := directory[2:]
	for range min(int(order.Uint16(directory)), len(entries)/exifEntryBytes) {
		if order.Uint16(entries) == exifOrientationTag {
			return int(order.Uint16(entries[8:]))
		}
		entries = entries[exifEntryBytes:]
	}
	return 0
}
