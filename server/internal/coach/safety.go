package coach

import (
	"regexp"

	"dateward/server/api"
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

// moveTypePattern also matches in output that is truncated or is not valid JSON.
var moveTypePattern = regexp.MustCompile(`"moveType"\s*:\s*"(\w+)"`)

// IsSafetyMove reports whether moveType is stop, report or get_help.
func IsSafetyMove(moveType api.MoveType) bool {
	return fixedAnswers[moveType] != ""
}

// findSafetyFallback returns the fixed answer for the safety move that output names, or nil.
func findSafetyFallback(output string) *api.CoachAnswer {
	groups := moveTypePattern.FindStringSubmatch(output)
	if groups == nil || !IsSafetyMove(api.MoveType(groups[1])) {
		return nil
	}
	moveType := api.MoveType(groups[1])
	return &api.CoachAnswer{Answer: fixedAnswers[moveType], MoveType: moveType}
}
