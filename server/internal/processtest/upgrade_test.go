package processtest

import (
	"bytes"
	"fmt"
	"os"
	"testing"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/platform/filestore"
	"capnora.app/server/internal/servertest/localapp"
	"capnora.app/server/migrations"
)

// Each version has a file in testdata that inserts rows as that schema required. These files never change.
var seededSchemaVersions = []uint{4, 19, 23, 80}

// createOutdatedDeployment marks the test as parallel and returns a deployment at the last seeded schema version.
func createOutdatedDeployment(t *testing.T) *deployment {
	t.Parallel()
	d := createEmptyDeployment(t)
	driver := lo.Must(migratepgx.WithInstance(stdlib.OpenDBFromPool(d.pool), &migratepgx.Config{}))
	defer func() { assert.NoError(t, driver.Close()) }()
	migrator := lo.Must(migrate.NewWithInstance("iofs", lo.Must(iofs.New(migrations.Files, ".")), "pgx", driver))
	for _, version := range seededSchemaVersions {
		require.NoError(t, migrator.Migrate(version))
		d.execSQL(string(lo.Must(os.ReadFile(fmt.Sprintf("testdata/seed_%06d.sql", version)))))
	}
	disk := lo.Must(filestore.New(d.environment["STORAGE_DIRECTORY"], d.environment["STORAGE_KEY"]))
	for _, key := range queryValue[[]uuid.UUID](d, "SELECT ARRAY[storage_key, pdf_key, thumbnail_key] FROM documents") {
		lo.Must(disk.Write(key, bytes.NewReader(smallPDF)))
	}
	return d
}

func TestUpgrade_KeepsEveryValueOfEveryRow(t *testing.T) {
	d := createOutdatedDeployment(t)
	// One query a table, for the columns that it has before the upgrade. Migration 84 converts onboardings.checklist_id.
	queries := queryValue[[]string](d, `
		SELECT ARRAY(
			SELECT format('SELECT ARRAY(SELECT ROW(%s)::text FROM %I)', string_agg(quote_ident(column_name), ', '), table_name)
			FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
			WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND table_name <> 'schema_migrations'
			  AND (table_name, column_name) <> ('onboardings', 'checklist_id')
			GROUP BY table_name)`)
	expected := lo.Map(queries, func(query string, _ int) []string { return queryValue[[]string](d, query) })
	require.NotEmpty(t, lo.Flatten(expected))

	d.runSuccessfulCommand("migrate")

	for index, query := range queries {
		assert.ElementsMatch(t, expected[index], queryValue[[]string](d, query), query)
	}
}

func TestUpgrade_ServesTheEarlierRecords(t *testing.T) {
	const organizationPath = "/organizations/00000000-0000-4000-8000-000000000050"
	d := createOutdatedDeployment(t)

	server := d.startServer()

	d.startLocalApp()
	owner, admin := server.createClient(d.signIn("owner@example.com")), server.createClient(d.signIn("manager@example.com"))
	for path, expected := range map[string]string{
		"/me": "Dana Whitfield", "/credentials": "AP-2027", "/credentials/00000000-0000-4000-8000-000000000020/versions": "AP-2025",
		"/files": "License scan.pdf", "/packets": "Mercy Regional packet", "/packets/00000000-0000-4000-8000-000000000030/share-links": "Medical staff office",
		"/share-links/00000000-0000-4000-8000-000000000031/events": "pdf_download", "/notifications": "License expires soon", "/me/reminder-settings": "120",
		"/case-logs": "Cesarean delivery", "/resumes": "Cardiac CRNA", "/work-history": "Bayshore Medical", "/education": "Gulf Coast University",
		"/expenses": "8040", "/milestones": "Board exam", "/target-sets": "nbcrna", "/memberships": "Lakeside Anesthesia", "/requirements": "approved",
		"/onboardings/00000000-0000-4000-8000-000000000060": "APRN license", "/requests": "Attestation", "/conversations": "Where do I park?",
	} {
		assert.Contains(t, string(owner.downloadFile(path)), expected, path)
	}
	for subpath, expected := range map[string]string{
		"/roster": "Dana Whitfield", "/facilities": "Mercy Regional", "/requirement-sets": "APRN license", "/files": "License scan.pdf",
		"/shifts?from=2026-12-07&to=2026-12-13": "Main OR", "/payroll.csv?from=2026-12-07&to=2026-12-13": "Dana Whitfield",
	} {
		assert.Contains(t, string(admin.downloadFile(organizationPath+subpath)), expected, subpath)
	}
	server.createClient(localapp.Account{}).assertPacketIsComplete("/share/AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA/packet.pdf")
}

func TestUpgrade_LinksInvitationsToAccountsThatChangedAddress(t *testing.T) {
	for name, test := range map[string]struct {
		inviteEmail, status, invitedAt string
		isAccountDeleted               bool
		expectedLinkCount              int
	}{
		"sent before the change": {inviteEmail: "previous@example.com", status: "invited", invitedAt: "2026-11-30Z", expectedLinkCount: 1},
		"sent after the change":  {inviteEmail: "previous@example.com", status: "invited", invitedAt: "2026-12-02Z"},
		"sent to someone else":   {inviteEmail: "other@example.com", status: "invited", invitedAt: "2026-11-30Z"},
		"withdrawn":              {inviteEmail: "previous@example.com", status: "removed", invitedAt: "2026-11-30Z"},
		"of a deleted account":   {inviteEmail: "previous@example.com", status: "invited", invitedAt: "2026-11-30Z", isAccountDeleted: true},
	} {
		t.Run(name, func(t *testing.T) {
			d, userID := createOutdatedDeployment(t), uuid.New()
			d.execSQL(`
				INSERT INTO users (id, email, account_type, created_at, deleted_at)
				VALUES ($1, 'current@example.com', 'provider', now(), CASE WHEN $2 THEN now() END)`, userID, test.isAccountDeleted)
			d.execSQL(`
				INSERT INTO email_changes (id, user_id, previous_email, new_email, changed_at)
				VALUES (gen_random_uuid(), $1, 'previous@example.com', 'current@example.com', '2026-12-01Z')`, userID)
			d.execSQL(`
				INSERT INTO memberships (id, organization_id, invite_email, role, status, is_clinical, invited_at)
				SELECT gen_random_uuid(), id, $1, 'member', $2, true, $3 FROM organizations`, test.inviteEmail, test.status, test.invitedAt)

			d.runSuccessfulCommand("migrate")

			assert.Equal(t, test.expectedLinkCount, d.countRows("memberships WHERE invitee_id = $1", userID))
		})
	}
}

func (d *deployment) signIn(email string) localapp.Account {
	user := lo.Must(d.localApp.Database.GetUserByEmail(d.t.Context(), email))
	return localapp.Account{User: user, Client: lo.Must(d.localApp.SignIn(d.t.Context(), user))}
}
