package servertest

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/feature/form"
	"capnora.app/server/internal/feature/memberrequest"
	"capnora.app/server/internal/servertest/samplefile"
)

// PutFormTemplate writes a health attestation with the given fields overridden. Only its "notes" field is optional.
func (o Organization) PutFormTemplate(id uuid.UUID, overrides Object) Response {
	return o.Admin.Put(o.Path+"/form-templates/"+id.String(), lo.Assign(Object{
		"title": "Health attestation", "introduction": "Required before your first shift.",
		"fields": []Object{
			{"key": "name", "label": "Full name", "type": "text", "required": true, "prefill": "name"},
			{"key": "physical", "label": "Date of last physical", "type": "date", "required": true},
			{"key": "able", "label": "I am able to perform my privileges.", "type": "check", "required": true},
			{"key": "notes", "label": "Notes", "type": "text", "required": false},
			{"key": "signature", "label": "Signature", "type": "signature", "required": true},
		},
	}, overrides))
}

// CreateFormTemplate is PutFormTemplate for a new id.
func (o Organization) CreateFormTemplate(overrides Object) form.FormTemplate {
	return Decode[form.FormTemplate](o.PutFormTemplate(uuid.New(), overrides))
}

// SendRequest sends a MemberRequestInput to one member and returns the request's path.
func (o Organization) SendRequest(member Member, input Object) string {
	sent := Decode[memberrequest.SentMemberRequests](o.Admin.Post(o.Path+"/requests", lo.Assign(Object{"memberIds": []uuid.UUID{member.ID}}, input)))
	return "/requests/" + sent.RequestIds[0].String()
}

// BuildFormValues returns valid answers to the health attestation, with the given ones overridden.
func BuildFormValues(overrides Object) Object {
	return lo.Assign(Object{"name": "Dana M. Whitfield", "physical": "2026-10-12", "able": true}, overrides)
}

// SubmitForm sends valid answers and a drawn signature, with the given fields overridden.
func (c *Client) SubmitForm(requestPath string, overrides Object) Response {
	return c.Post(requestPath+"/submission", lo.Assign(Object{"values": BuildFormValues(nil), "signaturePng": samplefile.BuildSignature()}, overrides))
}
