package localapp

import (
	"cmp"
	"context"
	"net/http"

	"github.com/google/uuid"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/auth"
	"capnora.app/server/internal/platform/secret"
	"capnora.app/server/internal/servertest/apiclient"
)

// Profile describes an account to create. An empty field takes the value of a CRNA in Texas.
type Profile struct {
	Email       string
	Password    string
	Name        string
	AccountType string
	Profession  string
	NPI         string
	HomeState   string
	TimeZone    string
}

// Account is a user with a signed-in client.
type Account struct {
	db.User
	Client apiclient.Client
}

// CreateAccount inserts a user whose profile is complete, and signs them in.
func (i *Instance) CreateAccount(ctx context.Context, profile Profile) (Account, error) {
	id := uuid.New()
	params := db.CreateUserParams{
		ID: id, Email: cmp.Or(profile.Email, id.String()+"@example.com"), AccountType: cmp.Or(profile.AccountType, "provider"), CreatedAt: i.Clock.Now(),
	}
	if profile.Password != "" {
		var err error
		if params.PasswordHash, err = secret.HashPassword(profile.Password, "password", 1); err != nil {
			return Account{}, err
		}
	}
	if _, err := i.Database.CreateUser(ctx, params); err != nil {
		return Account{}, err
	}
	user, err := i.Database.UpdateUser(ctx, db.UpdateUserParams{
		ID: id, Name: new(cmp.Or(profile.Name, "Dana Whitfield")), Profession: new(cmp.Or(profile.Profession, "crna")), Npi: &profile.NPI,
		HomeState: new(cmp.Or(profile.HomeState, "TX")), TimeZone: new(cmp.Or(profile.TimeZone, "America/Chicago")),
	})
	if err != nil {
		return Account{}, err
	}
	client, err := i.SignIn(ctx, user)
	return Account{User: user, Client: client}, err
}

// SignIn returns a client with a new session of user.
func (i *Instance) SignIn(ctx context.Context, user db.User) (apiclient.Client, error) {
	session, err := auth.IssueSession(ctx, i.Dependencies, user)
	return apiclient.Client{HTTP: http.DefaultClient, BaseURL: i.URL, AccessToken: session.AccessToken}, err
}
