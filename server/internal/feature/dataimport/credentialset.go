package dataimport

import (
	"cmp"
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/catalog"
	"capnora.app/server/internal/feature/credential"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/text"
)

// credentialKey identifies one term of a credential, apart from its number.
type credentialKey struct {
	holder, title, state string
	issuedOn, expiresOn  calendar.Date
	hours                float64
}

// credentialSet holds the folded numbers under each key. A missing number equals any other.
type credentialSet map[credentialKey]map[string]bool

// loadWallet includes earlier versions, so that a repeated import does not restore a term that was renewed since.
func loadWallet(ctx context.Context, queries *db.Queries, ownerID uuid.UUID) (credentialSet, error) {
	rows, err := queries.ListAllCredentialVersions(ctx, ownerID)
	wallet := credentialSet{}
	for _, row := range rows {
		wallet.addIfMissing("", credential.CredentialInput{
			Title: row.Title, Number: row.Number, State: row.State, IssuedOn: row.IssuedOn, ExpiresOn: row.ExpiresOn, CeuHours: row.CeuHours,
		})
	}
	return wallet, err
}

// addIfMissing reports whether holder lacked the credential. holder is an email address, or empty in a wallet.
func (s credentialSet) addIfMissing(holder string, input credential.CredentialInput) (wasMissing bool) {
	known, titleState, _ := catalog.RecognizeTitle(input.Title)
	key := credentialKey{
		holder: holder, title: cmp.Or(known.Title, strings.ToLower(input.Title)), state: lo.FromPtrOr(input.State, titleState),
		expiresOn: lo.FromPtr(input.ExpiresOn), hours: lo.FromPtr(input.CeuHours),
	}
	if input.ExpiresOn == nil || input.CeuHours != nil {
		key.issuedOn = lo.FromPtr(input.IssuedOn)
	}
	if s[key] == nil {
		s[key] = map[string]bool{}
	}
	numbers, number := s[key], strings.ReplaceAll(text.FoldWords(lo.FromPtr(input.Number)), " ", "")
	wasMissing = len(numbers) == 0 || number != "" && !numbers[number] && !numbers[""]
	if wasMissing || number != "" {
		numbers[number] = true
	}
	return wasMissing
}
