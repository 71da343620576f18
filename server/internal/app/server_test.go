package app_test

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/dev/devdatabase"
	"dateward/server/dev/devtoken"
	"dateward/server/dev/fakemodel"
	"dateward/server/dev/testdatabase"
	"dateward/server/internal/app"
	"dateward/server/internal/config"
)

// testServer is the whole app on a loopback port, with its own database, fake model and log file.
type testServer struct {
	url      string
	db       devdatabase.Database
	fake     *fakemodel.Model
	issuer   *devtoken.Issuer
	proToken string
	logPath  string
	shutDown func() error
}

type environment = map[string]string

// startServer applies overrides to the default environment. The server stops after the test.
func startServer(t *testing.T, overrides environment) *testServer {
	t.Helper()
	return startServerOn(t, testdatabase.Create(t), overrides)
}

func startServerOn(t *testing.T, db devdatabase.Database, overrides environment) *testServer {
	t.Helper()
	issuer, err := devtoken.NewIssuer()
	require.NoError(t, err)
	server := &testServer{db: db, fake: fakemodel.Start(), issuer: issuer, logPath: filepath.Join(t.TempDir(), "log")}
	t.Cleanup(server.fake.Close)
	server.proToken = server.signToken(t, "subscriber", true)

	variables := environment{"DATABASE_URL": db.URL(), "DATABASE_MAX_CONNECTIONS": "4", "DATABASE_QUERY_TIMEOUT": "1m"}
	maps.Copy(variables, issuer.Environment())
	maps.Copy(variables, server.fake.Environment())
	maps.Copy(variables, overrides)
	cfg, err := config.Load(variables)
	require.NoError(t, err)

	server.serveApp(t, cfg)
	return server
}

func (s *testServer) serveApp(t *testing.T, cfg config.Config) {
	t.Helper()
	logFile, err := os.Create(s.logPath)
	require.NoError(t, err)
	logger := slog.New(slog.NewJSONHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug}))
	application, err := app.New(t.Context(), cfg, logger)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	s.url = "http://" + listener.Addr().String()

	ctx, cancel := context.WithCancel(context.Background())
	serveResult := make(chan error, 1)
	go func() { serveResult <- application.Serve(ctx, listener) }()
	s.shutDown = sync.OnceValue(func() error {
		cancel()
		return <-serveResult
	})
	t.Cleanup(func() {
		assert.NoError(t, s.shutDown())
		assert.NoError(t, application.Close())
		assert.NoError(t, logFile.Close())
	})
}

func (s *testServer) signToken(t *testing.T, subject string, isPro bool) string {
	t.Helper()
	token, err := s.issuer.SignClaims(devtoken.BuildClaims(subject, isPro))
	require.NoError(t, err)
	return token
}

func (s *testServer) readLog(t *testing.T) string {
	t.Helper()
	content, err := os.ReadFile(s.logPath)
	require.NoError(t, err)
	return string(content)
}
