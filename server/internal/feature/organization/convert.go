package organization

import (
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/apitypes"
)

// ConvertMember returns a member as admins see them.
func ConvertMember(row db.MemberRecord) Member {
	return Member{
		ID: row.ID, OrgID: row.OrganizationID, UserID: row.UserID, Name: row.Name, Email: row.Email,
		Profession: lo.EmptyableToPtr(apitypes.Profession(row.Profession)), Role: MemberRole(row.Role),
		Status: MembershipStatus(row.Status), IsOwner: row.IsOwner, IsClinical: row.IsClinical, ShareConsent: row.ShareConsent,
		SharesResume: row.SharesResume, SharesCaseTotals: row.SharesCaseTotals, SharesMilestones: row.SharesMilestones,
		AllowsPackets: row.AllowsPackets, InvitedAt: row.InvitedAt, JoinedAt: row.JoinedAt,
	}
}

func convertMembership(row db.ListUserMembershipsRow) Membership {
	membership := row.Membership
	return Membership{
		ID: membership.ID, OrgID: membership.OrganizationID, Organization: convertOrganization(row.Organization),
		InviteEmail: membership.InviteEmail, Role: MemberRole(membership.Role), Status: MembershipStatus(membership.Status),
		IsOwner: membership.IsOwner, ShareConsent: membership.ShareConsent, SharesResume: membership.SharesResume,
		SharesCaseTotals: membership.SharesCaseTotals, SharesMilestones: membership.SharesMilestones,
		AllowsPackets: membership.AllowsPackets, CredentialIds: row.CredentialIds,
	}
}

func convertOrganization(row db.Organization) Organization {
	return Organization{
		ID: row.ID, Name: row.Name, Type: OrganizationType(row.Type), TimeZone: row.TimeZone, LeadTimeDays: row.LeadTimeDays, CreatedBy: row.CreatedBy,
		RequiresTwoStep: &row.RequiresTwoStep,
	}
}

func convertFacility(row db.Facility) Facility {
	return Facility{
		ID: row.ID, OrgID: row.OrganizationID, Name: row.Name, State: row.State, TimeZone: row.TimeZone, RequirementSetID: row.RequirementSetID,
	}
}
