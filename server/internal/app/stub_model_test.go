package app_test

import (
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"dateward/server/api"
	"dateward/server/dev/fakemodel"
	"dateward/server/internal/coach"
	"dateward/server/internal/guard"
)

// stubModel is an endpoint that records each call and sends the replies that the test sets.
type stubModel struct {
	mutex      sync.Mutex
	mainReply  http.HandlerFunc
	checkReply http.HandlerFunc
	calls      []fakemodel.Call
}

// startServerWithStub returns a server whose model writes buildCoachOutput and finds no violation.
func startServerWithStub(t *testing.T, overrides environment) (*testServer, *stubModel) {
	t.Helper()
	model := &stubModel{mainReply: fakemodel.ReplyWithJSON(buildCoachOutput()), checkReply: replyWithViolations()}
	endpoint := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		call, err := fakemodel.ReadCall(request)
		assert.NoError(t, err)
		model.recordCall(call)(writer, request)
	}))
	t.Cleanup(endpoint.Close)

	variables := environment{"LLM_BASE_URL": endpoint.URL, "AI_REQUESTS_PER_HOUR": "1000"}
	maps.Copy(variables, overrides)
	return startServer(t, variables), model
}

// recordCall returns the reply to call.
func (m *stubModel) recordCall(call fakemodel.Call) http.HandlerFunc {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.calls = append(m.calls, call)
	if call.SchemaName == guard.Schema.Name {
		return m.checkReply
	}
	return m.mainReply
}

func (m *stubModel) setMainReply(reply http.HandlerFunc) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.mainReply = reply
}

func (m *stubModel) setMainOutput(output any) {
	m.setMainReply(fakemodel.ReplyWithJSON(output))
}

func (m *stubModel) setCheckReply(reply http.HandlerFunc) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.checkReply = reply
}

func (m *stubModel) listCalls() []fakemodel.Call {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.Clone(m.calls)
}

// blockMainCall holds the next main call open until release is called or the test ends.
func (m *stubModel) blockMainCall(t *testing.T, output any) (callStarted <-chan struct{}, release func()) {
	t.Helper()
	started, released := make(chan struct{}), make(chan struct{})
	m.setMainReply(func(writer http.ResponseWriter, request *http.Request) {
		m.setMainOutput(output)
		close(started)
		select {
		case <-released:
		case <-t.Context().Done():
		}
		fakemodel.ReplyWithJSON(output)(writer, request)
	})
	return started, func() { close(released) }
}

func buildCoachOutput() coach.Output {
	return coach.Output{MoveType: api.MoveTypeAskOut, Move: "Ask her out.", Explanation: "She is keen."}
}

func replyWithViolations(violations ...guard.Violation) http.HandlerFunc {
	return fakemodel.ReplyWithJSON(guard.Output{Violations: append([]guard.Violation{}, violations...)})
}

func replyWithBody(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

func replyWithFinishReason(finishReason, content string) http.HandlerFunc {
	return fakemodel.ReplyWithChoice(finishReason, map[string]any{"content": content})
}

// replyWithRawBytes writes data to the socket, and returns when the client has closed the connection.
func replyWithRawBytes(data string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		connection, _, err := http.NewResponseController(writer).Hijack()
		if err != nil {
			panic(err)
		}
		defer connection.Close()
		_, _ = io.WriteString(connection, data)
		_, _ = io.Copy(io.Discard, connection)
	}
}

func blockUntilCancelled(_ http.ResponseWriter, request *http.Request) {
	<-request.Context().Done()
}
