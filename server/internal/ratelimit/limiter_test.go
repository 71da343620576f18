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
	refundAll := func(error) bool { return true }
	limiter.Limiter = ratelimit.NewLimiter(testdatabase.OpenPool(t, limiter.db), requestsPerHour, now, refundAll)
	return limiter
}

func returnNil() error {
	return nil
}

func TestRequestPastTheLimitReportsTheRestOfTheWindow(t *testing.T) {
	limiter := newTestLimiter(t, 1)
	require.NoError(t, limiter.RunRequest(t.Context(), "subject", returnNil))
	limiter.elapsed = 20 * time.Minute

	err := limiter.RunRequest(t.Context(), "subject", returnNil)

	assert.Equal(t, &ratelimit.ExceededError{RequestsPerHour: 1, RetryAfter: 40 * time.Minute}, err)
}

func TestNewWindowStartsAfterExactlyOneHour(t *testing.T) {
	limiter := newTestLimiter(t, 1)
	require.NoError(t, limiter.RunRequest(t.Context(), "subject", returnNil))
	limiter.elapsed = time.Hour

	require.NoError(t, limiter.RunRequest(t.Context(), "subject", returnNil))
	err := limiter.RunRequest(t.Context(), "subject", returnNil)

	assert.Equal(t, &ratelimit.ExceededError{RequestsPerHour: 1, RetryAfter: time.Hour}, err)
}

func TestEachSubjectHasItsOwnLimit(t *testing.T) {
	limiter := newTestLimiter(t, 1)
	require.NoError(t, limiter.RunRequest(t.Context(), "first", returnNil))

	assert.NoError(t, limiter.RunRequest(t.Context(), "second", returnNil))
}

func TestConcurrentRequestsDoNotOvershootTheLimit(t *testing.T) {
	limiter := newTestLimiter(t, 5)
	var allowedCount atomic.Int32

	var requests sync.WaitGroup
	for range 20 {
		requests.Go(func() {
			if limiter.RunRequest(t.Context(), "subject", returnNil) == nil {
				allowedCount.Add(1)
			}
		})
	}
	requests.Wait()

	assert.EqualValues(t, 5, allowedCount.Load())
}

func TestPurgeDeletesOnlyEndedWindows(t *testing.T) {
	limiter := newTestLimiter(t, 1)
	require.NoError(t, limiter.RunRequest(t.Context(), "ended", returnNil))
	limiter.elapsed = time.Hour
	require.NoError(t, limiter.RunRequest(t.Context(), "running", returnNil))

	require.NoError(t, limiter.PurgeExpired(t.Context()))

	assert.Len(t, testdatabase.DumpRows(t, limiter.db, "ai_request_counts"), 1)
	assert.Error(t, limiter.RunRequest(t.Context(), "running", returnNil))
}

func TestFailedRequestIsRefundedAfterAnotherWasRejected(t *testing.T) {
	limiter := newTestLimiter(t, 1)

	err := limiter.RunRequest(t.Context(), "subject", func() error {
		require.Error(t, limiter.RunRequest(t.Context(), "subject", returnNil))
		return assert.AnError
	})

	require.ErrorIs(t, err, assert.AnError)
	assert.NoError(t, limiter.RunRequest(t.Context(), "subject", returnNil))
}

func TestFailedRequestIsNotRefundedToALaterWindow(t *testing.T) {
	limiter := newTestLimiter(t, 1)

	err := limiter.RunRequest(t.Context(), "subject", func() error {
		limiter.elapsed = time.Hour
		require.NoError(t, limiter.RunRequest(t.Context(), "subject", returnNil))
		return assert.AnError
	})

	require.ErrorIs(t, err, assert.AnError)
	assert.Error(t, limiter.RunRequest(t.Context(), "subject", returnNil))
}
