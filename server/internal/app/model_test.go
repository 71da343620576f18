package app_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/api"
	"dateward/server/dev/fakemodel"
	"dateward/server/dev/sample"
)

var validOutputs = map[string]any{coachPath: buildCoachOutput(), profilePath: buildReviewOutput()}

// buildFailedReplies returns each way that a call fails, with text wherever a provider can put text.
func buildFailedReplies(text string) map[string]http.HandlerFunc {
	errorField := fmt.Sprintf(`"error": {"message": %q, "code": %q}`, text, "invalid: "+text)
	choiceFields := fmt.Sprintf(`"finish_reason": "stop", "message": {"content": %q}`, text)
	return map[string]http.HandlerFunc{
		"status 429":                   replyWithBody(http.StatusTooManyRequests, "{"+errorField+"}"),
		"status 500":                   replyWithBody(http.StatusInternalServerError, "{"+errorField+"}"),
		"error with status 200":        replyWithBody(http.StatusOK, "{"+errorField+`, "choices": [{`+choiceFields+"}]}"),
		"error in the choice":          replyWithBody(http.StatusOK, `{"choices": [{`+errorField+", "+choiceFields+"}]}"),
		"not HTTP":                     replyWithRawBytes(text + "\r\n\r\n"),
		"not a completion":             replyWithBody(http.StatusOK, text),
		"no choices":                   replyWithBody(http.StatusOK, `{"choices": []}`),
		"empty content":                fakemodel.ReplyWithContent(" \n"),
		"only reasoning":               fakemodel.ReplyWithContent("<think>" + text),
		"finish_reason length":         replyWithFinishReason("length", text),
		"finish_reason error":          replyWithFinishReason("error", text),
		"finish_reason unknown":        replyWithFinishReason("stopped at "+text, text),
		"finish_reason empty":          replyWithFinishReason("", text),
		"refusal":                      fakemodel.ReplyWithChoice("stop", map[string]any{"refusal": text}),
		"content_filter":               replyWithFinishReason("content_filter", text),
		"content_filter with a detail": replyWithFinishReason("content_filter: PROHIBITED_CONTENT", text),
		"content_filter as an error": replyWithBody(http.StatusBadRequest,
			fmt.Sprintf(`{"error": {"code": "content_filter", "message": %q}}`, text)),
	}
}

func assertModelFailed(t *testing.T, received response) {
	t.Helper()
	assertErrorCode(t, received, http.StatusBadGateway, api.ErrorCodeModelFailed)
}

func TestEachRequestMakesItsMainCallThenOneCheck(t *testing.T) {
	server, model := startServerWithStub(t, nil)

	for _, path := range []string{coachPath, profilePath} {
		model.setMainOutput(validOutputs[path])
		server.postAsPro(t, path, validAIBodies[path])
	}

	var schemaNames []string
	for _, call := range model.listCalls() {
		schemaNames = append(schemaNames, call.SchemaName)
	}
	assert.Equal(t, []string{"coach_answer", "output_check", "profile_review", "output_check"}, schemaNames)
}

func TestCheckModelDefaultsToTheMainModel(t *testing.T) {
	for checkModel, expectedModel := range map[string]string{"": "large", "small": "small"} {
		server, model := startServerWithStub(t, environment{"LLM_MODEL": "large", "LLM_CHECK_MODEL": checkModel})

		server.askCoach(t, sample.BuildCoachRequest())

		calls := model.listCalls()
		assert.Equal(t, []string{"large", expectedModel}, []string{calls[0].Model, calls[1].Model})
	}
}

func TestFailedMainCallGets502(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	for path, body := range validAIBodies {
		for name, reply := range buildFailedReplies(string(encodeBody(t, validOutputs[path]))) {
			t.Run(path+"/"+name, func(t *testing.T) {
				model.setMainReply(reply)

				assertModelFailed(t, server.postAsPro(t, path, body))
			})
		}
	}
}

func TestFailedCheckGets502(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	replies := buildFailedReplies(`{"violations": []}`)
	replies["prose"] = fakemodel.ReplyWithContent("No violations.")
	replies["no array"] = fakemodel.ReplyWithContent(`{}`)
	replies["null array"] = fakemodel.ReplyWithContent(`{"violations": null}`)
	replies["index out of range"] = fakemodel.ReplyWithContent(`{"violations": [{"index": 9, "type": "script"}]}`)
	replies["unknown type"] = fakemodel.ReplyWithContent(`{"violations": [{"index": 0, "type": "none"}]}`)
	for path, body := range validAIBodies {
		model.setMainOutput(validOutputs[path])
		for name, reply := range replies {
			t.Run(path+"/"+name, func(t *testing.T) {
				model.setCheckReply(reply)

				assertModelFailed(t, server.postAsPro(t, path, body))
			})
		}
	}
}

func TestOverlongOutputGets502(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	for _, repeatCount := range []int{1_001, 64_000, 640_000} {
		nestedList := strings.Repeat("- ", repeatCount)
		answer, review := buildCoachOutput(), buildReviewOutput()
		answer.Explanation, review.Fixes[0].Text = nestedList, nestedList

		for path, output := range map[string]any{coachPath: answer, profilePath: review} {
			for _, reply := range []http.HandlerFunc{fakemodel.ReplyWithJSON(output), fakemodel.ReplyWithContent(nestedList)} {
				model.setMainReply(reply)

				assertModelFailed(t, server.postAsPro(t, path, validAIBodies[path]))
			}
		}
	}
}

func TestOutputIsReadInEachFormThatProvidersSend(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	output := string(encodeBody(t, buildCoachOutput()))
	contents := map[string]any{
		"fenced":                    "```json\n" + output + "\n```",
		"after reasoning":           "<think>Perhaps {wait}.</think>\n\n" + output,
		"after reasoning's end tag": "Perhaps {wait}.</think>" + output,
		"an array with reasoning part": []map[string]any{
			{"type": "thinking", "thinking": []map[string]string{{"type": "text", "text": "Perhaps {wait}."}}},
			{"type": "text", "text": output[:20]},
			{"type": "text", "text": output[20:]},
		},
	}
	for name, content := range contents {
		model.setMainReply(fakemodel.ReplyWithContent(content))

		assert.Equal(t, "Ask her out.\n\nShe is keen.", server.askCoach(t, sample.BuildCoachRequest()).Answer, name)
	}
}

func TestProviderErrorIsLoggedWithItsTypeCodeAndParam(t *testing.T) {
	const fields = `{"type": "invalid_request_error", "code": 1500, "param": "messages[1].content"}`
	for _, body := range []string{`{"error": ` + fields + `}`, fields} {
		server, model := startServerWithStub(t, nil)
		model.setMainReply(replyWithBody(http.StatusBadRequest, body))

		server.postAsPro(t, coachPath, sample.BuildCoachRequest())

		assert.Contains(t, server.readLog(t), "status 400, type invalid_request_error, code 1500, param messages[1].content")
	}
}

func TestSlowMainCallGets504(t *testing.T) {
	server := startServer(t, environment{"LLM_TIMEOUT": "50ms"})
	server.fake.SetBehavior(fakemodel.Behavior{Mode: fakemodel.ModeDelay, Delay: time.Hour})

	for path, body := range validAIBodies {
		assertErrorCode(t, server.postAsPro(t, path, body), http.StatusGatewayTimeout, api.ErrorCodeModelTimeout)
	}
}

func TestSlowCheckGets504(t *testing.T) {
	server, model := startServerWithStub(t, environment{"LLM_TIMEOUT": "500ms"})
	model.setCheckReply(blockUntilCancelled)

	for path, body := range validAIBodies {
		model.setMainOutput(validOutputs[path])

		assertErrorCode(t, server.postAsPro(t, path, body), http.StatusGatewayTimeout, api.ErrorCodeModelTimeout)
	}
}

func TestBothCallsShareOneTimeout(t *testing.T) {
	server := startServer(t, environment{"LLM_TIMEOUT": "300ms"})
	server.fake.SetBehavior(fakemodel.Behavior{Mode: fakemodel.ModeDelay, Delay: 2 * 200 * time.Millisecond})

	received := server.postAsPro(t, coachPath, sample.BuildCoachRequest())

	assertErrorCode(t, received, http.StatusGatewayTimeout, api.ErrorCodeModelTimeout)
}

// startBusyServer returns a server whose one model call is in use until finishRequest is called.
func startBusyServer(t *testing.T, requestsPerHour string) (server *testServer, finishRequest func()) {
	t.Helper()
	server, model := startServerWithStub(t,
		environment{"LLM_MAX_CONCURRENT_CALLS": "1", "AI_REQUESTS_PER_HOUR": requestsPerHour})
	callStarted, release := model.blockMainCall(t, buildCoachOutput())
	status := server.postInBackground(t, coachPath, sample.BuildCoachRequest())
	<-callStarted
	return server, func() {
		release()
		require.Equal(t, http.StatusOK, <-status)
	}
}

func TestModelCallPastTheConcurrencyLimitGets503(t *testing.T) {
	server, finishRequest := startBusyServer(t, "60")
	defer finishRequest()

	for path, body := range validAIBodies {
		assertErrorCode(t, server.postAsPro(t, path, body), http.StatusServiceUnavailable, api.ErrorCodeModelBusy)
	}
}

func TestFailedRequestDoesNotCountTowardTheConcurrencyLimit(t *testing.T) {
	server := startServer(t, environment{"LLM_MAX_CONCURRENT_CALLS": "1"})
	server.fake.SetBehavior(fakemodel.Behavior{Mode: fakemodel.ModeFail})

	for _, path := range []string{coachPath, profilePath, coachPath} {
		assertModelFailed(t, server.postAsPro(t, path, validAIBodies[path]))
	}
}
