package validation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dateward/server/api"
	"dateward/server/internal/validation"
)

func TestDecodeJSONNamesTheCauseWithoutQuotingTheBody(t *testing.T) {
	const (
		malformedMessage    = "body: must be one valid JSON document, with no byte order mark"
		unknownFieldMessage = "body: has an unknown field; the fields are bio, photos"
	)
	tests := []struct{ name, body, expectedMessage string }{
		{"an empty body", "", malformedMessage},
		{"a second document", `{"bio": "", "photos": []} {}`, malformedMessage},
		{"a byte order mark", "\uFEFF" + `{"bio": "", "photos": []}`, malformedMessage},
		{"Latin-1 text", "{\"bio\": \"caf\xe9\", \"photos\": []}", "body: must be encoded in UTF-8"},
		{"an array", `["secret"]`, "body: value must be an object"},
		{"an unknown field", `{"bio": "", "photos": [], "secret": 1}`, unknownFieldMessage},
		{"a field in another case", `{"bio": "", "photos": [], "Bio": "secret"}`, unknownFieldMessage},
		{"a missing field", `{"bio": "secret"}`, `photos: property "photos" is missing`},
		{"a null field", `{"bio": null, "photos": []}`, "bio: Value is not nullable"},
		{"an item of the wrong type", `{"bio": "", "photos": ["", 7]}`, "photos.1: value must be a string"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			_, err := validation.DecodeJSON[api.ProfileRequest]([]byte(test.body))

			assert.EqualError(t, err, test.expectedMessage)
		})
	}
}

func TestDecodeJSONNamesAnIntegerWrittenWithAFraction(t *testing.T) {
	body := `{"installId": "", "weekKey": "", "stageCounts": [6, 5.0, 4, 3, 2, 1]}`

	_, err := validation.DecodeJSON[api.BenchmarkUpload]([]byte(body))

	assert.EqualError(t, err, "stageCounts: must be an integer with no fraction or exponent")
}
