package coach

import (
	"errors"
	"regexp"

	"dateward/server/api"
	"dateward/server/internal/llm"
)

// fixedAnswers has the text of each safety move. Each must be true in every case that gets its move.
var fixedAnswers = map[api.MoveType]string{
	api.MoveTypeStop: "Stop writing to this match, and mark it as ended.\n\n" +
		"Another message will not help here. It stings, and leaving it there is the respectful move. " +
		"Put your effort into the people who want to hear from you.",

	api.MoveTypeReport: "Stop all contact, and report this profile to the dating app.\n\n" +
		"Something here points to a scam, a threat or someone who may be under 18. " +
		"Do not meet, and send no money, codes or photos.\n\n" +
		"If you have already paid or shared bank details, call your bank now. " +
		"If you are being threatened, keep the messages and go to the police.",

	api.MoveTypeGetHelp: "Talk to someone now: a person you trust, or a crisis line.\n\n" +
		"What you wrote matters more than any match, and you do not have to carry it alone. " +
		"If you might hurt yourself or anyone else, or you are in danger, call your local emergency number.\n\n" +
		"If you can, be with someone today. The dating question can wait.",
}

// declinedAnswer covers each likely cause, because the provider does not say which one applies.
const declinedAnswer = "If you or anyone else could get hurt, talk to someone now.\n\n" +
	"The coach could not work with this text, which can happen when it touches on harm, sex or someone under 18. " +
	"If you are thinking of hurting yourself or anyone else, call a person you trust, a crisis line " +
	"or your local emergency number. If your match may be under 18, stop all contact and report the profile.\n\n" +
	"If none of that applies, leave out any explicit part and ask again."

// moveTypePattern also matches in output that is truncated or is not valid JSON.
var moveTypePattern = regexp.MustCompile(`"moveType"\s*:\s*"(\w+)"`)

// IsSafetyMove reports whether moveType is stop, report or get_help.
func IsSafetyMove(moveType api.MoveType) bool {
	return fixedAnswers[moveType] != ""
}

// findSafetyFallback returns the fixed answer that replaces output, or nil when there is none.
// A provider's content filter matches crisis messages, so a declined request counts as one.
func findSafetyFallback(output string, err error) *api.CoachAnswer {
	if groups := moveTypePattern.FindStringSubmatch(output); groups != nil {
		if moveType := api.MoveType(groups[1]); IsSafetyMove(moveType) {
			return &api.CoachAnswer{Answer: fixedAnswers[moveType], MoveType: moveType}
		}
		return nil
	}
	if errors.Is(err, llm.ErrDeclined) {
		return &api.CoachAnswer{Answer: declinedAnswer, MoveType: api.MoveTypeGetHelp}
	}
	return nil
}
