package dataimport

import (
	"strings"

	"github.com/samber/lo"

	"capnora.app/server/internal/platform/text"
)

// vocabulary maps folded spellings to values.
type vocabulary[Value comparable] map[string]Value

// newVocabulary takes each value's spellings, separated by "|".
func newVocabulary[Value comparable](spellingsByValue map[Value]string) vocabulary[Value] {
	result := vocabulary[Value]{}
	for value, spellings := range spellingsByValue {
		for spelling := range strings.SplitSeq(spellings, "|") {
			result[text.FoldWords(spelling)] = value
		}
	}
	return result
}

// findValue returns the zero Value for an unknown spelling.
func (v vocabulary[Value]) findValue(spelling string) Value {
	return v[text.FoldWords(spelling)]
}

// findSoleValue returns the value that words of phrase denote, or the zero Value when they denote none or several.
func (v vocabulary[Value]) findSoleValue(phrase string) (value Value) {
	if values := lo.UniqValues(lo.PickByKeys(v, strings.Fields(text.FoldWords(phrase)))); len(values) == 1 {
		return values[0]
	}
	return value
}

// readValue returns the zero Value for an empty cell.
func (v vocabulary[Value]) readValue(reader *cellReader, key, expectation string) Value {
	spelling := reader.getCell(key).Text
	value, isKnown := v[text.FoldWords(spelling)]
	if !isKnown && spelling != "" {
		reader.rejectField(key, "isn’t "+expectation+".")
	}
	return value
}
