package httpapi_test

import (
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/internal/config"
	"dateward/server/internal/httpapi"
)

const panicValue = "private text"

type panicResult struct {
	status    int
	body, log string
}

// requestPanickingRoute adds its own route, because no real one can be made to panic.
func requestPanickingRoute(t *testing.T) panicResult {
	t.Helper()
	const noTimeout = -1
	var log strings.Builder
	services := httpapi.Services{Logger: slog.New(slog.NewTextHandler(&log, nil))}
	router := httpapi.NewRouter(config.HTTP{UploadsPerMinute: 1}, services)
	router.Get("/panic", func(*fiber.Ctx) error { panic(panicValue) })

	response, err := router.Test(httptest.NewRequest(http.MethodGet, "/panic", nil), noTimeout)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return panicResult{status: response.StatusCode, body: string(body), log: log.String()}
}

func TestPanicGets500(t *testing.T) {
	assert.Equal(t, http.StatusInternalServerError, requestPanickingRoute(t).status)
}

func TestPanicIsLoggedWithItsType(t *testing.T) {
	assert.Contains(t, requestPanickingRoute(t).log, "panic of type string")
}

func TestPanicValueReachesNoOutput(t *testing.T) {
	result := requestPanickingRoute(t)

	assert.NotContains(t, result.log+result.body, panicValue)
}
