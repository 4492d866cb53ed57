package packet

import (
	"context"

	"github.com/samber/lo"

	"capnora.app/server/internal/db"
)

// ListGrantedSections returns the values of PacketSection that member's organization may see now.
func ListGrantedSections(member db.MemberRecord) []string {
	var sections []PacketSection
	if member.SharesResume {
		sections = append(sections, PacketSectionSummary, PacketSectionWorkHistory, PacketSectionEducation)
	}
	if member.SharesCaseTotals {
		sections = append(sections, PacketSectionCaseTotals)
	}
	return convertStrings[string](sections)
}

// listPrintableSections limits a packet that an organization made to the sections that are still granted to it.
func listPrintableSections(ctx context.Context, queries *db.Queries, row db.PacketRecord) ([]PacketSection, error) {
	if row.OrganizationName == "" {
		return convertStrings[PacketSection](row.Sections), nil
	}
	origin, err := queries.GetOrganizationPacket(ctx, row.ID)
	if err != nil {
		return nil, err
	}
	member, err := queries.GetMember(ctx, origin.MemberID)
	return convertStrings[PacketSection](lo.Intersect(row.Sections, ListGrantedSections(member))), err
}
