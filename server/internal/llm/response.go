package llm

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"strings"
)

const (
	// The longest valid output fits, with all of its text in \u escapes.
	maxOutputBytes = 32 << 10

	// Gemini appends a detail to this value of finish_reason.
	contentFilterPrefix = "content_filter"

	reasoningStartTag = "<think>"
	reasoningEndTag   = "</think>"
)

var errDeclined = errors.New("the provider declined the content")

type chatResponse struct {
	providerError // Some providers put an error's fields at the top level.

	Error   *providerError `json:"error"`
	Choices []choice       `json:"choices"`
}

type choice struct {
	Error        *providerError `json:"error"`
	FinishReason string         `json:"finish_reason"`
	Message      struct {
		Content MessageText `json:"content"`
		Refusal string      `json:"refusal"`
	} `json:"message"`
}

// providerError omits the error's message, which can quote the prompt.
type providerError struct {
	Type  any `json:"type"`
	Code  any `json:"code"`
	Param any `json:"param"`
}

// MessageText is the text of a message's content, which is a string or an array of parts.
type MessageText string

// UnmarshalJSON implements json.Unmarshaler. It skips the parts that are not text, such as reasoning.
func (t *MessageText) UnmarshalJSON(data []byte) error {
	if data[0] != '[' {
		return json.Unmarshal(data, (*string)(t))
	}
	var parts []struct{ Type, Text string }
	if err := json.Unmarshal(data, &parts); err != nil {
		return err
	}
	for _, part := range parts {
		if part.Type == "text" {
			*t += MessageText(part.Text)
		}
	}
	return nil
}

// parseResponse also returns the output of a choice that failed. Status 200 can report a failure.
func parseResponse(status int, body []byte) (string, error) {
	var response chatResponse
	if err := json.Unmarshal(body, &response); err != nil {
		return "", fmt.Errorf("%w: status %d, and the body is not a chat completion of at most %d bytes",
			errUnavailable, status, maxResponseBytes)
	}
	if status != http.StatusOK || response.Error != nil {
		return "", cmp.Or(response.Error, &response.providerError).toError(status)
	}
	if len(response.Choices) == 0 {
		return "", errors.New("choices is empty")
	}
	first := response.Choices[0]
	output := extractJSONObject(stripReasoning(string(first.Message.Content)))
	return output, validateChoice(first, output)
}

func validateChoice(received choice, output string) error {
	switch {
	case received.Message.Refusal != "", strings.HasPrefix(received.FinishReason, contentFilterPrefix):
		return errDeclined
	case received.Error != nil:
		return received.Error.toError(http.StatusOK)
	case received.FinishReason == "error":
		return fmt.Errorf("%w: finish_reason is error", errUnavailable)
	case received.FinishReason != "stop":
		return fmt.Errorf("finish_reason is %s", formatIdentifier(received.FinishReason))
	case output == "":
		return errors.New("the output is empty")
	case len(output) > maxOutputBytes:
		return fmt.Errorf("the output is longer than %d bytes", maxOutputBytes)
	default:
		return nil
	}
}

func (e providerError) toError(status int) error {
	if e.Code == contentFilterPrefix {
		return errDeclined
	}
	return fmt.Errorf("%w: status %d, type %s, code %s, param %s",
		errUnavailable, status, formatIdentifier(e.Type), formatIdentifier(e.Code), formatIdentifier(e.Param))
}

var identifierPattern = regexp.MustCompile(`^[\w.\[\]-]{1,64}$`)

// formatIdentifier returns "-" for a value that is absent or is free text, which could quote the prompt.
func formatIdentifier(value any) string {
	return cmp.Or(identifierPattern.FindString(fmt.Sprint(value)), "-")
}

// stripReasoning does not require the start tag, which some chat templates put in the prompt.
func stripReasoning(content string) string {
	if index := strings.LastIndex(content, reasoningEndTag); index >= 0 {
		content = content[index+len(reasoningEndTag):]
	}
	output, _, _ := strings.Cut(content, reasoningStartTag)
	return strings.TrimSpace(output)
}

// extractJSONObject removes a code fence or other text around the object.
func extractJSONObject(output string) string {
	start, end := strings.Index(output, "{"), strings.LastIndex(output, "}")
	if start < 0 || end < start {
		return output
	}
	return output[start : end+1]
}
