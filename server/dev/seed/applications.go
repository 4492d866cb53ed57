package seed

import (
	"net/http"

	"github.com/samber/lo"

	"capnora.app/server/internal/feature/application"
	"capnora.app/server/internal/servertest/apiclient"
	"capnora.app/server/internal/servertest/samplefile"
)

var applicationCaptions = []string{
	"Last name", "First name", "Home address", "NPI", "State license number", "License expiration",
	"DEA number", "ACLS expiration", "School", "Graduation date", "Current employer", "Emergency contact",
}

// createApplication gives the provider a facility's form with its proposed answers remembered.
func (s *seeder) createApplication() {
	provider := s.accounts[providerEmail]
	fields := lo.Map(applicationCaptions, func(caption string, _ int) samplefile.ApplicationField {
		return samplefile.ApplicationField{Name: caption, Caption: caption}
	})
	form := samplefile.BuildApplication("Mercy Regional: application for privileges", fields...)
	path := "/files/" + s.uploadDocument(provider, "Mercy application.pdf", form, "Applications").String() + "/application"
	proposed := lo.Must(apiclient.Call[application.Application](s.ctx, provider.Client, http.MethodGet, path, nil))
	s.sendRequest(provider, http.MethodPut, path, application.ApplicationAnswers{Answers: proposed.Answers})
}
