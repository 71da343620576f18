// Package stagecounts validates and stores the anonymous weekly benchmark uploads.
package stagecounts

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"dateward/server/api"
	"dateward/server/internal/validation"
)

const (
	weekKeyFormat = "%04d-W%02d"

	// uuid.Parse also accepts the URN, braced and unhyphenated forms, which have other lengths.
	standardUUIDLength = 36
)

// Upload is one install's counts for one ISO week: a row of benchmark_uploads.
type Upload struct {
	InstallID      string `gorm:"primaryKey"`
	WeekKey        string `gorm:"primaryKey"`
	MatchedCount   int
	OpenedCount    int
	RepliedCount   int
	SustainedCount int
	AskedOutCount  int
	MetUpCount     int
}

// TableName implements GORM's schema.Tabler.
func (Upload) TableName() string {
	return "benchmark_uploads"
}

// ParseUpload decodes a request body. An invalid body gives a *validation.Error.
func ParseUpload(body []byte, now time.Time) (Upload, error) {
	request, err := validation.DecodeJSON[api.BenchmarkUpload](body)
	if err != nil {
		return Upload{}, err
	}
	installID, err := uuid.Parse(request.InstallID)
	if err != nil || len(request.InstallID) != standardUUIDLength {
		return Upload{}, validation.Errorf("installId", "must be a UUID of %d characters", standardUUIDLength)
	}
	if !isISOWeek(request.WeekKey) {
		return Upload{}, validation.Errorf("weekKey", "must be an ISO week that exists, in the form YYYY-Www")
	}
	if request.WeekKey > formatLatestWeekKey(now) {
		return Upload{}, validation.Errorf("weekKey", "must not be a future week")
	}
	return Upload{
		InstallID:      installID.String(),
		WeekKey:        request.WeekKey,
		MatchedCount:   request.StageCounts[0],
		OpenedCount:    request.StageCounts[1],
		RepliedCount:   request.StageCounts[2],
		SustainedCount: request.StageCounts[3],
		AskedOutCount:  request.StageCounts[4],
		MetUpCount:     request.StageCounts[5],
	}, nil
}

func isISOWeek(weekKey string) bool {
	var year, week int
	if _, err := fmt.Sscanf(weekKey, weekKeyFormat, &year, &week); err != nil {
		return false
	}
	isCanonical := weekKey == fmt.Sprintf(weekKeyFormat, year, week)
	// 28 December is always in the last ISO week of its year.
	_, lastWeek := time.Date(year, time.December, 28, 0, 0, 0, 0, time.UTC).ISOWeek()
	return isCanonical && year >= 1 && week >= 1 && week <= lastWeek
}

// formatLatestWeekKey returns the week of now in UTC+14, the time zone in which a week begins first.
func formatLatestWeekKey(now time.Time) string {
	year, week := now.UTC().Add(14 * time.Hour).ISOWeek()
	return fmt.Sprintf(weekKeyFormat, year, week)
}
