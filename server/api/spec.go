// Package api holds the OpenAPI contract and the Go types generated from it.
package api

import (
	_ "embed"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var specYAML []byte

// Spec is the parsed openapi.yaml. Callers must not modify it.
var Spec = mustLoadSpec()

func mustLoadSpec() *openapi3.T {
	spec, err := openapi3.NewLoader().LoadFromData(specYAML)
	if err != nil {
		panic(fmt.Errorf("load openapi.yaml: %w", err))
	}
	return spec
}
