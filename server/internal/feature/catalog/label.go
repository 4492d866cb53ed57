package catalog

import (
	"regexp"
	"strings"

	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/platform/text"
)

// Attribute is a value of a credential that a label can ask for. Its values are the API's field names.
type Attribute string

// The values of Attribute.
const (
	AttributeNumber    Attribute = "number"
	AttributeState     Attribute = "state"
	AttributeIssuer    Attribute = "issuer"
	AttributeIssuedOn  Attribute = "issuedOn"
	AttributeExpiresOn Attribute = "expiresOn"
)

// shortNames are how column headers and form labels abbreviate a title. Unlike aliases, they never match a requirement.
var shortNames = map[string][]string{
	"APRN license":          {"APRN", "ARNP", "APN", "Advanced practice license"},
	"RN license":            {"RN", "Nursing license"},
	"DEA registration":      {"DEA license", "Federal DEA"},
	"NBCRNA certification":  {"NBCRNA"},
	"NCCAA certification":   {"NCCAA"},
	"ABA certification":     {"ABA"},
	"BLS":                   {"BLS certification"},
	"ACLS":                  {"ACLS certification"},
	"PALS":                  {"PALS certification"},
	"TB screening":          {"TB"},
	"Influenza":             {"Flu", "Flu vaccine"},
	"Malpractice insurance": {"Malpractice", "Malpractice policy", "Liability insurance", "Professional liability insurance"},
}

// attributePatterns capture the subject before or after the attribute's words.
var attributePatterns = []struct {
	attribute Attribute
	pattern   *regexp.Regexp
}{
	{AttributeExpiresOn, compileAttribute(`(?:exp|expiry|expires?|expiration|renewal|renew by|due|(?:valid|good) (?:through|thru|until))(?: date| on)?`)},
	{AttributeIssuer, compileAttribute(`issuer|issued by|carrier`)},
	{AttributeState, compileAttribute(`state(?: of issue| issued)?`)},
	{AttributeIssuedOn, compileAttribute(`(?:date )?(?:issued?|effective|completed)(?: date| on)?`)},
	{AttributeNumber, compileAttribute(`number|no|num`)},
}

var (
	entriesBySpelling   = indexSpellings()
	labelPunctuation    = strings.NewReplacer("#", " number ", "_", " ", ".", " ", ":", " ", "-", " ", "(", " ", ")", " ", "*", " ")
	wordsByAbbreviation = map[string]string{"lic": "license", "licence": "license", "cert": "certification"}
)

// RecognizeTitle finds the entry that a title, an alias or a short name denotes. For an entry that states issue,
// a state may come before or after it, as in "Texas RN license".
func RecognizeTitle(spelling string) (entry CatalogEntry, state apitypes.StateCode, isKnown bool) {
	words := strings.Fields(text.FoldWords(spelling))
	for index, word := range words {
		if expanded, isAbbreviation := wordsByAbbreviation[word]; isAbbreviation {
			words[index] = expanded
		}
	}
	if entry, isKnown := entriesBySpelling[strings.Join(words, " ")]; isKnown {
		return entry, "", true
	}
	for index := 1; index < len(words); index++ {
		head, tail := strings.Join(words[:index], " "), strings.Join(words[index:], " ")
		for _, parts := range [][2]string{{head, tail}, {tail, head}} {
			if entry := entriesBySpelling[parts[0]]; entry.IssuedByState {
				if state, isState := apitypes.ParseState(parts[1]); isState {
					return entry, state, true
				}
			}
		}
	}
	return CatalogEntry{}, "", false
}

// SplitLabel divides a label such as "ACLS exp" or "DEA #" into its subject and the attribute that it asks for.
// attribute is empty when the label names none.
func SplitLabel(label string) (subject string, attribute Attribute) {
	label = text.CleanLine(labelPunctuation.Replace(label))
	for _, candidate := range attributePatterns {
		if match := candidate.pattern.FindStringSubmatch(label); match != nil {
			return match[1] + match[2], candidate.attribute
		}
	}
	return label, ""
}

func compileAttribute(words string) *regexp.Regexp {
	return regexp.MustCompile(`(?i)^(?:(.+?) (?:` + words + `)|(?:` + words + `) (?:of|for) (.+))$`)
}

func indexSpellings() map[string]CatalogEntry {
	entries := map[string]CatalogEntry{}
	for _, entry := range Entries {
		for _, spellings := range [][]string{{entry.Title}, entry.Aliases, shortNames[entry.Title]} {
			for _, spelling := range spellings {
				entries[text.FoldWords(spelling)] = entry
			}
		}
	}
	return entries
}
