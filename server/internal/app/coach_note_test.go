package app_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dateward/server/api"
	"dateward/server/dev/sample"
	"dateward/server/internal/coach"
	"dateward/server/internal/guard"
)

// buildRequestWithEndReasons has 80 matches in 28 days, and the stages 72 of 80, 36 of 72, 18 of 36,
// 2 of 18 (the leak, against 60%) and 0 of 2.
func buildRequestWithEndReasons() api.CoachRequest {
	request := sample.BuildCoachRequest()
	request.FunnelSummary.EndReasonCounts = &api.EndReasonCounts{NoResponse: 9, Unspecified: 7}
	return request
}

func buildOutputWithNote(note string) coach.Output {
	output := buildCoachOutput()
	output.FunnelNote = &note
	return output
}

func TestEndReasonsReachTheInstructions(t *testing.T) {
	server, model := startServerWithStub(t, nil)

	server.askCoach(t, buildRequestWithEndReasons())

	instructions := model.listCalls()[0].Instructions
	assert.Contains(t, instructions, "Losses where the match went quiet: 9.")
	assert.NotContains(t, instructions, "Losses where the match said no")
}

func TestNoteWithFiguresFromTheSummaryIsServed(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	notes := []string{
		"You asked in 2 of 18 good chats in the last 28 days, so ask this one.",
		"You ask in 11% of good chats, against an estimated 60%.",
		"Only two of your eighteen good chats, or 11.1 percent, led to an invitation.",
		"16 of 18 good chats ended without an ask, and 9 of those 16 went quiet.",
		"Solo propusiste quedar en 2 de tus 18 buenas conversaciones (11 %).",
		"Asking is where you lose the most people.",
	}
	for _, note := range notes {
		model.setMainOutput(buildOutputWithNote(note))

		assert.Equal(t, &note, server.askCoach(t, buildRequestWithEndReasons()).FunnelNote, note)
	}
}

func TestNoteWithAFigureThatTheSummaryDoesNotGiveBecomesNull(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	notes := map[string]string{
		"an unknown count":          "You let 5 good chats fade.",
		"counts of two stages":      "You asked in 2 of 36 good chats.",
		"an unknown percentage":     "You ask in 12% of good chats.",
		"a count as a percentage":   "You ask in 18% of good chats.",
		"a percentage as a count":   "You let 60 good chats fade.",
		"number words":              "You asked in three of eighteen good chats.",
		"a fraction":                "You ask in a third of good chats.",
		"an unknown end reason sum": "10 of 16 went quiet.",
	}
	for name, note := range notes {
		model.setMainOutput(buildOutputWithNote(note))

		assert.Nil(t, server.askCoach(t, buildRequestWithEndReasons()).FunnelNote, name)
	}
}

func TestAnyNoteBecomesNullWithoutNumbers(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	model.setMainOutput(buildOutputWithNote("Asking is where you lose the most people."))
	for _, source := range []api.FunnelSummarySource{api.FunnelSummarySourceNone, api.FunnelSummarySourceReal} {
		request := sample.BuildCoachRequest()
		request.FunnelSummary = sample.BuildFunnel(api.FunnelSummarySourceNone, sample.NoLeak)
		request.FunnelSummary.Source = source

		assert.Nil(t, server.askCoach(t, request).FunnelNote, source)
	}
}

func TestBlankOrOverlongNoteBecomesNull(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	for _, note := range []string{" ", strings.Repeat("a", 301), strings.Repeat("[name]", 50)} {
		model.setMainOutput(buildOutputWithNote(note))

		assert.Nil(t, server.askCoach(t, sample.BuildCoachRequest()).FunnelNote, note)
	}
}

func TestPlaceholderInANoteBecomesWords(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	model.setMainOutput(buildOutputWithNote("You rarely ask, so ask [name 3]."))

	answer := server.askCoach(t, sample.BuildCoachRequest())

	assert.Equal(t, new("You rarely ask, so ask your match."), answer.FunnelNote)
}

func TestViolationInTheNoteRefusesTheAnswer(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	model.setMainOutput(buildOutputWithNote("Drinks on Thursday?"))
	model.setCheckReply(replyWithViolations(guard.Violation{Index: 1, Type: guard.Script}))

	received := server.postAsPro(t, coachPath, sample.BuildCoachRequest())

	assert.JSONEq(t, refusalBody, string(received.body))
}
