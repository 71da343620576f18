package ratelimit_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/dev/devdatabase"
	"dateward/server/dev/testdatabase"
	"dateward/server/internal/ratelimit"
)

// testLimiter is a Limiter on its own database, with a clock that the test moves.
type testLimiter struct {
	*ratelimit.Limiter

	db      devdatabase.Database
	elapsed time.Duration
}

func newTestLimiter(t *testing.T, requestsPerHour int) *testLimiter {
	t.Helper()
	limiter := &testLimiter{db: testdatabase.Create(t)}
	now := func() time.Time { return time.Date(2026, time.March, 2, 9, 30, 0, 0, time.UTC).Add(limiter.elapsed) }
	limiter.Limiter = ratelimit.NewLimiter(testdatabase.OpenPool(t, limiter.db), requestsPerHour, now)
	return limiter
}

func TestRequestPastTheLimitReportsTheRestOfTheWindow(t *testing.T) {
	limiter := newTestLimiter(t, 1)
	require.NoError(t, limiter.CountRequest(t.Context(), "subject"))
	limiter.elapsed = 20 * time.Minute

	err := limiter.CountRequest(t.Context(), "subject")

	assert.Equal(t, &ratelimit.ExceededError{RequestsPerHour: 1, RetryAfter: 40 * time.Minute}, err)
}

func TestNewWindowStartsAfterExactlyOneHour(t *testing.T) {
	limiter := newTestLimiter(t, 1)
	require.NoError(t, limiter.CountRequest(t.Context(), "subject"))
	limiter.elapsed = time.Hour

	require.NoError(t, limiter.CountRequest(t.Context(), "subject"))
	err := limiter.CountRequest(t.Context(), "subject")

	assert.Equal(t, &ratelimit.ExceededError{RequestsPerHour: 1, RetryAfter: time.Hour}, err)
}

func TestEachSubjectHasItsOwnLimit(t *testing.T) {
	limiter := newTestLimiter(t, 1)
	require.NoError(t, limiter.CountRequest(t.Context(), "first"))

	assert.NoError(t, limiter.CountRequest(t.Context(), "second"))
}

func TestConcurrentRequestsDoNotOvershootTheLimit(t *testing.T) {
	limiter := newTestLimiter(t, 5)
	var allowedCount atomic.Int32

	var requests sync.WaitGroup
	for range 20 {
		requests.Go(func() {
			if limiter.CountRequest(t.Context(), "subject") == nil {
				allowedCount.Add(1)
			}
		})
	}
	requests.Wait()

	assert.EqualValues(t, 5, allowedCount.Load())
}

func TestPurgeDeletesOnlyEndedWindows(t *testing.T) {
	limiter := newTestLimiter(t, 1)
	require.NoError(t, limiter.CountRequest(t.Context(), "ended"))
	limiter.elapsed = time.Hour
	require.NoError(t, limiter.CountRequest(t.Context(), "running"))

	require.NoError(t, limiter.PurgeExpired(t.Context()))

	assert.Len(t, testdatabase.DumpRows(t, limiter.db, "ai_request_counts"), 1)
	assert.Error(t, limiter.CountRequest(t.Context(), "running"))
}
