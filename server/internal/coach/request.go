package coach

import (
	"fmt"

	"dateward/server/api"
	"dateward/server/internal/plaintext"
	"dateward/server/internal/validation"
)

// ParseRequest decodes a request body and normalizes its text.
// An invalid body gives a *validation.Error.
func ParseRequest(body []byte) (api.CoachRequest, error) {
	request, err := validation.DecodeJSON[api.CoachRequest](body)
	if err != nil {
		return api.CoachRequest{}, err
	}
	request.Conversation = plaintext.Normalize(request.Conversation)
	if request.Conversation == "" {
		return api.CoachRequest{}, validation.Errorf("conversation", "must not be blank")
	}
	request.Question = plaintext.Normalize(request.Question)
	if request.Question == "" {
		return api.CoachRequest{}, validation.Errorf("question", "must not be blank")
	}
	if err := validateStages(request.FunnelSummary.Stages); err != nil {
		return api.CoachRequest{}, err
	}
	return request, nil
}

// validateStages checks what the schema cannot express. Five stages with no repeat are all five.
func validateStages(stages []api.StageSummary) error {
	isListed := map[api.RatedStage]bool{}
	for index, summary := range stages {
		field := fmt.Sprintf("funnelSummary.stages.%d", index)
		if isListed[summary.Stage] {
			return validation.Errorf(field+".stage", "must not repeat an earlier stage")
		}
		if summary.Observed > summary.Eligible {
			return validation.Errorf(field+".observed", "must be at most eligible")
		}
		isListed[summary.Stage] = true
	}
	return nil
}
