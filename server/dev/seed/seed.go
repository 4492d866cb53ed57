// Package seed creates the sample accounts through the API, with dates relative to today.
// A request that fails panics, since the sample data is fixed.
package seed

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/servertest/apiclient"
	"capnora.app/server/internal/servertest/localapp"
)

const (
	password      = "capnora-dev"
	providerEmail = "dana@example.com"
)

// seeder holds what the steps share. Each step can use the accounts that earlier steps created.
type seeder struct {
	ctx      context.Context
	instance *localapp.Instance
	today    calendar.Date
	// accounts is keyed by email address.
	accounts map[string]localapp.Account
	// organizations is keyed by type.
	organizations map[string]*sampleOrganization
}

// CreateSampleData adds the sample accounts unless they exist.
func CreateSampleData(ctx context.Context, instance *localapp.Instance) error {
	if _, err := instance.Database.GetUserByEmail(ctx, providerEmail); !db.IsNoRows(err) {
		return err
	}
	today := calendar.GetDate(instance.Clock.Now(), lo.Must(calendar.LoadLocation("America/Chicago")))
	s := &seeder{ctx: ctx, instance: instance, today: today, accounts: map[string]localapp.Account{}}
	s.createWallets()
	s.createReminderHistory()
	s.createProfessionalRecords()
	s.createOrganizations()
	s.createOnboardings()
	s.createSchedules()
	s.grantProfessionalRecords()
	s.createApplication()
	return instance.RunJobs(ctx)
}

func (s *seeder) createAccount(profile localapp.Profile) localapp.Account {
	profile.Password = password
	s.accounts[profile.Email] = lo.Must(s.instance.CreateAccount(s.ctx, profile))
	return s.accounts[profile.Email]
}

// sendRequest returns the id in the reply, if it has one.
func (s *seeder) sendRequest(account localapp.Account, method, path string, body any) uuid.UUID {
	return lo.Must(apiclient.Call[struct{ ID uuid.UUID }](s.ctx, account.Client, method, path, body)).ID
}

func (s *seeder) putRecord(account localapp.Account, collectionPath string, id uuid.UUID, fields apiclient.Object) uuid.UUID {
	fields["updatedAt"] = s.instance.Clock.Now()
	return s.sendRequest(account, http.MethodPut, collectionPath+"/"+id.String(), fields)
}

func (s *seeder) uploadDocument(account localapp.Account, name string, content []byte, tag string) uuid.UUID {
	id := s.sendRequest(account, http.MethodPost, "/files", apiclient.Upload{FileName: name, Content: content})
	return s.sendRequest(account, http.MethodPatch, "/files/"+id.String(), apiclient.Object{"tags": []string{tag}})
}
