package app_test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/api"
	"dateward/server/dev/sample"
)

const (
	coachPath      = "/ai/coach"
	profilePath    = "/ai/profile"
	benchmarksPath = "/benchmarks"
	healthPath     = "/healthz"
)

var validAIBodies = map[string]any{coachPath: sample.BuildCoachRequest(), profilePath: sample.BuildProfileRequest(2)}

var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

type headers = map[string]string

type response struct {
	status int
	header http.Header
	body   []byte
}

// postAsPro sends body with a Pro token.
func (s *testServer) postAsPro(t *testing.T, path string, body any) response {
	t.Helper()
	return s.postWithToken(t, path, body, s.proToken)
}

func (s *testServer) postWithToken(t *testing.T, path string, body any, token string) response {
	t.Helper()
	return s.sendRequest(t, http.MethodPost, path, body, headers{"Authorization": "Bearer " + token})
}

// sendRequest checks every response against openapi.yaml.
// It sends a string body as it is, and any other as JSON.
func (s *testServer) sendRequest(t *testing.T, method, path string, body any, extraHeaders headers) response {
	t.Helper()
	request := s.buildRequest(t, method, path, body, extraHeaders)
	httpResponse, err := httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	received := response{status: httpResponse.StatusCode, header: httpResponse.Header, body: responseBody}
	requireMatchesSpec(t, request, received)
	return received
}

// postInBackground returns a channel that receives the status, or 0 when the connection fails.
func (s *testServer) postInBackground(t *testing.T, path string, body any) <-chan int {
	t.Helper()
	request := s.buildRequest(t, http.MethodPost, path, body, headers{"Authorization": "Bearer " + s.proToken})
	status := make(chan int, 1)
	go func() {
		defer close(status)
		if httpResponse, err := httpClient.Do(request); err == nil {
			httpResponse.Body.Close()
			status <- httpResponse.StatusCode
		}
	}()
	return status
}

func (s *testServer) buildRequest(t *testing.T, method, path string, body any, extraHeaders headers) *http.Request {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, s.url+path, bytes.NewReader(encodeBody(t, body)))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	for name, value := range extraHeaders {
		request.Header.Set(name, value)
	}
	return request
}

func encodeBody(t *testing.T, body any) []byte {
	t.Helper()
	if text, isText := body.(string); isText {
		return []byte(text)
	}
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	return encoded
}

func requireMatchesSpec(t *testing.T, request *http.Request, received response) {
	t.Helper()
	pathItem := api.Spec.Paths.Find(request.URL.Path)
	if pathItem == nil || pathItem.GetOperation(request.Method) == nil {
		return
	}
	route := &routers.Route{Spec: api.Spec, Operation: pathItem.GetOperation(request.Method)}
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 received.status,
		Header:                 received.header,
		Body:                   io.NopCloser(bytes.NewReader(received.body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}))
}

func decodeBody[T any](t *testing.T, received response, expectedStatus int) T {
	t.Helper()
	require.Equal(t, expectedStatus, received.status, string(received.body))
	var decoded T
	require.NoError(t, json.Unmarshal(received.body, &decoded))
	return decoded
}

func assertErrorCode(t *testing.T, received response, expectedStatus int, expectedCode api.ErrorCode) {
	t.Helper()
	assert.Equal(t, expectedCode, decodeBody[api.Error](t, received, expectedStatus).Code)
}
