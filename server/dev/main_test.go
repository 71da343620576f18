package main

import (
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/dev/fakemodel"
	"dateward/server/dev/testdatabase"
	"dateward/server/internal/app"
)

type response struct {
	status int
	header http.Header
	body   string
}

// buildTestServer names a database that does not exist, so buildServer has to create it.
func buildTestServer(t *testing.T) (*app.App, *fakemodel.Model) {
	t.Helper()
	fake := fakemodel.Start()
	t.Cleanup(fake.Close)
	environment := fake.Environment()
	environment["DATABASE_URL"] = testdatabase.Reserve(t).URL()
	environment["DATABASE_QUERY_TIMEOUT"] = "1m"
	server, err := buildServer(t.Context(), environment, fake, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.Close()) })
	return server, fake
}

func sendRequest(t *testing.T, server *app.App, route, body string, header http.Header) response {
	t.Helper()
	const noTimeout = -1
	method, path, _ := strings.Cut(route, " ")
	request := httptest.NewRequest(method, path, strings.NewReader(body))
	for name := range header {
		request.Header.Set(name, header.Get(name))
	}
	received, err := server.Router.Test(request, noTimeout)
	require.NoError(t, err)
	defer received.Body.Close()
	content, err := io.ReadAll(received.Body)
	require.NoError(t, err)
	return response{status: received.StatusCode, header: received.Header, body: string(content)}
}

func TestIssuedTokenCarriesIsPro(t *testing.T) {
	server, _ := buildTestServer(t)
	for isPro, expectedStatus := range map[string]int{"true": http.StatusOK, "false": http.StatusForbidden} {
		issued := sendRequest(t, server, "POST /dev/token", `{"subject": "tester", "isPro": `+isPro+`}`, nil)
		var body map[string]string
		require.NoError(t, json.Unmarshal([]byte(issued.body), &body))

		received := sendRequest(t, server, "POST /ai/profile", `{"bio": "Nurse.", "photos": []}`,
			http.Header{"Authorization": {"Bearer " + body["token"]}})

		assert.Equal(t, expectedStatus, received.status)
	}
}

func TestGetModelReportsTheMode(t *testing.T) {
	server, fake := buildTestServer(t)
	fake.SetBehavior(fakemodel.Behavior{Mode: fakemodel.ModeScript})

	received := sendRequest(t, server, "GET /dev/model", "", nil)

	assert.JSONEq(t, `{"isFake": true, "mode": "script"}`, received.body)
}

func TestPutModelSetsTheBehavior(t *testing.T) {
	server, fake := buildTestServer(t)

	received := sendRequest(t, server, "PUT /dev/model", `{"mode": "delay", "delayMs": 250}`, nil)

	assert.Equal(t, http.StatusNoContent, received.status)
	assert.Equal(t, fakemodel.Behavior{Mode: fakemodel.ModeDelay, Delay: 250 * time.Millisecond}, fake.Behavior())
}

func TestInvalidDevRequestGets400(t *testing.T) {
	server, _ := buildTestServer(t)
	routesByBody := map[string]string{
		`{"isPro": true}`:                  "POST /dev/token",
		`{"mode": "explode"}`:              "PUT /dev/model",
		`{"mode": "delay", "delayMs": -1}`: "PUT /dev/model",
	}
	for body, route := range routesByBody {
		assert.Equal(t, http.StatusBadRequest, sendRequest(t, server, route, body, nil).status, body)
	}
}

func TestPreflightAllowsOnlyLocalOrigins(t *testing.T) {
	server, _ := buildTestServer(t)
	isAllowedByOrigin := map[string]bool{
		"http://localhost:8082":         true,
		"http://127.0.0.1:4173":         true,
		"http://localhost.example:8082": false,
		"https://preview.example":       false,
	}
	for origin, isAllowed := range isAllowedByOrigin {
		received := sendRequest(t, server, "OPTIONS /ai/coach", "",
			http.Header{"Origin": {origin}, "Access-Control-Request-Method": {"POST"}})

		assert.Equal(t, isAllowed, received.header.Get("Access-Control-Allow-Origin") != "", origin)
	}
}

func TestErrorResponseExposesRetryAfterToThePreview(t *testing.T) {
	server, _ := buildTestServer(t)

	received := sendRequest(t, server, "POST /ai/coach", "", http.Header{"Origin": {"http://localhost:8082"}})

	assert.Equal(t, "Retry-After", received.header.Get("Access-Control-Expose-Headers"))
}

func TestListenOnLoopbackRejectsOtherInterfaces(t *testing.T) {
	for _, address := range []string{":0", "0.0.0.0:0", "[::]:0", "8080"} {
		_, err := listenOnLoopback(address)

		assert.ErrorContains(t, err, "Set it to a loopback address", address)
	}
}

func TestListenOnLoopbackSaysHowToFixABusyPort(t *testing.T) {
	listener, err := listenOnLoopback("127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()

	_, err = listenOnLoopback(listener.Addr().String())

	assert.ErrorContains(t, err, "set LISTEN_ADDRESS to another")
}
