package record_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/servertest"
)

// sampleFields holds one valid record for each collection that is served by a Resource.
var sampleFields = map[string]servertest.Object{
	"/case-logs":    servertest.BuildCase(servertest.Object{"asaClass": 3.0, "hours": 1.15, "emergency": true, "techniques": []any{"spinal"}}),
	"/resumes":      {"headline": "Cardiac CRNA", "summary": "Ten years.", "phone": "555-0100", "location": "Austin", "skills": "TEE"},
	"/work-history": {"employer": "Lakeside", "title": "CRNA", "start": "2021-08-01", "end": "2023-08-31", "notes": "Call"},
	"/education":    {"institution": "Riverbend", "degree": "DNP", "start": "2018-05-01", "end": "2021-05-14", "notes": "Honors"},
	"/expenses":     {"date": "2026-12-31", "kind": "mileage", "miles": 8.04, "ratePerMileCents": 62.5, "taxCategory": "Car", "destination": "Mercy", "purpose": "Call"},
	"/milestones":   {"title": "Pass the SEE", "dueOn": "2027-03-01", "doneOn": "2027-01-08"},
	"/target-sets":  {"standard": "nbcrna", "minimums": []any{servertest.Object{"key": "classA", "minimum": 70.0}}, "cycleStartsOn": "2025-08-01", "cycleEndsOn": "2029-07-31"},
}

type storedRecord struct {
	server         *servertest.Server
	owner          *servertest.Client
	id             uuid.UUID
	collectionPath string
	path           string
	fields         servertest.Object
}

func runForEachCollection(t *testing.T, test func(t *testing.T, stored storedRecord)) {
	server := servertest.Start(t)
	owner := server.CreateUser()
	for collectionPath, fields := range sampleFields {
		id := uuid.New()
		owner.PutRecord(collectionPath, id, fields).RequireSuccess()
		t.Run(collectionPath, func(t *testing.T) {
			test(t, storedRecord{server, owner, id, collectionPath, collectionPath + "/" + id.String(), fields})
		})
	}
}

func TestResource_ReturnsEveryFieldAsWritten(t *testing.T) {
	runForEachCollection(t, func(t *testing.T, stored storedRecord) {
		assert.Subset(t, servertest.Decode[servertest.Object](stored.owner.Get(stored.path)), stored.fields)
	})
}

func TestResource_HidesARecordFromAnotherUser(t *testing.T) {
	runForEachCollection(t, func(t *testing.T, stored storedRecord) {
		other := stored.server.CreateUser()

		other.Get(stored.path).AssertNotFound()
		other.PutRecord(stored.collectionPath, stored.id, stored.fields).AssertNotFound()
		other.Delete(stored.path).AssertNotFound()
		assert.Empty(t, servertest.DecodeItems[any](other.Get(stored.collectionPath)))
	})
}

func TestResource_RefusesAnOlderWrite(t *testing.T) {
	runForEachCollection(t, func(_ *testing.T, stored storedRecord) {
		olderFields := lo.Assign(stored.fields, servertest.Object{"updatedAt": servertest.StartTime.Add(-time.Second)})

		stored.owner.PutRecord(stored.collectionPath, stored.id, olderFields).AssertProblem(http.StatusConflict, "stale_write")
	})
}

func TestResource_ReturnsTheChangeThatAWriteOverwrote(t *testing.T) {
	runForEachCollection(t, func(t *testing.T, stored storedRecord) {
		stored.server.Clock.Advance(time.Second)
		fields := lo.Assign(stored.fields, servertest.Object{"baseUpdatedAt": servertest.StartTime.Add(-time.Hour)})

		reply := servertest.Decode[servertest.Object](stored.owner.PutRecord(stored.collectionPath, stored.id, fields))

		assert.Subset(t, reply["overwrittenRecord"], stored.fields)
	})
}

func TestResource_DoesNotRestoreADeletedRecord(t *testing.T) {
	runForEachCollection(t, func(_ *testing.T, stored storedRecord) {
		stored.owner.Delete(stored.path).RequireSuccess()

		stored.owner.PutRecord(stored.collectionPath, stored.id, stored.fields).AssertProblem(http.StatusGone, "record_deleted")
	})
}

func TestResource_ListsEachRecordOnOnePage(t *testing.T) {
	type page struct {
		Items      []struct{ ID uuid.UUID }
		NextCursor string
	}
	runForEachCollection(t, func(t *testing.T, stored storedRecord) {
		secondID := uuid.New()
		stored.owner.PutRecord(stored.collectionPath, secondID, stored.fields).RequireSuccess()

		first := servertest.Decode[page](stored.owner.Get(stored.collectionPath + "?limit=1"))
		second := servertest.Decode[page](stored.owner.Get(stored.collectionPath + "?limit=1&cursor=" + first.NextCursor))

		assert.ElementsMatch(t, []uuid.UUID{stored.id, secondID}, []uuid.UUID{first.Items[0].ID, second.Items[0].ID})
		assert.Empty(t, second.NextCursor)
	})
}
