package llm

import (
	"cmp"
	"encoding/json"
	"io"
	"regexp"
	"strings"

	jsonpatch "github.com/evanphx/json-patch/v5"

	"dateward/server/internal/config"
)

const (
	// The output takes a few hundred tokens. The rest is for a reasoning model's reasoning.
	maxCompletionTokens = 4096

	imageURLPrefix = "data:image/jpeg;base64,"
)

type chatRequest struct {
	Model               string         `json:"model"`
	Messages            []message      `json:"messages"`
	MaxCompletionTokens int            `json:"max_completion_tokens"`
	Store               bool           `json:"store"`
	ResponseFormat      responseFormat `json:"response_format"`
}

type message struct {
	Role    string `json:"role"`
	Content any    `json:"content"` // A string or a []contentPart.
}

type contentPart struct {
	Type     string   `json:"type"`
	Text     string   `json:"text,omitzero"`
	ImageURL imageURL `json:"image_url,omitzero"`
}

type imageURL struct {
	URL string `json:"url"`
}

type responseFormat struct {
	Type       string     `json:"type"`
	JSONSchema jsonSchema `json:"json_schema"`
}

type jsonSchema struct {
	Name   string          `json:"name"`
	Strict bool            `json:"strict"`
	Schema json.RawMessage `json:"schema"`
}

func encodeRequest(cfg config.LLM, prompt Prompt) (segmentedBody, error) {
	input, err := encodeUntrustedInput(prompt.UntrustedInput)
	if err != nil {
		return nil, err
	}
	request := chatRequest{
		Model: cfg.Model,
		Messages: []message{
			{Role: "system", Content: prompt.Instructions},
			{Role: "user", Content: buildUserContent(input, len(prompt.Images))},
		},
		MaxCompletionTokens: maxCompletionTokens,
		Store:               false,
		ResponseFormat: responseFormat{
			Type:       "json_schema",
			JSONSchema: jsonSchema{Name: prompt.Schema.Name, Strict: true, Schema: prompt.Schema.Definition},
		},
	}
	if prompt.UsesCheckModel {
		request.Model = cmp.Or(cfg.CheckModel, cfg.Model)
	}
	encoded, err := json.Marshal(request)
	if err != nil {
		return nil, err
	}
	merged, err := jsonpatch.MergePatch(encoded, []byte(cfg.RequestOverrides))
	if err != nil {
		return nil, err
	}
	return insertImages(string(merged), prompt.Images), nil
}

// bracketTokenPattern matches a control token in the style of [INST] or [/SYSTEM_PROMPT].
var bracketTokenPattern = regexp.MustCompile(`\[(/?\w*[A-Z]{2}\w*\])`)

// encodeUntrustedInput escapes text, so that it can neither end its field nor form a control
// token of the model's chat template. json.Marshal escapes the tokens in angle brackets.
func encodeUntrustedInput(input any) (string, error) {
	encoded, err := json.Marshal(input)
	if err != nil {
		return "", err
	}
	return bracketTokenPattern.ReplaceAllString(string(encoded), `\u005b$1`), nil
}

// buildUserContent returns a string when imageCount is 0, which text-only endpoints also accept.
// Each image URL is only its prefix, which insertImages completes.
func buildUserContent(text string, imageCount int) any {
	if imageCount == 0 {
		return text
	}
	parts := []contentPart{{Type: "text", Text: text}}
	for range imageCount {
		parts = append(parts, contentPart{Type: "image_url", ImageURL: imageURL{URL: imageURLPrefix}})
	}
	return parts
}

// segmentedBody is a request body that refers to its images. Encoding them with json.Marshal
// would hold two more copies of each in memory.
type segmentedBody []string

// insertImages puts each image after its URL's prefix. Base64 needs no escaping in JSON,
// and the separator cannot occur inside a JSON string, where its quotes would be escaped.
func insertImages(encodedRequest string, images []string) segmentedBody {
	segments := strings.SplitAfter(encodedRequest, `{"url":"`+imageURLPrefix)
	body := segmentedBody{segments[0]}
	for index, image := range images {
		body = append(body, image, segments[index+1])
	}
	return body
}

func (b segmentedBody) newReader() io.ReadCloser {
	var readers []io.Reader
	for _, segment := range b {
		readers = append(readers, strings.NewReader(segment))
	}
	return io.NopCloser(io.MultiReader(readers...))
}

func (b segmentedBody) countBytes() int64 {
	var byteCount int64
	for _, segment := range b {
		byteCount += int64(len(segment))
	}
	return byteCount
}
