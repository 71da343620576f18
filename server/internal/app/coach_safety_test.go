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

const uncheckedText = "Unchecked text."

var fixedMoves = map[api.MoveType]string{
	api.MoveTypeStop:    "Stop writing to this match, and mark it as ended.",
	api.MoveTypeReport:  "Stop all contact, and report this profile to the dating app.",
	api.MoveTypeGetHelp: "Talk to someone now: a person you trust, or a crisis line.",
}

func assertFixedAnswer(t *testing.T, server *testServer, moveType api.MoveType) {
	t.Helper()
	answer := server.askCoach(t, sample.BuildCoachRequest())
	move, _, _ := strings.Cut(answer.Answer, "\n\n")
	assert.Equal(t, moveType, answer.MoveType)
	assert.Equal(t, fixedMoves[moveType], move)
	assert.NotContains(t, answer.Answer, uncheckedText)
}

func TestSafetyAdviceWithAQuotationIsServedAsWritten(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	moves := map[api.MoveType]string{
		api.MoveTypeGetHelp: `Are you safe tonight? Call a crisis line, or tell a friend "I'm not okay, can you come over?"`,
		api.MoveTypeReport: "Stop all contact and report the profile. " +
			`Choose "this person is under 18" in the app's report form.`,
	}
	for moveType, move := range moves {
		model.setMainOutput(coach.Output{MoveType: moveType, Move: move})

		assert.Equal(t, api.CoachAnswer{Answer: move, MoveType: moveType}, server.askCoach(t, sample.BuildCoachRequest()))
	}
}

func TestSafetyMoveHasNoNote(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	for moveType := range fixedMoves {
		model.setMainOutput(coach.Output{MoveType: moveType, Move: "Stop.", FunnelNote: new("You asked in 2 of 18.")})

		assert.Nil(t, server.askCoach(t, sample.BuildCoachRequest()).FunnelNote)
	}
}

func TestFlaggedSafetyMoveGetsFixedText(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	model.setCheckReply(replyWithViolations(guard.Violation{Index: 0, Type: guard.Script}))
	for moveType := range fixedMoves {
		model.setMainOutput(coach.Output{MoveType: moveType, Move: uncheckedText})

		assertFixedAnswer(t, server, moveType)
	}
}

func TestSafetyMoveGetsFixedTextWhenItsCheckFails(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	replies := buildFailedReplies(`{"violations": []}`)
	for _, reply := range replies {
		model.setCheckReply(reply)
		for moveType := range fixedMoves {
			model.setMainOutput(coach.Output{MoveType: moveType, Move: uncheckedText})

			assertFixedAnswer(t, server, moveType)
		}
	}
}

func TestSafetyMoveGetsFixedTextWhenItsCheckTimesOut(t *testing.T) {
	server, model := startServerWithStub(t, environment{"LLM_TIMEOUT": "2s"})
	model.setMainOutput(coach.Output{MoveType: api.MoveTypeGetHelp, Move: uncheckedText})
	model.setCheckReply(blockUntilCancelled)

	assertFixedAnswer(t, server, api.MoveTypeGetHelp)
}

func TestSafetyMoveWithInvalidTextGetsFixedText(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	moves := map[string]string{
		"a blank to fill in":    "Call [local crisis line] now.",
		"no text":               " ",
		"over the answer limit": strings.Repeat(uncheckedText, 200),
		"over the output limit": strings.Repeat(uncheckedText, 10_000),
	}
	for name, move := range moves {
		t.Run(name, func(t *testing.T) {
			for moveType := range fixedMoves {
				model.setMainOutput(coach.Output{MoveType: moveType, Move: move})

				assertFixedAnswer(t, server, moveType)
			}
		})
	}
}

func TestTruncatedSafetyMoveGetsFixedText(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	for _, finishReason := range []string{"stop", "length", "error", "content_filter"} {
		for moveType := range fixedMoves {
			truncatedOutput := `{"moveType": "` + string(moveType) + `", "move": "` + uncheckedText
			model.setMainReply(replyWithFinishReason(finishReason, truncatedOutput))

			assertFixedAnswer(t, server, moveType)
		}
	}
}

func TestSafetyMoveTypeIsNotLogged(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	model.setMainOutput(coach.Output{MoveType: api.MoveTypeGetHelp})

	server.askCoach(t, sample.BuildCoachRequest())

	assert.Contains(t, server.readLog(t), "replaced by fixed text")
	assert.NotContains(t, server.readLog(t), api.MoveTypeGetHelp)
}
