package profile

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/dev/sample"
)

func TestPromptCarriesTheBioAndPhotosOutsideTheInstructions(t *testing.T) {
	request := sample.BuildProfileRequest(2)

	prompt, err := buildPrompt(request, submission{HasBio: true, PhotoCount: 2})

	require.NoError(t, err)
	assert.Equal(t, map[string]string{"bio": request.Bio}, prompt.UntrustedInput)
	assert.Equal(t, request.Photos, prompt.Images)
	assert.NotContains(t, prompt.Instructions, request.Bio)
}
