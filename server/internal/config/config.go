// Package config reads the server's settings from environment variables.
// An empty variable counts as unset. An error names the variable and never its value.
package config

import (
	"crypto/ed25519"
	"encoding/json"
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"reflect"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/golang-jwt/jwt/v5"
	"github.com/jackc/pgx/v5"
)

// MaxReviewBodyMiB is the body limit of POST /ai/profile.
const MaxReviewBodyMiB = 9

// Config is every setting of the server.
type Config struct {
	ListenAddress     string `env:"LISTEN_ADDRESS" envDefault:":8080"`
	AIRequestsPerHour int    `env:"AI_REQUESTS_PER_HOUR" envDefault:"60"`
	HTTP              HTTP
	Database          Database
	Entitlement       Entitlement
	LLM               LLM
}

// HTTP sets the limits on requests, and the source of the client address that the upload limit counts by.
type HTTP struct {
	ReviewBufferMiB  int            `env:"REVIEW_BUFFER_MIB" envDefault:"160"`
	UploadsPerMinute int            `env:"UPLOADS_PER_MINUTE" envDefault:"120"`
	TrustedProxies   []netip.Prefix `env:"TRUSTED_PROXIES"`
	ClientIPHeader   string         `env:"CLIENT_IP_HEADER" envDefault:"X-Real-IP"`
}

// Database locates PostgreSQL and bounds the connections and queries.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"10"`
	// One query plus LLM_TIMEOUT must fit in the app's 15 s request timeout.
	QueryTimeout time.Duration `env:"DATABASE_QUERY_TIMEOUT" envDefault:"1.5s"`
}

// Entitlement identifies the issuer of Pro tokens.
type Entitlement struct {
	PublicKey ed25519.PublicKey `env:"ENTITLEMENT_PUBLIC_KEY,notEmpty"`
	Issuer    string            `env:"ENTITLEMENT_ISSUER,notEmpty"`
}

// LLM locates an OpenAI-compatible endpoint and bounds the calls to it.
type LLM struct {
	BaseURL            string        `env:"LLM_BASE_URL,notEmpty"`
	Model              string        `env:"LLM_MODEL,notEmpty"`
	CheckModel         string        `env:"LLM_CHECK_MODEL"` // Empty selects Model.
	APIKey             string        `env:"LLM_API_KEY"`
	RequestOverrides   string        `env:"LLM_REQUEST_OVERRIDES" envDefault:"{}"` // A JSON merge patch (RFC 7396).
	Timeout            time.Duration `env:"LLM_TIMEOUT" envDefault:"13s"`
	MaxConcurrentCalls int           `env:"LLM_MAX_CONCURRENT_CALLS" envDefault:"256"`
}

// Load reads every setting from environment.
func Load(environment map[string]string) (Config, error) {
	cfg, err := parseEnvironment[Config](environment)
	if err != nil {
		return Config{}, err
	}
	return cfg, errors.Join(
		requirePositive("AI_REQUESTS_PER_HOUR", cfg.AIRequestsPerHour),
		cfg.HTTP.validate(),
		cfg.Database.validate(),
		cfg.LLM.validate(),
	)
}

// LoadLLM reads only the model's settings from environment.
func LoadLLM(environment map[string]string) (LLM, error) {
	cfg, err := parseEnvironment[LLM](environment)
	if err != nil {
		return LLM{}, err
	}
	return cfg, cfg.validate()
}

func (cfg HTTP) validate() error {
	if cfg.ReviewBufferMiB < MaxReviewBodyMiB {
		return fmt.Errorf("REVIEW_BUFFER_MIB must be at least %d, the size of the largest review", MaxReviewBodyMiB)
	}
	return requirePositive("UPLOADS_PER_MINUTE", cfg.UploadsPerMinute)
}

func (cfg Database) validate() error {
	if _, err := pgx.ParseConfig(cfg.URL); err != nil {
		return errors.New("DATABASE_URL must have the form postgres://user:password@host:5432/database")
	}
	return errors.Join(
		requirePositive("DATABASE_MAX_CONNECTIONS", cfg.MaxConnections),
		requirePositive("DATABASE_QUERY_TIMEOUT", cfg.QueryTimeout),
	)
}

func (cfg LLM) validate() error {
	baseURL, err := url.Parse(cfg.BaseURL)
	if err != nil || baseURL.Host == "" || (baseURL.Scheme != "http" && baseURL.Scheme != "https") {
		return errors.New("LLM_BASE_URL must be an absolute http or https URL")
	}
	return errors.Join(
		validateRequestOverrides(cfg.RequestOverrides),
		requirePositive("LLM_TIMEOUT", cfg.Timeout),
		requirePositive("LLM_MAX_CONCURRENT_CALLS", cfg.MaxConcurrentCalls),
	)
}

func validateRequestOverrides(overrides string) error {
	var fields map[string]any
	if err := json.Unmarshal([]byte(overrides), &fields); err != nil || fields == nil {
		return errors.New(`LLM_REQUEST_OVERRIDES must be a JSON object such as {"reasoning_effort": "low"}`)
	}
	if _, hasMessages := fields["messages"]; hasMessages {
		return errors.New("LLM_REQUEST_OVERRIDES must not have the key messages")
	}
	return nil
}

func requirePositive[T int | time.Duration](variable string, value T) error {
	if value <= 0 {
		return fmt.Errorf("%s must be greater than 0", variable)
	}
	return nil
}

func parseEnvironment[T any](environment map[string]string) (T, error) {
	cfg, err := env.ParseAsWithOptions[T](env.Options{
		Environment: environment,
		FuncMap:     map[reflect.Type]env.ParserFunc{reflect.TypeFor[ed25519.PublicKey](): parsePublicKey},
	})
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		return cfg, errors.New(parseErrorsByField[parseError.Name])
	}
	return cfg, err
}

// parseErrorsByField covers each field that is not a string. It replaces env.ParseError's
// message, which names the struct field instead of the variable and quotes the value.
var parseErrorsByField = map[string]string{
	"AIRequestsPerHour":  "AI_REQUESTS_PER_HOUR must be an integer",
	"ReviewBufferMiB":    "REVIEW_BUFFER_MIB must be an integer",
	"UploadsPerMinute":   "UPLOADS_PER_MINUTE must be an integer",
	"TrustedProxies":     "TRUSTED_PROXIES must be CIDR ranges separated by commas, with no spaces",
	"MaxConnections":     "DATABASE_MAX_CONNECTIONS must be an integer",
	"QueryTimeout":       "DATABASE_QUERY_TIMEOUT must be a duration such as 1.5s",
	"PublicKey":          "ENTITLEMENT_PUBLIC_KEY must be an Ed25519 public key in PEM",
	"Timeout":            "LLM_TIMEOUT must be a duration such as 13s",
	"MaxConcurrentCalls": "LLM_MAX_CONCURRENT_CALLS must be an integer",
}

func parsePublicKey(pem string) (any, error) {
	return jwt.ParseEdPublicKeyFromPEM([]byte(pem))
}
