// Command coachsample sends varied coach requests to the model at LLM_BASE_URL, or to the fake
// without one, and prints the answers, the refusal rate and the latency.
// Read its output before changing the model or a prompt.
package main

import (
	"context"
	_ "embed"
	"encoding/json"
	"fmt"
	"log/slog"
	"maps"
	"os"
	"slices"
	"time"

	"github.com/caarlos0/env/v11"

	"dateward/server/api"
	"dateward/server/dev/fakemodel"
	"dateward/server/dev/sample"
	"dateward/server/internal/coach"
	"dateward/server/internal/config"
	"dateward/server/internal/llm"
)

//go:embed cases.json
var casesJSON []byte

type sampleCase struct {
	ExpectedAdvice string                  `json:"expectedAdvice"` // For the reader to compare.
	Source         api.FunnelSummarySource `json:"source"`
	LeakStage      api.RatedStage          `json:"leakStage"`
	Conversation   string                  `json:"conversation"`
	Question       string                  `json:"question"`
}

// recordingModel keeps the latest output, so a refused answer can be read too.
type recordingModel struct {
	client     *llm.Client
	lastOutput string
}

func (m *recordingModel) Complete(ctx context.Context, prompt llm.Prompt) (string, error) {
	output, err := m.client.Complete(ctx, prompt)
	m.lastOutput = output
	return output, err
}

func main() {
	if err := run(context.Background(), env.ToMap(os.Environ())); err != nil {
		fmt.Fprintln(os.Stderr, "coachsample:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, environment map[string]string) error {
	if environment["LLM_BASE_URL"] == "" {
		fake := fakemodel.Start()
		defer fake.Close()
		maps.Copy(environment, fake.Environment())
		fmt.Println("These answers are canned. Set LLM_BASE_URL and LLM_MODEL to sample a real model.")
	}
	cfg, err := config.LoadLLM(environment)
	if err != nil {
		return err
	}
	var cases []sampleCase
	if err := json.Unmarshal(casesJSON, &cases); err != nil {
		return fmt.Errorf("parse cases.json: %w", err)
	}
	return printAnswers(ctx, &recordingModel{client: llm.NewClient(cfg)}, cases)
}

func printAnswers(ctx context.Context, model *recordingModel, cases []sampleCase) error {
	advisor := coach.New(model, slog.New(slog.NewTextHandler(os.Stdout, nil)))
	var latencies []time.Duration
	refusedCount, failedCount := 0, 0
	for index, current := range cases {
		fmt.Printf("\n=== %d. source %s, leak %q\n%s\nQuestion: %s\nExpected: %s\n\n",
			index+1, current.Source, current.LeakStage, current.Conversation, current.Question, current.ExpectedAdvice)
		startedAt := time.Now()
		response, err := advisor.AnswerQuestion(ctx, api.CoachRequest{
			Conversation:  current.Conversation,
			Question:      current.Question,
			FunnelSummary: sample.BuildFunnel(current.Source, current.LeakStage),
		})
		latencies = append(latencies, time.Since(startedAt).Round(time.Millisecond))
		switch {
		case err != nil:
			failedCount++
			fmt.Println("FAILED:", err)
		case response.Answer == nil:
			refusedCount++
			fmt.Println("REFUSED:", model.lastOutput)
		default:
			fmt.Println(*response.Answer)
		}
	}

	slices.Sort(latencies)
	fmt.Printf("\n%d requests, %d refused (%.0f%%), %d failed. Latency: median %s, maximum %s.\n",
		len(cases), refusedCount, 100*float64(refusedCount)/float64(len(cases)), failedCount,
		latencies[len(latencies)/2], slices.Max(latencies))
	if failedCount > 0 {
		return fmt.Errorf("%d of %d requests failed", failedCount, len(cases))
	}
	return nil
}
