package requirement

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/calendar"
)

// Evidence is everything that decides which requirements one member meets. Its methods run no query.
type Evidence struct {
	Member db.MemberRecord
	// Today is the date in the member's time zone.
	Today      calendar.Date
	Checklists []AssignedChecklist
	// Candidates holds the current version of each shared credential that is not archived.
	Candidates []Candidate
	// earlierVersions holds the approved earlier versions of renewals that await review.
	earlierVersions []Candidate
	waiverReasons   map[itemKey]string
	selections      map[itemKey]db.RequirementSelection
}

// AssignedChecklist is a checklist with its requirements.
type AssignedChecklist struct {
	db.Checklist
	Source Source
}

// Result is the state of one item for one member on one date.
type Result struct {
	Item  *Item
	State RequirementState
	// Gap is empty when the item is waived or Match satisfies it, whatever the review says.
	Gap          RequirementGap
	Match        *Candidate
	ReviewerNote string
	IsWaived     bool
	IsHandPicked bool
	// IsMet is true when the item is approved or waived, or when an approved version covers a renewal under review.
	IsMet bool
	// MetUntil is the last date on which IsMet holds, or nil when it has no end.
	MetUntil *calendar.Date
}

// Eligibility says whether a member meets all requirements of a source on a date.
type Eligibility struct {
	IsEligible bool
	// EligibleUntil is nil when the member is not eligible or nothing expires.
	EligibleUntil *calendar.Date
	// GapTitles names the items that are not met.
	GapTitles []string
}

type itemKey struct {
	id    uuid.UUID
	state string
}

func (i *Item) getKey() itemKey {
	return itemKey{id: i.ID, state: lo.FromPtr(i.State)}
}

// EvaluateSource returns a Result for each item that applies to the member's profession.
func (e *Evidence) EvaluateSource(source Source, date calendar.Date) []Result {
	results := make([]Result, 0, len(source.Items))
	for index := range source.Items {
		if item := &source.Items[index]; item.appliesTo(e.Member.Profession) {
			results = append(results, e.evaluateItem(item, date))
		}
	}
	return results
}

// EvaluateChecklists returns today's results of all checklists. An item that two of them share appears once.
func (e *Evidence) EvaluateChecklists() []Result {
	results := lo.FlatMap(e.Checklists, func(checklist AssignedChecklist, _ int) []Result { return e.EvaluateSource(checklist.Source, e.Today) })
	return lo.UniqBy(results, func(result Result) itemKey { return result.Item.getKey() })
}

// EvaluateCredentials evaluates each shared credential as if it were required, for a member without a checklist.
func (e *Evidence) EvaluateCredentials() []Result {
	results := make([]Result, len(e.Candidates))
	for index := range e.Candidates {
		match := &e.Candidates[index]
		row := db.RequirementItem{ID: match.CredentialID, Position: index + 1, Category: match.Category, TitleMatch: match.Title, State: match.State}
		results[index] = e.evaluateMatch(&Item{RequirementItem: row, kind: match.kind}, match, e.Today)
	}
	return results
}

// ComputeEligibility evaluates a facility on date. Eligibility on a date implies it on each day from today until then.
func (e *Evidence) ComputeEligibility(source Source, date calendar.Date) Eligibility {
	eligibility := Eligibility{GapTitles: []string{}}
	var until *calendar.Date
	for _, result := range e.EvaluateSource(source, date) {
		until = getEarlierDate(until, result.MetUntil)
		if !result.IsMet {
			eligibility.GapTitles = append(eligibility.GapTitles, result.Item.FormatTitle())
		}
	}
	if len(eligibility.GapTitles) == 0 {
		eligibility.IsEligible, eligibility.EligibleUntil = true, until
	}
	return eligibility
}

// WithCandidates returns evidence that matches among other credentials and ignores waivers, as a packet does.
func (e *Evidence) WithCandidates(candidates []Candidate) *Evidence {
	return &Evidence{Member: e.Member, Today: e.Today, Checklists: e.Checklists, Candidates: candidates, selections: e.selections}
}

func (e *Evidence) evaluateItem(item *Item, date calendar.Date) Result {
	if reason, isWaived := e.waiverReasons[item.getKey()]; isWaived {
		return Result{Item: item, State: RequirementStateApproved, ReviewerNote: reason, IsWaived: true, IsMet: true}
	}
	automatic := e.evaluateMatch(item, findBestCandidate(e.Candidates, item.matchesCandidate), date)
	selected := e.findSelectedCandidate(item)
	if selected == nil {
		return automatic
	}
	result := e.evaluateMatch(item, selected, date)
	if result.Gap != "" && automatic.Gap == "" {
		return automatic
	}
	result.IsHandPicked = true
	return result
}

func (e *Evidence) findSelectedCandidate(item *Item) *Candidate {
	selection, exists := e.selections[item.getKey()]
	if !exists {
		return nil
	}
	selected, isShared := lo.Find(e.Candidates, func(candidate Candidate) bool { return candidate.CredentialID == selection.CredentialID })
	if !isShared || !item.acceptsState(selected.State) {
		return nil
	}
	// An approval that predates the choice says nothing about whether the credential fits this item.
	if selected.ReviewState == RequirementStateApproved && !e.isAcceptedFor(item, &selected) {
		selected.ReviewState = RequirementStateSubmitted
	}
	return &selected
}

// isAcceptedFor reports whether candidate matches item, or was picked for it with a reviewer's approval.
func (e *Evidence) isAcceptedFor(item *Item, candidate *Candidate) bool {
	selection := e.selections[item.getKey()]
	isApprovedChoice := selection.IsApproved && selection.CredentialID == candidate.CredentialID && item.acceptsState(candidate.State)
	return isApprovedChoice || item.matchesCandidate(candidate)
}

func (e *Evidence) evaluateMatch(item *Item, match *Candidate, date calendar.Date) Result {
	switch {
	case match == nil:
		return Result{Item: item, State: RequirementStateMissing, Gap: RequirementGapAbsent}
	case match.ExpiresBefore(date):
		return Result{Item: item, Match: match, State: RequirementStateExpired, Gap: RequirementGapExpired}
	case match.ExpiresBefore(date.AddDays(item.MustBeUnexpiredOnDays)):
		return Result{Item: item, Match: match, State: RequirementStateMissing, Gap: RequirementGapExpiresTooSoon}
	}
	result := Result{Item: item, Match: match, State: match.ReviewState, ReviewerNote: match.ReviewerNote}
	if approved := e.findApprovedVersion(item, match, date); approved != nil {
		result.IsMet, result.MetUntil = true, approved.ExpiresOn
		if match.ExpiresOn != nil {
			result.MetUntil = getEarlierDate(result.MetUntil, new(match.ExpiresOn.AddDays(-item.MustBeUnexpiredOnDays)))
		}
	}
	return result
}

// findApprovedVersion returns match if it is approved, or what it replaces while it awaits review.
func (e *Evidence) findApprovedVersion(item *Item, match *Candidate, date calendar.Date) *Candidate {
	switch match.ReviewState {
	case RequirementStateApproved:
		return match
	case RequirementStateSubmitted:
		isCovering := func(candidate *Candidate) bool {
			return candidate.ReviewState == RequirementStateApproved && !candidate.ExpiresBefore(date) && e.isAcceptedFor(item, candidate)
		}
		return lo.CoalesceOrEmpty(findBestCandidate(e.earlierVersions, isCovering), findBestCandidate(e.Candidates, isCovering))
	default:
		return nil
	}
}
