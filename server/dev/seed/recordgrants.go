package seed

import (
	"net/http"

	"github.com/samber/lo"

	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/servertest/apiclient"
)

// grantProfessionalRecords shares both sample records with the organizations that their owners have joined.
func (s *seeder) grantProfessionalRecords() {
	grantsByEmail := map[string]apiclient.Object{
		providerEmail: {"sharesResume": true},
		traineeEmail:  {"sharesCaseTotals": true, "sharesMilestones": true},
	}
	for email, grants := range grantsByEmail {
		account := s.accounts[email]
		memberships := lo.Must(apiclient.Call[struct{ Items []organization.Membership }](s.ctx, account.Client, http.MethodGet, "/memberships", nil))
		for _, membership := range memberships.Items {
			if membership.ShareConsent {
				s.sendRequest(account, http.MethodPatch, "/memberships/"+membership.ID.String(), grants)
			}
		}
	}
}
