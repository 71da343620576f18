// Package validation decodes JSON against the schemas in openapi.yaml.
package validation

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"reflect"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"

	"dateward/server/api"
)

const (
	rootField = "body"

	// A decoded value takes far more memory than its JSON. The longest valid document
	// is under this limit even when every character of its text is a comma.
	maxValueCount = 20_000
)

// Error names a field and the constraint that it violates. It never holds the field's content,
// so it is safe to send and to log.
type Error struct {
	Field   string
	Problem string
}

func (e *Error) Error() string {
	return e.Field + ": " + e.Problem
}

// Errorf returns an *Error for field.
func Errorf(field, format string, args ...any) error {
	return &Error{Field: field, Problem: fmt.Sprintf(format, args...)}
}

// Document is a generated type that has the name of its schema.
type Document interface {
	api.CoachRequest | api.ProfileRequest | api.ProfileResponse | api.BenchmarkUpload
}

// DecodeJSON checks data against T's schema and decodes it. Invalid data gives an *Error.
func DecodeJSON[T Document](data []byte) (T, error) {
	var document T
	// encoding/json would silently replace invalid bytes with U+FFFD.
	if !utf8.Valid(data) {
		return document, Errorf(rootField, "must be encoded in UTF-8")
	}
	if estimateValueCount(data) > maxValueCount {
		return document, Errorf(rootField, "must have at most %d commas and opening brackets", maxValueCount)
	}
	var untyped any
	if err := json.Unmarshal(data, &untyped); err != nil {
		return document, describeJSONError(err)
	}
	schema := api.Spec.Components.Schemas[reflect.TypeFor[T]().Name()].Value
	if err := schema.VisitJSON(untyped); err != nil {
		return document, describeSchemaError(err)
	}
	if err := json.Unmarshal(data, &document); err != nil {
		return document, describeJSONError(err)
	}
	return document, nil
}

// estimateValueCount returns an upper bound of the nested values in data, without parsing it.
func estimateValueCount(data []byte) int {
	return bytes.Count(data, []byte(",")) + bytes.Count(data, []byte("[")) + bytes.Count(data, []byte("{"))
}

func describeJSONError(err error) error {
	// The schema accepts 3.0 and 3e0 as integers, and encoding/json does not.
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return Errorf(typeError.Field, "must be an integer with no fraction or exponent")
	}
	return Errorf(rootField, "must be one valid JSON document, with no byte order mark")
}

func describeSchemaError(err error) error {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return Errorf(rootField, "does not match its schema")
	}
	field := strings.Join(schemaError.JSONPointer(), ".")
	if field == "" {
		field = rootField
	}
	// A failed allOf holds the specific reason in its origin.
	if origin, ok := errors.AsType[*openapi3.SchemaError](schemaError.Origin); ok {
		schemaError = origin
	}
	// This is the one Reason that quotes the document: it holds the unknown field's name.
	if schemaError.SchemaField == "properties" {
		knownFields := slices.Sorted(maps.Keys(schemaError.Schema.Properties))
		return Errorf(field, "has an unknown field; the fields are %s", strings.Join(knownFields, ", "))
	}
	return &Error{Field: field, Problem: schemaError.Reason}
}
