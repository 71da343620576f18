package profile

import (
	_ "embed"
	"fmt"
	"strings"
	"text/template"

	"dateward/server/api"
	"dateward/server/internal/llm"
)

//go:embed prompts/review.txt
var promptText string

//go:embed prompts/profile_review.schema.json
var schemaDefinition []byte

// Schema is the format of the model's output: api.ProfileResponse.
var Schema = llm.OutputSchema{Name: "profile_review", Definition: schemaDefinition}

var promptTemplate = template.Must(template.New("review").Parse(promptText))

func buildPrompt(request api.ProfileRequest, submitted submission) (llm.Prompt, error) {
	var instructions strings.Builder
	if err := promptTemplate.Execute(&instructions, submitted); err != nil {
		return llm.Prompt{}, fmt.Errorf("render the review prompt: %w", err)
	}
	return llm.Prompt{
		Instructions:   instructions.String(),
		UntrustedInput: map[string]string{"bio": request.Bio},
		Images:         request.Photos,
		Schema:         Schema,
	}, nil
}
