package seed

import (
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"

	"capnora.app/server/internal/feature/catalog"
	"capnora.app/server/internal/feature/compliance"
	"capnora.app/server/internal/feature/credential"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/servertest/apiclient"
	"capnora.app/server/internal/servertest/localapp"
)

// fullyDocumentedCount is how many members, from the top of each roster, have a file for every credential.
// The others have one only for a license or a deviation, because converting files dominates the seeding time.
const fullyDocumentedCount = 2

var groupNames = []string{
	"Maya Okafor", "Jonas Lindqvist", "Priya Raman", "Caleb Foster", "Elena Vasquez", "Thomas Nguyen", "Grace Abernathy", "Omar Haddad",
	"Naomi Feldman", "Luis Carrillo", "Hannah Brandt", "Derek Osei", "Mei Lin Zhao", "Patrick Doyle", "Sofia Marchetti", "Andre Baptiste",
	"Rachel Kowalski", "Vikram Shah", "Tessa Holloway", "José Peña", "Brianna Cole", "Nathan Pruitt", "Aisha Rahman", "Colin Mercer",
	"Yuki Tanaka", "Monica Reyes", "Ethan Sorensen", "Leah Goldberg", "Samuel Adeyemi", "Kara Whitaker", "Daniel Park", "Imani Brooks",
	"Victor Petrov", "Allison Tate", "Mateo Rojas", "Claire Donovan", "Isaac Mbeki", "Paige Lambert", "Farid Karimi", "Joanna Wells",
	"Trevor Banks", "Nina Kaplan", "Wesley Chu", "Olivia Hart", "Gabriel Santos", "Erin McAllister", "Russell Yates",
}

var agencyNames = []string{"Brooke Sandoval", "Miles Thornton", "Anika Desai", "Curtis Bell", "Lena Fischer", "Rafael Ortiz", "Joy Nakamura"}

var programNames = []string{"Abby Lawson", "Diego Fuentes", "Kendra Mills", "Noah Stein", "Tiana Rhodes", "Henry Vo", "Simone Archer", "Ben Ostrowski"}

type sampleMember struct {
	id      uuid.UUID
	account localapp.Account
	// path is the admins' route to the member.
	path string
}

// deviation is how one generated member differs from a compliant one.
type deviation struct {
	title         string
	expiresInDays int
	isUnreviewed  bool
	isNotSharing  bool
}

// deviations is keyed by a member's index in the list of names.
var deviations = map[int]deviation{
	2: {title: "BLS", expiresInDays: 19}, 4: {title: "ACLS", expiresInDays: 700, isUnreviewed: true}, 6: {title: "ACLS", expiresInDays: -6},
	11: {title: "Medical license", expiresInDays: 12}, 14: {title: "APRN license", expiresInDays: 690, isUnreviewed: true},
	17: {title: "PALS", expiresInDays: 33}, 22: {title: "TB screening", expiresInDays: 41}, 29: {isNotSharing: true},
	33: {title: "TB screening", expiresInDays: 355, isUnreviewed: true}, 38: {title: "ACLS", expiresInDays: 54},
}

// addExistingMember shares the account's whole wallet, and leaves the credential called unreviewedTitle to review.
func (s *seeder) addExistingMember(owner *sampleOrganization, account localapp.Account, unreviewedTitle string) {
	member := s.joinOrganization(owner, account, s.inviteAddresses(owner, account.Email)[0], true)
	s.approveCredentials(owner, member, unreviewedTitle)
	owner.members = append(owner.members, member)
}

func (s *seeder) addGeneratedMembers(owner *sampleOrganization, names, professions []string, titles map[string][]string) {
	toAddress := strings.NewReplacer(" ", ".", "é", "e", "ñ", "n")
	emails := lo.Map(names, func(name string, _ int) string { return toAddress.Replace(strings.ToLower(name)) + "@example.com" })
	firstListedNames := slices.Sorted(slices.Values(names))[:fullyDocumentedCount]
	owner.members = append(owner.members, parallel.Map(s.inviteAddresses(owner, emails...), func(memberID uuid.UUID, index int) sampleMember {
		profession, exception := professions[index%len(professions)], deviations[index]
		account := lo.Must(s.instance.CreateAccount(s.ctx, localapp.Profile{
			Email: emails[index], Name: names[index], Profession: profession, AccountType: lo.Ternary(profession == "srna", "trainee", "provider"),
		}))
		for entryIndex, entry := range catalog.Entries {
			if needed, isRequired := titles[entry.Title]; isRequired && (len(needed) == 0 || slices.Contains(needed, profession)) {
				sample := generateCredential(entry, (index+3)*(entryIndex+7)*7919, exception)
				if entry.Category == "license" || entry.Title == exception.title || slices.Contains(firstListedNames, account.Name) {
					s.putCredential(account, uuid.New(), sample)
				} else {
					s.putCredentialWithoutFile(account, entry, sample)
				}
			}
		}
		member := s.joinOrganization(owner, account, memberID, !exception.isNotSharing)
		s.approveCredentials(owner, member, lo.Ternary(exception.isUnreviewed, exception.title, ""))
		return member
	})...)
}

func getTermDays(entry catalog.CatalogEntry) int {
	return lo.FromPtrOr(entry.TermMonths, 24) * 365 / 12
}

func generateCredential(entry catalog.CatalogEntry, variation int, exception deviation) sampleCredential {
	const minDaysLeft = 65
	sample := sampleCredential{title: entry.Title, state: lo.Ternary(entry.IssuedByState, "TX", ""), expiresInDays: minDaysLeft + variation%(getTermDays(entry)-minDaysLeft)}
	if entry.Issuer != nil {
		sample.number = fmt.Sprint(1_000_000 + variation)
	}
	if entry.Title == exception.title {
		sample.expiresInDays = exception.expiresInDays
	}
	return sample
}

func (s *seeder) putCredentialWithoutFile(account localapp.Account, entry catalog.CatalogEntry, sample sampleCredential) {
	fields := apiclient.Object{
		"category": entry.Category, "title": entry.Title, "number": sample.number, "issuer": strings.ReplaceAll(lo.FromPtr(entry.Issuer), "{state}", "Texas"),
		"issuedOn": s.today.AddDays(sample.expiresInDays - getTermDays(entry)), "expiresOn": s.today.AddDays(sample.expiresInDays),
	}
	if sample.state != "" {
		fields["state"] = sample.state
	}
	s.putRecord(account, "/credentials", uuid.New(), fields)
}

// inviteAddresses also assigns the checklist of the organization's first facility.
func (s *seeder) inviteAddresses(owner *sampleOrganization, emails ...string) []uuid.UUID {
	result := lo.Must(apiclient.Call[organization.InvitationResult](s.ctx, owner.admin.Client, http.MethodPost, owner.path+"/invitations", apiclient.Object{"emails": emails}))
	s.sendRequest(owner.admin, http.MethodPost, owner.path+"/checklists", apiclient.Object{"memberIds": result.MemberIds, "facilityId": owner.facilityIDs[0]})
	return result.MemberIds
}

func (s *seeder) joinOrganization(owner *sampleOrganization, account localapp.Account, memberID uuid.UUID, isSharing bool) sampleMember {
	membershipPath := "/memberships/" + memberID.String()
	s.sendRequest(account, http.MethodPost, membershipPath+"/accept", nil)
	wallet := lo.Must(apiclient.Call[credential.ListCredentials200JSONResponse](s.ctx, account.Client, http.MethodGet, "/credentials", nil))
	s.sendRequest(account, http.MethodPatch, membershipPath, apiclient.Object{
		"shareConsent": isSharing, "allowsPackets": true, "sharesResume": true, "sharesCaseTotals": true, "sharesMilestones": true,
		"grantCredentialIds": lo.FilterMap(wallet.Items, func(item credential.Credential, _ int) (uuid.UUID, bool) { return item.ID, item.Category != "ceu" }),
	})
	return sampleMember{id: memberID, account: account, path: owner.path + "/members/" + memberID.String()}
}

func (s *seeder) approveCredentials(owner *sampleOrganization, member sampleMember, unreviewedTitle string) {
	detail := lo.Must(apiclient.Call[compliance.MemberCompliance](s.ctx, owner.admin.Client, http.MethodGet, member.path+"/compliance", nil))
	for _, shared := range detail.Credentials {
		if shared.Title != unreviewedTitle {
			s.sendRequest(owner.admin, http.MethodPut, member.path+"/reviews/"+shared.ID.String(), apiclient.Object{"decision": "approved", "reviewToken": shared.ReviewToken})
		}
	}
}
