package profile

import (
	"bytes"
	"encoding/base64"
	"fmt"
	"image/jpeg"
	"strings"

	"dateward/server/api"
	"dateward/server/internal/plaintext"
	"dateward/server/internal/validation"
)

const (
	maxPhotoBytes      = 1 << 20
	maxPhotoSidePixels = 1024
)

var (
	jpegScanMarker = []byte{0xFF, 0xDA}
	jpegEndMarker  = []byte{0xFF, 0xD9}

	// Some base64 encoders wrap lines, which a data URL does not allow.
	lineBreakRemover = strings.NewReplacer("\r", "", "\n", "")
)

// ParseRequest decodes a request body, normalizes its bio and checks its photos.
// An invalid body gives a *validation.Error.
func ParseRequest(body []byte) (api.ProfileRequest, error) {
	request, err := validation.DecodeJSON[api.ProfileRequest](body)
	if err != nil {
		return api.ProfileRequest{}, err
	}
	request.Bio = plaintext.Normalize(request.Bio)
	if request.Bio == "" && len(request.Photos) == 0 {
		return api.ProfileRequest{}, validation.Errorf("bio", "must not be blank when photos is empty")
	}
	for index, photo := range request.Photos {
		if err := validatePhoto(fmt.Sprintf("photos.%d", index), photo); err != nil {
			return api.ProfileRequest{}, err
		}
		request.Photos[index] = lineBreakRemover.Replace(photo)
	}
	return request, nil
}

// validatePhoto reads the JPEG's header and does not decode its pixels.
func validatePhoto(field, photoBase64 string) error {
	photo, err := base64.StdEncoding.DecodeString(photoBase64)
	if err != nil {
		return validation.Errorf(field, "must be standard padded base64, with no data: prefix")
	}
	if len(photo) > maxPhotoBytes {
		return validation.Errorf(field, "must be at most %d bytes", maxPhotoBytes)
	}
	header, err := jpeg.DecodeConfig(bytes.NewReader(photo))
	if err != nil || !hasCompleteScan(photo) {
		return validation.Errorf(field, "must be a complete JPEG")
	}
	if max(header.Width, header.Height) > maxPhotoSidePixels {
		return validation.Errorf(field, "must be at most %d px on each side", maxPhotoSidePixels)
	}
	return nil
}

// hasCompleteScan searches after the last scan marker, because an EXIF thumbnail has its own end marker.
func hasCompleteScan(photo []byte) bool {
	return bytes.LastIndex(photo, jpegEndMarker) > bytes.LastIndex(photo, jpegScanMarker)
}
