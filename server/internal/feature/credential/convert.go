package credential

import (
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/apitypes"
)

// ConvertCredential returns the API form of one version of a credential.
func ConvertCredential(row db.CredentialRecord, basis StatusBasis) Credential {
	return Credential{
		ID: row.ID, OwnerID: row.OwnerID, VersionID: row.VersionID, VersionNumber: row.VersionNumber,
		Category: apitypes.CredentialCategory(row.Category), Title: row.Title, Number: row.Number, Issuer: row.Issuer,
		State: row.State, IssuedOn: row.IssuedOn, ExpiresOn: row.ExpiresOn, CeuHours: row.CeuHours,
		CreditType: (*CreditType)(row.CreditType), FileIds: row.FileIds, Archived: row.Archived,
		Status: ComputeStatus(row.ExpiresOn, basis), UpdatedAt: row.UpdatedAt,
	}
}

// ConvertCredentials applies ConvertCredential to each row.
func ConvertCredentials(rows []db.CredentialRecord, basis StatusBasis) []Credential {
	return lo.Map(rows, func(row db.CredentialRecord, _ int) Credential { return ConvertCredential(row, basis) })
}

// FormatTitle returns a title with its state, such as "APRN license · TX".
func FormatTitle(title string, state *string) string {
	if state == nil {
		return title
	}
	return title + " · " + *state
}
