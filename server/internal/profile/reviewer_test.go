package profile_test

import (
	"encoding/json"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/api"
	"dateward/server/dev/fakemodel"
	"dateward/server/dev/sample"
	"dateward/server/internal/llm"
	"dateward/server/internal/profile"
)

var (
	bioFix   = api.ProfileFix{Text: "Add one real detail."}
	photoFix = api.ProfileFix{Text: "Crop closer.", PhotoIndex: new(1)}
)

// buildDraft returns a valid model output for a bio and two photos.
func buildDraft() api.ProfileResponse {
	return api.ProfileResponse{
		BioScore:     new(40),
		PhotoScores:  []int{0, 100},
		Fixes:        []api.ProfileFix{bioFix, photoFix},
		SuggestedBio: new("Nurse who cycles."),
	}
}

func reviewProfile(t *testing.T, request api.ProfileRequest, model llm.Completer) (api.ProfileResponse, error) {
	t.Helper()
	return profile.NewReviewer(model, slog.New(slog.DiscardHandler)).ReviewProfile(t.Context(), request)
}

func newStubModel(t *testing.T, draft api.ProfileResponse) *fakemodel.Stub {
	t.Helper()
	output, err := json.Marshal(draft)
	require.NoError(t, err)
	return &fakemodel.Stub{Output: string(output)}
}

func TestValidReviewIsReturnedUnchanged(t *testing.T) {
	review, err := reviewProfile(t, sample.BuildProfileRequest(2), newStubModel(t, buildDraft()))

	require.NoError(t, err)
	assert.Equal(t, buildDraft(), review)
}

func TestFixThatRatesAppearanceIsDropped(t *testing.T) {
	draft := buildDraft()
	draft.Fixes[1].Text = "You look **overweight** here."

	review, err := reviewProfile(t, sample.BuildProfileRequest(2), newStubModel(t, draft))

	require.NoError(t, err)
	assert.Equal(t, []api.ProfileFix{bioFix}, review.Fixes)
}

func TestBlankFixIsDropped(t *testing.T) {
	draft := buildDraft()
	draft.Fixes = []api.ProfileFix{{Text: " "}}

	review, err := reviewProfile(t, sample.BuildProfileRequest(2), newStubModel(t, draft))

	require.NoError(t, err)
	assert.Equal(t, []api.ProfileFix{}, review.Fixes)
}

func TestReviewHasNoMarkdown(t *testing.T) {
	draft := buildDraft()
	draft.Fixes[1].Text, draft.SuggestedBio = "**Crop** closer.", new("Nurse who _cycles_.")

	review, err := reviewProfile(t, sample.BuildProfileRequest(2), newStubModel(t, draft))

	require.NoError(t, err)
	assert.Equal(t, buildDraft(), review)
}

func TestReviewSaysNothingOfABioThatWasNotSubmitted(t *testing.T) {
	request := sample.BuildProfileRequest(2)
	request.Bio = ""

	review, err := reviewProfile(t, request, newStubModel(t, buildDraft()))

	require.NoError(t, err)
	assert.Equal(t, api.ProfileResponse{PhotoScores: []int{0, 100}, Fixes: []api.ProfileFix{photoFix}}, review)
}

func TestUnusableReviewFails(t *testing.T) {
	edits := map[string]func(*api.ProfileResponse){
		"a bio score over 100":      func(draft *api.ProfileResponse) { draft.BioScore = new(101) },
		"a negative photo score":    func(draft *api.ProfileResponse) { draft.PhotoScores[0] = -1 },
		"too many scores":           func(draft *api.ProfileResponse) { draft.PhotoScores = []int{1, 2, 3} },
		"a fix for a missing photo": func(draft *api.ProfileResponse) { draft.Fixes[1].PhotoIndex = new(2) },
		"a negative photo index":    func(draft *api.ProfileResponse) { draft.Fixes[1].PhotoIndex = new(-1) },
		"no bio score":              func(draft *api.ProfileResponse) { draft.BioScore = nil },
		"no suggested bio":          func(draft *api.ProfileResponse) { draft.SuggestedBio = nil },
		"a blank suggested bio":     func(draft *api.ProfileResponse) { draft.SuggestedBio = new(" ") },
	}
	for name, editDraft := range edits {
		t.Run(name, func(t *testing.T) {
			draft := buildDraft()
			editDraft(&draft)

			_, err := reviewProfile(t, sample.BuildProfileRequest(2), newStubModel(t, draft))

			assert.ErrorIs(t, err, llm.ErrFailed)
		})
	}
}

func capturePrompt(t *testing.T, request api.ProfileRequest) llm.Prompt {
	t.Helper()
	model := newStubModel(t, buildDraft())
	_, err := reviewProfile(t, request, model)
	require.NoError(t, err)
	return model.Prompts[0]
}

func listResponseFields() []string {
	var fields []string
	for _, schemaName := range []string{"ProfileResponse", "ProfileFix"} {
		for field := range api.Spec.Components.Schemas[schemaName].Value.Properties {
			fields = append(fields, field)
		}
	}
	return fields
}

func TestPromptCarriesTheBioAndPhotosOutsideTheInstructions(t *testing.T) {
	request := sample.BuildProfileRequest(2)

	prompt := capturePrompt(t, request)

	assert.Equal(t, map[string]string{"bio": request.Bio}, prompt.Material)
	assert.Equal(t, request.Photos, prompt.Images)
	assert.NotContains(t, prompt.Instructions, request.Bio)
}

func TestAnswerSchemaRequiresEveryFieldOfTheResponse(t *testing.T) {
	prompt := capturePrompt(t, sample.BuildProfileRequest(2))

	for _, field := range listResponseFields() {
		assert.Regexp(t, `"required": \[[^\]]*"`+field+`"`, string(prompt.AnswerSchema))
	}
}

func TestPromptDescribesEveryFieldOfTheResponse(t *testing.T) {
	prompt := capturePrompt(t, sample.BuildProfileRequest(2))

	for _, field := range listResponseFields() {
		assert.Contains(t, prompt.Instructions, `"`+field+`"`)
	}
}
