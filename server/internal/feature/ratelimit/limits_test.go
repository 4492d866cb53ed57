package ratelimit

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/api"
	"capnora.app/server/internal/platform/config"
)

func TestLimits_NameEveryUploadAndOnlyOperationsOfTheContract(t *testing.T) {
	var operationIDs, uploadIDs []string
	for _, pathItem := range lo.Must(api.LoadContract()).Paths.Map() {
		for _, operation := range pathItem.Operations() {
			operationIDs = append(operationIDs, operation.OperationID)
			if body := operation.RequestBody; body != nil && body.Value.Content["multipart/form-data"] != nil {
				uploadIDs = append(uploadIDs, operation.OperationID)
			}
		}
	}

	limitedIDs := lo.FlatMap(listLimits(config.RateLimits{}), func(limit limit, _ int) []string { return limit.operationIDs })

	assert.Subset(t, operationIDs, limitedIDs)
	assert.Subset(t, limitedIDs, uploadIDs)
}
