package seed

import (
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/feature/catalog"
	"capnora.app/server/internal/feature/sharelink"
	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/servertest/apiclient"
	"capnora.app/server/internal/servertest/localapp"
	"capnora.app/server/internal/servertest/samplefile"
)

const traineeEmail = "marcus@example.com"

// sampleCredential names a catalog title. expiresInDays is ignored for a title that never expires.
type sampleCredential struct {
	title, state, number string
	expiresInDays        int
}

var providerCredentials = []sampleCredential{
	{"APRN license", "TX", "AP1048213", 447},
	{"NBCRNA certification", "", "148820", 934},
	{"DEA registration", "TX", "MW1234563", 508},
	{"RN license", "TX", "RN774102", 447},
	{"APRN license", "CO", "APN.0993417", 264},
	{"APRN license", "NM", "CRNA-01882", 325},
	{"BLS", "", "255102764480", 390},
	{"TB screening", "", "", -1},
	{"Influenza", "", "", 270},
	{"Hepatitis B", "", "", 0},
	{"MMR", "", "", 0},
	{"Malpractice insurance", "", "PL-2209-4471", 172},
}

var traineeCredentials = []sampleCredential{
	{"RN license", "TX", "RN912655", 300},
	{"BLS", "", "255990341172", 21},
	{"ACLS", "", "255990377015", 410},
	{"Influenza", "", "", 21},
	{"Official transcript", "", "", 0},
	{"Clinical evaluation", "", "", 0},
}

var tagsByCategory = map[apitypes.CredentialCategory]string{
	"license": "Licenses", "dea": "Licenses", "certification": "Certifications", "immunization": "Health",
	"transcript": "School", "evaluation": "School", "other": "Insurance",
}

func (s *seeder) createWallets() {
	provider := s.createAccount(localapp.Profile{Email: providerEmail, Name: "Dana Whitfield", NPI: "1234567893"})
	credentialIDs := lo.Map(providerCredentials, func(sample sampleCredential, _ int) uuid.UUID {
		return s.putCredential(provider, uuid.New(), sample)
	})
	renewedID := s.putCredential(provider, uuid.New(), sampleCredential{"ACLS", "", "235418001964", 45 - 730})
	s.putCredential(provider, renewedID, sampleCredential{"ACLS", "", "255418803127", 45})
	s.putRecord(provider, "/packets", uuid.New(), apiclient.Object{"name": "Locum agency packet", "credentialIds": append(credentialIDs, renewedID)})
	s.createSharedPacket(provider, credentialIDs[:3])

	trainee := s.createAccount(localapp.Profile{Email: traineeEmail, Name: "Marcus Ellery", AccountType: "trainee", Profession: "srna"})
	for _, sample := range traineeCredentials {
		s.putCredential(trainee, uuid.New(), sample)
	}
}

// putCredential attaches a generated certificate. A second call with the same id renews the credential.
func (s *seeder) putCredential(account localapp.Account, id uuid.UUID, sample sampleCredential) uuid.UUID {
	entry := lo.Must(lo.Find(catalog.Entries, func(entry catalog.CatalogEntry) bool { return entry.Title == sample.title }))
	issuer := strings.ReplaceAll(lo.FromPtr(entry.Issuer), "{state}", apitypes.StateNames[sample.state])
	expiresOn := s.today.AddDays(sample.expiresInDays)
	issuedOn := expiresOn.AddDays(-lo.FromPtrOr(entry.TermMonths, 24) * 365 / 12)
	fields := apiclient.Object{
		"versionId": uuid.New(), "category": entry.Category, "title": sample.title, "number": sample.number, "issuer": issuer, "issuedOn": issuedOn,
	}
	details := []string{"Issued " + issuedOn.FormatForDisplay()}
	if !entry.NeverExpires {
		fields["expiresOn"] = expiresOn
		details = append(details, "Expires "+expiresOn.FormatForDisplay())
	}
	if sample.number != "" {
		details = append(details, "Number "+sample.number)
	}
	if sample.state != "" {
		fields["state"] = sample.state
	}
	certificate := samplefile.BuildCertificate(samplefile.Certificate{Title: sample.title, Issuer: issuer, Holder: account.Name, Details: details})
	fileName := strings.TrimSpace(sample.state+" "+sample.title) + issuedOn.Time().Format(" 2006") + ".pdf"
	fields["fileIds"] = []uuid.UUID{s.uploadDocument(account, fileName, certificate, tagsByCategory[entry.Category])}
	return s.putRecord(account, "/credentials", id, fields)
}

func (s *seeder) createSharedPacket(account localapp.Account, credentialIDs []uuid.UUID) {
	packetID := s.putRecord(account, "/packets", uuid.New(), apiclient.Object{"name": "Mercy Regional packet", "credentialIds": credentialIDs})
	link := lo.Must(apiclient.Call[sharelink.CreatedShareLink](s.ctx, account.Client, http.MethodPost,
		"/packets/"+packetID.String()+"/share-links", apiclient.Object{"expiresInDays": 5, "label": "Medical staff office"}))
	for range 2 {
		lo.Must(account.Client.Download(s.ctx, strings.TrimPrefix(link.URL, s.instance.Config.PublicURL)))
	}
}
