package credential_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/credential"
	"capnora.app/server/internal/servertest"
)

func TestPutCredential_ReturnsAnOverwrittenChangeWithTheSameEditTime(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUser()
	base := user.CreateCredential(nil)
	server.Clock.Advance(time.Second)
	expected := servertest.Decode[credential.Credential](user.PutCredential(base.ID, servertest.Object{"number": "from the tablet"}))

	actual := servertest.Decode[credential.Credential](user.PutCredential(base.ID, servertest.Object{"baseUpdatedAt": base.UpdatedAt}))

	assert.Equal(t, &expected, actual.OverwrittenRecord)
}

func TestPutCredential_AcceptsALaterEditAfterAWriteFromAFastClock(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUser()
	created := user.CreateCredential(servertest.Object{"updatedAt": servertest.StartTime.Add(2 * time.Hour)})
	server.Clock.Advance(time.Minute)

	actual := servertest.Decode[credential.Credential](user.PutCredential(created.ID, servertest.Object{"title": "PALS"}))

	assert.Equal(t, "PALS", actual.Title)
}
