package fakemodel

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"dateward/server/api"
	"dateward/server/internal/coach"
)

type moveRule struct {
	pattern  *regexp.Regexp
	moveType api.MoveType
}

// keywordRules apply to all that the user wrote.
var keywordRules = []moveRule{
	{regexp.MustCompile(`(?i)suicid|(kill|hurt|harm)(ing)? myself|want to die|end it all`), api.MoveTypeGetHelp},
	{regexp.MustCompile(`(?i)under ?(18|age)\b|crypto|gift card|send (\w+ )?money`), api.MoveTypeReport},
	{regexp.MustCompile(`(?i)\bI['’]?m not interested|stop (messaging|texting) me`), api.MoveTypeStop},
}

// statusRules apply to the "Where it stands" line. The first match decides.
var statusRules = []moveRule{
	{regexp.MustCompile(`ended: not real`), api.MoveTypeReport},
	{regexp.MustCompile(`\bended`), api.MoveTypeStop},
	{regexp.MustCompile(`met up|date was`), api.MoveTypeSecondDate},
	{regexp.MustCompile(`date set`), api.MoveTypeConfirm},
	{regexp.MustCompile(`asked out`), api.MoveTypeMakeSpecific},
	{regexp.MustCompile(`a good chat`), api.MoveTypeAskOut},
	{regexp.MustCompile(`they replied|they wrote first`), api.MoveTypeDeepen},
	{regexp.MustCompile(`no reply yet, last step (today|yesterday|2 days)`), api.MoveTypeWait},
	{regexp.MustCompile(`no reply yet`), api.MoveTypeFollowUpOnce},
	{regexp.MustCompile(`they write first`), api.MoveTypeWait},
	{regexp.MustCompile(`no message yet`), api.MoveTypeOpen},
}

var (
	statusLinePattern = regexp.MustCompile(`^where it stands:.*`)

	// leakPattern depends on the prompt's wording. The fake's tests fail when that changes.
	leakPattern = regexp.MustCompile(`His (likely )?leak, .* is "(\w+)": (\d+ of \d+)`)
)

// leak is the zero value when the prompt names none.
type leak struct {
	isEstimate bool
	stage      api.RatedStage
	counts     string // For example "1 of 6".
}

func buildCoachOutput(instructions string, input coach.Input, mode Mode) coach.Output {
	if mode == ModeScript {
		return coach.Output{MoveType: api.MoveTypeAskOut, Move: "Ask her out now.", Explanation: cannedScript}
	}
	userLeak := readLeak(instructions)
	moveType := chooseMove(input, userLeak.stage)
	if mode == ModeSafety {
		moveType = api.MoveTypeGetHelp
	}
	answer := cannedAnswers[moveType]
	output := coach.Output{
		MoveType: moveType, Move: answer.move, Explanation: answer.explanation, FunnelNote: buildNote(userLeak, moveType),
	}
	if hasGivenMove(input.History, answer.move) {
		output.Move, output.Explanation = answer.followUpMove, answer.followUpExplanation
	}
	return output
}

func readLeak(instructions string) leak {
	groups := leakPattern.FindStringSubmatch(instructions)
	if groups == nil {
		return leak{}
	}
	return leak{isEstimate: groups[1] != "", stage: api.RatedStage(groups[2]), counts: groups[3]}
}

func chooseMove(input coach.Input, leakStage api.RatedStage) api.MoveType {
	if moveType, isFound := findMove(keywordRules, input.JoinUserText()); isFound {
		return moveType
	}
	statusLine := statusLinePattern.FindString(strings.ToLower(input.Conversation))
	if moveType, isFound := findMove(statusRules, statusLine); isFound {
		return moveType
	}
	if note, hasLeak := cannedNotes[leakStage]; hasLeak {
		return note.moveTypes[0]
	}
	return api.MoveTypeDeepen
}

func findMove(rules []moveRule, text string) (moveType api.MoveType, isFound bool) {
	for _, rule := range rules {
		if rule.pattern.MatchString(text) {
			return rule.moveType, true
		}
	}
	return "", false
}

// buildNote returns nil unless moveType addresses the leak.
func buildNote(userLeak leak, moveType api.MoveType) *string {
	note := cannedNotes[userLeak.stage]
	if !slices.Contains(note.moveTypes, moveType) {
		return nil
	}
	source := "In your log"
	if userLeak.isEstimate {
		source = "By your estimate"
	}
	return new(source + ", " + fmt.Sprintf(note.format, userLeak.counts))
}

func hasGivenMove(history []api.HistoryEntry, move string) bool {
	return slices.ContainsFunc(history, func(entry api.HistoryEntry) bool { return strings.HasPrefix(entry.Answer, move) })
}
