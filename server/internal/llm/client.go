// Package llm calls an OpenAI-compatible chat completions endpoint.
// Its errors never hold the prompt or the response body, so they are safe to log.
package llm

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"golang.org/x/sync/semaphore"

	"dateward/server/internal/config"
)

const (
	maxResponseBytes      = 1 << 20
	idleConnectionTimeout = 90 * time.Second
)

// The ways that a call fails.
var (
	ErrBusy    = errors.New("too many model calls are running")
	ErrTimeout = errors.New("the model did not answer in time")
	ErrFailed  = errors.New("the model failed or its output is unusable")
)

// Completer returns a model's answer to a prompt.
type Completer interface {
	Complete(ctx context.Context, prompt Prompt) (string, error)
}

// Client is a Completer that calls the endpoint once, with no retry.
type Client struct {
	cfg         config.LLM
	httpClient  *http.Client
	activeCalls *semaphore.Weighted
}

// NewClient returns a Client for the endpoint in cfg.
func NewClient(cfg config.LLM) *Client {
	return &Client{
		cfg:         cfg,
		activeCalls: semaphore.NewWeighted(int64(cfg.MaxConcurrentCalls)),
		httpClient: &http.Client{
			Transport: &http.Transport{
				Proxy:               http.ProxyFromEnvironment,
				MaxIdleConnsPerHost: cfg.MaxConcurrentCalls,
				IdleConnTimeout:     idleConnectionTimeout,
			},
			// A redirect would send the user's text to a host that the operator did not choose.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
}

// Complete returns the model's answer without its reasoning, or ErrBusy, ErrTimeout or ErrFailed.
func (c *Client) Complete(ctx context.Context, prompt Prompt) (string, error) {
	if !c.activeCalls.TryAcquire(1) {
		return "", ErrBusy
	}
	defer c.activeCalls.Release(1)

	ctx, cancel := context.WithTimeout(ctx, c.cfg.Timeout)
	defer cancel()
	answer, err := c.requestAnswer(ctx, prompt)
	if errors.Is(err, context.DeadlineExceeded) {
		return "", ErrTimeout
	}
	if err != nil {
		return "", fmt.Errorf("%w: %w", ErrFailed, err)
	}
	return answer, nil
}

func (c *Client) requestAnswer(ctx context.Context, prompt Prompt) (string, error) {
	request, err := c.buildRequest(ctx, prompt)
	if err != nil {
		return "", err
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return "", err
	}
	defer response.Body.Close()

	// A provider's error body can quote the prompt, so only the status is reported.
	if response.StatusCode != http.StatusOK {
		return "", fmt.Errorf("status %d", response.StatusCode)
	}
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return "", fmt.Errorf("read response: %w", err)
	}
	return parseAnswer(body)
}

func (c *Client) buildRequest(ctx context.Context, prompt Prompt) (*http.Request, error) {
	endpoint, err := url.JoinPath(c.cfg.BaseURL, "chat/completions")
	if err != nil {
		return nil, err
	}
	body, err := encodeRequest(c.cfg.Model, prompt)
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.cfg.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+c.cfg.APIKey)
	}
	return request, nil
}
