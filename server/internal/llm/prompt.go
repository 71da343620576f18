package llm

import (
	"encoding/json"
	"fmt"
)

// Prompt is the input of one model call.
type Prompt struct {
	// Instructions is the system message. It must hold no text that a user or a model wrote.
	Instructions string
	// UntrustedInput holds the text that a user or a model wrote. The user message is its JSON encoding.
	UntrustedInput any
	// Images are JPEGs in validated base64, sent in order after UntrustedInput.
	Images []string
	// Schema is the format of the output.
	Schema OutputSchema
	// UsesCheckModel selects LLM_CHECK_MODEL instead of LLM_MODEL.
	UsesCheckModel bool
}

// OutputSchema is a named JSON Schema, in the subset that providers accept for structured output:
// every property is required, and a nullable one is an anyOf.
type OutputSchema struct {
	Name       string
	Definition json.RawMessage
}

// NewError returns an ErrFailed for invalid output. problem must not quote the output.
func (s OutputSchema) NewError(problem string) error {
	return fmt.Errorf("%w: %s: %s", ErrFailed, s.Name, problem)
}
