package application

import (
	"regexp"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"capnora.app/server/internal/platform/pdf"
	"capnora.app/server/internal/platform/text"
)

var (
	// hierarchyPattern matches the parents and the index of a name such as "form[0].Page1[0].LastName[0]".
	hierarchyPattern     = regexp.MustCompile(`^.*\]\.|\[\d+\]$`)
	wordBoundaryPattern  = regexp.MustCompile(`([a-z])([A-Z0-9])|([A-Z])([A-Z][a-z])`)
	generatedNamePattern = regexp.MustCompile(`^((text|check|box|field|radio|button|group|combo|list|dropdown|undefined|untitled|fill|row|[a-z]\b|[a-z]?\d+) ?)*$`)
	// instructionPattern matches a leading item number, a parenthesis, and the sentences after one.
	instructionPattern = regexp.MustCompile(`^\d+[a-z]?[.)]? |\(.*\)\..*|\([^)]*\)?`)
	fillerPattern      = regexp.MustCompile(`\b(applicants?|providers?|practitioners?|clinicians?|your|please|print|printed|enter|legal|current|present|primary|individual|of|the|txt|row)\b`)
	ordinalPattern     = regexp.MustCompile(`\b\d{1,2}\b`)
)

// listLabels returns the texts that describe a field, the most reliable first.
func listLabels(field pdf.FormField) []string {
	name := hierarchyPattern.ReplaceAllString(field.Name, "")
	name = wordBoundaryPattern.ReplaceAllString(strings.NewReplacer("_", " ", ".", " ").Replace(name), "$1$3 $2$4")
	labels := []string{field.Tooltip, name, field.NearbyText}
	if len(field.Options) == 1 {
		labels = []string{field.Tooltip, field.NearbyText, name}
	}
	return lo.FilterMap(labels, func(label string, _ int) (string, bool) {
		return strings.TrimRight(text.CleanLine(label), " :▶"), !generatedNamePattern.MatchString(text.FoldWords(label))
	})
}

// reduceLabel returns a label's significant words, and the number of a repeated field, as in "Employer 2".
func reduceLabel(label string) (words string, ordinal int) {
	if strings.Contains(text.FoldWords(label), "last first") {
		label = strings.ReplaceAll(label, "(", " ")
	}
	words = text.FoldWords(instructionPattern.ReplaceAllString(label, " "))
	ordinal, _ = strconv.Atoi(ordinalPattern.FindString(words))
	return text.CleanLine(fillerPattern.ReplaceAllString(ordinalPattern.ReplaceAllString(words, ""), "")), max(ordinal, 1)
}
