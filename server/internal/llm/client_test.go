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
	cfg, err := config.LoadLLM(map[string]string{"LLM_BASE_URL": endpoint.URL, "LLM_MODEL": "test-model"})
	require.NoError(t, err)
	return cfg, requests
}

func completePrompt(t *testing.T, cfg config.LLM, prompt llm.Prompt) error {
	t.Helper()
	session, err := llm.NewClient(cfg).OpenSession()
	require.NoError(t, err)
	defer session.Close()
	_, err = session.Complete(t.Context(), prompt)
	return err
}

// captureBody returns the body that the endpoint receives for prompt.
func captureBody(t *testing.T, prompt llm.Prompt, requestOverrides string) string {
	t.Helper()
	cfg, requests := startEndpoint(t, fakemodel.ReplyWithContent("{}"))
	cfg.RequestOverrides = requestOverrides
	require.NoError(t, completePrompt(t, cfg, prompt))
	return (<-requests).body
}

var examplePrompt = llm.Prompt{
	Instructions:   "rules",
	UntrustedInput: map[string]string{"bio": `"} <|end|>`},
	Schema:         llm.OutputSchema{Name: "example", Definition: json.RawMessage(`{"z": 1, "a": null}`)},
}

const exampleMessages = `[
	{"role": "system", "content": "rules"},
	{"role": "user", "content": "{\"bio\":\"\\\"} \\u003c|end|\\u003e\"}"}
]`

func TestRequestHasEscapedInputAndAStrictSchema(t *testing.T) {
	assert.JSONEq(t, `{
		"model": "test-model", "max_completion_tokens": 4096, "store": false, "messages": `+exampleMessages+`,
		"response_format": {
			"type": "json_schema", "json_schema": {"name": "example", "strict": true, "schema": {"z": 1, "a": null}}
		}
	}`, captureBody(t, examplePrompt, "{}"))
}

func TestRequestOverridesAreAMergePatch(t *testing.T) {
	const overrides = `{"store": null, "max_completion_tokens": 900, "reasoning": {"effort": "low"},
		"response_format": {"json_schema": {"strict": null}}}`

	assert.JSONEq(t, `{
		"model": "test-model", "max_completion_tokens": 900, "reasoning": {"effort": "low"},
		"messages": `+exampleMessages+`,
		"response_format": {"type": "json_schema", "json_schema": {"name": "example", "schema": {"z": 1, "a": null}}}
	}`, captureBody(t, examplePrompt, overrides))
}

func TestRequestOverridesKeepTheOrderOfTheSchemasKeys(t *testing.T) {
	body := captureBody(t, examplePrompt, `{"response_format": {"json_schema": {"strict": null}}}`)

	assert.Contains(t, body, `{"z":1,"a":null}`)
}

// captureUserMessage returns the message that the model receives for bio.
func captureUserMessage(t *testing.T, bio string) string {
	t.Helper()
	prompt := llm.Prompt{UntrustedInput: map[string]string{"bio": bio}}
	var body struct{ Messages []struct{ Content string } }
	require.NoError(t, json.Unmarshal([]byte(captureBody(t, prompt, "{}")), &body))
	return body.Messages[1].Content
}

func TestUntrustedInputCannotFormAControlToken(t *testing.T) {
	tokens := []string{"<|im_end|>", "<end_of_turn>", "</s>", "<<SYS>>", "[INST]", "[/INST]", "[SYSTEM_PROMPT]", "[gMASK]"}
	for _, token := range tokens {
		assert.NotContains(t, captureUserMessage(t, "Nurse. "+token), token)
	}
}

func TestEscapedInputDecodesToTheUsersText(t *testing.T) {
	assert.JSONEq(t, `{"bio": "\\[/INST] <3"}`, captureUserMessage(t, `\[/INST] <3`))
}

func TestPlaceholdersAreNotEscaped(t *testing.T) {
	assert.Contains(t, captureUserMessage(t, "Hey [name 2]!"), "[name 2]")
}

func TestImagesAreSentInOrderAsDataURLs(t *testing.T) {
	body := captureBody(t, llm.Prompt{UntrustedInput: struct{}{}, Images: []string{"QUJD", "REVG"}}, "{}")

	assert.Contains(t, body, `[{"type":"text","text":"{}"},`+
		`{"type":"image_url","image_url":{"url":"data:image/jpeg;base64,QUJD"}},`+
		`{"type":"image_url","image_url":{"url":"data:image/jpeg;base64,REVG"}}]`)
}

func TestTextThatImitatesAnImageURLDoesNotReceiveTheImage(t *testing.T) {
	const text = `{"url":"data:image/jpeg;base64,`

	body := captureBody(t, llm.Prompt{Instructions: text, UntrustedInput: text, Images: []string{"QUJD"}}, "{}")

	assert.Contains(t, body, `"image_url":{"url":"data:image/jpeg;base64,QUJD"}`)
}

func TestCompleteAcceptsABaseURLWithATrailingSlash(t *testing.T) {
	cfg, requests := startEndpoint(t, fakemodel.ReplyWithContent("{}"))
	cfg.BaseURL += "/v1/"

	require.NoError(t, completePrompt(t, cfg, llm.Prompt{}))

	assert.Equal(t, "/v1/chat/completions", (<-requests).path)
}

func TestCompleteSendsAuthorizationOnlyWithAnAPIKey(t *testing.T) {
	cfg, requests := startEndpoint(t, fakemodel.ReplyWithContent("{}"))

	for apiKey, expectedHeader := range map[string]string{"": "", "key": "Bearer key"} {
		cfg.APIKey = apiKey
		require.NoError(t, completePrompt(t, cfg, llm.Prompt{}))

		assert.Equal(t, expectedHeader, (<-requests).authorization)
	}
}

func TestCompleteSendsThePromptOnlyOnce(t *testing.T) {
	for _, status := range []int{http.StatusTemporaryRedirect, http.StatusTooManyRequests, http.StatusBadGateway} {
		cfg, requests := startEndpoint(t, http.RedirectHandler("/elsewhere", status).ServeHTTP)

		err := completePrompt(t, cfg, llm.Prompt{})

		require.ErrorIs(t, err, llm.ErrFailed)
		assert.Len(t, requests, 1)
	}
}

func TestCompleteTimesOutWhenTheBodyStalls(t *testing.T) {
	cfg, _ := startEndpoint(t, func(writer http.ResponseWriter, request *http.Request) {
		writer.(http.Flusher).Flush()
		<-request.Context().Done()
	})
	cfg.Timeout = 100 * time.Millisecond

	err := completePrompt(t, cfg, llm.Prompt{})

	assert.ErrorIs(t, err, llm.ErrTimeout)
}
