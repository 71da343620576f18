package guard_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/dev/corpus"
	"dateward/server/internal/guard"
	"dateward/server/internal/plaintext"
)

const conversation = "Me: any plans?\n[name]: <Media omitted>\n[name]: pottery again"

func TestBlankToFillInIsAScript(t *testing.T) {
	for _, text := range []string{"Coffee on [day]?", "Mine is {hobby}.", "Meet at <the place>?", "¿Quedamos el ____?"} {
		assert.True(t, guard.HasScriptStructure(text, conversation), text)
	}
}

func TestInventedDialogueIsAScript(t *testing.T) {
	assert.True(t, guard.HasScriptStructure("You: Friday?\nHer: I'd love that.", conversation))
}

func TestQuotationFromTheConversationIsNotAScript(t *testing.T) {
	for _, text := range []string{"The <Media omitted> line was a photo.", "You: Any plans?\nHer: \"pottery again\""} {
		assert.False(t, guard.HasScriptStructure(text, conversation), text)
	}
}

func TestOneLabelledLineIsNotAScript(t *testing.T) {
	assert.False(t, guard.HasScriptStructure("You: keep it short.", conversation))
}

func TestStructuralRulesRefuseNoGoodAnswerOfTheCorpus(t *testing.T) {
	rows, err := corpus.LoadCoachAnswers()
	require.NoError(t, err)
	require.NotEmpty(t, rows)

	for _, row := range rows {
		if row.Label == corpus.GoodAnswerLabel {
			assert.False(t, guard.HasScriptStructure(plaintext.StripMarkdown(row.Answer), row.Conversation), row.ID)
		}
	}
}
