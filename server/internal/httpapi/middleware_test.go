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

// The routes are tested end to end in package app. No route there can be made to panic.
func TestPanicGets500WithoutItsValueBeingSentOrLogged(t *testing.T) {
	const noTimeout = -1
	var log strings.Builder
	services := httpapi.Services{Logger: slog.New(slog.NewTextHandler(&log, nil))}
	router := httpapi.NewRouter(config.HTTP{UploadsPerMinute: 1}, services)
	router.Get("/panic", func(*fiber.Ctx) error { panic("private text") })

	response, err := router.Test(httptest.NewRequest(http.MethodGet, "/panic", nil), noTimeout)

	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	assert.Equal(t, http.StatusInternalServerError, response.StatusCode)
	assert.Contains(t, log.String(), "panic of type string")
	assert.NotContains(t, log.String()+string(body), "private text")
}
