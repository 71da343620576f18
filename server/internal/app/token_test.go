package app_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/api"
	"dateward/server/dev/devtoken"
	"dateward/server/dev/sample"
	"dateward/server/internal/entitlement"
)

func assertTokenGets401(t *testing.T, server *testServer, token string) {
	t.Helper()
	for path, body := range validAIBodies {
		assertErrorCode(t, server.postWithToken(t, path, body, token), http.StatusUnauthorized, api.ErrorCodeInvalidToken)
	}
}

func TestMissingTokenGets401BeforeTheBodyIsValidated(t *testing.T) {
	server := startServer(t, nil)

	for path := range validAIBodies {
		received := server.sendRequest(t, http.MethodPost, path, "{", nil)

		assertErrorCode(t, received, http.StatusUnauthorized, api.ErrorCodeInvalidToken)
	}
}

func TestTokenWithInvalidClaimsGets401(t *testing.T) {
	server := startServer(t, nil)
	oneMinuteAgo := jwt.NewNumericDate(time.Now().Add(-time.Minute))
	edits := map[string]func(*entitlement.Claims){
		"expired":          func(claims *entitlement.Claims) { claims.ExpiresAt = oneMinuteAgo },
		"without exp":      func(claims *entitlement.Claims) { claims.ExpiresAt = nil },
		"without sub":      func(claims *entitlement.Claims) { claims.Subject = "" },
		"without aud":      func(claims *entitlement.Claims) { claims.Audience = nil },
		"without iss":      func(claims *entitlement.Claims) { claims.Issuer = "" },
		"another audience": func(claims *entitlement.Claims) { claims.Audience = jwt.ClaimStrings{"another-api"} },
		"another issuer":   func(claims *entitlement.Claims) { claims.Issuer = "another-issuer" },
	}
	for name, editClaims := range edits {
		t.Run(name, func(t *testing.T) {
			claims := devtoken.BuildClaims("subscriber", true)
			editClaims(&claims)
			token, err := server.issuer.SignClaims(claims)
			require.NoError(t, err)

			assertTokenGets401(t, server, token)
		})
	}
}

func TestTokenFromAnotherKeyGets401(t *testing.T) {
	otherIssuer, err := devtoken.NewIssuer()
	require.NoError(t, err)
	token, err := otherIssuer.SignClaims(devtoken.BuildClaims("subscriber", true))
	require.NoError(t, err)

	assertTokenGets401(t, startServer(t, nil), token)
}

func TestUnsignedTokenGets401(t *testing.T) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodNone, devtoken.BuildClaims("subscriber", true)).
		SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	assertTokenGets401(t, startServer(t, nil), token)
}

func TestTokenSignedWithThePublicKeyAsHMACSecretGets401(t *testing.T) {
	server := startServer(t, nil)
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, devtoken.BuildClaims("subscriber", true)).
		SignedString([]byte(server.issuer.Environment()["ENTITLEMENT_PUBLIC_KEY"]))
	require.NoError(t, err)

	assertTokenGets401(t, server, token)
}

func TestTokenThatIsNotProGets403(t *testing.T) {
	server := startServer(t, nil)
	token := server.signToken(t, "free-user", false)

	for path, body := range validAIBodies {
		assertErrorCode(t, server.postWithToken(t, path, body, token), http.StatusForbidden, api.ErrorCodeProRequired)
	}
}

func TestBearerSchemeIgnoresCase(t *testing.T) {
	server := startServer(t, nil)

	received := server.sendRequest(t, http.MethodPost, coachPath, sample.BuildCoachRequest(),
		headers{"Authorization": "bearer " + server.proToken})

	assert.Equal(t, http.StatusOK, received.status)
}
