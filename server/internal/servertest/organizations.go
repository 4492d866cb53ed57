package servertest

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/feature/compliance"
	"capnora.app/server/internal/feature/credential"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/feature/requirement"
)

// Organization is an organization with its signed-in owner.
type Organization struct {
	ID uuid.UUID
	// Path is "/organizations/<id>".
	Path  string
	Admin *Client
}

// Member is a signed-in user with one of their memberships.
type Member struct {
	*Client
	// ID is the member id. The user's id is User.ID.
	ID uuid.UUID
	// Path is the admins' route to the member, and MembershipPath is the member's own.
	Path           string
	MembershipPath string
}

// CreateOrganization returns a group in Chicago's time zone, with the given fields overridden, and a new admin.
func (s *Server) CreateOrganization(overrides Object) Organization {
	id := uuid.New()
	created := Organization{ID: id, Path: "/organizations/" + id.String(), Admin: s.CreateUserWith(Profile{Name: "Alex Rivera", AccountType: "admin"})}
	created.Admin.Put(created.Path, lo.Assign(Object{"name": "Lakeside Anesthesia", "type": "group", "timeZone": "America/Chicago"}, overrides)).RequireSuccess()
	return created
}

// InviteUser returns the user's invitation, not yet accepted.
func (o Organization) InviteUser(user *Client, role string) Member {
	result := Decode[organization.InvitationResult](o.Admin.Post(o.Path+"/invitations", Object{"emails": []string{user.User.Email}, "role": role}))
	id := result.MemberIds[0]
	return Member{Client: user, ID: id, Path: o.Path + "/members/" + id.String(), MembershipPath: "/memberships/" + id.String()}
}

// AddUser makes the user an active member with consent on and nothing granted.
func (o Organization) AddUser(user *Client) Member {
	member := o.InviteUser(user, "member")
	member.AcceptInvitation()
	member.UpdateSharing(Object{"shareConsent": true})
	return member
}

// AddMember is AddUser for a new CRNA.
func (o Organization) AddMember() Member {
	return o.AddUser(o.Admin.server.CreateUser())
}

// AddAdmin returns a second admin, who is not the owner.
func (o Organization) AddAdmin() Member {
	admin := o.InviteUser(o.Admin.server.CreateUserWith(Profile{Name: "Sam Becker", AccountType: "admin"}), "admin")
	admin.AcceptInvitation()
	return admin
}

// CreateRequirementSet creates a set with one item per argument: an ACLS certification with the given fields overridden.
func (o Organization) CreateRequirementSet(itemOverrides ...Object) requirement.RequirementSet {
	items := lo.Map(itemOverrides, func(overrides Object, _ int) Object {
		return lo.Assign(Object{"id": uuid.New(), "category": "certification", "titleMatch": "ACLS", "mustBeUnexpiredOnDays": 0}, overrides)
	})
	return Decode[requirement.RequirementSet](o.Admin.Put(o.Path+"/requirement-sets/"+uuid.NewString(), Object{"name": "CRNA requirements", "items": items}))
}

// CreateFacility creates a facility in Texas without requirements, with the given fields overridden.
func (o Organization) CreateFacility(overrides Object) organization.Facility {
	body := lo.Assign(Object{"name": "Mercy Regional", "state": "TX"}, overrides)
	return Decode[organization.Facility](o.Admin.Put(o.Path+"/facilities/"+uuid.NewString(), body))
}

// AssignChecklist assigns a requirement set to the member.
func (o Organization) AssignChecklist(member Member, requirementSetID uuid.UUID) {
	o.Admin.Post(o.Path+"/checklists", Object{"memberIds": []uuid.UUID{member.ID}, "requirementSetId": requirementSetID}).RequireSuccess()
}

// GetCompliance returns the member as the admin sees them.
func (o Organization) GetCompliance(member Member) compliance.MemberCompliance {
	return Decode[compliance.MemberCompliance](o.Admin.Get(member.Path + "/compliance"))
}

// ApproveCredentials approves everything that the member shares.
func (o Organization) ApproveCredentials(member Member) {
	for _, shared := range o.GetCompliance(member).Credentials {
		o.Admin.Put(member.Path+"/reviews/"+shared.ID.String(), Object{"decision": "approved", "reviewToken": shared.ReviewToken}).RequireSuccess()
	}
}

// AcceptInvitation makes the membership active, with consent off.
func (m Member) AcceptInvitation() {
	m.Post(m.MembershipPath+"/accept", nil).RequireSuccess()
}

// UpdateSharing sends a SharingPatch.
func (m Member) UpdateSharing(patch Object) {
	m.Patch(m.MembershipPath, patch).RequireSuccess()
}

// ShareCredential is CreateCredential followed by a grant.
func (m Member) ShareCredential(overrides Object) credential.Credential {
	created := m.CreateCredential(overrides)
	m.UpdateSharing(Object{"grantCredentialIds": []uuid.UUID{created.ID}})
	return created
}
