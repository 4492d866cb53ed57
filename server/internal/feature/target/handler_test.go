package target_test

import (
	"testing"

	"github.com/google/uuid"

	"capnora.app/server/internal/servertest"
)

func TestPutTargetSet_RefusesACycleThatEndsBeforeItStarts(t *testing.T) {
	fields := servertest.Object{"standard": "aba", "minimums": []any{}, "cycleStartsOn": "2027-01-01", "cycleEndsOn": "2026-12-31"}

	servertest.Start(t).CreateUser().PutRecord("/target-sets", uuid.New(), fields).AssertFieldError("cycleEndsOn")
}
