package app_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/api"
	"dateward/server/dev/fakemodel"
	"dateward/server/dev/sample"
	"dateward/server/dev/testdatabase"
)

func (s *testServer) uploadFrom(t *testing.T, forwardedAddress string) response {
	t.Helper()
	return s.sendRequest(t, http.MethodPost, benchmarksPath, sample.BuildBenchmarkUpload(),
		headers{"X-Real-IP": forwardedAddress})
}

func TestAIRoutesShareOneRateLimit(t *testing.T) {
	server := startServer(t, environment{"AI_REQUESTS_PER_HOUR": "1"})
	server.postAsPro(t, coachPath, sample.BuildCoachRequest())

	received := server.postAsPro(t, profilePath, sample.BuildProfileRequest(1))

	assertErrorCode(t, received, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestRetryAfterIsTheRestOfTheHourInSeconds(t *testing.T) {
	server := startServer(t, environment{"AI_REQUESTS_PER_HOUR": "1"})
	server.postAsPro(t, coachPath, sample.BuildCoachRequest())

	received := server.postAsPro(t, coachPath, sample.BuildCoachRequest())

	retryAfterSeconds, err := strconv.Atoi(received.header.Get("Retry-After"))
	require.NoError(t, err)
	assert.InDelta(t, 3600, retryAfterSeconds, 300)
}

func TestTwoInstancesShareOneAIRateLimit(t *testing.T) {
	first := startServer(t, environment{"AI_REQUESTS_PER_HOUR": "1"})
	second := startServerOn(t, first.db, environment{"AI_REQUESTS_PER_HOUR": "1"})
	first.postAsPro(t, coachPath, sample.BuildCoachRequest())

	received := second.postAsPro(t, coachPath, sample.BuildCoachRequest())

	assert.Equal(t, http.StatusTooManyRequests, received.status)
}

func TestInvalidRequestDoesNotCountTowardTheAIRateLimit(t *testing.T) {
	server := startServer(t, environment{"AI_REQUESTS_PER_HOUR": "1"})
	server.postAsPro(t, coachPath, "{}")

	received := server.postAsPro(t, coachPath, sample.BuildCoachRequest())

	assert.Equal(t, http.StatusOK, received.status)
}

func TestServerPurgesEndedWindowsAtStart(t *testing.T) {
	db := testdatabase.Create(t)
	testdatabase.OpenPool(t, db)
	testdatabase.QueryStrings(t, db, `INSERT INTO ai_request_counts VALUES ('hash', 1, '2020-01-01') RETURNING 'inserted'`)

	startServerOn(t, db, nil).sendRequest(t, http.MethodGet, healthPath, "", nil)

	assert.Empty(t, testdatabase.DumpRows(t, db, "ai_request_counts"))
}

func TestUploadPastTheRateLimitGets429(t *testing.T) {
	server := startServer(t, environment{"UPLOADS_PER_MINUTE": "1"})
	server.postAsPro(t, benchmarksPath, sample.BuildBenchmarkUpload())

	received := server.postAsPro(t, benchmarksPath, sample.BuildBenchmarkUpload())

	assertErrorCode(t, received, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestUploadRateLimitIgnoresTheAddressHeaderOfAnUntrustedClient(t *testing.T) {
	server := startServer(t, environment{"UPLOADS_PER_MINUTE": "1"})
	server.uploadFrom(t, "192.0.2.1")

	received := server.uploadFrom(t, "192.0.2.2")

	assert.Equal(t, http.StatusTooManyRequests, received.status)
}

func TestUploadRateLimitCountsEachAddressBehindATrustedProxy(t *testing.T) {
	server := startServer(t, environment{"UPLOADS_PER_MINUTE": "1", "TRUSTED_PROXIES": "127.0.0.0/8"})
	server.uploadFrom(t, "192.0.2.1")

	received := server.uploadFrom(t, "192.0.2.2")

	assert.Equal(t, http.StatusNoContent, received.status)
}

func TestModelFailuresDoNotCountTowardTheAIRateLimit(t *testing.T) {
	server := startServer(t, nil)
	server.fake.SetBehavior(fakemodel.Behavior{Mode: fakemodel.ModeFail})
	for range 30 {
		for path, body := range validAIBodies {
			assertModelFailed(t, server.postAsPro(t, path, body))
		}
	}
	server.fake.SetBehavior(fakemodel.Behavior{Mode: fakemodel.ModeAnswer})

	assert.Equal(t, http.StatusOK, server.postAsPro(t, coachPath, sample.BuildCoachRequest()).status)
}

func TestBilledFailuresCountTowardTheAIRateLimit(t *testing.T) {
	for _, finishReason := range []string{"length", "content_filter", "stop"} {
		server, model := startServerWithStub(t, environment{"AI_REQUESTS_PER_HOUR": "1"})
		model.setMainReply(replyWithFinishReason(finishReason, "Not JSON."))
		assertModelFailed(t, server.postAsPro(t, coachPath, sample.BuildCoachRequest()))

		assert.Equal(t, http.StatusTooManyRequests, server.postAsPro(t, coachPath, sample.BuildCoachRequest()).status)
	}
}

func TestRequestsToABusyServerDoNotCountTowardTheAIRateLimit(t *testing.T) {
	server, finishRequest := startBusyServer(t, "2")
	for range 60 {
		require.Equal(t, http.StatusServiceUnavailable, server.postAsPro(t, coachPath, sample.BuildCoachRequest()).status)
	}
	finishRequest()

	assert.Equal(t, http.StatusOK, server.postAsPro(t, coachPath, sample.BuildCoachRequest()).status)
}

func TestRefusedAnswerCountsTowardTheAIRateLimit(t *testing.T) {
	server := startServer(t, environment{"AI_REQUESTS_PER_HOUR": "1"})
	server.fake.SetBehavior(fakemodel.Behavior{Mode: fakemodel.ModeScript})
	server.postAsPro(t, coachPath, sample.BuildCoachRequest())

	assert.Equal(t, http.StatusTooManyRequests, server.postAsPro(t, coachPath, sample.BuildCoachRequest()).status)
}
