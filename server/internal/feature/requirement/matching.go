package requirement

import (
	"bytes"
	"cmp"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"

	"capnora.app/server/internal/feature/catalog"
	"capnora.app/server/internal/platform/calendar"
)

// maxDate stands for "never expires" in comparisons.
var maxDate = calendar.NewDate(9999, time.December, 31)

var (
	caseFolder     = cases.Fold()
	kindsByAlias   = indexAliases()
	reviewPriority = map[RequirementState]int{RequirementStateApproved: 2, RequirementStateSubmitted: 1}
)

// credentialKind is equal for a requirement item and a credential that name the same thing.
type credentialKind struct {
	category string
	title    string
}

// Candidate is a version of a credential that can fill a requirement item.
type Candidate struct {
	CredentialID uuid.UUID
	Category     string
	Title        string
	State        *string
	ExpiresOn    *calendar.Date
	// ReviewState is submitted, approved or rejected.
	ReviewState  RequirementState
	ReviewerNote string
	kind         credentialKind
}

func identifyKind(category, title string) credentialKind {
	kind := credentialKind{category: category, title: foldTitle(title)}
	return lo.ValueOr(kindsByAlias, kind, kind)
}

func foldTitle(title string) string {
	return caseFolder.String(norm.NFC.String(strings.Join(strings.Fields(title), " ")))
}

func indexAliases() map[credentialKind]credentialKind {
	kinds := map[credentialKind]credentialKind{}
	for _, entry := range catalog.Entries {
		category := string(entry.Category)
		for _, alias := range entry.Aliases {
			kinds[credentialKind{category: category, title: foldTitle(alias)}] = credentialKind{category: category, title: foldTitle(entry.Title)}
		}
	}
	return kinds
}

// appliesTo is true for an unknown profession, so that a missing profile never hides a requirement.
func (i *Item) appliesTo(profession string) bool {
	return len(i.Professions) == 0 || profession == "" || slices.Contains(i.Professions, profession)
}

func (i *Item) matchesCandidate(candidate *Candidate) bool {
	return i.kind == candidate.kind && i.acceptsState(candidate.State)
}

func (i *Item) acceptsState(state *string) bool {
	return i.State == nil || *i.State == lo.FromPtr(state)
}

// findBestCandidate returns the accepted candidate that expires last, or nil.
func findBestCandidate(candidates []Candidate, isAccepted func(candidate *Candidate) bool) (best *Candidate) {
	for index := range candidates {
		if candidate := &candidates[index]; isAccepted(candidate) && (best == nil || compareCandidates(candidate, best) > 0) {
			best = candidate
		}
	}
	return best
}

// compareCandidates ends on the id, so that the result does not depend on row order.
func compareCandidates(first, second *Candidate) int {
	return cmp.Or(
		lo.FromPtrOr(first.ExpiresOn, maxDate).DaysSince(lo.FromPtrOr(second.ExpiresOn, maxDate)),
		reviewPriority[first.ReviewState]-reviewPriority[second.ReviewState],
		bytes.Compare(first.CredentialID[:], second.CredentialID[:]),
	)
}

// ExpiresBefore is false for a credential that never expires.
func (c *Candidate) ExpiresBefore(date calendar.Date) bool {
	return c.ExpiresOn != nil && c.ExpiresOn.Before(date)
}

// getEarlierDate treats nil as no end.
func getEarlierDate(first, second *calendar.Date) *calendar.Date {
	if first == nil || (second != nil && second.Before(*first)) {
		return second
	}
	return first
}
