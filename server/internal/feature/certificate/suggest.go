package certificate

import (
	"regexp"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/platform/text"
)

var (
	creditPattern = regexp.MustCompile(`(?i)(?:^|[\s:(])(\d{1,3}(?:\.\d{1,2})?) (?:(?:AMA PRA )?category 1|class [AB](?: CE)?|CE|CME|contact|continuing education) (?:credit|hour)`)
	coursePattern = regexp.MustCompile(`(?im)^(?:course|activity|program)(?: title| name)?: (.{3,200})$`)
	// A license can mention the hours that its renewal requires.
	requirementPattern = regexp.MustCompile(`(?i)\b(requires?|required|must)\b`)
)

func suggestCredential(content string) CredentialSuggestion {
	lines := lo.Compact(lo.Map(strings.Split(content, "\n"), func(line string, _ int) string { return text.CleanLine(line) }))
	awardLines := lo.Reject(lines, func(line string, _ int) bool { return requirementPattern.MatchString(line) })
	if hours := findCaptures(creditPattern, strings.Join(awardLines, "\n")); len(hours) > 0 {
		return suggestCredit(lines, hours)
	}
	entry, isAmbiguous := findCatalogEntry(lines)
	if isAmbiguous {
		// The numbers and dates of a document about several credentials cannot be attributed.
		return CredentialSuggestion{}
	}
	suggestion := CredentialSuggestion{
		Category: lo.EmptyableToPtr(entry.Category), Title: lo.EmptyableToPtr(entry.Title), Number: findNumber(lines, entry),
	}
	if entry.IssuedByState {
		suggestion.State = findState(lines)
	}
	suggestion.Issuer = findIssuer(lines, entry, suggestion.State)
	suggestion.IssuedOn, suggestion.ExpiresOn = findTerm(lines, entry.ExpiresAtMonthEnd)
	if entry.Category == apitypes.CredentialCategoryImmunization && lotPattern.MatchString(content) {
		// The expiry date beside a lot number is the vial's.
		suggestion.ExpiresOn = nil
	}
	return suggestion
}

// suggestCredit omits the number, state and expiry date: on a course certificate they belong to the attendee's
// license or to the course's approval.
func suggestCredit(lines, hourSpellings []string) CredentialSuggestion {
	hours := lo.Map(hourSpellings, func(spelling string, _ int) float64 { return lo.Must(strconv.ParseFloat(spelling, 64)) })
	issuedOn, _ := findTerm(lines, false)
	return CredentialSuggestion{
		Category: new(apitypes.CredentialCategoryCeu), Title: getOnlyValue(findCaptures(coursePattern, strings.Join(lines, "\n"))),
		CeuHours: getOnlyValue(hours), IssuedOn: issuedOn,
	}
}

// findCaptures returns, for each match, the concatenation of its groups.
func findCaptures(pattern *regexp.Regexp, content string) []string {
	return lo.Map(pattern.FindAllStringSubmatch(content, -1), func(match []string, _ int) string { return strings.Join(match[1:], "") })
}

// getOnlyValue returns nil unless there are candidates and all of them agree.
func getOnlyValue[Value comparable](candidates []Value) *Value {
	if len(lo.Uniq(candidates)) != 1 {
		return nil
	}
	return &candidates[0]
}
