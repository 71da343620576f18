package stagecounts_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/internal/stagecounts"
)

const (
	installID   = "6f1c2a9e-3b7d-4c58-9a10-2e4f6b8d0c11"
	stageCounts = "[9, 8, 5, 3, 2, 1]"
)

// now is the Sunday of 2027-W52 in UTC, and the first second of 2028-W01 in UTC+14.
var now = time.Date(2028, time.January, 2, 10, 0, 0, 0, time.UTC)

func parseUpload(installID, weekKey, stageCounts string) (stagecounts.Upload, error) {
	const format = `{"installId": %q, "weekKey": %q, "stageCounts": %s}`
	return stagecounts.ParseUpload(fmt.Appendf(nil, format, installID, weekKey, stageCounts), now)
}

func TestParseUploadAcceptsAWeekThatHasBegunInAnyTimeZone(t *testing.T) {
	_, err := parseUpload(installID, "2028-W01", stageCounts)

	assert.NoError(t, err)
}

func TestParseUploadRejectsTheNextWeek(t *testing.T) {
	_, err := parseUpload(installID, "2028-W02", stageCounts)

	assert.EqualError(t, err, "weekKey: must not be a future week")
}

func TestParseUploadAcceptsAWeekThatExists(t *testing.T) {
	for _, weekKey := range []string{"2026-W01", "2026-W53", "2020-W53", "2027-W52"} {
		_, err := parseUpload(installID, weekKey, stageCounts)

		assert.NoError(t, err, weekKey)
	}
}

func TestParseUploadRejectsAnyOtherWeekKey(t *testing.T) {
	weekKeys := []string{"2025-W53", "2026-W00", "2026-W54", "2026-W1", "2026-w01", "2026-W011", "-026-W01", "26-W01", ""}
	for _, weekKey := range weekKeys {
		_, err := parseUpload(installID, weekKey, stageCounts)

		assert.ErrorContains(t, err, "weekKey: must be an ISO week", weekKey)
	}
}

func TestParseUploadIgnoresTheCaseOfInstallID(t *testing.T) {
	upload, err := parseUpload(strings.ToUpper(installID), "2026-W01", stageCounts)

	require.NoError(t, err)
	assert.Equal(t, installID, upload.InstallID)
}

func TestParseUploadRejectsAnInstallIDThatIsNotAStandardUUID(t *testing.T) {
	for _, invalidID := range []string{"", "phone-1", "{" + installID + "}", strings.Repeat("z", 36)} {
		_, err := parseUpload(invalidID, "2026-W01", stageCounts)

		assert.ErrorContains(t, err, "installId: must be a UUID", invalidID)
	}
}

func TestParseUploadAcceptsCountsThatDoNotDescend(t *testing.T) {
	_, err := parseUpload(installID, "2026-W01", "[0, 0, 1, 2, 3, 10000]")

	assert.NoError(t, err)
}

func TestParseUploadNamesTheConstraintThatTheCountsViolate(t *testing.T) {
	expectedMessages := map[string]string{
		"[1, 1, 1, 1, 1]":        "stageCounts: minimum number of items is 6",
		"[1, 1, 1, 1, 1, 1, 1]":  "stageCounts: maximum number of items is 6",
		"[1, -1, 1, 1, 1, 1]":    "stageCounts.1: number must be at least 0",
		"[1, 1, 10001, 1, 1, 1]": "stageCounts.2: number must be at most 10000",
		"[1.5, 1, 1, 1, 1, 1]":   "stageCounts.0: value must be an integer",
	}
	for counts, expectedMessage := range expectedMessages {
		_, err := parseUpload(installID, "2026-W01", counts)

		assert.EqualError(t, err, expectedMessage)
	}
}
