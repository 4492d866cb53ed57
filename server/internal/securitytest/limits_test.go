package securitytest_test

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/api"
	"capnora.app/server/internal/servertest/apiclient"
	"capnora.app/server/internal/servertest/samplefile"
)

func buildUpload() apiclient.Upload {
	return apiclient.Upload{FileName: "license.pdf", Content: samplefile.BuildPDF("License", 1)}
}

func listUnboundedArrays(schema *openapi3.Schema, path string) (paths []string) {
	if schema.Items != nil {
		paths = listUnboundedArrays(schema.Items.Value, path+"[]")
		if schema.MaxItems == nil {
			paths = append(paths, path)
		}
	}
	for name, property := range schema.Properties {
		paths = append(paths, listUnboundedArrays(property.Value, path+"."+name)...)
	}
	for _, part := range schema.AllOf {
		paths = append(paths, listUnboundedArrays(part.Value, path)...)
	}
	return paths
}

func TestContract_LimitsTheLengthOfEveryListInARequest(t *testing.T) {
	for _, pathItem := range lo.Must(api.LoadContract()).Paths.Map() {
		for _, operation := range pathItem.Operations() {
			if operation.RequestBody == nil {
				continue
			}
			for _, content := range operation.RequestBody.Value.Content {
				assert.Empty(t, listUnboundedArrays(content.Schema.Value, operation.OperationID), "arrays without maxItems")
			}
		}
	}
}
