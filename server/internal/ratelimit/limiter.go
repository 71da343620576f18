// Package ratelimit counts each subject's AI requests in PostgreSQL, so replicas share one limit.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"errors"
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

// refundRequestSQL decrements the count of one window. Rejected requests also increment the count,
// so it is first capped at the limit. Its parameters are the subject's hash, the window's end and the limit.
const refundRequestSQL = `
UPDATE ai_request_counts SET request_count = least(request_count, $3) - 1
WHERE subject_hash = $1 AND window_ends_at = $2`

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
	isRefundable    func(error) bool
}

// NewLimiter returns a Limiter that reads the time from now. isRefundable selects the failures that do not count.
func NewLimiter(
	db *database.Database, requestsPerHour int, now func() time.Time, isRefundable func(error) bool,
) *Limiter {
	return &Limiter{db: db, requestsPerHour: requestsPerHour, now: now, isRefundable: isRefundable}
}

// RunRequest calls handle, or returns an *ExceededError when subject is past the limit.
// The request counts toward the limit while it runs, and afterwards unless its error is refundable.
func (l *Limiter) RunRequest(ctx context.Context, subject string, handle func() error) error {
	subjectHash := sha256.Sum256([]byte(subject))
	windowEndsAt, err := l.countRequest(ctx, subjectHash[:])
	if err != nil {
		return err
	}
	err = handle()
	if err != nil && l.isRefundable(err) {
		return errors.Join(err, l.refundRequest(ctx, subjectHash[:], windowEndsAt))
	}
	return err
}

func (l *Limiter) countRequest(ctx context.Context, subjectHash []byte) (windowEndsAt time.Time, err error) {
	now := l.now()
	var window struct {
		RequestCount int
		WindowEndsAt time.Time
	}
	err = l.db.RunQuery(ctx, func(orm *gorm.DB) error {
		return orm.Raw(countRequestSQL, subjectHash, now, now.Add(windowDuration)).Scan(&window).Error
	})
	if err != nil {
		return time.Time{}, err
	}
	if window.RequestCount > l.requestsPerHour {
		return time.Time{}, &ExceededError{RequestsPerHour: l.requestsPerHour, RetryAfter: window.WindowEndsAt.Sub(now)}
	}
	return window.WindowEndsAt, nil
}

func (l *Limiter) refundRequest(ctx context.Context, subjectHash []byte, windowEndsAt time.Time) error {
	return l.db.RunQuery(ctx, func(orm *gorm.DB) error {
		return orm.Exec(refundRequestSQL, subjectHash, windowEndsAt, l.requestsPerHour).Error
	})
}

// PurgeExpired deletes the counts whose window has ended.
func (l *Limiter) PurgeExpired(ctx context.Context) error {
	return l.db.RunQuery(ctx, func(orm *gorm.DB) error {
		return orm.Exec("DELETE FROM ai_request_counts WHERE window_ends_at <= ?", l.now()).Error
	})
}
