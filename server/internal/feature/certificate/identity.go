package certificate

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"capnora.app/server/internal/feature/catalog"
	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/platform/text"
)

// printedWordings are how issuers name a catalog title, besides its aliases.
var printedWordings = map[string][]string{
	"APRN license": {
		"Advanced Practice Registered Nurse", "Advanced Practice Registered Nurse license", "Advanced Registered Nurse Practitioner", "Advanced Practice Nurse",
	},
	"RN license":                              {"Registered Nurse", "Registered Professional Nurse"},
	"Medical license":                         {"Physician and Surgeon", "practice medicine"},
	"Anesthesiologist assistant license":      {"licensed Anesthesiologist Assistant"},
	"Training license":                        {"Training permit", "Physician in Training"},
	"DEA registration":                        {"Drug Enforcement Administration"},
	"State controlled substance registration": {"Controlled Dangerous Substances", "Controlled substance license"},
	"NBCRNA certification":                    {"NBCRNA", "National Board of Certification and Recertification for Nurse Anesthetists"},
	"NCCAA certification":                     {"NCCAA", "National Commission for Certification of Anesthesiologist Assistants"},
	"ABA certification":                       {"American Board of Anesthesiology"},
	"TB screening":                            {"Tuberculosis", "Tuberculin"},
	"Malpractice insurance":                   {"Certificate of liability insurance"},
	"Hospital privileges":                     {"Clinical privileges"},
}

// neutralWordings contain or equal a title's wording without identifying a credential.
var neutralWordings = []string{"Registered Nurse Anesthetist", "Board certification"}

type wording struct {
	words string
	entry catalog.CatalogEntry
}

const identifier = `([A-Z0-9][A-Z0-9.-]{2,28}[A-Z0-9])`

var (
	wordings     = listWordings()
	stateNames   = strings.ToLower(strings.Join(lo.Values(apitypes.StateNames), "|"))
	statePattern = regexp.MustCompile(`(?m)\b(?:state|commonwealth|board) of (` + stateNames + `)\b|^(?:state|jurisdiction) (` + stateNames + `|[a-z]{2})$|\b(` +
		stateNames + `) (?:state )?(?:medical )?(?:board|department|division|education department)\b`)
	numberPattern = regexp.MustCompile(`(?m)(?i:(?:^|\b(?:license|certificate|certification|registration|permit|policy|card|credential) )` +
		`(?:number|no\.?|#)|\b(?:certificate|certification|credential) id|\becard (?:code|id))(?:: ?| |:?\n)?` + identifier + `(?:$|[ ,;]|\.(?: |$))`)
	deaNumberPattern = regexp.MustCompile(`\b([A-Z][A-Z9]\d{7})\b`)
	issuerPattern    = regexp.MustCompile(`(?im)^(?:issued by|issuer|insurer|carrier): ([^:\n]{3,200})$`)
	boardPattern     = regexp.MustCompile(`(?i)^(?:[a-z]+ ){0,4}(?:board of(?: [a-z]+){1,3}|medical board(?: of(?: [a-z]+){1,2})?)$`)
	lotPattern       = regexp.MustCompile(`(?i)\blot\b`)
)

// findCatalogEntry returns the one entry that the lines mention, or the zero entry.
func findCatalogEntry(lines []string) (entry catalog.CatalogEntry, isAmbiguous bool) {
	remaining := " " + text.FoldWords(strings.Join(lines, " ")) + " "
	for _, candidate := range wordings {
		phrase := " " + candidate.words + " "
		if !strings.Contains(remaining, phrase) {
			continue
		}
		remaining = strings.ReplaceAll(remaining, phrase, " | ")
		if candidate.entry.Title == "" {
			continue
		}
		if entry.Title != "" && entry.Title != candidate.entry.Title {
			return catalog.CatalogEntry{}, true
		}
		entry = candidate.entry
	}
	return entry, false
}

// listWordings puts longer wordings first, so that "Advanced Practice Registered Nurse" hides "Registered Nurse".
func listWordings() []wording {
	all := lo.Map(neutralWordings, func(spelling string, _ int) wording { return wording{words: text.FoldWords(spelling)} })
	for _, entry := range catalog.Entries {
		for _, spelling := range slices.Concat([]string{entry.Title}, entry.Aliases, printedWordings[entry.Title]) {
			all = append(all, wording{words: text.FoldWords(spelling), entry: entry})
		}
	}
	slices.SortStableFunc(all, func(first, second wording) int { return cmp.Compare(len(second.words), len(first.words)) })
	return all
}

func findNumber(lines []string, entry catalog.CatalogEntry) *string {
	if entry.Title != "" && !entry.IssuedByState {
		// On any other credential, a license number identifies the holder.
		lines = lo.Reject(lines, func(line string, _ int) bool { return strings.Contains(strings.ToLower(line), "license") })
	}
	pattern := lo.Ternary(entry.Title == "DEA registration", deaNumberPattern, numberPattern)
	return getOnlyValue(lo.Filter(findCaptures(pattern, strings.Join(lines, "\n")), func(candidate string, _ int) bool {
		return strings.ContainsAny(candidate, "0123456789") && datePattern.FindString(candidate) != candidate
	}))
}

// findState ignores a state in an address, which is where the holder lives.
func findState(lines []string) *apitypes.StateCode {
	folded := strings.Join(lo.Map(lines, func(line string, _ int) string { return text.FoldWords(line) }), "\n")
	return getOnlyValue(lo.FilterMap(findCaptures(statePattern, folded), func(name string, _ int) (apitypes.StateCode, bool) {
		return apitypes.ParseState(name)
	}))
}

// findIssuer returns the catalog's usual issuer only when the text names it: not every BLS card is from one association.
func findIssuer(lines []string, entry catalog.CatalogEntry, state *apitypes.StateCode) *string {
	content := strings.Join(lines, "\n")
	usualIssuer := strings.TrimSpace(strings.ReplaceAll(lo.FromPtr(entry.Issuer), "{state}", apitypes.StateNames[lo.FromPtr(state)]))
	if usualIssuer != "" && strings.Contains(text.FoldWords(content), text.FoldWords(usualIssuer)) {
		return &usualIssuer
	}
	candidates := findCaptures(issuerPattern, content)
	if entry.IssuedByState {
		candidates = append(candidates, lo.Filter(lines, func(line string, _ int) bool { return boardPattern.MatchString(line) })...)
	}
	return getOnlyValue(candidates)
}
