// Package devtoken signs entitlement tokens for development and tests.
package devtoken

import (
	"crypto/ed25519"
	"crypto/x509"
	"encoding/pem"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"dateward/server/internal/entitlement"
)

const (
	issuerName    = "dateward-dev"
	tokenLifetime = 24 * time.Hour
)

// Issuer signs tokens with a key that exists only in memory.
type Issuer struct {
	privateKey   ed25519.PrivateKey
	publicKeyPEM []byte
}

// NewIssuer generates a signing key.
func NewIssuer() (*Issuer, error) {
	publicKey, privateKey, err := ed25519.GenerateKey(nil)
	if err != nil {
		return nil, err
	}
	publicKeyDER, err := x509.MarshalPKIXPublicKey(publicKey)
	if err != nil {
		return nil, err
	}
	publicKeyPEM := pem.EncodeToMemory(&pem.Block{Type: "PUBLIC KEY", Bytes: publicKeyDER})
	return &Issuer{privateKey: privateKey, publicKeyPEM: publicKeyPEM}, nil
}

// Environment returns the variables that make a server trust this issuer.
func (i *Issuer) Environment() map[string]string {
	return map[string]string{"ENTITLEMENT_PUBLIC_KEY": string(i.publicKeyPEM), "ENTITLEMENT_ISSUER": issuerName}
}

// SignClaims returns a token that holds claims.
func (i *Issuer) SignClaims(claims entitlement.Claims) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodEdDSA, claims).SignedString(i.privateKey)
}

// BuildClaims returns claims that are valid for a day.
func BuildClaims(subject string, isPro bool) entitlement.Claims {
	return entitlement.Claims{
		IsPro: isPro,
		RegisteredClaims: jwt.RegisteredClaims{
			Issuer:    issuerName,
			Audience:  jwt.ClaimStrings{entitlement.Audience},
			Subject:   subject,
			ExpiresAt: jwt.NewNumericDate(time.Now().Add(tokenLifetime)),
		},
	}
}
