package app_test

import (
	"encoding/hex"
	"fmt"
	"log"
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/api"
	"dateward/server/dev/fakemodel"
	"dateward/server/dev/sample"
	"dateward/server/dev/testdatabase"
	"dateward/server/internal/coach"
	"dateward/server/internal/guard"
)

const (
	marker        = "zqxmarkerzqx"
	clientAddress = "192.0.2.77"
)

var markedPhoto = sample.BuildPhoto(31, 17, 0)

// sendMarkedRequests sends valid and invalid requests to every route, with the marker in each
// field that a client controls. It returns the bodies of the error responses.
func sendMarkedRequests(t *testing.T, server *testServer) string {
	t.Helper()
	coachRequest := sample.BuildCoachRequest()
	coachRequest.Conversation, coachRequest.Question = marker, marker
	invalidEnumRequest, overlongRequest := coachRequest, coachRequest
	invalidEnumRequest.FunnelSummary.LeakStage = new(api.RatedStage(marker))
	overlongRequest.Question = strings.Repeat(marker, 500)
	bodies := []any{
		coachRequest, invalidEnumRequest, overlongRequest,
		api.ProfileRequest{Bio: marker, Photos: []string{markedPhoto}},
		api.ProfileRequest{Bio: marker, Photos: []string{marker}},
		sample.BuildBenchmarkUpload(),
		api.BenchmarkUpload{InstallID: marker, WeekKey: marker, StageCounts: make([]int, 6)},
		map[string]string{marker: marker},
		marker,
	}
	token := server.signToken(t, marker, true)
	headerSets := []headers{
		{"Authorization": "Bearer " + token},
		{"Authorization": "Bearer " + token, "Content-Encoding": marker},
		{"Authorization": "Bearer " + server.signToken(t, marker, false)},
		{"Authorization": "Bearer " + marker},
	}

	var errorBodies strings.Builder
	for _, headerSet := range headerSets {
		maps.Copy(headerSet, headers{"User-Agent": marker, "X-Real-IP": clientAddress})
		for _, path := range []string{coachPath, profilePath, benchmarksPath, healthPath, "/" + marker} {
			for _, body := range bodies {
				received := server.sendRequest(t, http.MethodPost, path+"?"+marker, body, headerSet)
				if received.status >= http.StatusBadRequest {
					errorBodies.Write(received.body)
				}
			}
		}
	}
	return errorBodies.String()
}

func dumpAllTables(t *testing.T, server *testServer) string {
	t.Helper()
	const listTablesSQL = "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'"
	var rows []string
	for _, table := range testdatabase.QueryStrings(t, server.db, listTablesSQL) {
		rows = append(rows, testdatabase.DumpRows(t, server.db, table)...)
	}
	return strings.Join(rows, "\n")
}

func assertNoMarkedContent(t *testing.T, outputs ...string) {
	t.Helper()
	const jwtPrefix = "eyJ"
	for _, output := range outputs {
		require.NotEmpty(t, output)
		assert.NotContains(t, output, marker)
		assert.NotContains(t, output, hex.EncodeToString([]byte(marker)), "a bytea column holds the marker")
		assert.NotContains(t, output, markedPhoto[:16])
		assert.NotContains(t, output, jwtPrefix)
		assert.NotContains(t, output, clientAddress)
	}
}

// buildMarkedReplies returns valid, invalid and failed replies that hold the marker.
func buildMarkedReplies() map[string]http.HandlerFunc {
	const reviewFormat = `{"bioScore": %d, "photoScores": [50], "suggestedBio": %[2]q,
		"fixes": [{"text": "You are handsome, %[2]s.", "photoIndex": 0}]}`
	replies := buildFailedReplies(marker)
	replies["an answer"] = fakemodel.ReplyWithJSON(coach.Output{MoveType: api.MoveTypeWait, Move: marker})
	replies["a safety answer"] = fakemodel.ReplyWithJSON(coach.Output{MoveType: api.MoveTypeStop, Move: marker})
	replies["an unknown move"] = fakemodel.ReplyWithJSON(coach.Output{MoveType: marker, Move: marker})
	replies["a review"] = fakemodel.ReplyWithContent(fmt.Sprintf(reviewFormat, 50, marker))
	replies["a score of 140"] = fakemodel.ReplyWithContent(fmt.Sprintf(reviewFormat, 140, marker))
	replies["an unknown field"] = fakemodel.ReplyWithContent(`{"` + marker + `": 1}`)
	replies["no violation"] = replyWithViolations()
	replies["a violation"] = replyWithViolations(guard.Violation{Type: guard.Appearance})
	replies["an unknown violation"] = replyWithViolations(guard.Violation{Type: marker})
	return replies
}

func TestNoContentIsKeptWhateverTheClientSends(t *testing.T) {
	server := startServer(t, environment{"TRUSTED_PROXIES": "127.0.0.0/8"})

	errorBodies := sendMarkedRequests(t, server)

	assertNoMarkedContent(t, errorBodies, server.readLog(t), dumpAllTables(t, server))
}

func TestNoContentIsKeptWhateverTheModelReplies(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	var errorBodies strings.Builder
	sendAIRequests := func(mainReply, checkReply http.HandlerFunc) {
		model.setMainReply(mainReply)
		model.setCheckReply(checkReply)
		bodies := map[string]any{coachPath: sample.BuildCoachRequest(), profilePath: sample.BuildProfileRequest(1)}
		for path, body := range bodies {
			if received := server.postAsPro(t, path, body); received.status != http.StatusOK {
				errorBodies.Write(received.body)
			}
		}
	}

	replies := buildMarkedReplies()
	for _, reply := range replies {
		sendAIRequests(reply, replies["no violation"])
		for _, validReply := range []string{"an answer", "a safety answer", "a review"} {
			sendAIRequests(replies[validReply], reply)
		}
	}

	assertNoMarkedContent(t, errorBodies.String(), server.readLog(t), dumpAllTables(t, server))
}

func TestNoContentIsKeptAfterATimeout(t *testing.T) {
	server := startServer(t, environment{"LLM_TIMEOUT": "50ms"})
	server.fake.SetBehavior(fakemodel.Behavior{Mode: fakemodel.ModeDelay, Delay: time.Hour})

	errorBodies := sendMarkedRequests(t, server)

	require.Contains(t, errorBodies, api.ErrorCodeModelTimeout)
	assertNoMarkedContent(t, errorBodies, server.readLog(t), dumpAllTables(t, server))
}

func TestNoContentIsKeptPastARateLimit(t *testing.T) {
	server := startServer(t, environment{"AI_REQUESTS_PER_HOUR": "1", "UPLOADS_PER_MINUTE": "1"})

	errorBodies := sendMarkedRequests(t, server)

	require.Contains(t, errorBodies, api.ErrorCodeRateLimited)
	assertNoMarkedContent(t, errorBodies, server.readLog(t), dumpAllTables(t, server))
}

func TestNoContentIsKeptWhileTheModelIsBusy(t *testing.T) {
	server, _ := startBusyServer(t, "60")

	errorBodies := sendMarkedRequests(t, server)

	require.Contains(t, errorBodies, api.ErrorCodeModelBusy)
	assertNoMarkedContent(t, errorBodies, server.readLog(t), dumpAllTables(t, server))
}

func TestNoContentIsLoggedWhileTheDatabaseIsDown(t *testing.T) {
	server := startServer(t, nil)
	require.NoError(t, server.db.Drop(t.Context()))

	errorBodies := sendMarkedRequests(t, server)

	require.Contains(t, errorBodies, api.ErrorCodeDatabaseUnavailable)
	assertNoMarkedContent(t, errorBodies, server.readLog(t))
}

func TestRequestLogLineHoldsOnlyTheRouteStatusAndDuration(t *testing.T) {
	server := startServer(t, nil)

	server.postAsPro(t, coachPath, sample.BuildCoachRequest())

	assert.Regexp(t, `^\{"time":"[^"]+","level":"INFO","msg":"request",`+
		`"method":"POST","route":"/ai/coach","duration_ms":\d+,"status":200\}\n$`, server.readLog(t))
}

func TestBytesPastTheProvidersContentLengthAreNotLogged(t *testing.T) {
	var defaultLog strings.Builder
	log.SetOutput(&defaultLog)
	server, model := startServerWithStub(t, nil)
	connectionClosed := make(chan struct{})
	model.setMainReply(func(writer http.ResponseWriter, request *http.Request) {
		replyWithRawBytes("HTTP/1.1 200 OK\r\nContent-Length: 2\r\n\r\n{}"+marker)(writer, request)
		close(connectionClosed)
	})

	server.postAsPro(t, coachPath, sample.BuildCoachRequest())
	<-connectionClosed

	assertNoMarkedContent(t, defaultLog.String()+server.readLog(t))
}
