package certificate

import (
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/text"
)

// dateRole is what a label says about its date. Its values are the group numbers of labelPattern.
type dateRole int

const (
	roleUnrelated dateRole = iota + 1
	roleExpiry
	roleIssue
)

const (
	monthName = `(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.?`
	dayNumber = `\d{1,2}(?:st|nd|rd|th)?`
)

var (
	datePattern = regexp.MustCompile(`(?i)\b(?:\d{4}-\d\d-\d\d|\d{1,2}[/.-]\d{1,2}[/.-](?:\d{4}|\d\d)|\d{1,2}/\d{4}|` +
		dayNumber + `(?: day of)?[ -]` + monthName + `,?[ -]\d{4}|` + monthName + ` (?:` + dayNumber + `,? )?\d{4})\b`)
	labelPattern = regexp.MustCompile(`\b(?:` +
		`(birth|dob|born|print(?:ed)?|generated|verified|as of|paid on|(?:original(?:ly)?|initial|first) (?:date of )?issued?|` +
		`(?:commission|link|approval|previous|prior|instructor|accreditation) (?:expires|expiration|expired))|` +
		`(expires?|expiration|expiry|exp|expiring|renew by|renewal(?: due)?|(?:valid|good|certified|current|effective) (?:through|thru|until|to)|next (?:test )?due)|` +
		`(issued?|issuance|effective|valid(?: from)?|period|granted|awarded|completed|completion|administered|certified on)` +
		`)\b`)
	// labelEndPattern matches what may stand between a label and its date.
	labelEndPattern = regexp.MustCompile(`^(?: (?:date|on|the|this|is|from|at|midnight))*$`)
	rangePattern    = regexp.MustCompile(`(?i)^,? ?(?:to|through|thru|until|[-–—]):? ?$`)
)

// findTerm returns only dates that a label identifies.
func findTerm(lines []string, expiresAtMonthEnd bool) (issuedOn, expiresOn *calendar.Date) {
	hasDayFirstDate := slices.ContainsFunc(datePattern.FindAllString(strings.Join(lines, "\n"), -1), calendar.SuggestsDayFirst)
	dates := map[dateRole][]calendar.Date{}
	previousLine := ""
	for _, line := range lines {
		roles := assignRoles(line, previousLine)
		for index, spelling := range datePattern.FindAllString(line, -1) {
			date, isValid := calendar.ParseSpelledDate(spelling, calendar.MonthFirst)
			if swapped, _ := calendar.ParseSpelledDate(spelling, calendar.DayFirst); hasDayFirstDate && swapped != date {
				continue
			}
			if !isValid && expiresAtMonthEnd && roles[index] == roleExpiry {
				date, isValid = calendar.ParseMonthEnd(spelling)
			}
			if isValid {
				dates[roles[index]] = append(dates[roles[index]], date)
			}
		}
		previousLine = line
	}
	issuedOn, expiresOn = getOnlyValue(dates[roleIssue]), getOnlyValue(dates[roleExpiry])
	if issuedOn != nil && expiresOn != nil && expiresOn.Before(*issuedOn) {
		return nil, nil
	}
	return issuedOn, expiresOn
}

// assignRoles returns the role of each date in line. Labels precede their dates, or head them as in a table.
func assignRoles(line, previousLine string) []dateRole {
	spans := datePattern.FindAllStringIndex(line, -1)
	if len(spans) == 0 {
		return nil
	}
	ownRoles, _ := findLabels(line)
	headingRoles, _ := findLabels(previousLine)
	hasHeading := len(ownRoles) == 0 && !datePattern.MatchString(previousLine)
	if hasHeading && len(spans) > 1 && len(headingRoles) == len(spans) {
		return headingRoles
	}
	roles := make([]dateRole, len(spans))
	offset := 0
	for index, span := range spans {
		prefix := line[offset:span[0]]
		if index == 0 && hasHeading && prefix == "" {
			prefix = previousLine
		}
		labelRoles, endsWithLabel := findLabels(prefix)
		switch {
		case endsWithLabel:
			roles[index] = lo.LastOrEmpty(labelRoles)
		case index > 0 && roles[index-1] == roleIssue && rangePattern.MatchString(prefix):
			roles[index] = roleExpiry
		default:
			roles[index] = roleUnrelated
		}
		offset = span[1]
	}
	return roles
}

func findLabels(content string) (roles []dateRole, endsWithLabel bool) {
	words := text.FoldWords(content)
	for _, match := range labelPattern.FindAllStringSubmatchIndex(words, -1) {
		for _, role := range []dateRole{roleUnrelated, roleExpiry, roleIssue} {
			if match[2*role] >= 0 {
				roles = append(roles, role)
			}
		}
		endsWithLabel = labelEndPattern.MatchString(words[match[1]:])
	}
	return roles, endsWithLabel
}
