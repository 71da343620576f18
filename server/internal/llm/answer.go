package llm

import (
	"encoding/json"
	"errors"
	"strings"
)

const (
	reasoningStartTag = "<think>"
	reasoningEndTag   = "</think>"
)

type chatResponse struct {
	Choices []struct {
		FinishReason string `json:"finish_reason"`
		Message      struct {
			Content string `json:"content"`
			Refusal string `json:"refusal"`
		} `json:"message"`
	} `json:"choices"`
}

// parseAnswer reads a response with status 200, which can still report a failure.
func parseAnswer(body []byte) (string, error) {
	var response chatResponse
	if err := json.Unmarshal(body, &response); err != nil {
		return "", errors.New("the response is not a chat completion")
	}
	if len(response.Choices) == 0 {
		return "", errors.New("choices is empty")
	}
	choice := response.Choices[0]
	answer := stripReasoning(choice.Message.Content)
	switch {
	case choice.Message.Refusal != "":
		return "", errors.New("the message is a refusal")
	case choice.FinishReason == "length", choice.FinishReason == "content_filter":
		return "", errors.New("finish_reason is " + choice.FinishReason)
	case answer == "":
		return "", errors.New("the message has no answer")
	default:
		return answer, nil
	}
}

// stripReasoning does not require the start tag, which some chat templates put in the prompt.
func stripReasoning(content string) string {
	if index := strings.LastIndex(content, reasoningEndTag); index >= 0 {
		content = content[index+len(reasoningEndTag):]
	}
	answer, _, _ := strings.Cut(content, reasoningStartTag)
	return strings.TrimSpace(answer)
}
