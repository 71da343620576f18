// Package fakemodel is a chat completions endpoint with canned answers.
// The server reaches it over HTTP, through the same client as a real model.
package fakemodel

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"sync"
	"time"
)

// Mode is how the fake responds.
type Mode string

// The fake's modes.
const (
	ModeAnswer Mode = "answer" // A canned answer at once.
	ModeDelay  Mode = "delay"  // A canned answer after Behavior.Delay.
	ModeFail   Mode = "fail"   // Status 500.
	ModeScript Mode = "script" // A coach answer that holds a message to send.
)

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
	var body struct {
		Messages []struct {
			Content any `json:"content"`
		} `json:"messages"`
	}
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil || len(body.Messages) == 0 {
		http.Error(writer, "the body must be a chat completion request", http.StatusBadRequest)
		return
	}
	if behavior.Mode == ModeFail {
		http.Error(writer, "the fake model is in fail mode", http.StatusInternalServerError)
		return
	}
	if behavior.Mode == ModeDelay {
		select {
		case <-time.After(behavior.Delay):
		case <-request.Context().Done():
			return
		}
	}

	instructions, _ := body.Messages[0].Content.(string)
	answer, err := chooseAnswer(instructions, behavior.Mode)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	writeCompletion(writer, answer)
}

// ReplyWithContent returns a handler that sends a successful chat completion whose message is content.
func ReplyWithContent(content string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { writeCompletion(writer, content) }
}

func writeCompletion(writer http.ResponseWriter, content string) {
	writer.Header().Set("Content-Type", "application/json")
	// A write fails only when the client has disconnected.
	_ = json.NewEncoder(writer).Encode(map[string]any{
		"object": "chat.completion",
		"choices": []map[string]any{{
			"index":         0,
			"finish_reason": "stop",
			"message":       map[string]any{"role": "assistant", "content": content, "refusal": nil},
		}},
	})
}
