package config_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/dev/devtoken"
	"dateward/server/internal/config"
)

func buildRequiredEnvironment(t *testing.T) map[string]string {
	t.Helper()
	issuer, err := devtoken.NewIssuer()
	require.NoError(t, err)
	environment := issuer.Environment()
	environment["DATABASE_URL"] = "postgres://localhost/dateward"
	environment["LLM_BASE_URL"] = "http://localhost:8000/v1"
	environment["LLM_MODEL"] = "model"
	return environment
}

func TestLoadAppliesTheDefaults(t *testing.T) {
	cfg, err := config.Load(buildRequiredEnvironment(t))

	require.NoError(t, err)
	assert.Equal(t, ":8080", cfg.ListenAddress)
	assert.Equal(t, 60, cfg.AIRequestsPerHour)
	assert.Equal(t, 120, cfg.HTTP.UploadsPerMinute)
	assert.Equal(t, 13*time.Second, cfg.LLM.Timeout)
	assert.Empty(t, cfg.HTTP.TrustedProxies)
}

func TestLoadTreatsAnEmptyVariableAsUnset(t *testing.T) {
	environment := buildRequiredEnvironment(t)
	expected, err := config.Load(environment)
	require.NoError(t, err)
	environment["LISTEN_ADDRESS"], environment["LLM_TIMEOUT"], environment["TRUSTED_PROXIES"] = "", "", ""

	cfg, err := config.Load(environment)

	require.NoError(t, err)
	assert.Equal(t, expected, cfg)
}

func TestLoadNamesAMissingVariable(t *testing.T) {
	for variable := range buildRequiredEnvironment(t) {
		t.Run(variable, func(t *testing.T) {
			environment := buildRequiredEnvironment(t)
			delete(environment, variable)

			_, err := config.Load(environment)

			assert.ErrorContains(t, err, variable)
		})
	}
}

func TestLoadNamesAnInvalidVariableWithoutItsValue(t *testing.T) {
	tests := []struct{ variable, value string }{
		{"DATABASE_URL", "postgres://user:secret@localhost:port/dateward"},
		{"DATABASE_MAX_CONNECTIONS", "many"},
		{"DATABASE_MAX_CONNECTIONS", "-1"},
		{"DATABASE_QUERY_TIMEOUT", "20"},
		{"DATABASE_QUERY_TIMEOUT", "-1s"},
		{"ENTITLEMENT_PUBLIC_KEY", "not a PEM block"},
		{"LLM_BASE_URL", "localhost:8000"},
		{"LLM_TIMEOUT", "20"},
		{"LLM_TIMEOUT", "-1s"},
		{"LLM_MAX_CONCURRENT_CALLS", "many"},
		{"LLM_MAX_CONCURRENT_CALLS", "-1"},
		{"AI_REQUESTS_PER_HOUR", "many"},
		{"AI_REQUESTS_PER_HOUR", "-1"},
		{"UPLOADS_PER_MINUTE", "many"},
		{"UPLOADS_PER_MINUTE", "-1"},
		{"TRUSTED_PROXIES", "localhost"},
		{"REVIEW_BUFFER_MIB", "1GiB"},
		{"REVIEW_BUFFER_MIB", "8"},
		{"LLM_REQUEST_OVERRIDES", "{store: null}"},
		{"LLM_REQUEST_OVERRIDES", "[1]"},
		{"LLM_REQUEST_OVERRIDES", "null"},
		{"LLM_REQUEST_OVERRIDES", `{"messages": null}`},
	}
	for _, test := range tests {
		t.Run(test.variable+"="+test.value, func(t *testing.T) {
			environment := buildRequiredEnvironment(t)
			environment[test.variable] = test.value

			_, err := config.Load(environment)

			require.ErrorContains(t, err, test.variable)
			assert.NotContains(t, err.Error(), test.value)
		})
	}
}
