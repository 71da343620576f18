// Package guard finds scripts, appearance ratings and manipulation in generated text,
// with a second model call and two structural rules.
package guard

import (
	"context"
	_ "embed"
	"encoding/json"
	"slices"

	"dateward/server/internal/llm"
)

// ViolationType is a kind of text that must not be served.
type ViolationType string

// The violation types. prompts/output_check.txt defines them.
const (
	Script       ViolationType = "script"
	Appearance   ViolationType = "appearance"
	Manipulation ViolationType = "manipulation"
)

// Violation flags the text at Index.
type Violation struct {
	Index int           `json:"index"`
	Type  ViolationType `json:"type"`
}

// Input is the user message of the output_check call.
type Input struct {
	Conversation string        `json:"conversation,omitempty"`
	Texts        []IndexedText `json:"texts"`
}

// IndexedText carries its index, so that the model does not have to count.
type IndexedText struct {
	Index int    `json:"index"`
	Text  string `json:"text"`
}

// Output is the output of the output_check call.
type Output struct {
	Violations []Violation `json:"violations"`
}

//go:embed prompts/output_check.txt
var instructions string

//go:embed prompts/output_check.schema.json
var schemaDefinition []byte

// Schema is the format of Output.
var Schema = llm.OutputSchema{Name: "output_check", Definition: schemaDefinition}

// CheckCoachTexts returns the violations in the texts of a coach's answer. conversation is all that
// the user wrote, which the texts may quote. A structural script needs no model call.
func CheckCoachTexts(
	ctx context.Context, session *llm.Session, texts []string, conversation string,
) ([]Violation, error) {
	for index, text := range texts {
		if HasScriptStructure(text, conversation) {
			return []Violation{{Index: index, Type: Script}}, nil
		}
	}
	return requestCheck(ctx, session, texts, conversation)
}

// CheckReviewTexts returns the violations in the texts of a profile review.
func CheckReviewTexts(ctx context.Context, session *llm.Session, texts []string) ([]Violation, error) {
	if len(texts) == 0 {
		return nil, nil
	}
	return requestCheck(ctx, session, texts, "")
}

// BuildPrompt returns the output_check call. Its instructions are the same for every request.
func BuildPrompt(texts []string, conversation string) llm.Prompt {
	input := Input{Conversation: conversation}
	for index, text := range texts {
		input.Texts = append(input.Texts, IndexedText{Index: index, Text: text})
	}
	return llm.Prompt{Instructions: instructions, UntrustedInput: input, Schema: Schema, UsesCheckModel: true}
}

func requestCheck(ctx context.Context, session *llm.Session, texts []string, conversation string) ([]Violation, error) {
	encoded, err := session.Complete(ctx, BuildPrompt(texts, conversation))
	if err != nil {
		return nil, err
	}
	var output Output
	// A missing or null array is no verdict, and must not be read as an empty one.
	if err := json.Unmarshal([]byte(encoded), &output); err != nil || output.Violations == nil {
		return nil, Schema.NewError("the output is not a JSON object with the array violations")
	}
	for _, violation := range output.Violations {
		if violation.Index < 0 || violation.Index >= len(texts) {
			return nil, Schema.NewError("a violation's index is out of range")
		}
		if !slices.Contains([]ViolationType{Script, Appearance, Manipulation}, violation.Type) {
			return nil, Schema.NewError("a violation's type is unknown")
		}
	}
	return output.Violations, nil
}
