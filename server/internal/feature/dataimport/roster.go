package dataimport

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/mail"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/account"
	"capnora.app/server/internal/feature/credential"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/platform/text"
)

const maxEmailLength = 254

var rosterImporter = importer{
	fields: slices.Concat([]field{
		{key: "email", label: "Email", isRequired: true, headers: "email|e mail|email address|e mail address|work email|provider email|member email|personal email"},
		{key: "name", label: "Full name", headers: "full name|provider name|employee name|student name|member name|name|provider|clinician|employee|student|member"},
		{key: "firstName", label: "First name", headers: "first name|firstname|first|given name"},
		{key: "lastName", label: "Last name", headers: "last name|lastname|last|surname|family name"},
	}, credentialImporter.fields),
	newRowParser:  func() func(dataRow) []entry { return rosterParser{}.parseRow },
	loadMatcher:   loadRosterMatcher,
	insertEntries: insertRosterEntries,
}

type person struct {
	Email, Name string
}

// rosterParser holds the invitation of each address that earlier rows named.
type rosterParser map[string]entry

func (p rosterParser) parseRow(row dataRow) (entries []entry) {
	reader := &cellReader{dataRow: row}
	holder := readPerson(reader)
	earlier, isRepeated := p[holder.Email]
	// An address that was copied down by mistake would offer one person's credentials to another.
	if isRepeated && holder.Name != "" && earlier.Person.Name != "" && text.FoldWords(holder.Name) != text.FoldWords(earlier.Person.Name) {
		reader.rejectField("email", fmt.Sprintf("is also given for %s in row %d.", earlier.Person.Name, earlier.rowNumber))
	}
	invitation := reader.buildEntry(entry{Person: &holder}, cmp.Or(holder.Name, holder.Email), "Invitation to "+holder.Email)
	if invitation.isInvalid {
		return []entry{invitation}
	}
	if !isRepeated {
		p[holder.Email], entries = invitation, []entry{invitation}
	}
	for _, held := range parseCredentials(row) {
		held.Person, held.title = p[holder.Email].Person, joinDetails(p[holder.Email].title, held.title)
		entries = append(entries, held)
	}
	return entries
}

func readPerson(reader *cellReader) person {
	reader.requireFields("email")
	nameParts := reader.readText("firstName", maxNameLength/2) + " " + reader.readText("lastName", maxNameLength/2)
	result := person{Name: cmp.Or(reader.readText("name", maxNameLength), strings.TrimSpace(nameParts))}
	if address, err := mail.ParseAddress(strings.TrimPrefix(reader.readText("email", maxEmailLength), "mailto:")); err == nil {
		result.Email = account.NormalizeEmail(address.Address)
	}
	if _, domain, _ := strings.Cut(result.Email, "@"); !strings.Contains(domain, ".") || strings.ContainsAny(result.Email, ` <>,;"`) || strings.Contains(domain, "@") {
		reader.rejectField("email", "isn’t an email address.")
	}
	return result
}

// loadRosterMatcher treats everything about an active member as existing: their wallet is the source.
func loadRosterMatcher(ctx context.Context, queries *db.Queries, source db.Import) (matcher, error) {
	members, membersErr := queries.ListRosterEmails(ctx, *source.OrganizationID)
	rows, rowsErr := queries.ListInvitationCredentials(ctx, *source.OrganizationID)
	statusesByEmail := lo.SliceToMap(members, func(member db.ListRosterEmailsRow) (string, organization.MembershipStatus) {
		return member.Email, organization.MembershipStatus(member.Status)
	})
	imported := credentialSet{}
	for _, row := range rows {
		imported.addIfMissing(row.InviteEmail, credential.CredentialInput{
			Title: row.Title, Number: row.Number, State: row.State, IssuedOn: row.IssuedOn, ExpiresOn: row.ExpiresOn, CeuHours: row.CeuHours,
		})
	}
	return func(candidate entry) bool {
		status, isOnRoster := statusesByEmail[candidate.Person.Email]
		if candidate.isInvitation() {
			return isOnRoster
		}
		return status == organization.MembershipStatusActive || !imported.addIfMissing(candidate.Person.Email, *candidate.Credential)
	}, errors.Join(membersErr, rowsErr)
}

func insertRosterEntries(ctx context.Context, tx *db.Tx, source db.Import, entries []entry) error {
	getEmail := func(added entry, _ int) string { return added.Person.Email }
	invitations, credentials := lo.FilterReject(entries, func(added entry, _ int) bool { return added.isInvitation() })
	if _, err := organization.CreateInvitations(ctx, tx, *source.OrganizationID, lo.Map(invitations, getEmail), organization.MemberRoleMember); err != nil {
		return err
	}
	members, err := tx.ListMembersByEmail(ctx, db.ListMembersByEmailParams{OrganizationID: *source.OrganizationID, Emails: lo.UniqMap(credentials, getEmail)})
	if err != nil {
		return err
	}
	membersByEmail := lo.KeyBy(members, func(member db.MemberRecord) string { return member.Email })
	_, err = tx.CopyImportedCredentials(ctx, lo.FilterMap(credentials, func(added entry, _ int) (db.CopyImportedCredentialsParams, bool) {
		// An invitation that was canceled after the preview stays canceled.
		member, isOnRoster := membersByEmail[added.Person.Email]
		input := added.Credential
		return db.CopyImportedCredentialsParams{
			ID: uuid.New(), MemberID: member.ID, PersonName: cmp.Or(added.Person.Name, added.Person.Email),
			Category: string(input.Category), Title: input.Title, Number: input.Number, Issuer: input.Issuer, State: input.State,
			IssuedOn: input.IssuedOn, ExpiresOn: input.ExpiresOn, CeuHours: input.CeuHours, CreditType: (*string)(input.CreditType),
		}, isOnRoster
	}))
	return err
}
