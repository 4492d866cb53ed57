package apitypes

import (
	"strings"

	"capnora.app/server/internal/platform/text"
)

var statesBySpelling = indexStateSpellings()

// ParseState returns the state that a name or a postal code denotes, in any letter case and with or without periods.
func ParseState(spelling string) (StateCode, bool) {
	code, isKnown := statesBySpelling[foldStateSpelling(spelling)]
	return code, isKnown
}

func indexStateSpellings() map[string]StateCode {
	states := map[string]StateCode{"washingtondc": "DC", "virginislands": "VI"}
	for code, name := range StateNames {
		states[foldStateSpelling(code)], states[foldStateSpelling(name)] = code, code
	}
	return states
}

func foldStateSpelling(spelling string) string {
	return strings.ReplaceAll(text.FoldWords(spelling), " ", "")
}
