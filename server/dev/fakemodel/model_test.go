package fakemodel_test

import (
	"cmp"
	"log/slog"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/api"
	"dateward/server/dev/fakemodel"
	"dateward/server/dev/sample"
	"dateward/server/internal/coach"
	"dateward/server/internal/config"
	"dateward/server/internal/llm"
	"dateward/server/internal/profile"
)

var discardLogger = slog.New(slog.DiscardHandler)

func connectToFake(t *testing.T, mode fakemodel.Mode) *llm.Client {
	t.Helper()
	fake := fakemodel.Start()
	t.Cleanup(fake.Close)
	fake.SetBehavior(fakemodel.Behavior{Mode: mode})
	cfg, err := config.LoadLLM(fake.Environment())
	require.NoError(t, err)
	return llm.NewClient(cfg)
}

func TestEachLeakStageGetsItsOwnAnswerThroughTheGuard(t *testing.T) {
	advisor := coach.New(connectToFake(t, fakemodel.ModeAnswer), discardLogger)
	for _, leakStage := range []api.RatedStage{"opened", "replied", "sustained", "asked_out", "met_up", sample.NoLeak} {
		expected, err := os.ReadFile("answers/" + cmp.Or(string(leakStage), "no_leak") + ".txt")
		require.NoError(t, err)
		request := sample.BuildCoachRequest()
		request.FunnelSummary = sample.BuildFunnel(api.FunnelSummarySourceEstimate, leakStage)

		response, err := advisor.AnswerQuestion(t.Context(), request)

		require.NoError(t, err)
		assert.Equal(t, api.CoachResponse{Answer: new(strings.TrimSpace(string(expected)))}, response)
	}
}

func TestEachPhotoGetsAScoreAndAFixThroughTheGuard(t *testing.T) {
	reviewer := profile.NewReviewer(connectToFake(t, fakemodel.ModeAnswer), discardLogger)
	const bioFixCount = 2
	for photoCount := range 7 {
		review, err := reviewer.ReviewProfile(t.Context(), sample.BuildProfileRequest(photoCount))

		require.NoError(t, err)
		assert.Len(t, review.PhotoScores, photoCount)
		assert.Len(t, review.Fixes, bioFixCount+photoCount)
	}
}

func TestFailModeFailsTheCall(t *testing.T) {
	_, err := connectToFake(t, fakemodel.ModeFail).Complete(t.Context(), llm.Prompt{})

	assert.ErrorIs(t, err, llm.ErrFailed)
}
