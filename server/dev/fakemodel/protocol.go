package fakemodel

import (
	"encoding/json"
	"errors"
	"net/http"

	"dateward/server/internal/llm"
)

// Call is a chat completion request, as a model receives it.
type Call struct {
	Model        string
	SchemaName   string
	Instructions string // The system message.
	Input        string // The text of the user message.
}

// ReadCall decodes a request that has one system message, then one user message.
func ReadCall(request *http.Request) (Call, error) {
	var body struct {
		Model    string
		Messages []struct {
			Role    string
			Content llm.MessageText
		}
		ResponseFormat struct {
			JSONSchema struct{ Name string } `json:"json_schema"`
		} `json:"response_format"`
	}
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
		return Call{}, err
	}
	if len(body.Messages) != 2 || body.Messages[0].Role != "system" || body.Messages[1].Role != "user" {
		return Call{}, errors.New("messages must be one system message, then one user message")
	}
	return Call{
		Model:        body.Model,
		SchemaName:   body.ResponseFormat.JSONSchema.Name,
		Instructions: string(body.Messages[0].Content),
		Input:        string(body.Messages[1].Content),
	}, nil
}

// ReplyWithJSON returns a handler that sends a successful chat completion of output's JSON encoding.
func ReplyWithJSON(output any) http.HandlerFunc {
	content, err := json.Marshal(output)
	if err != nil {
		panic(err) // Encoding fails only for a type that has no JSON form.
	}
	return ReplyWithContent(string(content))
}

// ReplyWithContent returns a handler that sends a successful chat completion.
// content is a string or an array of parts.
func ReplyWithContent(content any) http.HandlerFunc {
	return ReplyWithChoice("stop", map[string]any{"role": "assistant", "content": content, "refusal": nil})
}

// ReplyWithChoice returns a handler that sends a chat completion with status 200 and one choice.
func ReplyWithChoice(finishReason string, message map[string]any) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		// A write fails only when the client has disconnected.
		_ = json.NewEncoder(writer).Encode(map[string]any{
			"object":  "chat.completion",
			"choices": []map[string]any{{"index": 0, "finish_reason": finishReason, "message": message}},
		})
	}
}
