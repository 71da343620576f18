// Package llm calls an OpenAI-compatible chat completions endpoint.
// Its errors never hold the prompt or the model's output, so they are safe to log.
package llm

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/url"
	"time"

	"golang.org/x/sync/semaphore"

	"dateward/server/internal/config"
)

const (
	maxResponseBytes      = 1 << 20
	idleConnectionTimeout = 90 * time.Second

	// All calls share one HTTP/2 connection. Without a ping, a dead one stays in the pool.
	idleTimeBeforePing = 10 * time.Second
	pingTimeout        = 5 * time.Second
)

// The errors of a model call.
var (
	ErrBusy    = errors.New("too many model calls are running")
	ErrTimeout = errors.New("the model calls exceeded their timeout")
	ErrFailed  = errors.New("the model call failed or its output is invalid")

	errUnavailable = errors.New("the provider gave no completion")
)

// IsOutage reports whether err arose without a completion. A request's text can provoke
// the other errors, and the provider bills them.
func IsOutage(err error) bool {
	return errors.Is(err, ErrBusy) || errors.Is(err, ErrTimeout) || errors.Is(err, errUnavailable)
}

// Client calls one endpoint, through a Session for each API request.
type Client struct {
	cfg            config.LLM
	httpClient     *http.Client
	activeSessions *semaphore.Weighted
}

// NewClient returns a Client for the endpoint in cfg.
func NewClient(cfg config.LLM) *Client {
	return &Client{
		cfg:            cfg,
		activeSessions: semaphore.NewWeighted(int64(cfg.MaxConcurrentCalls)),
		httpClient: &http.Client{
			Transport: newTransport(cfg.MaxConcurrentCalls),
			// A redirect would send the user's text to a host that the operator did not configure.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
}

func newTransport(maxIdleConnections int) *http.Transport {
	return &http.Transport{
		Proxy:               http.ProxyFromEnvironment,
		MaxIdleConnsPerHost: maxIdleConnections,
		IdleConnTimeout:     idleConnectionTimeout,
		HTTP2:               &http.HTTP2Config{SendPingTimeout: idleTimeBeforePing, PingTimeout: pingTimeout},
	}
}

func (c *Client) requestCompletion(ctx context.Context, prompt Prompt) (string, error) {
	request, err := c.buildRequest(ctx, prompt)
	if err != nil {
		return "", err
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return "", fmt.Errorf("%w: %w", errUnavailable, redactTransportError(err))
	}
	defer response.Body.Close()

	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return "", fmt.Errorf("%w: %w", errUnavailable, redactTransportError(err))
	}
	return parseResponse(response.StatusCode, body)
}

func (c *Client) buildRequest(ctx context.Context, prompt Prompt) (*http.Request, error) {
	endpoint, err := url.JoinPath(c.cfg.BaseURL, "chat/completions")
	if err != nil {
		return nil, err
	}
	body, err := encodeRequest(c.cfg, prompt)
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, body.newReader())
	if err != nil {
		return nil, err
	}
	request.ContentLength = body.countBytes()
	// net/http needs GetBody to resend a request that a closing connection did not accept.
	request.GetBody = func() (io.ReadCloser, error) { return body.newReader(), nil }
	request.Header.Set("Content-Type", "application/json")
	if c.cfg.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+c.cfg.APIKey)
	}
	return request, nil
}

// redactTransportError keeps only socket and certificate errors. The protocol errors
// of net/http quote the bytes received.
func redactTransportError(err error) error {
	if socketError, ok := errors.AsType[*net.OpError](err); ok {
		return socketError
	}
	if certificateError, ok := errors.AsType[*tls.CertificateVerificationError](err); ok {
		return certificateError
	}
	return errors.New("the HTTP response is incomplete or malformed")
}
