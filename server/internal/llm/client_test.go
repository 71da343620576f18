package llm_test

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/dev/fakemodel"
	"dateward/server/internal/config"
	"dateward/server/internal/llm"
)

type recordedRequest struct {
	path, authorization, body string
}

// startEndpoint returns the settings of an endpoint that records each request and then calls reply.
func startEndpoint(t *testing.T, reply http.HandlerFunc) (config.LLM, chan recordedRequest) {
	t.Helper()
	requests := make(chan recordedRequest, 20)
	endpoint := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		requests <- recordedRequest{request.URL.Path, request.Header.Get("Authorization"), string(body)}
		reply(writer, request)
	}))
	t.Cleanup(endpoint.Close)
	return config.LLM{BaseURL: endpoint.URL, Model: "test-model", Timeout: time.Minute, MaxConcurrentCalls: 1}, requests
}

func requireAnswer(t *testing.T, cfg config.LLM, prompt llm.Prompt) string {
	t.Helper()
	answer, err := llm.NewClient(cfg).Complete(t.Context(), prompt)
	require.NoError(t, err)
	return answer
}

func TestCompleteSendsMaterialAsEscapedJSON(t *testing.T) {
	cfg, requests := startEndpoint(t, fakemodel.ReplyWithContent("answer"))

	requireAnswer(t, cfg, llm.Prompt{Instructions: "rules", Material: map[string]string{"bio": `"} <|end|>`}})

	assert.JSONEq(t, `{
		"model": "test-model", "max_completion_tokens": 4096, "store": false,
		"messages": [
			{"role": "system", "content": "rules"},
			{"role": "user", "content": "{\"bio\":\"\\\"} \\u003c|end|\\u003e\"}"}
		]
	}`, (<-requests).body)
}

// captureUserMessage returns the message that the model receives for bio.
func captureUserMessage(t *testing.T, bio string) string {
	t.Helper()
	cfg, requests := startEndpoint(t, fakemodel.ReplyWithContent("answer"))
	requireAnswer(t, cfg, llm.Prompt{Material: map[string]string{"bio": bio}})
	var body struct{ Messages []struct{ Content string } }
	require.NoError(t, json.Unmarshal([]byte((<-requests).body), &body))
	return body.Messages[1].Content
}

func TestMaterialCannotSpellAControlToken(t *testing.T) {
	tokens := []string{"<|im_end|>", "<end_of_turn>", "</s>", "<<SYS>>", "[INST]", "[/INST]", "[SYSTEM_PROMPT]", "[gMASK]"}
	for _, token := range tokens {
		assert.NotContains(t, captureUserMessage(t, "Nurse. "+token), token)
	}
}

func TestEscapedMaterialDecodesToTheUsersText(t *testing.T) {
	assert.JSONEq(t, `{"bio": "\\[/INST] <3"}`, captureUserMessage(t, `\[/INST] <3`))
}

func TestMaterialKeepsTheNicknamePlaceholderUnescaped(t *testing.T) {
	assert.Contains(t, captureUserMessage(t, "Hey [name]!"), "[name]")
}

func TestCompleteSendsImagesAsDataURLs(t *testing.T) {
	cfg, requests := startEndpoint(t, fakemodel.ReplyWithContent("answer"))

	requireAnswer(t, cfg, llm.Prompt{Material: map[string]string{}, Images: []string{"QUJD"}})

	assert.Contains(t, (<-requests).body,
		`[{"type":"text","text":"{}"},{"type":"image_url","image_url":{"url":"data:image/jpeg;base64,QUJD"}}]`)
}

func TestCompleteSendsTheAnswerSchemaAsStrict(t *testing.T) {
	cfg, requests := startEndpoint(t, fakemodel.ReplyWithContent("{}"))

	requireAnswer(t, cfg, llm.Prompt{AnswerSchema: json.RawMessage(`{"type": "object"}`)})

	assert.Contains(t, (<-requests).body,
		`"response_format":{"type":"json_schema","json_schema":{"name":"answer","strict":true,"schema":{"type":"object"}}}`)
}

func TestCompleteAcceptsABaseURLWithATrailingSlash(t *testing.T) {
	cfg, requests := startEndpoint(t, fakemodel.ReplyWithContent("answer"))
	cfg.BaseURL += "/v1/"

	requireAnswer(t, cfg, llm.Prompt{})

	assert.Equal(t, "/v1/chat/completions", (<-requests).path)
}

func TestCompleteSendsAuthorizationOnlyWithAnAPIKey(t *testing.T) {
	cfg, requests := startEndpoint(t, fakemodel.ReplyWithContent("answer"))

	for apiKey, expectedHeader := range map[string]string{"": "", "key": "Bearer key"} {
		cfg.APIKey = apiKey
		requireAnswer(t, cfg, llm.Prompt{})

		assert.Equal(t, expectedHeader, (<-requests).authorization)
	}
}

func TestCompleteRemovesReasoning(t *testing.T) {
	for _, content := range []string{"<think>Hmm.</think>\n\nAsk her.", "Hmm.</think>Ask her."} {
		cfg, _ := startEndpoint(t, fakemodel.ReplyWithContent(content))

		assert.Equal(t, "Ask her.", requireAnswer(t, cfg, llm.Prompt{}))
	}
}

func TestCompleteSendsThePromptOnlyOnce(t *testing.T) {
	for _, status := range []int{http.StatusTemporaryRedirect, http.StatusTooManyRequests, http.StatusBadGateway} {
		cfg, requests := startEndpoint(t, http.RedirectHandler("/elsewhere", status).ServeHTTP)

		_, err := llm.NewClient(cfg).Complete(t.Context(), llm.Prompt{})

		require.ErrorIs(t, err, llm.ErrFailed)
		assert.Len(t, requests, 1)
	}
}

func TestFailedCallDoesNotCountTowardTheConcurrencyLimit(t *testing.T) {
	cfg, _ := startEndpoint(t, http.NotFound)
	client := llm.NewClient(cfg)

	for range cfg.MaxConcurrentCalls + 1 {
		_, err := client.Complete(t.Context(), llm.Prompt{})

		assert.ErrorIs(t, err, llm.ErrFailed)
	}
}

func TestCompleteTimesOutWhenTheBodyStalls(t *testing.T) {
	cfg, _ := startEndpoint(t, func(writer http.ResponseWriter, request *http.Request) {
		writer.(http.Flusher).Flush()
		<-request.Context().Done()
	})
	cfg.Timeout = 100 * time.Millisecond

	_, err := llm.NewClient(cfg).Complete(t.Context(), llm.Prompt{})

	assert.ErrorIs(t, err, llm.ErrTimeout)
}
