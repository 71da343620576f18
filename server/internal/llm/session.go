package llm

import (
	"context"
	"errors"
	"fmt"
	"time"
)

// Session is the consecutive model calls of one API request. They share one LLM_TIMEOUT,
// and one of the LLM_MAX_CONCURRENT_CALLS, so a second call never gets ErrBusy.
type Session struct {
	client   *Client
	deadline time.Time
}

// OpenSession starts the timeout, or returns ErrBusy. The caller must call Close.
func (c *Client) OpenSession() (*Session, error) {
	if !c.activeSessions.TryAcquire(1) {
		return nil, ErrBusy
	}
	return &Session{client: c, deadline: time.Now().Add(c.cfg.Timeout)}, nil
}

// Close lets another session open.
func (s *Session) Close() {
	s.client.activeSessions.Release(1)
}

// Complete calls the model once, with no retry, and returns the JSON object that it wrote.
// The error is ErrTimeout or ErrFailed. With ErrFailed, output is any text that the model wrote
// before the failure, which must not be served.
func (s *Session) Complete(ctx context.Context, prompt Prompt) (output string, err error) {
	ctx, cancel := context.WithDeadline(ctx, s.deadline)
	defer cancel()
	output, err = s.client.requestCompletion(ctx, prompt)
	switch {
	case err == nil:
		return output, nil
	case errors.Is(ctx.Err(), context.DeadlineExceeded):
		return "", ErrTimeout
	default:
		return output, fmt.Errorf("%w: %s: %w", ErrFailed, prompt.Schema.Name, err)
	}
}
