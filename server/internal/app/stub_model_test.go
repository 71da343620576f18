package app_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"dateward/server/dev/fakemodel"
)

// startStubModel returns the base URL of a model whose responses the test writes.
func startStubModel(t *testing.T, handler http.HandlerFunc) string {
	t.Helper()
	stub := httptest.NewServer(handler)
	t.Cleanup(stub.Close)
	return stub.URL
}

func replyWithBody(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

// blockedModel holds its one call open until the test releases it.
type blockedModel struct {
	url         string
	callStarted chan struct{}
	release     func()
}

func startBlockedModel(t *testing.T) blockedModel {
	t.Helper()
	released := make(chan struct{})
	model := blockedModel{callStarted: make(chan struct{}), release: sync.OnceFunc(func() { close(released) })}
	model.url = startStubModel(t, func(writer http.ResponseWriter, request *http.Request) {
		close(model.callStarted)
		select {
		case <-released:
		case <-t.Context().Done():
		}
		fakemodel.ReplyWithContent("Ask her out.").ServeHTTP(writer, request)
	})
	return model
}
