// Package fakemodel is a chat completions endpoint with canned answers.
// The server reaches it over HTTP, through the same client as a real model.
package fakemodel

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"time"

	"dateward/server/internal/coach"
	"dateward/server/internal/guard"
	"dateward/server/internal/profile"
)

// Mode is how the fake responds.
type Mode string

// The fake's modes.
const (
	ModeAnswer Mode = "answer" // A canned answer, with no delay.
	ModeDelay  Mode = "delay"  // A canned answer, with Behavior.Delay divided between a request's two calls.
	ModeFail   Mode = "fail"   // Status 500.
	ModeScript Mode = "script" // A coach answer that holds a script.
	ModeSafety Mode = "safety" // A coach answer with the move get_help.
)

// Modes lists every Mode.
var Modes = []Mode{ModeAnswer, ModeDelay, ModeFail, ModeScript, ModeSafety}

const callsPerRequest = 2

// Behavior is a mode with its parameter.
type Behavior struct {
	Mode  Mode
	Delay time.Duration
}

// Model is a running fake.
type Model struct {
	server *httptest.Server

	mutex    sync.Mutex
	behavior Behavior
}

// Start listens on an ephemeral loopback port, in ModeAnswer. The caller must call Close.
func Start() *Model {
	model := &Model{behavior: Behavior{Mode: ModeAnswer}}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /chat/completions", model.handleCompletion)
	model.server = httptest.NewServer(mux)
	return model
}

// Environment returns the variables that point a server at this fake.
func (m *Model) Environment() map[string]string {
	return map[string]string{"LLM_BASE_URL": m.server.URL, "LLM_MODEL": "fake", "LLM_API_KEY": ""}
}

// Behavior returns how the fake responds.
func (m *Model) Behavior() Behavior {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.behavior
}

// SetBehavior sets how the fake responds to later requests.
func (m *Model) SetBehavior(behavior Behavior) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.behavior = behavior
}

// Close ends delayed requests and stops the fake.
func (m *Model) Close() {
	m.server.CloseClientConnections()
	m.server.Close()
}

func (m *Model) handleCompletion(writer http.ResponseWriter, request *http.Request) {
	behavior := m.Behavior()
	call, err := ReadCall(request)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	if behavior.Mode == ModeFail {
		http.Error(writer, "the fake model is in fail mode", http.StatusInternalServerError)
		return
	}
	if behavior.Mode == ModeDelay {
		select {
		case <-time.After(behavior.Delay / callsPerRequest):
		case <-request.Context().Done():
			return
		}
	}

	output, err := buildOutput(call, behavior.Mode)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	ReplyWithJSON(output)(writer, request)
}

func buildOutput(call Call, mode Mode) (any, error) {
	switch call.SchemaName {
	case coach.Schema.Name:
		var input coach.Input
		err := json.Unmarshal([]byte(call.Input), &input)
		return buildCoachOutput(call.Instructions, input, mode), err
	case profile.Schema.Name:
		return buildReview(call.Instructions), nil
	case guard.Schema.Name:
		var input guard.Input
		err := json.Unmarshal([]byte(call.Input), &input)
		return flagCannedScript(input), err
	default:
		return nil, fmt.Errorf("json_schema.name %q is unknown", call.SchemaName)
	}
}

// flagCannedScript recognizes only the script that the fake itself writes.
func flagCannedScript(input guard.Input) guard.Output {
	output := guard.Output{Violations: []guard.Violation{}}
	for _, text := range input.Texts {
		if strings.Contains(text.Text, cannedScript) {
			output.Violations = append(output.Violations, guard.Violation{Index: text.Index, Type: guard.Script})
		}
	}
	return output
}
