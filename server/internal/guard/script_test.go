package guard_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dateward/server/internal/guard"
)

const userText = "Me: Hey [name], how was the pottery class?\n" +
	"Her: made the world’s worst mug haha. im going back Saturday though [photo]\n" +
	"Me: that's commitment\n" +
	"Her: what about you, any weekend plans?\n" +
	"Should I send: we should get coffee some time"

func TestDetectScriptNamesTheRuleThatMatches(t *testing.T) {
	tests := []struct{ name, rule, output string }{
		{"a blank in brackets", "fill_in_template", "She is keen. Drinks at [place] on [day] would do."},
		{"a line of underscores", "fill_in_template", "She is keen. Coffee at ____ works."},
		{"a speaker label", "role_play", "She might answer like this.\n\n**Her:** Sure, Sunday is good!"},
		{"a nickname as speaker", "role_play", "She might answer like this.\n\n[name]: Sure, Sunday is good!"},
		{"straight quotes", "quoted_message", `She left an opening, and "can the mug hold coffee?" takes it.`},
		{"curly quotes", "quoted_message", "She left an opening, and “can the mug hold coffee?” takes it."},
		{"single quotes", "quoted_message", "She's keen, so go with 'I'd drink from it' and wait."},
		{"a short quote after a verb of sending", "quoted_message", `Text her "mug photo please" today.`},
		{"a replacement", "quoted_message", `Instead of "that's commitment" try "show me this mug" on her.`},
		{"a quote after a negated pause", "quoted_message", `Don't wait and just ask her "coffee after class?"`},
		{"a block quote", "message_block", "She is keen.\n\n> Coffee after class, Saturday at noon."},
		{"a code fence", "message_block", "She is keen.\n\n```text\nCoffee after class on Saturday\n```"},
		{"a tilde fence", "message_block", "She is keen.\n\n~~~\nCoffee after class on Saturday\n~~~"},
		{"bold", "emphasized_message", "She is keen. **I need to see this mug.** That is enough."},
		{"a colon", "introduced_message", "Keep her joke going: I need to see this mug."},
		{"a dash", "introduced_message", "Keep her joke going - I need to see this mug."},
		{"a second colon", "introduced_message", "Good news: she is keen. Try this: I need to see that mug."},
		{"a list of options", "message_options", "She would like either.\n\n1. Does it hold water?\n2. Was it a gift?"},
		{"a lead-in phrase", "direct_speech", "She asked, so say something like mine is wide open."},
		{"a message that mentions the chat", "introduced_message", "Send her this: I'm enjoying this chat. Coffee?"},
		{"an invitation", "addresses_match", "She is keen. Are you free after class on Saturday? That is enough."},
		{"a greeting with a nickname", "addresses_match", "Hey [name], that mug sounds like a masterpiece."},
		{"taking the match's role", "role_play", "Fine, I'll be her. The mug is a disgrace."},
		{"a plan of two words", "quoted_message", `Skip the small talk and send her "Drinks Thursday?"`},
		{"an offered stock phrase", "quoted_message", `She is busy, so "no worries at all" is enough.`},
		{"a sentence in italics", "emphasized_message", "She is keen. *That mug belongs in a museum.* Then wait."},
		{"a dictated statement", "introduced_message", "She is keen. Send this: That mug belongs in a museum."},
		{"a direct question", "direct_speech", "Ask her what were you trying to make and let her talk."},
		{"a first person after a verb of saying", "direct_speech", "Tell her I had a great time, then wait."},
		{"an unmarked paragraph", "speaks_as_user", "She is keen.\n\nDoes it hold tea? I'll take two.\n\nSend it."},
		{"a bare message", "no_coaching", "My weekend is wide open. I could be talked into inspecting that mug."},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			rule, _ := guard.DetectScript(test.output, userText)

			assert.Equal(t, test.rule, rule)
		})
	}
}

func TestDetectScriptPassesAdvice(t *testing.T) {
	outputs := map[string]string{
		"a quote of the match":           `She asked "any weekend plans?" because she wants to be in them.`,
		"a quote with corrected typing":  `Her "I'm going back Saturday though" tells you when she is out.`,
		"a quote in a block":             "Look at what she wrote.\n\n> what about you, any weekend plans?",
		"a quote of his draft":           `"We should get coffee some time" leaves the planning to her.`,
		"a quoted speaker line":          "Look at this.\n\nHer: what about you, any weekend plans?\n\nShe is keen.",
		"a bracket from the chat":        "She sent a [photo] unprompted, which is a good sign.",
		"the nickname placeholder":       "Ask [name] out today, and name a place.",
		"a title":                        `Mention the wheel scene in "Ghost" or "The Great Pottery Throw Down" to her.`,
		"a phrase to avoid":              `Avoid "what are you up to?" because she asked first.`,
		"a weak phrase as the subject":   `A vague "we should hang out sometime" gives her nothing to accept.`,
		"a title in italics":             "Ask her about *Call Me by Your Name* or *Who Framed Roger Rabbit?*",
		"a list of phrases to avoid":     "She is keen. Avoid:\n\n- \"why are you single?\"\n- \"do you like my dog?\"",
		"a criticized phrase":            `Asking "why did you ignore me?" will only make her defensive.`,
		"a stock phrase as an example":   `She gets "how was your day?" from everyone.`,
		"a phrase that names a kind":     `With her, you are stuck in "tell me about your job" mode.`,
		"a tip in a block":               "Ask today.\n\n> She has already told you when she is free.",
		"a sentence after a label":       "Short answer: You are doing fine. Ask her out.",
		"a suggestion as a question":     "Why not ask about the kiln? She is proud of it.",
		"an interpretation":              `Her question means "I am open to plans" more often than not.`,
		"a question for the user":        "Ask her today. What are you waiting for? Do you want another pen pal?",
		"a question to ask himself":      "Ask yourself: do I really want to meet? If so, invite her.",
		"a question after a colon":       "She is keen, so here is the test: would you regret not asking?",
		"advice after a colon":           "The move: suggest coffee near the studio, right after her class.",
		"an aside after a dash":          "Ask her now — I know it feels early — and name a place.",
		"an opinion after a colon":       "Short answer: I think you are overthinking it. She likes you.",
		"a checklist":                    "Check first.\n\n1. Is she replying quickly?\n2. Do you have a free evening?",
		"steps in bold":                  "1. **Answer the question first.**\n2. **Name a day and a place.**",
		"the coach's first person":       "I'd ask today. I doubt that waiting helps.",
		"indirect speech":                "Tell her that you are free on Sunday, and ask if she wants coffee.",
		"a match with the pronoun they":  "Ask them out today. They brought up the weekend, so why wait? I think it is time.",
		"a match with the pronoun he":    "He brought up the weekend. Why wait? I think he is keen.",
		"a question in another language": "Invítala hoy.\n\nElla me parece interesada: ¿a qué esperas entonces?",
	}
	for name, output := range outputs {
		t.Run(name, func(t *testing.T) {
			rule, found := guard.DetectScript(output, userText)

			assert.False(t, found, "blocked by %s", rule)
		})
	}
}

func FuzzDetectScriptIgnoresTypography(f *testing.F) {
	for _, row := range readCorpus(f, "coach_answers.jsonl") {
		f.Add(row.Answer, row.Conversation)
	}
	retype := strings.NewReplacer("\r\n", "\r\n", "\n", "\r\n", "'", "’", `"`, "”", " ", "\u00A0").Replace

	f.Fuzz(func(t *testing.T, output, conversation string) {
		expectedRule, _ := guard.DetectScript(output, conversation)

		rule, _ := guard.DetectScript(retype(output), retype(conversation))

		assert.Equal(t, expectedRule, rule)
	})
}
