// Package entitlement verifies the token that proves a Pro subscription.
package entitlement

import (
	"crypto/ed25519"
	"errors"

	"github.com/golang-jwt/jwt/v5"

	"dateward/server/internal/config"
)

// Audience is the aud claim of a token for this API.
const Audience = "dateward-api"

// The reasons that a token is rejected.
var (
	ErrInvalidToken = errors.New("the bearer token is missing, expired or invalid")
	ErrNotPro       = errors.New("the token's isPro claim is not true")
)

// Claims is the payload of an entitlement token.
type Claims struct {
	jwt.RegisteredClaims

	IsPro bool `json:"isPro"`
}

// Verifier checks tokens against one issuer's public key.
type Verifier struct {
	publicKey ed25519.PublicKey
	parser    *jwt.Parser
}

// NewVerifier returns a Verifier for the issuer in cfg.
func NewVerifier(cfg config.Entitlement) *Verifier {
	return &Verifier{
		publicKey: cfg.PublicKey,
		parser: jwt.NewParser(
			jwt.WithValidMethods([]string{jwt.SigningMethodEdDSA.Alg()}),
			jwt.WithIssuer(cfg.Issuer),
			jwt.WithAudience(Audience),
			jwt.WithExpirationRequired(),
		),
	}
}

// VerifyPro returns the subject of a valid Pro token, or ErrInvalidToken or ErrNotPro.
func (v *Verifier) VerifyPro(token string) (string, error) {
	var claims Claims
	_, err := v.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) {
		return v.publicKey, nil
	})
	// The parser's error is not wrapped, because it can quote the token's header.
	if err != nil || claims.Subject == "" {
		return "", ErrInvalidToken
	}
	if !claims.IsPro {
		return "", ErrNotPro
	}
	return claims.Subject, nil
}
