package fakemodel

import (
	"context"

	"dateward/server/internal/llm"
)

// Stub is an llm.Completer for unit tests. It records each prompt and returns Output.
type Stub struct {
	Output  string
	Prompts []llm.Prompt
}

// Complete implements llm.Completer.
func (s *Stub) Complete(_ context.Context, prompt llm.Prompt) (string, error) {
	s.Prompts = append(s.Prompts, prompt)
	return s.Output, nil
}
