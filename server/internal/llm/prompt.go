package llm

import (
	"encoding/json"
	"regexp"
)

// An answer takes a few hundred tokens. A reasoning model spends the rest before it answers.
const maxCompletionTokens = 4096

// Prompt is the input of one model call.
type Prompt struct {
	// Instructions is the system message. It must hold no text that a user wrote.
	Instructions string
	// Material is the text that a user wrote, by field name. It is sent as a JSON object.
	Material map[string]string
	// Images are JPEGs in base64, sent in order after Material.
	Images []string
	// AnswerSchema is the JSON Schema of the answer, or nil for a text answer.
	AnswerSchema json.RawMessage
}

type chatRequest struct {
	Model               string         `json:"model"`
	Messages            []message      `json:"messages"`
	MaxCompletionTokens int            `json:"max_completion_tokens"`
	Store               bool           `json:"store"`
	ResponseFormat      responseFormat `json:"response_format,omitzero"`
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

func encodeRequest(model string, prompt Prompt) ([]byte, error) {
	material, err := encodeMaterial(prompt.Material)
	if err != nil {
		return nil, err
	}
	request := chatRequest{
		Model: model,
		Messages: []message{
			{Role: "system", Content: prompt.Instructions},
			{Role: "user", Content: buildUserContent(material, prompt.Images)},
		},
		MaxCompletionTokens: maxCompletionTokens,
		Store:               false,
	}
	if prompt.AnswerSchema != nil {
		request.ResponseFormat = responseFormat{
			Type:       "json_schema",
			JSONSchema: jsonSchema{Name: "answer", Strict: true, Schema: prompt.AnswerSchema},
		}
	}
	return json.Marshal(request)
}

// bracketTokenPattern matches a control token in the style of [INST] or [/SYSTEM_PROMPT].
var bracketTokenPattern = regexp.MustCompile(`\[(/?\w*[A-Z]{2}\w*\])`)

// encodeMaterial escapes a user's text, so that it can neither end its field nor spell a control
// token of the model's chat template. json.Marshal covers the tokens in angle brackets.
func encodeMaterial(material map[string]string) (string, error) {
	encoded, err := json.Marshal(material)
	if err != nil {
		return "", err
	}
	return bracketTokenPattern.ReplaceAllString(string(encoded), `\u005b$1`), nil
}

// buildUserContent returns a plain string without images, which text-only endpoints also accept.
func buildUserContent(text string, images []string) any {
	if len(images) == 0 {
		return text
	}
	parts := []contentPart{{Type: "text", Text: text}}
	for _, image := range images {
		dataURL := "data:image/jpeg;base64," + image
		parts = append(parts, contentPart{Type: "image_url", ImageURL: imageURL{URL: dataURL}})
	}
	return parts
}
