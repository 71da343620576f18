package profile_test

import (
	"encoding/base64"
	"encoding/json"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/api"
	"dateward/server/dev/sample"
	"dateward/server/internal/profile"
)

var validPhoto = sample.BuildPhoto(768, 1024, 0)

func parseRequest(t *testing.T, bio string, photos ...string) (api.ProfileRequest, error) {
	t.Helper()
	body, err := json.Marshal(api.ProfileRequest{Bio: bio, Photos: append([]string{}, photos...)})
	require.NoError(t, err)
	return profile.ParseRequest(body)
}

// buildPhotoWithThumbnail adds an EXIF segment that holds a thumbnail's start, scan and end markers.
func buildPhotoWithThumbnail(t *testing.T) string {
	t.Helper()
	photo, err := base64.StdEncoding.DecodeString(validPhoto)
	require.NoError(t, err)
	segment := []byte("\xFF\xE1\x00\x0EExif\x00\x00\xFF\xD8\xFF\xDA\xFF\xD9")
	return base64.StdEncoding.EncodeToString(slices.Insert(photo, 2, segment...))
}

func TestParseRequestAcceptsABioAlone(t *testing.T) {
	request, err := parseRequest(t, " Nurse.\r\nCyclist. ")

	require.NoError(t, err)
	assert.Equal(t, "Nurse.\nCyclist.", request.Bio)
}

func TestParseRequestAcceptsAPhotoAlone(t *testing.T) {
	_, err := parseRequest(t, "", validPhoto)

	assert.NoError(t, err)
}

func TestParseRequestRejectsABlankBioWithNoPhotos(t *testing.T) {
	_, err := parseRequest(t, " \n")

	assert.EqualError(t, err, "bio: must not be blank when photos is empty")
}

func TestParseRequestRejectsAnOverlongBio(t *testing.T) {
	_, err := parseRequest(t, strings.Repeat("a", 1001))

	assert.EqualError(t, err, "bio: maximum string length is 1000")
}

func TestParseRequestRejectsASeventhPhoto(t *testing.T) {
	_, err := parseRequest(t, "", sample.BuildProfileRequest(7).Photos...)

	assert.EqualError(t, err, "photos: maximum number of items is 6")
}

func TestParseRequestUnwrapsBase64WithLineBreaks(t *testing.T) {
	request, err := parseRequest(t, "", validPhoto[:76]+"\r\n"+validPhoto[76:]+"\n")

	require.NoError(t, err)
	assert.Equal(t, []string{validPhoto}, request.Photos)
}

func TestParseRequestAcceptsAPhotoWithAThumbnail(t *testing.T) {
	_, err := parseRequest(t, "", buildPhotoWithThumbnail(t))

	assert.NoError(t, err)
}

func TestParseRequestRejectsATruncatedPhotoWithACompleteThumbnail(t *testing.T) {
	photo := buildPhotoWithThumbnail(t)

	_, err := parseRequest(t, "", photo[:len(photo)-8])

	assert.EqualError(t, err, "photos.0: must be a complete JPEG")
}

func TestParseRequestNamesTheInvalidPhotoAndItsLimit(t *testing.T) {
	tests := []struct{ name, photo, expectedProblem string }{
		{"a data URL", "data:image/jpeg;base64," + validPhoto, "must be standard padded base64, with no data: prefix"},
		{"an empty string", "", "must be a complete JPEG"},
		{"a PNG", base64.StdEncoding.EncodeToString([]byte("\x89PNG\r\n\x1a\n")), "must be a complete JPEG"},
		{"a truncated JPEG", validPhoto[:len(validPhoto)-8], "must be a complete JPEG"},
		{"too wide", sample.BuildPhoto(1025, 8, 0), "must be at most 1024 px on each side"},
		{"too high", sample.BuildPhoto(8, 1025, 0), "must be at most 1024 px on each side"},
		{"one byte over 1 MiB", sample.BuildPhoto(8, 8, 1<<20+1), "must be at most 1048576 bytes"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			_, err := parseRequest(t, "", validPhoto, test.photo)

			assert.EqualError(t, err, "photos.1: "+test.expectedProblem)
		})
	}
}
