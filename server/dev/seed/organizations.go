package seed

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/feature/catalog"
	"capnora.app/server/internal/servertest/apiclient"
	"capnora.app/server/internal/servertest/localapp"
	"capnora.app/server/internal/servertest/samplefile"
)

// sampleOrganization lets later steps add records to a seeded organization.
type sampleOrganization struct {
	// path is "/organizations/<id>".
	path             string
	admin            localapp.Account
	requirementSetID uuid.UUID
	facilityIDs      []uuid.UUID
	// members starts with Dana in the group and the agency, and with Marcus in the program.
	members []sampleMember
}

// requiredTitles maps each title to the professions that need it. An empty list means everyone.
var requiredTitles = map[string][]string{
	"APRN license": {"crna"}, "NBCRNA certification": {"crna"}, "Medical license": {"anesthesiologist"}, "DEA registration": {"anesthesiologist"},
	"Anesthesiologist assistant license": {"caa"}, "NCCAA certification": {"caa"}, "BLS": {}, "ACLS": {}, "PALS": {}, "TB screening": {},
}

var programTitles = map[string][]string{"RN license": {}, "BLS": {}, "ACLS": {}, "PALS": {}}

func (s *seeder) createOrganizations() {
	s.organizations = map[string]*sampleOrganization{}
	s.createGroup()
	s.createAgency()

	program := s.createOrganization("Gulf Coast Nurse Anesthesia Program", "program", "program@example.com", "Helen Castellanos")
	program.requirementSetID = s.createRequirementSet(program, "Clinical rotation requirements", programTitles, 0)
	s.createFacility(program, "Bayshore Medical Center", "TX", program.requirementSetID)
	s.createFacility(program, "Coastal Children’s Hospital", "TX", program.requirementSetID)
	s.addExistingMember(program, s.accounts[traineeEmail], "ACLS")
	s.addGeneratedMembers(program, programNames, []string{"srna"}, programTitles)
}

func (s *seeder) createGroup() {
	group := s.createOrganization("Lakeside Anesthesia", "group", "admin@example.com", "Alex Rivera")
	group.requirementSetID = s.createRequirementSet(group, "Hospital requirements", requiredTitles, 0)
	surgerySetID := s.createRequirementSet(group, "Surgery center requirements", lo.OmitByKeys(requiredTitles, []string{"PALS", "TB screening"}), 0)
	s.createFacility(group, "Mercy Regional", "TX", group.requirementSetID)
	s.createFacility(group, "Lakeside Surgery", "TX", surgerySetID)
	s.addExistingMember(group, s.accounts[providerEmail], "DEA registration")
	s.addGeneratedMembers(group, groupNames, []string{"crna", "anesthesiologist", "crna", "caa", "crna"}, requiredTitles)
	s.inviteAddresses(group, "j.alvarez@example.com", "kim.tran@example.com")
	agreement := samplefile.BuildCertificate(samplefile.Certificate{Title: "Employment agreement", Issuer: "Lakeside Anesthesia", Holder: group.members[0].account.Name})
	s.sendRequest(group.admin, http.MethodPost, group.members[0].path+"/files", apiclient.Upload{FileName: "Employment agreement.pdf", Content: agreement})
	// These views fill the first member's access history.
	s.sendRequest(group.admin, http.MethodGet, group.members[0].path+"/career", nil)
	s.sendRequest(group.admin, http.MethodGet, group.members[0].path+"/case-totals", nil)
}

func (s *seeder) createAgency() {
	agency := s.createOrganization("Summit Locums", "agency", "agency@example.com", "Renee Caldwell")
	agency.requirementSetID = s.createRequirementSet(agency, "Locum requirements", lo.OmitByKeys(requiredTitles, []string{"TB screening"}), 30)
	s.createFacility(agency, "Hill Country Memorial", "TX", agency.requirementSetID)
	s.createFacility(agency, "Front Range Medical", "CO", agency.requirementSetID)
	s.addExistingMember(agency, s.accounts[providerEmail], "Malpractice insurance")
	s.addGeneratedMembers(agency, agencyNames, []string{"crna", "crna", "anesthesiologist"}, requiredTitles)
	for _, member := range agency.members[2:4] {
		s.sendRequest(agency.admin, http.MethodPost, member.path+"/packets", apiclient.Object{"facilityId": agency.facilityIDs[1]})
	}
	packetID := s.sendRequest(agency.admin, http.MethodPost, agency.members[1].path+"/packets", apiclient.Object{"facilityId": agency.facilityIDs[0]})
	s.sendRequest(agency.admin, http.MethodPost, "/packets/"+packetID.String()+"/share-links", apiclient.Object{"expiresInDays": 30, "label": "Credentialing office"})
}

func (s *seeder) createOrganization(name, organizationType, adminEmail, adminName string) *sampleOrganization {
	created := &sampleOrganization{
		path:  "/organizations/" + uuid.NewString(),
		admin: s.createAccount(localapp.Profile{Email: adminEmail, Name: adminName, AccountType: "admin", Profession: "other"}),
	}
	s.sendRequest(created.admin, http.MethodPut, created.path, apiclient.Object{"name": name, "type": organizationType, "timeZone": "America/Chicago"})
	s.organizations[organizationType] = created
	return created
}

func (s *seeder) createRequirementSet(owner *sampleOrganization, name string, titles map[string][]string, horizonDays int) uuid.UUID {
	items := lo.FilterMap(catalog.Entries, func(entry catalog.CatalogEntry, _ int) (apiclient.Object, bool) {
		professions, isRequired := titles[entry.Title]
		return apiclient.Object{
			"id": uuid.New(), "category": entry.Category, "titleMatch": entry.Title, "mustBeUnexpiredOnDays": horizonDays, "professions": professions,
		}, isRequired
	})
	return s.sendRequest(owner.admin, http.MethodPut, owner.path+"/requirement-sets/"+uuid.NewString(), apiclient.Object{"name": name, "items": items})
}

func (s *seeder) createFacility(owner *sampleOrganization, name, state string, requirementSetID uuid.UUID) {
	fields := apiclient.Object{
		"name": name, "state": state, "requirementSetId": requirementSetID, "timeZone": lo.Ternary(state == "CO", "America/Denver", "America/Chicago"),
	}
	owner.facilityIDs = append(owner.facilityIDs, s.sendRequest(owner.admin, http.MethodPut, owner.path+"/facilities/"+uuid.NewString(), fields))
}
