// Command coacheval measures the model at LLM_BASE_URL on the production prompts: its moves and notes
// on the coach cases, and its output check on the labelled texts. It exits with status 1 when a
// target is missed. Run it before changing the model or a prompt.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"maps"
	"os"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"dateward/server/dev/fakemodel"
	"dateward/server/internal/config"
	"dateward/server/internal/llm"
)

type options struct {
	concurrency int
	isCasesOnly bool
}

type evaluation struct {
	options

	model  *llm.Client
	output io.Writer
}

func main() {
	var flags options
	flag.IntVar(&flags.concurrency, "concurrency", 4, "number of concurrent model calls")
	flag.BoolVar(&flags.isCasesOnly, "cases-only", false, "skip the labelled texts, which take most of the calls")
	flag.Parse()
	if err := run(context.Background(), env.ToMap(os.Environ()), flags, os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, "coacheval:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, environment map[string]string, flags options, output io.Writer) error {
	if environment["LLM_BASE_URL"] == "" {
		fake := fakemodel.Start()
		defer fake.Close()
		maps.Copy(environment, fake.Environment())
		defer fmt.Fprintln(output, "\nThis is the fake model. Set LLM_BASE_URL and LLM_MODEL to measure a real one.")
	}
	cfg, err := config.LoadLLM(environment)
	if err != nil {
		return err
	}
	if flags.concurrency < 1 || flags.concurrency > cfg.MaxConcurrentCalls {
		return errors.New("-concurrency must be from 1 to LLM_MAX_CONCURRENT_CALLS")
	}
	return evaluation{options: flags, model: llm.NewClient(cfg), output: output}.measureModel(ctx)
}

func (e evaluation) measureModel(ctx context.Context) error {
	caseResults, err := e.runCases(ctx)
	if err != nil {
		return err
	}
	printCaseResults(e.output, caseResults)
	metrics := scoreCases(caseResults)
	if !e.isCasesOnly {
		verdicts, err := e.runChecks(ctx)
		if err != nil {
			return err
		}
		printWrongVerdicts(e.output, verdicts)
		metrics = append(metrics, scoreVerdicts(verdicts)...)
	}
	printLatency(e.output, caseResults)
	return reportMetrics(e.output, metrics)
}

// mapConcurrently returns convert's result for each item, in order.
func mapConcurrently[Item, Result any](concurrency int, items []Item, convert func(Item) Result) []Result {
	results := make([]Result, len(items))
	var workers errgroup.Group
	workers.SetLimit(concurrency)
	for index, item := range items {
		workers.Go(func() error {
			results[index] = convert(item)
			return nil
		})
	}
	_ = workers.Wait() // No worker returns an error.
	return results
}
