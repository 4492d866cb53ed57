package application

import (
	"cmp"
	"regexp"
	"strings"

	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/catalog"
	"capnora.app/server/internal/platform/pdf"
	"capnora.app/server/internal/platform/text"
)

// Each map holds, by attribute, the pattern of a whole label after reduceLabel. No label matches two patterns.
var (
	profilePatterns = compilePatterns(map[string]string{
		"name":         `(full )?name`,
		"firstName":    `(first|given) name|fname`,
		"lastName":     `(last|family) name|surname|lname`,
		"invertedName": `(full )?name last first( middle| mi| m i)?`,
		"email":        `e ?mail( address)?`,
		"phone":        `((cell|mobile) )?(phone|telephone)( number)?`,
		"npi":          `npi( number| no)?|national identifier`,
		"profession":   `profession|discipline|professional title`,
		"homeState":    `home state|state residence`,
		"today":        `todays date|application date|date application`,
	})
	educationPatterns = compilePatterns(map[string]string{
		"institution": `(name )?((medical|nursing|professional|graduate) )?(school|university|college|institution|anesthesia program)( name)?`,
		"degree":      `degree( earned| awarded| received)?`,
		"start":       `(school|education) (start|from)( date)?`,
		"end":         `(date )?graduat(ion|ed)( date)?|(school|education) (end|to)( date)?`,
	})
	jobPatterns = compilePatterns(map[string]string{
		"employer": `(name )?employer( name)?`,
		"title":    `(job|position|employer) title|position held`,
		"start":    `(employer|employment|employed) (start|from)( date)?`,
		"end":      `(employer|employment|employed) (end|to)( date)?`,
	})
	otherPersonPattern = regexp.MustCompile(`\b(references?|peer|emergency|spouse|supervisor|witness|manager|director|contact person|maiden|former)\b`)
	licensePattern     = regexp.MustCompile(`^((state|professional) )?license$`)
)

var licenseTitlesByProfession = map[string]string{
	"crna": "APRN license", "srna": "RN license", "anesthesiologist": "Medical license",
	"resident": "Training license", "caa": "Anesthesiologist assistant license",
}

// proposeAnswers maps text fields whose whole label names one of the user's values. The others keep the form's value.
func proposeAnswers(fields []pdf.FormField, sources sourceSet) []ApplicationAnswer {
	isProposed := map[string]bool{}
	return lo.Map(fields, func(field pdf.FormField, _ int) ApplicationAnswer {
		key := matchField(field, sources)
		// A second "Name" or "Phone" is more often someone else's than a repetition.
		if sources.valuesByKey[key] == "" || isProposed[key] {
			return ApplicationAnswer{Value: text.Truncate(field.Value, maxAnswerLength)}
		}
		isProposed[key] = true
		return ApplicationAnswer{SourceKey: &key}
	})
}

func matchField(field pdf.FormField, sources sourceSet) (key string) {
	if len(field.Options) > 0 || otherPersonPattern.MatchString(text.FoldWords(field.Name+" "+strings.Join(listLabels(field), " "))) {
		return ""
	}
	// Nearby text is a guess, so it counts only when the form's author gave neither a name nor a tooltip.
	labels := lo.CoalesceSliceOrEmpty(listLabels(pdf.FormField{Name: field.Name, Tooltip: field.Tooltip}), listLabels(field))
	ordinal := 1
	reducedLabels := lo.Map(labels, func(label string, _ int) string {
		words, labelOrdinal := reduceLabel(label)
		ordinal = max(ordinal, labelOrdinal)
		return words
	})
	for _, words := range reducedLabels {
		key = cmp.Or(key,
			matchRecord(words, ordinal, profilePatterns, []string{"profile"}),
			matchRecord(words, ordinal, educationPatterns, sources.educationIDs),
			matchRecord(words, ordinal, jobPatterns, sources.jobIDs),
			matchCredential(words, ordinal, sources))
	}
	return key
}

func matchRecord(words string, ordinal int, patterns map[string]*regexp.Regexp, recordIDs []string) (key string) {
	for attribute, pattern := range patterns {
		if ordinal <= len(recordIDs) && pattern.MatchString(words) {
			return recordIDs[ordinal-1] + "." + attribute
		}
	}
	return ""
}

// matchCredential puts the home state first when the label names no state.
func matchCredential(words string, ordinal int, sources sourceSet) (key string) {
	subject, attribute := catalog.SplitLabel(words)
	if licensePattern.MatchString(subject) {
		subject = licenseTitlesByProfession[lo.FromPtr(sources.user.Profession)]
	}
	entry, state, isKnown := catalog.RecognizeTitle(subject)
	// "DEA" alone asks for a number, but "ACLS" alone could ask for a date or a yes.
	if !isKnown || attribute == "" && !entry.IssuedByState {
		return ""
	}
	candidates := lo.Filter(sources.credentials, func(row db.CredentialRecord, _ int) bool {
		rowEntry, _, _ := catalog.RecognizeTitle(row.Title)
		return rowEntry.Title == entry.Title && (state == "" || state == lo.FromPtr(row.State))
	})
	ordered, others := lo.FilterReject(candidates, func(row db.CredentialRecord, _ int) bool {
		return lo.FromPtr(row.State) == lo.FromPtr(sources.user.HomeState)
	})
	if ordered = append(ordered, others...); ordinal > len(ordered) {
		return ""
	}
	return formatCredentialKey(ordered[ordinal-1], cmp.Or(attribute, catalog.AttributeNumber))
}

func compilePatterns(expressions map[string]string) map[string]*regexp.Regexp {
	return lo.MapValues(expressions, func(expression, _ string) *regexp.Regexp { return regexp.MustCompile(`^(` + expression + `)$`) })
}
