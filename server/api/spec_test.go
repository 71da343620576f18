package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dateward/server/api"
)

func TestSpecIsValidOpenAPI(t *testing.T) {
	assert.NoError(t, api.Spec.Validate(t.Context()))
}
