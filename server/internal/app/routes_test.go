package app_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dateward/server/api"
	"dateward/server/dev/sample"
)

var postPaths = []string{coachPath, profilePath, benchmarksPath}

func TestCoachAcceptsEveryTextAtItsLimit(t *testing.T) {
	server := startServer(t, nil)
	request := sample.BuildCoachRequest()
	request.Conversation, request.Question = strings.Repeat("#", 4000), strings.Repeat("#", 500)
	request.History = slices.Repeat([]api.HistoryEntry{{Question: request.Question, Answer: strings.Repeat("#", 2000)}}, 3)

	for _, character := range []string{`\ud83d\ude00`, ","} {
		body := strings.ReplaceAll(string(encodeBody(t, request)), "#", character)

		assert.Equal(t, http.StatusOK, server.postAsPro(t, coachPath, body).status)
	}
}

func TestProfileScoresSixPhotosOfTheLargestSize(t *testing.T) {
	request := api.ProfileRequest{
		Bio:    strings.Repeat("😀", 1000),
		Photos: slices.Repeat([]string{sample.BuildPhoto(1024, 1024, 1<<20)}, 6),
	}

	received := startServer(t, environment{"LLM_TIMEOUT": "2m"}).postAsPro(t, profilePath, request)

	assert.Len(t, decodeBody[api.ProfileResponse](t, received, http.StatusOK).PhotoScores, 6)
}

func TestHealthCheckPassesWhenTheDatabaseIsReachable(t *testing.T) {
	received := startServer(t, nil).sendRequest(t, http.MethodGet, healthPath, "", nil)

	assert.Equal(t, http.StatusOK, received.status)
}

func TestMalformedBodyGets400(t *testing.T) {
	server := startServer(t, nil)

	for _, path := range postPaths {
		assertErrorCode(t, server.postAsPro(t, path, "{"), http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestMessageOf400NamesTheFieldAndItsLimit(t *testing.T) {
	request := sample.BuildCoachRequest()
	request.Question = strings.Repeat("a", 501)

	received := startServer(t, nil).postAsPro(t, coachPath, request)

	message := decodeBody[api.Error](t, received, http.StatusBadRequest).Message
	assert.Equal(t, "question: maximum string length is 500", message)
}

func TestContentEncodingGets415(t *testing.T) {
	server := startServer(t, nil)

	for _, path := range postPaths {
		received := server.sendRequest(t, http.MethodPost, path, "{}",
			headers{"Authorization": "Bearer " + server.proToken, "Content-Encoding": "gzip"})

		assertErrorCode(t, received, http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedEncoding)
	}
}

func TestDevRouteGets404(t *testing.T) {
	received := startServer(t, nil).postAsPro(t, "/dev/token", `{"subject": "anyone", "isPro": true}`)

	assertErrorCode(t, received, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestWrongMethodGets405(t *testing.T) {
	received := startServer(t, nil).sendRequest(t, http.MethodGet, coachPath, "", nil)

	assertErrorCode(t, received, http.StatusMethodNotAllowed, api.ErrorCodeNotFound)
}

func TestEveryKindOfResponseForbidsCaching(t *testing.T) {
	server := startServer(t, nil)

	responses := []response{
		server.postAsPro(t, coachPath, sample.BuildCoachRequest()),
		server.postAsPro(t, profilePath, sample.BuildProfileRequest(1)),
		server.postAsPro(t, benchmarksPath, sample.BuildBenchmarkUpload()),
		server.sendRequest(t, http.MethodGet, healthPath, "", nil),
		server.postWithToken(t, coachPath, "", "invalid"),
		server.postAsPro(t, "/unknown", ""),
		server.openConnection(t).sendRaw(t, "UNKNOWN / HTTP/1.1\r\nHost: api\r\n\r\n"),
		server.openConnection(t).sendRaw(t, "GET /"+strings.Repeat("a", 8192)),
	}

	for _, received := range responses {
		assert.Equal(t, "no-store", received.header.Get("Cache-Control"), received.status)
	}
}
