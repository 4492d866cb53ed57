package organization

import (
	"context"

	"github.com/google/uuid"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/platform/mail"
)

var invitationPurposes = map[MemberRole]string{
	MemberRoleAdmin:  "You’re invited to help manage its team and credentials as an admin.",
	MemberRoleMember: "Your wallet stays yours. You choose what it sees, and you can stop sharing at any time.",
}

type sendInvitationArgs struct {
	MemberID uuid.UUID `json:"memberId"`
}

func (sendInvitationArgs) Kind() string { return "send_invitation" }

func (h *handler) sendInvitation(ctx context.Context, args sendInvitationArgs) error {
	member, err := h.Database.GetMember(ctx, args.MemberID)
	if db.IsNoRows(err) {
		return nil
	}
	if err != nil || MembershipStatus(member.Status) != MembershipStatusInvited {
		return err
	}
	title := member.OrganizationName + " invited you"
	return h.Mailer.Send(ctx, mail.Message{
		To: member.Email, Subject: title + " to Capnora", Heading: title,
		Paragraphs: []string{
			member.OrganizationName + " uses Capnora to keep credentials current. " + invitationPurposes[MemberRole(member.Role)],
			"To accept, open the Capnora app and sign in or create an account with " + member.Email + ".",
		},
		Action:   notification.BuildEmailAction(h.Config, buildInvitationPath(member.ID)),
		Footnote: "If you weren’t expecting this, ignore it. Nothing is shared unless you accept.",
	})
}
