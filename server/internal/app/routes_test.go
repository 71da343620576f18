package app_test

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/api"
	"dateward/server/dev/sample"
	"dateward/server/dev/testdatabase"
)

var postPaths = []string{coachPath, profilePath, benchmarksPath}

func TestCoachAcceptsItsLargestValidBody(t *testing.T) {
	request := sample.BuildCoachRequest()
	request.Conversation, request.Question = strings.Repeat("😀", 4000), strings.Repeat("😀", 500)
	request.History = slices.Repeat([]api.HistoryEntry{{Question: request.Question, Answer: strings.Repeat("😀", 2000)}}, 3)
	escapedBody := strings.ReplaceAll(string(encodeBody(t, request)), "😀", `\ud83d\ude00`)

	received := startServer(t, nil).postAsPro(t, coachPath, escapedBody)

	assert.Equal(t, http.StatusOK, received.status)
}

func TestProfileScoresSixPhotosOfTheLargestSize(t *testing.T) {
	request := api.ProfileRequest{
		Bio:    strings.Repeat("😀", 1000),
		Photos: slices.Repeat([]string{sample.BuildPhoto(1024, 1024, 1<<20)}, 6),
	}

	received := startServer(t, environment{"LLM_TIMEOUT": "2m"}).postAsPro(t, profilePath, request)

	assert.Len(t, decodeBody[api.ProfileResponse](t, received, http.StatusOK).PhotoScores, 6)
}

func TestBenchmarksStoresAnUploadWithoutAToken(t *testing.T) {
	server := startServer(t, nil)

	received := server.sendRequest(t, http.MethodPost, benchmarksPath, sample.BuildBenchmarkUpload(), nil)

	assert.Equal(t, http.StatusNoContent, received.status)
	assert.Len(t, testdatabase.DumpRows(t, server.db, "benchmark_uploads"), 1)
}

func TestHealthCheckPassesWhenTheDatabaseAnswers(t *testing.T) {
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

func TestBodyPastItsRouteLimitGets413(t *testing.T) {
	server := startServer(t, nil)

	for path, maxBytes := range map[string]int{coachPath: 160 << 10, benchmarksPath: 4 << 10} {
		received := server.postAsPro(t, path, strings.Repeat(" ", maxBytes+1))

		assertErrorCode(t, received, http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
	}
}

func TestProfileBodyPastItsLimitGets413BeforeItIsSent(t *testing.T) {
	connection, err := net.Dial("tcp", strings.TrimPrefix(startServer(t, nil).url, "http://"))
	require.NoError(t, err)
	defer connection.Close()

	_, err = fmt.Fprintf(connection, "POST %s HTTP/1.1\r\nHost: api\r\nContent-Length: %d\r\n\r\n", profilePath, 9<<20+1)
	require.NoError(t, err)

	received, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer received.Body.Close()
	assert.Equal(t, http.StatusRequestEntityTooLarge, received.StatusCode)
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
