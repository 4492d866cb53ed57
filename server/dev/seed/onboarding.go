package seed

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/feature/form"
	"capnora.app/server/internal/feature/memberrequest"
	"capnora.app/server/internal/feature/message"
	"capnora.app/server/internal/servertest/apiclient"
	"capnora.app/server/internal/servertest/localapp"
	"capnora.app/server/internal/servertest/samplefile"
)

var (
	nameField      = form.FormField{Key: "name", Label: "Full name", Type: form.FormFieldTypeText, Required: true, Prefill: new(form.FormPrefillSourceName)}
	signatureField = form.FormField{Key: "signature", Label: "Signature", Type: form.FormFieldTypeSignature, Required: true}

	healthAttestation = form.FormDefinition{Title: "Health attestation", Fields: []form.FormField{
		nameField,
		{Key: "physical", Label: "Date of last physical", Type: form.FormFieldTypeDate, Required: true},
		{Key: "able", Label: "I am able to perform the privileges I have requested.", Type: form.FormFieldTypeCheck, Required: true},
		signatureField,
	}}
	privacyAgreement = form.FormDefinition{
		Title:        "Privacy agreement",
		Introduction: "You will see patient and business information in your work. Use it only to care for your patients, and report any loss or misuse the same day.",
		Fields: []form.FormField{
			nameField, {Key: "agreed", Label: "I have read the privacy policy and will follow it.", Type: form.FormFieldTypeCheck, Required: true}, signatureField,
		},
	}
)

func (s *seeder) createOnboardings() {
	group, program := s.organizations["group"], s.organizations["program"]
	dana, completedHire, hireInReview, newHire := group.members[0], group.members[1], group.members[5], group.members[15]
	inviteeIDs := s.inviteAddresses(group, "kim.tran@example.com")
	s.startPlan(group, "New clinician", append(inviteeIDs, dana.id, completedHire.id, hireInReview.id, newHire.id), healthAttestation, privacyAgreement)
	s.signForms(dana, privacyAgreement)
	s.signForms(completedHire, healthAttestation, privacyAgreement)
	s.signForms(hireInReview, healthAttestation, privacyAgreement)
	s.sendRequest(group.admin, http.MethodPost, group.path+"/requests", apiclient.Object{
		"memberIds": []uuid.UUID{dana.id, newHire.id}, "upload": apiclient.Object{"title": "Malpractice insurance", "category": "other"},
		"note": "Mercy Regional needs the certificate that shows your limits.", "dueOn": s.today.AddDays(12),
	})
	s.startPlan(program, "First rotation", []uuid.UUID{program.members[0].id, program.members[1].id}, privacyAgreement)
	s.createConversations(group)
	s.sendMessage(program.admin, program.members[0], "Marcus, your first rotation is at Bayshore. Please sign the privacy agreement before you start.", nil)
}

func (s *seeder) startPlan(owner *sampleOrganization, name string, memberIDs []uuid.UUID, definitions ...form.FormDefinition) {
	templateIDs := lo.Map(definitions, func(definition form.FormDefinition, _ int) uuid.UUID {
		return s.sendRequest(owner.admin, http.MethodPut, owner.path+"/form-templates/"+uuid.NewString(), definition)
	})
	planID := s.sendRequest(owner.admin, http.MethodPut, owner.path+"/onboarding-plans/"+uuid.NewString(), apiclient.Object{
		"name": name, "requirementSetId": owner.requirementSetID, "templateIds": templateIDs,
	})
	s.sendRequest(owner.admin, http.MethodPost, owner.path+"/onboardings", apiclient.Object{"planId": planID, "memberIds": memberIDs, "dueOn": s.today.AddDays(6)})
}

func (s *seeder) signForms(member sampleMember, definitions ...form.FormDefinition) {
	open := lo.Must(apiclient.Call[memberrequest.ListOwnRequests200JSONResponse](s.ctx, member.account.Client, http.MethodGet, "/requests?state=open", nil))
	requestsByTitle := lo.KeyBy(open.Items, func(request memberrequest.MemberRequest) string { return request.Title })
	answers := apiclient.Object{"name": member.account.Name, "physical": s.today.AddDays(-89), "able": true, "agreed": true}
	for _, definition := range definitions {
		values := lo.Associate(lo.Without(definition.Fields, signatureField), func(field form.FormField) (string, any) { return field.Key, answers[field.Key] })
		path := "/requests/" + requestsByTitle[definition.Title].ID.String() + "/submission"
		s.sendRequest(member.account, http.MethodPost, path, apiclient.Object{"values": values, "signaturePng": samplefile.BuildSignature()})
	}
}

func (s *seeder) createConversations(group *sampleOrganization) {
	dana := group.members[0]
	s.sendRequest(group.admin, http.MethodPost, group.path+"/announcements", apiclient.Object{
		"memberIds": lo.Map(group.members[:6], func(member sampleMember, _ int) uuid.UUID { return member.id }),
		"message":   apiclient.Object{"id": uuid.New(), "body": "Staff parking at Mercy Regional moves to Garage B on Monday."},
	})
	s.sendMessage(group.members[5].account, group.members[5], "I just uploaded my new ACLS card. Is there anything else you need?", nil)
	questionID := s.sendMessage(dana.account, dana, "Thanks. Where do I pick up my badge on the first day?", nil)
	s.sendRequest(group.admin, http.MethodPost, "/conversations/"+dana.id.String()+"/read", apiclient.Object{"lastMessageId": questionID})
	guide := samplefile.BuildCertificate(samplefile.Certificate{Title: "Orientation guide", Issuer: "Mercy Regional", Holder: dana.account.Name})
	s.sendMessage(group.admin, dana, "At the security desk, from 6:15. The details are in this guide.", new(s.uploadDocument(group.admin, "Orientation.pdf", guide, "Onboarding")))
}

func (s *seeder) sendMessage(sender localapp.Account, member sampleMember, body string, documentID *uuid.UUID) uuid.UUID {
	input := message.MessageInput{ID: uuid.New(), Body: body, DocumentID: documentID}
	s.sendRequest(sender, http.MethodPost, "/conversations/"+member.id.String()+"/messages", input)
	return input.ID
}
