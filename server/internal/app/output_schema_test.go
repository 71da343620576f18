package app_test

import (
	"encoding/json"
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/api"
	"dateward/server/internal/coach"
	"dateward/server/internal/guard"
	"dateward/server/internal/llm"
	"dateward/server/internal/profile"
)

var outputSchemas = []llm.OutputSchema{coach.Schema, profile.Schema, guard.Schema}

type schemaNode struct {
	Type       any
	Enum       []string
	Required   []string
	Properties map[string]schemaNode
	Items      *schemaNode
}

func parseSchema(t *testing.T, schema llm.OutputSchema) schemaNode {
	t.Helper()
	var root schemaNode
	require.NoError(t, json.Unmarshal(schema.Definition, &root))
	return root
}

// listNodes returns n and its descendants.
func (n schemaNode) listNodes() []schemaNode {
	nodes := []schemaNode{n}
	for _, property := range n.Properties {
		nodes = append(nodes, property.listNodes()...)
	}
	if n.Items != nil {
		nodes = append(nodes, n.Items.listNodes()...)
	}
	return nodes
}

func TestOutputSchemasRequireEveryProperty(t *testing.T) {
	for _, schema := range outputSchemas {
		for _, node := range parseSchema(t, schema).listNodes() {
			assert.ElementsMatch(t, slices.Collect(maps.Keys(node.Properties)), node.Required, schema.Name)
		}
	}
}

func TestOutputSchemasHaveNoTypeArray(t *testing.T) {
	for _, schema := range outputSchemas {
		for _, node := range parseSchema(t, schema).listNodes() {
			assert.IsNotType(t, []any{}, node.Type, schema.Name)
		}
	}
}

func TestInstructionsNameEveryFieldAndEnumValueOfTheirSchema(t *testing.T) {
	server, model := startServerWithStub(t, nil)
	for path, body := range validAIBodies {
		server.postAsPro(t, path, body)
	}
	instructionsBySchema := map[string]string{}
	for _, call := range model.listCalls() {
		instructionsBySchema[call.SchemaName] = call.Instructions
	}

	for _, schema := range outputSchemas {
		for _, node := range parseSchema(t, schema).listNodes() {
			for _, name := range slices.Concat(node.Required, node.Enum) {
				assert.Contains(t, instructionsBySchema[schema.Name], `"`+name+`"`)
			}
		}
	}
}

func TestCoachSchemaHasTheMoveTypesOfTheAPI(t *testing.T) {
	moveTypes := parseSchema(t, coach.Schema).Properties["moveType"].Enum

	assert.ElementsMatch(t, api.Spec.Components.Schemas["MoveType"].Value.Enum, moveTypes)
}

func TestReviewSchemaHasTheFieldsOfTheAPI(t *testing.T) {
	review := parseSchema(t, profile.Schema)

	assert.Equal(t, api.Spec.Components.Schemas["ProfileResponse"].Value.Required, review.Required)
	assert.Equal(t, api.Spec.Components.Schemas["ProfileFix"].Value.Required, review.Properties["fixes"].Items.Required)
}
