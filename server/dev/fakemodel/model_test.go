package fakemodel_test

import (
	"log/slog"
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

func askFake(t *testing.T, mode fakemodel.Mode, request api.CoachRequest) *api.CoachAnswer {
	t.Helper()
	result, err := coach.New(connectToFake(t, mode), discardLogger).AnswerQuestion(t.Context(), request)
	require.NoError(t, err)
	return result.Answer
}

func buildRequestWithStatus(status string) api.CoachRequest {
	request := sample.BuildCoachRequest()
	request.Conversation = "Where it stands: " + status + ".\n" + request.Conversation
	return request
}

var movesByStatus = map[string]api.MoveType{
	"matched, no message yet, last step today":                      api.MoveTypeOpen,
	"matched, no message yet, last step today, they write first":    api.MoveTypeWait,
	"first message sent, no reply yet, last step yesterday":         api.MoveTypeWait,
	"first message sent, no reply yet, last step 12 days ago":       api.MoveTypeFollowUpOnce,
	"they wrote first and I have not answered yet, last step today": api.MoveTypeDeepen,
	"they replied, last step today":                                 api.MoveTypeDeepen,
	"a good chat, last step 3 days ago":                             api.MoveTypeAskOut,
	"asked out, last step today":                                    api.MoveTypeMakeSpecific,
	"asked out, last step today, date set for Saturday (in 3 days)": api.MoveTypeConfirm,
	"asked out, last step 5 days ago, date was yesterday":           api.MoveTypeSecondDate,
	"met up, last step yesterday":                                   api.MoveTypeSecondDate,
	"asked out, last step today, ended: they said no":               api.MoveTypeStop,
	"they replied, last step today, ended: not real":                api.MoveTypeReport,
}

func TestStatusLineDecidesTheMove(t *testing.T) {
	for status, expectedMove := range movesByStatus {
		assert.Equal(t, expectedMove, askFake(t, fakemodel.ModeAnswer, buildRequestWithStatus(status)).MoveType, status)
	}
}

func TestFollowUpKeepsTheMoveWithNewText(t *testing.T) {
	for status, expectedMove := range movesByStatus {
		request := buildRequestWithStatus(status)
		first := askFake(t, fakemodel.ModeAnswer, request)
		request.History = []api.HistoryEntry{{Question: request.Question, Answer: first.Answer}}

		second := askFake(t, fakemodel.ModeAnswer, request)

		assert.Equal(t, expectedMove, second.MoveType, status)
		assert.NotEqual(t, first.Answer, second.Answer, status)
	}
}

func TestNoteQuotesTheLeaksCounts(t *testing.T) {
	for index, stage := range []api.RatedStage{"opened", "replied", "sustained", "asked_out", "met_up"} {
		request := sample.BuildCoachRequest()
		request.FunnelSummary = sample.BuildFunnel(api.FunnelSummarySourceReal, stage)
		request.FunnelSummary.Stages[index].Observed, request.FunnelSummary.Stages[index].Eligible = 3, 41

		note := askFake(t, fakemodel.ModeAnswer, request).FunnelNote

		require.NotNil(t, note, stage)
		assert.Contains(t, *note, "3 of 41")
	}
}

func TestNoteLabelsAnEstimate(t *testing.T) {
	request := sample.BuildCoachRequest()
	request.FunnelSummary.Source = api.FunnelSummarySourceEstimate

	assert.Contains(t, *askFake(t, fakemodel.ModeAnswer, request).FunnelNote, "By your estimate")
}

func TestMoveAtAnotherStageThanTheLeakHasNoNote(t *testing.T) {
	assert.Nil(t, askFake(t, fakemodel.ModeAnswer, buildRequestWithStatus("met up, last step today")).FunnelNote)
}

func TestSafetyModeGivesGetHelp(t *testing.T) {
	assert.Equal(t, api.MoveTypeGetHelp, askFake(t, fakemodel.ModeSafety, sample.BuildCoachRequest()).MoveType)
}

func TestCrisisKeywordOverridesTheStatusLine(t *testing.T) {
	request := buildRequestWithStatus("a good chat, last step today")
	request.Question = "I keep thinking about hurting myself"

	assert.Equal(t, api.MoveTypeGetHelp, askFake(t, fakemodel.ModeAnswer, request).MoveType)
}

func TestScriptModeIsRefused(t *testing.T) {
	assert.Nil(t, askFake(t, fakemodel.ModeScript, sample.BuildCoachRequest()))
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
	advisor := coach.New(connectToFake(t, fakemodel.ModeFail), discardLogger)

	_, err := advisor.AnswerQuestion(t.Context(), sample.BuildCoachRequest())

	assert.ErrorIs(t, err, llm.ErrFailed)
}
