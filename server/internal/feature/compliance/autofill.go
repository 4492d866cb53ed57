package compliance

import (
	"context"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/feature/packet"
	"capnora.app/server/internal/feature/requirement"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/text"
)

// maxSourceNameLength leaves room for " packet" within the limit of a packet's name.
const maxSourceNameLength = 190

var errPacketsNotAllowed = problem.New(http.StatusConflict, "packets_not_allowed", "Ask this member to turn on “May send packets on my behalf” under Organizations.")

// packetFiller holds the requirements of a packet and the credentials that may fill it.
type packetFiller struct {
	source    requirement.Source
	available *requirement.Evidence
}

func (h *handler) CreateOwnPacket(ctx context.Context, request CreateOwnPacketRequestObject) (CreateOwnPacketResponseObject, error) {
	origin := db.PacketOrigin{PacketID: uuid.New(), MemberID: request.ID, FacilityID: request.Body.FacilityID, RequirementSetID: request.Body.RequirementSetID}
	return CreateOwnPacket201JSONResponse{ID: origin.PacketID}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		if _, err := authorization.RequireOwnMembership(ctx, tx.Queries, request.ID); err != nil {
			return err
		}
		if _, err := h.createFilledPacket(ctx, tx, origin); err != nil {
			return err
		}
		return audit.RecordOwnAction(ctx, tx, authorization.GetUserID(ctx), "packet.saved", origin.PacketID)
	})
}

func (h *handler) CreateMemberPacket(ctx context.Context, request CreateMemberPacketRequestObject) (CreateMemberPacketResponseObject, error) {
	origin := db.PacketOrigin{
		PacketID: uuid.New(), MemberID: request.MemberID, IsOrganizationMade: true,
		FacilityID: request.Body.FacilityID, RequirementSetID: request.Body.RequirementSetID,
	}
	return CreateMemberPacket201JSONResponse{ID: origin.PacketID}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		// The lock keeps a credential from being withdrawn between matching and storing.
		if err := tx.LockMembership(ctx, request.MemberID); err != nil {
			return err
		}
		member, err := authorization.RequireManagedMember(ctx, tx.Queries, request.ID, request.MemberID)
		if err != nil {
			return err
		}
		if !member.AllowsPackets {
			return errPacketsNotAllowed
		}
		name, err := h.createFilledPacket(ctx, tx, origin)
		if err != nil {
			return err
		}
		return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
			OrganizationID: request.ID, MemberID: member.ID, TargetID: origin.PacketID, Action: "packet.built", Summary: "Built a packet", Detail: name,
		})
	})
}

func (h *handler) GetPacketRequirements(ctx context.Context, request GetPacketRequirementsRequestObject) (GetPacketRequirementsResponseObject, error) {
	row, filler, err := h.loadFilledPacket(ctx, h.Database.Queries, request.ID)
	if err != nil {
		return nil, err
	}
	included := filler.available.WithCandidates(lo.Filter(filler.available.Candidates, func(candidate requirement.Candidate, _ int) bool {
		return slices.Contains(row.CredentialIds, candidate.CredentialID)
	}))
	results := included.ExplainGaps(filler.source, filler.available, requirement.RequirementGapNotIncluded)
	return GetPacketRequirements200JSONResponse{
		MemberName: included.Member.Name, Source: requirement.ConvertSource(filler.source), Items: requirement.ConvertResults(results, included.Today),
	}, nil
}

func (h *handler) FillPacket(ctx context.Context, request FillPacketRequestObject) (FillPacketResponseObject, error) {
	return FillPacket204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		// Takes the lock of PUT /packets/{id}, so that neither write undoes the other.
		if err := tx.AcquireLock(ctx, "record:"+request.ID.String()); err != nil {
			return err
		}
		row, filler, err := h.loadFilledPacket(ctx, tx.Queries, request.ID)
		if err != nil {
			return err
		}
		return filler.fillPacket(ctx, tx, row)
	})
}

func (h *handler) createFilledPacket(ctx context.Context, tx *db.Tx, origin db.PacketOrigin) (name string, err error) {
	filler, err := h.loadFiller(ctx, tx.Queries, origin)
	if err != nil {
		return "", err
	}
	if filler.source.RequirementSetID == nil {
		return "", problem.NewFieldError("facilityId", "This facility has no requirement set yet.")
	}
	name = text.Truncate(filler.source.Name, maxSourceNameLength) + " packet"
	row := db.PacketRecord{ID: origin.PacketID, OwnerID: *filler.available.Member.UserID, Name: name}
	if origin.IsOrganizationMade {
		row.Sections = packet.ListGrantedSections(filler.available.Member)
	}
	if err := filler.fillPacket(ctx, tx, row); err != nil {
		return "", err
	}
	origin.FacilityID, origin.RequirementSetID = filler.source.FacilityID, filler.source.RequirementSetID
	return name, tx.CreatePacketOrigin(ctx, db.CreatePacketOriginParams(origin))
}

func (h *handler) loadFilledPacket(ctx context.Context, queries *db.Queries, packetID uuid.UUID) (row db.PacketRecord, filler packetFiller, err error) {
	if err := packet.RequireAccess(ctx, queries, packetID); err != nil {
		return row, filler, err
	}
	origin, err := queries.GetPacketOrigin(ctx, packetID)
	if err != nil {
		return row, filler, err
	}
	if row, err = queries.GetPacket(ctx, packetID); err != nil {
		return row, filler, err
	}
	filler, err = h.loadFiller(ctx, queries, origin)
	return row, filler, err
}

// loadFiller draws on shared credentials for an organization's packet, and on the whole wallet for the member's own.
func (h *handler) loadFiller(ctx context.Context, queries *db.Queries, origin db.PacketOrigin) (packetFiller, error) {
	member, err := queries.GetMember(ctx, origin.MemberID)
	if err != nil {
		return packetFiller{}, err
	}
	if organization.MembershipStatus(member.Status) != organization.MembershipStatusActive {
		return packetFiller{}, problem.ErrNotFound
	}
	snapshot, err := requirement.LoadSnapshot(ctx, queries, h.Clock.Now(), member)
	if err != nil {
		return packetFiller{}, err
	}
	evidence := snapshot.Evidence[member.ID]
	candidates := evidence.Candidates
	if !origin.IsOrganizationMade {
		if candidates, err = requirement.LoadWallet(ctx, queries, *member.UserID); err != nil {
			return packetFiller{}, err
		}
	}
	source, err := snapshot.FindSource(requirement.GetSourceID(origin.FacilityID, origin.RequirementSetID))
	return packetFiller{source: source, available: evidence.WithCandidates(candidates)}, err
}

// fillPacket adds the credential that satisfies each item, and keeps what the packet already holds.
func (f packetFiller) fillPacket(ctx context.Context, tx *db.Tx, row db.PacketRecord) error {
	for _, result := range f.available.EvaluateSource(f.source, f.available.Today) {
		if result.Gap == "" && !slices.Contains(row.CredentialIds, result.Match.CredentialID) {
			row.CredentialIds = append(row.CredentialIds, result.Match.CredentialID)
		}
	}
	return packet.SavePacket(ctx, tx, row)
}
