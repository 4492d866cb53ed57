package requirement

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/credential"
	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/platform/problem"
)

// Item is a requirement item whose State includes what it inherits from a facility.
type Item struct {
	db.RequirementItem
	kind credentialKind
}

// Source is what a checklist or a packet is made from: a requirement set, or a facility with its set.
type Source struct {
	// ID is the id of the facility or of the requirement set.
	ID             uuid.UUID
	OrganizationID uuid.UUID
	Name           string
	// FacilityID is nil for a set on its own. RequirementSetID is nil for a facility without requirements.
	FacilityID       *uuid.UUID
	RequirementSetID *uuid.UUID
	SetName          string
	Items            []Item
}

// Policy holds the requirements of one or more organizations.
type Policy struct {
	// Facilities and Sets are in name order.
	Facilities  []Source
	Sets        []Source
	sourcesByID map[uuid.UUID]Source
}

// FormatTitle returns the title with its state, such as "APRN license · TX".
func (i Item) FormatTitle() string {
	return credential.FormatTitle(i.TitleMatch, i.State)
}

// LoadPolicy reads the organizations' facilities and requirement sets with three queries. The caller authorizes.
func LoadPolicy(ctx context.Context, queries *db.Queries, organizationIDs ...uuid.UUID) (Policy, error) {
	sets, err := queries.ListRequirementSets(ctx, organizationIDs)
	if err != nil {
		return Policy{}, err
	}
	items, err := queries.ListRequirementItems(ctx, organizationIDs)
	if err != nil {
		return Policy{}, err
	}
	facilities, err := queries.ListFacilities(ctx, organizationIDs)
	return buildPolicy(sets, items, facilities), err
}

// FindSource returns the facility or requirement set with the given id, or problem.ErrNotFound.
func (p Policy) FindSource(id uuid.UUID) (Source, error) {
	source, exists := p.sourcesByID[id]
	if !exists {
		return Source{}, problem.ErrNotFound
	}
	return source, nil
}

// GetSourceID returns the id that a request names. A facility outranks a set, since it brings its own.
func GetSourceID(facilityID, requirementSetID *uuid.UUID) uuid.UUID {
	return lo.FromPtr(lo.CoalesceOrEmpty(facilityID, requirementSetID))
}

func buildPolicy(sets []db.RequirementSet, items []db.RequirementItem, facilities []db.Facility) Policy {
	itemsBySet := lo.GroupByMap(items, func(row db.RequirementItem) (uuid.UUID, Item) {
		return row.RequirementSetID, Item{RequirementItem: row, kind: identifyKind(row.Category, row.TitleMatch)}
	})
	policy := Policy{sourcesByID: map[uuid.UUID]Source{}}
	for _, set := range sets {
		source := Source{
			ID: set.ID, OrganizationID: set.OrganizationID, Name: set.Name, RequirementSetID: &set.ID, SetName: set.Name, Items: itemsBySet[set.ID],
		}
		policy.Sets = append(policy.Sets, source)
		policy.sourcesByID[set.ID] = source
	}
	for _, facility := range facilities {
		source := Source{ID: facility.ID, OrganizationID: facility.OrganizationID, Name: facility.Name, FacilityID: &facility.ID}
		if facility.RequirementSetID != nil {
			set := policy.sourcesByID[*facility.RequirementSetID]
			source.RequirementSetID, source.SetName = facility.RequirementSetID, set.Name
			source.Items = lo.Map(set.Items, func(item Item, _ int) Item { return inheritState(item, facility.State) })
		}
		policy.Facilities = append(policy.Facilities, source)
		policy.sourcesByID[facility.ID] = source
	}
	return policy
}

func inheritState(item Item, facilityState string) Item {
	category := apitypes.CredentialCategory(item.Category)
	isIssuedByState := category == apitypes.CredentialCategoryLicense || category == apitypes.CredentialCategoryDea
	if isIssuedByState && item.State == nil && !item.AcceptsAnyState {
		item.State = &facilityState
	}
	return item
}
