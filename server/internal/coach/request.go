package coach

import (
	"cmp"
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
	err = cmp.Or(
		normalizeRequiredText("conversation", &request.Conversation),
		normalizeRequiredText("question", &request.Question),
		normalizeHistory(request.History),
		validateStages(request.FunnelSummary.Stages),
		validateEndReasons(request.FunnelSummary),
	)
	if err != nil {
		return api.CoachRequest{}, err
	}
	return request, nil
}

func normalizeRequiredText(field string, text *string) error {
	*text = plaintext.Normalize(*text)
	if *text == "" {
		return validation.Errorf(field, "must not be blank")
	}
	return nil
}

func normalizeHistory(history []api.HistoryEntry) error {
	for index := range history {
		field := fmt.Sprintf("history.%d", index)
		err := cmp.Or(
			normalizeRequiredText(field+".question", &history[index].Question),
			normalizeRequiredText(field+".answer", &history[index].Answer),
		)
		if err != nil {
			return err
		}
	}
	return nil
}

// validateStages checks what the schema cannot express. The schema requires five items,
// so without a duplicate every stage is present.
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

func validateEndReasons(funnel api.FunnelSummary) error {
	total := 0
	for _, count := range listEndReasonCounts(funnel) {
		total += count
	}
	if leak, hasLeak := findLeak(funnel); hasLeak && total > countLosses(leak) {
		return validation.Errorf("funnelSummary.endReasonCounts", "must sum to at most eligible minus observed of leakStage")
	}
	return nil
}
