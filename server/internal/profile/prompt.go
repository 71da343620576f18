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

// reviewSchema is ProfileResponse in the JSON Schema dialect of structured outputs,
// which has no "nullable" and cannot refer to openapi.yaml.
//
//go:embed prompts/review.schema.json
var reviewSchema []byte

var promptTemplate = template.Must(template.New("review").Parse(promptText))

func buildPrompt(request api.ProfileRequest, submitted submission) (llm.Prompt, error) {
	var instructions strings.Builder
	if err := promptTemplate.Execute(&instructions, submitted); err != nil {
		return llm.Prompt{}, fmt.Errorf("render the review prompt: %w", err)
	}
	return llm.Prompt{
		Instructions: instructions.String(),
		Material:     map[string]string{"bio": request.Bio},
		Images:       request.Photos,
		AnswerSchema: reviewSchema,
	}, nil
}
