package app_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dateward/server/api"
	"dateward/server/dev/sample"
)

const largestBodyBytes = 9 << 20

var bodyLimits = map[string]int{coachPath: 160 << 10, profilePath: largestBodyBytes, benchmarksPath: 4 << 10}

// postPartialBody sends only the first 8 KiB, so a response shows that the server did not read the rest.
func (s *testServer) postPartialBody(t *testing.T, path, token string, contentLength int) response {
	t.Helper()
	return s.openConnection(t).sendRaw(t, formatPostHeaders(path, token, contentLength)+strings.Repeat(" ", 8<<10+1))
}

func TestBodyPastItsRouteLimitGets413BeforeItIsRead(t *testing.T) {
	server := startServer(t, nil)

	for path := range bodyLimits {
		received := server.postPartialBody(t, path, server.proToken, largestBodyBytes+1)

		assertErrorCode(t, received, http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
	}
}

func TestBodyOneBytePastItsRouteLimitGets413(t *testing.T) {
	server := startServer(t, nil)

	for path, limit := range bodyLimits {
		assert.Equal(t, http.StatusBadRequest, server.postAsPro(t, path, strings.Repeat("x", limit)).status)
		assert.Equal(t, http.StatusRequestEntityTooLarge, server.postAsPro(t, path, strings.Repeat("x", limit+1)).status)
	}
}

func TestChunkedBodyPastItsRouteLimitGets413(t *testing.T) {
	server := startServer(t, nil)

	for path, limit := range bodyLimits {
		request := formatChunkedPost(path, server.proToken, strings.Repeat(" ", limit+1))

		assert.Equal(t, http.StatusRequestEntityTooLarge, server.openConnection(t).sendRaw(t, request).status)
	}
}

func TestInvalidTokenGets401BeforeTheBodyIsRead(t *testing.T) {
	received := startServer(t, nil).postPartialBody(t, profilePath, "invalid", largestBodyBytes)

	assertErrorCode(t, received, http.StatusUnauthorized, api.ErrorCodeInvalidToken)
}

func TestClientThatSendsItsWholeBodyFirstReceivesTheRejection(t *testing.T) {
	request := formatPostHeaders(profilePath, "invalid", largestBodyBytes) + strings.Repeat(" ", largestBodyBytes)

	received := startServer(t, nil).openConnection(t).sendRaw(t, request)

	assert.Equal(t, http.StatusUnauthorized, received.status)
}

func TestRejectedBodyIsNotParsedAsAnotherRequest(t *testing.T) {
	connection := startServer(t, nil).openConnection(t)
	body := strings.Repeat(" ", 8<<10) + healthRequest
	connection.sendRaw(t, formatPostHeaders(coachPath, "invalid", len(body))+body)

	_, err := connection.reader.ReadByte()

	assert.ErrorIs(t, err, io.EOF)
}

func TestConnectionServesSeveralSizedAndChunkedBodies(t *testing.T) {
	server := startServer(t, nil)
	connection := server.openConnection(t)
	body := string(encodeBody(t, api.ProfileRequest{Photos: []string{sample.BuildPhoto(8, 8, 20<<10)}}))
	sized := formatPostHeaders(profilePath, server.proToken, len(body)) + body

	for _, request := range []string{sized, formatChunkedPost(profilePath, server.proToken, body), sized} {
		assert.Equal(t, http.StatusOK, connection.sendRaw(t, request).status)
	}
}

func TestPostWithNoContentLengthGets400(t *testing.T) {
	server := startServer(t, nil)

	for path := range bodyLimits {
		request := "POST " + path + " HTTP/1.1\r\nHost: api\r\nAuthorization: Bearer " + server.proToken + "\r\n\r\n"

		assert.Equal(t, http.StatusBadRequest, server.openConnection(t).sendRaw(t, request).status)
	}
}

func TestMalformedChunkGets400(t *testing.T) {
	server := startServer(t, nil)
	request := formatChunkedPost(coachPath, server.proToken, string(encodeBody(t, sample.BuildCoachRequest())))

	received := server.openConnection(t).sendRaw(t, strings.Replace(request, "\r\n0\r\n", "\r\nx\r\n", 1))

	assertErrorCode(t, received, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestReviewPastTheBufferGets503BeforeItIsRead(t *testing.T) {
	server, model := startServerWithStub(t, environment{"REVIEW_BUFFER_MIB": "9"})
	callStarted, _ := model.blockMainCall(t, buildReviewOutput())
	server.postInBackground(t, profilePath, sample.BuildProfileRequest(2))
	<-callStarted

	received := server.postPartialBody(t, profilePath, server.proToken, largestBodyBytes)

	assertErrorCode(t, received, http.StatusServiceUnavailable, api.ErrorCodeServerBusy)
}

func TestFinishedReviewReleasesTheBuffer(t *testing.T) {
	server := startServer(t, environment{"REVIEW_BUFFER_MIB": "9"})
	// A chunked body reserves the whole 9 MiB.
	request := formatChunkedPost(profilePath, server.proToken, string(encodeBody(t, sample.BuildProfileRequest(1))))

	for range 2 {
		assert.Equal(t, http.StatusOK, server.openConnection(t).sendRaw(t, request).status)
	}
}

func TestBodyOfMillionsOfValuesGets400BeforeItIsParsed(t *testing.T) {
	server := startServer(t, nil)
	for _, item := range []string{"{},", "0,", strings.Repeat("[", 5000) + strings.Repeat("]", 5000) + ","} {
		body := `{"bio": "", "photos": [` + strings.Repeat(item, 8<<20/len(item)) + `0]}`

		received := server.postAsPro(t, profilePath, body)

		message := decodeBody[api.Error](t, received, http.StatusBadRequest).Message
		assert.Equal(t, "body: must have at most 20000 commas and opening brackets", message)
	}
}
