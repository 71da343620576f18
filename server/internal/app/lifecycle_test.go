package app_test

import (
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/api"
	"dateward/server/dev/sample"
	"dateward/server/dev/testdatabase"
)

func (s *testServer) isRefusingConnections() bool {
	connection, err := net.Dial("tcp", strings.TrimPrefix(s.url, "http://"))
	if err != nil {
		return true
	}
	connection.Close()
	return false
}

func TestEveryRouteGets503WhenTheDatabaseIsDown(t *testing.T) {
	server := startServer(t, nil)
	require.NoError(t, server.db.Drop(t.Context()))

	responses := []response{
		server.sendRequest(t, http.MethodGet, healthPath, "", nil),
		server.postAsPro(t, benchmarksPath, sample.BuildBenchmarkUpload()),
		server.postAsPro(t, coachPath, sample.BuildCoachRequest()),
		server.postAsPro(t, profilePath, sample.BuildProfileRequest(1)),
	}

	for _, received := range responses {
		assertErrorCode(t, received, http.StatusServiceUnavailable, api.ErrorCodeDatabaseUnavailable)
	}
}

func TestServerRecoversAfterPostgreSQLDropsItsConnections(t *testing.T) {
	server := startServer(t, nil)
	server.postAsPro(t, benchmarksPath, sample.BuildBenchmarkUpload())
	testdatabase.DropConnections(t, server.db)
	// The pool discovers the dropped connection by using it, so this request may fail.
	server.sendRequest(t, http.MethodGet, healthPath, "", nil)

	received := server.postAsPro(t, benchmarksPath, sample.BuildBenchmarkUpload())

	assert.Equal(t, http.StatusNoContent, received.status)
}

func TestShutdownLetsARunningRequestFinish(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	callStarted, release := model.blockMainCall(t, buildCoachOutput())
	status := server.postInBackground(t, coachPath, sample.BuildCoachRequest())
	<-callStarted

	shutdownResult := make(chan error, 1)
	go func() { shutdownResult <- server.shutDown() }()
	require.Eventually(t, server.isRefusingConnections, time.Minute, 10*time.Millisecond)
	require.Empty(t, shutdownResult, "Serve returned while a request was running")
	release()

	assert.Equal(t, http.StatusOK, <-status)
	assert.NoError(t, <-shutdownResult)
}

func TestShutdownDoesNotWaitForAnUnusedOrIdleConnection(t *testing.T) {
	// The shutdown timeout follows LLM_TIMEOUT, and must end before the connections' own timeouts.
	server := startServer(t, environment{"LLM_TIMEOUT": "1s"})
	server.openConnection(t)
	server.openConnection(t).sendRaw(t, healthRequest)

	assert.NoError(t, server.shutDown())
}
