// Package ratelimit counts each subject's AI requests in PostgreSQL, so replicas share one limit.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"gorm.io/gorm"

	"dateward/server/internal/database"
)

// A subject's window starts at its first request after the previous window has ended.
const windowDuration = time.Hour

// countRequestSQL is one atomic statement. Its parameters are the subject's hash,
// the current time, and the end of a window that would start now.
const countRequestSQL = `
INSERT INTO ai_request_counts AS stored (subject_hash, request_count, window_ends_at)
VALUES ($1, 1, $3)
ON CONFLICT (subject_hash) DO UPDATE SET
    request_count  = CASE WHEN stored.window_ends_at > $2 THEN stored.request_count + 1 ELSE 1 END,
    window_ends_at = CASE WHEN stored.window_ends_at > $2 THEN stored.window_ends_at ELSE $3 END
RETURNING request_count, window_ends_at`

// ExceededError reports a request past the limit.
type ExceededError struct {
	RequestsPerHour int
	RetryAfter      time.Duration
}

func (e *ExceededError) Error() string {
	return fmt.Sprintf("a subject may send at most %d AI requests an hour", e.RequestsPerHour)
}

// Limiter is a fixed-window rate limiter.
type Limiter struct {
	db              *database.Database
	requestsPerHour int
	now             func() time.Time
}

// NewLimiter returns a Limiter that reads the time from now.
func NewLimiter(db *database.Database, requestsPerHour int, now func() time.Time) *Limiter {
	return &Limiter{db: db, requestsPerHour: requestsPerHour, now: now}
}

// CountRequest records one request of subject, and returns an *ExceededError past the limit.
func (l *Limiter) CountRequest(ctx context.Context, subject string) error {
	now := l.now()
	subjectHash := sha256.Sum256([]byte(subject))
	var window struct {
		RequestCount int
		WindowEndsAt time.Time
	}
	err := l.db.RunQuery(ctx, func(orm *gorm.DB) error {
		return orm.Raw(countRequestSQL, subjectHash[:], now, now.Add(windowDuration)).Scan(&window).Error
	})
	if err != nil {
		return err
	}
	if window.RequestCount > l.requestsPerHour {
		return &ExceededError{RequestsPerHour: l.requestsPerHour, RetryAfter: window.WindowEndsAt.Sub(now)}
	}
	return nil
}

// PurgeExpired deletes the counts whose window has ended.
func (l *Limiter) PurgeExpired(ctx context.Context) error {
	return l.db.RunQuery(ctx, func(orm *gorm.DB) error {
		return orm.Exec("DELETE FROM ai_request_counts WHERE window_ends_at <= ?", l.now()).Error
	})
}
