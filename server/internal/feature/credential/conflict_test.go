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

func TestPutCredential_ReturnsTheOverwrittenChangeToEveryReplay(t *testing.T) {
	for name, clockSkew := range map[string]time.Duration{"exact clock": 0, "fast clock": 2 * time.Hour} {
		t.Run(name, func(t *testing.T) {
			server := servertest.Start(t)
			user := server.CreateUser()
			base := user.CreateCredential(nil)
			server.Clock.Advance(time.Second)
			expected := servertest.Decode[credential.Credential](user.PutCredential(base.ID, servertest.Object{"expiresOn": "2030-01-31", "ceuHours": 1.25}))
			server.Clock.Advance(time.Second)
			write := servertest.Object{"baseUpdatedAt": base.UpdatedAt, "updatedAt": server.Clock.Now().Add(clockSkew)}

			for range 3 {
				actual := servertest.Decode[credential.Credential](user.PutCredential(base.ID, write))

				assert.Equal(t, &expected, actual.OverwrittenRecord)
				server.Clock.Advance(time.Second)
			}
		})
	}
}

func TestDeleteCredential_DeletesItsOverwrittenChange(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUser()
	created := user.CreateCredential(servertest.Object{"number": "from the tablet"})
	user.PutCredential(created.ID, servertest.Object{"baseUpdatedAt": time.Unix(0, 0)}).RequireSuccess()
	assert.Contains(t, server.DumpTable("overwritten_records"), "from the tablet")

	user.Delete("/credentials/" + created.ID.String()).RequireSuccess()

	assert.NotContains(t, server.DumpTable("overwritten_records"), "from the tablet")
}
