package pdf

import (
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/assert"
)

func TestReplaceMissingGlyphs(t *testing.T) {
	for name, test := range map[string]struct{ value, expected string }{
		"keeps Latin, Greek and Cyrillic":        {"Nguyễn Σοφία Иван", "Nguyễn Σοφία Иван"},
		"romanizes a Chinese name":               {"李明, CRNA", "[Li Ming], CRNA"},
		"brackets several words once":            {"Dr. 김 민준 MD", "Dr. [gim minjun] MD"},
		"keeps a line break between two runs":    {"李\n明", "[Li]\n[Ming]"},
		"prints a box for an emoji":              {"Shot 💉", "Shot □"},
		"drops control and direction characters": {"A\u202e\x07Z", "AZ"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, replaceMissingGlyphs(test.value))
		})
	}
}

func TestReplaceMissingGlyphs_MakesEveryCharacterDrawable(t *testing.T) {
	var undrawable []rune
	for character := range rune(unicode.MaxRune + 1) {
		if strings.ContainsFunc(replaceMissingGlyphs(string(character)), lacksGlyph) {
			undrawable = append(undrawable, character)
		}
	}

	assert.Empty(t, undrawable)
}
