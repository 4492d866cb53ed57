package account

import (
	"strings"

	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/apitypes"
)

// ConvertUser returns the API form of a user.
func ConvertUser(row db.User) User {
	return User{
		ID: row.ID, Email: row.Email, Name: row.Name, Profession: (*apitypes.Profession)(row.Profession),
		Npi: row.Npi, HomeState: row.HomeState, AccountType: AccountType(row.AccountType), TimeZone: row.TimeZone,
		LeadTimeDays: row.LeadTimeDays, HasPassword: row.PasswordHash != nil, CreatedAt: row.CreatedAt,
	}
}

// NormalizeEmail returns the form in which addresses are stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// FormatProfessionalName returns a name with its profession, such as "Dana Whitfield, CRNA".
func FormatProfessionalName(user db.User) string {
	label := apitypes.ProfessionLabels[apitypes.Profession(lo.FromPtr(user.Profession))]
	return strings.Join(lo.Compact([]string{user.Name, label}), ", ")
}
