package form_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/form"
	"capnora.app/server/internal/servertest"
)

type object = servertest.Object

func buildField(key, fieldType string) object {
	return object{"key": key, "label": "Label", "type": fieldType, "required": true}
}

func listTemplates(organization servertest.Organization) []form.FormTemplate {
	return servertest.DecodeItems[form.FormTemplate](organization.Admin.Get(organization.Path + "/form-templates"))
}

func TestPutTemplate_ReplacesTheFieldsInTheGivenOrder(t *testing.T) {
	organization := servertest.Start(t).CreateOrganization(nil)
	template := organization.CreateFormTemplate(nil)
	slices.Reverse(template.Fields)

	organization.PutFormTemplate(template.ID, object{"fields": template.Fields}).RequireSuccess()

	assert.Equal(t, []form.FormTemplate{template}, listTemplates(organization))
}

func TestPutTemplate_RefusesInvalidFields(t *testing.T) {
	for name, fields := range map[string][]object{
		"no field":          {},
		"a repeated key":    {buildField("a", "text"), buildField("a", "date")},
		"two signatures":    {buildField("a", "signature"), buildField("b", "signature")},
		"a prefilled check": {lo.Assign(buildField("a", "check"), object{"prefill": "name"})},
		"61 fields":         lo.Times(61, func(index int) object { return buildField(fmt.Sprint("a", index), "text") }),
	} {
		t.Run(name, func(t *testing.T) {
			servertest.Start(t).CreateOrganization(nil).PutFormTemplate(uuid.New(), object{"fields": fields}).AssertFieldError("fields")
		})
	}
}

func TestPutTemplate_RefusesTheIDOfAnotherOrganizationsTemplate(t *testing.T) {
	server := servertest.Start(t)
	template := server.CreateOrganization(nil).CreateFormTemplate(nil)

	server.CreateOrganization(nil).PutFormTemplate(template.ID, nil).AssertNotFound()
}

func TestPutTemplate_RefusesATemplatePastTheLimit(t *testing.T) {
	server := servertest.Start(t)
	organization := server.CreateOrganization(nil)
	server.ExecSQL("INSERT INTO form_templates SELECT gen_random_uuid(), $1, '{}', now() FROM generate_series(1, 200)", organization.ID)

	organization.PutFormTemplate(uuid.New(), nil).AssertProblem(http.StatusConflict, "too_many_forms")
}

func TestTemplates_AreHiddenFromMembers(t *testing.T) {
	organization := servertest.Start(t).CreateOrganization(nil)
	template, member := organization.CreateFormTemplate(nil), organization.AddMember()
	templatePath := organization.Path + "/form-templates/" + template.ID.String()

	member.Get(organization.Path + "/form-templates").AssertNotFound()
	member.Put(templatePath, template).AssertNotFound()
	member.Delete(templatePath).AssertNotFound()
}

func TestDeleteTemplate_RemovesItFromTheList(t *testing.T) {
	organization := servertest.Start(t).CreateOrganization(nil)
	template := organization.CreateFormTemplate(nil)

	organization.Admin.Delete(organization.Path + "/form-templates/" + template.ID.String()).RequireSuccess()

	assert.Empty(t, listTemplates(organization))
}
