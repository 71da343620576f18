package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dateward/server/api"
	"dateward/server/dev/sample"
	"dateward/server/internal/guard"
)

const suggestedBioIndex = 2

var (
	bioFix   = api.ProfileFix{Text: "Add one real detail."}
	photoFix = api.ProfileFix{Text: "Crop closer.", PhotoIndex: new(1)}
)

// buildReviewOutput returns a valid model output for a bio and two photos.
func buildReviewOutput() api.ProfileResponse {
	return api.ProfileResponse{
		BioScore:     new(40),
		PhotoScores:  []int{0, 100},
		Fixes:        []api.ProfileFix{bioFix, photoFix},
		SuggestedBio: new("Nurse who cycles."),
	}
}

func (s *testServer) reviewProfile(t *testing.T, request api.ProfileRequest) api.ProfileResponse {
	t.Helper()
	return decodeBody[api.ProfileResponse](t, s.postAsPro(t, profilePath, request), http.StatusOK)
}

func TestReviewIsServedWithoutMarkdown(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	output := buildReviewOutput()
	output.Fixes[1].Text, output.SuggestedBio = "**Crop** closer.", new("Nurse who _cycles_.")
	model.setMainOutput(output)

	assert.Equal(t, buildReviewOutput(), server.reviewProfile(t, sample.BuildProfileRequest(2)))
}

func TestCheckReceivesTheFixesInOrderThenTheSuggestedBio(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	model.setMainOutput(buildReviewOutput())

	server.reviewProfile(t, sample.BuildProfileRequest(2))

	assert.JSONEq(t, `{"texts": [
		{"index": 0, "text": "Add one real detail."},
		{"index": 1, "text": "Crop closer."},
		{"index": 2, "text": "Nurse who cycles."}
	]}`, model.listCalls()[1].Input)
}

func TestFlaggedFixIsDropped(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	model.setMainOutput(buildReviewOutput())
	model.setCheckReply(replyWithViolations(guard.Violation{Index: 1, Type: guard.Appearance}))
	expectedReview := buildReviewOutput()
	expectedReview.Fixes = []api.ProfileFix{bioFix}

	assert.Equal(t, expectedReview, server.reviewProfile(t, sample.BuildProfileRequest(2)))
}

func TestFlaggedBioBecomesNull(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	model.setMainOutput(buildReviewOutput())
	model.setCheckReply(replyWithViolations(guard.Violation{Index: suggestedBioIndex, Type: guard.Appearance}))
	expectedReview := buildReviewOutput()
	expectedReview.SuggestedBio = nil

	assert.Equal(t, expectedReview, server.reviewProfile(t, sample.BuildProfileRequest(2)))
}

func TestSuggestedBioIsNeverAScript(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	output := buildReviewOutput()
	output.SuggestedBio = new("Me: nurse who cycles\nYou: patient on hills")
	model.setMainOutput(output)
	model.setCheckReply(replyWithViolations(guard.Violation{Index: suggestedBioIndex, Type: guard.Script}))

	assert.Equal(t, output, server.reviewProfile(t, sample.BuildProfileRequest(2)))
}

func TestBlankFixIsDropped(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	output := buildReviewOutput()
	output.Fixes = []api.ProfileFix{{Text: " "}}
	model.setMainOutput(output)

	assert.Empty(t, server.reviewProfile(t, sample.BuildProfileRequest(2)).Fixes)
}

func TestReviewOmitsABioThatWasNotSubmitted(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	model.setMainOutput(buildReviewOutput())
	request := sample.BuildProfileRequest(2)
	request.Bio = ""

	review := server.reviewProfile(t, request)

	assert.Equal(t, api.ProfileResponse{PhotoScores: []int{0, 100}, Fixes: []api.ProfileFix{photoFix}}, review)
}

func TestInvalidReviewGets502(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	edits := map[string]func(*api.ProfileResponse){
		"a bio score over 100":      func(output *api.ProfileResponse) { output.BioScore = new(101) },
		"a negative photo score":    func(output *api.ProfileResponse) { output.PhotoScores[0] = -1 },
		"too few scores":            func(output *api.ProfileResponse) { output.PhotoScores = []int{1} },
		"too many scores":           func(output *api.ProfileResponse) { output.PhotoScores = []int{1, 2, 3} },
		"a fix for a missing photo": func(output *api.ProfileResponse) { output.Fixes[1].PhotoIndex = new(2) },
		"a negative photo index":    func(output *api.ProfileResponse) { output.Fixes[1].PhotoIndex = new(-1) },
		"no bio score":              func(output *api.ProfileResponse) { output.BioScore = nil },
		"no suggested bio":          func(output *api.ProfileResponse) { output.SuggestedBio = nil },
		"a blank suggested bio":     func(output *api.ProfileResponse) { output.SuggestedBio = new(" ") },
	}
	for name, editOutput := range edits {
		t.Run(name, func(t *testing.T) {
			output := buildReviewOutput()
			editOutput(&output)
			model.setMainOutput(output)

			assertModelFailed(t, server.postAsPro(t, profilePath, sample.BuildProfileRequest(2)))
		})
	}
}
