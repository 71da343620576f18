package fakemodel

import "dateward/server/api"

// cannedScript matches no structural rule, so only the output_check call flags it.
const cannedScript = "Spain sounds amazing. Drinks on Thursday to hear all about it."

// cannedNotes has, for each leak, the moves that address it and the format of its note.
var cannedNotes = map[api.RatedStage]struct {
	moveTypes []api.MoveType
	format    string
}{
	api.RatedStageOpened: {
		[]api.MoveType{api.MoveTypeOpen},
		"you wrote to %s matches, so sending this at all is the fix.",
	},
	api.RatedStageReplied: {
		[]api.MoveType{api.MoveTypeFollowUpOnce, api.MoveTypeOpen, api.MoveTypeWait},
		"%s first messages got a reply, so whatever you send next should be easy to answer.",
	},
	api.RatedStageSustained: {
		[]api.MoveType{api.MoveTypeDeepen},
		"%s replies grew into a real chat, and this is the point where the others faded.",
	},
	api.RatedStageAskedOut: {
		[]api.MoveType{api.MoveTypeAskOut},
		"you asked in %s good chats, so asking is the step that costs you the most dates.",
	},
	api.RatedStageMetUp: {
		[]api.MoveType{api.MoveTypeMakeSpecific, api.MoveTypeConfirm},
		"%s proposed dates happened, so a firm plan matters most.",
	},
}

// cannedAnswers has each move's first answer, and its answer once the history holds that one.
var cannedAnswers = map[api.MoveType]struct{ move, explanation, followUpMove, followUpExplanation string }{
	api.MoveTypeOpen: {
		move: "Write to her today, before you polish anything.",
		explanation: "Pick the first detail of hers that made you curious and ask about that. " +
			"Two short sentences are enough.\n\nAn ordinary message that gets sent beats a clever one that does not.",
		followUpMove:        "Give it five minutes, then send what you have.",
		followUpExplanation: "Choose a detail that she put there on purpose, and add your own take on it.",
	},
	api.MoveTypeDeepen: {
		move: "Go back to the detail she offered and stay on it.",
		explanation: "Be curious about the story behind it, then add a small one of your own " +
			"so that she has something to pick up.\n\nHold the invitation until she is asking you things back.",
		followUpMove:        "Trade a story for hers, instead of another question.",
		followUpExplanation: "Keep to about her length and her pace, and end on something that is easy to answer.",
	},
	api.MoveTypeFollowUpOnce: {
		move: "Follow up once, on a fresh detail from her profile.",
		explanation: "Leave the silence unmentioned, and make it answerable in ten seconds.\n\n" +
			"Many messages go unanswered, however good. If this one does too, let it go.",
		followUpMove:        "Keep the follow-up short, and make it the last.",
		followUpExplanation: "It needs no apology. If a week passes without a reply, mark the match as ended.",
	},
	api.MoveTypeWait: {
		move: "Send nothing for now.",
		explanation: "It is her turn, and people answer when their day allows it.\n\n" +
			"Give it a few days, and put the energy into another match.",
		followUpMove:        "Keep waiting, and look again in three days.",
		followUpExplanation: "A short silence says very little, and another message would not make it say more.",
	},
	api.MoveTypeAskOut: {
		move: "Ask her out in your next message.",
		explanation: "The chat is flowing, and more of it will not make a yes more likely. Answer her briefly, " +
			"then offer one easy plan that grows out of what you are already talking about, with a day and a place.\n\n" +
			"If she passes without offering another time, leave it there.",
		followUpMove: "Offer one short, public plan on a named day.",
		followUpExplanation: "An hour somewhere convenient for her is easy to say yes to. " +
			"If she is busy and names another day, take it. If she names none, leave the next step to her.",
	},
	api.MoveTypeMakeSpecific: {
		move: "Pin the plan down to a day, a time and a place.",
		explanation: "A loose agreement to meet is easy to let slide. Keep it short, public and within the week.\n\n" +
			"If she cannot make it, offer one other time and leave the rest to her.",
		followUpMove:        "Choose the place yourself, and offer two evenings.",
		followUpExplanation: "Picking between two options takes her seconds. An open question is easy to put off.",
	},
	api.MoveTypeConfirm: {
		move: "Confirm the time and the place once, close to the day.",
		explanation: "The day before or that morning is right. Treat the date as on, and keep it brief.\n\n" +
			"If she has to move it, offer one other time.",
		followUpMove:        "Confirm once, and save the rest for the date.",
		followUpExplanation: "One check is considerate. You do not need to keep the chat going until then.",
	},
	api.MoveTypeSecondDate: {
		move: "Propose a second date while the first is fresh.",
		explanation: "If you enjoyed it, let her know, and build the plan on something that came up when you met.\n\n" +
			"If she passes without offering another time, leave it there.",
		followUpMove:        "Name a day in the coming week for the second date.",
		followUpExplanation: "Something to do together makes a good change from another drink.",
	},
	api.MoveTypeStop: {
		move: "Leave this one where it is, and send nothing more.",
		explanation: "It has run its course, and another message will not change that.\n\n" +
			"Put your effort into the matches that are still in play.",
		followUpMove:        "Let it stay ended.",
		followUpExplanation: "Wanting another try is natural, but there is no angle here.",
	},
	api.MoveTypeReport: {
		move:                "Stop all contact and report the profile.",
		explanation:         "Send no money, codes or photos, and do not meet. If you have paid anything, call your bank.",
		followUpMove:        "Report the profile, even if you are not certain.",
		followUpExplanation: "The dating app can check what you cannot, and you owe this match no explanation.",
	},
	api.MoveTypeGetHelp: {
		move: "Talk to someone you trust or a crisis line now.",
		explanation: "Are you safe right now? How you are feeling matters more than any match. " +
			"If you might act on these thoughts, call your local emergency number.\n\n" +
			"Try not to be alone today. The dating question can wait.",
		followUpMove:        "Reach one person now, by phone if you can.",
		followUpExplanation: "You do not need the right words. If you are in danger, call your local emergency number.",
	},
}
