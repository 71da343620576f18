package app_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dateward/server/api"
	"dateward/server/dev/fakemodel"
	"dateward/server/dev/sample"
	"dateward/server/dev/testdatabase"
)

// buildFailedReplies returns each way that a model fails, with text wherever a provider can put text.
func buildFailedReplies(text string) map[string]http.HandlerFunc {
	errorBody := fmt.Sprintf(`{"error": {"message": %q}}`, text)
	replyWithChoice := func(finishReason, field string) http.HandlerFunc {
		choice := fmt.Sprintf(`{"finish_reason": %q, "message": {%q: %q}}`, finishReason, field, text)
		return replyWithBody(http.StatusOK, `{"choices": [`+choice+`]}`)
	}
	return map[string]http.HandlerFunc{
		"status 429":     replyWithBody(http.StatusTooManyRequests, errorBody),
		"status 500":     replyWithBody(http.StatusInternalServerError, errorBody),
		"not JSON":       replyWithBody(http.StatusOK, text),
		"no choices":     replyWithBody(http.StatusOK, `{"choices": []}`),
		"empty content":  fakemodel.ReplyWithContent(" \n"),
		"only reasoning": fakemodel.ReplyWithContent("<think>" + text),
		"cut off":        replyWithChoice("length", "content"),
		"filtered":       replyWithChoice("content_filter", "content"),
		"refusal":        replyWithChoice("stop", "refusal"),
	}
}

func buildReviewJSON(photoScores string) string {
	return `{"bioScore": 50, "photoScores": ` + photoScores + `, "fixes": [], "suggestedBio": "Nurse."}`
}

func TestFailedModelReplyGets502(t *testing.T) {
	db := testdatabase.Create(t)
	for name, reply := range buildFailedReplies(buildReviewJSON("[60, 70]")) {
		t.Run(name, func(t *testing.T) {
			server := startServerOn(t, db, environment{"LLM_BASE_URL": startStubModel(t, reply)})

			for path, body := range validAIBodies {
				assertErrorCode(t, server.postAsPro(t, path, body), http.StatusBadGateway, api.ErrorCodeModelFailed)
			}
		})
	}
}

func TestInvalidReviewGets502(t *testing.T) {
	for name, photoScores := range map[string]string{"a score of 140": "[60, 140]", "too few scores": "[60]"} {
		t.Run(name, func(t *testing.T) {
			modelURL := startStubModel(t, fakemodel.ReplyWithContent(buildReviewJSON(photoScores)))
			server := startServer(t, environment{"LLM_BASE_URL": modelURL})

			received := server.postAsPro(t, profilePath, sample.BuildProfileRequest(2))

			assertErrorCode(t, received, http.StatusBadGateway, api.ErrorCodeModelFailed)
		})
	}
}

func TestReviewInFencedJSONIsRead(t *testing.T) {
	modelURL := startStubModel(t, fakemodel.ReplyWithContent("```json\n"+buildReviewJSON("[60, 70]")+"\n```"))
	server := startServer(t, environment{"LLM_BASE_URL": modelURL})

	received := server.postAsPro(t, profilePath, sample.BuildProfileRequest(2))

	assert.Equal(t, []int{60, 70}, decodeBody[api.ProfileResponse](t, received, http.StatusOK).PhotoScores)
}

func TestSlowModelGets504(t *testing.T) {
	server := startServer(t, environment{"LLM_TIMEOUT": "50ms"})
	server.fake.SetBehavior(fakemodel.Behavior{Mode: fakemodel.ModeDelay, Delay: time.Hour})

	for path, body := range validAIBodies {
		assertErrorCode(t, server.postAsPro(t, path, body), http.StatusGatewayTimeout, api.ErrorCodeModelTimeout)
	}
}

func TestModelCallPastTheConcurrencyLimitGets503(t *testing.T) {
	model := startBlockedModel(t)
	server := startServer(t, environment{"LLM_BASE_URL": model.url, "LLM_MAX_CONCURRENT_CALLS": "1"})
	server.postInBackground(t, coachPath, sample.BuildCoachRequest())
	<-model.callStarted

	for path, body := range validAIBodies {
		assertErrorCode(t, server.postAsPro(t, path, body), http.StatusServiceUnavailable, api.ErrorCodeModelBusy)
	}
}
